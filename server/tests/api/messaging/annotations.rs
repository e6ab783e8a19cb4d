//! Edits and reactions.

use serde_json::json;

use super::fixtures::*;

#[tokio::test]
async fn a_page_has_only_the_latest_edit() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    conversation.send_annotation(&ana, "edit", message_id).await;
    let latest_id = conversation.send_annotation(&ana, "edit", message_id).await;

    let messages = conversation.list_messages(&bruno).await;

    assert_eq!(
        pluck_values(&messages, "/id"),
        json!([message_id, latest_id])
    );
}

#[tokio::test]
async fn a_page_has_the_latest_reaction_of_each_user() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    conversation
        .send_annotation(&bruno, "reaction", message_id)
        .await;
    let ana_id = conversation
        .send_annotation(&ana, "reaction", message_id)
        .await;
    let bruno_id = conversation
        .send_annotation(&bruno, "reaction", message_id)
        .await;

    let messages = conversation.list_messages(&ana).await;

    assert_eq!(
        pluck_values(&messages, "/id"),
        json!([message_id, ana_id, bruno_id])
    );
}

#[tokio::test]
async fn the_page_limit_counts_only_messages() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let older_id = conversation.send_text(&ana).await;
    let newer_id = conversation.send_text(&ana).await;
    conversation
        .send_annotation(&bruno, "reaction", older_id)
        .await;

    let page = conversation.fetch(&ana, "/messages?limit=1").await;

    assert_eq!(pluck_values(&page["messages"], "/id"), json!([newer_id]));
    assert_eq!(page["coveredSequenceNumber"], 3);
}

#[tokio::test]
async fn only_the_author_edits() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;

    let edit = conversation
        .build_annotation(&bruno, "edit", message_id)
        .await;

    assert_refused(&conversation.try_send(&bruno, &edit).await, "forbidden");
}

#[tokio::test]
async fn refuses_a_target_in_another_conversation() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let direct = app.open_direct_conversation(&ana, &bruno).await;
    let message_id = direct.send_text(&ana).await;

    let edit = group.build_annotation(&ana, "edit", message_id).await;

    assert_refused(&group.try_send(&ana, &edit).await, "not_found");
}

#[tokio::test]
async fn refuses_a_reaction_to_a_reaction() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    let reaction_id = conversation
        .send_annotation(&bruno, "reaction", message_id)
        .await;

    let reaction = conversation
        .build_annotation(&ana, "reaction", reaction_id)
        .await;

    assert_refused(&conversation.try_send(&ana, &reaction).await, "not_found");
}

#[tokio::test]
async fn refuses_a_reaction_to_a_message_from_before_joining() {
    let (app, group, [ana, _, _]) = start_group().await;
    let earlier_id = group.send_text(&ana).await;
    let diego = app.create_test_user("diego").await;
    group.add_member(&ana, &diego).await.expect_success();

    let reaction = group.build_annotation(&diego, "reaction", earlier_id).await;

    assert_refused(&group.try_send(&diego, &reaction).await, "not_found");
}

#[tokio::test]
async fn emits_an_edit_only_to_members_who_may_read_its_target() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let earlier_id = group.send_text(&ana).await;
    let diego = app.create_test_user("diego").await;
    group.add_member(&ana, &diego).await.expect_success();
    let mut bruno_socket = app.connect_socket(&bruno).await;
    let mut diego_socket = app.connect_socket(&diego).await;

    group.send_annotation(&ana, "edit", earlier_id).await;

    assert_eq!(bruno_socket.drain_events("message:new").await.len(), 1);
    assert_eq!(diego_socket.drain_events("message:new").await.len(), 0);
}

#[tokio::test]
async fn a_removed_member_gets_no_later_edit_of_a_message_that_they_have() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let message_id = group.send_text(&ana).await;
    group.remove_member(&ana, &bruno).await.expect_success();

    group.send_annotation(&ana, "edit", message_id).await;

    let messages = group.list_messages(&bruno).await;
    assert_eq!(
        pluck_values(&messages, "/kind"),
        json!(["system", "text", "system"])
    );
}
