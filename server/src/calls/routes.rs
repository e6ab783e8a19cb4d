use axum::extract::State;
use uuid::Uuid;

use super::queries::{get_visible_call, list_visible_calls};
use super::types::Call;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;

/// Lists the calls that the caller made or was invited to, newest first.
#[utoipa::path(
    get, path = "/calls", tag = "calls",
    params(PageQuery),
    responses((status = 200, body = Page<Call>)),
)]
pub async fn list_calls(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Call>>> {
    let call_ids = sqlx::query_scalar!(
        "SELECT call_id FROM call_invitations
         WHERE user_id = $1 AND (started_at, call_id) < ($2, $3)
         ORDER BY started_at DESC, call_id DESC
         LIMIT $4",
        caller.user_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;
    let calls = list_visible_calls(&state, &call_ids, caller.user_id).await?;

    Ok(Json(Page::from_rows(calls, &page, |call| Cursor {
        timestamp: call.started_at,
        id: call.id,
    })))
}

/// Lists the ringing and active calls that the caller may join.
#[utoipa::path(
    get, path = "/calls/live", tag = "calls",
    responses((status = 200, body = Vec<Call>)),
)]
pub async fn list_live_calls(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<Vec<Call>>> {
    let call_ids = sqlx::query_scalar!(
        "SELECT call.id FROM calls call
         JOIN eligible_call_users eligible ON eligible.call_id = call.id
         WHERE call.state <> 'ended' AND eligible.user_id = $1",
        caller.user_id,
    )
    .fetch_all(&state.db)
    .await?;
    // Every device asks on every connection, and the answer is nearly always empty.
    if call_ids.is_empty() {
        return Ok(Json(Vec::new()));
    }

    Ok(Json(
        list_visible_calls(&state, &call_ids, caller.user_id).await?,
    ))
}

/// Returns the call that a chat entry refers to.
#[utoipa::path(
    get, path = "/calls/{callId}", tag = "calls",
    params(("callId" = Uuid, Path)),
    responses((status = 200, body = Call)),
)]
pub async fn get_call(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(call_id): Path<Uuid>,
) -> ApiResult<Json<Call>> {
    Ok(Json(
        get_visible_call(&state, call_id, caller.user_id).await?,
    ))
}
