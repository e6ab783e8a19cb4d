//! The rules for creating and changing a group.

use chrono::{DateTime, Utc};
use sqlx::{Postgres, Transaction};
use uuid::Uuid;

use super::group_queries::{self as queries, GroupMember};
use super::membership::{Membership, lock_membership};
use super::types::{ConversationChanged, MemberRole};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::friends::require_not_blocked;
use crate::media::{MediaPurpose, attach_media, discard_media};
use crate::messages::{
    MessageReference, ServerEntry, StoredEntry, SystemEvent, insert_server_entry,
};
use crate::state::AppState;

pub const MAX_MEMBER_COUNT: usize = 256;

/// One member's changes to a locked group, each announced by a system entry.
pub struct GroupChange {
    transaction: Transaction<'static, Postgres>,
    conversation_id: Uuid,
    actor_id: Uuid,
    actor: Membership,
    /// The current members when the lock was taken.
    members: Vec<GroupMember>,
    entries: Vec<StoredEntry>,
    now: DateTime<Utc>,
}

/// Creates a group whose admin is the creator. `member_ids` are distinct other users.
pub async fn create_group(
    state: &AppState,
    creator_id: Uuid,
    name: &str,
    member_ids: &[Uuid],
    photo_ref: Option<Uuid>,
) -> ApiResult<Uuid> {
    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let conversation_id = queries::insert_group(&mut transaction, name, creator_id, now).await?;
    queries::insert_members(&mut transaction, conversation_id, &[creator_id], now).await?;
    queries::grant_admin_role(&mut transaction, conversation_id, creator_id).await?;

    let mut change = GroupChange::lock(transaction, conversation_id, creator_id, now).await?;
    change.insert_members(member_ids).await?;
    change.replace_photo(photo_ref).await?;
    change
        .announce(SystemEvent::GroupCreated, Vec::new())
        .await?;
    change.commit(state).await?;

    Ok(conversation_id)
}

impl GroupChange {
    /// Requires `actor_id` to be a current member of a group.
    pub async fn begin(state: &AppState, conversation_id: Uuid, actor_id: Uuid) -> ApiResult<Self> {
        Self::lock(
            state.db.begin().await?,
            conversation_id,
            actor_id,
            state.now(),
        )
        .await
    }

    pub async fn rename(&mut self, name: &str) -> ApiResult<()> {
        self.actor.require_admin()?;

        if queries::update_name(&mut self.transaction, self.conversation_id, name).await? {
            self.announce(SystemEvent::GroupRenamed, Vec::new()).await?;
        }

        Ok(())
    }

    pub async fn change_photo(&mut self, photo_ref: Option<Uuid>) -> ApiResult<()> {
        self.actor.require_admin()?;
        if queries::get_photo_ref(&mut self.transaction, self.conversation_id).await? == photo_ref {
            return Ok(());
        }

        self.replace_photo(photo_ref).await?;
        self.announce(SystemEvent::PhotoChanged, Vec::new()).await
    }

    /// Ignores users who are members already. `user_ids` has no duplicates.
    pub async fn add_members(&mut self, mut user_ids: Vec<Uuid>) -> ApiResult<()> {
        self.actor.require_admin()?;
        user_ids.retain(|&user_id| self.find_member(user_id).is_none());
        if user_ids.is_empty() {
            return Ok(());
        }

        self.insert_members(&user_ids).await?;
        self.announce(SystemEvent::MembersAdded, user_ids).await
    }

    pub async fn remove_member(&mut self, user_id: Uuid) -> ApiResult<()> {
        self.actor.require_admin()?;
        self.find_member(user_id)
            .ok_or_else(|| ApiError::not_found("member"))?;

        queries::end_membership(
            &mut self.transaction,
            self.conversation_id,
            user_id,
            self.now,
        )
        .await?;
        self.announce(SystemEvent::MemberRemoved, vec![user_id])
            .await
    }

    /// Removes the actor. If no admin remains, the oldest member becomes one.
    pub async fn leave(&mut self) -> ApiResult<()> {
        let actor_id = self.actor_id;
        queries::end_membership(
            &mut self.transaction,
            self.conversation_id,
            actor_id,
            self.now,
        )
        .await?;
        self.announce(SystemEvent::MemberLeft, Vec::new()).await?;

        self.members.retain(|member| member.user_id != actor_id);
        if self
            .members
            .iter()
            .any(|member| member.role == MemberRole::Admin)
        {
            return Ok(());
        }

        match self
            .members
            .iter()
            .min_by_key(|member| member.joined_sequence_number)
        {
            Some(oldest_member) => self.grant_admin_role(oldest_member.user_id).await,
            None => Ok(()),
        }
    }

    pub async fn promote_member(&mut self, user_id: Uuid) -> ApiResult<()> {
        self.actor.require_admin()?;
        let member = self
            .find_member(user_id)
            .ok_or_else(|| ApiError::not_found("member"))?;
        if member.role == MemberRole::Admin {
            return Ok(());
        }

        self.grant_admin_role(user_id).await
    }

    /// Commits, and then notifies everyone who may read the new entries.
    pub async fn commit(self, state: &AppState) -> ApiResult<()> {
        self.transaction.commit().await?;

        for entry in &self.entries {
            entry.emit(state);
        }
        // Only the first entry of a change can be the last one that a member receives.
        if let Some(entry) = self.entries.first() {
            let event = ConversationChanged {
                conversation_id: self.conversation_id,
            };
            state.realtime.emit_to_users(&entry.recipient_ids, &event);
        }

        Ok(())
    }

    async fn lock(
        mut transaction: Transaction<'static, Postgres>,
        conversation_id: Uuid,
        actor_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let actor = lock_membership(&mut transaction, conversation_id, actor_id).await?;
        if actor.peer_id.is_some() {
            return Err(ApiError::new(
                ErrorCode::NotGroup,
                "the conversation is not a group",
            ));
        }
        let members = queries::lock_members(&mut transaction, conversation_id).await?;

        Ok(Self {
            transaction,
            conversation_id,
            actor_id,
            actor,
            members,
            entries: Vec::new(),
            now,
        })
    }

    fn find_member(&self, user_id: Uuid) -> Option<&GroupMember> {
        self.members.iter().find(|member| member.user_id == user_id)
    }

    async fn insert_members(&mut self, user_ids: &[Uuid]) -> ApiResult<()> {
        if self.members.len() + user_ids.len() > MAX_MEMBER_COUNT {
            let message = format!("a group has at most {MAX_MEMBER_COUNT} members");
            return Err(ApiError::new(ErrorCode::GroupFull, message));
        }
        queries::require_existing_users(&mut self.transaction, user_ids).await?;
        require_not_blocked(&mut *self.transaction, self.actor_id, user_ids).await?;

        queries::insert_members(
            &mut self.transaction,
            self.conversation_id,
            user_ids,
            self.now,
        )
        .await?;

        Ok(())
    }

    async fn replace_photo(&mut self, photo_ref: Option<Uuid>) -> ApiResult<()> {
        let transaction = &mut *self.transaction;
        let purpose = MediaPurpose::GroupPhoto;

        discard_media(
            &mut *transaction,
            purpose,
            &[self.conversation_id],
            self.now,
        )
        .await?;
        attach_media(
            transaction,
            self.actor_id,
            purpose,
            self.conversation_id,
            photo_ref.as_slice(),
        )
        .await?;
        queries::update_photo_ref(transaction, self.conversation_id, photo_ref).await?;

        Ok(())
    }

    async fn grant_admin_role(&mut self, user_id: Uuid) -> ApiResult<()> {
        queries::grant_admin_role(&mut self.transaction, self.conversation_id, user_id).await?;
        self.announce(SystemEvent::AdminPromoted, vec![user_id])
            .await
    }

    async fn announce(&mut self, event: SystemEvent, user_ids: Vec<Uuid>) -> ApiResult<()> {
        let entry = insert_server_entry(
            &mut self.transaction,
            self.conversation_id,
            self.actor_id,
            ServerEntry::Reference(MessageReference::System { event, user_ids }),
            self.now,
        )
        .await?;
        self.entries.push(entry);

        Ok(())
    }
}
