use serde_json::json;

use super::flows::{post_signin, request_reset_token};
use crate::support::*;

async fn change_password(user: &TestUser, current_password: &str, password: &str) -> TestResponse {
    let body = json!({ "currentPassword": current_password, "password": password });

    user.client.put("/me/password", body).await
}

#[tokio::test]
async fn only_the_new_password_signs_in() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    change_password(&ana, TEST_PASSWORD, "maracatu9")
        .await
        .expect_success();

    assert_eq!(post_signin(&app, &ana.email, "maracatu9").await.status, 200);
    assert_eq!(
        post_signin(&app, &ana.email, TEST_PASSWORD).await.status,
        403
    );
}

#[tokio::test]
async fn ends_every_session_except_the_callers() {
    let app = TestApp::start().await;
    let rita = app.create_test_reviewer("rita").await;
    let other_phone = app.add_test_device(&rita.user).await;

    change_password(&rita.user, TEST_PASSWORD, "maracatu9")
        .await
        .expect_success();

    assert_eq!(rita.user.client.get("/me").await.status, 200);
    assert_eq!(other_phone.client.get("/me").await.status, 401);
    assert_eq!(rita.client.get("/review/summary").await.status, 401);
}

#[tokio::test]
async fn invalidates_a_reset_link() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let token = request_reset_token(&app, &ana).await;

    change_password(&ana, TEST_PASSWORD, "maracatu9")
        .await
        .expect_success();

    let reset = json!({ "token": token, "password": "frevo1234" });
    app.client
        .post("/auth/reset/confirm", reset)
        .await
        .assert_error(410, "reset_link_expired");
}

#[tokio::test]
async fn refuses_a_weak_password() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let response = change_password(&ana, TEST_PASSWORD, "maracatu").await;

    response.assert_invalid_field("password");
}

#[tokio::test]
async fn wrong_current_passwords_count_toward_the_signin_limit() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    for _ in 0..9 {
        post_signin(&app, &ana.email, "wrong1234").await;
    }

    let response = change_password(&ana, "wrong1234", "maracatu9").await;

    response.assert_error(403, "wrong_password");
    post_signin(&app, &ana.email, TEST_PASSWORD)
        .await
        .assert_error(429, "too_many_attempts");
}
