use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use crate::jobs::Job;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;
use crate::stores::store::{StoreStatus, load_store_record};

/// Tells an owner their store's status after a decision.
#[derive(Serialize, Deserialize)]
pub struct StorePushJob {
    pub(super) store_id: Uuid,
}

impl Job for StorePushJob {
    const KIND: &str = "store_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let record = load_store_record(&state.db, self.store_id).await?;
        let (english, portuguese) = match record.status {
            StoreStatus::Approved => (
                "Your store is approved and open",
                "Sua loja foi aprovada e já está aberta",
            ),
            StoreStatus::Rejected => (
                "Your store wasn't approved. See why.",
                "Sua loja não foi aprovada. Veja o motivo.",
            ),
            StoreStatus::Suspended => (
                "Your store was suspended. See why.",
                "Sua loja foi suspensa. Veja o motivo.",
            ),
            StoreStatus::Pending => return Ok(()),
        };

        push_to_users(&state, &[record.store.owner.id], |locale| {
            PushNotification {
                title: record.store.name.clone(),
                body: locale.choose_text(english, portuguese).to_owned(),
                data: json!({ "type": "store" }),
            }
        })
        .await
    }
}
