use reqwest::Method;

use super::flows::*;
use crate::support::*;

async fn submit_form(app: &TestApp, token: &str, password: &str) -> TestResponse {
    let request = app
        .client
        .request(Method::POST, "/reset-password")
        .header("content-type", "application/x-www-form-urlencoded")
        .body(format!("token={token}&password={password}"));

    TestResponse::from_request(request).await
}

#[track_caller]
fn assert_page_contains(response: &TestResponse, expected_status: u16, expected_html: &str) {
    let html = String::from_utf8_lossy(&response.bytes);

    assert_eq!(response.status, expected_status);
    assert!(html.contains(expected_html), "{html}");
}

#[tokio::test]
async fn offers_the_app_link() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let token = request_reset_token(&app, &ana).await;

    let response = app
        .client
        .get(&format!("/reset-password?token={token}"))
        .await;

    assert_page_contains(
        &response,
        200,
        &format!(r#"href="ciranda://reset-password?token={token}""#),
    );
    assert_eq!(response.headers["referrer-policy"], "no-referrer");
}

#[tokio::test]
async fn form_changes_the_password_after_the_link_was_opened() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let token = request_reset_token(&app, &ana).await;
    app.client
        .get(&format!("/reset-password?token={token}"))
        .await;

    let response = submit_form(&app, &token, "nova+senha+1").await;

    assert_page_contains(&response, 200, "Password changed");
    post_signin(&app, &ana.email, "nova senha 1")
        .await
        .expect_success();
}

#[tokio::test]
async fn shows_the_rule_after_a_weak_password() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let token = request_reset_token(&app, &ana).await;

    let response = submit_form(&app, &token, "abcdefgh").await;

    assert_page_contains(&response, 422, r#"role="alert">Use 8 to 128 characters"#);
}

#[tokio::test]
async fn explains_an_expired_link_in_the_browsers_language() {
    let app = TestApp::start().await;
    let request = app
        .client
        .request(Method::GET, "/reset-password?token=unknown")
        .header("accept-language", "pt-BR,pt;q=0.9");

    let response = TestResponse::from_request(request).await;

    assert_page_contains(&response, 410, "Este link expirou");
}

#[tokio::test]
async fn escapes_the_submitted_token() {
    let app = TestApp::start().await;

    let response = submit_form(&app, "%22%3E%3Cb%3E", "short").await;

    assert_page_contains(&response, 422, r#"value="&quot;&gt;&lt;b&gt;""#);
}
