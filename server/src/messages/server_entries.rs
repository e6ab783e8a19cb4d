//! Entries that only the server writes, inside the transaction of the change that they record.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::push::MessagePushJob;
use super::types::{Message, MessageEntry, MessageKind, MessageReference};
use crate::error::ApiResult;
use crate::jobs::enqueue_job;
use crate::state::AppState;

pub enum ServerEntry {
    Reference(MessageReference),
    Deletion {
        message_id: Uuid,
        sequence_number: i64,
    },
}

#[must_use = "call `emit` after the transaction commits"]
pub struct StoredEntry {
    pub message: Message,
    /// The users who may read the entry.
    pub recipient_ids: Vec<Uuid>,
}

impl StoredEntry {
    /// Sends `message:new`. Call it after the transaction has committed.
    pub fn emit(&self, state: &AppState) {
        state
            .realtime
            .emit_to_users(&self.recipient_ids, &self.message);
    }
}

/// Appends an entry and enqueues its push. The conversation stays locked until the transaction
/// ends, so call this last. The caller has authorized `sender_id`.
pub async fn insert_server_entry(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    sender_id: Uuid,
    entry: ServerEntry,
    now: DateTime<Utc>,
) -> ApiResult<StoredEntry> {
    let (kind, reference, target) = match entry {
        ServerEntry::Reference(reference) => (reference.get_kind(), Some(reference), None),
        ServerEntry::Deletion {
            message_id,
            sequence_number,
        } => (
            MessageKind::Deletion,
            None,
            Some((message_id, sequence_number)),
        ),
    };
    let (target_message_id, target_sequence_number) = target.unzip();
    let id = Uuid::now_v7();

    let sequence_number = sqlx::query_scalar!(
        r#"
        WITH conversation AS (
            UPDATE conversations
            SET last_sequence_number = last_sequence_number + 1,
                last_message_at = CASE WHEN $6::uuid IS NULL THEN $5 ELSE last_message_at END,
                membership_version = membership_version
                    + CASE WHEN $3::message_kind IN ('system', 'deletion') THEN 1 ELSE 0 END
            WHERE id = $2
            RETURNING last_sequence_number
        )
        INSERT INTO messages (
            id, conversation_id, sequence_number, kind, sender_id, created_at,
            target_message_id, target_sequence_number, reference
        )
        SELECT $1, $2, last_sequence_number, $3, $4, $5, $6, $7, $8
        FROM conversation
        RETURNING sequence_number
        "#,
        id,
        conversation_id,
        kind as MessageKind,
        sender_id,
        now,
        target_message_id,
        target_sequence_number,
        reference.as_ref().map(Json) as Option<Json<&MessageReference>>,
    )
    .fetch_one(&mut *transaction)
    .await?;

    let recipient_ids = sqlx::query_scalar!(
        r#"
        SELECT user_id
        FROM conversation_members
        WHERE conversation_id = $1 AND is_entry_visible(sequence_ranges, $2, $3)
        "#,
        conversation_id,
        sequence_number,
        target_sequence_number,
    )
    .fetch_all(&mut *transaction)
    .await?;

    if kind.has_push() {
        enqueue_job(transaction, &MessagePushJob { message_id: id }).await?;
    }

    let entry = MessageEntry {
        id,
        conversation_id,
        sequence_number,
        kind,
        sender_id,
        target_message_id,
        created_at: now,
        deleted_at: None,
        payload: None,
        reference,
    };

    Ok(StoredEntry {
        message: Message { entry, key: None },
        recipient_ids,
    })
}
