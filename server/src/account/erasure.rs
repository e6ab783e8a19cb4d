//! Removes a deleted account's content through the paths that its owner would have used, so that
//! other users' devices learn of each removal. Every step finds what is left, and can be repeated.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::conversations::leave_all_groups;
use crate::error::ApiResult;
use crate::friends::delete_relationships;
use crate::jobs::{Job, enqueue_jobs};
use crate::messages::delete_authored_messages;
use crate::moments::delete_authored_moments;
use crate::state::AppState;
use crate::users::emit_user_change;

/// After this long, an unfinished erasure is assumed to have run out of attempts.
const RESUMPTION_DELAY: TimeDelta = TimeDelta::minutes(30);

#[derive(Serialize, Deserialize)]
pub struct EraseAccountJob {
    pub(super) user_id: Uuid,
}

impl Job for EraseAccountJob {
    const KIND: &str = "erase_account";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        Ok(erase_account(&state, self.user_id).await?)
    }
}

/// Enqueues the erasures that have not finished.
pub async fn resume_account_erasures(state: AppState) -> anyhow::Result<()> {
    let mut connection = state.db.acquire().await?;
    let jobs = sqlx::query_as!(
        EraseAccountJob,
        "SELECT id AS user_id FROM users WHERE deleted_at <= $1 AND erased_at IS NULL",
        state.now() - RESUMPTION_DELAY,
    )
    .fetch_all(&mut *connection)
    .await?;

    enqueue_jobs(&mut connection, &jobs).await
}

async fn erase_account(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    // These two come first: their recipients are found through the friendships.
    emit_user_change(state, user_id).await?;
    delete_authored_moments(state, user_id).await?;

    delete_relationships(state, user_id).await?;
    delete_authored_messages(state, user_id).await?;
    leave_all_groups(state, user_id).await?;

    // A group's photo belongs to the group.
    sqlx::query!(
        "WITH uploads AS (
             UPDATE media SET discarded_at = $2
             WHERE uploader_id = $1 AND discarded_at IS NULL
                 AND (purpose <> 'group_photo' OR parent_id IS NULL)
         )
         UPDATE users SET erased_at = $2 WHERE id = $1",
        user_id,
        state.now(),
    )
    .execute(&state.db)
    .await?;

    Ok(())
}
