//! Entries that only the server writes, inside the transaction of the change that they record.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::push::MessagePushJob;
use super::types::{Message, MessageEntry, MessageKind, MessageReference};
use crate::error::ApiResult;
use crate::jobs::enqueue_jobs;
use crate::state::AppState;

pub enum ServerEntry {
    Reference(MessageReference),
    Deletion {
        message_id: Uuid,
        sequence_number: i64,
    },
}

pub struct NewEntry {
    pub conversation_id: Uuid,
    pub sender_id: Uuid,
    pub entry: ServerEntry,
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
    let new_entry = NewEntry {
        conversation_id,
        sender_id,
        entry,
    };
    let mut stored_entries = insert_server_entries(transaction, vec![new_entry], now).await?;

    Ok(stored_entries.remove(0))
}

/// Like [`insert_server_entry`] for several entries, which it returns in the same order.
pub async fn insert_server_entries(
    transaction: &mut PgConnection,
    new_entries: Vec<NewEntry>,
    now: DateTime<Utc>,
) -> anyhow::Result<Vec<StoredEntry>> {
    let rows: Vec<EntryRow> = new_entries.into_iter().map(EntryRow::from).collect();
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();

    sqlx::query_file!(
        "src/messages/insert_server_entries.sql",
        Json(&rows) as _,
        now
    )
    .execute(&mut *transaction)
    .await?;

    // A separate statement, whose snapshot includes the changes of the previous lock holder.
    let deliveries = sqlx::query_file!("src/messages/list_entry_deliveries.sql", &ids)
        .fetch_all(&mut *transaction)
        .await?;

    let mut stored_entries = Vec::new();
    let mut push_jobs = Vec::new();
    for (row, delivery) in rows.into_iter().zip(deliveries) {
        if row.kind.has_push() && delivery.has_push_device {
            push_jobs.push(MessagePushJob { message_id: row.id });
        }

        stored_entries.push(StoredEntry {
            message: row.into_message(delivery.sequence_number, now),
            recipient_ids: delivery.recipient_ids,
        });
    }

    if !push_jobs.is_empty() {
        enqueue_jobs(transaction, &push_jobs).await?;
    }

    Ok(stored_entries)
}

/// The columns of `messages` that are known before the insert.
#[derive(Serialize)]
struct EntryRow {
    id: Uuid,
    conversation_id: Uuid,
    kind: MessageKind,
    sender_id: Uuid,
    target_message_id: Option<Uuid>,
    target_sequence_number: Option<i64>,
    reference: Option<MessageReference>,
}

impl From<NewEntry> for EntryRow {
    fn from(new_entry: NewEntry) -> Self {
        let (kind, reference, target) = match new_entry.entry {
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

        Self {
            id: Uuid::now_v7(),
            conversation_id: new_entry.conversation_id,
            kind,
            sender_id: new_entry.sender_id,
            target_message_id,
            target_sequence_number,
            reference,
        }
    }
}

impl EntryRow {
    fn into_message(self, sequence_number: i64, created_at: DateTime<Utc>) -> Message {
        let entry = MessageEntry {
            id: self.id,
            conversation_id: self.conversation_id,
            sequence_number,
            kind: self.kind,
            sender_id: self.sender_id,
            target_message_id: self.target_message_id,
            created_at,
            deleted_at: None,
            payload: None,
            reference: self.reference,
        };

        Message { entry, key: None }
    }
}
