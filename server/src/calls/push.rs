//! Push notifications for incoming and missed calls.

use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::types::InvitationStatus;
use crate::jobs::Job;
use crate::locale::Locale;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

/// Notifies those of `user_ids` whose invitation still has `status` when the job runs.
#[derive(Serialize, Deserialize)]
pub struct CallPushJob {
    pub(super) call_id: Uuid,
    pub(super) user_ids: Vec<Uuid>,
    pub(super) status: InvitationStatus,
}

impl Job for CallPushJob {
    const KIND: &str = "call_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let call = sqlx::query!(
            r#"
            SELECT call.conversation_id, caller.display_name AS caller_name, ARRAY(
                SELECT user_id
                FROM call_invitations
                JOIN eligible_call_users USING (call_id, user_id)
                WHERE call_id = $1 AND user_id = ANY($2) AND status = $3
            ) AS "recipient_ids!"
            FROM calls call
            JOIN users caller ON caller.id = call.started_by
            WHERE call.id = $1
            "#,
            self.call_id,
            &self.user_ids,
            self.status as InvitationStatus,
        )
        .fetch_one(&state.db)
        .await?;

        push_to_users(&state, &call.recipient_ids, |locale| PushNotification {
            title: call.caller_name.clone(),
            body: get_push_body(self.status, locale).to_owned(),
            data: json!({
                "type": "call",
                "conversationId": call.conversation_id,
                "callId": self.call_id,
            }),
        })
        .await
    }
}

fn get_push_body(status: InvitationStatus, locale: Locale) -> &'static str {
    match (status, locale) {
        (InvitationStatus::Ringing, Locale::En) => "Incoming video call",
        (InvitationStatus::Ringing, Locale::PtBr) => "Chamada de vídeo recebida",
        (_, Locale::En) => "Missed video call",
        (_, Locale::PtBr) => "Chamada de vídeo perdida",
    }
}
