use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{FriendsChanged, MAX_FRIEND_COUNT};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::moments::{VisibilityChange, VisibilityScope};
use crate::state::AppState;
use crate::validation::check_item_count;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseListUpdate {
    #[serde(default)]
    #[schema(max_items = 5000)]
    add_user_ids: Vec<Uuid>,
    #[serde(default)]
    #[schema(max_items = 5000)]
    remove_user_ids: Vec<Uuid>,
}

/// Adds friends to the close list and removes others. An id in both lists is removed.
#[utoipa::path(patch, path = "/close-friends", tag = "friends", responses((status = 204)))]
pub async fn update_close_list(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(update): Json<CloseListUpdate>,
) -> ApiResult<StatusCode> {
    check_item_count(
        "addUserIds",
        update.add_user_ids.len(),
        0..=MAX_FRIEND_COUNT,
    )?;
    check_item_count(
        "removeUserIds",
        update.remove_user_ids.len(),
        0..=MAX_FRIEND_COUNT,
    )?;

    let mut change =
        VisibilityChange::begin(&state, caller.user_id, VisibilityScope::AllMoments).await?;
    let friend_ids = sqlx::query_scalar!(
        "UPDATE friendships SET is_close = (friend_id <> ALL($3))
         WHERE user_id = $1 AND (friend_id = ANY($2) OR friend_id = ANY($3))
         RETURNING friend_id",
        caller.user_id,
        &update.add_user_ids,
        &update.remove_user_ids,
    )
    .fetch_all(&mut *change.transaction)
    .await?;
    if let Some(user_id) = update
        .add_user_ids
        .iter()
        .find(|id| !friend_ids.contains(id))
    {
        let message = format!("addUserIds contains {user_id}, who is not the caller's friend");
        return Err(ApiError::new(ErrorCode::NotFriends, message));
    }

    change.commit(&state).await?;
    state
        .realtime
        .emit_to_users(&[caller.user_id], &FriendsChanged {});

    Ok(StatusCode::NO_CONTENT)
}
