use super::*;
use crate::accounts::flows::{Phone, post_signin};

#[tokio::test]
async fn dismissal_keeps_the_content() {
    let scenario = Scenario::start().await;
    let moment_id = share_moment(&scenario.bruno).await;
    let report_path = scenario.open_report("moment", moment_id).await;

    scenario
        .decide(&report_path, "dismiss")
        .await
        .expect_success();

    assert_eq!(
        scenario
            .ana
            .client
            .get(&format!("/moments/{moment_id}"))
            .await
            .status,
        200
    );
    assert_eq!(scenario.list_reports().await, json!([]));
}

#[tokio::test]
async fn removes_a_moment_from_open_feeds() {
    let scenario = Scenario::start().await;
    let moment_id = share_moment(&scenario.bruno).await;
    let report_path = scenario.open_report("moment", moment_id).await;
    let mut socket = scenario.app.connect_socket(&scenario.ana).await;

    scenario
        .decide(&report_path, "remove_content")
        .await
        .expect_success();

    socket.wait_for_event("moments:changed").await;
    assert_eq!(
        scenario.ana.client.get("/moments").await.body["items"],
        json!([])
    );
}

#[tokio::test]
async fn removes_a_comment() {
    let scenario = Scenario::start().await;
    let moment_id = share_moment(&scenario.ana).await;
    let comment_id = add_comment(&scenario.bruno, moment_id).await;
    let report_path = scenario.open_report("comment", comment_id).await;

    scenario
        .decide(&report_path, "remove_content")
        .await
        .expect_success();

    let moment = scenario
        .ana
        .client
        .get(&format!("/moments/{moment_id}"))
        .await;
    assert_eq!(moment.body["commentCount"], 0);
}

#[tokio::test]
async fn removes_the_message_of_a_former_group_member() {
    let scenario = Scenario::start().await;
    let Scenario {
        app,
        ana,
        bruno,
        rita,
    } = &scenario;
    let group = app.create_test_group(ana, &[bruno, &rita.user]).await;
    let message_id = group.send_text(bruno).await;
    group.remove_member(bruno, bruno).await.expect_success();
    let report_path = scenario.open_report("message", message_id).await;

    scenario
        .decide(&report_path, "remove_content")
        .await
        .expect_success();

    let message = &group.fetch(ana, &format!("/messages/{message_id}")).await["messages"][0];
    assert_eq!(message["payload"], Value::Null);
    assert!(message["deletedAt"].is_string());
}

#[tokio::test]
async fn refuses_a_second_decision() {
    let scenario = Scenario::start().await;
    let report_path = scenario.open_report("user", scenario.bruno.id).await;
    scenario
        .decide(&report_path, "dismiss")
        .await
        .expect_success();

    let response = scenario.decide(&report_path, "suspend_account").await;

    response.assert_error(409, "already_decided");
}

#[tokio::test]
async fn a_reviewer_cannot_decide_a_report_about_themself() {
    let scenario = Scenario::start().await;
    let report_path = scenario.open_report("user", scenario.bruno.id).await;
    let bruno = scenario
        .app
        .promote_to_reviewer(scenario.bruno.clone())
        .await;

    let response = bruno
        .client
        .post(
            &format!("{report_path}/decision"),
            json!({ "decision": "dismiss" }),
        )
        .await;

    response.assert_error(403, "own_review_item");
}

#[tokio::test]
async fn suspension_ends_the_sessions() {
    let scenario = Scenario::start().await;
    let mut socket = scenario.app.connect_socket(&scenario.bruno).await;

    scenario.suspend_bruno().await;

    socket.wait_for_disconnect().await;
    assert_eq!(scenario.bruno.client.get("/me").await.status, 401);
}

#[tokio::test]
async fn only_the_correct_password_reveals_a_suspension() {
    let scenario = Scenario::start().await;
    let Scenario { app, bruno, .. } = &scenario;

    scenario.suspend_bruno().await;

    post_signin(app, &bruno.email, TEST_PASSWORD)
        .await
        .assert_error(403, "account_suspended");
    post_signin(app, &bruno.email, "wrong1234")
        .await
        .assert_error(403, "invalid_credentials");
}

#[tokio::test]
async fn a_suspended_account_cannot_be_found_or_paid() {
    let scenario = Scenario::start().await;
    let client = &scenario.ana.client;

    scenario.suspend_bruno().await;

    assert_eq!(
        client.get("/users/search?query=bruno").await.body,
        json!([])
    );
    client
        .get("/wallet/recipients/bruno")
        .await
        .assert_error(403, "user_unavailable");
}

#[tokio::test]
async fn a_reinstated_account_resumes_its_device() {
    let scenario = Scenario::start().await;
    let Scenario {
        app, bruno, rita, ..
    } = &scenario;
    scenario.suspend_bruno().await;

    let path = format!("/review/users/{}/reinstatement", bruno.id);
    rita.client
        .post(&path, json!({ "reason": "Appeal accepted" }))
        .await
        .expect_success();

    let session = Phone::from_user(bruno).sign_in(app, bruno).await;
    assert_eq!(session.expect_success()["deviceId"], json!(bruno.device_id));
}
