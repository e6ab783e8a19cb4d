//! The reviewer console's queues of stores and refund requests.

mod push;
mod refund_queue;
mod store_queue;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use push::StorePushJob;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(store_queue::list_reviewed_stores))
        .routes(routes!(store_queue::download_reviewed_store_logo))
        .routes(routes!(store_queue::decide_store))
        .routes(routes!(refund_queue::list_refund_requests))
        .routes(routes!(refund_queue::decide_refund_request))
}
