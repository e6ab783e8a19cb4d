use anyhow::Context;
use axum::extract::multipart::MultipartRejection;
use axum::extract::{Multipart, State};
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::inspection::inspect_upload;
use super::store::Rendition;
use super::upload_form::receive_form;
use super::{MediaPurpose, get_media_url, queries};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Query};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const UPLOAD_RATE_LIMIT: RateLimit = RateLimit::per_hour("upload_media", 600);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UploadQuery {
    purpose: MediaPurpose,
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the multipart body, which is streamed and not deserialized"
)]
struct MediaUpload {
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
    /// A JPEG. Required for the purpose `moment`, and refused for the others.
    #[schema(value_type = Option<String>, format = Binary, nullable = false)]
    thumbnail: Option<Vec<u8>>,
    /// A ThumbHash in base64.
    #[schema(max_length = 100, nullable = false)]
    placeholder: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct UploadedMedia {
    #[serde(rename = "ref")]
    media_ref: Uuid,
    url: String,
}

/// Stores a file, which is deleted unless it is attached within 24 hours.
#[utoipa::path(
    post,
    path = "/media",
    tag = "media",
    params(UploadQuery),
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = 201, body = UploadedMedia))
)]
pub async fn upload_media(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(UploadQuery { purpose }): Query<UploadQuery>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<(StatusCode, Json<UploadedMedia>)> {
    state
        .rate_limiter
        .check(UPLOAD_RATE_LIMIT, caller.user_id)?;

    let multipart = multipart
        .map_err(|rejection| ApiError::new(ErrorCode::InvalidRequest, rejection.body_text()))?;
    let form = receive_form(multipart, purpose).await?;
    let inspection = tokio::task::spawn_blocking(move || {
        inspect_upload(&form, purpose.get_accepted_types()).map(|properties| (form, properties))
    });
    let (form, properties) = inspection
        .await
        .context("the upload inspection panicked")??;

    // The row comes first, so that the cleanup job also finds the files of an interrupted upload.
    let media_ref = queries::insert_media(
        &state.db,
        caller.user_id,
        purpose,
        &form,
        &properties,
        state.now(),
    )
    .await?;
    let store = &state.media_store;
    store
        .write_file(media_ref, Rendition::Original, &form.file.path)
        .await?;
    if let Some(thumbnail) = &form.thumbnail {
        store
            .write_file(media_ref, Rendition::Thumbnail, &thumbnail.path)
            .await?;
    }

    let url = get_media_url(media_ref);

    Ok((StatusCode::CREATED, Json(UploadedMedia { media_ref, url })))
}
