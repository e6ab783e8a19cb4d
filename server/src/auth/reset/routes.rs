use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::get;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::page::{PAGE_PATH, get_reset_page, submit_reset_page};
use super::{DeliverResetLink, reset_password};
use crate::auth::attempts::RESET_REQUESTS;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::jobs::enqueue_job;
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::state::AppState;
use crate::users::fields::parse_email;

pub const RESET_LIMIT: RateLimit = RateLimit::per_hour("password_reset", 60);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_password_reset))
        .routes(routes!(confirm_password_reset))
        .route(PAGE_PATH, get(get_reset_page).post(submit_reset_page))
}

#[derive(Deserialize, ToSchema)]
struct PasswordResetRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct ConfirmPasswordResetRequest {
    /// From the emailed link.
    pub token: String,
    /// 8 to 128 characters, with a letter and a digit.
    pub password: String,
}

/// Emails a reset link. The response is the same whether or not an account has the address.
#[utoipa::path(post, path = "/auth/reset", tag = "auth", security(()), responses((status = 204)))]
async fn request_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    state.rate_limiter.check(RESET_LIMIT, address)?;
    let email = parse_email("email", &request.email)?;

    let mut transaction = state.db.begin().await?;
    RESET_REQUESTS
        .record_attempt(&mut *transaction, &email, state.now())
        .await?;
    enqueue_job(&mut transaction, &DeliverResetLink { email }).await?;
    transaction.commit().await?;

    Ok(StatusCode::NO_CONTENT)
}

/// Sets a new password, signs out every phone and revokes every desktop.
#[utoipa::path(post, path = "/auth/reset/confirm", tag = "auth", security(()),
    responses((status = 204)))]
async fn confirm_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<ConfirmPasswordResetRequest>,
) -> ApiResult<StatusCode> {
    state.rate_limiter.check(RESET_LIMIT, address)?;
    reset_password(&state, &request.token, &request.password).await?;

    Ok(StatusCode::NO_CONTENT)
}
