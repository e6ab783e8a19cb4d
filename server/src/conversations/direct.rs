//! Conversations between two users.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::group_queries::{insert_members, require_existing_users};
use super::membership::Membership;
use crate::error::{ApiError, ApiResult};
use crate::friends::require_not_blocked;

/// Returns the id of the one direct conversation of two users, also under concurrent calls.
pub async fn get_or_create_direct_conversation(
    transaction: &mut PgConnection,
    creator_id: Uuid,
    peer_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    if creator_id == peer_id {
        return Err(ApiError::invalid_field(
            "userId",
            "must not be the caller's own id",
        ));
    }
    require_existing_users(transaction, &[peer_id]).await?;

    let first_user_id = creator_id.min(peer_id);
    let second_user_id = creator_id.max(peer_id);
    let created_id = sqlx::query_scalar!(
        r#"
        INSERT INTO conversations (id, type, first_user_id, second_user_id, created_by, created_at)
        VALUES ($1, 'direct', $2, $3, $4, $5)
        ON CONFLICT (first_user_id, second_user_id) DO NOTHING
        RETURNING id
        "#,
        Uuid::now_v7(),
        first_user_id,
        second_user_id,
        creator_id,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?;

    if let Some(conversation_id) = created_id {
        insert_members(transaction, conversation_id, &[creator_id, peer_id], now).await?;
        return Ok(conversation_id);
    }

    let existing_id = sqlx::query_scalar!(
        "SELECT id FROM conversations WHERE first_user_id = $1 AND second_user_id = $2",
        first_user_id,
        second_user_id,
    )
    .fetch_one(transaction)
    .await?;

    Ok(existing_id)
}

/// Refuses a direct conversation across a block. Blocks do not affect groups.
pub async fn require_peer_not_blocked(
    db: &PgPool,
    membership: &Membership,
    user_id: Uuid,
) -> ApiResult<()> {
    match membership.peer_id {
        Some(peer_id) => require_not_blocked(db, user_id, &[peer_id]).await,
        None => Ok(()),
    }
}
