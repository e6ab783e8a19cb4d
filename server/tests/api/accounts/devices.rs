use chrono::TimeDelta;
use serde_json::json;

use super::flows::*;
use crate::support::*;

async fn remove_device(caller: &TestUser, device: &TestUser) -> TestResponse {
    caller
        .client
        .delete(&format!("/devices/{}", device.device_id))
        .await
}

async fn get_push_token(app: &TestApp, device: &TestUser) -> Option<String> {
    sqlx::query_scalar("SELECT push_token FROM devices WHERE id = $1")
        .bind(device.device_id)
        .fetch_one(&app.state.db)
        .await
        .unwrap()
}

#[tokio::test]
async fn lists_own_devices_that_are_not_revoked() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    app.create_test_user("bia").await;
    remove_device(&ana, &app.add_test_device(&ana).await)
        .await
        .expect_success();

    let devices = ana.client.get("/devices").await.expect_success();

    assert_eq!(devices.as_array().unwrap().len(), 1);
    assert_eq!(devices[0]["id"], json!(ana.device_id));
    assert_eq!(
        devices[0]["encryptionPublicKey"],
        encode_bytes(&ana.encryption_public_key)
    );
}

#[tokio::test]
async fn removal_ends_the_session_and_keeps_the_row() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let lost_phone = app.add_test_device(&ana).await;
    let mut socket = app.connect_socket(&lost_phone).await;

    remove_device(&ana, &lost_phone).await.expect_success();

    socket.wait_for_disconnect().await;
    lost_phone
        .client
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
    assert_eq!(
        list_device_statuses(&app, &ana).await,
        ["active", "revoked"]
    );
}

#[tokio::test]
async fn removal_notifies_the_remaining_devices() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let lost_phone = app.add_test_device(&ana).await;
    let mut socket = app.connect_socket(&ana).await;

    remove_device(&ana, &lost_phone).await.expect_success();

    assert_eq!(
        socket.drain_events("devices:changed").await,
        [json!({ "addedDevice": null })]
    );
}

#[tokio::test]
async fn hides_another_users_device_from_removal() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bia = app.create_test_user("bia").await;

    remove_device(&ana, &bia)
        .await
        .assert_error(404, "not_found");

    assert_eq!(list_device_statuses(&app, &bia).await, ["active"]);
}

#[tokio::test]
async fn connecting_updates_the_last_seen_time() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    app.clock.advance(TimeDelta::days(1));

    let _socket = app.connect_socket(&ana).await;

    wait_until(async || {
        let devices = ana.client.get("/devices").await.expect_success();
        devices[0]["lastSeenAt"]
            .as_str()
            .unwrap()
            .starts_with("2030-01-16")
    })
    .await;
}

#[tokio::test]
async fn push_token_moves_to_the_account_that_registered_it_last() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bia = app.create_test_user("bia").await;

    bia.client
        .put("/me/push-token", json!({ "pushToken": ana.push_token }))
        .await
        .expect_success();

    assert_eq!(get_push_token(&app, &ana).await, None);
    assert_eq!(get_push_token(&app, &bia).await, Some(ana.push_token));
}

#[tokio::test]
async fn rejects_an_oversized_push_token() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let response = ana
        .client
        .put("/me/push-token", json!({ "pushToken": "a".repeat(513) }))
        .await;

    response.assert_invalid_field("pushToken");
}

#[tokio::test]
async fn sign_out_clears_the_push_token() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    sign_out(&ana).await;

    assert_eq!(get_push_token(&app, &ana).await, None);
}
