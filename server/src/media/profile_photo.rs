use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{MediaPurpose, attach_media, discard_media};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct ProfilePhotoRequest {
    /// An upload with the purpose `profile_photo`.
    #[serde(rename = "ref")]
    media_ref: Uuid,
}

#[utoipa::path(put, path = "/me/photo", tag = "media", responses((status = 204)))]
pub async fn set_profile_photo(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<ProfilePhotoRequest>,
) -> ApiResult<StatusCode> {
    replace_profile_photo(&state, caller.user_id, Some(request.media_ref)).await?;

    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(delete, path = "/me/photo", tag = "media", responses((status = 204)))]
pub async fn delete_profile_photo(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<StatusCode> {
    replace_profile_photo(&state, caller.user_id, None).await?;

    Ok(StatusCode::NO_CONTENT)
}

/// `None` removes the photo.
pub async fn replace_profile_photo(
    state: &AppState,
    user_id: Uuid,
    media_ref: Option<Uuid>,
) -> ApiResult<()> {
    let mut transaction = state.db.begin().await?;
    let current_ref = sqlx::query_scalar!(
        "SELECT avatar_ref FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    if current_ref == media_ref {
        return Ok(());
    }

    let purpose = MediaPurpose::ProfilePhoto;
    discard_media(&mut *transaction, purpose, &[user_id], state.now()).await?;
    attach_media(
        &mut transaction,
        user_id,
        purpose,
        user_id,
        media_ref.as_slice(),
    )
    .await?;
    sqlx::query!(
        "UPDATE users SET avatar_ref = $2 WHERE id = $1",
        user_id,
        media_ref
    )
    .execute(&mut *transaction)
    .await?;

    Ok(transaction.commit().await?)
}
