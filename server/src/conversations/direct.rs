//! Conversations between two users.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::group_queries::require_existing_users;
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

    let ids =
        get_or_create_direct_conversations(transaction, &[(creator_id, peer_id)], now).await?;

    Ok(ids[0])
}

/// Returns the conversation id of each `(creator id, peer id)` pair of distinct, existing users.
pub async fn get_or_create_direct_conversations(
    transaction: &mut PgConnection,
    pairs: &[(Uuid, Uuid)],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let (creator_ids, peer_ids): (Vec<Uuid>, Vec<Uuid>) = pairs.iter().copied().unzip();
    let new_ids: Vec<Uuid> = pairs.iter().map(|_| Uuid::now_v7()).collect();

    sqlx::query!(
        r#"
        WITH created AS (
            INSERT INTO conversations (
                id, type, first_user_id, second_user_id, created_by, created_at
            )
            SELECT id, 'direct', least(creator_id, peer_id), greatest(creator_id, peer_id),
                creator_id, $4
            FROM unnest($1::uuid[], $2::uuid[], $3::uuid[]) pair (id, creator_id, peer_id)
            -- Concurrent inserts of one pair wait for each other; a fixed order prevents deadlocks.
            ORDER BY 3, 4
            ON CONFLICT (first_user_id, second_user_id) DO NOTHING
            RETURNING id, first_user_id, second_user_id
        )
        INSERT INTO conversation_members (
            conversation_id, user_id, sequence_ranges, joined_sequence_number, joined_at
        )
        SELECT id, unnest(ARRAY[first_user_id, second_user_id]), '{[1,)}', 1, $4
        FROM created
        "#,
        &new_ids,
        &creator_ids,
        &peer_ids,
        now,
    )
    .execute(&mut *transaction)
    .await?;

    sqlx::query_scalar!(
        r#"
        SELECT (
            SELECT id FROM conversations
            WHERE first_user_id = least(creator_id, peer_id)
              AND second_user_id = greatest(creator_id, peer_id)
        ) AS "id!"
        FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY pair (creator_id, peer_id, index)
        ORDER BY index
        "#,
        &creator_ids,
        &peer_ids,
    )
    .fetch_all(transaction)
    .await
}

/// Refuses a direct conversation across a block. Blocks do not affect groups.
pub async fn require_peer_not_blocked(
    executor: impl PgExecutor<'_>,
    membership: &Membership,
    user_id: Uuid,
) -> ApiResult<()> {
    match membership.peer_id {
        Some(peer_id) => require_not_blocked(executor, user_id, &[peer_id]).await,
        None => Ok(()),
    }
}
