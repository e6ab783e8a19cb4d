use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::Reviewer;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;
use crate::users::UserSummary;

/// The caller, and the length of each queue without the items that concern the caller.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewSummary {
    reviewer: UserSummary,
    verification_count: i64,
    report_count: i64,
    store_count: i64,
    refund_count: i64,
}

#[utoipa::path(get, path = "/review/summary", tag = "review",
    responses((status = 200, body = ReviewSummary)))]
pub async fn get_review_summary(
    State(state): State<AppState>,
    reviewer: Reviewer,
) -> ApiResult<Json<ReviewSummary>> {
    let summary = sqlx::query_as!(
        ReviewSummary,
        r#"SELECT to_user_summary(users) AS "reviewer!: UserSummary",
               (SELECT count(*) FROM verifications WHERE status = 'pending' AND user_id <> $1)
                   AS "verification_count!",
               (SELECT count(*) FROM reports
                WHERE decided_at IS NULL AND $1 NOT IN (reporter_id, reported_user_id))
                   AS "report_count!",
               (SELECT count(*) FROM stores WHERE status = 'pending' AND owner_id <> $1)
                   AS "store_count!",
               (SELECT count(*) FROM refund_requests_in_review WHERE $1 NOT IN (buyer_id, owner_id))
                   AS "refund_count!"
           FROM users
           WHERE id = $1"#,
        reviewer.user_id,
    )
    .fetch_one(&state.db)
    .await?;

    Ok(Json(summary))
}
