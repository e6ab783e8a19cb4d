use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::base64_bytes::Base64Bytes;
use crate::realtime::ServerEvent;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum HistoryTransferStatus {
    Running,
    Completed,
    /// The source phone was removed before it finished.
    Cancelled,
}

/// Also the socket event `history-transfer:changed`, sent to the user's devices.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryTransfer {
    /// The desktop that receives the keys.
    pub device_id: Uuid,
    pub encryption_public_key: Base64Bytes,
    pub source_device_id: Uuid,
    pub status: HistoryTransferStatus,
    pub transferred_count: i64,
    /// The number of messages, edits and reactions when the transfer began.
    pub total_count: i64,
}

impl ServerEvent for HistoryTransfer {
    const NAME: &str = "history-transfer:changed";
}

/// A message's content key, wrapped for one device.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferKey {
    pub message_id: Uuid,
    /// X25519, 32 bytes.
    pub ephemeral_public_key: Base64Bytes,
    /// 40 bytes.
    pub wrapped_key: Base64Bytes,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferCursor {
    pub conversation_id: Uuid,
    pub sequence_number: i64,
}

/// The phone reads a batch, wraps its keys for the desktop, and writes it back.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferBatch {
    /// 1,000 at most.
    pub keys: Vec<TransferKey>,
    /// Where the next batch starts; null in the last batch.
    #[schema(required)]
    pub next_cursor: Option<TransferCursor>,
}
