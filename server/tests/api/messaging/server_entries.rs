use ciranda_server::messages::{MessageReference, ServerEntry, StoredEntry, insert_server_entry};
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

async fn insert_payment(
    app: &TestApp,
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    sender_id: Uuid,
) -> StoredEntry {
    let entry = ServerEntry::Reference(MessageReference::Payment { id: Uuid::nil() });

    insert_server_entry(
        transaction,
        conversation_id,
        sender_id,
        entry,
        app.state.now(),
    )
    .await
    .unwrap()
}

#[tokio::test]
async fn a_committed_entry_is_served_counted_and_pushed() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let mut transaction = app.state.db.begin().await.unwrap();

    let entry = insert_payment(&app, &mut transaction, conversation.id, ana.id).await;
    transaction.commit().await.unwrap();
    app.run_pending_jobs().await;

    assert_eq!(
        conversation.list_messages(&bruno).await,
        json!([entry.message])
    );
    assert_eq!(conversation.fetch(&bruno, "").await["unreadCount"], 1);
    assert_eq!(app.inbox.list_pushes().len(), 1);
}

#[tokio::test]
async fn a_rolled_back_entry_leaves_no_row_and_no_push() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let mut transaction = app.state.db.begin().await.unwrap();

    drop(insert_payment(&app, &mut transaction, conversation.id, ana.id).await);
    transaction.rollback().await.unwrap();
    app.run_pending_jobs().await;

    assert_eq!(conversation.list_messages(&bruno).await, json!([]));
    assert_eq!(app.inbox.list_pushes().len(), 0);
}
