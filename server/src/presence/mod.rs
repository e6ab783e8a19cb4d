//! Online state and last-seen time, and the privacy settings that limit who learns about a user.

mod privacy;
mod status;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use status::emit_connection_change;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(status::get_presence))
        .routes(routes!(
            privacy::get_privacy_settings,
            privacy::update_privacy_settings
        ))
}
