//! Identity verification, which a reviewer decides. See `docs/verification.md`.

mod decision;
mod documents;
mod push;
mod queue;
mod submission;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use documents::{VerificationDocument, delete_expired_documents};
pub use push::VerificationPushJob;

use crate::realtime::ServerEvent;
use crate::state::AppState;

/// The recipient's own verification was submitted or decided.
#[derive(Serialize, ToSchema)]
pub struct VerificationChanged {}

impl ServerEvent for VerificationChanged {
    const NAME: &str = "verification:changed";
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            submission::get_verification,
            submission::submit_verification
        ))
        .routes(routes!(queue::list_pending_verifications))
        .routes(routes!(documents::download_verification_document))
        .routes(routes!(decision::decide_verification))
}
