use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::feed_keys::{list_feed_keys, merge_friend_timelines};
use super::moment::{Moment, load_moment_page, load_moments};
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
    /// The part of the feed in which to look for added Moments. Without it, none is reported.
    feed_range: Option<FeedRange>,
}

/// Inclusive bounds on `createdAt`. An omitted bound is open.
#[derive(Deserialize, ToSchema)]
pub struct FeedRange {
    since: Option<DateTime<Utc>>,
    until: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentRevalidation {
    /// The current state of the requested Moments that are still visible.
    moments: Vec<Moment>,
    removed_ids: Vec<Uuid>,
    /// Feed Moments within `feedRange` that were not requested, newest first.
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
    let keys = list_feed_keys(&state.db, caller.user_id, &page).await?;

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
        feed_range,
    } = request;
    check_item_count("momentIds", cached_ids.len(), 0..=MAX_REVALIDATED_COUNT)?;

    let mut added_ids = match feed_range {
        Some(range) => list_added_ids(&state.db, caller.user_id, &range, &cached_ids).await?,
        None => Vec::new(),
    };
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

/// Lists the newest uncached Moments in `range`: enough to tell whether they exceed `MAX_ADDED_COUNT`.
async fn list_added_ids(
    db: &PgPool,
    viewer_id: Uuid,
    range: &FeedRange,
    cached_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let cursor = range
        .until
        .map_or_else(Cursor::default, |timestamp| Cursor {
            timestamp,
            id: Uuid::max(),
        });
    let fetch_count = (cached_ids.len() + MAX_ADDED_COUNT + 1) as i64;
    let keys = merge_friend_timelines(db, viewer_id, range.since, &cursor, fetch_count).await?;
    let ids = keys.iter().map(|key| key.id);

    Ok(ids.filter(|id| !cached_ids.contains(id)).collect())
}
