//! A user's devices and their public keys.

mod announcement;
mod keys;
mod lifecycle;
mod models;
pub mod queries;
mod routes;

use crate::auth::AuthenticatedDevice;
use crate::state::AppState;

pub use announcement::AnnounceNewDevice;
pub use keys::verify_signature;
pub use lifecycle::{find_resumable_device, parse_new_device, register_device, revoke_device};
pub use models::{Device, DevicePlatform, DeviceStatus, DevicesChanged, NewDevice};
pub use routes::create_router;

/// Sets the device's `last_seen_at` to now.
pub async fn record_last_seen(state: AppState, device: AuthenticatedDevice) -> anyhow::Result<()> {
    Ok(queries::update_last_seen(&state.db, device.device_id, state.now()).await?)
}
