use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::{get_media_url, get_thumbnail_url};

/// The values of `media_type` that the purpose `moment` accepts.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_type", rename_all = "snake_case")]
enum MomentMediaType {
    Photo,
    Video,
    Gif,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentMedia {
    #[serde(rename = "ref")]
    media_ref: Uuid,
    #[serde(rename = "type")]
    media_type: MomentMediaType,
    content_type: String,
    url: String,
    thumbnail_url: String,
    width: i32,
    height: i32,
    #[schema(required)]
    duration_ms: Option<i32>,
    /// A ThumbHash in base64.
    #[schema(required)]
    placeholder: Option<String>,
}

/// Returns the items of each Moment, in order. The caller has checked their visibility.
pub(super) async fn list_moment_media(
    executor: impl PgExecutor<'_>,
    moment_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<MomentMedia>>> {
    let rows = sqlx::query!(
        r#"SELECT parent_id AS "moment_id!", id, type AS "media_type: MomentMediaType", content_type,
               width AS "width!", height AS "height!", duration_ms, placeholder
           FROM media
           WHERE purpose = 'moment' AND parent_id = ANY($1) AND discarded_at IS NULL
           ORDER BY position"#,
        moment_ids,
    )
    .fetch_all(executor)
    .await?;

    let mut media_by_moment: HashMap<Uuid, Vec<MomentMedia>> = HashMap::new();
    for row in rows {
        media_by_moment
            .entry(row.moment_id)
            .or_default()
            .push(MomentMedia {
                media_ref: row.id,
                media_type: row.media_type,
                content_type: row.content_type,
                url: get_media_url(row.id),
                thumbnail_url: get_thumbnail_url(row.id),
                width: row.width,
                height: row.height,
                duration_ms: row.duration_ms,
                placeholder: row.placeholder,
            });
    }

    Ok(media_by_moment)
}
