//! Relays message keys from a phone to a desktop that it has linked. The phone unwraps each key
//! and wraps it again, so the server handles only wrapped keys. See `docs/desktop.md`.

mod models;
mod queries;
mod routes;

use crate::state::AppState;

pub use queries::{create_transfer, delete_transferred_keys};
pub use routes::create_router;

/// Deletes the transfers of revoked desktops, with their keys.
pub async fn delete_revoked_transfers(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM history_transfers
         USING devices
         WHERE devices.id = history_transfers.device_id AND devices.status = 'revoked'",
    )
    .execute(&state.db)
    .await?;

    Ok(())
}
