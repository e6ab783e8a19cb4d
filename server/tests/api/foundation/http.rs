use reqwest::Method;
use serde_json::json;

use crate::support::*;

async fn send_preflight(app: &TestApp, origin: &str) -> TestResponse {
    let request = app
        .client
        .request(Method::OPTIONS, "/me")
        .header("origin", origin)
        .header("access-control-request-method", "PATCH")
        .header("access-control-request-headers", "authorization");

    TestResponse::from_request(request).await
}

#[tokio::test]
async fn health_succeeds_without_a_session() {
    let app = TestApp::start().await;

    assert_eq!(app.client.get("/health").await.status, 200);
}

#[tokio::test]
async fn hides_the_cause_of_a_database_failure() {
    let app = TestApp::start().await;
    app.state.db.close().await;

    let response = app.client.get("/health").await;

    assert_eq!(response.status, 500);
    assert_eq!(
        response.body,
        json!({ "code": "internal_error", "message": "internal server error", "details": {} })
    );
}

#[tokio::test]
async fn reports_an_unknown_route_in_the_envelope() {
    let app = TestApp::start().await;

    app.client
        .get("/dev/inbox")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn reports_an_unsupported_method_in_the_envelope() {
    let app = TestApp::start().await;

    app.client
        .delete("/health")
        .await
        .assert_error(405, "method_not_allowed");
}

#[tokio::test]
async fn reports_a_malformed_body_in_the_envelope() {
    let app = TestApp::start().await;

    for body in ["", "{", "[]", r#"{"email": 1}"#] {
        let request = app
            .client
            .request(Method::POST, "/auth/reset")
            .header("content-type", "application/json")
            .body(body);

        TestResponse::from_request(request)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn reports_a_malformed_path_or_query_in_the_envelope() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    for path in ["/users/not-a-uuid", "/users/search"] {
        ana.client
            .get(path)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn refuses_a_body_above_two_mebibytes() {
    let app = TestApp::start().await;

    let response = app
        .client
        .post(
            "/auth/reset",
            json!({ "email": "a".repeat(2 * 1024 * 1024) }),
        )
        .await;

    response.assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn forbids_caching_of_responses() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    assert_eq!(
        ana.client.get("/me").await.headers["cache-control"],
        "no-store"
    );
}

#[tokio::test]
async fn allows_only_the_configured_origins() {
    let app = TestApp::start_with(|config, _| {
        config.cors_origins = vec!["https://desktop.example.com".parse().unwrap()];
    })
    .await;

    let allowed = send_preflight(&app, "https://desktop.example.com").await;
    let refused = send_preflight(&app, "https://other.example.com").await;

    assert_eq!(
        allowed.headers["access-control-allow-origin"],
        "https://desktop.example.com"
    );
    assert!(!refused.headers.contains_key("access-control-allow-origin"));
}
