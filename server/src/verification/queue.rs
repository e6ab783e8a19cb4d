use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::review::Reviewer;
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingVerification {
    id: Uuid,
    user: UserSummary,
    joined_at: DateTime<Utc>,
    submitted_at: DateTime<Utc>,
    /// Why the user's earlier requests were rejected, newest first.
    previous_reasons: Vec<String>,
}

/// Lists the requests that wait for a decision, oldest first, without the caller's own.
#[utoipa::path(get, path = "/review/verifications", tag = "review", params(PageQuery),
    responses((status = 200, body = Page<PendingVerification>)))]
pub async fn list_pending_verifications(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<PendingVerification>>> {
    let cursor = page.get_ascending_cursor();
    let verifications = sqlx::query_as!(
        PendingVerification,
        r#"SELECT request.id, to_user_summary(users) AS "user!: UserSummary",
               users.created_at AS joined_at, request.submitted_at,
               ARRAY(
                   SELECT reason FROM verifications
                   WHERE user_id = users.id AND status = 'rejected'
                   ORDER BY submitted_at DESC
               ) AS "previous_reasons!"
           FROM verifications request
           JOIN users ON users.id = request.user_id
           WHERE request.status = 'pending' AND request.user_id <> $1
               AND (request.submitted_at, request.id) > ($2, $3)
           ORDER BY request.submitted_at, request.id
           LIMIT $4"#,
        reviewer.user_id,
        cursor.timestamp,
        cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(Page::from_rows(verifications, &page, |item| Cursor {
        timestamp: item.submitted_at,
        id: item.id,
    })))
}
