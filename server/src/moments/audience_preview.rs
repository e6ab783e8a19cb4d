use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MAX_SELECTED_MOMENT_COUNT;
use super::audience::{Audience, AudienceSelection};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;
use crate::users::UserSummary;
use crate::users::queries::list_user_summaries;
use crate::validation::check_item_count;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AudiencePreviewRequest {
    /// The caller's Moments that would get the audience. Empty for a new Moment.
    #[schema(max_items = 100)]
    moment_ids: Vec<Uuid>,
    #[serde(flatten)]
    selection: AudienceSelection,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AudiencePreview {
    /// The number of friends who would see the Moments.
    viewer_count: i64,
    /// Those who would see a Moment that they do not see now, by name.
    gained_users: Vec<UserSummary>,
    /// Those who would no longer see a Moment that they see now, by name.
    lost_users: Vec<UserSummary>,
    except_users: Vec<UserSummary>,
    /// The number of friends in the audience whom the Privacy setting excludes.
    hidden_by_privacy_count: i64,
}

/// Reports who would gain and lose access with an audience, and changes nothing.
#[utoipa::path(
    post,
    path = "/moments/audience-preview",
    tag = "moments",
    responses((status = 200, body = AudiencePreview))
)]
pub async fn preview_moment_audience(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<AudiencePreviewRequest>,
) -> ApiResult<Json<AudiencePreview>> {
    check_item_count(
        "momentIds",
        request.moment_ids.len(),
        0..=MAX_SELECTED_MOMENT_COUNT,
    )?;
    let selection = request.selection.normalize()?;

    let preview = sqlx::query!(
        r#"WITH selected AS (
               SELECT id FROM moments WHERE owner_id = $1 AND id = ANY($2)
           ),
           current_viewers AS (
               SELECT viewer_id, count(*) AS moment_count
               FROM visible_moments
               WHERE owner_id = $1 AND id = ANY($2) AND viewer_id <> $1
               GROUP BY viewer_id
           ),
           next_viewers AS (
               SELECT viewer_id FROM list_audience_members($1, $3, $4)
           )
           SELECT ARRAY(SELECT id FROM selected) @> $2 AS "is_owner!",
               (SELECT count(*) FROM next_viewers) AS "viewer_count!",
               (
                   SELECT count(*) FROM friendships
                   WHERE user_id = $1 AND is_in_audience(friend_id, is_close, $3, $4)
               ) AS "audience_size!",
               ARRAY(
                   SELECT viewer_id FROM next_viewers
                   EXCEPT
                   SELECT viewer_id FROM current_viewers WHERE moment_count = (SELECT count(*) FROM selected)
               ) AS "gained_ids!",
               ARRAY(
                   SELECT viewer_id FROM current_viewers EXCEPT SELECT viewer_id FROM next_viewers
               ) AS "lost_ids!""#,
        caller.user_id,
        &request.moment_ids,
        selection.audience as Audience,
        &selection.except_user_ids,
    )
    .fetch_one(&state.db)
    .await?;
    if !preview.is_owner {
        return Err(ApiError::not_found("Moment"));
    }

    Ok(Json(AudiencePreview {
        viewer_count: preview.viewer_count,
        gained_users: list_user_summaries(&state.db, &preview.gained_ids).await?,
        lost_users: list_user_summaries(&state.db, &preview.lost_ids).await?,
        except_users: list_user_summaries(&state.db, &selection.except_user_ids).await?,
        hidden_by_privacy_count: preview.audience_size - preview.viewer_count,
    }))
}
