use serde_json::{Value, json};

use super::fixtures::*;

#[tokio::test]
async fn erases_the_message_its_edits_and_its_reactions_from_the_database() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    conversation.send_annotation(&ana, "edit", message_id).await;
    conversation
        .send_annotation(&bruno, "reaction", message_id)
        .await;

    conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    let remaining_count: i64 = sqlx::query_scalar(
        "SELECT count(*) FROM messages WHERE ciphertext IS NOT NULL OR wrapped_keys IS NOT NULL",
    )
    .fetch_one(&app.state.db)
    .await
    .unwrap();
    assert_eq!(remaining_count, 0);
}

#[tokio::test]
async fn a_page_shows_a_tombstone() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    conversation
        .send_annotation(&bruno, "reaction", message_id)
        .await;

    conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    let messages = conversation.list_messages(&bruno).await;
    assert_eq!(pluck_values(&messages, "/id"), json!([message_id]));
    assert!(messages[0]["deletedAt"].is_string());
    assert_eq!(messages[0]["payload"], Value::Null);
    assert_eq!(messages[0]["key"], Value::Null);
}

#[tokio::test]
async fn announces_the_deletion_live_and_in_catch_up() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    let mut socket = app.connect_socket(&bruno).await;

    conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    let event = socket.wait_for_event("message:new").await;
    assert_eq!(event["kind"], "deletion");
    assert_eq!(event["targetMessageId"], json!(message_id));
    assert_eq!(
        conversation.fetch(&bruno, "/changes?after=1").await["messages"],
        json!([event])
    );
}

#[tokio::test]
async fn a_repeated_deletion_returns_the_same_entry() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;

    let first = conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();
    let second = conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    assert_eq!(second, first);
}

#[tokio::test]
async fn an_admin_cannot_delete_another_members_message() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let message_id = group.send_text(&bruno).await;

    group
        .delete_message(&ana, message_id)
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn a_system_entry_cannot_be_deleted() {
    let (_app, group, [ana, _, _]) = start_group().await;
    let messages = group.list_messages(&ana).await;
    let entry_id = messages[0]["id"].as_str().unwrap().parse().unwrap();

    group
        .delete_message(&ana, entry_id)
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn refuses_an_edit_of_a_deleted_message() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    let edit = conversation
        .build_annotation(&ana, "edit", message_id)
        .await;

    assert_refused(&conversation.try_send(&ana, &edit).await, "not_found");
}

#[tokio::test]
async fn a_retried_send_does_not_restore_a_deleted_message() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let payload = conversation.build_text(&ana).await;
    let message_id = conversation.send(&ana, &payload).await;
    conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    conversation.send(&ana, &payload).await;

    assert_eq!(
        pluck_values(&conversation.list_messages(&bruno).await, "/payload"),
        json!([null])
    );
}
