//! The transaction in which the relationship between two users changes.

use sqlx::PgTransaction;
use uuid::Uuid;

use super::FriendsChanged;
use super::profiles::{Relationship, UserProfile, load_profile};
use crate::error::{ApiError, ApiResult};
use crate::moments::{MomentsChanged, list_mutual_reaction_viewer_ids};
use crate::state::AppState;
use crate::users::queries::lock_users;

/// A transaction that holds both users' row locks, and tells them what changed after it commits.
pub(super) struct RelationshipChange {
    pub transaction: PgTransaction<'static>,
    /// The relationship before the change.
    pub previous: Relationship,
    pub caller_id: Uuid,
    pub user_id: Uuid,
    previous_reaction_viewer_ids: Vec<Uuid>,
}

impl RelationshipChange {
    pub async fn begin(state: &AppState, caller_id: Uuid, user_id: Uuid) -> ApiResult<Self> {
        if user_id == caller_id {
            return Err(ApiError::invalid_field(
                "userId",
                "must not be the caller's own id",
            ));
        }

        let mut transaction = state.db.begin().await?;
        lock_users(&mut *transaction, &[caller_id, user_id]).await?;
        let previous = load_profile(&mut *transaction, caller_id, user_id)
            .await?
            .relationship;
        let previous_reaction_viewer_ids =
            list_mutual_reaction_viewer_ids(&mut *transaction, [caller_id, user_id]).await?;

        Ok(Self {
            transaction,
            previous,
            caller_id,
            user_id,
            previous_reaction_viewer_ids,
        })
    }

    /// Deletes a pending request in either direction.
    pub async fn delete_requests(&mut self) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM friend_requests WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1))",
            self.caller_id,
            self.user_id,
        )
        .execute(&mut *self.transaction)
        .await?;

        Ok(())
    }

    /// Deletes the friendship, and with it both close-list entries.
    pub async fn delete_friendship(&mut self) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM friendships WHERE (user_id, friend_id) IN (($1, $2), ($2, $1))",
            self.caller_id,
            self.user_id,
        )
        .execute(&mut *self.transaction)
        .await?;

        Ok(())
    }

    /// Returns the user's profile as the caller sees it after the change.
    pub async fn commit(mut self, state: &AppState) -> ApiResult<UserProfile> {
        let profile = load_profile(&mut *self.transaction, self.caller_id, self.user_id).await?;
        let user_ids = [self.caller_id, self.user_id];
        let reaction_viewer_ids =
            list_mutual_reaction_viewer_ids(&mut *self.transaction, user_ids).await?;
        self.transaction.commit().await?;

        if profile.relationship == self.previous {
            return Ok(profile);
        }

        state.realtime.emit_to_users(&user_ids, &FriendsChanged {});

        // The friendship also shows their reactions to each other's Moments to mutual friends.
        if [self.previous, profile.relationship].contains(&Relationship::Friend) {
            let mut viewer_ids = self.previous_reaction_viewer_ids;
            viewer_ids.extend(reaction_viewer_ids);
            viewer_ids.extend(user_ids);
            viewer_ids.sort_unstable();
            viewer_ids.dedup();
            state
                .realtime
                .emit_to_users(&viewer_ids, &MomentsChanged {});
        }

        Ok(profile)
    }
}
