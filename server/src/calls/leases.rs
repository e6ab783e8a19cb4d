//! The leases that participants renew, and the job that enforces every timeout of a call.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::CallChange;
use super::lifecycle::{ALONE_TIMEOUT, LEASE_DURATION, RING_TIMEOUT};
use super::queries::get_visible_call;
use super::types::{CallLease, CallMediaState};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::realtime::ServerEvent;
use crate::state::AppState;

/// A device is asked to renew once this much of its lease is left.
const RENEWAL_MARGIN: TimeDelta = TimeDelta::seconds(30);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RenewLeaseRequest {
    call_id: Uuid,
    participant_id: Uuid,
    media: CallMediaState,
}

/// Asks a device to send `call:renew`. An app in the background receives events, while the
/// system may suspend its timers.
#[derive(Serialize, ToSchema)]
pub struct LeaseExpiring {}

impl ServerEvent for LeaseExpiring {
    const NAME: &str = "call:lease-expiring";
}

/// Handles `call:renew`, which also reports a change of microphone or camera. A device that is no
/// longer a participant gets a call that does not list it.
pub async fn renew_lease(
    state: AppState,
    caller: AuthenticatedDevice,
    request: RenewLeaseRequest,
) -> ApiResult<CallLease> {
    let has_media_changed = sqlx::query_scalar!(
        r#"UPDATE call_participants SET lease_expires_at = $4
           WHERE id = $1 AND call_id = $2 AND device_id = $3
           RETURNING (is_microphone_on, is_camera_on) <> ($5, $6) AS "has_changed!""#,
        request.participant_id,
        request.call_id,
        caller.device_id,
        state.now() + LEASE_DURATION,
        request.media.is_microphone_on,
        request.media.is_camera_on,
    )
    .fetch_optional(&state.db)
    .await?;

    if has_media_changed == Some(true) {
        update_media(&state, &request).await?;
    }

    create_lease(
        &state,
        request.call_id,
        caller.user_id,
        request.participant_id,
    )
    .await
}

/// Only a participant is given ICE servers.
pub async fn create_lease(
    state: &AppState,
    call_id: Uuid,
    user_id: Uuid,
    participant_id: Uuid,
) -> ApiResult<CallLease> {
    let call = get_visible_call(state, call_id, user_id).await?;
    let is_participant = call
        .participants
        .iter()
        .any(|participant| participant.id == participant_id && participant.user.id == user_id);
    let ice_servers = if is_participant {
        state.config.ice.list_servers(user_id, state.now())?
    } else {
        Vec::new()
    };

    Ok(CallLease {
        participant_id,
        call,
        ice_servers,
    })
}

/// Applies the ring, lease and alone timeouts, and removes users who may no longer take part.
pub async fn enforce_call_timeouts(state: AppState) -> anyhow::Result<()> {
    let now = state.now();

    let call_ids = sqlx::query_scalar!(
        "SELECT id FROM calls call
         WHERE state <> 'ended' AND (
             alone_since <= $2
             OR (state = 'ringing' AND started_at <= $3)
             OR EXISTS (
                 SELECT FROM call_invitations invitation
                 LEFT JOIN eligible_call_users eligible USING (call_id, user_id)
                 WHERE call_id = call.id AND status = 'ringing'
                   AND (call.started_at <= $3 OR eligible.user_id IS NULL)
             )
             OR EXISTS (
                 SELECT FROM call_participants participant
                 LEFT JOIN authorized_call_participants authorized USING (id)
                 WHERE participant.call_id = call.id
                   AND (participant.lease_expires_at <= $1 OR authorized.id IS NULL)
             )
         )",
        now,
        now - ALONE_TIMEOUT,
        now - RING_TIMEOUT,
    )
    .fetch_all(&state.db)
    .await?;

    for call_id in call_ids {
        if let Some(mut change) = CallChange::begin(&state, call_id).await? {
            change.remove_stale_participants().await?;
            change.commit(&state).await?;
        }
    }

    let device_ids = sqlx::query_scalar!(
        "SELECT device_id FROM call_participants WHERE lease_expires_at <= $1",
        now + RENEWAL_MARGIN,
    )
    .fetch_all(&state.db)
    .await?;
    if !device_ids.is_empty() {
        state
            .realtime
            .emit_to_devices(&device_ids, &LeaseExpiring {});
    }

    Ok(())
}

async fn update_media(state: &AppState, request: &RenewLeaseRequest) -> ApiResult<()> {
    let Some(mut change) = CallChange::begin(state, request.call_id).await? else {
        return Ok(());
    };

    sqlx::query!(
        "UPDATE call_participants SET is_microphone_on = $2, is_camera_on = $3 WHERE id = $1",
        request.participant_id,
        request.media.is_microphone_on,
        request.media.is_camera_on,
    )
    .execute(&mut *change.transaction)
    .await?;

    change.commit(state).await
}
