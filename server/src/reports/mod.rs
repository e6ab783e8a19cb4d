//! Reports of users and their content, and what reviewers do about them.
//! See `docs/moderation.md`.

mod decision;
mod queue;
mod removal;
mod submission;
mod suspension;

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use removal::RemoveContentJob;

use crate::state::AppState;

/// Counted from the decision.
const RETENTION_PERIOD: TimeDelta = TimeDelta::days(180);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_target_type", rename_all = "snake_case")]
pub enum ReportTargetType {
    User,
    Moment,
    Comment,
    Message,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Spam,
    Scam,
    Harassment,
    Inappropriate,
    Impersonation,
    Other,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(submission::create_report))
        .routes(routes!(queue::list_open_reports))
        .routes(routes!(queue::download_reported_media))
        .routes(routes!(decision::decide_report))
        .routes(routes!(suspension::reinstate_account))
}

/// Deletes the reports whose retention period has ended. Their decisions stay in the log.
pub async fn delete_expired_reports(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM reports WHERE decided_at <= $1",
        state.now() - RETENTION_PERIOD
    )
    .execute(&state.db)
    .await?;

    Ok(())
}
