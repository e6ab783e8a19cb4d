//! Relays WebRTC offers, answers and ICE candidates between two participants of a call.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::base64_bytes::Base64Bytes;
use crate::error::{ApiError, ApiResult};
use crate::realtime::ServerEvent;
use crate::state::AppState;
use crate::validation::check_item_count;

const MAX_SDP_BYTES: usize = 32 * 1024;
const MAX_CANDIDATE_BYTES: usize = 1024;
const SIGNATURE_BYTES: usize = 64;

/// The payload of `call:signal`, in both directions.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallSignal {
    /// A participant id, like `recipientId`.
    sender_id: Uuid,
    recipient_id: Uuid,
    /// The offer that this signal is or belongs to. An ICE restart has the next number.
    offer_number: u32,
    content: SignalContent,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
enum SignalContent {
    Offer {
        sdp: String,
        signature: Base64Bytes,
    },
    Answer {
        sdp: String,
        signature: Base64Bytes,
    },
    #[serde(rename_all = "camelCase")]
    Candidate {
        candidate: String,
        sdp_m_line_index: u16,
    },
}

impl ServerEvent for CallSignal {
    const NAME: &str = "call:signal";
}

impl SignalContent {
    fn check_sizes(&self) -> ApiResult<()> {
        match self {
            Self::Offer { sdp, signature } | Self::Answer { sdp, signature } => {
                check_item_count("sdp", sdp.len(), 1..=MAX_SDP_BYTES)?;
                check_item_count(
                    "signature",
                    signature.len(),
                    SIGNATURE_BYTES..=SIGNATURE_BYTES,
                )
            }
            Self::Candidate { candidate, .. } => {
                check_item_count("candidate", candidate.len(), 1..=MAX_CANDIDATE_BYTES)
            }
        }
    }
}

/// Handles `call:signal`. The sender must be this device, and the recipient in the same call.
pub async fn relay_signal(
    state: AppState,
    caller: AuthenticatedDevice,
    signal: CallSignal,
) -> ApiResult<()> {
    signal.content.check_sizes()?;

    let device_id = sqlx::query_scalar!(
        r#"SELECT recipient.device_id AS "device_id!"
           FROM authorized_call_participants sender
           JOIN authorized_call_participants recipient USING (call_id)
           WHERE sender.id = $1 AND sender.device_id = $2 AND recipient.id = $3"#,
        signal.sender_id,
        caller.device_id,
        signal.recipient_id,
    )
    .fetch_optional(&state.db)
    .await?
    .ok_or_else(|| ApiError::not_found("participant"))?;

    state.realtime.emit_to_devices(&[device_id], &signal);

    Ok(())
}
