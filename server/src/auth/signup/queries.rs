use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::{PendingSignup, SignupStep};
use crate::locale::Locale;
use crate::users::NewUser;

/// Returns the sign-up's id, which is random because its holder can continue the sign-up.
pub async fn insert_signup(
    db: impl PgExecutor<'_>,
    user: &NewUser,
    now: DateTime<Utc>,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO pending_signups (id, username, display_name, phone, email, password_hash,
                                      locale, code_requested_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         RETURNING id",
        Uuid::new_v4(),
        user.username,
        user.display_name,
        user.phone,
        user.email,
        user.password_hash,
        user.locale as Locale,
        now,
        expires_at,
    )
    .fetch_one(db)
    .await
}

/// Locks the row, so that concurrent attempts are counted one after another.
pub async fn lock_signup(
    db: impl PgExecutor<'_>,
    signup_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<PendingSignup>> {
    sqlx::query_as!(
        PendingSignup,
        r#"SELECT id, username, display_name, phone, email, password_hash, locale AS "locale: _",
                  step AS "step: _", code_hash, code_expires_at, code_requested_at,
                  wrong_attempt_count, locked_until
           FROM pending_signups
           WHERE id = $1 AND expires_at > $2
           FOR UPDATE"#,
        signup_id,
        now,
    )
    .fetch_optional(db)
    .await
}

/// Stores the step and the state of its code.
pub async fn update_signup(db: impl PgExecutor<'_>, signup: &PendingSignup) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE pending_signups
         SET step = $2, code_hash = $3, code_expires_at = $4, code_requested_at = $5,
             wrong_attempt_count = $6, locked_until = $7
         WHERE id = $1",
        signup.id,
        signup.step as SignupStep,
        signup.code_hash,
        signup.code_expires_at,
        signup.code_requested_at,
        signup.wrong_attempt_count,
        signup.locked_until,
    )
    .execute(db)
    .await?;

    Ok(())
}

pub async fn delete_signup(db: impl PgExecutor<'_>, signup_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM pending_signups WHERE id = $1", signup_id)
        .execute(db)
        .await?;

    Ok(())
}
