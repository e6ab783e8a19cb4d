//! Reads select the ids of visible entries, and then load them with `load_messages`.

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::types::{
    Message, MessageEntry, MessageKey, MessageKind, MessagePayload, MessageReference,
};
use crate::base64_bytes::Base64Bytes;
use crate::conversations::DevicePublicKeys;
use crate::error::{ApiError, ApiResult};

pub struct EntryPosition {
    pub id: Uuid,
    pub sequence_number: i64,
}

pub struct VisibleMessage {
    pub conversation_id: Uuid,
    pub sequence_number: i64,
    pub kind: MessageKind,
    pub sender_id: Uuid,
    pub deleted_at: Option<DateTime<Utc>>,
}

/// Returns `not_found` unless the message is in the conversation and the user may read it.
pub async fn get_visible_message(
    executor: impl PgExecutor<'_>,
    conversation_id: Uuid,
    message_id: Uuid,
    user_id: Uuid,
) -> ApiResult<VisibleMessage> {
    find_visible_message(executor, user_id, message_id)
        .await?
        .filter(|message| message.conversation_id == conversation_id)
        .ok_or_else(|| ApiError::not_found("message"))
}

pub async fn can_read_message(db: &PgPool, user_id: Uuid, message_id: Uuid) -> sqlx::Result<bool> {
    Ok(find_visible_message(db, user_id, message_id)
        .await?
        .is_some())
}

/// Edits, reactions and deletions are not messages.
async fn find_visible_message(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    message_id: Uuid,
) -> sqlx::Result<Option<VisibleMessage>> {
    sqlx::query_as!(
        VisibleMessage,
        r#"
        SELECT message.conversation_id, message.sequence_number,
            message.kind AS "kind: MessageKind", message.sender_id, message.deleted_at
        FROM messages message
        JOIN conversation_members member USING (conversation_id)
        WHERE member.user_id = $1 AND message.id = $2 AND message.target_message_id IS NULL
          AND is_entry_visible(member.sequence_ranges, message.sequence_number, NULL)
        "#,
        user_id,
        message_id,
    )
    .fetch_optional(executor)
    .await
}

/// Lists the messages up to `last_sequence_number`, newest first.
pub async fn list_messages_through(
    db: &PgPool,
    conversation_id: Uuid,
    user_id: Uuid,
    last_sequence_number: i64,
    row_count: i64,
) -> sqlx::Result<Vec<EntryPosition>> {
    sqlx::query_as!(
        EntryPosition,
        r#"
        SELECT message.id AS "id!", message.sequence_number AS "sequence_number!"
        FROM conversation_members member, LATERAL (
            SELECT id, sequence_number
            FROM list_visible_entries(member.conversation_id, member.sequence_ranges)
            WHERE sequence_number <= $3 AND target_message_id IS NULL
            ORDER BY sequence_number DESC
            LIMIT $4
        ) message
        WHERE member.conversation_id = $1 AND member.user_id = $2
        ORDER BY message.sequence_number DESC
        "#,
        conversation_id,
        user_id,
        last_sequence_number,
        row_count,
    )
    .fetch_all(db)
    .await
}

/// Lists the entries above `after`, oldest first, without erased edits and reactions.
pub async fn list_entries_after(
    db: &PgPool,
    conversation_id: Uuid,
    user_id: Uuid,
    after: i64,
    row_count: i64,
) -> sqlx::Result<Vec<EntryPosition>> {
    sqlx::query_as!(
        EntryPosition,
        r#"
        SELECT entry.id AS "id!", entry.sequence_number AS "sequence_number!"
        FROM conversation_members member, LATERAL (
            SELECT id, sequence_number
            FROM list_visible_entries(member.conversation_id, member.sequence_ranges)
            WHERE sequence_number > $3 AND (target_message_id IS NULL OR deleted_at IS NULL)
            ORDER BY sequence_number
            LIMIT $4
        ) entry
        WHERE member.conversation_id = $1 AND member.user_id = $2
        ORDER BY entry.sequence_number
        "#,
        conversation_id,
        user_id,
        after,
        row_count,
    )
    .fetch_all(db)
    .await
}

/// Lists, per message and sender, the latest visible entry of each of `kinds` that targets it.
pub async fn list_annotation_ids(
    db: &PgPool,
    user_id: Uuid,
    message_ids: &[Uuid],
    kinds: &[MessageKind],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT DISTINCT ON (entry.target_message_id, entry.kind, entry.sender_id) entry.id
        FROM messages entry
        JOIN conversation_members member USING (conversation_id)
        WHERE entry.target_message_id = ANY ($2) AND entry.kind = ANY ($3)
          AND entry.deleted_at IS NULL AND member.user_id = $1
          AND is_entry_visible(
              member.sequence_ranges, entry.sequence_number, entry.target_sequence_number
          )
        ORDER BY entry.target_message_id, entry.kind, entry.sender_id, entry.sequence_number DESC
        "#,
        user_id,
        message_ids,
        kinds as &[MessageKind],
    )
    .fetch_all(db)
    .await
}

/// Loads entries in ascending order with the keys of one device. It checks no visibility.
pub async fn load_messages(
    db: &PgPool,
    device_id: Uuid,
    entry_ids: &[Uuid],
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        MessageRow,
        r#"
        SELECT message.id, message.conversation_id, message.sequence_number,
            message.kind AS "kind: MessageKind", message.sender_id, message.target_message_id,
            message.created_at, message.deleted_at,
            message.reference AS "reference: Json<MessageReference>",
            message.format_version, message.sender_device_id,
            message.ciphertext AS "ciphertext: Base64Bytes",
            message.signature AS "signature: Base64Bytes",
            device.encryption_public_key AS "encryption_public_key?: Base64Bytes",
            device.signing_public_key AS "signing_public_key?: Base64Bytes",
            key.ephemeral_public_key AS "ephemeral_public_key?: Base64Bytes",
            key.wrapped_key AS "wrapped_key?: Base64Bytes"
        FROM messages message
        LEFT JOIN devices device ON device.id = message.sender_device_id
        LEFT JOIN LATERAL (SELECT * FROM find_message_key(message.id, $1) LIMIT 1) key ON true
        WHERE message.id = ANY ($2)
        ORDER BY message.sequence_number
        "#,
        device_id,
        entry_ids,
    )
    .map(MessageRow::into_message)
    .fetch_all(db)
    .await
}

struct MessageRow {
    id: Uuid,
    conversation_id: Uuid,
    sequence_number: i64,
    kind: MessageKind,
    sender_id: Uuid,
    target_message_id: Option<Uuid>,
    created_at: DateTime<Utc>,
    deleted_at: Option<DateTime<Utc>>,
    reference: Option<Json<MessageReference>>,
    format_version: Option<i16>,
    sender_device_id: Option<Uuid>,
    ciphertext: Option<Base64Bytes>,
    signature: Option<Base64Bytes>,
    encryption_public_key: Option<Base64Bytes>,
    signing_public_key: Option<Base64Bytes>,
    ephemeral_public_key: Option<Base64Bytes>,
    wrapped_key: Option<Base64Bytes>,
}

impl MessageRow {
    fn into_message(mut self) -> Message {
        Message {
            key: self.take_key(),
            entry: MessageEntry {
                payload: self.take_payload(),
                id: self.id,
                conversation_id: self.conversation_id,
                sequence_number: self.sequence_number,
                kind: self.kind,
                sender_id: self.sender_id,
                target_message_id: self.target_message_id,
                created_at: self.created_at,
                deleted_at: self.deleted_at,
                reference: self.reference.map(|json| json.0),
            },
        }
    }

    fn take_payload(&mut self) -> Option<MessagePayload> {
        Some(MessagePayload {
            format_version: self.format_version?,
            ciphertext: self.ciphertext.take()?,
            signature: self.signature.take()?,
            sender_device: DevicePublicKeys {
                id: self.sender_device_id?,
                user_id: self.sender_id,
                encryption_public_key: self.encryption_public_key.take()?,
                signing_public_key: self.signing_public_key.take()?,
            },
        })
    }

    fn take_key(&mut self) -> Option<MessageKey> {
        Some(MessageKey {
            ephemeral_public_key: self.ephemeral_public_key.take()?,
            wrapped_key: self.wrapped_key.take()?,
        })
    }
}
