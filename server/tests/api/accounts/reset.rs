use chrono::TimeDelta;
use ciranda_server::devices::DevicePlatform;
use serde_json::json;

use super::flows::*;
use crate::support::*;

const NEW_PASSWORD: &str = "nova senha 1";

async fn confirm_reset(app: &TestApp, token: &str, password: &str) -> TestResponse {
    app.client
        .post(
            "/auth/reset/confirm",
            json!({ "token": token, "password": password }),
        )
        .await
}

async fn reset_password(app: &TestApp, user: &TestUser) {
    let token = request_reset_token(app, user).await;
    confirm_reset(app, &token, NEW_PASSWORD)
        .await
        .expect_success();
}

#[tokio::test]
async fn replaces_the_password() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    reset_password(&app, &ana).await;

    post_signin(&app, &ana.email, TEST_PASSWORD)
        .await
        .assert_error(403, "invalid_credentials");
    post_signin(&app, &ana.email, NEW_PASSWORD)
        .await
        .expect_success();
}

#[tokio::test]
async fn accepts_an_unknown_address_and_sends_nothing() {
    let app = TestApp::start().await;

    let response = post_reset(&app, "nobody@example.com").await;

    assert_eq!(response.status, 204);
    assert!(app.inbox.list_emails().is_empty());
}

#[tokio::test]
async fn writes_to_the_normalized_address_in_the_users_language() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    ana.client
        .patch("/me", json!({ "locale": "pt-BR" }))
        .await
        .expect_success();

    post_reset(&app, " ANA@example.com ").await.expect_success();

    let email = &app.inbox.list_emails()[0];
    assert_eq!(email.to, "ana@example.com");
    assert_eq!(email.subject, "Redefina sua senha do Ciranda");
}

#[tokio::test]
async fn signs_out_phones_and_revokes_desktops() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let desktop = app
        .create_test_device(ana.id, DevicePlatform::Desktop)
        .await;
    let mut socket = app.connect_socket(&desktop).await;

    reset_password(&app, &ana).await;

    socket.wait_for_disconnect().await;
    ana.client
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
    assert_eq!(
        list_device_statuses(&app, &ana).await,
        ["signed_out", "revoked"]
    );
}

#[tokio::test]
async fn invalidates_a_challenge_obtained_with_the_old_password() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let request = Phone::generate().prepare_session_request(&app, &ana).await;

    reset_password(&app, &ana).await;

    post_session(&app, request)
        .await
        .assert_error(410, "challenge_expired");
}

#[tokio::test]
async fn lifts_the_wrong_password_lock() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    for _ in 0..11 {
        post_signin(&app, &ana.phone, "incorrect1").await;
    }

    reset_password(&app, &ana).await;

    assert_eq!(
        post_signin(&app, &ana.phone, NEW_PASSWORD).await.status,
        200
    );
}

#[tokio::test]
async fn accepts_a_link_once() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let token = request_reset_token(&app, &ana).await;
    confirm_reset(&app, &token, NEW_PASSWORD)
        .await
        .expect_success();

    confirm_reset(&app, &token, "outra senha 2")
        .await
        .assert_error(410, "reset_link_expired");
}

#[tokio::test]
async fn new_link_replaces_the_earlier_one() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let earlier_token = request_reset_token(&app, &ana).await;

    request_reset_token(&app, &ana).await;

    confirm_reset(&app, &earlier_token, NEW_PASSWORD)
        .await
        .assert_error(410, "reset_link_expired");
}

#[tokio::test]
async fn expires_a_link_after_thirty_minutes() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let token = request_reset_token(&app, &ana).await;

    app.clock.advance(TimeDelta::minutes(30));

    confirm_reset(&app, &token, NEW_PASSWORD)
        .await
        .assert_error(410, "reset_link_expired");
}

#[tokio::test]
async fn keeps_the_link_valid_after_a_weak_password() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let token = request_reset_token(&app, &ana).await;

    confirm_reset(&app, &token, "short1")
        .await
        .assert_invalid_field("password");

    assert_eq!(confirm_reset(&app, &token, NEW_PASSWORD).await.status, 204);
}

#[tokio::test]
async fn allows_five_requests_an_hour_whether_or_not_the_account_exists() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    for email in [ana.email.as_str(), "nobody@example.com"] {
        for _ in 0..5 {
            post_reset(&app, email).await.expect_success();
        }

        post_reset(&app, email)
            .await
            .assert_error(429, "too_many_attempts");
    }
}
