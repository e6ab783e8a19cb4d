use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::moment::{Moment, load_moment};
use super::reactions::{MomentReactionKind, NewReaction, add_reaction, delete_reaction};
use super::visibility::require_visible_moment;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentLike {
    user: UserSummary,
    created_at: DateTime<Utc>,
}

#[utoipa::path(
    put,
    path = "/moments/{momentId}/like",
    tag = "moments",
    params(("momentId" = Uuid, Path)),
    responses((status = 200, body = Moment))
)]
pub async fn like_moment(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(moment_id): Path<Uuid>,
) -> ApiResult<Json<Moment>> {
    let like = NewReaction {
        id: Uuid::now_v7(),
        moment_id,
        author_id: caller.user_id,
        kind: MomentReactionKind::Like,
        text: None,
    };
    add_reaction(&state, like).await?;

    Ok(Json(
        load_moment(&state.db, caller.user_id, moment_id).await?,
    ))
}

#[utoipa::path(
    delete,
    path = "/moments/{momentId}/like",
    tag = "moments",
    params(("momentId" = Uuid, Path)),
    responses((status = 200, body = Moment))
)]
pub async fn unlike_moment(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(moment_id): Path<Uuid>,
) -> ApiResult<Json<Moment>> {
    let like_id = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM visible_moment_reactions
           WHERE viewer_id = $1 AND author_id = $1 AND moment_id = $2 AND kind = 'like'"#,
        caller.user_id,
        moment_id,
    )
    .fetch_optional(&state.db)
    .await?;
    if let Some(like_id) = like_id {
        delete_reaction(&state, like_id).await?;
    }

    Ok(Json(
        load_moment(&state.db, caller.user_id, moment_id).await?,
    ))
}

/// Lists the likes that the caller may see, newest first.
#[utoipa::path(
    get,
    path = "/moments/{momentId}/likes",
    tag = "moments",
    params(("momentId" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<MomentLike>))
)]
pub async fn list_moment_likes(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(moment_id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<MomentLike>>> {
    require_visible_moment(&state.db, caller.user_id, moment_id).await?;

    let likes = sqlx::query_as!(
        MomentLike,
        r#"SELECT to_user_summary(author) AS "user!: UserSummary", reaction.created_at AS "created_at!"
           FROM visible_moment_reactions reaction
           JOIN users author ON author.id = reaction.author_id
           WHERE viewer_id = $1 AND moment_id = $2 AND kind = 'like'
               AND (reaction.created_at, author_id) < ($3, $4)
           ORDER BY reaction.created_at DESC, author_id DESC
           LIMIT $5"#,
        caller.user_id,
        moment_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(Page::from_rows(likes, &page, |like| Cursor {
        timestamp: like.created_at,
        id: like.user.id,
    })))
}
