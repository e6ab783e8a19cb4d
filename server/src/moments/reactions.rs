//! What likes and comments have in common: storage, activity entries and events.

use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::visibility::require_visible_moment;
use super::{MomentActivityChanged, MomentReactionsChanged, ReactionPushJob};
use crate::error::ApiResult;
use crate::jobs::enqueue_job;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const REACTION_RATE_LIMIT: RateLimit = RateLimit::per_minute("add_moment_reaction", 120);

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moment_reaction_kind", rename_all = "snake_case")]
pub enum MomentReactionKind {
    Like,
    Comment,
}

pub(super) struct NewReaction {
    pub id: Uuid,
    pub moment_id: Uuid,
    pub author_id: Uuid,
    pub kind: MomentReactionKind,
    pub text: Option<String>,
}

/// A user who sees a reaction.
struct ReactionViewer {
    user_id: Uuid,
    has_activity_entry: bool,
}

/// Does nothing if the id exists, or if the author already likes the Moment.
pub(super) async fn add_reaction(state: &AppState, reaction: NewReaction) -> ApiResult<()> {
    state
        .rate_limiter
        .check(REACTION_RATE_LIMIT, reaction.author_id)?;

    let mut transaction = state.db.begin().await?;
    // The lock keeps the Moment from being deleted between the check and the insertion.
    sqlx::query!(
        "SELECT FROM moments WHERE id = $1 FOR KEY SHARE",
        reaction.moment_id
    )
    .execute(&mut *transaction)
    .await?;
    require_visible_moment(&mut *transaction, reaction.author_id, reaction.moment_id).await?;

    let insertion = sqlx::query!(
        "INSERT INTO moment_reactions (id, moment_id, author_id, kind, text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT DO NOTHING",
        reaction.id,
        reaction.moment_id,
        reaction.author_id,
        reaction.kind as MomentReactionKind,
        reaction.text,
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }

    insert_activity_entries(&mut transaction, reaction.id).await?;
    enqueue_job(
        &mut transaction,
        &ReactionPushJob {
            reaction_id: reaction.id,
        },
    )
    .await?;
    let viewers = list_reaction_viewers(&mut *transaction, reaction.id).await?;
    transaction.commit().await?;
    emit_reaction_change(state, reaction.moment_id, &viewers);

    Ok(())
}

/// The caller has checked who may delete the reaction.
pub async fn delete_reaction(state: &AppState, reaction_id: Uuid) -> ApiResult<()> {
    let viewers = list_reaction_viewers(&state.db, reaction_id).await?;
    let moment_id = sqlx::query_scalar!(
        "DELETE FROM moment_reactions WHERE id = $1 RETURNING moment_id",
        reaction_id
    )
    .fetch_optional(&state.db)
    .await?;
    if let Some(moment_id) = moment_id {
        emit_reaction_change(state, moment_id, &viewers);
    }

    Ok(())
}

/// The owner gets an entry for every reaction, and earlier commenters get one for a comment.
async fn insert_activity_entries(
    connection: &mut PgConnection,
    reaction_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO moment_activities (reaction_id, recipient_id, created_at)
         SELECT reaction.id, reaction.viewer_id, reaction.created_at
         FROM visible_moment_reactions reaction
         WHERE reaction.id = $1
             AND reaction.viewer_id <> reaction.author_id
             AND (
                 reaction.viewer_id = reaction.moment_owner_id
                 OR reaction.kind = 'comment' AND EXISTS (
                     SELECT FROM moment_reactions
                     WHERE moment_id = reaction.moment_id AND kind = 'comment' AND author_id = reaction.viewer_id
                 )
             )",
        reaction_id,
    )
    .execute(connection)
    .await?;

    Ok(())
}

async fn list_reaction_viewers(
    executor: impl PgExecutor<'_>,
    reaction_id: Uuid,
) -> sqlx::Result<Vec<ReactionViewer>> {
    sqlx::query_as!(
        ReactionViewer,
        r#"SELECT viewer_id AS "user_id!",
               viewer_id IN (SELECT recipient_id FROM moment_activities WHERE reaction_id = $1)
                   AS "has_activity_entry!"
           FROM visible_moment_reactions
           WHERE id = $1"#,
        reaction_id,
    )
    .fetch_all(executor)
    .await
}

fn emit_reaction_change(state: &AppState, moment_id: Uuid, viewers: &[ReactionViewer]) {
    let viewer_ids: Vec<Uuid> = viewers.iter().map(|viewer| viewer.user_id).collect();
    state
        .realtime
        .emit_to_users(&viewer_ids, &MomentReactionsChanged { moment_id });

    let recipients = viewers.iter().filter(|viewer| viewer.has_activity_entry);
    let recipient_ids: Vec<Uuid> = recipients.map(|viewer| viewer.user_id).collect();
    state
        .realtime
        .emit_to_users(&recipient_ids, &MomentActivityChanged {});
}
