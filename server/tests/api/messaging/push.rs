use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

async fn list_pushed_tokens(app: &TestApp) -> Value {
    app.run_pending_jobs().await;

    pluck_values(&json!(app.inbox.list_pushes()), "/token")
}

#[tokio::test]
async fn a_push_has_the_senders_name_and_ids_only() {
    let (app, conversation, [ana, bruno]) = start_direct().await;

    let message_id = conversation.send_text(&ana).await;
    app.run_pending_jobs().await;

    let expected = json!([{
        "platform": "ios",
        "token": bruno.push_token,
        "title": "ana",
        "body": "New message",
        "data": { "type": "message", "conversationId": conversation.id, "messageId": message_id },
    }]);
    assert_eq!(json!(app.inbox.list_pushes()), expected);
}

#[tokio::test]
async fn pushes_only_to_the_recipients_devices_that_are_not_connected() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    app.add_test_device(&ana).await;
    let _socket = app.connect_socket(&app.add_test_device(&bruno).await).await;

    conversation.send_text(&ana).await;

    assert_eq!(list_pushed_tokens(&app).await, json!([bruno.push_token]));
}

#[tokio::test]
async fn enqueues_no_job_when_every_device_is_connected() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let _socket = app.connect_socket(&bruno).await;

    conversation.send_text(&ana).await;
    wait_until(async || app.state.tasks.is_empty()).await;

    let job_count: i64 = sqlx::query_scalar("SELECT count(*) FROM apalis.jobs")
        .fetch_one(&app.state.db)
        .await
        .unwrap();
    assert_eq!(job_count, 0);
}

#[tokio::test]
async fn a_muted_conversation_sends_no_push() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    bruno
        .client
        .put(&group.get_path("/mute"), json!({ "isMuted": true }))
        .await
        .expect_success();

    group.send_text(&ana).await;

    assert_eq!(list_pushed_tokens(&app).await, json!([carla.push_token]));
}

#[tokio::test]
async fn edits_and_reactions_send_no_push() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;

    conversation.send_annotation(&ana, "edit", message_id).await;
    conversation
        .send_annotation(&ana, "reaction", message_id)
        .await;

    assert_eq!(list_pushed_tokens(&app).await, json!([bruno.push_token]));
}

#[tokio::test]
async fn drops_the_queued_push_of_a_deleted_message() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;

    conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    assert_eq!(list_pushed_tokens(&app).await, json!([]));
}

#[tokio::test]
async fn a_queued_push_skips_members_who_left_or_joined_since() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    group.send_text(&ana).await;

    group.remove_member(&ana, &bruno).await.expect_success();
    group
        .add_member(&ana, &app.create_test_user("diego").await)
        .await
        .expect_success();

    assert_eq!(list_pushed_tokens(&app).await, json!([carla.push_token]));
}
