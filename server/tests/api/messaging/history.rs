use serde_json::{Value, json};

use super::fixtures::*;

#[tokio::test]
async fn pages_from_the_newest_message_to_the_oldest() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    for _ in 0..4 {
        conversation.send_text(&ana).await;
    }

    let newer = conversation.fetch(&bruno, "/messages?limit=2").await;
    let older = conversation
        .fetch(&bruno, "/messages?limit=2&before=3")
        .await;

    assert_eq!(
        pluck_values(&newer["messages"], "/sequenceNumber"),
        json!([3, 4])
    );
    assert_eq!(newer["nextBefore"], 3);
    assert_eq!(
        pluck_values(&older["messages"], "/sequenceNumber"),
        json!([1, 2])
    );
    assert_eq!(older["nextBefore"], Value::Null);
}

#[tokio::test]
async fn catches_up_on_a_backlog_and_a_live_message_once_each_and_in_order() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    for _ in 0..4 {
        conversation.send_text(&ana).await;
    }

    let first = conversation.fetch(&bruno, "/changes?after=0&limit=3").await;
    conversation.send_text(&ana).await;
    let second = conversation.fetch(&bruno, "/changes?after=3&limit=3").await;

    assert_eq!(
        pluck_values(&first["messages"], "/sequenceNumber"),
        json!([1, 2, 3])
    );
    assert_eq!(
        (&first["coveredSequenceNumber"], &first["hasMore"]),
        (&json!(3), &json!(true))
    );
    assert_eq!(
        pluck_values(&second["messages"], "/sequenceNumber"),
        json!([4, 5])
    );
    assert_eq!(
        (&second["coveredSequenceNumber"], &second["hasMore"]),
        (&json!(5), &json!(false))
    );
}

#[tokio::test]
async fn catch_up_covers_entries_that_the_member_may_not_read() {
    let (app, group, [ana, _, _]) = start_group().await;
    let earlier_id = group.send_text(&ana).await;
    let diego = app.create_test_user("diego").await;
    group.add_member(&ana, &diego).await.expect_success();
    group.send_annotation(&ana, "edit", earlier_id).await;

    let changes = group.fetch(&diego, "/changes?after=3").await;

    assert_eq!(changes["messages"], json!([]));
    assert_eq!(changes["coveredSequenceNumber"], 4);
}

#[tokio::test]
async fn a_new_device_gets_earlier_messages_without_a_key() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;
    let new_phone = app.add_test_device(&bruno).await;

    let messages = conversation.list_messages(&new_phone).await;

    assert!(messages[0]["payload"].is_object());
    assert_eq!(messages[0]["key"], Value::Null);
}

#[tokio::test]
async fn includes_the_public_keys_of_a_revoked_sender_device() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    conversation.send_text(&ana).await;
    revoke_device(&app, ana.device_id).await;

    let messages = conversation.list_messages(&bruno).await;

    assert_eq!(
        messages[0]["payload"]["senderDevice"]["id"],
        json!(ana.device_id)
    );
}

#[tokio::test]
async fn names_senders_who_have_left() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    group.send_text(&bruno).await;
    group.remove_member(&bruno, &bruno).await.expect_success();

    let page = group.fetch(&ana, "/messages").await;

    assert_eq!(
        pluck_values(&page["users"], "/username"),
        json!(["ana", "bruno"])
    );
}

#[tokio::test]
async fn returns_one_message_with_its_reactions() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    conversation.send_text(&ana).await;
    let reaction_id = conversation
        .send_annotation(&bruno, "reaction", message_id)
        .await;

    let set = conversation
        .fetch(&ana, &format!("/messages/{message_id}"))
        .await;

    assert_eq!(
        pluck_values(&set["messages"], "/id"),
        json!([message_id, reaction_id])
    );
}

#[tokio::test]
async fn refuses_a_limit_out_of_range() {
    let (_app, conversation, [ana, _]) = start_direct().await;

    for suffix in [
        "/messages?limit=0",
        "/messages?limit=101",
        "/changes?after=0&limit=201",
    ] {
        ana.client
            .get(&conversation.get_path(suffix))
            .await
            .assert_invalid_field("limit");
    }
}
