use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::UserSummary;
use crate::realtime::ServerEvent;
use crate::state::AppState;

/// A user's verification changed, or the account was deleted.
#[derive(Serialize, ToSchema)]
pub struct UserChanged {
    user: UserSummary,
}

impl ServerEvent for UserChanged {
    const NAME: &str = "user:changed";
}

/// Tells the user's own devices, friends, and everyone who shares a conversation with the user.
pub async fn emit_user_change(state: &AppState, user_id: Uuid) -> sqlx::Result<()> {
    let change = sqlx::query!(
        r#"SELECT to_user_summary(users) AS "user!: UserSummary",
               ARRAY(
                   SELECT users.id
                   UNION SELECT friend_id FROM friendships WHERE user_id = $1
                   UNION SELECT other.user_id
                   FROM conversation_members own
                   JOIN conversation_members other USING (conversation_id)
                   WHERE own.user_id = $1 AND other.is_current
               ) AS "recipient_ids!"
           FROM users
           WHERE id = $1"#,
        user_id,
    )
    .fetch_one(&state.db)
    .await?;

    let event = UserChanged { user: change.user };
    state.realtime.emit_to_users(&change.recipient_ids, &event);

    Ok(())
}
