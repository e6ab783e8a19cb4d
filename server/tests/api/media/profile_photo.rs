use serde_json::json;
use uuid::Uuid;

use super::start_with_user;
use crate::support::*;

async fn set_photo(user: &TestUser, media_ref: Uuid) -> TestResponse {
    user.client
        .put("/me/photo", json!({ "ref": media_ref }))
        .await
}

async fn set_new_photo(user: &TestUser) -> Uuid {
    let media_ref = upload_photo(user, "profile_photo").await;
    set_photo(user, media_ref).await.expect_success();

    media_ref
}

#[tokio::test]
async fn shows_photo_to_other_users() {
    let (app, ana) = start_with_user().await;
    let bruno = app.create_test_user("bruno").await;

    set_new_photo(&ana).await;

    let profile = bruno
        .client
        .get(&format!("/users/{}/profile", ana.id))
        .await
        .expect_success();
    let photo = bruno
        .client
        .get(profile["user"]["avatarUrl"].as_str().unwrap())
        .await;
    assert_eq!(photo.bytes, PHOTO_JPEG);
}

#[tokio::test]
async fn replacing_photo_discards_previous_file() {
    let (_app, ana) = start_with_user().await;
    let previous_ref = set_new_photo(&ana).await;

    set_new_photo(&ana).await;

    ana.client
        .get(&format!("/media/{previous_ref}"))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn repeated_request_keeps_photo() {
    let (_app, ana) = start_with_user().await;
    let media_ref = set_new_photo(&ana).await;

    set_photo(&ana, media_ref).await.expect_success();

    assert_eq!(
        ana.client.get(&format!("/media/{media_ref}")).await.status,
        200
    );
}

#[tokio::test]
async fn deletes_photo() {
    let (_app, ana) = start_with_user().await;
    set_new_photo(&ana).await;

    ana.client.delete("/me/photo").await.expect_success();

    assert_eq!(
        ana.client.get("/me").await.expect_success()["avatarUrl"],
        json!(null)
    );
}

#[tokio::test]
async fn keeps_photo_when_replacement_has_another_purpose() {
    let (_app, ana) = start_with_user().await;
    let media_ref = set_new_photo(&ana).await;

    let response = set_photo(&ana, upload_photo(&ana, "moment").await).await;

    response.assert_error(409, "media_unavailable");
    assert_eq!(
        ana.client.get(&format!("/media/{media_ref}")).await.status,
        200
    );
}
