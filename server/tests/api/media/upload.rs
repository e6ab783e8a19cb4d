use reqwest::multipart::Form;
use serde_json::{Value, json};
use uuid::Uuid;

use super::start_with_user;
use crate::support::*;

const MEBIBYTE: usize = 1024 * 1024;
const PHOTO_PNG: &[u8] = include_bytes!("../../fixtures/photo.png");
const PORTRAIT_JPEG: &[u8] = include_bytes!("../../fixtures/portrait.jpg");
const ANIMATION_GIF: &[u8] = include_bytes!("../../fixtures/animation.gif");
const VIDEO_MP4: &[u8] = include_bytes!("../../fixtures/video-60s.mp4");

/// Publishes the upload and returns the Moment's description of it.
async fn publish_upload(user: &TestUser, upload: TestResponse) -> Value {
    let media_refs = [upload.expect_success()["ref"].take()];
    let request = json!({ "id": Uuid::new_v4(), "mediaRefs": media_refs, "audience": "friends" });

    user.client.post("/moments", request).await.expect_success()["media"][0].take()
}

fn create_form(file: &[u8], thumbnail: &[u8]) -> Form {
    Form::new()
        .part("file", create_file_part(file))
        .part("thumbnail", create_file_part(thumbnail))
}

fn pad_file(content: &[u8], size_bytes: usize) -> Vec<u8> {
    let mut padded = content.to_vec();
    padded.resize(size_bytes, 0);
    padded
}

/// Rewrites the size in the PNG header.
fn create_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = PHOTO_PNG.to_vec();
    png[16..20].copy_from_slice(&width.to_be_bytes());
    png[20..24].copy_from_slice(&height.to_be_bytes());
    png
}

#[tokio::test]
async fn reads_photo_properties_from_content() {
    let (_app, ana) = start_with_user().await;
    let form = create_form(PHOTO_PNG, PHOTO_JPEG).text("placeholder", "1QcSHQRn");

    let media = publish_upload(&ana, upload_form(&ana, "moment", form).await).await;

    let url = format!("/media/{}", media["ref"].as_str().unwrap());
    let expected = json!({
        "ref": media["ref"], "url": url, "thumbnailUrl": format!("{url}/thumbnail"),
        "type": "photo", "contentType": "image/png", "width": 64, "height": 48,
        "durationMs": null, "placeholder": "1QcSHQRn",
    });
    assert_eq!(media, expected);
}

#[tokio::test]
async fn swaps_dimensions_for_exif_orientation_6() {
    let (_app, ana) = start_with_user().await;
    let photo = include_bytes!("../../fixtures/photo-orientation-6.jpg");

    let media = publish_upload(&ana, upload_media(&ana, "moment", photo).await).await;

    assert_eq!([&media["width"], &media["height"]], [48, 64]);
}

#[tokio::test]
async fn stores_gif_unchanged() {
    let (_app, ana) = start_with_user().await;

    let media = publish_upload(&ana, upload_media(&ana, "moment", ANIMATION_GIF).await).await;

    assert_eq!(media["type"], "gif");
    assert_eq!(
        ana.client.get(media["url"].as_str().unwrap()).await.bytes,
        ANIMATION_GIF
    );
}

#[tokio::test]
async fn accepts_video_of_60_seconds() {
    let (_app, ana) = start_with_user().await;

    let media = publish_upload(&ana, upload_media(&ana, "moment", VIDEO_MP4).await).await;

    assert_eq!(media["type"], "video");
    assert_eq!(
        [&media["width"], &media["height"], &media["durationMs"]],
        [64, 48, 60_000]
    );
}

#[tokio::test]
async fn orients_video_like_its_thumbnail() {
    let (_app, ana) = start_with_user().await;

    let upload = upload_form(&ana, "moment", create_form(VIDEO_MP4, PORTRAIT_JPEG)).await;

    let media = publish_upload(&ana, upload).await;
    assert_eq!([&media["width"], &media["height"]], [48, 64]);
}

#[tokio::test]
async fn rejects_video_of_61_seconds() {
    let (_app, ana) = start_with_user().await;

    let response = upload_media(
        &ana,
        "moment",
        include_bytes!("../../fixtures/video-61s.mp4"),
    )
    .await;

    response.assert_error(422, "video_too_long");
}

#[tokio::test]
async fn rejects_gps_data_in_photo_video_and_thumbnail() {
    let (_app, ana) = start_with_user().await;
    let photo = include_bytes!("../../fixtures/photo-with-location.jpg");
    let video = include_bytes!("../../fixtures/video-with-location.mp4");

    for form in [
        create_form(photo, PHOTO_JPEG),
        create_form(video, PHOTO_JPEG),
        create_form(PHOTO_JPEG, photo),
    ] {
        upload_form(&ana, "moment", form)
            .await
            .assert_error(422, "media_has_location");
    }
}

#[tokio::test]
async fn rejects_unsupported_or_truncated_content() {
    let (_app, ana) = start_with_user().await;
    let svg = b"<svg xmlns='http://www.w3.org/2000/svg'/>".as_slice();
    let heic = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".as_slice();

    for content in [svg, heic, &PHOTO_JPEG[..20], &VIDEO_MP4[..200]] {
        upload_media(&ana, "moment", content)
            .await
            .assert_error(415, "media_type_unsupported");
    }
}

#[tokio::test]
async fn rejects_type_that_purpose_does_not_accept() {
    let (_app, ana) = start_with_user().await;

    let response = upload_media(&ana, "profile_photo", VIDEO_MP4).await;

    response.assert_error(415, "media_type_unsupported");
}

#[tokio::test]
async fn rejects_photo_above_pixel_limit() {
    let (_app, ana) = start_with_user().await;

    for png in [
        create_png(9_000, 12_000),
        create_png(10, 16_385),
        create_png(u32::MAX, u32::MAX),
    ] {
        upload_media(&ana, "moment", &png)
            .await
            .assert_error(422, "media_dimensions_too_large");
    }
}

#[tokio::test]
async fn accepts_long_screenshot() {
    let (_app, ana) = start_with_user().await;

    let response = upload_media(&ana, "moment", &create_png(1_080, 15_000)).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn accepts_gif_at_size_limit() {
    let (_app, ana) = start_with_user().await;

    let response = upload_media(&ana, "moment", &pad_file(ANIMATION_GIF, 15 * MEBIBYTE)).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn rejects_gif_above_size_limit() {
    let (_app, ana) = start_with_user().await;

    let response = upload_media(&ana, "moment", &pad_file(ANIMATION_GIF, 15 * MEBIBYTE + 1)).await;

    response.assert_error(413, "media_too_large");
}

#[tokio::test]
async fn rejects_thumbnail_above_size_limit() {
    let (_app, ana) = start_with_user().await;
    let form = create_form(PHOTO_JPEG, &pad_file(PHOTO_JPEG, MEBIBYTE / 2 + 1));

    upload_form(&ana, "moment", form)
        .await
        .assert_error(413, "media_too_large");
}

#[tokio::test]
async fn rejects_moment_upload_without_thumbnail() {
    let (_app, ana) = start_with_user().await;
    let form = Form::new().part("file", create_file_part(PHOTO_JPEG));

    upload_form(&ana, "moment", form)
        .await
        .assert_invalid_field("thumbnail");
}

#[tokio::test]
async fn rejects_empty_file() {
    let (_app, ana) = start_with_user().await;

    upload_media(&ana, "message_attachment", b"")
        .await
        .assert_invalid_field("file");
}

#[tokio::test]
async fn rejects_body_that_is_not_multipart() {
    let (_app, ana) = start_with_user().await;

    let response = ana.client.post("/media?purpose=moment", json!({})).await;

    response.assert_error(400, "invalid_request");
}
