use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{Device, DevicePlatform, NewDevice};
use crate::locale::Locale;

/// A device that can receive push notifications.
pub struct PushTarget {
    pub platform: DevicePlatform,
    pub push_token: String,
    pub locale: Locale,
}

/// A new device, and where to announce it.
pub struct AnnouncedDevice {
    pub name: String,
    pub user_id: Uuid,
    pub username: String,
    pub email: String,
    pub locale: Locale,
}

pub async fn insert_device(
    db: impl PgExecutor<'_>,
    user_id: Uuid,
    device: &NewDevice,
    now: DateTime<Utc>,
) -> sqlx::Result<Device> {
    sqlx::query_as!(
        Device,
        r#"INSERT INTO devices (id, user_id, platform, name, status, encryption_public_key,
                                signing_public_key, created_at, last_seen_at)
           VALUES ($1, $2, $3, $4, 'active', $5, $6, $7, $7)
           RETURNING id, platform AS "platform: _", name, status AS "status: _",
                     encryption_public_key, signing_public_key, created_at, last_seen_at"#,
        Uuid::new_v4(),
        user_id,
        device.platform as DevicePlatform,
        device.name,
        device.encryption_public_key.0,
        device.signing_public_key.0,
        now,
    )
    .fetch_one(db)
    .await
}

/// Returns the user's devices that are not revoked, oldest first.
pub async fn list_devices(db: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Vec<Device>> {
    sqlx::query_as!(
        Device,
        r#"SELECT id, platform AS "platform: _", name, status AS "status: _",
                  encryption_public_key, signing_public_key, created_at, last_seen_at
           FROM devices
           WHERE user_id = $1 AND status <> 'revoked'
           ORDER BY created_at, id"#,
        user_id,
    )
    .fetch_all(db)
    .await
}

/// Finds a revoked device too.
pub async fn find_device_by_signing_key(
    db: impl PgExecutor<'_>,
    user_id: Uuid,
    signing_public_key: &[u8],
) -> sqlx::Result<Option<Device>> {
    sqlx::query_as!(
        Device,
        r#"SELECT id, platform AS "platform: _", name, status AS "status: _",
                  encryption_public_key, signing_public_key, created_at, last_seen_at
           FROM devices
           WHERE user_id = $1 AND signing_public_key = $2"#,
        user_id,
        signing_public_key,
    )
    .fetch_optional(db)
    .await
}

pub async fn has_ever_had_device(db: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM devices WHERE user_id = $1) AS "exists!""#,
        user_id
    )
    .fetch_one(db)
    .await
}

pub async fn get_announced_device(
    db: impl PgExecutor<'_>,
    device_id: Uuid,
) -> sqlx::Result<AnnouncedDevice> {
    sqlx::query_as!(
        AnnouncedDevice,
        r#"SELECT devices.name, devices.user_id, users.username, users.email,
                  users.locale AS "locale: _"
           FROM devices
           JOIN users ON users.id = devices.user_id
           WHERE devices.id = $1"#,
        device_id,
    )
    .fetch_one(db)
    .await
}

pub async fn list_active_device_ids(
    db: impl PgExecutor<'_>,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM devices WHERE user_id = ANY($1) AND status = 'active'",
        user_ids
    )
    .fetch_all(db)
    .await
}

pub async fn update_last_seen(
    db: impl PgExecutor<'_>,
    device_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE devices SET last_seen_at = greatest(last_seen_at, $2) WHERE id = $1",
        device_id,
        now,
    )
    .execute(db)
    .await?;

    Ok(())
}

pub async fn list_push_targets(
    db: impl PgExecutor<'_>,
    device_ids: &[Uuid],
) -> sqlx::Result<Vec<PushTarget>> {
    sqlx::query_as!(
        PushTarget,
        r#"SELECT devices.platform AS "platform: _", devices.push_token AS "push_token!",
                  users.locale AS "locale: _"
           FROM devices
           JOIN users ON users.id = devices.user_id
           WHERE devices.id = ANY($1) AND devices.push_token IS NOT NULL"#,
        device_ids,
    )
    .fetch_all(db)
    .await
}

/// Does nothing if the device's session has ended meanwhile.
pub async fn set_push_token(
    db: impl PgExecutor<'_>,
    device_id: Uuid,
    push_token: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE devices SET push_token = $2 WHERE id = $1 AND status = 'active'",
        device_id,
        push_token,
    )
    .execute(db)
    .await?;

    Ok(())
}

/// Removes `push_token` from whichever device has it.
pub async fn clear_push_token(db: impl PgExecutor<'_>, push_token: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE devices SET push_token = NULL WHERE push_token = $1",
        push_token
    )
    .execute(db)
    .await?;

    Ok(())
}
