use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::friendships::create_friendship;
use super::profiles::{Relationship, UserProfile};
use super::push::{FriendPushJob, FriendPushKind};
use super::relationship::RelationshipChange;
use super::require_not_blocked;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::jobs::enqueue_job;
use crate::pagination::{Cursor, Page, PageQuery};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::users::UserSummary;

const FRIEND_REQUEST_RATE_LIMIT: RateLimit = RateLimit::per_hour("send_friend_request", 100);

#[derive(PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum RequestDirection {
    Incoming,
    Outgoing,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FriendRequestFilter {
    #[param(inline)]
    direction: RequestDirection,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FriendRequest {
    /// The requester of an incoming request, or the addressee of an outgoing one.
    user: UserSummary,
    created_at: DateTime<Utc>,
}

/// Lists pending requests, newest first.
#[utoipa::path(
    get,
    path = "/friend-requests",
    tag = "friends",
    params(FriendRequestFilter, PageQuery),
    responses((status = 200, body = Page<FriendRequest>))
)]
pub async fn list_friend_requests(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(filter): Query<FriendRequestFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<FriendRequest>>> {
    let requests = sqlx::query_as!(
        FriendRequest,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary", request.created_at
           FROM friend_requests request
           JOIN users ON users.id = CASE WHEN $2 THEN requester_id ELSE addressee_id END
           WHERE (($2 AND addressee_id = $1) OR (NOT $2 AND requester_id = $1))
               AND (request.created_at, users.id) < ($3, $4)
           ORDER BY request.created_at DESC, users.id DESC
           LIMIT $5"#,
        caller.user_id,
        filter.direction == RequestDirection::Incoming,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(Page::from_rows(requests, &page, |request| Cursor {
        timestamp: request.created_at,
        id: request.user.id,
    })))
}

/// Sends a request, or accepts the user's request if one is pending.
#[utoipa::path(
    put,
    path = "/friend-requests/{userId}",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 200, body = UserProfile))
)]
pub async fn send_friend_request(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    state
        .rate_limiter
        .check(FRIEND_REQUEST_RATE_LIMIT, caller.user_id)?;

    let mut change = RelationshipChange::begin(&state, caller.user_id, user_id).await?;
    require_not_blocked(&mut *change.transaction, caller.user_id, &[user_id]).await?;
    if change.previous == Relationship::None {
        create_friend_request(&mut change, state.now()).await?;
    } else if change.previous == Relationship::RequestReceived {
        create_friendship(&mut change, state.now()).await?;
    }

    Ok(Json(change.commit(&state).await?))
}

#[utoipa::path(
    post,
    path = "/friend-requests/{userId}/accept",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 200, body = UserProfile))
)]
pub async fn accept_friend_request(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    let mut change = RelationshipChange::begin(&state, caller.user_id, user_id).await?;
    match change.previous {
        Relationship::RequestReceived => create_friendship(&mut change, state.now()).await?,
        Relationship::Friend => {}
        _ => return Err(ApiError::not_found("friend request")),
    }

    Ok(Json(change.commit(&state).await?))
}

/// Declines the user's request, or cancels the caller's.
#[utoipa::path(
    delete,
    path = "/friend-requests/{userId}",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn delete_friend_request(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut change = RelationshipChange::begin(&state, caller.user_id, user_id).await?;
    change.delete_requests().await?;
    change.commit(&state).await?;

    Ok(StatusCode::NO_CONTENT)
}

async fn create_friend_request(
    change: &mut RelationshipChange,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO friend_requests (requester_id, addressee_id, created_at) VALUES ($1, $2, $3)",
        change.caller_id,
        change.user_id,
        now,
    )
    .execute(&mut *change.transaction)
    .await?;

    let job = FriendPushJob::new(FriendPushKind::FriendRequest, change);
    enqueue_job(&mut change.transaction, &job).await?;

    Ok(())
}
