use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::inspection::MediaProperties;
use super::purpose::{MediaPurpose, MediaType};
use super::upload_form::UploadForm;
use crate::error::{ApiError, ApiResult, ErrorCode, ErrorDetails};

pub(super) struct Media {
    pub id: Uuid,
    pub uploader_id: Uuid,
    pub purpose: MediaPurpose,
    pub parent_id: Option<Uuid>,
    pub content_type: String,
    pub size_bytes: i64,
    pub thumbnail_size_bytes: Option<i64>,
}

pub(super) async fn insert_media(
    db: &PgPool,
    uploader_id: Uuid,
    purpose: MediaPurpose,
    form: &UploadForm,
    properties: &MediaProperties,
    now: DateTime<Utc>,
) -> anyhow::Result<Uuid> {
    let thumbnail_size_bytes = form
        .thumbnail
        .as_ref()
        .map(|file| i64::try_from(file.size_bytes));

    sqlx::query_scalar!(
        "INSERT INTO media (
             id, uploader_id, purpose, type, content_type, size_bytes, thumbnail_size_bytes,
             width, height, duration_ms, placeholder, created_at
         )
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         RETURNING id",
        uploader_id,
        purpose as MediaPurpose,
        properties.media_type as MediaType,
        properties.content_type,
        i64::try_from(form.file.size_bytes)?,
        thumbnail_size_bytes.transpose()?,
        properties.dimensions.map(|dimensions| dimensions.width),
        properties.dimensions.map(|dimensions| dimensions.height),
        properties.duration_ms,
        form.placeholder,
        now,
    )
    .fetch_one(db)
    .await
    .context("failed to insert the media row")
}

pub(super) async fn find_media(db: &PgPool, media_ref: Uuid) -> sqlx::Result<Option<Media>> {
    sqlx::query_as!(
        Media,
        r#"SELECT id, uploader_id, purpose AS "purpose: MediaPurpose", parent_id, content_type,
               size_bytes, thumbnail_size_bytes
           FROM media
           WHERE id = $1 AND discarded_at IS NULL"#,
        media_ref,
    )
    .fetch_optional(db)
    .await
}

/// Attaches the uploader's unattached files to `parent_id`, in the order of `media_refs`.
///
/// Call it in a transaction: on failure, the available files have been attached already.
pub async fn attach_media(
    connection: &mut PgConnection,
    uploader_id: Uuid,
    purpose: MediaPurpose,
    parent_id: Uuid,
    media_refs: &[Uuid],
) -> ApiResult<()> {
    let attached_refs = sqlx::query_scalar!(
        "UPDATE media SET parent_id = $3, position = array_position($4, id) - 1
         WHERE id = ANY($4) AND uploader_id = $1 AND purpose = $2
             AND parent_id IS NULL AND discarded_at IS NULL
         RETURNING id",
        uploader_id,
        purpose as MediaPurpose,
        parent_id,
        media_refs,
    )
    .fetch_all(connection)
    .await?;

    let mut unavailable_refs = media_refs.to_vec();
    unavailable_refs.retain(|media_ref| !attached_refs.contains(media_ref));
    if unavailable_refs.is_empty() {
        return Ok(());
    }

    let message = format!("details.mediaRefs are not the caller's unattached {purpose:?} uploads");
    let details = ErrorDetails {
        media_refs: Some(unavailable_refs),
        ..ErrorDetails::default()
    };

    Err(ApiError::new(ErrorCode::MediaUnavailable, message).with_details(details))
}

/// Makes the files of `parent_ids` unreadable at once. A periodic job deletes them.
pub async fn discard_media(
    executor: impl PgExecutor<'_>,
    purpose: MediaPurpose,
    parent_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE media SET discarded_at = $3
         WHERE purpose = $1 AND parent_id = ANY($2) AND discarded_at IS NULL",
        purpose as MediaPurpose,
        parent_ids,
        now,
    )
    .execute(executor)
    .await?;

    Ok(())
}

/// Makes `media_refs` the files of `parent_id`: attaches the new ones and discards the omitted.
/// Call it in a transaction that has locked the parent.
pub async fn replace_media(
    connection: &mut PgConnection,
    uploader_id: Uuid,
    purpose: MediaPurpose,
    parent_id: Uuid,
    media_refs: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    // Detaching the files that stay lets `attach_media` give them their new positions.
    sqlx::query!(
        "UPDATE media
         SET parent_id = CASE WHEN id <> ALL($3) THEN parent_id END,
             discarded_at = CASE WHEN id <> ALL($3) THEN $4::timestamptz END
         WHERE purpose = $1 AND parent_id = $2 AND discarded_at IS NULL",
        purpose as MediaPurpose,
        parent_id,
        media_refs,
        now,
    )
    .execute(&mut *connection)
    .await?;

    attach_media(connection, uploader_id, purpose, parent_id, media_refs).await
}
