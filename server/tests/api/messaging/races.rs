use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use super::locks::{lock_conversation, wait_for_blocked_statements};
use crate::support::messaging::TestConversation;
use crate::support::*;

/// Starts `second` before `first` can commit, and lets `first` have the lock first.
async fn run_race<A, B>(
    app: &TestApp,
    conversation: &TestConversation,
    first: impl Future<Output = A>,
    second: impl Future<Output = B>,
) -> (A, B) {
    let lock = lock_conversation(app, conversation.id).await;
    let start_second = async {
        wait_for_blocked_statements(app, 1).await;
        second.await
    };
    let release_lock = async {
        wait_for_blocked_statements(app, 2).await;
        lock.rollback().await.unwrap();
    };

    let (first_output, second_output, ()) = tokio::join!(first, start_second, release_lock);
    (first_output, second_output)
}

#[tokio::test]
async fn refuses_a_send_that_races_the_senders_removal() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let payload = group.build_text(&bruno).await;

    let removal = group.remove_member(&ana, &bruno);
    let (_, ack) = run_race(&app, &group, removal, group.try_send(&bruno, &payload)).await;

    assert_refused(&ack, "not_member");
}

#[tokio::test]
async fn refuses_a_key_for_a_member_whose_removal_races_the_send() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    let payload = group.build_text(&carla).await;

    let removal = group.remove_member(&ana, &bruno);
    let (_, ack) = run_race(&app, &group, removal, group.try_send(&carla, &payload)).await;

    assert_eq!(
        ack["error"]["details"]["extraDeviceIds"],
        json!([bruno.device_id])
    );
}

#[tokio::test]
async fn accepts_a_send_that_races_a_rename() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let payload = group.build_text(&bruno).await;
    let path = group.get_path("");

    let rename = ana.client.patch(&path, json!({ "name": "Paraty" }));
    let (_, ack) = run_race(&app, &group, rename, group.try_send(&bruno, &payload)).await;

    assert_eq!(ack["data"]["sequenceNumber"], 3);
}

#[tokio::test]
async fn refuses_an_edit_that_races_the_deletion_of_its_target() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let message_id = conversation.send_text(&ana).await;
    let edit = conversation
        .build_annotation(&ana, "edit", message_id)
        .await;

    let deletion = conversation.delete_message(&ana, message_id);
    let (_, ack) = run_race(
        &app,
        &conversation,
        deletion,
        conversation.try_send(&ana, &edit),
    )
    .await;

    assert_refused(&ack, "not_found");
}

#[tokio::test]
async fn concurrent_additions_stop_at_256_members() {
    let (app, group, [ana, _, _]) = start_group().await;
    let mut users = Vec::new();
    for index in 0..254 {
        users.push(app.create_test_user(&format!("user{index}")).await);
    }
    let user_ids: Vec<Uuid> = users[2..].iter().map(|user| user.id).collect();
    let body = json!({ "userIds": user_ids });
    ana.client
        .post(&group.get_path("/members"), body)
        .await
        .expect_success();

    let additions = (
        group.add_member(&ana, &users[0]),
        group.add_member(&ana, &users[1]),
    );
    let (first, second) = run_race(&app, &group, additions.0, additions.1).await;

    assert_eq!(first.expect_success()["memberCount"], 256);
    second.assert_error(409, "group_full");
}
