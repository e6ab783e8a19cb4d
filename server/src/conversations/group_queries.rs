//! Writes to a conversation and its members. The caller holds the conversation's lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::MemberRole;
use crate::error::{ApiError, ApiResult};

pub struct GroupMember {
    pub user_id: Uuid,
    pub role: MemberRole,
    pub joined_sequence_number: i64,
}

/// Returns `not_found` unless every id is a user's. `user_ids` has no duplicates.
pub async fn require_existing_users(
    transaction: &mut PgConnection,
    user_ids: &[Uuid],
) -> ApiResult<()> {
    let existing_ids = sqlx::query_scalar!("SELECT id FROM users WHERE id = ANY ($1)", user_ids)
        .fetch_all(transaction)
        .await?;

    if existing_ids.len() != user_ids.len() {
        return Err(ApiError::not_found("user"));
    }

    Ok(())
}

pub async fn insert_group(
    transaction: &mut PgConnection,
    name: &str,
    creator_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        r#"
        INSERT INTO conversations (id, type, name, created_by, created_at)
        VALUES ($1, 'group', $2, $3, $4)
        RETURNING id
        "#,
        Uuid::now_v7(),
        name,
        creator_id,
        now,
    )
    .fetch_one(transaction)
    .await
}

/// Locks in user id order, as marker updates do, so that the two cannot deadlock.
pub async fn lock_members(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
) -> sqlx::Result<Vec<GroupMember>> {
    sqlx::query_as!(
        GroupMember,
        r#"
        WITH locked AS MATERIALIZED (
            SELECT user_id, role, joined_sequence_number, is_current
            FROM conversation_members
            WHERE conversation_id = $1
            ORDER BY user_id
            FOR NO KEY UPDATE
        )
        SELECT user_id AS "user_id!", role AS "role!: MemberRole",
            joined_sequence_number AS "joined_sequence_number!"
        FROM locked
        WHERE is_current
        "#,
        conversation_id,
    )
    .fetch_all(transaction)
    .await
}

/// Starts a period of membership at the conversation's next entry. The markers start just below
/// it, so that a new member does not lower the status of earlier messages.
pub async fn insert_members(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    user_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        INSERT INTO conversation_members AS member (
            conversation_id, user_id, sequence_ranges, joined_sequence_number, joined_at,
            delivered_sequence_number, read_sequence_number
        )
        SELECT id, user_id, int8multirange(int8range(last_sequence_number + 1, NULL)),
            last_sequence_number + 1, $3, last_sequence_number, last_sequence_number
        FROM conversations, unnest($2::uuid[]) user_id
        WHERE id = $1
        ON CONFLICT (conversation_id, user_id) DO UPDATE
        SET sequence_ranges = member.sequence_ranges + excluded.sequence_ranges,
            joined_sequence_number = excluded.joined_sequence_number,
            joined_at = excluded.joined_at,
            delivered_sequence_number = excluded.delivered_sequence_number,
            read_sequence_number = excluded.read_sequence_number,
            left_at = NULL,
            name_when_left = NULL
        "#,
        conversation_id,
        user_ids,
        now,
    )
    .execute(transaction)
    .await?;

    Ok(())
}

/// Ends the membership after the conversation's next entry, which announces the change.
pub async fn end_membership(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"
        UPDATE conversation_members
        SET sequence_ranges = sequence_ranges
                * int8multirange(int8range(NULL, conversation.last_sequence_number + 1, '(]')),
            left_at = $3,
            name_when_left = conversation.name,
            role = 'member'
        FROM conversations conversation
        WHERE conversation.id = $1 AND conversation_id = $1 AND user_id = $2
        "#,
        conversation_id,
        user_id,
        now,
    )
    .execute(transaction)
    .await?;

    Ok(())
}

pub async fn grant_admin_role(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversation_members SET role = 'admin' WHERE conversation_id = $1 AND user_id = $2",
        conversation_id,
        user_id,
    )
    .execute(transaction)
    .await?;

    Ok(())
}

/// Returns whether the name changed.
pub async fn update_name(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    name: &str,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE conversations SET name = $2 WHERE id = $1 AND name <> $2",
        conversation_id,
        name,
    )
    .execute(transaction)
    .await?;

    Ok(result.rows_affected() > 0)
}

pub async fn update_photo_ref(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    photo_ref: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversations SET photo_ref = $2 WHERE id = $1",
        conversation_id,
        photo_ref,
    )
    .execute(transaction)
    .await?;

    Ok(())
}

pub async fn get_photo_ref(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT photo_ref FROM conversations WHERE id = $1",
        conversation_id
    )
    .fetch_one(transaction)
    .await
}
