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
    let is_uploader = media.uploader_id == caller.user_id;
    let Some(parent_id) = media.parent_id else {
        return Ok(is_uploader);
    };

    match media.purpose {
        MediaPurpose::Moment => can_view_moment(db, caller.user_id, parent_id).await,
        MediaPurpose::ProfilePhoto => Ok(true),
        MediaPurpose::GroupPhoto => is_current_member(db, caller.user_id, parent_id).await,
        MediaPurpose::MessageAttachment => can_read_message(db, caller.user_id, parent_id).await,
    }
}
