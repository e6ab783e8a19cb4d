use reqwest::Method;

use super::start_with_user;
use crate::support::*;

async fn upload_digits(user: &TestUser) -> String {
    let upload = upload_media(user, "message_attachment", b"0123456789")
        .await
        .expect_success();

    upload["url"].as_str().unwrap().to_owned()
}

async fn get_range(user: &TestUser, url: &str, range: &str) -> TestResponse {
    TestResponse::from_request(user.client.request(Method::GET, url).header("range", range)).await
}

#[tokio::test]
async fn serves_file_without_http_caching() {
    let (_app, ana) = start_with_user().await;
    let media_ref = upload_photo(&ana, "moment").await;

    let response = ana.client.get(&format!("/media/{media_ref}")).await;

    assert_eq!(response.bytes, PHOTO_JPEG);
    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.headers["cache-control"], "private, no-store");
}

#[tokio::test]
async fn serves_attachment_as_opaque_bytes() {
    let (_app, ana) = start_with_user().await;
    let upload = upload_media(&ana, "message_attachment", b"<html>")
        .await
        .expect_success();

    let response = ana.client.get(upload["url"].as_str().unwrap()).await;

    assert_eq!(response.headers["content-type"], "application/octet-stream");
}

#[tokio::test]
async fn serves_byte_ranges() {
    let (_app, ana) = start_with_user().await;
    let url = upload_digits(&ana).await;

    for (range, expected_content_range, expected_body) in [
        ("bytes=2-4", "bytes 2-4/10", "234"),
        ("bytes=7-", "bytes 7-9/10", "789"),
        ("bytes=-2", "bytes 8-9/10", "89"),
        ("bytes=8-500", "bytes 8-9/10", "89"),
    ] {
        let response = get_range(&ana, &url, range).await;

        assert_eq!(response.status, 206);
        assert_eq!(response.headers["content-range"], expected_content_range);
        assert_eq!(response.bytes, expected_body);
    }
}

#[tokio::test]
async fn rejects_unsatisfiable_range() {
    let (_app, ana) = start_with_user().await;
    let url = upload_digits(&ana).await;

    for range in ["bytes=10-", "bytes=50-60", "bytes=5-2", "bytes=-0"] {
        let response = get_range(&ana, &url, range).await;

        response.assert_error(416, "range_not_satisfiable");
        assert_eq!(response.headers["content-range"], "bytes */10");
    }
}

#[tokio::test]
async fn hides_unattached_upload_from_other_users() {
    let (app, ana) = start_with_user().await;
    let bruno = app.create_test_user("bruno").await;
    let media_ref = upload_photo(&ana, "profile_photo").await;

    let response = bruno.client.get(&format!("/media/{media_ref}")).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn requires_session() {
    let (app, ana) = start_with_user().await;
    let url = upload_digits(&ana).await;

    app.client.get(&url).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn reports_missing_thumbnail() {
    let (_app, ana) = start_with_user().await;
    let url = upload_digits(&ana).await;

    ana.client
        .get(&format!("{url}/thumbnail"))
        .await
        .assert_error(404, "not_found");
}
