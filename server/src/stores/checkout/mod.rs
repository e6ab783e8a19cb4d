//! From a cart to a paid order. The server computes every amount.

mod address;
mod placement;
mod quote;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use address::DeliveryAddress;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(quote::get_checkout_quote))
        .routes(routes!(placement::place_order))
}
