use sqlx::PgExecutor;
use uuid::Uuid;

use super::models::{HistoryTransfer, TransferBatch, TransferCursor, TransferKey};
use crate::auth::AuthenticatedDevice;

pub const MAX_BATCH_SIZE: usize = 1000;

/// Opens a transfer of everything that `source` can read and the new device cannot.
pub async fn create_transfer(
    db: impl PgExecutor<'_>,
    source: AuthenticatedDevice,
    device_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO history_transfers (device_id, source_device_id, total_count, is_completed)
         SELECT $3, $2, count(*), count(*) = 0
         FROM conversation_members member,
              list_visible_entries(member.conversation_id, member.sequence_ranges) entry
         WHERE member.user_id = $1 AND is_transferable(entry.key_device_ids, $2, $3)",
        source.user_id,
        source.device_id,
        device_id,
    )
    .execute(db)
    .await?;

    Ok(())
}

/// Returns the transfers to the user's desktops that are not revoked.
pub async fn list_transfers(
    db: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<HistoryTransfer>> {
    sqlx::query_as!(
        HistoryTransfer,
        r#"SELECT transfer.device_id, target.encryption_public_key, transfer.source_device_id,
                  CASE WHEN transfer.is_completed THEN 'completed'
                       WHEN source.status = 'revoked' THEN 'cancelled'
                       ELSE 'running' END AS "status!: _",
                  transfer.transferred_count, transfer.total_count
           FROM history_transfers transfer
           JOIN devices target ON target.id = transfer.device_id
           JOIN devices source ON source.id = transfer.source_device_id
           WHERE target.user_id = $1 AND target.status <> 'revoked'
           ORDER BY target.created_at"#,
        user_id,
    )
    .fetch_all(db)
    .await
}

/// Returns the source's keys that follow the transfer's cursor. The order is newest first, so a
/// message never becomes readable before its edits and reactions.
pub async fn load_next_batch(
    db: impl PgExecutor<'_>,
    source: AuthenticatedDevice,
    device_id: Uuid,
) -> sqlx::Result<TransferBatch> {
    let rows = sqlx::query!(
        r#"SELECT entry.id AS "id!", member.conversation_id AS "conversation_id!",
                  entry.sequence_number AS "sequence_number!",
                  entry.ephemeral_public_key AS "ephemeral_public_key!",
                  entry.wrapped_keys[array_position(entry.key_device_ids, $2)] AS "wrapped_key!"
           FROM (
               SELECT conversation_id, sequence_ranges,
                      CASE WHEN conversation_id = cursor_conversation_id
                           THEN cursor_sequence_number
                           ELSE 9223372036854775807 END AS end_sequence_number
               FROM conversation_members, history_transfers
               WHERE user_id = $1 AND device_id = $3 AND conversation_id <= cursor_conversation_id
               ORDER BY conversation_id DESC
           ) member,
           LATERAL (
               SELECT *
               FROM list_visible_entries(member.conversation_id, member.sequence_ranges)
               WHERE sequence_number < member.end_sequence_number
                 AND is_transferable(key_device_ids, $2, $3)
               ORDER BY sequence_number DESC
               LIMIT $4
           ) entry
           ORDER BY member.conversation_id DESC, entry.sequence_number DESC
           LIMIT $4"#,
        source.user_id,
        source.device_id,
        device_id,
        MAX_BATCH_SIZE as i64,
    )
    .fetch_all(db)
    .await?;

    let next_cursor = rows.get(MAX_BATCH_SIZE - 1).map(|row| TransferCursor {
        conversation_id: row.conversation_id,
        sequence_number: row.sequence_number,
    });
    let keys = rows
        .into_iter()
        .map(|row| TransferKey {
            message_id: row.id,
            ephemeral_public_key: row.ephemeral_public_key.into(),
            wrapped_key: row.wrapped_key.into(),
        })
        .collect();

    Ok(TransferBatch { keys, next_cursor })
}

/// Stores the keys and moves the cursor. A repeated key, or one for a message that the source
/// cannot read, is skipped.
pub async fn store_batch(
    db: impl PgExecutor<'_>,
    source: AuthenticatedDevice,
    device_id: Uuid,
    batch: TransferBatch,
) -> sqlx::Result<()> {
    let (message_ids, ephemeral_public_keys, wrapped_keys): (Vec<_>, Vec<_>, Vec<_>) = batch
        .keys
        .into_iter()
        .map(|key| {
            (
                key.message_id,
                key.ephemeral_public_key.0,
                key.wrapped_key.0,
            )
        })
        .collect();

    // Only a deletion locks a message. The share lock makes it wait, and then erase these keys.
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO transferred_keys (message_id, device_id, ephemeral_public_key, wrapped_key)
             SELECT message.id, $2, key.ephemeral_public_key, key.wrapped_key
             FROM unnest($3::uuid[], $4::bytea[], $5::bytea[])
                  AS key (message_id, ephemeral_public_key, wrapped_key)
             JOIN messages message ON message.id = key.message_id
             WHERE is_transferable(message.key_device_ids, $1, $2)
             FOR SHARE OF message SKIP LOCKED
             ON CONFLICT DO NOTHING
             RETURNING message_id
         )
         UPDATE history_transfers
         SET transferred_count = transferred_count + (SELECT count(*) FROM inserted),
             cursor_conversation_id = coalesce($6, cursor_conversation_id),
             cursor_sequence_number = coalesce($7, cursor_sequence_number),
             is_completed = is_completed OR $6 IS NULL
         WHERE device_id = $2",
        source.device_id,
        device_id,
        &message_ids,
        &ephemeral_public_keys,
        &wrapped_keys,
        batch.next_cursor.map(|cursor| cursor.conversation_id),
        batch.next_cursor.map(|cursor| cursor.sequence_number),
    )
    .execute(db)
    .await?;

    Ok(())
}

/// Deletes the transferred keys of a message, its edits and its reactions.
pub async fn delete_transferred_keys(
    db: impl PgExecutor<'_>,
    message_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM transferred_keys
         WHERE message_id IN (SELECT id FROM messages WHERE id = $1 OR target_message_id = $1)",
        message_id,
    )
    .execute(db)
    .await?;

    Ok(())
}
