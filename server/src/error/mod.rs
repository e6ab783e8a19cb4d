//! The one error type of routes and socket events, and its JSON envelope.

mod code;
mod details;

use std::time::Duration;

use axum::Json;
use axum::http::header::RETRY_AFTER;
use axum::response::{IntoResponse, Response};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

pub use code::ErrorCode;
pub use details::ErrorDetails;

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response and failed socket acknowledgement.
#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[schema(as = ErrorBody)]
#[error("{code}: {message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical description, for developers. Clients derive user text from `code`.
    pub message: String,
    pub details: Box<ErrorDetails>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            details: Box::default(),
        }
    }

    /// For an item that does not exist, and equally for one that the caller may not see.
    pub fn not_found(item_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{item_name} not found"))
    }

    /// `field` is the camelCase name in the request, and `requirement` reads "must be ...".
    pub fn invalid_field(field: &'static str, requirement: impl AsRef<str>) -> Self {
        let message = format!("{field} {}", requirement.as_ref());

        Self::new(ErrorCode::InvalidField, message).with_details(ErrorDetails {
            field: Some(field),
            ..ErrorDetails::default()
        })
    }

    pub fn with_details(mut self, details: ErrorDetails) -> Self {
        *self.details = details;
        self
    }

    /// Sets `details.retryAfterSeconds` and the `Retry-After` header, rounded up.
    pub fn with_retry_after(mut self, delay: Duration) -> Self {
        let seconds = delay.as_secs() + u64::from(delay.subsec_nanos() > 0);
        self.details.retry_after_seconds = Some(seconds);
        self
    }

    /// Like [`Self::with_retry_after`], for a refusal that lasts until `allowed_at`.
    pub fn with_retry_at(self, allowed_at: DateTime<Utc>, now: DateTime<Utc>) -> Self {
        self.with_retry_after((allowed_at - now).to_std().unwrap_or_default())
    }
}

/// An unexpected failure is logged, and its cause is withheld from the client.
impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        tracing::error!("internal error: {error:#}");

        Self::new(ErrorCode::InternalError, "internal server error")
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        anyhow::Error::from(error).into()
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .details
            .retry_after_seconds
            .map(|seconds| [(RETRY_AFTER, seconds)]);

        (self.code.get_status(), retry_after, Json(self)).into_response()
    }
}

/// Returns the name of the constraint that a statement violated, to map it to a client error.
pub fn get_violated_constraint(error: &sqlx::Error) -> Option<&str> {
    error.as_database_error()?.constraint()
}
