//! Friendships and uploads, which several areas' tests need.

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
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
    if matches!(purpose, "moment" | "product_photo") {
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

pub async fn remove_friend(user: &TestUser, friend: &TestUser) {
    let path = format!("/friends/{}", friend.id);
    user.client.delete(&path).await.expect_success();
}

pub async fn add_close_friend(user: &TestUser, friend: &TestUser) {
    let update = json!({ "addUserIds": [friend.id] });
    user.client
        .patch("/close-friends", update)
        .await
        .expect_success();
}

/// Returns the value at the JSON `pointer` of each item in an array.
pub fn pluck(items: &Value, pointer: &str) -> Vec<Value> {
    let items = items.as_array().unwrap().iter();

    items
        .map(|item| item.pointer(pointer).unwrap().clone())
        .collect()
}

/// Follows `nextCursor` to the last page. `path` must already have a query string.
pub async fn list_all_pages(user: &TestUser, path: &str) -> Value {
    let mut items = Vec::new();
    let mut page_path = path.to_owned();

    loop {
        let page = user.client.get(&page_path).await.expect_success();
        items.extend_from_slice(page["items"].as_array().unwrap());
        let Some(cursor) = page["nextCursor"].as_str() else {
            return Value::Array(items);
        };
        page_path = format!("{path}&cursor={cursor}");
    }
}
