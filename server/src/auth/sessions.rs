//! Starts and ends the sessions of devices.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::secret::{generate_token, hash_secret};

/// Makes the device active, replaces any session that it has, and returns the bearer token.
pub async fn start_session(connection: &mut PgConnection, device_id: Uuid) -> sqlx::Result<String> {
    let token = generate_token();

    sqlx::query!(
        "WITH device AS (UPDATE devices SET status = 'active' WHERE id = $1 RETURNING id)
         INSERT INTO sessions (device_id, token_hash)
         SELECT id, $2 FROM device
         ON CONFLICT (device_id) DO UPDATE SET token_hash = excluded.token_hash",
        device_id,
        hash_secret(&token),
    )
    .execute(connection)
    .await?;

    Ok(token)
}
