//! Deletion for everyone.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::queries::{get_visible_message, load_messages};
use super::server_entries::{ServerEntry, StoredEntry, insert_server_entry};
use super::types::{Message, MessageKind};
use crate::auth::AuthenticatedDevice;
use crate::conversations::lock_membership;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::history_transfers::delete_transferred_keys;
use crate::media::{MediaPurpose, discard_media};
use crate::state::AppState;

/// Returns the `deletion` entry. A repeated call returns the same entry.
pub async fn delete_own_message(
    state: &AppState,
    caller: AuthenticatedDevice,
    conversation_id: Uuid,
    message_id: Uuid,
) -> ApiResult<Message> {
    let now = state.now();
    let mut transaction = state.db.begin().await?;
    lock_membership(&mut transaction, conversation_id, caller.user_id).await?;

    let message = get_visible_message(
        &mut *transaction,
        conversation_id,
        message_id,
        caller.user_id,
    )
    .await?;
    let is_user_content = matches!(message.kind, MessageKind::Text | MessageKind::Media);
    if message.sender_id != caller.user_id || !is_user_content {
        let reason = "only the author of a text or media message may delete it";
        return Err(ApiError::new(ErrorCode::Forbidden, reason));
    }
    if message.deleted_at.is_some() {
        transaction.rollback().await?;
        return load_deletion_entry(&state.db, caller.device_id, message_id).await;
    }

    let entry = replace_with_tombstone(&mut transaction, message_id, now).await?;
    transaction.commit().await?;

    entry.emit(state);

    Ok(entry.message)
}

/// Deletes a text or media message in its author's name, with no check of membership.
pub async fn delete_message_by_id(state: &AppState, message_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.db.begin().await?;
    // Locking the message too makes PostgreSQL check `deleted_at` again after waiting.
    let message = sqlx::query!(
        "SELECT message.id
         FROM conversations conversation
         JOIN messages message ON message.conversation_id = conversation.id
         WHERE message.id = $1 AND message.deleted_at IS NULL
         FOR NO KEY UPDATE OF conversation, message",
        message_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if message.is_none() {
        return Ok(());
    }

    let entry = replace_with_tombstone(&mut transaction, message_id, state.now()).await?;
    transaction.commit().await?;

    entry.emit(state);

    Ok(())
}

/// Deletes every message and reaction that the user has sent.
pub async fn delete_authored_messages(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let entries = sqlx::query!(
        r#"SELECT message.id, message.kind AS "kind: MessageKind"
           FROM conversation_members member
           JOIN messages message USING (conversation_id)
           WHERE member.user_id = $1 AND message.sender_id = $1 AND message.deleted_at IS NULL
               AND message.kind IN ('text', 'media', 'reaction')"#,
        user_id,
    )
    .fetch_all(&state.db)
    .await?;

    for entry in entries {
        if entry.kind == MessageKind::Reaction {
            let mut transaction = state.db.begin().await?;
            erase_message(&mut transaction, entry.id, state.now()).await?;
            transaction.commit().await?;
        } else {
            delete_message_by_id(state, entry.id).await?;
        }
    }

    Ok(())
}

/// Erases a message and appends its `deletion` entry. The caller has locked the conversation.
async fn replace_with_tombstone(
    transaction: &mut PgConnection,
    message_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<StoredEntry> {
    let message = sqlx::query!(
        "SELECT conversation_id, sequence_number, sender_id FROM messages WHERE id = $1",
        message_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    erase_message(transaction, message_id, now).await?;

    let deletion = ServerEntry::Deletion {
        message_id,
        sequence_number: message.sequence_number,
    };

    insert_server_entry(
        transaction,
        message.conversation_id,
        message.sender_id,
        deletion,
        now,
    )
    .await
}

/// Erases the ciphertext, keys and media of a message, its edits and its reactions.
async fn erase_message(
    transaction: &mut PgConnection,
    message_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        r#"
        UPDATE messages
        SET deleted_at = $2, ciphertext = NULL, signature = NULL, ephemeral_public_key = NULL,
            key_device_ids = NULL, wrapped_keys = NULL
        WHERE id = $1 OR target_message_id = $1
        "#,
        message_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;

    delete_transferred_keys(&mut *transaction, message_id).await?;
    discard_media(
        transaction,
        MediaPurpose::MessageAttachment,
        &[message_id],
        now,
    )
    .await?;

    Ok(())
}

async fn load_deletion_entry(db: &PgPool, device_id: Uuid, message_id: Uuid) -> ApiResult<Message> {
    let entry_ids = sqlx::query_scalar!(
        "SELECT id FROM messages WHERE target_message_id = $1 AND kind = 'deletion'",
        message_id,
    )
    .fetch_all(db)
    .await?;

    load_messages(db, device_id, &entry_ids)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("deletion entry"))
}
