use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::locale::Locale;
use crate::secret::hash_secret;

/// The user whose password was changed.
pub struct ResetUser {
    pub id: Uuid,
    pub email: String,
    pub phone: String,
}

/// Replaces the reset token of the user who has `email`, if any, and returns that user's locale.
pub async fn upsert_reset_token(
    db: impl PgExecutor<'_>,
    email: &str,
    token: &str,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Option<Locale>> {
    sqlx::query_scalar!(
        r#"WITH account AS (
               SELECT id, locale FROM users WHERE email = $1
           ), stored AS (
               INSERT INTO password_resets (user_id, token_hash, expires_at)
               SELECT id, $2, $3 FROM account
               ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, expires_at = $3
           )
           SELECT locale AS "locale: Locale" FROM account"#,
        email,
        hash_secret(token),
        expires_at,
    )
    .fetch_optional(db)
    .await
}

pub async fn is_reset_token_valid(
    db: impl PgExecutor<'_>,
    token: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM password_resets WHERE token_hash = $1 AND expires_at > $2
           ) AS "is_valid!""#,
        hash_secret(token),
        now,
    )
    .fetch_one(db)
    .await
}

/// Deletes the token and stores the new password, if the token is valid.
pub async fn redeem_reset_token(
    db: impl PgExecutor<'_>,
    token: &str,
    password_hash: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<ResetUser>> {
    sqlx::query_as!(
        ResetUser,
        "WITH redeemed AS (
             DELETE FROM password_resets WHERE token_hash = $1 AND expires_at > $3 RETURNING user_id
         )
         UPDATE users SET password_hash = $2
         FROM redeemed
         WHERE users.id = redeemed.user_id
         RETURNING id, email, phone",
        hash_secret(token),
        password_hash,
        now,
    )
    .fetch_optional(db)
    .await
}
