//! Makes races deterministic: a test holds a conversation's row lock until its requests wait.

use sqlx::{Postgres, Transaction};
use uuid::Uuid;

use crate::support::{TestApp, wait_until};

pub async fn lock_conversation(
    app: &TestApp,
    conversation_id: Uuid,
) -> Transaction<'static, Postgres> {
    let mut transaction = app.state.db.begin().await.unwrap();
    sqlx::query("SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE")
        .bind(conversation_id)
        .execute(&mut *transaction)
        .await
        .unwrap();

    transaction
}

pub async fn wait_for_blocked_statements(app: &TestApp, expected_count: i64) {
    const QUERY: &str = "SELECT count(*) FROM pg_stat_activity
                         WHERE datname = current_database() AND wait_event_type = 'Lock'";

    wait_until(async || {
        let blocked_count: i64 = sqlx::query_scalar(QUERY)
            .fetch_one(&app.state.db)
            .await
            .unwrap();
        blocked_count == expected_count
    })
    .await;
}
