use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::review::{
    ReviewAction, ReviewRecord, Reviewer, create_already_decided_error, parse_reason, record_review,
};
use crate::state::AppState;
use crate::stores::orders::{OrderChange, OrderDetails, RefundRequestStatus, list_order_details};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RefundDecision {
    Approve,
    Deny,
}

#[derive(Deserialize, ToSchema)]
pub struct RefundDecisionRequest {
    decision: RefundDecision,
    /// Both parties read it.
    #[schema(min_length = 1, max_length = 500)]
    reason: String,
}

/// Lists the orders whose refund request awaits a reviewer, oldest request first, without those
/// of which the reviewer is a party.
#[utoipa::path(
    get,
    path = "/review/refund-requests",
    tag = "review",
    params(PageQuery),
    responses((status = 200, body = Page<OrderDetails>))
)]
pub async fn list_refund_requests(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<OrderDetails>>> {
    let cursor = page.get_ascending_cursor();
    let rows = sqlx::query_as!(
        Cursor,
        r#"SELECT created_at AS "timestamp!", order_id AS "id!" FROM refund_requests_in_review
           WHERE $1 NOT IN (buyer_id, owner_id) AND (created_at, order_id) > ($2, $3)
           ORDER BY created_at, order_id
           LIMIT $4"#,
        reviewer.user_id,
        cursor.timestamp,
        cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    let requests = Page::from_rows(rows, &page, |row| *row);
    let order_ids: Vec<Uuid> = requests.items.iter().map(|row| row.id).collect();

    Ok(Json(Page {
        items: list_order_details(&state.db, &order_ids).await?,
        next_cursor: requests.next_cursor,
    }))
}

/// Refunds the buyer, or lets the order go on to its release.
#[utoipa::path(
    post,
    path = "/review/refund-requests/{orderId}/decision",
    tag = "review",
    params(("orderId" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn decide_refund_request(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Path(order_id): Path<Uuid>,
    Json(request): Json<RefundDecisionRequest>,
) -> ApiResult<StatusCode> {
    let reason = parse_reason(Some(&request.reason))?;
    let (status, action) = match request.decision {
        RefundDecision::Approve => (RefundRequestStatus::Approved, ReviewAction::RefundApproved),
        RefundDecision::Deny => (RefundRequestStatus::Denied, ReviewAction::RefundDenied),
    };

    let mut change = OrderChange::begin(&state, order_id, None).await?;
    let buyer_id = change.order.buyer.id;
    reviewer.require_uninvolved(&[buyer_id, change.order.store.owner_id])?;
    if change.order.get_refund_request_status() != Some(RefundRequestStatus::InReview) {
        return Err(create_already_decided_error());
    }

    change.update_refund_request(status, Some(&reason)).await?;
    let record = ReviewRecord {
        reviewer,
        action,
        item_id: order_id,
        subject_id: buyer_id,
        reason: Some(&reason),
        created_at: change.now,
    };
    record_review(&mut *change.connection, record).await?;
    change.commit(&state).await?;

    Ok(StatusCode::NO_CONTENT)
}
