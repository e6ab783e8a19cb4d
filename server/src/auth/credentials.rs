//! Checks a password, within the limit on wrong attempts.

use serde::Deserialize;
use sqlx::PgTransaction;
use utoipa::ToSchema;
use uuid::Uuid;

use super::attempts::PASSWORD_ATTEMPTS;
use super::password::verify_password;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::users::fields::parse_identifier;
use crate::users::queries::{find_credentials, get_account, lock_users};

/// Per client address.
pub const SIGNIN_LIMIT: RateLimit = RateLimit::per_minute("signin", 30);

#[derive(Deserialize, ToSchema)]
pub struct SigninRequest {
    /// An email address or a phone number.
    pub identifier: String,
    pub password: String,
}

/// A user whose password was correct. `transaction` holds the user's row lock, so the password
/// cannot change before it ends.
pub struct AuthenticatedUser {
    pub user_id: Uuid,
    pub transaction: PgTransaction<'static>,
}

/// Fails with `invalid_credentials`, or with `account_suspended` after a correct password.
pub async fn authenticate_user(
    state: &AppState,
    identifier: &str,
    password: &str,
) -> ApiResult<AuthenticatedUser> {
    let identifier = parse_identifier(identifier)?;

    // Counted before the check, so that concurrent guesses cannot exceed the limit.
    PASSWORD_ATTEMPTS
        .record_attempt(&state.db, &identifier, state.now())
        .await?;

    let credentials = find_credentials(&state.db, &identifier).await?;
    let password_hash = credentials
        .as_ref()
        .map(|found| found.password_hash.as_str());
    let is_correct = verify_password(password, password_hash).await?;
    let credentials = credentials
        .filter(|_| is_correct)
        .ok_or_else(create_credentials_error)?;

    // A password reset or a suspension may have committed while the password was being verified.
    let mut transaction = state.db.begin().await?;
    lock_users(&mut *transaction, &[credentials.user_id]).await?;
    let current_credentials = find_credentials(&mut *transaction, &identifier).await?;
    if current_credentials.as_ref() != Some(&credentials) {
        return Err(create_credentials_error());
    }
    if credentials.is_suspended {
        let message = "a reviewer has suspended the account";
        return Err(ApiError::new(ErrorCode::AccountSuspended, message));
    }

    PASSWORD_ATTEMPTS
        .clear_attempts(&mut *transaction, &identifier)
        .await?;

    Ok(AuthenticatedUser {
        user_id: credentials.user_id,
        transaction,
    })
}

/// [`authenticate_user`] for a user who already has a session. Fails with `wrong_password`.
pub async fn confirm_password(
    state: &AppState,
    user_id: Uuid,
    password: &str,
) -> ApiResult<PgTransaction<'static>> {
    let email = get_account(&state.db, user_id).await?.email;

    match authenticate_user(state, &email, password).await {
        Ok(user) => Ok(user.transaction),
        Err(error) if error.code == ErrorCode::InvalidCredentials => Err(ApiError::new(
            ErrorCode::WrongPassword,
            "password is incorrect",
        )),
        Err(error) => Err(error),
    }
}

fn create_credentials_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCredentials,
        "identifier or password is incorrect",
    )
}
