use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::reading::SplitShareStatus;
use crate::jobs::Job;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

/// Tells a bill's creator that a participant has paid or declined, unless there is a block.
#[derive(Serialize, Deserialize)]
pub struct SharePushJob {
    pub(super) split_bill_id: Uuid,
    pub(super) participant_id: Uuid,
}

impl Job for SharePushJob {
    const KIND: &str = "share_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let share = sqlx::query!(
            r#"SELECT creator_id, display_name, share.status AS "status: SplitShareStatus"
               FROM split_shares share
               JOIN split_bills bill ON bill.id = split_bill_id
               JOIN users ON users.id = user_id
               WHERE split_bill_id = $1 AND user_id = $2 AND NOT is_blocked_between(creator_id, $2)"#,
            self.split_bill_id,
            self.participant_id,
        )
        .fetch_optional(&state.db)
        .await?;
        let Some(share) = share else {
            return Ok(());
        };

        let (english, portuguese) = match share.status {
            SplitShareStatus::Paid => ("Paid their share of the bill", "Pagou a parte da conta"),
            SplitShareStatus::Declined => (
                "Declined their share of the bill",
                "Recusou a parte da conta",
            ),
            SplitShareStatus::Open => return Ok(()),
        };

        push_to_users(&state, &[share.creator_id], |locale| PushNotification {
            title: share.display_name.clone(),
            body: locale.choose_text(english, portuguese).to_owned(),
            data: json!({ "type": "split_bill", "splitBillId": self.split_bill_id }),
        })
        .await
    }
}
