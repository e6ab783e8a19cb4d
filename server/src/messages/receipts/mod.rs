//! Delivered and read markers: two monotonic sequence numbers per member.

mod batch;

use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

pub(super) use batch::PendingMarker;

use super::queries::VisibleMessage;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::realtime::ServerEvent;
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MarkerStatus {
    Delivered,
    /// Implies `delivered`.
    Read,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateMarkerRequest {
    conversation_id: Uuid,
    status: MarkerStatus,
    /// Lowered to the newest message at or below it. The marker moves only if this device has
    /// that message's key.
    sequence_number: i64,
}

/// Tells an author up to which message every other member has received and read.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageStatusChanged {
    conversation_id: Uuid,
    delivered_sequence_number: i64,
    read_sequence_number: i64,
}

impl ServerEvent for MessageStatusChanged {
    const NAME: &str = "message:status";
}

/// Tells a user's devices that one of them has read a conversation.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationRead {
    conversation_id: Uuid,
    last_read_sequence_number: i64,
}

impl ServerEvent for ConversationRead {
    const NAME: &str = "conversation:read";
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReceiptStatus {
    Sent,
    Delivered,
    Read,
}

#[derive(Serialize, ToSchema)]
pub struct MessageReceipt {
    user: UserSummary,
    status: ReceiptStatus,
}

/// Handles `message:status`.
pub async fn update_marker(
    state: AppState,
    reader: AuthenticatedDevice,
    request: UpdateMarkerRequest,
) -> ApiResult<()> {
    let marker = PendingMarker { reader, request };
    let result = state
        .message_batchers
        .markers
        .submit(&state, marker)
        .await?;

    if !result.is_member {
        return Err(ApiError::not_found("conversation"));
    }

    Ok(())
}

/// Lists, by name, the other users who have been members ever since the message was sent.
pub async fn list_receipts(
    db: &PgPool,
    message: &VisibleMessage,
) -> sqlx::Result<Vec<MessageReceipt>> {
    sqlx::query_as!(
        MessageReceipt,
        r#"
        SELECT
            to_user_summary(users) AS "user!: UserSummary",
            CASE
                WHEN member.read_sequence_number >= $3 THEN 'read'
                WHEN member.delivered_sequence_number >= $3 THEN 'delivered'
                ELSE 'sent'
            END AS "status!: ReceiptStatus"
        FROM conversation_members member
        JOIN users ON users.id = member.user_id
        WHERE member.conversation_id = $1 AND member.user_id <> $2
          AND member.is_current AND member.joined_sequence_number <= $3
        ORDER BY users.display_name COLLATE "und-x-icu", users.id
        "#,
        message.conversation_id,
        message.sender_id,
        message.sequence_number,
    )
    .fetch_all(db)
    .await
}
