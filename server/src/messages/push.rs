//! Push notifications for new messages.

use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use crate::jobs::Job;
use crate::locale::Locale;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

/// Selects its recipients when it runs: a member who has since left, muted the conversation or
/// read the message gets no push, and neither does anyone for a deleted message.
#[derive(Serialize, Deserialize)]
pub struct MessagePushJob {
    pub message_id: Uuid,
}

impl Job for MessagePushJob {
    const KIND: &str = "message_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let message = sqlx::query!(
            r#"
            SELECT message.conversation_id, sender.display_name AS sender_name, ARRAY(
                SELECT member.user_id
                FROM conversation_members member
                WHERE member.conversation_id = message.conversation_id
                  AND member.user_id <> message.sender_id
                  AND member.is_current AND NOT member.is_muted
                  -- A member who joined later starts with a marker above the message.
                  AND member.read_sequence_number < message.sequence_number
                  AND message.deleted_at IS NULL
            ) AS "recipient_ids!"
            FROM messages message
            JOIN users sender ON sender.id = message.sender_id
            WHERE message.id = $1
            "#,
            self.message_id,
        )
        .fetch_one(&state.db)
        .await?;

        push_to_users(&state, &message.recipient_ids, |locale| PushNotification {
            title: message.sender_name.clone(),
            body: get_push_body(locale).to_owned(),
            data: json!({
                "type": "message",
                "conversationId": message.conversation_id,
                "messageId": self.message_id,
            }),
        })
        .await
    }
}

fn get_push_body(locale: Locale) -> &'static str {
    match locale {
        Locale::En => "New message",
        Locale::PtBr => "Nova mensagem",
    }
}
