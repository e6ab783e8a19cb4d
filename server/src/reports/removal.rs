use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::ReportTargetType;
use crate::jobs::Job;
use crate::media::replace_profile_photo;
use crate::messages::delete_message_by_id;
use crate::moments::{delete_owned_moments, delete_reaction};
use crate::state::AppState;

/// Deletes reported content exactly as its author would. Content that is already gone is no error.
#[derive(Serialize, Deserialize)]
pub struct RemoveContentJob {
    pub(super) author_id: Uuid,
    pub(super) target_type: ReportTargetType,
    pub(super) target_id: Uuid,
}

impl Job for RemoveContentJob {
    const KIND: &str = "remove_content";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        match self.target_type {
            ReportTargetType::User => replace_profile_photo(&state, self.author_id, None).await?,
            ReportTargetType::Moment => {
                delete_owned_moments(&state, self.author_id, &[self.target_id]).await?;
            }
            ReportTargetType::Comment => delete_reaction(&state, self.target_id).await?,
            ReportTargetType::Message => delete_message_by_id(&state, self.target_id).await?,
        }

        Ok(())
    }
}
