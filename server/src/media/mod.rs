//! Uploaded files: validation, storage, access control and cleanup.

mod access;
mod cleanup;
mod download;
mod inspection;
mod profile_photo;
mod purpose;
mod queries;
mod store;
mod upload;
mod upload_form;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

pub use cleanup::delete_unused_media;
pub use download::serve_authorized_media;
pub use profile_photo::replace_profile_photo;
pub use purpose::MediaPurpose;
pub use queries::{attach_media, discard_media, replace_media};
pub use store::MediaStore;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload::upload_media))
        .route_layer(DefaultBodyLimit::max(upload_form::MAX_BODY_BYTES))
        .routes(routes!(download::download_media))
        .routes(routes!(download::download_media_thumbnail))
        .routes(routes!(
            profile_photo::set_profile_photo,
            profile_photo::delete_profile_photo
        ))
}

/// The URL of a file, relative to the API's address.
pub fn get_media_url(media_ref: Uuid) -> String {
    format!("/media/{media_ref}")
}

/// The URL of a file's thumbnail, relative to the API's address.
pub fn get_thumbnail_url(media_ref: Uuid) -> String {
    format!("/media/{media_ref}/thumbnail")
}
