use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::suspension::suspend_account;
use super::{RemoveContentJob, ReportTargetType};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::jobs::enqueue_job;
use crate::review::{
    ReviewAction, ReviewRecord, Reviewer, create_already_decided_error, parse_reason, record_review,
};
use crate::state::AppState;

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ReportDecision {
    Dismiss,
    /// For a reported user, this removes the profile photo.
    RemoveContent,
    /// Also removes the content.
    SuspendAccount,
}

#[derive(Deserialize, ToSchema)]
pub struct ReportDecisionRequest {
    decision: ReportDecision,
    /// Required unless the report is dismissed: 1 to 500 characters, for the log.
    reason: Option<String>,
}

/// Closes a report. Only the first decision counts.
#[utoipa::path(post, path = "/review/reports/{reportId}/decision", tag = "review",
    params(("reportId" = Uuid, Path)), responses((status = 204)))]
pub async fn decide_report(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Path(report_id): Path<Uuid>,
    Json(request): Json<ReportDecisionRequest>,
) -> ApiResult<StatusCode> {
    let action = match request.decision {
        ReportDecision::Dismiss => ReviewAction::ReportDismissed,
        ReportDecision::RemoveContent => ReviewAction::ContentRemoved,
        ReportDecision::SuspendAccount => ReviewAction::AccountSuspended,
    };
    let reason = match request.decision {
        ReportDecision::Dismiss => None,
        _ => Some(parse_reason(request.reason.as_deref())?),
    };

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let report = sqlx::query!(
        r#"SELECT reporter_id, reported_user_id, target_type AS "target_type: ReportTargetType",
               target_id, decided_at
           FROM reports
           WHERE id = $1
           FOR UPDATE"#,
        report_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("report"))?;
    reviewer.require_uninvolved(&[report.reporter_id, report.reported_user_id])?;
    if report.decided_at.is_some() {
        return Err(create_already_decided_error());
    }

    sqlx::query!(
        "UPDATE reports SET decided_at = $2 WHERE id = $1",
        report_id,
        now
    )
    .execute(&mut *transaction)
    .await?;
    let record = ReviewRecord {
        reviewer,
        action,
        item_id: report_id,
        subject_id: report.reported_user_id,
        reason: reason.as_deref(),
        created_at: now,
    };
    record_review(&mut *transaction, record).await?;

    if request.decision != ReportDecision::Dismiss {
        let removal = RemoveContentJob {
            author_id: report.reported_user_id,
            target_type: report.target_type,
            target_id: report.target_id,
        };
        enqueue_job(&mut transaction, &removal).await?;
    }
    let ended_sessions = match request.decision {
        ReportDecision::SuspendAccount => {
            Some(suspend_account(&mut transaction, report.reported_user_id, now).await?)
        }
        _ => None,
    };
    transaction.commit().await?;

    if let Some(sessions) = ended_sessions {
        sessions.disconnect(&state);
    }

    Ok(StatusCode::NO_CONTENT)
}
