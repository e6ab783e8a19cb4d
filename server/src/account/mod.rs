//! Account deletion, and the operator's legal and support pages. See `docs/accounts.md`.

mod deletion;
mod erasure;
mod links;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use erasure::{EraseAccountJob, resume_account_erasures};
pub use links::ServiceLinks;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(deletion::delete_account))
        .routes(routes!(links::get_service_links))
}
