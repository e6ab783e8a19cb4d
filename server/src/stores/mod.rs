//! Stores, their products, checkout with escrow, and orders.

mod checkout;
mod closing;
mod directory;
mod orders;
mod own_store;
mod product;
mod product_editing;
mod review;
mod store;
mod tax_id;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use closing::{leave_marketplace, lock_buyer_orders};
pub use orders::{OrderChanged, OrderPushJob, advance_due_orders, apply_gateway_outcome};
pub use product::can_view_product;
pub use review::StorePushJob;
pub use store::can_view_store;

use crate::realtime::ServerEvent;
use crate::state::AppState;

/// The recipient's own store or its products changed.
#[derive(Serialize, ToSchema)]
pub struct StoreChanged {}

impl ServerEvent for StoreChanged {
    const NAME: &str = "store:changed";
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(directory::list_stores))
        .routes(routes!(directory::get_store))
        .routes(routes!(directory::list_store_products))
        .routes(routes!(directory::get_product))
        .routes(routes!(
            own_store::get_own_store,
            own_store::register_store,
            own_store::update_own_store
        ))
        .routes(routes!(product_editing::list_own_products))
        .routes(routes!(product_editing::save_product))
        .merge(checkout::create_router())
        .merge(orders::create_router())
        .merge(review::create_router())
}
