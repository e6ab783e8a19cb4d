//! Streams the parts of a multipart upload to temporary files.

use anyhow::Context;
use axum::extract::Multipart;
use axum::extract::multipart::{Field, MultipartError};
use axum::http::StatusCode;
use tempfile::{NamedTempFile, TempPath};
use tokio::io::{AsyncWrite, AsyncWriteExt};

use super::purpose::{MAX_FILE_BYTES, MEBIBYTE, MediaPurpose};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::parse_text;

/// The largest file, with room for the other parts and the multipart framing.
pub(super) const MAX_BODY_BYTES: usize = MAX_FILE_BYTES + MEBIBYTE;
const MAX_THUMBNAIL_BYTES: usize = MEBIBYTE / 2;
const MAX_PLACEHOLDER_BYTES: usize = 100;

pub(super) struct UploadForm {
    pub file: ReceivedFile,
    pub thumbnail: Option<ReceivedFile>,
    pub placeholder: Option<String>,
}

/// A temporary file, deleted on drop.
pub(super) struct ReceivedFile {
    pub path: TempPath,
    pub size_bytes: usize,
}

pub(super) async fn receive_form(
    mut multipart: Multipart,
    purpose: MediaPurpose,
) -> ApiResult<UploadForm> {
    let mut file = None;
    let mut thumbnail = None;
    let mut placeholder = None;

    while let Some(field) = multipart.next_field().await? {
        match field.name().unwrap_or_default() {
            "file" if file.is_none() => {
                file = Some(receive_file(field, purpose.get_max_size_bytes()).await?);
            }
            "thumbnail" if thumbnail.is_none() && purpose.requires_thumbnail() => {
                thumbnail = Some(receive_file(field, MAX_THUMBNAIL_BYTES).await?);
            }
            "placeholder" if placeholder.is_none() => {
                placeholder = Some(receive_placeholder(field).await?);
            }
            name => {
                let message = format!("part {name:?} is repeated, or not accepted for {purpose:?}");
                return Err(ApiError::new(ErrorCode::InvalidRequest, message));
            }
        }
    }

    let Some(file) = file.filter(|file| file.size_bytes > 0) else {
        return Err(ApiError::invalid_field(
            "file",
            "must be present and not empty",
        ));
    };
    if thumbnail.is_none() && purpose.requires_thumbnail() {
        let message = format!("is required for purpose {purpose:?}");
        return Err(ApiError::invalid_field("thumbnail", message));
    }

    Ok(UploadForm {
        file,
        thumbnail,
        placeholder,
    })
}

pub(super) fn check_size(part_name: &str, size_bytes: usize, max_bytes: usize) -> ApiResult<()> {
    if size_bytes > max_bytes {
        let message = format!("part {part_name} exceeds {max_bytes} bytes");
        return Err(ApiError::new(ErrorCode::MediaTooLarge, message));
    }

    Ok(())
}

async fn receive_file(field: Field<'_>, max_bytes: usize) -> ApiResult<ReceivedFile> {
    let (file, path) = NamedTempFile::new()
        .context("failed to create a temporary file")?
        .into_parts();
    let size_bytes = copy_field(field, &mut tokio::fs::File::from_std(file), max_bytes).await?;

    Ok(ReceivedFile { path, size_bytes })
}

async fn receive_placeholder(field: Field<'_>) -> ApiResult<String> {
    let mut bytes = Vec::new();
    copy_field(field, &mut bytes, MAX_PLACEHOLDER_BYTES).await?;

    parse_text(
        "placeholder",
        &String::from_utf8_lossy(&bytes),
        1..=MAX_PLACEHOLDER_BYTES,
    )
}

/// Returns the number of bytes copied, and fails as soon as it exceeds `max_bytes`.
async fn copy_field(
    mut field: Field<'_>,
    writer: &mut (impl AsyncWrite + Unpin),
    max_bytes: usize,
) -> ApiResult<usize> {
    let mut size_bytes = 0;

    while let Some(chunk) = field.chunk().await? {
        size_bytes += chunk.len();
        check_size(field.name().unwrap_or_default(), size_bytes, max_bytes)?;
        writer
            .write_all(&chunk)
            .await
            .context("failed to write the upload")?;
    }
    writer.flush().await.context("failed to flush the upload")?;

    Ok(size_bytes)
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        let code = match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::MediaTooLarge,
            _ => ErrorCode::InvalidRequest,
        };

        Self::new(code, error.body_text())
    }
}
