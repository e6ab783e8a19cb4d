//! What the buyer and the store owner do to an order.

use axum::extract::State;
use uuid::Uuid;

use super::change::OrderChange;
use super::model::{CancellationReason, Order, OrderAction};
use super::reading::load_order;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::state::AppState;

/// Cancels an order that has not shipped, restores its stock and refunds it.
#[utoipa::path(
    post,
    path = "/orders/{orderId}/cancel",
    tag = "stores",
    params(("orderId" = Uuid, Path)),
    responses((status = 200, body = Order))
)]
pub async fn cancel_order(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(order_id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    let mut change = begin_action(&state, caller, order_id, OrderAction::Cancel).await?;
    let reason = if change.order.buyer.id == caller.user_id {
        CancellationReason::Buyer
    } else {
        CancellationReason::Owner
    };
    change.cancel(reason).await?;

    commit_action(&state, caller, change).await
}

#[utoipa::path(
    post,
    path = "/orders/{orderId}/ship",
    tag = "stores",
    params(("orderId" = Uuid, Path)),
    responses((status = 200, body = Order))
)]
pub async fn ship_order(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(order_id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    let mut change = begin_action(&state, caller, order_id, OrderAction::Ship).await?;
    change.mark_shipped().await?;

    commit_action(&state, caller, change).await
}

/// Marks a shipped order as delivered, which starts the 7 days until its release.
#[utoipa::path(
    post,
    path = "/orders/{orderId}/deliver",
    tag = "stores",
    params(("orderId" = Uuid, Path)),
    responses((status = 200, body = Order))
)]
pub async fn deliver_order(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(order_id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    let mut change = begin_action(&state, caller, order_id, OrderAction::Deliver).await?;
    change.mark_delivered().await?;

    commit_action(&state, caller, change).await
}

/// Locks the order, and refuses unless it allows `action` to the caller.
pub(super) async fn begin_action(
    state: &AppState,
    caller: AuthenticatedDevice,
    order_id: Uuid,
    action: OrderAction,
) -> ApiResult<OrderChange> {
    let change = OrderChange::begin(state, order_id, Some(caller.user_id)).await?;
    let order = &change.order;
    let role = order
        .find_role(caller.user_id)
        .ok_or_else(|| ApiError::not_found("order"))?;

    if !order.list_allowed_actions(role).contains(&action) {
        let message = format!(
            "{action:?} is not allowed to the {role:?} of this {:?} order",
            order.status
        );
        return Err(ApiError::new(ErrorCode::OrderActionNotAllowed, message));
    }

    Ok(change)
}

pub(super) async fn commit_action(
    state: &AppState,
    caller: AuthenticatedDevice,
    change: OrderChange,
) -> ApiResult<Json<Order>> {
    let order_id = change.order.id;
    change.commit(state).await?;

    Ok(Json(load_order(&state.db, order_id, caller.user_id).await?))
}
