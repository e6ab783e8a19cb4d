use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::moment::{Moment, MomentKey, load_moment, load_moment_page};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct UserMomentFilter {
    /// Lists only what this user sees. Allowed on the caller's own Moments.
    view_as_user_id: Option<Uuid>,
}

#[utoipa::path(
    get,
    path = "/moments/{momentId}",
    tag = "moments",
    params(("momentId" = Uuid, Path)),
    responses((status = 200, body = Moment))
)]
pub async fn get_moment(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(moment_id): Path<Uuid>,
) -> ApiResult<Json<Moment>> {
    Ok(Json(
        load_moment(&state.db, caller.user_id, moment_id).await?,
    ))
}

/// Lists the user's Moments that the caller may see, newest first.
#[utoipa::path(
    get,
    path = "/users/{userId}/moments",
    tag = "moments",
    params(("userId" = Uuid, Path), UserMomentFilter, PageQuery),
    responses((status = 200, body = Page<Moment>))
)]
pub async fn list_user_moments(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(owner_id): Path<Uuid>,
    Query(filter): Query<UserMomentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Moment>>> {
    if filter.view_as_user_id.is_some() && owner_id != caller.user_id {
        let message = "viewAsUserId requires userId to be the caller's own id";
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }

    let keys = sqlx::query_as!(
        MomentKey,
        r#"SELECT id AS "id!", created_at AS "created_at!"
           FROM visible_moments
           WHERE viewer_id = $1 AND owner_id = $2 AND (created_at, id) < ($3, $4)
           ORDER BY created_at DESC, id DESC
           LIMIT $5"#,
        filter.view_as_user_id.unwrap_or(caller.user_id),
        owner_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    // Reactions are always the caller's view: another user's would reveal who their friends are.
    Ok(Json(
        load_moment_page(&state.db, caller.user_id, keys, &page).await?,
    ))
}
