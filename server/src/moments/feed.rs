use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::moment::{Moment, MomentKey, load_moment_page, load_moments};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::validation::check_item_count;

const MAX_REVALIDATED_COUNT: usize = 300;
const MAX_ADDED_COUNT: usize = 100;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentRevalidationRequest {
    /// The Moments that the device holds.
    #[schema(max_items = 300)]
    moment_ids: Vec<Uuid>,
    /// The `createdAt` of the oldest cached feed Moment. Omit it if no older page exists.
    feed_since: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentRevalidation {
    /// The current state of the requested Moments that are still visible.
    moments: Vec<Moment>,
    removed_ids: Vec<Uuid>,
    /// Feed Moments since `feedSince` that were not requested, newest first.
    added_moments: Vec<Moment>,
    /// Whether more Moments were added than `addedMoments` holds.
    is_feed_truncated: bool,
}

/// Lists the caller's Moments and those that friends share with the caller, newest first.
#[utoipa::path(
    get,
    path = "/moments",
    tag = "moments",
    params(PageQuery),
    responses((status = 200, body = Page<Moment>))
)]
pub async fn list_feed(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Moment>>> {
    let keys = list_feed_keys(
        &state.db,
        caller.user_id,
        None,
        &page.cursor,
        page.get_fetch_count(),
    )
    .await?;

    Ok(Json(
        load_moment_page(&state.db, caller.user_id, keys, &page).await?,
    ))
}

/// Brings a device's cached Moments up to date in one request.
#[utoipa::path(
    post,
    path = "/moments/revalidate",
    tag = "moments",
    responses((status = 200, body = MomentRevalidation))
)]
pub async fn revalidate_moments(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<MomentRevalidationRequest>,
) -> ApiResult<Json<MomentRevalidation>> {
    let MomentRevalidationRequest {
        moment_ids: cached_ids,
        feed_since,
    } = request;
    check_item_count("momentIds", cached_ids.len(), 0..=MAX_REVALIDATED_COUNT)?;

    let fetch_count = (cached_ids.len() + MAX_ADDED_COUNT + 1) as i64;
    let keys = list_feed_keys(
        &state.db,
        caller.user_id,
        feed_since,
        &Cursor::default(),
        fetch_count,
    )
    .await?;
    let mut added_ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    added_ids.retain(|id| !cached_ids.contains(id));
    let is_feed_truncated = added_ids.len() > MAX_ADDED_COUNT;
    added_ids.truncate(MAX_ADDED_COUNT);

    let moment_ids = [cached_ids.as_slice(), &added_ids].concat();
    let (added_moments, moments): (Vec<Moment>, Vec<Moment>) =
        load_moments(&state.db, caller.user_id, &moment_ids)
            .await?
            .into_iter()
            .partition(|moment| added_ids.contains(&moment.id));
    let mut removed_ids = cached_ids;
    removed_ids.retain(|&id| moments.iter().all(|moment| moment.id != id));

    Ok(Json(MomentRevalidation {
        moments,
        removed_ids,
        added_moments,
        is_feed_truncated,
    }))
}

/// The newest `fetch_count` Moments can only belong to the `fetch_count` friends with the newest
/// Moments. Finding those friends takes one index lookup each, whatever the cursor's depth.
async fn list_feed_keys(
    db: &PgPool,
    viewer_id: Uuid,
    since: Option<DateTime<Utc>>,
    cursor: &Cursor,
    fetch_count: i64,
) -> sqlx::Result<Vec<MomentKey>> {
    sqlx::query_as!(
        MomentKey,
        r#"WITH moments_in_range AS NOT MATERIALIZED (
               SELECT * FROM moments
               WHERE created_at >= coalesce($2::timestamptz, '-infinity') AND (created_at, id) < ($3, $4)
           ),
           recent_friends AS (
               SELECT friend.*
               FROM permitted_friends friend
               CROSS JOIN LATERAL (
                   SELECT id, created_at FROM moments_in_range
                   WHERE owner_id = friend.owner_id
                       AND is_in_audience($1, friend.is_close, audience, except_user_ids)
                   ORDER BY created_at DESC, id DESC
                   LIMIT 1
               ) newest
               WHERE friend.viewer_id = $1
               ORDER BY newest.created_at DESC, newest.id DESC
               LIMIT $5
           )
           SELECT moment.id AS "id!", moment.created_at AS "created_at!"
           FROM recent_friends friend
           CROSS JOIN LATERAL (
               SELECT id, created_at FROM moments_in_range
               WHERE owner_id = friend.owner_id
                   AND is_in_audience($1, friend.is_close, audience, except_user_ids)
               ORDER BY created_at DESC, id DESC
               LIMIT $5
           ) moment
           UNION ALL (
               SELECT id, created_at FROM moments_in_range
               WHERE owner_id = $1
               ORDER BY created_at DESC, id DESC
               LIMIT $5
           )
           ORDER BY "created_at!" DESC, "id!" DESC
           LIMIT $5"#,
        viewer_id,
        since,
        cursor.timestamp,
        cursor.id,
        fetch_count,
    )
    .fetch_all(db)
    .await
}
