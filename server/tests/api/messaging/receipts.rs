use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::messaging::TestConversation;
use crate::support::*;

fn get_status(source: &Value) -> Value {
    json!([
        source["deliveredSequenceNumber"],
        source["readSequenceNumber"]
    ])
}

/// Returns `[delivered, read]` as `author` sees them.
async fn fetch_status(conversation: &TestConversation, author: &TestUser) -> Value {
    get_status(&conversation.fetch(author, "").await)
}

async fn drain_statuses(socket: &mut TestSocket) -> Value {
    socket
        .drain_events("message:status")
        .await
        .iter()
        .map(get_status)
        .collect()
}

#[tokio::test]
async fn tells_the_author_of_delivery_and_then_of_reading() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;
    let mut socket = app.connect_socket(&ana).await;

    conversation.update_marker(&bruno, "delivered", 1).await;
    conversation.update_marker(&bruno, "read", 1).await;

    assert_eq!(drain_statuses(&mut socket).await, json!([[1, 0], [1, 1]]));
}

#[tokio::test]
async fn read_implies_delivered() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;

    conversation.update_marker(&bruno, "read", 1).await;

    assert_eq!(fetch_status(&conversation, &ana).await, json!([1, 1]));
}

#[tokio::test]
async fn reading_on_the_desktop_clears_the_phones_count() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let desktop = app.add_test_device(&bruno).await;
    conversation.send_text(&ana).await;
    let mut phone_socket = app.connect_socket(&bruno).await;

    conversation.update_marker(&desktop, "read", 1).await;

    let event = phone_socket.wait_for_event("conversation:read").await;
    assert_eq!(event["lastReadSequenceNumber"], 1);
    assert_eq!(conversation.fetch(&bruno, "").await["unreadCount"], 0);
}

#[tokio::test]
async fn a_late_older_marker_does_not_raise_the_count() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;
    conversation.send_text(&ana).await;
    conversation.update_marker(&bruno, "read", 2).await;

    conversation.update_marker(&bruno, "read", 1).await;

    assert_eq!(conversation.fetch(&bruno, "").await["unreadCount"], 0);
}

#[tokio::test]
async fn a_marker_does_not_cover_future_messages() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;

    conversation.update_marker(&bruno, "read", i64::MAX).await;
    conversation.send_text(&ana).await;

    assert_eq!(conversation.fetch(&bruno, "").await["unreadCount"], 1);
}

#[tokio::test]
async fn ignores_a_marker_from_a_device_without_the_key() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;
    let new_phone = app.add_test_device(&bruno).await;

    conversation.update_marker(&new_phone, "read", 1).await;

    assert_eq!(fetch_status(&conversation, &ana).await, json!([0, 0]));
}

#[tokio::test]
async fn a_group_message_causes_one_event_when_the_last_member_has_read_it() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    group.send_text(&ana).await;
    let mut ana_socket = app.connect_socket(&ana).await;
    let mut bruno_socket = app.connect_socket(&bruno).await;

    group.update_marker(&bruno, "read", 2).await;
    group.update_marker(&carla, "read", 2).await;

    assert_eq!(drain_statuses(&mut ana_socket).await, json!([[2, 2]]));
    assert_eq!(drain_statuses(&mut bruno_socket).await, json!([]));
}

#[tokio::test]
async fn a_new_member_does_not_lower_the_status_of_earlier_messages() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    group.send_text(&ana).await;
    group.update_marker(&bruno, "read", 2).await;
    group.update_marker(&carla, "read", 2).await;

    group
        .add_member(&ana, &app.create_test_user("diego").await)
        .await
        .expect_success();

    assert_eq!(fetch_status(&group, &ana).await, json!([2, 2]));
}

#[tokio::test]
async fn a_former_member_does_not_hold_back_the_status() {
    let (_app, group, [ana, bruno, carla]) = start_group().await;
    group.send_text(&ana).await;
    group.update_marker(&bruno, "read", 2).await;

    group.remove_member(&carla, &carla).await.expect_success();

    assert_eq!(fetch_status(&group, &ana).await, json!([2, 2]));
}

#[tokio::test]
async fn message_info_lists_the_status_of_each_recipient() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    group
        .add_member(&ana, &app.create_test_user("diego").await)
        .await
        .expect_success();
    let message_id = group.send_text(&ana).await;
    group
        .add_member(&ana, &app.create_test_user("elisa").await)
        .await
        .expect_success();
    group.update_marker(&bruno, "read", 3).await;
    group.update_marker(&carla, "delivered", 3).await;

    let receipts = group
        .fetch(&ana, &format!("/messages/{message_id}/receipts"))
        .await;

    assert_eq!(
        pluck_values(&receipts, "/user/username"),
        json!(["bruno", "carla", "diego"])
    );
    assert_eq!(
        pluck_values(&receipts, "/status"),
        json!(["read", "delivered", "sent"])
    );
}

#[tokio::test]
async fn only_the_author_sees_message_info() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let message_id = group.send_text(&ana).await;

    let path = group.get_path(&format!("/messages/{message_id}/receipts"));

    bruno.client.get(&path).await.assert_error(403, "forbidden");
}
