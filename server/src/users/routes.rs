use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::fields::parse_display_name;
use super::{Account, UserSummary, queries, search};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::locale::Locale;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account, update_account))
        .routes(routes!(get_user))
        .merge(search::create_router())
}

/// Returns the caller's account.
#[utoipa::path(get, path = "/me", tag = "users", responses((status = 200, body = Account)))]
async fn get_account(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<Account>> {
    Ok(Json(queries::get_account(&state.db, caller.user_id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateAccountRequest {
    /// 1 to 50 characters.
    display_name: Option<String>,
    locale: Option<Locale>,
}

/// Changes the given properties of the caller's account.
#[utoipa::path(patch, path = "/me", tag = "users", responses((status = 200, body = Account)))]
async fn update_account(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<UpdateAccountRequest>,
) -> ApiResult<Json<Account>> {
    let display_name = request
        .display_name
        .as_deref()
        .map(parse_display_name)
        .transpose()?;

    queries::update_account(&state.db, caller.user_id, display_name, request.locale).await?;

    Ok(Json(queries::get_account(&state.db, caller.user_id).await?))
}

/// Returns a user's public details.
#[utoipa::path(get, path = "/users/{userId}", tag = "users", params(("userId" = Uuid, Path)),
    responses((status = 200, body = UserSummary)))]
async fn get_user(
    State(state): State<AppState>,
    _caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<UserSummary>> {
    let user = queries::list_user_summaries(&state.db, &[user_id])
        .await?
        .pop();

    user.map(Json).ok_or_else(|| ApiError::not_found("user"))
}
