use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::base64_bytes::Base64Bytes;
use crate::conversations::DevicePublicKeys;
use crate::realtime::ServerEvent;
use crate::users::UserSummary;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_kind", rename_all = "snake_case")]
pub enum MessageKind {
    Text,
    Media,
    Edit,
    Reaction,
    Deletion,
    System,
    Payment,
    Split,
    Call,
}

impl MessageKind {
    /// Calls ring with a push of their own.
    pub fn has_push(self) -> bool {
        matches!(self, Self::Text | Self::Media | Self::Payment | Self::Split)
    }
}

/// An entry of a conversation, as one device receives it.
#[derive(Serialize, ToSchema)]
pub struct Message {
    #[serde(flatten)]
    #[schema(inline)]
    pub entry: MessageEntry,
    /// Null beside a payload when the message was not wrapped for this device.
    #[schema(required)]
    pub key: Option<MessageKey>,
}

impl ServerEvent for Message {
    const NAME: &str = "message:new";
}

/// The part of a message that is the same for every device.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageEntry {
    pub id: Uuid,
    pub conversation_id: Uuid,
    pub sequence_number: i64,
    pub kind: MessageKind,
    /// The author, or the user whose action made the server write the entry.
    pub sender_id: Uuid,
    /// The message that an edit, a reaction or a deletion applies to.
    #[schema(required)]
    pub target_message_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
    /// Null for a deleted message and for entries that the server writes.
    #[schema(required)]
    pub payload: Option<MessagePayload>,
    #[schema(required)]
    pub reference: Option<MessageReference>,
}

impl ServerEvent for MessageEntry {
    const NAME: &str = Message::NAME;
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePayload {
    pub format_version: i16,
    pub ciphertext: Base64Bytes,
    pub signature: Base64Bytes,
    pub sender_device: DevicePublicKeys,
}

/// The content key, wrapped for one device.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageKey {
    pub ephemeral_public_key: Base64Bytes,
    pub wrapped_key: Base64Bytes,
}

/// What a server-written entry stands for. It holds no user text, and is stored as this JSON.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum MessageReference {
    #[serde(rename_all = "camelCase")]
    System {
        event: SystemEvent,
        /// The users who were added, removed or promoted.
        user_ids: Vec<Uuid>,
    },
    Payment {
        id: Uuid,
    },
    Split {
        id: Uuid,
    },
    Call {
        id: Uuid,
    },
}

impl MessageReference {
    pub fn get_kind(&self) -> MessageKind {
        match self {
            Self::System { .. } => MessageKind::System,
            Self::Payment { .. } => MessageKind::Payment,
            Self::Split { .. } => MessageKind::Split,
            Self::Call { .. } => MessageKind::Call,
        }
    }
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SystemEvent {
    GroupCreated,
    GroupRenamed,
    PhotoChanged,
    MembersAdded,
    MemberRemoved,
    MemberLeft,
    AdminPromoted,
}

/// Entries in ascending order, with every user that they name.
#[derive(Default, Serialize, ToSchema)]
pub struct MessageSet {
    pub messages: Vec<Message>,
    pub users: Vec<UserSummary>,
}

/// Messages, each with its latest edit and the latest reaction of each user.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePage {
    #[serde(flatten)]
    pub set: MessageSet,
    /// The `before` of the next older page; null at the start of the history.
    #[schema(required)]
    pub next_before: Option<i64>,
    /// The page reflects every change up to this entry.
    pub covered_sequence_number: i64,
}

/// Entries of every kind.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageChanges {
    #[serde(flatten)]
    pub set: MessageSet,
    /// The `after` of the next request.
    pub covered_sequence_number: i64,
    pub has_more: bool,
}
