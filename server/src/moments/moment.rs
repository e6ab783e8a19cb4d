//! A Moment as one viewer receives it, loaded in a fixed number of queries.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::audience::{MomentSharing, list_sharing};
use super::comments::{MomentComment, list_latest_comments};
use super::media_items::{MomentMedia, list_moment_media};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::users::UserSummary;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Moment {
    pub id: Uuid,
    owner: UserSummary,
    #[schema(required)]
    caption: Option<String>,
    created_at: DateTime<Utc>,
    media: Vec<MomentMedia>,
    /// Counts only the likes that the viewer may see.
    like_count: i64,
    /// Counts only the comments that the viewer may see.
    comment_count: i64,
    is_liked: bool,
    /// The two newest comments, oldest first.
    latest_comments: Vec<MomentComment>,
    /// Null unless the viewer is the owner.
    #[schema(required)]
    sharing: Option<MomentSharing>,
}

/// A Moment's position in a list.
pub(super) struct MomentKey {
    pub id: Uuid,
    pub created_at: DateTime<Utc>,
}

/// Loads those of `moment_ids` that the viewer may see, newest first.
pub(super) async fn load_moments(
    db: &PgPool,
    viewer_id: Uuid,
    moment_ids: &[Uuid],
) -> sqlx::Result<Vec<Moment>> {
    let mut connection = db.acquire().await?;
    let mut rows = sqlx::query!(
        r#"SELECT moment.id AS "id!", to_user_summary(owner) AS "owner!: UserSummary", moment.caption,
               moment.created_at AS "created_at!", reactions.like_count AS "like_count!",
               reactions.comment_count AS "comment_count!", reactions.is_liked AS "is_liked!"
           FROM visible_moments moment
           JOIN users owner ON owner.id = moment.owner_id
           CROSS JOIN LATERAL (
               SELECT count(*) FILTER (WHERE kind = 'like') AS like_count,
                   count(*) FILTER (WHERE kind = 'comment') AS comment_count,
                   count(*) FILTER (WHERE kind = 'like' AND author_id = $1) > 0 AS is_liked
               FROM visible_moment_reactions
               WHERE viewer_id = $1 AND moment_id = moment.id
           ) reactions
           WHERE moment.viewer_id = $1 AND moment.id = ANY($2)
           ORDER BY moment.created_at DESC, moment.id DESC"#,
        viewer_id,
        moment_ids,
    )
    .fetch_all(&mut *connection)
    .await?;

    let visible_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let mut media = list_moment_media(&mut *connection, &visible_ids).await?;
    let mut comments = list_latest_comments(&mut connection, viewer_id, &visible_ids).await?;
    let mut sharing = list_sharing(&mut connection, viewer_id, &visible_ids).await?;

    // A Moment has no media only if it was deleted after the first query.
    rows.retain(|row| media.contains_key(&row.id));
    let moments = rows.into_iter().map(|row| Moment {
        id: row.id,
        owner: row.owner,
        caption: row.caption,
        created_at: row.created_at,
        media: media.remove(&row.id).unwrap_or_default(),
        like_count: row.like_count,
        comment_count: row.comment_count,
        is_liked: row.is_liked,
        latest_comments: comments.remove(&row.id).unwrap_or_default(),
        sharing: sharing.remove(&row.id),
    });

    Ok(moments.collect())
}

pub(super) async fn load_moment(
    db: &PgPool,
    viewer_id: Uuid,
    moment_id: Uuid,
) -> ApiResult<Moment> {
    let mut moments = load_moments(db, viewer_id, &[moment_id]).await?;

    moments.pop().ok_or_else(|| ApiError::not_found("Moment"))
}

/// Loads a page, given the keys that a query fetched for it.
pub(super) async fn load_moment_page(
    db: &PgPool,
    viewer_id: Uuid,
    keys: Vec<MomentKey>,
    page: &PageQuery,
) -> sqlx::Result<Page<Moment>> {
    let key_page = Page::from_rows(keys, page, |key| Cursor {
        timestamp: key.created_at,
        id: key.id,
    });
    let moment_ids: Vec<Uuid> = key_page.items.iter().map(|key| key.id).collect();

    Ok(Page {
        items: load_moments(db, viewer_id, &moment_ids).await?,
        next_cursor: key_page.next_cursor,
    })
}
