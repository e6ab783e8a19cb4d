//! An order from payment to its one settlement: release to the store owner, or refund.

mod actions;
mod change;
mod model;
mod push;
mod reading;
mod refund_routes;
mod rules;
mod scheduled_steps;
mod settlement;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

pub(super) use change::OrderChange;
pub(super) use model::{Order, OrderDetails, RefundRequestStatus};
pub use push::OrderPushJob;
pub(super) use reading::{list_order_details, load_order};
pub use scheduled_steps::advance_due_orders;
pub use settlement::apply_gateway_outcome;

use crate::realtime::ServerEvent;
use crate::state::AppState;

/// An order of the recipient, or of the recipient's store, was placed or changed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderChanged {
    order_id: Uuid,
}

impl ServerEvent for OrderChanged {
    const NAME: &str = "order:changed";
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(reading::list_orders))
        .routes(routes!(reading::list_store_orders))
        .routes(routes!(reading::get_order))
        .routes(routes!(actions::cancel_order))
        .routes(routes!(actions::ship_order))
        .routes(routes!(actions::deliver_order))
        .routes(routes!(refund_routes::request_refund))
        .routes(routes!(refund_routes::accept_refund_request))
        .routes(routes!(refund_routes::reject_refund_request))
}
