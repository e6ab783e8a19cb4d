//! The record of every decision and every view of an identity document.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Reviewer;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "review_action", rename_all = "snake_case")]
pub enum ReviewAction {
    SelfieViewed,
    ResidenceDocumentViewed,
    IdDocumentViewed,
    VerificationApproved,
    VerificationRejected,
    ReportDismissed,
    ContentRemoved,
    AccountSuspended,
    AccountReinstated,
    StoreApproved,
    StoreRejected,
    StoreSuspended,
    RefundApproved,
    RefundDenied,
}

pub struct ReviewRecord<'a> {
    pub reviewer: Reviewer,
    pub action: ReviewAction,
    /// The verification, report, store, order or user that the action applies to.
    pub item_id: Uuid,
    /// The user whom the item concerns.
    pub subject_id: Uuid,
    pub reason: Option<&'a str>,
    pub created_at: DateTime<Utc>,
}

/// Call it in the transaction of the decision that it records.
pub async fn record_review(
    executor: impl PgExecutor<'_>,
    record: ReviewRecord<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO review_log (id, reviewer_id, action, item_id, subject_id, reason, created_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)",
        record.reviewer.user_id,
        record.action as ReviewAction,
        record.item_id,
        record.subject_id,
        record.reason,
        record.created_at,
    )
    .execute(executor)
    .await?;

    Ok(())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewLogEntry {
    id: Uuid,
    action: ReviewAction,
    reviewer: UserSummary,
    subject: UserSummary,
    /// Whether the subject's account is suspended now.
    is_subject_suspended: bool,
    #[schema(required)]
    reason: Option<String>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct HistoryFilter {
    /// Lists the views of documents instead of the decisions.
    #[serde(default)]
    #[param(required = false)]
    document_views: bool,
}

/// Lists what all reviewers have done, newest first.
#[utoipa::path(get, path = "/review/history", tag = "review", params(HistoryFilter, PageQuery),
    responses((status = 200, body = Page<ReviewLogEntry>)))]
pub async fn list_review_history(
    State(state): State<AppState>,
    _reviewer: Reviewer,
    Query(filter): Query<HistoryFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ReviewLogEntry>>> {
    let entries = sqlx::query_as!(
        ReviewLogEntry,
        r#"SELECT entry.id, entry.action AS "action: ReviewAction",
               to_user_summary(reviewer) AS "reviewer!: UserSummary",
               to_user_summary(subject) AS "subject!: UserSummary",
               subject.suspended_at IS NOT NULL AS "is_subject_suspended!",
               entry.reason, entry.created_at
           FROM review_log entry
           JOIN users reviewer ON reviewer.id = entry.reviewer_id
           JOIN users subject ON subject.id = entry.subject_id
           WHERE (entry.created_at, entry.id) < ($1, $2)
               AND $3 = (entry.action IN ('selfie_viewed', 'residence_document_viewed', 'id_document_viewed'))
           ORDER BY entry.created_at DESC, entry.id DESC
           LIMIT $4"#,
        page.cursor.timestamp,
        page.cursor.id,
        filter.document_views,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(Page::from_rows(entries, &page, |entry| Cursor {
        timestamp: entry.created_at,
        id: entry.id,
    })))
}
