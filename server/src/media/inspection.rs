//! Reads an upload's type, dimensions and duration from its content, and enforces their limits.
//! Every function here blocks on file I/O.

use std::fmt::Display;
use std::path::Path;

use anyhow::Context;
use nom_exif::{EntryValue, ExifTag, TrackInfoTag};

use super::purpose::MediaType;
use super::upload_form::{UploadForm, check_size};
use crate::error::{ApiError, ApiResult, ErrorCode};

pub(super) const THUMBNAIL_CONTENT_TYPE: &str = "image/jpeg";
const ENCRYPTED_CONTENT_TYPE: &str = "application/octet-stream";
const MAX_EDGE_PX: i32 = 16_384;
const MAX_THUMBNAIL_EDGE_PX: i32 = 1_280;
const MAX_PIXEL_COUNT: i32 = 25_000_000;
/// 60 seconds, plus the few frames by which a camera overruns its recording limit.
const MAX_VIDEO_DURATION_MS: i32 = 60_500;
/// The EXIF orientations that include a rotation by 90 degrees.
const TRANSPOSING_ORIENTATIONS: [i64; 4] = [5, 6, 7, 8];

pub(super) struct MediaProperties {
    pub media_type: MediaType,
    pub content_type: &'static str,
    pub dimensions: Option<Dimensions>,
    pub duration_ms: Option<i32>,
}

/// The size in pixels as displayed, after any rotation.
#[derive(Clone, Copy)]
pub(super) struct Dimensions {
    pub width: i32,
    pub height: i32,
}

impl Dimensions {
    fn new(width: usize, height: usize, max_edge_px: i32) -> ApiResult<Self> {
        if width == 0 || height == 0 {
            return Err(create_unreadable_error("its width or height is 0"));
        }

        match (i32::try_from(width), i32::try_from(height)) {
            (Ok(width), Ok(height))
                if width.max(height) <= max_edge_px && width * height <= MAX_PIXEL_COUNT =>
            {
                Ok(Self { width, height })
            }
            _ => Err(ApiError::new(
                ErrorCode::MediaDimensionsTooLarge,
                format!(
                    "{width}x{height} exceeds {max_edge_px} px per edge or {MAX_PIXEL_COUNT} pixels"
                ),
            )),
        }
    }

    fn is_portrait(self) -> bool {
        self.height > self.width
    }

    fn transpose(self) -> Self {
        Self {
            width: self.height,
            height: self.width,
        }
    }
}

pub(super) fn inspect_upload(
    form: &UploadForm,
    accepted_types: &[MediaType],
) -> ApiResult<MediaProperties> {
    let path = &form.file.path;
    let (media_type, content_type) = match accepted_types {
        [MediaType::Encrypted] => (MediaType::Encrypted, ENCRYPTED_CONTENT_TYPE),
        _ => detect_type(path, accepted_types)?,
    };
    check_size(
        "file",
        form.file.size_bytes,
        media_type.get_max_size_bytes(),
    )?;

    let thumbnail = form.thumbnail.as_ref();
    let thumbnail_dimensions = thumbnail
        .map(|file| inspect_thumbnail(&file.path))
        .transpose()?;
    let (dimensions, duration_ms) = match media_type {
        MediaType::Photo | MediaType::Gif => (Some(inspect_image(path, MAX_EDGE_PX)?), None),
        MediaType::Video => {
            let (dimensions, duration_ms) = inspect_video(path, thumbnail_dimensions)?;
            (Some(dimensions), Some(duration_ms))
        }
        MediaType::Pdf | MediaType::Encrypted => (None, None),
    };

    Ok(MediaProperties {
        media_type,
        content_type,
        dimensions,
        duration_ms,
    })
}

fn detect_type(path: &Path, accepted_types: &[MediaType]) -> ApiResult<(MediaType, &'static str)> {
    let detected_type = infer::get_from_path(path).context("failed to read the upload")?;
    let content_type = detected_type.map_or("unknown", |file_type| file_type.mime_type());

    match MediaType::from_content_type(content_type) {
        Some(media_type) if accepted_types.contains(&media_type) => Ok((media_type, content_type)),
        _ => Err(ApiError::new(
            ErrorCode::MediaTypeUnsupported,
            format!("content type {content_type} is not one of {accepted_types:?}"),
        )),
    }
}

fn inspect_thumbnail(path: &Path) -> ApiResult<Dimensions> {
    let (_, content_type) = detect_type(path, &[MediaType::Photo])?;
    if content_type != THUMBNAIL_CONTENT_TYPE {
        return Err(ApiError::new(
            ErrorCode::MediaTypeUnsupported,
            format!("thumbnail is {content_type}, expected {THUMBNAIL_CONTENT_TYPE}"),
        ));
    }

    inspect_image(path, MAX_THUMBNAIL_EDGE_PX)
}

fn inspect_image(path: &Path, max_edge_px: i32) -> ApiResult<Dimensions> {
    let size = imagesize::size(path).map_err(create_unreadable_error)?;
    let dimensions = Dimensions::new(size.width, size.height, max_edge_px)?;

    let exif = match nom_exif::read_exif(path) {
        Ok(exif) => exif,
        Err(nom_exif::Error::ExifNotFound | nom_exif::Error::UnsupportedFormat) => {
            return Ok(dimensions);
        }
        Err(error) => return Err(create_unreadable_error(error)),
    };
    if exif.gps_info().is_some() {
        return Err(create_location_error());
    }

    let orientation = exif
        .get(ExifTag::Orientation)
        .and_then(EntryValue::try_as_integer);
    let is_transposed = orientation.is_some_and(|value| TRANSPOSING_ORIENTATIONS.contains(&value));

    Ok(if is_transposed {
        dimensions.transpose()
    } else {
        dimensions
    })
}

fn inspect_video(path: &Path, thumbnail: Option<Dimensions>) -> ApiResult<(Dimensions, i32)> {
    let track = nom_exif::read_track(path).map_err(create_unreadable_error)?;
    if track.get(TrackInfoTag::GpsIso6709).is_some() {
        return Err(create_location_error());
    }

    let get_positive_value = |tag| {
        let value = track.get(tag).and_then(EntryValue::try_as_integer);
        value
            .and_then(|value| usize::try_from(value).ok())
            .filter(|&value| value > 0)
            .ok_or_else(|| create_unreadable_error(format!("it has no {tag:?}")))
    };
    let width = get_positive_value(TrackInfoTag::Width)?;
    let height = get_positive_value(TrackInfoTag::Height)?;
    let dimensions = Dimensions::new(width, height, MAX_EDGE_PX)?;
    let duration_ms = check_duration(get_positive_value(TrackInfoTag::DurationMs)?)?;

    // The parser ignores the track's rotation matrix, but the thumbnail is an upright frame.
    let is_transposed =
        thumbnail.is_some_and(|frame| frame.is_portrait() != dimensions.is_portrait());
    let dimensions = if is_transposed {
        dimensions.transpose()
    } else {
        dimensions
    };

    Ok((dimensions, duration_ms))
}

fn check_duration(duration_ms: usize) -> ApiResult<i32> {
    match i32::try_from(duration_ms) {
        Ok(duration_ms) if duration_ms <= MAX_VIDEO_DURATION_MS => Ok(duration_ms),
        _ => Err(ApiError::new(
            ErrorCode::VideoTooLong,
            format!("duration {duration_ms} ms exceeds {MAX_VIDEO_DURATION_MS} ms"),
        )),
    }
}

fn create_unreadable_error(reason: impl Display) -> ApiError {
    ApiError::new(
        ErrorCode::MediaTypeUnsupported,
        format!("the file cannot be parsed: {reason}"),
    )
}

fn create_location_error() -> ApiError {
    ApiError::new(
        ErrorCode::MediaHasLocation,
        "the file's metadata contains GPS coordinates",
    )
}
