use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::relationship::RelationshipChange;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockedUser {
    user: UserSummary,
    created_at: DateTime<Utc>,
}

/// Lists the users whom the caller has blocked, newest first.
#[utoipa::path(
    get,
    path = "/blocks",
    tag = "friends",
    params(PageQuery),
    responses((status = 200, body = Page<BlockedUser>))
)]
pub async fn list_blocked_users(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<BlockedUser>>> {
    let blocked_users = sqlx::query_as!(
        BlockedUser,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary", blocks.created_at
           FROM blocks
           JOIN users ON users.id = blocked_id
           WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3)
           ORDER BY blocks.created_at DESC, blocked_id DESC
           LIMIT $4"#,
        caller.user_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(Page::from_rows(blocked_users, &page, |blocked| {
        Cursor {
            timestamp: blocked.created_at,
            id: blocked.user.id,
        }
    })))
}

/// Blocks a user, and deletes any friendship or request between the two.
#[utoipa::path(
    put,
    path = "/blocks/{userId}",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn block_user(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut change = RelationshipChange::begin(&state, caller.user_id, user_id).await?;
    change.delete_requests().await?;
    change.delete_friendship().await?;
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        caller.user_id,
        user_id,
        state.now(),
    )
    .execute(&mut *change.transaction)
    .await?;
    change.commit(&state).await?;

    Ok(StatusCode::NO_CONTENT)
}

/// Removes a block. An earlier friendship is not restored.
#[utoipa::path(
    delete,
    path = "/blocks/{userId}",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn unblock_user(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut change = RelationshipChange::begin(&state, caller.user_id, user_id).await?;
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        caller.user_id,
        user_id
    )
    .execute(&mut *change.transaction)
    .await?;
    change.commit(&state).await?;

    Ok(StatusCode::NO_CONTENT)
}

/// Fails with `user_blocked` if the caller has blocked one of `user_ids`, and otherwise
/// with the neutral `user_unavailable` if one of them has blocked the caller, or is suspended
/// or deleted.
pub async fn require_not_blocked(
    executor: impl PgExecutor<'_>,
    caller_id: Uuid,
    user_ids: &[Uuid],
) -> ApiResult<()> {
    let is_blocked_by_caller = sqlx::query_scalar!(
        "SELECT bool_or(is_blocked_by_caller)
         FROM (
             SELECT blocker_id = $1 AS is_blocked_by_caller FROM blocks
             WHERE (blocker_id = $1 AND blocked_id = ANY($2)) OR (blocked_id = $1 AND blocker_id = ANY($2))
             UNION ALL
             SELECT false FROM users WHERE id = ANY($2) AND NOT is_active
         ) restriction",
        caller_id,
        user_ids,
    )
    .fetch_one(executor)
    .await?;

    match is_blocked_by_caller {
        None => Ok(()),
        Some(true) => Err(ApiError::new(
            ErrorCode::UserBlocked,
            "the caller has blocked this user",
        )),
        Some(false) => Err(ApiError::new(
            ErrorCode::UserUnavailable,
            "this user is not available",
        )),
    }
}
