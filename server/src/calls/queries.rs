//! Reads calls.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{
    Call, CallMediaState, CallOutcome, CallParticipant, CallState, InvitationStatus,
};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::UserSummary;

/// Returns `not_found` unless the user was invited to the call or may join it.
pub async fn get_visible_call(state: &AppState, call_id: Uuid, user_id: Uuid) -> ApiResult<Call> {
    list_visible_calls(state, &[call_id], user_id)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("call"))
}

/// Returns those of the calls that the user may see, newest first.
pub async fn list_visible_calls(
    state: &AppState,
    call_ids: &[Uuid],
    user_id: Uuid,
) -> sqlx::Result<Vec<Call>> {
    // One snapshot, so that a call's participants are those of its version.
    let mut transaction = state
        .db
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let views = sqlx::query!(
        r#"
        SELECT call.id, invitation.status AS "status?: InvitationStatus",
            eligible.user_id IS NOT NULL AS "is_eligible!"
        FROM calls call
        LEFT JOIN call_invitations invitation
            ON invitation.call_id = call.id AND invitation.user_id = $2
        LEFT JOIN eligible_call_users eligible
            ON eligible.call_id = call.id AND eligible.user_id = $2
        WHERE call.id = ANY($1)
          AND (invitation.user_id IS NOT NULL
               OR (eligible.user_id IS NOT NULL AND call.state <> 'ended'))
        "#,
        call_ids,
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let calls = load_calls(&mut transaction, call_ids, state.now()).await?;
    transaction.commit().await?;

    Ok(calls
        .into_iter()
        .filter_map(|call| {
            let view = views.iter().find(|view| view.id == call.id)?;

            Some(create_user_view(call, view.status, view.is_eligible))
        })
        .collect())
}

/// Adapts a result of [`load_calls`] to one user. `status` is `None` for a user with no invitation.
pub fn create_user_view(
    mut call: Call,
    status: Option<InvitationStatus>,
    is_eligible: bool,
) -> Call {
    call.own_status = status.unwrap_or(InvitationStatus::Missed);
    if !is_eligible {
        call.participants.clear();
    }

    call
}

/// Loads calls with no authorization check, newest first. Pass each to [`create_user_view`].
pub async fn load_calls(
    connection: &mut PgConnection,
    call_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Call>> {
    let participants = sqlx::query!(
        r#"
        SELECT participant.id, call_id, to_user_summary(users) AS "user!: UserSummary", device_id,
            is_microphone_on, is_camera_on
        FROM call_participants participant
        JOIN users ON users.id = participant.user_id
        WHERE call_id = ANY($1)
        ORDER BY joined_version
        "#,
        call_ids,
    )
    .fetch_all(&mut *connection)
    .await?;

    let list_participants = |call_id: Uuid| {
        participants
            .iter()
            .filter(|row| row.call_id == call_id)
            .map(|row| CallParticipant {
                id: row.id,
                user: row.user.clone(),
                device_id: row.device_id,
                media: CallMediaState {
                    is_microphone_on: row.is_microphone_on,
                    is_camera_on: row.is_camera_on,
                },
            })
            .collect()
    };

    sqlx::query!(
        r#"
        SELECT call.id, conversation_id, version, state AS "state: CallState",
            outcome AS "outcome: CallOutcome", started_at, answered_at, alone_since,
            to_user_summary(users) AS "started_by!: UserSummary"
        FROM calls call
        JOIN users ON users.id = call.started_by
        WHERE call.id = ANY($1)
        ORDER BY started_at DESC, call.id DESC
        "#,
        call_ids,
    )
    .map(|row| Call {
        id: row.id,
        conversation_id: row.conversation_id,
        version: row.version,
        state: row.state,
        outcome: row.outcome,
        own_status: InvitationStatus::Missed,
        started_by: row.started_by,
        started_at: row.started_at,
        duration_seconds: row.answered_at.map_or(0, |answered_at| {
            (row.alone_since.unwrap_or(now) - answered_at).num_seconds()
        }),
        participants: list_participants(row.id),
    })
    .fetch_all(connection)
    .await
}
