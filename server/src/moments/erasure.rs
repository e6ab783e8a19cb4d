use uuid::Uuid;

use super::{MAX_SELECTED_MOMENT_COUNT, delete_owned_moments, delete_reaction};
use crate::error::ApiResult;
use crate::state::AppState;

/// Deletes all of a user's Moments, likes, comments, activity and settings.
pub async fn delete_authored_moments(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let moment_ids = sqlx::query_scalar!("SELECT id FROM moments WHERE owner_id = $1", user_id)
        .fetch_all(&state.db)
        .await?;
    for batch in moment_ids.chunks(MAX_SELECTED_MOMENT_COUNT) {
        delete_owned_moments(state, user_id, batch).await?;
    }

    let reaction_ids = sqlx::query_scalar!(
        "SELECT id FROM moment_reactions WHERE author_id = $1",
        user_id
    )
    .fetch_all(&state.db)
    .await?;
    for reaction_id in reaction_ids {
        delete_reaction(state, reaction_id).await?;
    }

    sqlx::query!(
        "WITH activities AS (DELETE FROM moment_activities WHERE recipient_id = $1)
         DELETE FROM moment_settings WHERE user_id = $1",
        user_id,
    )
    .execute(&state.db)
    .await?;

    Ok(())
}
