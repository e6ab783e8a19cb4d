use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use crate::jobs::Job;
use crate::locale::Locale;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

/// Announces a decision. The reason for a rejection stays out of the notification.
#[derive(Serialize, Deserialize)]
pub struct VerificationPushJob {
    pub(super) user_id: Uuid,
    pub(super) is_approved: bool,
}

impl VerificationPushJob {
    fn create_notification(&self, locale: Locale) -> PushNotification {
        let (title, body) = match (self.is_approved, locale) {
            (true, Locale::En) => (
                "You’re verified",
                "Your badge and higher limits are active.",
            ),
            (true, Locale::PtBr) => (
                "Identidade verificada",
                "Seu selo e seus novos limites já estão valendo.",
            ),
            (false, Locale::En) => ("We couldn’t verify you", "Tap to see why."),
            (false, Locale::PtBr) => ("Não foi possível verificar", "Toque para ver o motivo."),
        };

        PushNotification {
            title: title.to_owned(),
            body: body.to_owned(),
            data: json!({ "type": "verification" }),
        }
    }
}

impl Job for VerificationPushJob {
    const KIND: &str = "verification_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        push_to_users(&state, &[self.user_id], |locale| {
            self.create_notification(locale)
        })
        .await
    }
}
