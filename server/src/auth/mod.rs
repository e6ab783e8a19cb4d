//! Sign-up, sign-in, sessions and password reset. See `docs/accounts.md`.

mod attempts;
pub mod credentials;
mod extractor;
mod password;
mod password_change;
pub mod reset;
pub mod sessions;
mod signin;
pub mod signup;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub use extractor::{
    AuthenticatedDevice, DEVICE_REQUEST_LIMIT, authenticate_token, read_bearer_token,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(signup::create_router())
        .merge(signin::create_router())
        .merge(reset::create_router())
        .routes(routes!(password_change::change_password))
}

/// Deletes expired sign-ups, challenges, console sessions, reset links and attempt counters. Each
/// read checks the expiry itself, so this only frees space and removes personal data.
pub async fn delete_expired_auth_records(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "WITH signups AS (DELETE FROM pending_signups WHERE expires_at <= $1),
              challenges AS (DELETE FROM signin_challenges WHERE expires_at <= $1),
              consoles AS (DELETE FROM reviewer_sessions WHERE expires_at <= $1),
              resets AS (DELETE FROM password_resets WHERE expires_at <= $1)
         DELETE FROM attempt_counters WHERE expires_at <= $1",
        state.now(),
    )
    .execute(&state.db)
    .await?;

    Ok(())
}
