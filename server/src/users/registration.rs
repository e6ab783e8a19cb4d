//! Creates users, whose username, phone and email are each unique.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{NewUser, queries};
use crate::error::{ApiError, ApiResult, ErrorCode, get_violated_constraint};

/// Gives early feedback only; the unique constraints decide in [`create_user`].
pub async fn check_identifiers_available(db: &PgPool, user: &NewUser) -> ApiResult<()> {
    let taken = queries::find_taken_identifiers(db, user).await?;

    if taken.is_phone_taken {
        Err(create_taken_error(ErrorCode::PhoneTaken))
    } else if taken.is_email_taken {
        Err(create_taken_error(ErrorCode::EmailTaken))
    } else if taken.is_username_taken {
        Err(create_taken_error(ErrorCode::UsernameTaken))
    } else {
        Ok(())
    }
}

/// Returns the new user's id.
pub async fn create_user(
    connection: &mut PgConnection,
    user: &NewUser,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    queries::insert_user(connection, user, now).await.map_err(
        |error| match get_violated_constraint(&error) {
            Some("users_phone_key") => create_taken_error(ErrorCode::PhoneTaken),
            Some("users_email_key") => create_taken_error(ErrorCode::EmailTaken),
            Some("users_username_key") => create_taken_error(ErrorCode::UsernameTaken),
            _ => error.into(),
        },
    )
}

fn create_taken_error(code: ErrorCode) -> ApiError {
    ApiError::new(code, "another account has this value")
}
