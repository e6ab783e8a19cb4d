use std::ops::RangeInclusive;

use axum::body::Body;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{IntoResponse, Response};
use http_range_header::{RangeUnsatisfiableError, parse_range_header};
use uuid::Uuid;

use super::access::get_readable_media;
use super::inspection::THUMBNAIL_CONTENT_TYPE;
use super::queries::{Media, find_media};
use super::store::Rendition;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Path;
use crate::state::AppState;

/// Returns a file, or the byte range that the `Range` header names.
#[utoipa::path(
    get,
    path = "/media/{ref}",
    tag = "media",
    params(("ref" = Uuid, Path)),
    responses(
        (status = 200, content_type = "application/octet-stream"),
        (status = 206, content_type = "application/octet-stream")
    )
)]
pub async fn download_media(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(media_ref): Path<Uuid>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let media = get_readable_media(&state.db, caller, media_ref).await?;

    serve_file(&state, &media, Rendition::Original, &headers).await
}

/// Returns a file's thumbnail, under the same access rule as the file.
#[utoipa::path(
    get,
    path = "/media/{ref}/thumbnail",
    tag = "media",
    params(("ref" = Uuid, Path)),
    responses((status = 200, content_type = "image/jpeg"), (status = 206, content_type = "image/jpeg"))
)]
pub async fn download_media_thumbnail(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(media_ref): Path<Uuid>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let media = get_readable_media(&state.db, caller, media_ref).await?;

    serve_file(&state, &media, Rendition::Thumbnail, &headers).await
}

/// Returns a whole file, for a route that has applied an access rule of its own.
pub async fn serve_authorized_media(state: &AppState, media_ref: Uuid) -> ApiResult<Response> {
    let media = find_media(&state.db, media_ref)
        .await?
        .ok_or_else(|| ApiError::not_found("media"))?;

    serve_file(state, &media, Rendition::Original, &HeaderMap::new()).await
}

async fn serve_file(
    state: &AppState,
    media: &Media,
    rendition: Rendition,
    request_headers: &HeaderMap,
) -> ApiResult<Response> {
    let (content_type, size_bytes) = match rendition {
        Rendition::Original => (media.content_type.as_str(), Some(media.size_bytes)),
        Rendition::Thumbnail => (THUMBNAIL_CONTENT_TYPE, media.thumbnail_size_bytes),
    };
    let size_bytes = size_bytes
        .ok_or_else(|| ApiError::not_found("thumbnail"))?
        .unsigned_abs();

    let Ok(requested_range) = get_requested_range(request_headers, size_bytes) else {
        return Ok(create_unsatisfiable_response(size_bytes));
    };
    let byte_range = requested_range.clone().unwrap_or(0..=size_bytes - 1);
    let stream = state
        .media_store
        .read_range(media.id, rendition, &byte_range)
        .await?;

    let (first_byte, last_byte) = byte_range.into_inner();
    let content_length = (last_byte - first_byte + 1).to_string();
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CONTENT_LENGTH, &content_length),
        (header::ACCEPT_RANGES, "bytes"),
        // Access can be revoked at any time, so no HTTP cache may keep a copy.
        (header::CACHE_CONTROL, "private, no-store"),
    ];
    let response = (headers, Body::from_stream(stream));
    if requested_range.is_none() {
        return Ok(response.into_response());
    }

    let content_range = format!("bytes {first_byte}-{last_byte}/{size_bytes}");

    Ok((
        StatusCode::PARTIAL_CONTENT,
        [(header::CONTENT_RANGE, content_range)],
        response,
    )
        .into_response())
}

/// `None` means the whole file, which is also the answer to a request for several ranges.
fn get_requested_range(
    headers: &HeaderMap,
    size_bytes: u64,
) -> Result<Option<RangeInclusive<u64>>, RangeUnsatisfiableError> {
    let Some(value) = headers.get(header::RANGE) else {
        return Ok(None);
    };
    let ranges = parse_range_header(&String::from_utf8_lossy(value.as_bytes()))?;

    match ranges.validate(size_bytes)?.as_slice() {
        [range] => Ok(Some(range.clone())),
        _ => Ok(None),
    }
}

fn create_unsatisfiable_response(size_bytes: u64) -> Response {
    let message = format!("the Range header is invalid for a file of {size_bytes} bytes");
    let error = ApiError::new(ErrorCode::RangeNotSatisfiable, message);

    (
        [(header::CONTENT_RANGE, format!("bytes */{size_bytes}"))],
        error,
    )
        .into_response()
}
