use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use crate::auth::read_bearer_token;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rate_limit::RateLimit;
use crate::secret::hash_secret;
use crate::state::AppState;

const REVIEWER_REQUEST_LIMIT: RateLimit = RateLimit::per_minute("reviewer_requests", 600);

/// The caller of a console route. A device's token is never accepted, even a reviewer's own.
#[derive(Clone, Copy, Debug)]
pub struct Reviewer {
    pub user_id: Uuid,
}

impl Reviewer {
    /// Fails with `own_review_item` if the reviewer is one of the users whom an item concerns.
    pub fn require_uninvolved(self, user_ids: &[Uuid]) -> ApiResult<()> {
        if user_ids.contains(&self.user_id) {
            let message = "the item concerns the reviewer's own account";
            return Err(ApiError::new(ErrorCode::OwnReviewItem, message));
        }

        Ok(())
    }
}

impl FromRequestParts<AppState> for Reviewer {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = read_bearer_token(&parts.headers)?;
        let reviewer = sqlx::query_as!(
            Reviewer,
            "SELECT user_id FROM reviewer_sessions WHERE token_hash = $1 AND expires_at > $2",
            hash_secret(&token),
            state.now(),
        )
        .fetch_optional(&state.db)
        .await?
        .ok_or_else(|| {
            let message = "token belongs to no reviewer session";
            ApiError::new(ErrorCode::Unauthorized, message)
        })?;

        state
            .rate_limiter
            .check(REVIEWER_REQUEST_LIMIT, reviewer.user_id)?;

        Ok(reviewer)
    }
}
