//! A suspended account has no session, cannot sign in, and cannot be found, added or paid.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::sessions::{EndedSessions, SessionEnd, delete_credential_tokens, end_sessions};
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::review::{
    ReviewAction, ReviewRecord, Reviewer, create_already_decided_error, parse_reason, record_review,
};
use crate::state::AppState;

/// Phones are signed out and not revoked, so that they have their history after a reinstatement.
pub(super) async fn suspend_account(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<EndedSessions> {
    sqlx::query!(
        "UPDATE users SET suspended_at = $2
         WHERE id = $1 AND suspended_at IS NULL AND deleted_at IS NULL",
        user_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    delete_credential_tokens(connection, user_id).await?;

    end_sessions(connection, user_id, None, SessionEnd::SignOut).await
}

#[derive(Deserialize, ToSchema)]
pub struct ReinstatementRequest {
    /// 1 to 500 characters, for the log.
    reason: String,
}

/// Ends a suspension. Removed content is not restored.
#[utoipa::path(post, path = "/review/users/{userId}/reinstatement", tag = "review",
    params(("userId" = Uuid, Path)), responses((status = 204)))]
pub async fn reinstate_account(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Path(user_id): Path<Uuid>,
    Json(request): Json<ReinstatementRequest>,
) -> ApiResult<StatusCode> {
    let reason = parse_reason(Some(&request.reason))?;
    reviewer.require_uninvolved(&[user_id])?;

    let mut transaction = state.db.begin().await?;
    let update = sqlx::query!(
        "UPDATE users SET suspended_at = NULL WHERE id = $1 AND suspended_at IS NOT NULL",
        user_id
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 0 {
        return Err(create_already_decided_error());
    }

    let record = ReviewRecord {
        reviewer,
        action: ReviewAction::AccountReinstated,
        item_id: user_id,
        subject_id: user_id,
        reason: Some(&reason),
        created_at: state.now(),
    };
    record_review(&mut *transaction, record).await?;
    transaction.commit().await?;

    Ok(StatusCode::NO_CONTENT)
}
