use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::{Device, queries, revoke_device};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::validation::parse_text;

const PUSH_TOKEN_LENGTH: RangeInclusive<usize> = 1..=512;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_devices))
        .routes(routes!(remove_device))
        .routes(routes!(update_push_token))
}

/// Lists the caller's active and signed-out devices, oldest first. A connected device was last
/// seen now.
#[utoipa::path(get, path = "/devices", tag = "devices", responses((status = 200, body = [Device])))]
async fn list_devices(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<Vec<Device>>> {
    let mut devices = queries::list_devices(&state.db, caller.user_id).await?;
    let device_ids: Vec<Uuid> = devices.iter().map(|device| device.id).collect();
    let connected_ids = state.realtime.list_connected_devices(&device_ids).await;

    for device in &mut devices {
        if connected_ids.contains(&device.id) {
            device.last_seen_at = state.now();
        }
    }

    Ok(Json(devices))
}

/// Revokes one of the caller's devices: its session ends, and it receives no further keys.
#[utoipa::path(delete, path = "/devices/{deviceId}", tag = "devices",
    params(("deviceId" = Uuid, Path)), responses((status = 204)))]
async fn remove_device(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(device_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.db.begin().await?;
    let sessions = revoke_device(&mut transaction, caller.user_id, device_id).await?;
    transaction.commit().await?;

    sessions.disconnect(&state);

    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdatePushTokenRequest {
    /// The native APNs or FCM token; at most 512 characters.
    push_token: String,
}

/// Sets the calling device's push token.
#[utoipa::path(put, path = "/me/push-token", tag = "devices", responses((status = 204)))]
async fn update_push_token(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<UpdatePushTokenRequest>,
) -> ApiResult<StatusCode> {
    let push_token = parse_text("pushToken", &request.push_token, PUSH_TOKEN_LENGTH)?;

    // An account that signed out offline on this phone still holds the token, and its
    // notifications must not reach the account that uses the phone now.
    let mut transaction = state.db.begin().await?;
    queries::clear_push_token(&mut *transaction, &push_token).await?;
    queries::set_push_token(&mut *transaction, caller.device_id, &push_token).await?;
    transaction.commit().await?;

    Ok(StatusCode::NO_CONTENT)
}
