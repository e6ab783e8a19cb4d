use axum::extract::State;
use axum::response::Response;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ReportReason, ReportTargetType};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::media::serve_authorized_media;
use crate::pagination::{Cursor, Page, PageQuery};
use crate::review::Reviewer;
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenReport {
    id: Uuid,
    reporter: UserSummary,
    reported_user: UserSummary,
    target_type: ReportTargetType,
    reason: ReportReason,
    #[schema(required)]
    details: Option<String>,
    /// The caption or comment when it was reported. For a message it is what the reporter sent,
    /// which the server cannot check.
    #[schema(required)]
    content_text: Option<String>,
    /// The Moment's media or the user's profile photo, while they exist.
    media_refs: Vec<Uuid>,
    /// The other reports about the same user, open or decided.
    other_report_count: i64,
    created_at: DateTime<Utc>,
}

/// Lists the undecided reports, oldest first, without those by or about the caller.
#[utoipa::path(get, path = "/review/reports", tag = "review", params(PageQuery),
    responses((status = 200, body = Page<OpenReport>)))]
pub async fn list_open_reports(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<OpenReport>>> {
    let cursor = page.get_ascending_cursor();
    let reports = sqlx::query_as!(
        OpenReport,
        r#"SELECT report.id, to_user_summary(reporter) AS "reporter!: UserSummary",
               to_user_summary(reported_user) AS "reported_user!: UserSummary",
               report.target_type AS "target_type: ReportTargetType",
               report.reason AS "reason: ReportReason", report.details, report.content_text,
               ARRAY(SELECT media_ref FROM reported_media WHERE report_id = report.id ORDER BY position)
                   AS "media_refs!",
               (SELECT count(*) - 1 FROM reports WHERE reported_user_id = reported_user.id)
                   AS "other_report_count!",
               report.created_at
           FROM reports report
           JOIN users reporter ON reporter.id = report.reporter_id
           JOIN users reported_user ON reported_user.id = report.reported_user_id
           WHERE report.decided_at IS NULL AND $1 NOT IN (reporter.id, reported_user.id)
               AND (report.created_at, report.id) > ($2, $3)
           ORDER BY report.created_at, report.id
           LIMIT $4"#,
        reviewer.user_id,
        cursor.timestamp,
        cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(Page::from_rows(reports, &page, |report| Cursor {
        timestamp: report.created_at,
        id: report.id,
    })))
}

/// Returns one of an open report's `mediaRefs`.
#[utoipa::path(
    get,
    path = "/review/reports/{reportId}/media/{ref}",
    tag = "review",
    params(("reportId" = Uuid, Path), ("ref" = Uuid, Path)),
    responses((status = 200, content_type = "application/octet-stream"))
)]
pub async fn download_reported_media(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Path((report_id, media_ref)): Path<(Uuid, Uuid)>,
) -> ApiResult<Response> {
    let report = sqlx::query!(
        "SELECT reporter_id, reported_user_id
         FROM reports
         JOIN reported_media ON report_id = reports.id
         WHERE reports.id = $1 AND media_ref = $2",
        report_id,
        media_ref,
    )
    .fetch_optional(&state.db)
    .await?
    .ok_or_else(|| ApiError::not_found("media"))?;
    reviewer.require_uninvolved(&[report.reporter_id, report.reported_user_id])?;

    serve_authorized_media(&state, media_ref).await
}
