//! Who may read a file. The rule is evaluated on every request.

use sqlx::PgPool;
use uuid::Uuid;

use super::MediaPurpose;
use super::queries::{self, Media};
use crate::auth::AuthenticatedDevice;
use crate::conversations::is_current_member;
use crate::error::{ApiError, ApiResult};
use crate::messages::can_read_message;
use crate::moments::can_view_moment;
use crate::stores::{can_view_product, can_view_store};

pub(super) async fn get_readable_media(
    db: &PgPool,
    caller: AuthenticatedDevice,
    media_ref: Uuid,
) -> ApiResult<Media> {
    match queries::find_media(db, media_ref).await? {
        Some(media) if can_read_media(db, caller, &media).await? => Ok(media),
        _ => Err(ApiError::not_found("media")),
    }
}

async fn can_read_media(
    db: &PgPool,
    caller: AuthenticatedDevice,
    media: &Media,
) -> sqlx::Result<bool> {
    let user_id = caller.user_id;

    match (media.purpose, media.parent_id) {
        // Not even their uploader reads these. Reviewers do, through a route that records it.
        (MediaPurpose::VerificationSelfie | MediaPurpose::VerificationDocument, _) => Ok(false),
        (_, None) => Ok(media.uploader_id == user_id),
        (MediaPurpose::Moment, Some(id)) => can_view_moment(db, user_id, id).await,
        (MediaPurpose::ProfilePhoto, Some(_)) => Ok(true),
        (MediaPurpose::GroupPhoto, Some(id)) => is_current_member(db, user_id, id).await,
        (MediaPurpose::MessageAttachment, Some(id)) => can_read_message(db, user_id, id).await,
        (MediaPurpose::StoreLogo | MediaPurpose::ProductPhoto, _)
            if media.uploader_id == user_id =>
        {
            Ok(true)
        }
        (MediaPurpose::StoreLogo, Some(id)) => can_view_store(db, id).await,
        (MediaPurpose::ProductPhoto, Some(id)) => can_view_product(db, user_id, id).await,
    }
}
