use futures_util::future::join_all;
use serde_json::json;

use super::flows::*;
use crate::support::*;

async fn create_user_with_devices(app: &TestApp, device_count: usize) -> TestUser {
    let user = app.create_test_user("ana").await;
    for _ in 1..device_count {
        app.add_test_device(&user).await;
    }

    user
}

#[tokio::test]
async fn refuses_a_seventh_device_with_the_list_including_signed_out_phones() {
    let app = TestApp::start().await;
    let ana = create_user_with_devices(&app, 6).await;
    sign_out(&ana).await;

    let response = Phone::generate().sign_in(&app, &ana).await;

    response.assert_error(409, "device_limit_reached");
    let devices = response.body["details"]["devices"].as_array().unwrap();
    assert_eq!(devices.len(), 6);
    assert_eq!(devices[0]["status"], "signed_out");
}

#[tokio::test]
async fn replaces_the_chosen_device_with_the_same_challenge() {
    let app = TestApp::start().await;
    let ana = create_user_with_devices(&app, 6).await;
    let mut socket = app.connect_socket(&ana).await;
    let mut request = Phone::generate().prepare_session_request(&app, &ana).await;
    post_session(&app, request.clone())
        .await
        .assert_error(409, "device_limit_reached");

    request["removeDeviceId"] = json!(ana.device_id);
    post_session(&app, request).await.expect_success();

    socket.wait_for_disconnect().await;
    assert_eq!(list_device_statuses(&app, &ana).await[0], "revoked");
}

#[tokio::test]
async fn refuses_to_replace_another_users_device() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bia = app.create_test_user("bia").await;
    let mut request = Phone::generate().prepare_session_request(&app, &ana).await;
    request["removeDeviceId"] = json!(bia.device_id);

    post_session(&app, request)
        .await
        .assert_error(404, "not_found");

    assert_eq!(list_device_statuses(&app, &bia).await, ["active"]);
}

#[tokio::test]
async fn resumes_a_device_at_the_limit() {
    let app = TestApp::start().await;
    let ana = create_user_with_devices(&app, 6).await;
    sign_out(&ana).await;

    let response = Phone::from_user(&ana).sign_in(&app, &ana).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn concurrent_sign_ins_do_not_exceed_the_limit() {
    let app = TestApp::start().await;
    let ana = create_user_with_devices(&app, 5).await;
    let phones: [Phone; 4] = std::array::from_fn(|_| Phone::generate());

    let responses = join_all(phones.iter().map(|phone| phone.sign_in(&app, &ana))).await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [201, 409, 409, 409]);
}
