use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::support::messaging::TestConversation;
use crate::support::*;

async fn list_roles(group: &TestConversation, viewer: &TestUser) -> Value {
    let members = group.fetch(viewer, "/members").await;
    let members = members.as_array().unwrap().iter();

    members
        .map(|member| json!([member["user"]["username"], member["role"]]))
        .collect()
}

async fn promote_member(
    group: &TestConversation,
    actor: &TestUser,
    user: &TestUser,
) -> TestResponse {
    actor
        .client
        .put(&group.get_path(&format!("/admins/{}", user.id)), json!({}))
        .await
}

async fn post_group(creator: &TestUser, name: &str, member_ids: &[Uuid]) -> TestResponse {
    let body = json!({ "name": name, "memberIds": member_ids });

    creator.client.post("/conversations/groups", body).await
}

#[tokio::test]
async fn the_creator_is_the_admin() {
    let (_app, group, [_, bruno, _]) = start_group().await;

    let expected = json!([["ana", "admin"], ["bruno", "member"], ["carla", "member"]]);
    assert_eq!(list_roles(&group, &bruno).await, expected);
}

#[tokio::test]
async fn creates_a_group_with_a_trimmed_name_and_a_photo() {
    let (_app, _, [ana, bruno, carla]) = start_group().await;
    let photo_ref = upload_photo(&ana, "group_photo").await;
    let body = json!({ "name": "  Família  Souza ", "memberIds": [bruno.id, carla.id], "photoRef": photo_ref });

    let group = ana
        .client
        .post("/conversations/groups", body)
        .await
        .expect_success();

    assert_eq!(group["name"], "Família Souza");
    assert_eq!(group["photoUrl"], format!("/media/{photo_ref}"));
    assert_eq!(group["memberCount"], 3);
}

#[tokio::test]
async fn needs_2_to_255_distinct_other_members() {
    let (_app, _, [ana, bruno, _]) = start_group().await;
    let too_many_ids: Vec<Uuid> = (0..256).map(|_| Uuid::new_v4()).collect();

    for member_ids in [
        vec![bruno.id, bruno.id],
        vec![ana.id, bruno.id],
        too_many_ids,
    ] {
        post_group(&ana, "Trip", &member_ids)
            .await
            .assert_invalid_field("memberIds");
    }
}

#[tokio::test]
async fn needs_a_name_of_1_to_60_characters() {
    let (_app, _, [ana, bruno, carla]) = start_group().await;

    for name in [" ", &"a".repeat(61)] {
        post_group(&ana, name, &[bruno.id, carla.id])
            .await
            .assert_invalid_field("name");
    }
}

#[tokio::test]
async fn refuses_an_unknown_member() {
    let (_app, _, [ana, bruno, _]) = start_group().await;

    post_group(&ana, "Trip", &[bruno.id, Uuid::new_v4()])
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn a_blocked_user_cannot_add_the_blocker_to_a_group() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let diego = app.create_test_user("diego").await;
    block_user(&diego, &ana).await;

    group
        .add_member(&ana, &diego)
        .await
        .assert_error(403, "user_unavailable");
    post_group(&ana, "Trip", &[bruno.id, diego.id])
        .await
        .assert_error(403, "user_unavailable");
}

#[tokio::test]
async fn only_admins_change_the_group() {
    let (app, group, [_, bruno, carla]) = start_group().await;
    let diego = app.create_test_user("diego").await;

    let responses = [
        bruno
            .client
            .patch(&group.get_path(""), json!({ "name": "Mine" }))
            .await,
        bruno
            .client
            .patch(&group.get_path(""), json!({ "photoRef": null }))
            .await,
        group.add_member(&bruno, &diego).await,
        group.remove_member(&bruno, &carla).await,
        promote_member(&group, &bruno, &bruno).await,
    ];

    for response in responses {
        response.assert_error(403, "admin_required");
    }
}

#[tokio::test]
async fn writes_a_system_entry_for_each_change() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    let diego = app.create_test_user("diego").await;
    let body = json!({ "name": "Paraty", "photoRef": upload_photo(&ana, "group_photo").await });

    ana.client
        .patch(&group.get_path(""), body)
        .await
        .expect_success();
    group.add_member(&ana, &diego).await.expect_success();
    promote_member(&group, &ana, &bruno).await.expect_success();
    group.remove_member(&bruno, &carla).await.expect_success();
    group.remove_member(&diego, &diego).await.expect_success();

    let expected = json!([
        { "type": "system", "event": "group_created", "userIds": [] },
        { "type": "system", "event": "group_renamed", "userIds": [] },
        { "type": "system", "event": "photo_changed", "userIds": [] },
        { "type": "system", "event": "members_added", "userIds": [diego.id] },
        { "type": "system", "event": "admin_promoted", "userIds": [bruno.id] },
        { "type": "system", "event": "member_removed", "userIds": [carla.id] },
        { "type": "system", "event": "member_left", "userIds": [] },
    ]);
    assert_eq!(
        pluck_values(&group.list_messages(&ana).await, "/reference"),
        expected
    );
}

#[tokio::test]
async fn a_request_that_changes_nothing_writes_no_entry() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let body = json!({ "name": "Ubatuba", "photoRef": null });

    ana.client
        .patch(&group.get_path(""), body)
        .await
        .expect_success();
    group.add_member(&ana, &bruno).await.expect_success();
    promote_member(&group, &ana, &ana).await.expect_success();

    assert_eq!(group.fetch(&ana, "").await["lastSequenceNumber"], 1);
}

#[tokio::test]
async fn the_last_admin_leaving_promotes_the_oldest_member() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    let alice = app.create_test_user("alice").await;
    group.add_member(&ana, &alice).await.expect_success();
    group.remove_member(&ana, &bruno).await.expect_success();
    group.add_member(&ana, &bruno).await.expect_success();

    group.remove_member(&ana, &ana).await.expect_success();

    let expected = json!([["carla", "admin"], ["alice", "member"], ["bruno", "member"]]);
    assert_eq!(list_roles(&group, &carla).await, expected);
}

#[tokio::test]
async fn an_admin_leaving_promotes_nobody_while_another_remains() {
    let (_app, group, [ana, _, carla]) = start_group().await;
    promote_member(&group, &ana, &carla).await.expect_success();

    group.remove_member(&ana, &ana).await.expect_success();

    assert_eq!(
        list_roles(&group, &carla).await,
        json!([["carla", "admin"], ["bruno", "member"]])
    );
}

#[tokio::test]
async fn every_member_can_leave() {
    let (_app, group, members) = start_group().await;

    for member in &members {
        let conversation = group.remove_member(member, member).await.expect_success();

        assert_eq!(conversation["sendRestriction"], "not_member");
    }
}

#[tokio::test]
async fn a_direct_conversation_has_no_membership_changes() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let carla = app.create_test_user("carla").await;

    conversation
        .add_member(&ana, &carla)
        .await
        .assert_error(409, "not_group");
    conversation
        .remove_member(&ana, &ana)
        .await
        .assert_error(409, "not_group");
}
