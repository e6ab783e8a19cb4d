//! The membership check that every conversation route and event starts with.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::MemberRole;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// The standing of a current or former member in a conversation.
pub struct Membership {
    pub role: MemberRole,
    pub is_current: bool,
    /// The other user of a direct conversation; `None` in a group.
    pub peer_id: Option<Uuid>,
    /// The newest entry that was stored while the user was a member.
    pub last_sequence_number: i64,
}

impl Membership {
    /// Refuses a former member with `not_member`.
    pub fn require_current(self) -> ApiResult<Self> {
        if !self.is_current {
            return Err(create_not_member_error());
        }

        Ok(self)
    }

    pub fn require_admin(&self) -> ApiResult<()> {
        if self.role != MemberRole::Admin {
            return Err(ApiError::new(
                ErrorCode::AdminRequired,
                "the caller is not a group admin",
            ));
        }

        Ok(())
    }
}

pub fn create_not_member_error() -> ApiError {
    ApiError::new(
        ErrorCode::NotMember,
        "the caller is no longer a member of the conversation",
    )
}

/// Returns `not_found` unless the user is or was a member.
pub async fn get_membership(
    executor: impl PgExecutor<'_>,
    conversation_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Membership> {
    sqlx::query_as!(
        Membership,
        r#"
        SELECT role AS "role!: MemberRole", is_current AS "is_current!", peer_id,
            last_sequence_number AS "last_sequence_number!"
        FROM member_conversations
        WHERE id = $1 AND user_id = $2
        "#,
        conversation_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))
}

pub async fn is_current_member(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    conversation_id: Uuid,
) -> sqlx::Result<bool> {
    let is_current = sqlx::query_scalar!(
        "SELECT is_current FROM conversation_members WHERE conversation_id = $1 AND user_id = $2",
        conversation_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?;

    Ok(is_current == Some(true))
}

/// Locks the conversation until the transaction ends, and requires a current member.
pub async fn lock_membership(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Membership> {
    sqlx::query!(
        "SELECT id FROM conversations WHERE id = $1 FOR NO KEY UPDATE",
        conversation_id
    )
    .fetch_optional(&mut *transaction)
    .await?;

    // A separate statement, whose snapshot includes the changes of the previous lock holder.
    get_membership(transaction, conversation_id, user_id)
        .await?
        .require_current()
}
