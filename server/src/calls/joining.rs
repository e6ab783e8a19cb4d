//! Joining, leaving and declining.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::change::CallChange;
use super::leases::create_lease;
use super::lifecycle::{LEASE_DURATION, MAX_PARTICIPANT_COUNT};
use super::starting::insert_call;
use super::types::{CallLease, CallMediaState};
use crate::auth::AuthenticatedDevice;
use crate::conversations::{lock_membership, require_peer_not_blocked};
use crate::error::{ApiError, ApiResult, ErrorCode, get_violated_constraint};
use crate::rate_limit::RateLimit;
use crate::realtime::ServerEvent;
use crate::state::AppState;

const JOIN_RATE_LIMIT: RateLimit = RateLimit::per_minute("call_join", 20);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JoinCallRequest {
    conversation_id: Uuid,
    /// Joins only this call. Without it, a call is started unless the conversation has a live one.
    call_id: Option<Uuid>,
    media: CallMediaState,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LeaveCallRequest {
    call_id: Uuid,
    participant_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeclineCallRequest {
    call_id: Uuid,
}

/// Sent with the `call_full` error.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallFull {
    call_id: Uuid,
}

impl ServerEvent for CallFull {
    const NAME: &str = "call:full";
}

/// Handles `call:join`. A user who is already in the call moves to this device.
pub async fn join_call(
    state: AppState,
    caller: AuthenticatedDevice,
    request: JoinCallRequest,
) -> ApiResult<CallLease> {
    state.rate_limiter.check(JOIN_RATE_LIMIT, caller.user_id)?;
    let conversation_id = request.conversation_id;
    leave_abandoned_call(&state, caller, conversation_id).await?;

    // The conversation's lock turns two simultaneous starts into a start and a join.
    let mut transaction = state.db.begin().await?;
    let membership = lock_membership(&mut transaction, conversation_id, caller.user_id).await?;
    require_peer_not_blocked(&mut *transaction, &membership, caller.user_id).await?;

    let live_call_id = sqlx::query_scalar!(
        "SELECT id FROM calls WHERE conversation_id = $1 AND state <> 'ended' FOR NO KEY UPDATE",
        conversation_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let create_ended_error = || ApiError::new(ErrorCode::CallEnded, "the call has ended");
    if request.call_id.is_some() && request.call_id != live_call_id {
        return Err(create_ended_error());
    }

    let now = state.now();
    let (call_id, entry) = match live_call_id {
        Some(call_id) => (call_id, None),
        None => {
            let (call_id, entry) =
                insert_call(&mut transaction, conversation_id, caller.user_id, now).await?;
            (call_id, Some(entry))
        }
    };

    let mut change = CallChange::lock(transaction, call_id, now)
        .await?
        .ok_or_else(create_ended_error)?;
    if !free_slot(&mut change, caller.user_id).await? {
        state
            .realtime
            .emit_to_devices(&[caller.device_id], &CallFull { call_id });
        let message = format!("a call has at most {MAX_PARTICIPANT_COUNT} participants");
        return Err(ApiError::new(ErrorCode::CallFull, message));
    }
    let participant_id = insert_participant(&mut change, caller, request.media).await?;
    change.commit(&state).await?;

    if let Some(entry) = entry {
        entry.emit(&state);
    }

    create_lease(&state, call_id, caller.user_id, participant_id).await
}

/// Handles `call:leave`. Does nothing unless the participant is this device.
pub async fn leave_call(
    state: AppState,
    caller: AuthenticatedDevice,
    request: LeaveCallRequest,
) -> ApiResult<()> {
    let Some(mut change) = CallChange::begin(&state, request.call_id).await? else {
        return Ok(());
    };

    let result = sqlx::query!(
        "DELETE FROM call_participants WHERE id = $1 AND call_id = $2 AND device_id = $3",
        request.participant_id,
        request.call_id,
        caller.device_id,
    )
    .execute(&mut *change.transaction)
    .await?;

    if result.rows_affected() > 0 {
        change.commit(&state).await?;
    }

    Ok(())
}

/// Handles `call:decline`. Does nothing unless the user is still being rung.
pub async fn decline_call(
    state: AppState,
    caller: AuthenticatedDevice,
    request: DeclineCallRequest,
) -> ApiResult<()> {
    let Some(mut change) = CallChange::begin(&state, request.call_id).await? else {
        return Ok(());
    };

    let result = sqlx::query!(
        "UPDATE call_invitations SET status = 'declined'
         WHERE call_id = $1 AND user_id = $2 AND status = 'ringing'",
        request.call_id,
        caller.user_id,
    )
    .execute(&mut *change.transaction)
    .await?;

    if result.rows_affected() > 0 {
        change.commit(&state).await?;
    }

    Ok(())
}

/// A device is in one call at a time, so its row in another call is left from before a restart.
async fn leave_abandoned_call(
    state: &AppState,
    caller: AuthenticatedDevice,
    conversation_id: Uuid,
) -> ApiResult<()> {
    let request = sqlx::query_as!(
        LeaveCallRequest,
        "SELECT call_id, participant.id AS participant_id
         FROM call_participants participant
         JOIN calls call ON call.id = call_id
         WHERE user_id = $1 AND device_id = $2 AND conversation_id <> $3",
        caller.user_id,
        caller.device_id,
        conversation_id,
    )
    .fetch_optional(&state.db)
    .await?;

    match request {
        Some(request) => leave_call(state.clone(), caller, request).await,
        None => Ok(()),
    }
}

/// Removes the user's earlier participant and the stale ones. Returns whether a slot is free.
async fn free_slot(change: &mut CallChange, user_id: Uuid) -> sqlx::Result<bool> {
    change.remove_stale_participants().await?;

    let other_count = sqlx::query_scalar!(
        r#"WITH replaced AS (DELETE FROM call_participants WHERE call_id = $1 AND user_id = $2)
           SELECT count(*) AS "count!" FROM call_participants WHERE call_id = $1 AND user_id <> $2"#,
        change.call_id,
        user_id,
    )
    .fetch_one(&mut *change.transaction)
    .await?;

    Ok(other_count < MAX_PARTICIPANT_COUNT)
}

async fn insert_participant(
    change: &mut CallChange,
    caller: AuthenticatedDevice,
    media: CallMediaState,
) -> ApiResult<Uuid> {
    let participant_id = Uuid::new_v4();

    sqlx::query!(
        "WITH invitation AS (
             INSERT INTO call_invitations (call_id, user_id, status, started_at)
             SELECT id, $3, 'joined', started_at FROM calls WHERE id = $2
             ON CONFLICT (call_id, user_id) DO UPDATE SET status = 'joined'
         )
         INSERT INTO call_participants (
             id, call_id, user_id, device_id, joined_version, is_microphone_on, is_camera_on,
             lease_expires_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        participant_id,
        change.call_id,
        caller.user_id,
        caller.device_id,
        change.version,
        media.is_microphone_on,
        media.is_camera_on,
        change.now + LEASE_DURATION,
    )
    .execute(&mut *change.transaction)
    .await
    .map_err(|error| match get_violated_constraint(&error) {
        Some("call_participants_user_key") => ApiError::new(
            ErrorCode::AlreadyInCall,
            "the user is in another call on another device",
        ),
        _ => error.into(),
    })?;

    Ok(participant_id)
}
