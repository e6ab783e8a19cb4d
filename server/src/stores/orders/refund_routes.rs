//! A buyer's request for a refund after shipping, and the store owner's answer.

use std::ops::RangeInclusive;

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::actions::{begin_action, commit_action};
use super::model::{Order, OrderAction, RefundRequestStatus};
use super::push::OrderEvent;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::validation::parse_text;

const REASON_LENGTH: RangeInclusive<usize> = 1..=500;

#[derive(Deserialize, ToSchema)]
pub struct RefundReason {
    #[schema(min_length = 1, max_length = 500)]
    reason: String,
}

/// Asks the owner for a refund, once per order. The release waits for the decision.
#[utoipa::path(
    post,
    path = "/orders/{orderId}/refund-request",
    tag = "stores",
    params(("orderId" = Uuid, Path)),
    responses((status = 200, body = Order))
)]
pub async fn request_refund(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(order_id): Path<Uuid>,
    Json(request): Json<RefundReason>,
) -> ApiResult<Json<Order>> {
    let reason = parse_text("reason", &request.reason, REASON_LENGTH)?;

    let mut change = begin_action(&state, caller, order_id, OrderAction::RequestRefund).await?;
    sqlx::query!(
        "INSERT INTO refund_requests (order_id, reason, created_at) VALUES ($1, $2, $3)",
        order_id,
        reason,
        change.now,
    )
    .execute(&mut *change.connection)
    .await?;
    change.enqueue_push(OrderEvent::RefundRequested).await?;

    commit_action(&state, caller, change).await
}

/// Refunds the buyer. The owner can do so until a reviewer has decided.
#[utoipa::path(
    post,
    path = "/orders/{orderId}/refund-request/accept",
    tag = "stores",
    params(("orderId" = Uuid, Path)),
    responses((status = 200, body = Order))
)]
pub async fn accept_refund_request(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(order_id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    let mut change = begin_action(&state, caller, order_id, OrderAction::AcceptRefund).await?;
    change
        .update_refund_request(RefundRequestStatus::Approved, None)
        .await?;

    commit_action(&state, caller, change).await
}

/// Sends the request to a reviewer, with the owner's reason.
#[utoipa::path(
    post,
    path = "/orders/{orderId}/refund-request/reject",
    tag = "stores",
    params(("orderId" = Uuid, Path)),
    responses((status = 200, body = Order))
)]
pub async fn reject_refund_request(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(order_id): Path<Uuid>,
    Json(request): Json<RefundReason>,
) -> ApiResult<Json<Order>> {
    let reason = parse_text("reason", &request.reason, REASON_LENGTH)?;

    let mut change = begin_action(&state, caller, order_id, OrderAction::RejectRefund).await?;
    change
        .update_refund_request(RefundRequestStatus::InReview, Some(&reason))
        .await?;

    commit_action(&state, caller, change).await
}
