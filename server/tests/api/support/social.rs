//! Friendships and uploads, which several areas' tests need.

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use uuid::Uuid;

use super::{TestResponse, TestUser};

/// 64x48 pixels.
pub const PHOTO_JPEG: &[u8] = include_bytes!("../../fixtures/photo.jpg");

pub async fn make_friends(requester: &TestUser, addressee: &TestUser) {
    let request_path = format!("/friend-requests/{}", addressee.id);
    requester
        .client
        .put(&request_path, json!({}))
        .await
        .expect_success();

    let accept_path = format!("/friend-requests/{}/accept", requester.id);
    addressee
        .client
        .post(&accept_path, json!({}))
        .await
        .expect_success();
}

pub async fn block_user(blocker: &TestUser, blocked: &TestUser) {
    let path = format!("/blocks/{}", blocked.id);
    blocker.client.put(&path, json!({})).await.expect_success();
}

/// Adds a thumbnail if `purpose` requires one.
pub async fn upload_media(user: &TestUser, purpose: &str, content: &[u8]) -> TestResponse {
    let mut form = Form::new().part("file", create_file_part(content));
    if purpose == "moment" {
        form = form.part("thumbnail", create_file_part(PHOTO_JPEG));
    }

    upload_form(user, purpose, form).await
}

/// Uploads [`PHOTO_JPEG`] and returns its ref.
pub async fn upload_photo(user: &TestUser, purpose: &str) -> Uuid {
    let upload = upload_media(user, purpose, PHOTO_JPEG)
        .await
        .expect_success();

    upload["ref"].as_str().unwrap().parse().unwrap()
}

pub async fn upload_form(user: &TestUser, purpose: &str, form: Form) -> TestResponse {
    let request = user
        .client
        .request(Method::POST, &format!("/media?purpose={purpose}"));

    TestResponse::from_request(request.multipart(form)).await
}

/// Always claims to be a JPEG, which the server must not believe.
pub fn create_file_part(content: &[u8]) -> Part {
    Part::bytes(content.to_vec())
        .file_name("photo.jpg")
        .mime_str("image/jpeg")
        .unwrap()
}
