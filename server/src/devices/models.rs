use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::base64_bytes::Base64Bytes;
use crate::realtime::ServerEvent;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "device_platform", rename_all = "snake_case")]
pub enum DevicePlatform {
    Ios,
    Android,
    Desktop,
}

/// Senders encrypt for `active` and `signed_out` devices. Only an `active` one has a session.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "device_status", rename_all = "snake_case")]
pub enum DeviceStatus {
    Active,
    SignedOut,
    Revoked,
}

/// A device as its owner sees it.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Device {
    pub id: Uuid,
    pub platform: DevicePlatform,
    pub name: String,
    pub status: DeviceStatus,
    pub encryption_public_key: Base64Bytes,
    pub signing_public_key: Base64Bytes,
    pub created_at: DateTime<Utc>,
    pub last_seen_at: DateTime<Utc>,
}

/// What a device states about itself when it requests a session.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDevice {
    pub platform: DevicePlatform,
    /// Shown in the device list; 1 to 100 characters.
    pub name: String,
    /// X25519, 32 bytes.
    pub encryption_public_key: Base64Bytes,
    /// Ed25519, 32 bytes.
    pub signing_public_key: Base64Bytes,
}

/// Socket event `devices:changed`, sent to a user whose device list has changed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DevicesChanged {
    /// Set if the change is a device that the account has never used before.
    #[schema(required)]
    pub added_device: Option<Device>,
}

impl ServerEvent for DevicesChanged {
    const NAME: &str = "devices:changed";
}
