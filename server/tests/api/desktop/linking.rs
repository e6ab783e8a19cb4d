use chrono::TimeDelta;
use ciranda_server::auth::sessions::{SessionEnd, end_sessions};
use ciranda_server::device_links::delete_expired_device_links;
use ciranda_server::devices::DevicePlatform;
use serde_json::json;

use super::test_link::{TestLink, build_device, generate_signing_key, link_desktop};
use crate::support::*;

async fn start_link() -> (TestApp, TestUser, TestLink) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let link = TestLink::create(&app).await;

    (app, ana, link)
}

async fn count_devices(user: &TestUser) -> usize {
    let devices = user.client.get("/devices").await.expect_success();

    devices.as_array().unwrap().len()
}

#[tokio::test]
async fn approved_desktop_gets_a_session_of_the_phones_account() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let desktop = link_desktop(&app, &ana, false).await;

    assert_eq!(desktop.client.get("/me").await.body["username"], "ana");
}

#[tokio::test]
async fn gives_no_session_before_the_approval() {
    let (_app, ana, link) = start_link().await;
    assert_eq!(link.claim().await.body, json!({ "status": "waiting" }));

    link.scan(&ana).await.expect_success();

    assert_eq!(link.claim().await.body, json!({ "status": "scanned" }));
}

#[tokio::test]
async fn scan_names_the_browser() {
    let (_app, ana, link) = start_link().await;

    assert_eq!(link.scan(&ana).await.body["deviceName"], "Firefox (Linux)");
}

#[tokio::test]
async fn approval_announces_the_desktop_to_the_other_devices() {
    let (app, ana, link) = start_link().await;
    let mut socket = app.connect_socket(&app.add_test_device(&ana).await).await;

    link.approve(&ana, false).await.expect_success();

    let event = socket.wait_for_event("devices:changed").await;
    assert_eq!(event["addedDevice"]["name"], "Firefox (Linux)");
}

#[tokio::test]
async fn refuses_a_claim_signed_by_another_key() {
    let (_app, ana, mut link) = start_link().await;
    link.approve(&ana, false).await.expect_success();

    link.signing_key = generate_signing_key();

    link.claim().await.assert_error(403, "invalid_signature");
}

#[tokio::test]
async fn repeated_claim_replaces_the_token() {
    let (app, ana, link) = start_link().await;
    link.approve(&ana, false).await.expect_success();
    let first = link.claim().await.expect_success();

    let second = link.claim().await.expect_success();

    for (session, expected_status) in [(first, 401), (second, 200)] {
        let client = app.client.with_token(session["token"].as_str().unwrap());
        assert_eq!(client.get("/me").await.status, expected_status);
    }
}

#[tokio::test]
async fn link_expires_after_60_seconds() {
    let (app, ana, link) = start_link().await;

    app.clock.advance(TimeDelta::seconds(60));

    link.scan(&ana).await.assert_error(410, "link_expired");
    link.claim().await.assert_error(410, "link_expired");
}

#[tokio::test]
async fn only_the_first_scan_extends_the_link() {
    let (app, ana, link) = start_link().await;
    link.scan(&ana).await.expect_success();
    app.clock.advance(TimeDelta::seconds(110));
    link.scan(&ana).await.expect_success();

    app.clock.advance(TimeDelta::seconds(10));

    let response = link.approve(&ana, false).await;
    response.assert_error(410, "link_expired");
}

#[tokio::test(flavor = "multi_thread")]
async fn exactly_one_of_two_concurrent_approvals_succeeds() {
    let (app, ana, link) = start_link().await;
    let bruno = app.create_test_user("bruno").await;

    let (first, second) = tokio::join!(link.approve(&ana, false), link.approve(&bruno, false));

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 409]);
}

#[tokio::test]
async fn refuses_a_used_link() {
    let (_app, ana, link) = start_link().await;
    link.approve(&ana, false).await.expect_success();

    link.scan(&ana).await.assert_error(409, "link_already_used");
}

#[tokio::test]
async fn refuses_a_new_link_with_the_keys_of_a_known_device() {
    let (app, ana, link) = start_link().await;
    link.approve(&ana, false).await.expect_success();

    let copy = TestLink::create_with_key(&app, link.signing_key).await;

    let response = copy.approve(&ana, false).await;
    response.assert_error(409, "link_already_used");
}

#[tokio::test]
async fn refuses_keys_that_differ_from_the_links() {
    let (app, ana, mut link) = start_link().await;

    link.keys = TestLink::create(&app).await.keys;

    let response = link.approve(&ana, false).await;
    response.assert_error(422, "link_invalid");
}

#[tokio::test]
async fn desktop_cannot_approve_a_link() {
    let (app, ana, link) = start_link().await;
    let desktop = app
        .create_test_device(ana.id, DevicePlatform::Desktop)
        .await;

    let response = link.approve(&desktop, false).await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn refuses_a_link_for_a_phone() {
    let app = TestApp::start().await;
    let device = build_device(&generate_signing_key(), "android");

    let response = app.client.post("/device-links", device).await;

    response.assert_invalid_field("platform");
}

#[tokio::test]
async fn refuses_a_seventh_device() {
    let (app, ana, link) = start_link().await;
    for _ in 0..5 {
        app.add_test_device(&ana).await;
    }

    let response = link.approve(&ana, false).await;

    response.assert_error(409, "device_limit_reached");
}

#[tokio::test]
async fn ending_all_sessions_invalidates_an_approved_link() {
    let (app, ana, link) = start_link().await;
    link.approve(&ana, false).await.expect_success();
    let mut connection = app.state.db.acquire().await.unwrap();

    let sessions = end_sessions(&mut connection, ana.id, None, SessionEnd::SignOut).await;
    sessions.unwrap().disconnect(&app.state);

    link.claim().await.assert_error(410, "link_expired");
}

#[tokio::test]
async fn cleanup_revokes_only_a_desktop_that_never_claimed_its_session() {
    let (app, ana, unclaimed_link) = start_link().await;
    unclaimed_link.approve(&ana, false).await.expect_success();
    let desktop = link_desktop(&app, &ana, false).await;
    app.clock.advance(TimeDelta::minutes(5));

    let result = delete_expired_device_links(app.state.clone()).await;

    result.unwrap();
    assert_eq!(count_devices(&ana).await, 2);
    assert_eq!(desktop.client.get("/me").await.status, 200);
}

#[tokio::test]
async fn connected_device_is_listed_as_seen_now() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let _socket = app.connect_socket(&ana).await;
    app.run_pending_jobs().await;
    app.clock.advance(TimeDelta::days(1));

    let devices = ana.client.get("/devices").await.expect_success();

    let last_seen_at = devices[0]["lastSeenAt"].as_str().unwrap();
    assert!(last_seen_at.starts_with("2030-01-16"), "{last_seen_at}");
}
