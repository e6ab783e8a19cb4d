use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{VerificationChanged, VerificationPushJob};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::jobs::enqueue_job;
use crate::review::{
    ReviewAction, ReviewRecord, Reviewer, create_already_decided_error, parse_reason, record_review,
};
use crate::state::AppState;
use crate::users::queries::lock_users;
use crate::users::{VerificationStatus, emit_user_change};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum VerificationDecision {
    Approve,
    Reject,
}

#[derive(Deserialize, ToSchema)]
pub struct VerificationDecisionRequest {
    decision: VerificationDecision,
    /// Required to reject: 1 to 500 characters, which the user reads.
    reason: Option<String>,
}

/// Approves or rejects a pending request. Only the first decision counts.
#[utoipa::path(post, path = "/review/verifications/{verificationId}/decision", tag = "review",
    params(("verificationId" = Uuid, Path)), responses((status = 204)))]
pub async fn decide_verification(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Path(verification_id): Path<Uuid>,
    Json(request): Json<VerificationDecisionRequest>,
) -> ApiResult<StatusCode> {
    let (status, action, reason) = match request.decision {
        VerificationDecision::Approve => (
            VerificationStatus::Verified,
            ReviewAction::VerificationApproved,
            None,
        ),
        VerificationDecision::Reject => (
            VerificationStatus::Rejected,
            ReviewAction::VerificationRejected,
            Some(parse_reason(request.reason.as_deref())?),
        ),
    };
    let user_id = get_applicant_id(&state, verification_id).await?;
    reviewer.require_uninvolved(&[user_id])?;

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    // The user is locked before the request, in the same order as account deletion.
    lock_users(&mut *transaction, &[user_id]).await?;
    let update = sqlx::query!(
        "WITH decided AS (
             UPDATE verifications SET status = $2, reason = $3, reviewed_at = $4
             WHERE id = $1 AND status = 'pending'
             RETURNING user_id
         )
         UPDATE users SET verification_status = $2 WHERE id IN (SELECT user_id FROM decided)",
        verification_id,
        status as VerificationStatus,
        reason,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 0 {
        return Err(create_already_decided_error());
    }

    let is_approved = status == VerificationStatus::Verified;
    let record = ReviewRecord {
        reviewer,
        action,
        item_id: verification_id,
        subject_id: user_id,
        reason: reason.as_deref(),
        created_at: now,
    };
    record_review(&mut *transaction, record).await?;
    let push_job = VerificationPushJob {
        user_id,
        is_approved,
    };
    enqueue_job(&mut transaction, &push_job).await?;
    transaction.commit().await?;

    state
        .realtime
        .emit_to_users(&[user_id], &VerificationChanged {});
    if is_approved {
        emit_user_change(&state, user_id).await?;
    }

    Ok(StatusCode::NO_CONTENT)
}

async fn get_applicant_id(state: &AppState, verification_id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT user_id FROM verifications WHERE id = $1",
        verification_id
    )
    .fetch_optional(&state.db)
    .await?
    .ok_or_else(|| ApiError::not_found("verification"))
}
