//! Selects the Moments of a feed, newest first.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::moment::MomentKey;
use crate::pagination::{Cursor, PageQuery};

/// Keeps a scan that does not fill its page cheaper than the merge that follows it.
const SCANNED_MOMENTS_PER_FRIEND: i64 = 3;

/// The merge's cost grows with the number of friends. The more friends a viewer has, the
/// larger their share of all Moments, and the sooner a scan fills the page.
pub(super) async fn list_feed_keys(
    db: &PgPool,
    viewer_id: Uuid,
    page: &PageQuery,
) -> sqlx::Result<Vec<MomentKey>> {
    let fetch_count = page.get_fetch_count();
    let keys = scan_recent_moments(db, viewer_id, &page.cursor, fetch_count).await?;
    if keys.len() as i64 == fetch_count {
        return Ok(keys);
    }

    merge_friend_timelines(db, viewer_id, None, &page.cursor, fetch_count).await
}

/// Filters a bounded number of everyone's Moments, so a short result may be incomplete.
async fn scan_recent_moments(
    db: &PgPool,
    viewer_id: Uuid,
    cursor: &Cursor,
    fetch_count: i64,
) -> sqlx::Result<Vec<MomentKey>> {
    // The `IN` is a hash lookup that spares most rows the visibility check.
    sqlx::query_as!(
        MomentKey,
        r#"SELECT id, created_at
           FROM (
               SELECT * FROM moments
               WHERE (created_at, id) < ($2, $3)
               ORDER BY created_at DESC, id DESC
               LIMIT $5 * (SELECT count(*) FROM friendships WHERE user_id = $1)
           ) recent
           WHERE owner_id = $1
               OR owner_id IN (SELECT friend_id FROM friendships WHERE user_id = $1) AND EXISTS (
                   SELECT FROM list_audience_members(owner_id, audience, except_user_ids)
                   WHERE viewer_id = $1
               )
           ORDER BY created_at DESC, id DESC
           LIMIT $4"#,
        viewer_id,
        cursor.timestamp,
        cursor.id,
        fetch_count,
        SCANNED_MOMENTS_PER_FRIEND,
    )
    .fetch_all(db)
    .await
}

/// The newest `fetch_count` Moments can only belong to the `fetch_count` friends with the newest
/// Moments. Finding those friends takes one index lookup each, whatever the cursor's depth.
pub(super) async fn merge_friend_timelines(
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
