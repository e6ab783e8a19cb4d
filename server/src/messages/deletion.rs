//! Deletion for everyone.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::queries::{get_visible_message, load_messages};
use super::server_entries::{ServerEntry, insert_server_entry};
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

    erase_message(&mut transaction, message_id, now).await?;
    let deletion = ServerEntry::Deletion {
        message_id,
        sequence_number: message.sequence_number,
    };
    let entry = insert_server_entry(
        &mut transaction,
        conversation_id,
        caller.user_id,
        deletion,
        now,
    )
    .await?;
    transaction.commit().await?;

    entry.emit(state);

    Ok(entry.message)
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
