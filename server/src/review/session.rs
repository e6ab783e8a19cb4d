use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;

use super::Reviewer;
use crate::auth::credentials::{SIGNIN_LIMIT, SigninRequest, authenticate_user};
use crate::auth::read_bearer_token;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::rate_limit::ClientAddress;
use crate::secret::{generate_token, hash_secret};
use crate::state::AppState;

/// One working day.
const SESSION_LIFETIME: TimeDelta = TimeDelta::hours(8);

#[derive(Serialize, ToSchema)]
pub struct ReviewerSession {
    /// The bearer token for the routes below `/review`, and for no other.
    token: String,
}

/// Signs a reviewer in to the console for 8 hours.
#[utoipa::path(post, path = "/review/session", tag = "review", security(()),
    responses((status = 201, body = ReviewerSession)))]
pub async fn create_reviewer_session(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SigninRequest>,
) -> ApiResult<(StatusCode, Json<ReviewerSession>)> {
    state.rate_limiter.check(SIGNIN_LIMIT, address)?;
    let mut user = authenticate_user(&state, &request.identifier, &request.password).await?;

    let token = generate_token();
    let insertion = sqlx::query!(
        "INSERT INTO reviewer_sessions (token_hash, user_id, expires_at)
         SELECT $2, user_id, $3 FROM reviewers WHERE user_id = $1",
        user.user_id,
        hash_secret(&token),
        state.now() + SESSION_LIFETIME,
    )
    .execute(&mut *user.transaction)
    .await?;
    user.transaction.commit().await?;

    if insertion.rows_affected() == 0 {
        let message = "the account does not have the reviewer role";
        return Err(ApiError::new(ErrorCode::NotReviewer, message));
    }

    Ok((StatusCode::CREATED, Json(ReviewerSession { token })))
}

/// Ends the caller's console session.
#[utoipa::path(delete, path = "/review/session", tag = "review", responses((status = 204)))]
pub async fn delete_reviewer_session(
    State(state): State<AppState>,
    _reviewer: Reviewer,
    headers: HeaderMap,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM reviewer_sessions WHERE token_hash = $1",
        hash_secret(&read_bearer_token(&headers)?),
    )
    .execute(&state.db)
    .await?;

    Ok(StatusCode::NO_CONTENT)
}
