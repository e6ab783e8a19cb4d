//! A user together with their relationship to the caller.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::users::UserSummary;
use crate::validation::check_item_count;

const MAX_PROFILE_COUNT: usize = 200;

/// Another user's relationship to the caller.
#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Relationship {
    #[serde(rename = "self")]
    #[sqlx(rename = "self")]
    SameUser,
    None,
    RequestSent,
    RequestReceived,
    Friend,
    /// The caller has blocked the user.
    Blocked,
    /// The user has blocked the caller, or is suspended or deleted.
    Unavailable,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserProfile {
    pub user: UserSummary,
    pub relationship: Relationship,
    /// Whether the user is on the caller's close list.
    pub is_close_friend: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserProfilesRequest {
    #[schema(max_items = 200)]
    user_ids: Vec<Uuid>,
}

#[utoipa::path(
    get,
    path = "/users/{userId}/profile",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 200, body = UserProfile))
)]
pub async fn get_user_profile(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    Ok(Json(
        load_profile(&state.db, caller.user_id, user_id).await?,
    ))
}

/// Returns the profiles of those of `userIds` that exist, in no particular order.
#[utoipa::path(
    post,
    path = "/users/profiles",
    tag = "friends",
    responses((status = 200, body = Vec<UserProfile>))
)]
pub async fn list_user_profiles(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(UserProfilesRequest { user_ids }): Json<UserProfilesRequest>,
) -> ApiResult<Json<Vec<UserProfile>>> {
    check_item_count("userIds", user_ids.len(), 0..=MAX_PROFILE_COUNT)?;

    Ok(Json(
        list_profiles(&state.db, caller.user_id, &user_ids).await?,
    ))
}

pub(super) async fn load_profile(
    executor: impl PgExecutor<'_>,
    caller_id: Uuid,
    user_id: Uuid,
) -> ApiResult<UserProfile> {
    list_profiles(executor, caller_id, &[user_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("user"))
}

pub(super) async fn list_profiles(
    executor: impl PgExecutor<'_>,
    caller_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<UserProfile>> {
    sqlx::query_as!(
        UserProfile,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary",
               CASE
                   WHEN users.id = $1 THEN 'self'
                   WHEN friendship.user_id IS NOT NULL THEN 'friend'
                   WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = users.id)
                       THEN 'blocked'
                   WHEN is_blocked_between($1, users.id) OR NOT users.is_active THEN 'unavailable'
                   WHEN EXISTS (SELECT FROM friend_requests WHERE requester_id = $1 AND addressee_id = users.id)
                       THEN 'request_sent'
                   WHEN EXISTS (SELECT FROM friend_requests WHERE requester_id = users.id AND addressee_id = $1)
                       THEN 'request_received'
                   ELSE 'none'
               END AS "relationship!: Relationship",
               coalesce(friendship.is_close, false) AS "is_close_friend!"
           FROM users
           LEFT JOIN friendships friendship ON friendship.user_id = $1 AND friendship.friend_id = users.id
           WHERE users.id = ANY($2)"#,
        caller_id,
        user_ids,
    )
    .fetch_all(executor)
    .await
}
