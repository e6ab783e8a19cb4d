use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::messages::MessageSet;
use crate::realtime::ServerEvent;
use crate::users::UserSummary;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "conversation_type", rename_all = "snake_case")]
pub enum ConversationType {
    Direct,
    Group,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "member_role", rename_all = "snake_case")]
pub enum MemberRole {
    Admin,
    Member,
}

/// Why the caller cannot send to a conversation.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SendRestriction {
    NotMember,
    UserBlocked,
    UserUnavailable,
}

/// A conversation as the calling device sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    pub id: Uuid,
    pub r#type: ConversationType,
    #[schema(required)]
    pub name: Option<String>,
    #[schema(required)]
    pub photo_url: Option<String>,
    /// The other user of a direct conversation.
    #[schema(required)]
    pub peer: Option<UserSummary>,
    pub is_peer_friend: bool,
    pub role: MemberRole,
    /// 0 for a former member.
    pub member_count: i64,
    pub is_muted: bool,
    #[schema(required)]
    pub send_restriction: Option<SendRestriction>,
    pub created_at: DateTime<Utc>,
    /// The list's sort key.
    pub last_activity_at: DateTime<Utc>,
    /// The newest entry of any kind.
    pub last_sequence_number: i64,
    /// The caller's own read marker.
    pub last_read_sequence_number: i64,
    /// At most 100.
    pub unread_count: i64,
    /// Every other member has received the messages up to this one.
    pub delivered_sequence_number: i64,
    /// Every other member has read the messages up to this one.
    pub read_sequence_number: i64,
    /// The last message and its latest edit.
    pub preview: MessageSet,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationMember {
    pub user: UserSummary,
    pub role: MemberRole,
    pub joined_at: DateTime<Utc>,
}

/// The name, photo, members or roles changed, or the recipient's own mute setting.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationChanged {
    pub conversation_id: Uuid,
}

impl ServerEvent for ConversationChanged {
    const NAME: &str = "conversation:changed";
}
