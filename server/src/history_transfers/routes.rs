use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::models::{HistoryTransfer, TransferBatch};
use super::queries::{self, MAX_BATCH_SIZE};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::validation::check_item_count;

const PUBLIC_KEY_BYTES: usize = 32;
const WRAPPED_KEY_BYTES: usize = 40;
const BATCH_LIMIT: RateLimit = RateLimit::per_minute("history_transfer", 600);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_history_transfers))
        .routes(routes!(get_transfer_batch, store_transfer_batch))
}

/// Lists the history transfers to the caller's desktops.
#[utoipa::path(get, path = "/history-transfers", tag = "device-links",
    responses((status = 200, body = [HistoryTransfer])))]
async fn list_history_transfers(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<Vec<HistoryTransfer>>> {
    Ok(Json(
        queries::list_transfers(&state.db, caller.user_id).await?,
    ))
}

/// Returns the calling phone's own wrapped keys, from where the last stored batch ended.
#[utoipa::path(get, path = "/history-transfers/{deviceId}/batch", tag = "device-links",
    params(("deviceId" = Uuid, Path)), responses((status = 200, body = TransferBatch)))]
async fn get_transfer_batch(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(device_id): Path<Uuid>,
) -> ApiResult<Json<TransferBatch>> {
    state.rate_limiter.check(BATCH_LIMIT, caller.device_id)?;
    get_own_transfer(&state, caller, device_id).await?;

    Ok(Json(
        queries::load_next_batch(&state.db, caller, device_id).await?,
    ))
}

/// Stores a batch whose keys are wrapped for the desktop. The last batch completes the transfer.
#[utoipa::path(post, path = "/history-transfers/{deviceId}/batch", tag = "device-links",
    params(("deviceId" = Uuid, Path)), responses((status = 200, body = HistoryTransfer)))]
async fn store_transfer_batch(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(device_id): Path<Uuid>,
    Json(batch): Json<TransferBatch>,
) -> ApiResult<Json<HistoryTransfer>> {
    state.rate_limiter.check(BATCH_LIMIT, caller.device_id)?;
    validate_batch(&batch)?;
    get_own_transfer(&state, caller, device_id).await?;

    queries::store_batch(&state.db, caller, device_id, batch).await?;

    let transfer = get_own_transfer(&state, caller, device_id).await?;
    state.realtime.emit_to_users(&[caller.user_id], &transfer);

    Ok(Json(transfer))
}

/// Returns the transfer to `device_id`, if the caller is the phone that approved that device.
async fn get_own_transfer(
    state: &AppState,
    caller: AuthenticatedDevice,
    device_id: Uuid,
) -> ApiResult<HistoryTransfer> {
    queries::list_transfers(&state.db, caller.user_id)
        .await?
        .into_iter()
        .find(|transfer| {
            transfer.device_id == device_id && transfer.source_device_id == caller.device_id
        })
        .ok_or_else(|| ApiError::not_found("history transfer"))
}

fn validate_batch(batch: &TransferBatch) -> ApiResult<()> {
    check_item_count("keys", batch.keys.len(), 0..=MAX_BATCH_SIZE)?;

    let has_valid_lengths = batch.keys.iter().all(|key| {
        key.ephemeral_public_key.len() == PUBLIC_KEY_BYTES
            && key.wrapped_key.len() == WRAPPED_KEY_BYTES
    });
    if !has_valid_lengths {
        return Err(ApiError::invalid_field(
            "keys",
            "must each have a 32-byte ephemeralPublicKey and a 40-byte wrappedKey",
        ));
    }

    Ok(())
}
