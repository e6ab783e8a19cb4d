use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

async fn list_conversation_ids(user: &TestUser) -> Value {
    pluck_values(
        &user.client.get("/conversations").await.expect_success()["items"],
        "/id",
    )
}

#[tokio::test]
async fn two_users_who_open_a_chat_at_once_share_one_conversation() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;

    let (first, second) = tokio::join!(
        app.open_direct_conversation(&ana, &bruno),
        app.open_direct_conversation(&bruno, &ana),
    );

    assert_eq!(first.id, second.id);
}

#[tokio::test]
async fn refuses_a_conversation_with_oneself_or_an_unknown_user() {
    let (_app, _, [ana, _]) = start_direct().await;

    let own = ana
        .client
        .post("/conversations/direct", json!({ "userId": ana.id }))
        .await;
    let unknown = ana
        .client
        .post("/conversations/direct", json!({ "userId": Uuid::new_v4() }))
        .await;

    own.assert_invalid_field("userId");
    unknown.assert_error(404, "not_found");
}

#[tokio::test]
async fn lists_a_direct_conversation_once_it_has_a_message() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    assert_eq!(list_conversation_ids(&bruno).await, json!([]));

    conversation.send_text(&ana).await;

    assert_eq!(
        list_conversation_ids(&bruno).await,
        json!([conversation.id])
    );
}

#[tokio::test]
async fn sorts_by_the_last_message_and_ignores_reactions() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let direct = app.open_direct_conversation(&ana, &bruno).await;
    let direct_message_id = direct.send_text(&ana).await;
    group.send_text(&ana).await;

    direct
        .send_annotation(&bruno, "reaction", direct_message_id)
        .await;

    assert_eq!(
        list_conversation_ids(&ana).await,
        json!([group.id, direct.id])
    );
}

#[tokio::test]
async fn pages_through_the_list() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let direct = app.open_direct_conversation(&ana, &bruno).await;
    direct.send_text(&ana).await;

    let first = ana
        .client
        .get("/conversations?limit=1")
        .await
        .expect_success();
    let path = format!(
        "/conversations?limit=1&cursor={}",
        first["nextCursor"].as_str().unwrap()
    );
    let second = ana.client.get(&path).await.expect_success();

    assert_eq!(pluck_values(&first["items"], "/id"), json!([direct.id]));
    assert_eq!(pluck_values(&second["items"], "/id"), json!([group.id]));
    assert_eq!(second["nextCursor"], Value::Null);
}

#[tokio::test]
async fn previews_the_last_message_with_its_edit_and_sender() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let message_id = group.send_text(&bruno).await;
    let edit_id = group.send_annotation(&bruno, "edit", message_id).await;
    group.send_annotation(&ana, "reaction", message_id).await;

    let preview = &group.fetch(&ana, "").await["preview"];

    assert_eq!(
        pluck_values(&preview["messages"], "/id"),
        json!([message_id, edit_id])
    );
    assert_eq!(
        pluck_values(&preview["users"], "/username"),
        json!(["bruno"])
    );
}

#[tokio::test]
async fn shows_each_user_the_other_as_the_peer() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;

    assert_eq!(
        conversation.fetch(&ana, "").await["peer"]["username"],
        "bruno"
    );
    assert_eq!(
        conversation.fetch(&bruno, "").await["peer"]["username"],
        "ana"
    );
}

#[tokio::test]
async fn says_whether_the_peer_is_a_friend() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    assert_eq!(conversation.fetch(&ana, "").await["isPeerFriend"], false);

    make_friends(&ana, &bruno).await;

    assert_eq!(conversation.fetch(&ana, "").await["isPeerFriend"], true);
}

#[tokio::test]
async fn only_the_blocker_learns_of_the_block() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;

    block_user(&ana, &bruno).await;

    assert_eq!(
        conversation.fetch(&ana, "").await["sendRestriction"],
        "user_blocked"
    );
    assert_eq!(
        conversation.fetch(&bruno, "").await["sendRestriction"],
        "user_unavailable"
    );
}

#[tokio::test]
async fn counts_only_other_peoples_undeleted_messages_as_unread() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let own_id = group.send_text(&bruno).await;
    let deleted_id = group.send_text(&ana).await;
    group
        .delete_message(&ana, deleted_id)
        .await
        .expect_success();
    group.send_annotation(&ana, "reaction", own_id).await;
    group.send_text(&ana).await;

    assert_eq!(group.fetch(&bruno, "").await["unreadCount"], 1);
}

#[tokio::test]
async fn caps_the_unread_count_at_100() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let mut payload = conversation.build_text(&ana).await;
    let mut socket = app.connect_socket(&ana).await;

    for _ in 0..101 {
        payload["id"] = json!(Uuid::new_v4());
        socket.emit_with_ack("message:send", payload.clone()).await;
    }

    let summary = conversation.fetch(&bruno, "").await;
    assert_eq!(summary["lastSequenceNumber"], 101);
    assert_eq!(summary["unreadCount"], 100);
}

#[tokio::test]
async fn a_new_device_does_not_count_messages_that_it_cannot_read() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;
    let new_phone = app.add_test_device(&bruno).await;
    conversation.send_text(&ana).await;

    assert_eq!(conversation.fetch(&new_phone, "").await["unreadCount"], 1);
    assert_eq!(conversation.fetch(&bruno, "").await["unreadCount"], 2);
}

#[tokio::test]
async fn muting_is_visible_only_to_the_users_own_devices() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let mut socket = app.connect_socket(&app.add_test_device(&ana).await).await;

    let path = conversation.get_path("/mute");
    let updated = ana
        .client
        .put(&path, json!({ "isMuted": true }))
        .await
        .expect_success();

    assert_eq!(updated["isMuted"], true);
    assert_eq!(socket.drain_events("conversation:changed").await.len(), 1);
    assert_eq!(conversation.fetch(&bruno, "").await["isMuted"], false);
}
