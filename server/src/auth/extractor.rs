use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rate_limit::RateLimit;
use crate::secret::hash_secret;
use crate::state::AppState;

/// Covers a device's requests and socket events together. Costly routes add a lower limit.
pub const DEVICE_REQUEST_LIMIT: RateLimit = RateLimit::per_minute("device_requests", 3000);

/// The caller. A handler that takes this extractor requires a session.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedDevice {
    pub user_id: Uuid,
    pub device_id: Uuid,
}

impl FromRequestParts<AppState> for AuthenticatedDevice {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = read_bearer_token(&parts.headers)?;
        let device = authenticate_token(state, &token).await?;
        state
            .rate_limiter
            .check(DEVICE_REQUEST_LIMIT, device.device_id)?;

        Ok(device)
    }
}

pub fn read_bearer_token(headers: &HeaderMap) -> ApiResult<String> {
    let authorization = headers
        .typed_get::<Authorization<Bearer>>()
        .ok_or_else(|| {
            let message = "Authorization header must hold a bearer token";
            ApiError::new(ErrorCode::Unauthorized, message)
        })?;

    Ok(authorization.token().to_owned())
}

/// Returns the device whose session has this token.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<AuthenticatedDevice> {
    let device = sqlx::query_as!(
        AuthenticatedDevice,
        "SELECT devices.user_id, sessions.device_id
         FROM sessions
         JOIN devices ON devices.id = sessions.device_id
         WHERE sessions.token_hash = $1",
        hash_secret(token),
    )
    .fetch_optional(&state.db)
    .await?;

    device.ok_or_else(|| ApiError::new(ErrorCode::Unauthorized, "token belongs to no session"))
}
