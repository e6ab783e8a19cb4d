use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::status::emit_visibility_change;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

/// Who sees the online state and the last-seen time.
#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "last_seen_visibility", rename_all = "snake_case")]
pub enum LastSeenVisibility {
    Friends,
    Nobody,
}

/// Who finds the user by phone number.
#[derive(Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "phone_visibility", rename_all = "snake_case")]
pub enum PhoneVisibility {
    Everyone,
    Friends,
    Nobody,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrivacySettings {
    last_seen_visibility: LastSeenVisibility,
    phone_visibility: PhoneVisibility,
}

/// An absent setting keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePrivacySettingsRequest {
    last_seen_visibility: Option<LastSeenVisibility>,
    phone_visibility: Option<PhoneVisibility>,
}

#[utoipa::path(
    get, path = "/me/privacy", tag = "presence",
    responses((status = 200, body = PrivacySettings)),
)]
pub async fn get_privacy_settings(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<PrivacySettings>> {
    let settings = sqlx::query_as!(
        PrivacySettings,
        r#"
        SELECT last_seen_visibility AS "last_seen_visibility: _",
            phone_visibility AS "phone_visibility: _"
        FROM users
        WHERE id = $1
        "#,
        caller.user_id,
    )
    .fetch_one(&state.db)
    .await?;

    Ok(Json(settings))
}

#[utoipa::path(
    patch, path = "/me/privacy", tag = "presence",
    request_body = UpdatePrivacySettingsRequest,
    responses((status = 200, body = PrivacySettings)),
)]
pub async fn update_privacy_settings(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<UpdatePrivacySettingsRequest>,
) -> ApiResult<Json<PrivacySettings>> {
    let changes_last_seen = request.last_seen_visibility.is_some();
    let settings = sqlx::query_as!(
        PrivacySettings,
        r#"
        UPDATE users
        SET last_seen_visibility = coalesce($2, last_seen_visibility),
            phone_visibility = coalesce($3, phone_visibility)
        WHERE id = $1
        RETURNING last_seen_visibility AS "last_seen_visibility: _",
            phone_visibility AS "phone_visibility: _"
        "#,
        caller.user_id,
        request.last_seen_visibility as Option<LastSeenVisibility>,
        request.phone_visibility as Option<PhoneVisibility>,
    )
    .fetch_one(&state.db)
    .await?;

    if changes_last_seen {
        emit_visibility_change(&state, caller.user_id).await?;
    }

    Ok(Json(settings))
}
