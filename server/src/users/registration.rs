//! Creates users, whose username, phone and email are each unique.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::{NewUser, queries};
use crate::error::{ApiError, ApiResult, ErrorCode, get_violated_constraint};
use crate::secret::hash_secret;

/// Gives early feedback only; the unique constraints decide in [`create_user`].
pub async fn check_identifiers_available(db: &PgPool, user: &NewUser) -> ApiResult<()> {
    let taken = queries::find_taken_identifiers(db, user).await?;

    if taken.is_phone_taken {
        Err(create_taken_error(ErrorCode::PhoneTaken))
    } else if taken.is_email_taken {
        Err(create_taken_error(ErrorCode::EmailTaken))
    } else if taken.is_username_taken || is_username_retired(db, &user.username).await? {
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
    let user_id = queries::insert_user(&mut *connection, user, now)
        .await
        .map_err(|error| match get_violated_constraint(&error) {
            Some("users_phone_key") => create_taken_error(ErrorCode::PhoneTaken),
            Some("users_email_key") => create_taken_error(ErrorCode::EmailTaken),
            Some("users_username_key") => create_taken_error(ErrorCode::UsernameTaken),
            _ => error.into(),
        })?;

    // Checked after the insertion, which waits for a concurrent deletion that frees the username.
    if is_username_retired(connection, &user.username).await? {
        return Err(create_taken_error(ErrorCode::UsernameTaken));
    }

    Ok(user_id)
}

/// Keeps the user's current username from ever being issued again.
pub async fn retire_username(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    let username = queries::get_account(&mut *connection, user_id)
        .await?
        .username;
    sqlx::query!(
        "INSERT INTO retired_usernames (username_hash) VALUES ($1)",
        hash_secret(&username)
    )
    .execute(connection)
    .await?;

    Ok(())
}

async fn is_username_retired(executor: impl PgExecutor<'_>, username: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM retired_usernames WHERE username_hash = $1) AS "exists!""#,
        hash_secret(username),
    )
    .fetch_one(executor)
    .await
}

fn create_taken_error(code: ErrorCode) -> ApiError {
    ApiError::new(code, "another account has this value")
}
