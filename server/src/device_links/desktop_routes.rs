//! The routes that a desktop calls before it has a session.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::auth::sessions::start_session;
use crate::base64_bytes::Base64Bytes;
use crate::devices::{self, DevicePlatform, DeviceStatus, NewDevice};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::secret::generate_token;
use crate::state::AppState;

const SCAN_TIMEOUT: TimeDelta = TimeDelta::seconds(60);
const SIGNATURE_LABEL: &str = "ciranda.link.v1";
const CREATE_LIMIT: RateLimit = RateLimit::per_minute("create_device_link", 60);
/// A desktop polls once a second, and an office shares one address.
const CLAIM_LIMIT: RateLimit = RateLimit::per_minute("claim_device_link", 3000);

#[derive(Serialize, ToSchema)]
pub struct DeviceLink {
    /// Goes into the QR code, with the desktop's public keys.
    id: Uuid,
    nonce: String,
}

/// Creates a link that a phone can scan for 60 seconds.
#[utoipa::path(post, path = "/device-links", tag = "device-links", security(()),
    responses((status = 201, body = DeviceLink)))]
pub async fn create_device_link(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(device): Json<NewDevice>,
) -> ApiResult<(StatusCode, Json<DeviceLink>)> {
    state.rate_limiter.check(CREATE_LIMIT, address)?;
    let device = devices::parse_new_device(device)?;
    if device.platform != DevicePlatform::Desktop {
        return Err(ApiError::invalid_field("platform", "must be desktop"));
    }

    let nonce = generate_token();
    let id = queries::insert_link(&state.db, &device, &nonce, state.now() + SCAN_TIMEOUT).await?;

    Ok((StatusCode::CREATED, Json(DeviceLink { id, nonce })))
}

#[derive(Deserialize, ToSchema)]
pub struct ClaimDeviceLinkRequest {
    /// Ed25519 signature, by the desktop, of `ciranda.link.v1`, a line feed and the nonce.
    signature: Base64Bytes,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum DeviceLinkState {
    Waiting,
    /// A phone is asking its user for confirmation.
    Scanned,
    #[serde(rename_all = "camelCase")]
    Approved {
        token: String,
        user_id: Uuid,
        device_id: Uuid,
    },
}

/// Returns the link's state, with a session once it is approved. A repeat, as after a lost
/// response, replaces the token.
#[utoipa::path(post, path = "/device-links/{linkId}/claim", tag = "device-links", security(()),
    params(("linkId" = Uuid, Path)), responses((status = 200, body = DeviceLinkState)))]
pub async fn claim_device_link(
    State(state): State<AppState>,
    address: ClientAddress,
    Path(link_id): Path<Uuid>,
    Json(request): Json<ClaimDeviceLinkRequest>,
) -> ApiResult<Json<DeviceLinkState>> {
    state.rate_limiter.check(CLAIM_LIMIT, address)?;

    let mut transaction = state.db.begin().await?;
    let link = queries::lock_link(&mut transaction, link_id, state.now()).await?;
    devices::verify_signature(
        &link.signing_public_key,
        &[SIGNATURE_LABEL, &link.nonce],
        &request.signature,
    )?;

    let device_id = match link.device_id {
        Some(device_id) => device_id,
        None if link.is_scanned => return Ok(Json(DeviceLinkState::Scanned)),
        None => return Ok(Json(DeviceLinkState::Waiting)),
    };

    // A removal or a password reset since the approval invalidates the link.
    let device = queries::lock_device(&mut transaction, device_id).await?;
    if device.status != DeviceStatus::Active {
        return Err(queries::create_expiry_error());
    }

    let token = start_session(&mut transaction, device_id).await?;
    transaction.commit().await?;

    state.realtime.disconnect_devices(&[device_id]);

    Ok(Json(DeviceLinkState::Approved {
        token,
        user_id: device.user_id,
        device_id,
    }))
}
