use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use super::AuthenticatedDevice;
use super::credentials::confirm_password;
use super::password::{hash_password, validate_password};
use super::sessions::{SessionEnd, delete_credential_tokens, end_sessions};
use crate::devices::queries::list_active_device_ids;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const PASSWORD_CHANGE_LIMIT: RateLimit = RateLimit::per_hour("change_password", 20);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    current_password: String,
    /// 8 to 128 characters, with a letter and a digit.
    password: String,
}

/// Sets a new password, and ends every session of the account except the caller's.
#[utoipa::path(put, path = "/me/password", tag = "auth", responses((status = 204)))]
pub async fn change_password(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    let user_id = caller.user_id;
    state.rate_limiter.check(PASSWORD_CHANGE_LIMIT, user_id)?;
    validate_password(&request.password)?;
    let password_hash = hash_password(&request.password).await?;

    let mut transaction = confirm_password(&state, user_id, &request.current_password).await?;
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash,
    )
    .execute(&mut *transaction)
    .await?;
    delete_credential_tokens(&mut transaction, user_id).await?;

    let mut device_ids = list_active_device_ids(&mut *transaction, &[user_id]).await?;
    device_ids.retain(|&device_id| device_id != caller.device_id);
    let mut ended_sessions = Vec::new();
    for device_id in device_ids {
        let reason = SessionEnd::SignOut;
        ended_sessions
            .push(end_sessions(&mut transaction, user_id, Some(device_id), reason).await?);
    }
    transaction.commit().await?;

    for sessions in ended_sessions {
        sessions.disconnect(&state);
    }

    Ok(StatusCode::NO_CONTENT)
}
