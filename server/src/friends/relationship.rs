//! How two users are related, and the transaction in which that changes.

use axum::extract::State;
use serde::Serialize;
use sqlx::{PgExecutor, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::FriendsChanged;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::moments::MomentsChanged;
use crate::state::AppState;
use crate::users::UserSummary;
use crate::users::queries::lock_users;

/// Another user's relationship to the caller.
#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Relationship {
    #[serde(rename = "self")]
    #[sqlx(rename = "self")]
    SameUser,
    None,
    RequestSent,
    RequestReceived,
    Friend,
    /// The caller has blocked the user.
    Blocked,
    /// The user has blocked the caller, or is suspended or deleted.
    Unavailable,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserProfile {
    pub user: UserSummary,
    pub relationship: Relationship,
    /// Whether the user is on the caller's close list.
    pub is_close_friend: bool,
}

#[utoipa::path(
    get,
    path = "/users/{userId}/profile",
    tag = "friends",
    params(("userId" = Uuid, Path)),
    responses((status = 200, body = UserProfile))
)]
pub async fn get_user_profile(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<UserProfile>> {
    Ok(Json(
        load_profile(&state.db, caller.user_id, user_id).await?,
    ))
}

pub(super) async fn load_profile(
    executor: impl PgExecutor<'_>,
    caller_id: Uuid,
    user_id: Uuid,
) -> ApiResult<UserProfile> {
    find_profile(executor, caller_id, user_id)
        .await?
        .ok_or_else(|| ApiError::not_found("user"))
}

pub(super) async fn find_profile(
    executor: impl PgExecutor<'_>,
    caller_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<UserProfile>> {
    sqlx::query_as!(
        UserProfile,
        r#"SELECT to_user_summary(users) AS "user!: UserSummary",
               CASE
                   WHEN users.id = $1 THEN 'self'
                   WHEN friendship.user_id IS NOT NULL THEN 'friend'
                   WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)
                       THEN 'blocked'
                   WHEN is_blocked_between($1, $2) OR NOT users.is_active THEN 'unavailable'
                   WHEN EXISTS (SELECT FROM friend_requests WHERE requester_id = $1 AND addressee_id = $2)
                       THEN 'request_sent'
                   WHEN EXISTS (SELECT FROM friend_requests WHERE requester_id = $2 AND addressee_id = $1)
                       THEN 'request_received'
                   ELSE 'none'
               END AS "relationship!: Relationship",
               coalesce(friendship.is_close, false) AS "is_close_friend!"
           FROM users
           LEFT JOIN friendships friendship ON friendship.user_id = $1 AND friendship.friend_id = $2
           WHERE users.id = $2"#,
        caller_id,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

/// A transaction that holds both users' row locks, and tells them what changed after it commits.
pub(super) struct RelationshipChange {
    pub transaction: PgTransaction<'static>,
    /// The relationship before the change.
    pub previous: Relationship,
    pub caller_id: Uuid,
    pub user_id: Uuid,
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

        Ok(Self {
            transaction,
            previous,
            caller_id,
            user_id,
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
        self.transaction.commit().await?;

        if profile.relationship == self.previous {
            return Ok(profile);
        }

        let user_ids = [self.caller_id, self.user_id];
        state.realtime.emit_to_users(&user_ids, &FriendsChanged {});
        // A friendship affects only what these two see: each other's Moments and reactions.
        if [self.previous, profile.relationship].contains(&Relationship::Friend) {
            state.realtime.emit_to_users(&user_ids, &MomentsChanged {});
        }

        Ok(profile)
    }
}
