use serde::Deserialize;
use utoipa::ToSchema;

pub(super) const MEBIBYTE: usize = 1024 * 1024;
/// The largest video plus room for its encryption overhead.
pub(super) const MAX_FILE_BYTES: usize = 65 * MEBIBYTE;

/// What a file is for. It is fixed at upload, and determines the accepted
/// types, the kind of parent and who may read the file.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_purpose", rename_all = "snake_case")]
pub enum MediaPurpose {
    Moment,
    ProfilePhoto,
    GroupPhoto,
    VerificationSelfie,
    VerificationDocument,
    MessageAttachment,
    StoreLogo,
    ProductPhoto,
}

impl MediaPurpose {
    pub(super) fn get_accepted_types(self) -> &'static [MediaType] {
        match self {
            Self::Moment => &[MediaType::Photo, MediaType::Gif, MediaType::Video],
            Self::ProfilePhoto | Self::GroupPhoto => &[MediaType::Photo],
            Self::VerificationSelfie => &[MediaType::Photo],
            Self::VerificationDocument => &[MediaType::Photo, MediaType::Pdf],
            Self::StoreLogo | Self::ProductPhoto => &[MediaType::Photo],
            Self::MessageAttachment => &[MediaType::Encrypted],
        }
    }

    pub(super) fn requires_thumbnail(self) -> bool {
        matches!(self, Self::Moment | Self::ProductPhoto)
    }

    /// The size limit that applies while the file's type is still unknown.
    pub(super) fn get_max_size_bytes(self) -> usize {
        let accepted_types = self.get_accepted_types().iter().copied();

        accepted_types
            .map(MediaType::get_max_size_bytes)
            .fold(0, usize::max)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "media_type", rename_all = "snake_case")]
pub(super) enum MediaType {
    Photo,
    Gif,
    Video,
    Pdf,
    /// Ciphertext, which the server stores without inspecting it.
    Encrypted,
}

impl MediaType {
    pub(super) fn from_content_type(content_type: &str) -> Option<Self> {
        match content_type {
            "image/jpeg" | "image/png" => Some(Self::Photo),
            "image/gif" => Some(Self::Gif),
            "video/mp4" => Some(Self::Video),
            "application/pdf" => Some(Self::Pdf),
            _ => None,
        }
    }

    pub(super) fn get_max_size_bytes(self) -> usize {
        match self {
            Self::Photo | Self::Pdf => 10 * MEBIBYTE,
            Self::Gif => 15 * MEBIBYTE,
            Self::Video => 64 * MEBIBYTE,
            Self::Encrypted => MAX_FILE_BYTES,
        }
    }
}
