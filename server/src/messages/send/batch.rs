//! Binds a batch of sends to `insert_messages.sql`.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::fan_out::fan_out_messages;
use super::request::SendMessageRequest;
use crate::auth::AuthenticatedDevice;
use crate::base64_bytes::Base64Bytes;
use crate::batcher::BatchRequest;
use crate::messages::types::MessageKind;
use crate::state::AppState;

pub struct PendingSend {
    pub sender: AuthenticatedDevice,
    pub request: Arc<SendMessageRequest>,
}

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SendOutcome {
    Accepted,
    /// An earlier send stored this id.
    Repeated,
    /// `membership_version` changed between the checks and the lock.
    Stale,
    SessionEnded,
    ConversationNotFound,
    NotMember,
    IdTaken,
    Blocked,
    TargetNotFound,
    TargetNotEditable,
    NoDevice,
    DeviceMismatch,
    MediaUnavailable,
}

pub struct SendResult {
    pub outcome: SendOutcome,
    /// 0 unless the outcome is `Accepted` or `Repeated`.
    pub sequence_number: i64,
    pub created_at: DateTime<Utc>,
    /// The sending device's public keys.
    pub encryption_public_key: Base64Bytes,
    pub signing_public_key: Base64Bytes,
    /// The devices of members who may not read the target.
    pub excluded_device_ids: Vec<Uuid>,
    /// The devices that need a push unless they are connected.
    pub push_device_ids: Vec<Uuid>,
}

impl BatchRequest for PendingSend {
    type Response = SendResult;

    fn get_lane_key(&self) -> Uuid {
        self.request.conversation_id
    }

    async fn run_batch(state: &AppState, sends: &[Self]) -> anyhow::Result<Vec<SendResult>> {
        let mut columns = SendColumns::default();
        for send in sends {
            columns.append(send);
        }

        let results = sqlx::query_file_as!(
            SendResult,
            "src/messages/send/insert_messages.sql",
            &columns.ids,
            &columns.conversation_ids,
            &columns.sender_ids,
            &columns.sender_device_ids,
            &columns.kinds as &[MessageKind],
            &columns.target_message_ids as &[Option<Uuid>],
            &columns.format_versions,
            &columns.ciphertexts as &[&[u8]],
            &columns.signatures as &[&[u8]],
            &columns.ephemeral_public_keys as &[&[u8]],
            &columns.key_slices.first_indexes,
            &columns.key_slices.last_indexes,
            &columns.media_slices.first_indexes,
            &columns.media_slices.last_indexes,
            &columns.key_device_ids,
            &columns.wrapped_keys as &[&[u8]],
            &columns.media_refs,
            state.now(),
        )
        .fetch_all(&state.message_batchers.db)
        .await?;

        fan_out_messages(state, sends, &results);

        Ok(results)
    }
}

#[derive(Default)]
struct SendColumns<'a> {
    ids: Vec<Uuid>,
    conversation_ids: Vec<Uuid>,
    sender_ids: Vec<Uuid>,
    sender_device_ids: Vec<Uuid>,
    kinds: Vec<MessageKind>,
    target_message_ids: Vec<Option<Uuid>>,
    format_versions: Vec<i16>,
    ciphertexts: Vec<&'a [u8]>,
    signatures: Vec<&'a [u8]>,
    ephemeral_public_keys: Vec<&'a [u8]>,
    key_slices: SliceBounds,
    key_device_ids: Vec<Uuid>,
    wrapped_keys: Vec<&'a [u8]>,
    media_slices: SliceBounds,
    media_refs: Vec<Uuid>,
}

impl<'a> SendColumns<'a> {
    fn append(&mut self, PendingSend { sender, request }: &'a PendingSend) {
        self.ids.push(request.id);
        self.conversation_ids.push(request.conversation_id);
        self.sender_ids.push(sender.user_id);
        self.sender_device_ids.push(sender.device_id);
        self.kinds.push(request.kind);
        self.target_message_ids.push(request.target_message_id);
        self.format_versions.push(request.format_version);
        self.ciphertexts.push(&request.ciphertext);
        self.signatures.push(&request.signature);
        self.ephemeral_public_keys
            .push(&request.ephemeral_public_key);

        self.key_slices.append(request.wrapped_keys.len());
        self.key_device_ids.extend(request.wrapped_keys.keys());
        self.wrapped_keys
            .extend(request.wrapped_keys.values().map(|key| key.0.as_slice()));

        self.media_slices.append(request.media_refs.len());
        self.media_refs.extend(&request.media_refs);
    }
}

/// The 1-based inclusive bounds of consecutive slices: PostgreSQL has no jagged arrays.
#[derive(Default)]
struct SliceBounds {
    first_indexes: Vec<i32>,
    last_indexes: Vec<i32>,
}

impl SliceBounds {
    fn append(&mut self, length: usize) {
        let previous_index = self.last_indexes.last().copied().unwrap_or(0);

        self.first_indexes.push(previous_index + 1);
        self.last_indexes.push(previous_index + length as i32);
    }
}
