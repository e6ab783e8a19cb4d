use serde_json::json;
use uuid::Uuid;

use super::flows::*;
use crate::support::*;

#[tokio::test]
async fn updates_only_the_given_properties() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    ana.client
        .patch("/me", json!({ "locale": "pt-BR" }))
        .await
        .expect_success();

    let account = ana
        .client
        .patch("/me", json!({ "displayName": " Ana Lúcia " }))
        .await
        .expect_success();

    assert_eq!(account["displayName"], "Ana Lúcia");
    assert_eq!(account["locale"], "pt-BR");
}

#[tokio::test]
async fn rejects_a_blank_display_name() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let response = ana.client.patch("/me", json!({ "displayName": " " })).await;

    response.assert_invalid_field("displayName");
}

#[tokio::test]
async fn public_key_is_that_of_the_newest_phone() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let new_phone = app.add_test_device(&ana).await;

    let account = ana.client.get("/me").await.expect_success();

    assert_eq!(
        account["publicKey"],
        encode_bytes(new_phone.signing_key.verifying_key().as_bytes())
    );
}

#[tokio::test]
async fn shows_other_users_only_the_public_details() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bia = app.create_test_user("bia").await;

    let user = ana
        .client
        .get(&format!("/users/{}", bia.id))
        .await
        .expect_success();

    let expected = json!({
        "id": bia.id,
        "username": "bia",
        "displayName": "bia",
        "avatarUrl": null,
        "isVerified": false,
    });
    assert_eq!(user, expected);
}

#[tokio::test]
async fn reports_an_unknown_user_as_not_found() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    ana.client
        .get(&format!("/users/{}", Uuid::new_v4()))
        .await
        .assert_error(404, "not_found");
}
