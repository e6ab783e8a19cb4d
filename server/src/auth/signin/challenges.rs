use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::secret::{generate_token, hash_secret};
use crate::users::queries::lock_users;

/// Long enough for the user to choose a device to remove.
const CHALLENGE_LIFETIME: TimeDelta = TimeDelta::minutes(10);

/// Entitles its holder to one session, from `POST /auth/session`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SigninChallenge {
    /// Lets the phone find the device keys that it has kept for this account.
    user_id: Uuid,
    nonce: String,
}

pub async fn create_challenge(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<SigninChallenge> {
    let nonce = generate_token();

    sqlx::query!(
        "INSERT INTO signin_challenges (nonce_hash, user_id, expires_at) VALUES ($1, $2, $3)",
        hash_secret(&nonce),
        user_id,
        now + CHALLENGE_LIFETIME,
    )
    .execute(connection)
    .await?;

    Ok(SigninChallenge { user_id, nonce })
}

/// Deletes the challenge and returns its user, whose row stays locked. A rollback restores the
/// challenge, so a refused request can be corrected and repeated.
pub async fn redeem_challenge(
    connection: &mut PgConnection,
    nonce: &str,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let nonce_hash = hash_secret(nonce);

    // The user is locked before the challenge, in the same order as a password reset.
    let user_ids = sqlx::query_scalar!(
        "SELECT user_id FROM signin_challenges WHERE nonce_hash = $1",
        nonce_hash
    )
    .fetch_all(&mut *connection)
    .await?;
    lock_users(&mut *connection, &user_ids).await?;

    sqlx::query_scalar!(
        "DELETE FROM signin_challenges WHERE nonce_hash = $1 AND expires_at > $2 RETURNING user_id",
        nonce_hash,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::ChallengeExpired,
            "nonce is unknown, used or expired",
        )
    })
}
