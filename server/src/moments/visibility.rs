//! Checks a Moment's visibility, and finds the users whom a change to it affects.

use std::collections::HashSet;

use sqlx::{PgConnection, PgExecutor, PgTransaction};
use uuid::Uuid;

use super::MomentsChanged;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::queries::lock_users;

pub async fn can_view_moment(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    moment_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM visible_moments WHERE viewer_id = $1 AND id = $2) AS "exists!""#,
        viewer_id,
        moment_id,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn require_visible_moment(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    moment_id: Uuid,
) -> ApiResult<()> {
    if !can_view_moment(executor, viewer_id, moment_id).await? {
        return Err(ApiError::not_found("Moment"));
    }

    Ok(())
}

/// Lists everyone who sees the Moment, its owner included.
pub(super) async fn list_viewer_ids(
    executor: impl PgExecutor<'_>,
    moment_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT viewer_id AS "viewer_id!" FROM visible_moments WHERE id = $1"#,
        moment_id,
    )
    .fetch_all(executor)
    .await
}

/// Lists everyone who sees a reaction of either user to a Moment of the other.
pub async fn list_mutual_reaction_viewer_ids(
    executor: impl PgExecutor<'_>,
    [first_user_id, second_user_id]: [Uuid; 2],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT DISTINCT viewer_id AS "viewer_id!"
           FROM visible_moment_reactions
           WHERE moment_owner_id IN ($1, $2) AND author_id IN ($1, $2) AND author_id <> moment_owner_id"#,
        first_user_id,
        second_user_id,
    )
    .fetch_all(executor)
    .await
}

/// The owner's Moments whose visibility a change can affect.
pub enum VisibilityScope<'a> {
    /// For a change to these Moments themselves.
    Moments(&'a [Uuid]),
    /// For a change that leaves every Moment as it is, such as one to the close list.
    AllMoments,
}

/// A transaction that changes who sees one owner's Moments.
///
/// It holds the owner's row lock, which serializes such changes, and compares who sees what
/// before and after. Exactly the users with a difference are notified, along with the owner.
pub struct VisibilityChange {
    pub transaction: PgTransaction<'static>,
    owner_id: Uuid,
    moment_ids: Vec<Uuid>,
    previous_access: HashSet<ViewerAccess>,
}

#[derive(PartialEq, Eq, Hash)]
struct ViewerAccess {
    viewer_id: Uuid,
    visible_moment_ids: Vec<Uuid>,
}

impl VisibilityChange {
    pub async fn begin(
        state: &AppState,
        owner_id: Uuid,
        scope: VisibilityScope<'_>,
    ) -> ApiResult<Self> {
        let mut transaction = state.db.begin().await?;
        lock_users(&mut *transaction, &[owner_id]).await?;

        let moment_ids = match scope {
            VisibilityScope::Moments(moment_ids) => moment_ids.to_vec(),
            VisibilityScope::AllMoments => {
                list_representative_ids(&mut transaction, owner_id).await?
            }
        };
        let previous_access = list_access(&mut transaction, owner_id, &moment_ids).await?;

        Ok(Self {
            transaction,
            owner_id,
            moment_ids,
            previous_access,
        })
    }

    pub async fn commit(mut self, state: &AppState) -> ApiResult<()> {
        let access = list_access(&mut self.transaction, self.owner_id, &self.moment_ids).await?;
        self.transaction.commit().await?;

        let differences = access.symmetric_difference(&self.previous_access);
        let mut user_ids: Vec<Uuid> = differences.map(|access| access.viewer_id).collect();
        user_ids.push(self.owner_id);
        user_ids.sort_unstable();
        user_ids.dedup();
        state.realtime.emit_to_users(&user_ids, &MomentsChanged {});

        Ok(())
    }
}

/// Moments with the same audience have the same viewers, so one of each represents them all.
async fn list_representative_ids(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT ON (audience, except_user_ids) id FROM moments WHERE owner_id = $1",
        owner_id,
    )
    .fetch_all(connection)
    .await
}

async fn list_access(
    connection: &mut PgConnection,
    owner_id: Uuid,
    moment_ids: &[Uuid],
) -> sqlx::Result<HashSet<ViewerAccess>> {
    let access = sqlx::query_as!(
        ViewerAccess,
        r#"SELECT viewer_id AS "viewer_id!", array_agg(id ORDER BY id) AS "visible_moment_ids!"
           FROM visible_moments
           WHERE owner_id = $1 AND id = ANY($2)
           GROUP BY viewer_id"#,
        owner_id,
        moment_ids,
    )
    .fetch_all(connection)
    .await?;

    Ok(access.into_iter().collect())
}
