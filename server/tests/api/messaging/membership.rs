//! What new, removed and returning members may read.

use serde_json::json;

use super::fixtures::*;

#[tokio::test]
async fn a_new_member_reads_nothing_from_before_joining() {
    let (app, group, [ana, _, _]) = start_group().await;
    let earlier_id = group.send_text(&ana).await;
    let diego = app.create_test_user("diego").await;

    group.add_member(&ana, &diego).await.expect_success();

    let changes = group.fetch(&diego, "/changes?after=0").await;
    assert_eq!(
        pluck_values(&changes["messages"], "/reference/event"),
        json!(["members_added"])
    );
    assert_eq!(group.list_messages(&diego).await, changes["messages"]);
    let path = group.get_path(&format!("/messages/{earlier_id}"));
    diego.client.get(&path).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn a_removed_member_keeps_the_history_up_to_the_removal() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    group.send_text(&ana).await;

    group.remove_member(&ana, &bruno).await.expect_success();
    group.send_text(&ana).await;

    let changes = group.fetch(&bruno, "/changes?after=0").await;
    assert_eq!(
        pluck_values(&changes["messages"], "/sequenceNumber"),
        json!([1, 2, 3])
    );
    assert_eq!(changes["coveredSequenceNumber"], 3);
    assert_eq!(group.list_messages(&bruno).await, changes["messages"]);
}

#[tokio::test]
async fn a_removed_members_summary_reveals_no_later_activity() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    group.remove_member(&ana, &bruno).await.expect_success();
    let summary = group.fetch(&bruno, "").await;

    ana.client
        .patch(&group.get_path(""), json!({ "name": "Paraty" }))
        .await
        .expect_success();
    group.send_text(&ana).await;

    assert_eq!(group.fetch(&bruno, "").await, summary);
}

#[tokio::test]
async fn a_removed_member_is_told_of_the_removal() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let mut socket = app.connect_socket(&bruno).await;

    group.remove_member(&ana, &bruno).await.expect_success();

    assert_eq!(
        socket.wait_for_event("message:new").await["reference"]["event"],
        "member_removed"
    );
    assert_eq!(socket.drain_events("conversation:changed").await.len(), 1);
}

#[tokio::test]
async fn a_member_removed_while_a_message_is_queued_gets_no_key_event_push_or_media() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    let connected_device = app.add_test_device(&bruno).await;
    let (mut payload, url) = build_attachment(&group, &ana).await;
    group.remove_member(&ana, &bruno).await.expect_success();
    let mut socket = app.connect_socket(&connected_device).await;

    assert_refused(&group.try_send(&ana, &payload).await, "device_mismatch");
    payload["wrappedKeys"] = group.build_text(&ana).await["wrappedKeys"].take();
    group.send(&ana, &payload).await;
    app.run_pending_jobs().await;

    assert_eq!(
        pluck_values(&group.list_messages(&bruno).await, "/kind"),
        json!(["system", "system"])
    );
    assert_eq!(socket.drain_events("message:new").await.len(), 0);
    assert_eq!(
        pluck_values(&json!(app.inbox.list_pushes()), "/token"),
        json!([carla.push_token])
    );
    bruno.client.get(&url).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn a_returning_member_reads_both_periods_and_not_the_gap() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    group.send_text(&ana).await;
    group.remove_member(&ana, &bruno).await.expect_success();
    group.send_text(&ana).await;

    group.add_member(&ana, &bruno).await.expect_success();
    group.send_text(&ana).await;

    let messages = group.list_messages(&bruno).await;
    assert_eq!(
        pluck_values(&messages, "/sequenceNumber"),
        json!([1, 2, 3, 5, 6])
    );
}

#[tokio::test]
async fn a_returning_admin_is_an_ordinary_member() {
    let (_app, group, [ana, bruno, carla]) = start_group().await;
    group.remove_member(&carla, &carla).await.expect_success();
    group.remove_member(&ana, &ana).await.expect_success();

    group.add_member(&bruno, &ana).await.expect_success();

    assert_eq!(group.fetch(&ana, "").await["role"], "member");
}
