//! A user's devices and their public keys.

mod models;
pub mod queries;

use crate::auth::AuthenticatedDevice;
use crate::state::AppState;

pub use models::{Device, DevicePlatform, DeviceStatus, DevicesChanged, NewDevice};

/// Sets the device's `last_seen_at` to now.
pub async fn record_last_seen(state: AppState, device: AuthenticatedDevice) -> anyhow::Result<()> {
    Ok(queries::update_last_seen(&state.db, device.device_id, state.now()).await?)
}
