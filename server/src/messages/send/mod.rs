//! `message:send`. The rules that need the database are in `insert_messages.sql`.

mod batch;
mod fan_out;
mod request;

use std::collections::HashSet;
use std::sync::Arc;

use uuid::Uuid;

pub(super) use batch::PendingSend;
use batch::SendOutcome;
pub use request::{SendMessageAck, SendMessageRequest};

use crate::auth::AuthenticatedDevice;
use crate::conversations::{
    create_not_member_error, get_membership, list_member_devices, require_peer_not_blocked,
};
use crate::error::{ApiError, ApiResult, ErrorCode, ErrorDetails};
use crate::state::AppState;

const MAX_ATTEMPT_COUNT: usize = 5;

/// Handles `message:send`. The ack follows the commit.
pub async fn send_message(
    state: AppState,
    sender: AuthenticatedDevice,
    request: SendMessageRequest,
) -> ApiResult<SendMessageAck> {
    request.validate()?;
    let request = Arc::new(request);

    for _ in 0..MAX_ATTEMPT_COUNT {
        let send = PendingSend {
            sender,
            request: Arc::clone(&request),
        };
        let result = state.message_batchers.sends.submit(&state, send).await?;

        if check_outcome(&state, sender, &request, result.outcome).await? {
            return Ok(SendMessageAck {
                id: request.id,
                conversation_id: request.conversation_id,
                sequence_number: result.sequence_number,
                created_at: result.created_at,
            });
        }
    }

    Err(ApiError::new(
        ErrorCode::ServerOverloaded,
        "the conversation changed during every attempt",
    ))
}

/// Returns whether the message is stored, or the error for a refusal. `false` means that the
/// conversation changed concurrently, and the send must be checked again.
async fn check_outcome(
    state: &AppState,
    sender: AuthenticatedDevice,
    request: &SendMessageRequest,
    outcome: SendOutcome,
) -> ApiResult<bool> {
    let error = match outcome {
        SendOutcome::Accepted | SendOutcome::Repeated => return Ok(true),
        SendOutcome::Stale => return Ok(false),
        SendOutcome::Blocked => {
            // This names the direction of the block, and passes if it has just been lifted.
            let membership =
                get_membership(&state.db, request.conversation_id, sender.user_id).await?;
            require_peer_not_blocked(&state.db, &membership, sender.user_id).await?;
            return Ok(false);
        }
        SendOutcome::SessionEnded => {
            ApiError::new(ErrorCode::Unauthorized, "the device's session has ended")
        }
        SendOutcome::ConversationNotFound => ApiError::not_found("conversation"),
        SendOutcome::NotMember => create_not_member_error(),
        SendOutcome::IdTaken => {
            ApiError::invalid_field("id", "must not be the id of another message")
        }
        SendOutcome::TargetNotFound => ApiError::not_found("target message"),
        SendOutcome::TargetNotEditable => ApiError::new(
            ErrorCode::Forbidden,
            "only the author of a text or media message may edit it",
        ),
        SendOutcome::NoDevice => ApiError::new(
            ErrorCode::RecipientHasNoDevice,
            "the recipient has no device",
        ),
        SendOutcome::DeviceMismatch => create_device_mismatch_error(state, request).await?,
        SendOutcome::MediaUnavailable => ApiError::new(
            ErrorCode::MediaUnavailable,
            "mediaRefs must be the sender's unattached message_attachment uploads",
        ),
    };

    Err(error)
}

async fn create_device_mismatch_error(
    state: &AppState,
    request: &SendMessageRequest,
) -> sqlx::Result<ApiError> {
    let mut devices = list_member_devices(&state.db, request.conversation_id).await?;
    let device_ids: HashSet<Uuid> = devices.iter().map(|device| device.id).collect();

    let wrapped_ids = request.wrapped_keys.keys().copied();
    let extra_device_ids = wrapped_ids.filter(|id| !device_ids.contains(id)).collect();
    devices.retain(|device| !request.wrapped_keys.contains_key(&device.id));

    let details = ErrorDetails {
        missing_devices: Some(devices),
        extra_device_ids: Some(extra_device_ids),
        ..ErrorDetails::default()
    };
    let message = "wrappedKeys does not match the members' devices";

    Ok(ApiError::new(ErrorCode::DeviceMismatch, message).with_details(details))
}
