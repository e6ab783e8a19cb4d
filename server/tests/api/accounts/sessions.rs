use ciranda_server::devices::DevicePlatform;
use serde_json::json;

use super::flows::*;
use crate::support::*;

#[tokio::test]
async fn sign_out_invalidates_the_token() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    sign_out(&ana).await;

    ana.client
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
    assert!(TestSocket::connect(app.address, &ana.token).await.is_err());
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut socket = app.connect_socket(&ana).await;

    sign_out(&ana).await;

    socket.wait_for_disconnect().await;
}

#[tokio::test]
async fn sign_out_keeps_a_phone_and_revokes_a_desktop() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let desktop = app
        .create_test_device(ana.id, DevicePlatform::Desktop)
        .await;
    app.add_test_device(&ana).await;

    sign_out(&ana).await;
    sign_out(&desktop).await;

    assert_eq!(
        list_device_statuses(&app, &ana).await,
        ["signed_out", "revoked", "active"]
    );
}

#[tokio::test]
async fn known_keys_resume_the_device_without_an_announcement() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    sign_out(&ana).await;

    let session = Phone::from_user(&ana)
        .sign_in(&app, &ana)
        .await
        .expect_success();
    app.run_pending_jobs().await;

    assert_eq!(session["deviceId"], json!(ana.device_id));
    assert_eq!(list_device_statuses(&app, &ana).await, ["active"]);
    assert!(app.inbox.list_emails().is_empty());
}

#[tokio::test]
async fn resuming_an_active_device_ends_its_earlier_session() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut socket = app.connect_socket(&ana).await;

    Phone::from_user(&ana)
        .sign_in(&app, &ana)
        .await
        .expect_success();

    socket.wait_for_disconnect().await;
    ana.client
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn refuses_to_change_the_encryption_key_of_a_device() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut request = Phone::from_user(&ana)
        .prepare_session_request(&app, &ana)
        .await;
    request["device"]["encryptionPublicKey"] = encode_bytes(&[9; 32]);

    post_session(&app, request)
        .await
        .assert_invalid_field("encryptionPublicKey");
}

#[tokio::test]
async fn keys_of_another_account_do_not_resume_its_device() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bia = app.create_test_user("bia").await;

    let session = Phone::from_user(&bia)
        .sign_in(&app, &ana)
        .await
        .expect_success();

    assert_eq!(session["account"]["id"], json!(ana.id));
    assert_ne!(session["deviceId"], json!(bia.device_id));
}

#[tokio::test]
async fn revoked_phone_continues_the_same_challenge_with_new_keys() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    ana.client
        .delete(&format!("/devices/{}", ana.device_id))
        .await
        .expect_success();
    let challenge = post_signin(&app, &ana.email, TEST_PASSWORD)
        .await
        .expect_success();

    let with_old_keys = post_session(
        &app,
        Phone::from_user(&ana).create_session_request(&challenge),
    )
    .await;
    let with_new_keys =
        post_session(&app, Phone::generate().create_session_request(&challenge)).await;

    with_old_keys.assert_error(409, "device_revoked");
    assert_eq!(with_new_keys.status, 201);
}

#[tokio::test]
async fn announces_a_new_device_by_email() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    Phone::generate().sign_in(&app, &ana).await.expect_success();
    app.run_pending_jobs().await;

    let emails = app.inbox.list_emails();
    assert_eq!(emails.len(), 1);
    assert_eq!(emails[0].to, "ana@example.com");
    assert!(
        emails[0]
            .text
            .starts_with("A new device, \"iPhone 17\", has signed in to @ana")
    );
}

#[tokio::test]
async fn announces_a_new_device_to_a_connected_device() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut socket = app.connect_socket(&ana).await;

    let session = Phone::generate().sign_in(&app, &ana).await.expect_success();

    let event = socket.wait_for_event("devices:changed").await;
    assert_eq!(event["addedDevice"]["id"], session["deviceId"]);
}

#[tokio::test]
async fn announces_a_new_device_to_an_offline_device() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    Phone::generate().sign_in(&app, &ana).await.expect_success();
    app.run_pending_jobs().await;

    let pushes = app.inbox.list_pushes();
    assert_eq!(pushes.len(), 1);
    assert_eq!(pushes[0].token, ana.push_token);
    assert_eq!(pushes[0].notification.data, json!({ "type": "new_device" }));
}

#[tokio::test]
async fn stores_only_the_hash_of_the_token() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let is_hashed: bool = sqlx::query_scalar("SELECT token_hash = sha256($1) FROM sessions")
        .bind(ana.token.as_bytes())
        .fetch_one(&app.state.db)
        .await
        .unwrap();

    assert!(is_hashed);
}
