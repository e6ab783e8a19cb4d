use reqwest::Method;
use serde_json::json;

use crate::support::*;

/// The hourly allowance of `POST /auth/reset` per address.
const ALLOWED_REQUEST_COUNT: usize = 60;

async fn start_app(trusted_proxy_count: usize) -> TestApp {
    TestApp::start_with(|config, _| {
        config.rate_limit_multiplier = 1.try_into().unwrap();
        config.trusted_proxy_count = trusted_proxy_count;
    })
    .await
}

async fn send_request(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app
        .client
        .request(Method::POST, "/auth/reset")
        .header("x-forwarded-for", forwarded_for);

    TestResponse::from_request(request.json(&json!({ "email": "invalid" }))).await
}

async fn exhaust_allowance(app: &TestApp, forwarded_for: &str) {
    for _ in 0..ALLOWED_REQUEST_COUNT {
        assert_eq!(send_request(app, forwarded_for).await.status, 422);
    }
}

#[tokio::test]
async fn ignores_forwarded_addresses_by_default() {
    let app = start_app(0).await;
    exhaust_allowance(&app, "192.0.2.1").await;

    let response = send_request(&app, "192.0.2.2").await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[tokio::test]
async fn counts_the_address_that_the_trusted_proxy_appended() {
    let app = start_app(1).await;
    exhaust_allowance(&app, "192.0.2.1").await;

    assert_eq!(send_request(&app, "192.0.2.2, 192.0.2.1").await.status, 429);
    assert_eq!(send_request(&app, "192.0.2.1, 192.0.2.2").await.status, 422);
}

#[tokio::test]
async fn counts_an_ipv6_network_as_one_client() {
    let app = start_app(1).await;
    exhaust_allowance(&app, "2001:db8:0:1::1").await;

    assert_eq!(send_request(&app, "2001:db8:0:1::2").await.status, 429);
    assert_eq!(send_request(&app, "2001:db8:0:2::1").await.status, 422);
}
