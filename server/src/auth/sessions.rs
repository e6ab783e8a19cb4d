//! Starts and ends the sessions of devices.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::devices::DevicesChanged;
use crate::secret::{generate_token, hash_secret};
use crate::state::AppState;
use crate::users::queries::lock_users;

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

/// Why sessions end, which decides whether their devices can sign in again.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum SessionEnd {
    /// A phone can resume. A desktop cannot sign in, so it is revoked.
    SignOut,
    Revocation,
}

/// Sessions that a transaction has ended.
#[must_use = "call `disconnect` after the commit, or the sockets stay open"]
pub struct EndedSessions {
    user_id: Uuid,
    pub device_ids: Vec<Uuid>,
}

impl EndedSessions {
    /// Closes the devices' sockets and tells the user's other devices.
    pub fn disconnect(self, state: &AppState) {
        state.realtime.disconnect_devices(&self.device_ids);
        state
            .realtime
            .emit_to_users(&[self.user_id], &DevicesChanged { added_device: None });
    }
}

/// Ends the session of one of the user's devices, or of all if `device_id` is `None`.
pub async fn end_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    device_id: Option<Uuid>,
    reason: SessionEnd,
) -> sqlx::Result<EndedSessions> {
    // Serializes with sign-in, which would otherwise reactivate a device that is being revoked.
    lock_users(&mut *connection, &[user_id]).await?;

    let device_ids = sqlx::query_scalar!(
        "WITH ended AS (
             UPDATE devices
             SET push_token = NULL,
                 status = CASE WHEN $3 OR platform = 'desktop' THEN 'revoked'
                               ELSE 'signed_out' END::device_status
             WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2) AND status <> 'revoked'
             RETURNING id
         ), deleted AS (
             DELETE FROM sessions WHERE device_id IN (SELECT id FROM ended)
         )
         SELECT id FROM ended",
        user_id,
        device_id,
        reason == SessionEnd::Revocation,
    )
    .fetch_all(connection)
    .await?;

    Ok(EndedSessions {
        user_id,
        device_ids,
    })
}

/// Deletes what grants access without a device's session: sign-in challenges, the reset link and
/// sessions of the reviewer console.
pub async fn delete_credential_tokens(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH challenges AS (DELETE FROM signin_challenges WHERE user_id = $1),
              resets AS (DELETE FROM password_resets WHERE user_id = $1)
         DELETE FROM reviewer_sessions WHERE user_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;

    Ok(())
}
