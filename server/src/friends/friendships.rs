use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::MAX_FRIEND_COUNT;
use super::push::{FriendPushJob, FriendPushKind};
use super::relationship::RelationshipChange;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path, Query};
use crate::jobs::enqueue_job;
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::users::UserSummary;
use crate::validation::parse_text;

const MAX_QUERY_LENGTH: usize = 100;

#[derive(Default, Deserialize, IntoParams)]
#[serde(default, rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct FriendFilter {
    /// Part of a display name or username. Accents and case are ignored.
    #[param(max_length = 100)]
    query: String,
    close_only: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Friend {
    user: UserSummary,
    is_close: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FriendSummary {
    friend_count: i64,
    close_friend_count: i64,
    incoming_request_count: i64,
}

/// Lists the caller's friends by display name.
#[utoipa::path(
    get,
    path = "/friends",
    tag = "friends",
    params(FriendFilter, PageQuery),
    responses((status = 200, body = Page<Friend>))
)]
pub async fn list_friends(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(filter): Query<FriendFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Friend>>> {
    let query = parse_text("query", &filter.query, 0..=MAX_QUERY_LENGTH)?;
    // The cursor's id names the last friend of the previous page; its timestamp is unused.
    let friends = sqlx::query_as!(
        Friend,
        r#"SELECT to_user_summary(friend) AS "user!: UserSummary", friendship.is_close
           FROM friendships friendship
           JOIN users friend ON friend.id = friendship.friend_id
           LEFT JOIN users previous ON previous.id = $4
           WHERE friendship.user_id = $1
               AND (friendship.is_close OR NOT $2)
               AND strpos(fold_text(friend.display_name || ' @' || friend.username), fold_text($3)) > 0
               AND (
                   previous.id IS NULL
                   OR (friend.display_name COLLATE "und-x-icu", friend.id) > (previous.display_name, previous.id)
               )
           ORDER BY friend.display_name COLLATE "und-x-icu", friend.id
           LIMIT $5"#,
        caller.user_id,
        filter.close_only,
        query,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(Page::from_rows(friends, &page, |friend| Cursor {
        timestamp: DateTime::UNIX_EPOCH,
        id: friend.user.id,
    })))
}

#[utoipa::path(
    get,
    path = "/friends/summary",
    tag = "friends",
    responses((status = 200, body = FriendSummary))
)]
pub async fn get_friend_summary(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<FriendSummary>> {
    let summary = sqlx::query_as!(
        FriendSummary,
        r#"SELECT count(*) AS "friend_count!",
               count(*) FILTER (WHERE is_close) AS "close_friend_count!",
               (SELECT count(*) FROM friend_requests WHERE addressee_id = $1) AS "incoming_request_count!"
           FROM friendships
           WHERE user_id = $1"#,
        caller.user_id,
    )
    .fetch_one(&state.db)
    .await?;

    Ok(Json(summary))
}

#[utoipa::path(
    delete,
    path = "/friends/{userId}",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn remove_friend(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut change = RelationshipChange::begin(&state, caller.user_id, user_id).await?;
    change.delete_friendship().await?;
    change.commit(&state).await?;

    Ok(StatusCode::NO_CONTENT)
}

/// Turns the request that the caller received into a friendship.
pub(super) async fn create_friendship(
    change: &mut RelationshipChange,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let friend_counts = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM friendships WHERE user_id IN ($1, $2) GROUP BY user_id"#,
        change.caller_id,
        change.user_id,
    )
    .fetch_all(&mut *change.transaction)
    .await?;
    if friend_counts
        .iter()
        .any(|&count| count >= MAX_FRIEND_COUNT as i64)
    {
        let message = format!("one of the users already has {MAX_FRIEND_COUNT} friends");
        return Err(ApiError::new(ErrorCode::FriendLimitReached, message));
    }

    change.delete_requests().await?;
    sqlx::query!(
        "INSERT INTO friendships (user_id, friend_id, created_at) VALUES ($1, $2, $3), ($2, $1, $3)",
        change.caller_id,
        change.user_id,
        now,
    )
    .execute(&mut *change.transaction)
    .await?;

    let job = FriendPushJob::new(FriendPushKind::FriendAccepted, change);
    enqueue_job(&mut change.transaction, &job).await?;

    Ok(())
}
