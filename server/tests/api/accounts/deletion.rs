use chrono::TimeDelta;
use ciranda_server::account::resume_account_erasures;
use ciranda_server::media::delete_unused_media;
use serde_json::{Value, json};

use super::flows::{count_table_rows, list_device_statuses, post_signin, post_signup, sign_up};
use crate::moderation::{add_comment, share_moment};
use crate::support::*;
use crate::verification::submit_verification;

/// Returns the app with the friends Ana and Bruno.
async fn start_with_friends() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;
    make_friends(&ana, &bruno).await;

    (app, ana, bruno)
}

async fn post_deletion(user: &TestUser, password: &str) -> TestResponse {
    user.client
        .post("/me/deletion", json!({ "password": password }))
        .await
}

async fn delete_account(app: &TestApp, user: &TestUser) {
    post_deletion(user, TEST_PASSWORD).await.expect_success();
    app.run_pending_jobs().await;
}

#[tokio::test]
async fn a_wrong_password_keeps_the_account() {
    let (_app, ana, _) = start_with_friends().await;

    let response = post_deletion(&ana, "wrong1234").await;

    response.assert_error(403, "wrong_password");
    assert_eq!(ana.client.get("/me").await.status, 200);
}

#[tokio::test]
async fn a_balance_keeps_the_account() {
    let (_app, ana, _) = start_with_friends().await;
    ana.top_up(5_000).await.expect_success();

    let response = post_deletion(&ana, TEST_PASSWORD).await;

    response.assert_error(409, "balance_remaining");
    assert_eq!(response.body["details"]["availableCents"], 5_000);
    assert_eq!(ana.client.get("/me").await.status, 200);
}

#[tokio::test]
async fn the_ledger_keeps_a_transfer_without_the_name() {
    let (app, ana, bruno) = start_with_friends().await;
    ana.top_up(5_000).await.expect_success();
    let transfer = json!({ "idempotencyKey": uuid::Uuid::new_v4(), "recipientId": bruno.id, "amountCents": 5_000 });
    ana.client
        .post("/wallet/transfers", transfer)
        .await
        .expect_success();

    delete_account(&app, &ana).await;

    let transaction = &bruno.client.get("/wallet/transactions").await.body["items"][0];
    assert_eq!(transaction["amountCents"], 5_000);
    assert_eq!(
        transaction["counterparty"]["displayName"],
        "Deleted account"
    );
}

#[tokio::test]
async fn revokes_the_devices_and_refuses_signin() {
    let (app, ana, _) = start_with_friends().await;

    delete_account(&app, &ana).await;

    assert_eq!(list_device_statuses(&app, &ana).await, ["revoked"]);
    post_signin(&app, &ana.email, TEST_PASSWORD)
        .await
        .assert_error(403, "invalid_credentials");
}

#[tokio::test]
async fn never_reissues_the_username() {
    let (app, ana, _) = start_with_friends().await;

    delete_account(&app, &ana).await;

    post_signup(&app, json!({ "username": "Ana" }))
        .await
        .assert_error(409, "username_taken");
}

#[tokio::test]
async fn frees_the_phone_and_the_email() {
    let (app, ana, _) = start_with_friends().await;
    delete_account(&app, &ana).await;

    let details = json!({ "username": "ana2", "phone": ana.phone, "email": ana.email });
    sign_up(&app, details).await;

    assert_eq!(count_table_rows(&app, "users").await, 3);
}

#[tokio::test]
async fn its_moments_leave_open_feeds() {
    let (app, ana, bruno) = start_with_friends().await;
    share_moment(&ana).await;
    let mut socket = app.connect_socket(&bruno).await;

    delete_account(&app, &ana).await;

    socket.wait_for_event("moments:changed").await;
    assert_eq!(bruno.client.get("/moments").await.body["items"], json!([]));
}

#[tokio::test]
async fn removes_its_comments_friendships_and_files() {
    let (app, ana, bruno) = start_with_friends().await;
    add_comment(&ana, share_moment(&bruno).await).await;
    share_moment(&ana).await;
    submit_verification(&ana).await.expect_success();

    delete_account(&app, &ana).await;
    delete_unused_media(app.state.clone()).await.unwrap();

    for table_name in ["moment_reactions", "friendships", "verifications"] {
        assert_eq!(count_table_rows(&app, table_name).await, 0, "{table_name}");
    }
    assert_eq!(count_table_rows(&app, "media").await, 1);
}

#[tokio::test]
async fn erases_its_messages_and_keeps_those_of_others() {
    let (app, ana, bruno) = start_with_friends().await;
    let chat = app.open_direct_conversation(&ana, &bruno).await;
    chat.send_text(&ana).await;
    let reply_id = chat.send_text(&bruno).await;
    chat.send_annotation(&ana, "reaction", reply_id).await;

    delete_account(&app, &ana).await;

    let payloads = pluck(&chat.list_messages(&bruno).await, "/payload");
    assert_eq!(
        payloads.iter().map(Value::is_null).collect::<Vec<_>>(),
        [true, false]
    );
    assert_eq!(
        chat.fetch(&bruno, "").await["sendRestriction"],
        "user_unavailable"
    );
}

#[tokio::test]
async fn its_group_gets_a_new_admin() {
    let (app, ana, bruno) = start_with_friends().await;
    let carla = app.create_test_user("carla").await;
    let group = app.create_test_group(&ana, &[&bruno, &carla]).await;

    delete_account(&app, &ana).await;

    let members = group.fetch(&bruno, "/members").await;
    assert_eq!(pluck(&members, "/role"), ["admin", "member"]);
}

#[tokio::test]
async fn cannot_receive_a_friend_request() {
    let (app, ana, bruno) = start_with_friends().await;
    delete_account(&app, &ana).await;

    let response = bruno
        .client
        .put(&format!("/friend-requests/{}", ana.id), json!({}))
        .await;

    response.assert_error(403, "user_unavailable");
}

#[tokio::test]
async fn resumes_an_erasure_whose_job_was_lost() {
    let (app, ana, _) = start_with_friends().await;
    share_moment(&ana).await;
    post_deletion(&ana, TEST_PASSWORD).await.expect_success();
    sqlx::query("DELETE FROM apalis.jobs")
        .execute(&app.state.db)
        .await
        .unwrap();

    app.clock.advance(TimeDelta::hours(1));
    resume_account_erasures(app.state.clone()).await.unwrap();
    app.run_pending_jobs().await;

    assert_eq!(count_table_rows(&app, "moments").await, 0);
}
