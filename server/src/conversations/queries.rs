use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::types::{
    Conversation, ConversationMember, ConversationType, MemberRole, SendRestriction,
};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::media::get_media_url;
use crate::messages::load_previews;
use crate::pagination::PageQuery;
use crate::users::UserSummary;

pub async fn list_conversation_ids(
    db: &PgPool,
    user_id: Uuid,
    page: &PageQuery,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"
        SELECT id AS "id!"
        FROM member_conversations
        WHERE user_id = $1 AND (last_message_at, id) < ($2, $3)
        ORDER BY last_message_at DESC, id DESC
        LIMIT $4
        "#,
        user_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(db)
    .await
}

/// Loads, in the order given, those conversations of which the viewer is or was a member.
pub async fn load_conversations(
    db: &PgPool,
    viewer: AuthenticatedDevice,
    conversation_ids: &[Uuid],
) -> sqlx::Result<Vec<Conversation>> {
    let rows = sqlx::query_file!(
        "src/conversations/load_conversations.sql",
        viewer.user_id,
        viewer.device_id,
        conversation_ids,
    )
    .fetch_all(db)
    .await?;

    let last_message_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.last_message_id).collect();
    let mut previews = load_previews(db, viewer, &last_message_ids).await?;

    let conversations = rows.into_iter().map(|row| Conversation {
        id: row.id,
        r#type: row.conversation_type,
        name: row.name,
        photo_url: row.photo_ref.map(get_media_url),
        peer: row.peer,
        is_peer_friend: row.is_peer_friend,
        role: row.role,
        member_count: row.member_count,
        is_muted: row.is_muted,
        send_restriction: row.send_restriction,
        created_at: row.created_at,
        last_activity_at: row.last_activity_at,
        last_sequence_number: row.last_sequence_number,
        last_read_sequence_number: row.last_read_sequence_number,
        unread_count: row.unread_count,
        delivered_sequence_number: row.delivered_sequence_number,
        read_sequence_number: row.read_sequence_number,
        preview: previews.remove(&row.id).unwrap_or_default(),
    });

    Ok(conversations.collect())
}

pub async fn load_conversation(
    db: &PgPool,
    viewer: AuthenticatedDevice,
    conversation_id: Uuid,
) -> ApiResult<Conversation> {
    load_conversations(db, viewer, &[conversation_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("conversation"))
}

pub async fn update_muted(
    db: &PgPool,
    conversation_id: Uuid,
    user_id: Uuid,
    is_muted: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversation_members SET is_muted = $3 WHERE conversation_id = $1 AND user_id = $2",
        conversation_id,
        user_id,
        is_muted,
    )
    .execute(db)
    .await?;

    Ok(())
}

pub async fn list_members(
    db: &PgPool,
    conversation_id: Uuid,
) -> sqlx::Result<Vec<ConversationMember>> {
    sqlx::query_as!(
        ConversationMember,
        r#"
        SELECT to_user_summary(users) AS "user!: UserSummary", member.role AS "role: MemberRole",
            member.joined_at
        FROM conversation_members member
        JOIN users ON users.id = member.user_id
        WHERE member.conversation_id = $1 AND member.is_current
        ORDER BY member.role, users.display_name COLLATE "und-x-icu", users.id
        "#,
        conversation_id,
    )
    .fetch_all(db)
    .await
}

pub async fn list_member_ids(
    executor: impl PgExecutor<'_>,
    conversation_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM conversation_members WHERE conversation_id = $1 AND is_current",
        conversation_id,
    )
    .fetch_all(executor)
    .await
}
