//! Adds, resumes and revokes devices.

use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::announcement::AnnounceNewDevice;
use super::keys::{parse_signing_key, validate_encryption_key};
use super::{Device, DeviceStatus, NewDevice, queries};
use crate::auth::sessions::{EndedSessions, SessionEnd, end_sessions};
use crate::error::{ApiError, ApiResult, ErrorCode, ErrorDetails};
use crate::jobs::enqueue_job;
use crate::users::queries::lock_users;
use crate::validation::parse_single_line;

/// Counts signed-out phones too, because senders still encrypt for them.
const MAX_DEVICE_COUNT: usize = 6;
const NAME_LENGTH: RangeInclusive<usize> = 1..=100;

/// Checks the keys and normalizes the name.
pub fn parse_new_device(device: NewDevice) -> ApiResult<NewDevice> {
    validate_encryption_key(&device.encryption_public_key)?;
    parse_signing_key(&device.signing_public_key)?;

    Ok(NewDevice {
        name: parse_single_line("name", &device.name, NAME_LENGTH)?,
        ..device
    })
}

/// Adds a device within the limit, and announces it by email unless it is the user's first.
pub async fn register_device(
    connection: &mut PgConnection,
    user_id: Uuid,
    new_device: &NewDevice,
    now: DateTime<Utc>,
) -> ApiResult<Device> {
    lock_users(&mut *connection, &[user_id]).await?;

    let devices = queries::list_devices(&mut *connection, user_id).await?;
    if devices.len() >= MAX_DEVICE_COUNT {
        let message = format!("the account already has {MAX_DEVICE_COUNT} devices");
        return Err(
            ApiError::new(ErrorCode::DeviceLimitReached, message).with_details(ErrorDetails {
                devices: Some(devices),
                ..ErrorDetails::default()
            }),
        );
    }

    let is_first_device = !queries::has_ever_had_device(&mut *connection, user_id).await?;
    let device = queries::insert_device(&mut *connection, user_id, new_device, now).await?;
    if !is_first_device {
        enqueue_job(
            connection,
            &AnnounceNewDevice {
                device_id: device.id,
            },
        )
        .await?;
    }

    Ok(device)
}

/// Returns the id of the user's device that has these keys, or `None` if the keys are new.
pub async fn find_resumable_device(
    connection: &mut PgConnection,
    user_id: Uuid,
    device: &NewDevice,
) -> ApiResult<Option<Uuid>> {
    let Some(stored) =
        queries::find_device_by_signing_key(connection, user_id, &device.signing_public_key)
            .await?
    else {
        return Ok(None);
    };

    if stored.status == DeviceStatus::Revoked {
        return Err(ApiError::new(
            ErrorCode::DeviceRevoked,
            "the device with these keys was removed",
        ));
    }

    if stored.encryption_public_key != device.encryption_public_key {
        return Err(ApiError::invalid_field(
            "encryptionPublicKey",
            "must not change",
        ));
    }

    Ok(Some(stored.id))
}

/// Permanently removes one of the user's devices.
pub async fn revoke_device(
    connection: &mut PgConnection,
    user_id: Uuid,
    device_id: Uuid,
) -> ApiResult<EndedSessions> {
    let sessions =
        end_sessions(connection, user_id, Some(device_id), SessionEnd::Revocation).await?;

    if sessions.device_ids.is_empty() {
        return Err(ApiError::not_found("device"));
    }

    Ok(sessions)
}
