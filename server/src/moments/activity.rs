use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MomentActivityChanged;
use super::media_items::{MomentMedia, list_moment_media};
use super::reactions::MomentReactionKind;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::users::UserSummary;

const MAX_UNREAD_COUNT: i64 = 100;

/// A reaction to the caller's Moment, or a comment that follows the caller's on another.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentActivity {
    /// The id of the like or comment.
    id: Uuid,
    kind: MomentReactionKind,
    actor: UserSummary,
    #[schema(required)]
    text: Option<String>,
    moment_id: Uuid,
    is_own_moment: bool,
    /// The Moment's first item.
    media: MomentMedia,
    created_at: DateTime<Utc>,
    is_read: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadMomentActivity {
    #[schema(maximum = 100)]
    unread_count: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct MarkActivityReadRequest {
    /// The `createdAt` of the newest entry that the user has seen.
    until: DateTime<Utc>,
}

/// Lists the caller's activity, newest first.
#[utoipa::path(
    get,
    path = "/moment-activity",
    tag = "moments",
    params(PageQuery),
    responses((status = 200, body = Page<MomentActivity>))
)]
pub async fn list_moment_activity(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<MomentActivity>>> {
    let rows = sqlx::query!(
        r#"SELECT reaction_id AS id, kind AS "kind!: MomentReactionKind",
               to_user_summary(actor) AS "actor!: UserSummary", text, moment_id AS "moment_id!",
               moment_owner_id = $1 AS "is_own_moment!", activity.created_at, is_read
           FROM moment_activities activity
           JOIN visible_moment_reactions reaction
               ON reaction.id = reaction_id AND viewer_id = recipient_id
           JOIN users actor ON actor.id = reaction.author_id
           WHERE recipient_id = $1 AND (activity.created_at, reaction_id) < ($2, $3)
           ORDER BY activity.created_at DESC, reaction_id DESC
           LIMIT $4"#,
        caller.user_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;
    let Page {
        items: rows,
        next_cursor,
    } = Page::from_rows(rows, &page, |row| Cursor {
        timestamp: row.created_at,
        id: row.id,
    });

    let moment_ids: Vec<Uuid> = rows.iter().map(|row| row.moment_id).collect();
    let media_by_moment = list_moment_media(&state.db, &moment_ids).await?;
    let entries = rows.into_iter().filter_map(|row| {
        Some(MomentActivity {
            id: row.id,
            kind: row.kind,
            actor: row.actor,
            text: row.text,
            moment_id: row.moment_id,
            is_own_moment: row.is_own_moment,
            // Absent only if the Moment was deleted after the first query.
            media: media_by_moment.get(&row.moment_id)?.first()?.clone(),
            created_at: row.created_at,
            is_read: row.is_read,
        })
    });

    Ok(Json(Page {
        items: entries.collect(),
        next_cursor,
    }))
}

#[utoipa::path(
    get,
    path = "/moment-activity/unread-count",
    tag = "moments",
    responses((status = 200, body = UnreadMomentActivity))
)]
pub async fn count_unread_moment_activity(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<UnreadMomentActivity>> {
    let unread = sqlx::query_as!(
        UnreadMomentActivity,
        r#"SELECT count(*) AS "unread_count!"
           FROM (
               SELECT FROM moment_activities
               JOIN visible_moment_reactions reaction
                   ON reaction.id = reaction_id AND viewer_id = recipient_id
               WHERE recipient_id = $1 AND NOT is_read
               LIMIT $2
           ) unread"#,
        caller.user_id,
        MAX_UNREAD_COUNT,
    )
    .fetch_one(&state.db)
    .await?;

    Ok(Json(unread))
}

#[utoipa::path(post, path = "/moment-activity/read", tag = "moments", responses((status = 204)))]
pub async fn mark_moment_activity_read(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<MarkActivityReadRequest>,
) -> ApiResult<StatusCode> {
    let update = sqlx::query!(
        "UPDATE moment_activities SET is_read = true
         WHERE recipient_id = $1 AND NOT is_read AND created_at <= $2",
        caller.user_id,
        request.until,
    )
    .execute(&state.db)
    .await?;
    if update.rows_affected() > 0 {
        state
            .realtime
            .emit_to_users(&[caller.user_id], &MomentActivityChanged {});
    }

    Ok(StatusCode::NO_CONTENT)
}
