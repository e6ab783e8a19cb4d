use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ice::IceServer;
use crate::realtime::ServerEvent;
use crate::users::UserSummary;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "call_state", rename_all = "snake_case")]
pub enum CallState {
    Ringing,
    Active,
    Ended,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "call_outcome", rename_all = "snake_case")]
pub enum CallOutcome {
    Completed,
    Missed,
    Declined,
    Busy,
}

/// What one user has done about a call.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invitation_status", rename_all = "snake_case")]
pub enum InvitationStatus {
    Ringing,
    /// Has joined at some time.
    Joined,
    Declined,
    /// Was in another call, and was not rung.
    Busy,
    Missed,
}

/// What a participant is sending.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallMediaState {
    pub is_microphone_on: bool,
    pub is_camera_on: bool,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallParticipant {
    /// Different for every join.
    pub id: Uuid,
    pub user: UserSummary,
    pub device_id: Uuid,
    pub media: CallMediaState,
}

/// A call as one user sees it. Also the payload of `call:changed` and `call:ring`.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Call {
    pub id: Uuid,
    pub conversation_id: Uuid,
    /// Of two snapshots of a call, the one with the higher version is newer.
    pub version: i32,
    pub state: CallState,
    /// Null until the call has ended.
    #[schema(required)]
    pub outcome: Option<CallOutcome>,
    pub own_status: InvitationStatus,
    pub started_by: UserSummary,
    pub started_at: DateTime<Utc>,
    /// How long the call has had two or more participants, up to this snapshot.
    pub duration_seconds: i64,
    /// In the order of joining. Empty for a user who may no longer take part.
    pub participants: Vec<CallParticipant>,
}

impl ServerEvent for Call {
    const NAME: &str = "call:changed";
}

/// Replaces `call:changed` for a user whose devices should be ringing.
#[derive(Serialize)]
pub struct CallRing(pub Call);

impl ServerEvent for CallRing {
    const NAME: &str = "call:ring";
}

/// The acknowledgement of `call:join` and `call:renew`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CallLease {
    pub participant_id: Uuid,
    pub call: Call,
    pub ice_servers: Vec<IceServer>,
}
