//! Password reset through an emailed link.

mod delivery;
mod page;
mod page_text;
mod queries;
mod routes;

use super::attempts::PASSWORD_ATTEMPTS;
use super::password::{hash_password, validate_password};
use super::sessions::{SessionEnd, delete_credential_tokens, end_sessions};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

pub use delivery::DeliverResetLink;
pub(super) use routes::create_router;

/// Sets the password and ends everything that the old one gave access to.
async fn reset_password(state: &AppState, token: &str, password: &str) -> ApiResult<()> {
    validate_password(password)?;
    let password_hash = hash_password(password).await?;

    let mut transaction = state.db.begin().await?;
    let user = queries::redeem_reset_token(&mut *transaction, token, &password_hash, state.now())
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::ResetLinkExpired,
                "token is unknown, used or expired",
            )
        })?;

    let sessions = end_sessions(&mut transaction, user.id, None, SessionEnd::SignOut).await?;
    delete_credential_tokens(&mut transaction, user.id).await?;
    for identifier in [&user.email, &user.phone] {
        PASSWORD_ATTEMPTS
            .clear_attempts(&mut *transaction, identifier)
            .await?;
    }
    transaction.commit().await?;

    sessions.disconnect(state);

    Ok(())
}
