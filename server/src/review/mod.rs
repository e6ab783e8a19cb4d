//! What all queues of the reviewer console share: the role, its sessions and the log.
//! See `docs/moderation.md`.

mod log;
mod reviewer;
mod role;
mod session;
mod summary;

use std::ops::RangeInclusive;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use log::{ReviewAction, ReviewRecord, record_review};
pub use reviewer::Reviewer;
pub use role::{grant_reviewer_role, revoke_reviewer_role};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::validation::parse_text;

const REASON_LENGTH: RangeInclusive<usize> = 1..=500;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            session::create_reviewer_session,
            session::delete_reviewer_session
        ))
        .routes(routes!(summary::get_review_summary))
        .routes(routes!(log::list_review_history))
}

/// Parses the `reason` of a decision that requires one.
pub fn parse_reason(reason: Option<&str>) -> ApiResult<String> {
    parse_text("reason", reason.unwrap_or_default(), REASON_LENGTH)
}

pub fn create_already_decided_error() -> ApiError {
    ApiError::new(ErrorCode::AlreadyDecided, "the item was already decided")
}
