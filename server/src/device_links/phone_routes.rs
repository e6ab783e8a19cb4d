//! The routes with which a phone approves a desktop.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, StoredLink};
use crate::auth::AuthenticatedDevice;
use crate::base64_bytes::Base64Bytes;
use crate::devices::queries::find_device_by_signing_key;
use crate::devices::{self, Device, DevicePlatform, DeviceStatus, DevicesChanged, NewDevice};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::history_transfers::create_transfer;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const APPROVAL_TIMEOUT: TimeDelta = TimeDelta::minutes(2);
const CLAIM_TIMEOUT: TimeDelta = TimeDelta::minutes(5);
const APPROVAL_LIMIT: RateLimit = RateLimit::per_hour("approve_device_link", 30);

/// The desktop's public keys, as the phone read them from the QR code.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScannedKeys {
    encryption_public_key: Base64Bytes,
    signing_public_key: Base64Bytes,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScannedDeviceLink {
    /// The browser, as the desktop named itself.
    device_name: String,
}

/// Names the desktop behind a QR code. The first scan leaves 2 minutes for the approval.
#[utoipa::path(post, path = "/device-links/{linkId}/scan", tag = "device-links",
    params(("linkId" = Uuid, Path)), responses((status = 200, body = ScannedDeviceLink)))]
pub async fn scan_device_link(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(link_id): Path<Uuid>,
    Json(keys): Json<ScannedKeys>,
) -> ApiResult<Json<ScannedDeviceLink>> {
    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let link = lock_approvable_link(&mut transaction, caller, link_id, &keys, now).await?;

    if !link.is_scanned {
        queries::advance_link(&mut *transaction, link_id, None, now + APPROVAL_TIMEOUT).await?;
    }
    transaction.commit().await?;

    Ok(Json(ScannedDeviceLink {
        device_name: link.name,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApproveDeviceLinkRequest {
    keys: ScannedKeys,
    /// Opens a history transfer from the calling phone to the desktop.
    transfer_history: bool,
}

/// Adds the desktop to the caller's account.
#[utoipa::path(post, path = "/device-links/{linkId}/approval", tag = "device-links",
    params(("linkId" = Uuid, Path)), responses((status = 201, body = Device)))]
pub async fn approve_device_link(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(link_id): Path<Uuid>,
    Json(request): Json<ApproveDeviceLinkRequest>,
) -> ApiResult<(StatusCode, Json<Device>)> {
    state.rate_limiter.check(APPROVAL_LIMIT, caller.user_id)?;

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let link = lock_approvable_link(&mut transaction, caller, link_id, &request.keys, now).await?;
    let new_device = NewDevice {
        platform: DevicePlatform::Desktop,
        name: link.name,
        encryption_public_key: link.encryption_public_key,
        signing_public_key: link.signing_public_key,
    };

    let device =
        devices::register_device(&mut transaction, caller.user_id, &new_device, now).await?;
    let expires_at = now + CLAIM_TIMEOUT;
    queries::advance_link(&mut *transaction, link_id, Some(device.id), expires_at).await?;
    if request.transfer_history {
        create_transfer(&mut *transaction, caller, device.id).await?;
    }
    transaction.commit().await?;

    let event = DevicesChanged {
        added_device: Some(device.clone()),
    };
    state.realtime.emit_to_users(&[caller.user_id], &event);

    Ok((StatusCode::CREATED, Json(device)))
}

/// Locks the link and the caller's user, and checks that the caller may approve the link.
async fn lock_approvable_link(
    connection: &mut PgConnection,
    caller: AuthenticatedDevice,
    link_id: Uuid,
    keys: &ScannedKeys,
    now: DateTime<Utc>,
) -> ApiResult<StoredLink> {
    let link = queries::lock_link(connection, link_id, now).await?;
    let approver = queries::lock_device(connection, caller.device_id).await?;

    if approver.platform == DevicePlatform::Desktop || approver.status != DeviceStatus::Active {
        let message = "only a signed-in phone may approve a link";
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }

    if link.encryption_public_key != keys.encryption_public_key
        || link.signing_public_key != keys.signing_public_key
    {
        let message = "the public keys are not those of linkId";
        return Err(ApiError::new(ErrorCode::LinkInvalid, message));
    }

    let known_device =
        find_device_by_signing_key(connection, caller.user_id, &link.signing_public_key).await?;
    if link.device_id.is_some() || known_device.is_some() {
        let message = "the link or its keys have already been approved";
        return Err(ApiError::new(ErrorCode::LinkAlreadyUsed, message));
    }

    Ok(link)
}
