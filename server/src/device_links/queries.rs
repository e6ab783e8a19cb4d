use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::base64_bytes::Base64Bytes;
use crate::devices::{DevicePlatform, DeviceStatus, NewDevice};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::users::queries::lock_users;

pub struct StoredLink {
    pub name: String,
    pub encryption_public_key: Base64Bytes,
    pub signing_public_key: Base64Bytes,
    pub nonce: String,
    pub is_scanned: bool,
    /// Set once a phone has approved the link.
    pub device_id: Option<Uuid>,
}

pub struct LockedDevice {
    pub user_id: Uuid,
    pub platform: DevicePlatform,
    pub status: DeviceStatus,
}

pub struct UnclaimedDevice {
    pub id: Uuid,
    pub user_id: Uuid,
}

pub fn create_expiry_error() -> ApiError {
    ApiError::new(ErrorCode::LinkExpired, "linkId is unknown or expired")
}

pub async fn insert_link(
    db: impl PgExecutor<'_>,
    device: &NewDevice,
    nonce: &str,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO device_links (id, name, encryption_public_key, signing_public_key, nonce,
                                   expires_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         RETURNING id",
        Uuid::new_v4(),
        device.name,
        device.encryption_public_key.0,
        device.signing_public_key.0,
        nonce,
        expires_at,
    )
    .fetch_one(db)
    .await
}

/// Fails with `link_expired` unless the link is live.
pub async fn lock_link(
    connection: &mut PgConnection,
    link_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<StoredLink> {
    sqlx::query_as!(
        StoredLink,
        "SELECT name, encryption_public_key, signing_public_key, nonce, is_scanned, device_id
         FROM device_links
         WHERE id = $1 AND expires_at > $2
         FOR UPDATE",
        link_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(create_expiry_error)
}

/// Marks the link as scanned, and as approved if `device_id` is set.
pub async fn advance_link(
    db: impl PgExecutor<'_>,
    link_id: Uuid,
    device_id: Option<Uuid>,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE device_links SET is_scanned = true, device_id = $2, expires_at = $3 WHERE id = $1",
        link_id,
        device_id,
        expires_at,
    )
    .execute(db)
    .await?;

    Ok(())
}

/// Reads a device under its user's lock, so that no removal or password reset is under way.
pub async fn lock_device(
    connection: &mut PgConnection,
    device_id: Uuid,
) -> sqlx::Result<LockedDevice> {
    let user_id = sqlx::query_scalar!("SELECT user_id FROM devices WHERE id = $1", device_id)
        .fetch_one(&mut *connection)
        .await?;
    lock_users(&mut *connection, &[user_id]).await?;

    sqlx::query_as!(
        LockedDevice,
        r#"SELECT user_id, platform AS "platform: _", status AS "status: _"
           FROM devices
           WHERE id = $1"#,
        device_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn list_unclaimed_devices(
    db: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<UnclaimedDevice>> {
    sqlx::query_as!(
        UnclaimedDevice,
        "SELECT devices.id, devices.user_id
         FROM device_links
         JOIN devices ON devices.id = device_links.device_id
         WHERE device_links.expires_at <= $1
           AND devices.status = 'active'
           AND NOT EXISTS (SELECT FROM sessions WHERE sessions.device_id = devices.id)",
        now,
    )
    .fetch_all(db)
    .await
}

pub async fn delete_expired_links(db: impl PgExecutor<'_>, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM device_links WHERE expires_at <= $1", now)
        .execute(db)
        .await?;

    Ok(())
}
