use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{Account, NewUser, UserSummary};
use crate::locale::Locale;

/// Returns the new user's id.
pub async fn insert_user(
    db: impl PgExecutor<'_>,
    user: &NewUser,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, username, display_name, phone, email, password_hash, locale, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         RETURNING id",
        Uuid::new_v4(),
        user.username,
        user.display_name,
        user.phone,
        user.email,
        user.password_hash,
        user.locale as Locale,
        now,
    )
    .fetch_one(db)
    .await
}

/// Locks the users' rows until the transaction ends, in id order to prevent deadlocks, and
/// returns the ids that exist. The lock does not block inserts that reference a user.
pub async fn lock_users(db: impl PgExecutor<'_>, user_ids: &[Uuid]) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        user_ids
    )
    .fetch_all(db)
    .await
}

pub async fn get_account(db: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Account> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, username, display_name, (to_user_summary(users)).avatar_url, phone, email,
                  verification_status AS "verification_status: _", locale AS "locale: _", created_at,
                  (SELECT signing_public_key
                   FROM devices
                   WHERE user_id = users.id AND platform <> 'desktop' AND status <> 'revoked'
                   ORDER BY devices.created_at DESC
                   LIMIT 1) AS "public_key: _"
           FROM users
           WHERE id = $1"#,
        user_id,
    )
    .fetch_one(db)
    .await
}

/// Returns the users that exist, ordered by display name.
pub async fn list_user_summaries(
    db: impl PgExecutor<'_>,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<UserSummary>> {
    sqlx::query_scalar!(
        r#"SELECT to_user_summary(users) AS "user!: UserSummary"
           FROM users
           WHERE id = ANY($1)
           ORDER BY display_name COLLATE "und-x-icu", id"#,
        user_ids,
    )
    .fetch_all(db)
    .await
}

pub async fn update_account(
    db: impl PgExecutor<'_>,
    user_id: Uuid,
    display_name: Option<String>,
    locale: Option<Locale>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET display_name = coalesce($2, display_name), locale = coalesce($3, locale)
         WHERE id = $1",
        user_id,
        display_name,
        locale as Option<Locale>,
    )
    .execute(db)
    .await?;

    Ok(())
}

#[derive(PartialEq, Eq)]
pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: String,
    pub is_suspended: bool,
}

/// `identifier` is a normalized email address or phone number.
pub async fn find_credentials(
    db: impl PgExecutor<'_>,
    identifier: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        r#"SELECT id AS user_id, password_hash, suspended_at IS NOT NULL AS "is_suspended!"
           FROM users
           WHERE email = $1 OR phone = $1"#,
        identifier,
    )
    .fetch_optional(db)
    .await
}

pub struct TakenIdentifiers {
    pub is_username_taken: bool,
    pub is_phone_taken: bool,
    pub is_email_taken: bool,
}

pub async fn find_taken_identifiers(
    db: impl PgExecutor<'_>,
    user: &NewUser,
) -> sqlx::Result<TakenIdentifiers> {
    sqlx::query_as!(
        TakenIdentifiers,
        r#"SELECT EXISTS (SELECT FROM users WHERE username = $1) AS "is_username_taken!",
                  EXISTS (SELECT FROM users WHERE phone = $2) AS "is_phone_taken!",
                  EXISTS (SELECT FROM users WHERE email = $3) AS "is_email_taken!""#,
        user.username,
        user.phone,
        user.email,
    )
    .fetch_one(db)
    .await
}
