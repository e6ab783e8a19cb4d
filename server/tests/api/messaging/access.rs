//! Every conversation route and socket event, tried by users who are not current members.

use ciranda_server::openapi::create_document;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::support::messaging::TestConversation;
use crate::support::*;

const PATH_PREFIX: &str = "/conversations/{conversationId}";

/// What a former member may still do: read the earlier history, and mute.
const FORMER_MEMBER_OPERATIONS: [&str; 5] = [
    "get_conversation",
    "get_message",
    "list_message_changes",
    "list_messages",
    "set_conversation_muted",
];

/// Calls every operation below a conversation in the OpenAPI document, and returns the responses
/// by operation id.
async fn call_every_route(
    caller: &TestUser,
    group: &TestConversation,
    member_id: Uuid,
    message_id: Uuid,
) -> Vec<(String, TestResponse)> {
    let document = json!(create_document());
    let body = json!({ "name": "Paraty", "isMuted": true, "userIds": [caller.id] });
    let mut responses = Vec::new();

    for (path, operations) in document["paths"].as_object().unwrap() {
        let Some(suffix) = path.strip_prefix(PATH_PREFIX) else {
            continue;
        };
        let suffix = suffix
            .replace("{userId}", &member_id.to_string())
            .replace("{messageId}", &message_id.to_string());

        for (method, operation) in operations.as_object().unwrap() {
            let method: Method = method.to_uppercase().parse().unwrap();
            let request = caller.client.request(method, &group.get_path(&suffix));
            let response = TestResponse::from_request(request.query(&[("after", 0)]).json(&body));
            responses.push((
                operation["operationId"].as_str().unwrap().to_owned(),
                response.await,
            ));
        }
    }

    assert!(
        responses.len() >= 13,
        "found only {} operations",
        responses.len()
    );
    responses
}

async fn build_every_event(
    group: &TestConversation,
    member: &TestUser,
) -> [(&'static str, Value); 3] {
    [
        ("message:send", group.build_text(member).await),
        ("conversation:typing", json!({ "conversationId": group.id })),
        (
            "message:status",
            json!({ "conversationId": group.id, "status": "read", "sequenceNumber": 9 }),
        ),
    ]
}

#[tokio::test]
async fn a_non_member_gets_404_from_every_route() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let message_id = group.send_text(&ana).await;
    let outsider = app.create_test_user("outsider").await;

    for (operation_id, response) in call_every_route(&outsider, &group, bruno.id, message_id).await
    {
        assert_eq!(response.body["code"], "not_found", "{operation_id}");
    }
    assert_eq!(group.fetch(&ana, "").await["lastSequenceNumber"], 2);
}

#[tokio::test]
async fn a_non_member_gets_not_found_from_every_event() {
    let (app, group, [ana, _, _]) = start_group().await;
    let outsider = app.create_test_user("outsider").await;

    for (event, payload) in build_every_event(&group, &ana).await {
        assert_refused(&group.emit(&outsider, event, &payload).await, "not_found");
    }
}

#[tokio::test]
async fn a_former_admin_can_only_read_the_history_and_mute() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let message_id = group.send_text(&ana).await;
    group.remove_member(&ana, &ana).await.expect_success();

    for (operation_id, response) in call_every_route(&ana, &group, bruno.id, message_id).await {
        if FORMER_MEMBER_OPERATIONS.contains(&operation_id.as_str()) {
            assert_eq!(response.status, 200, "{operation_id}");
        } else {
            assert_eq!(response.body["code"], "not_member", "{operation_id}");
        }
    }
}

#[tokio::test]
async fn a_former_member_can_neither_send_nor_type() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    let [send, typing, _] = build_every_event(&group, &bruno).await;
    group.remove_member(&ana, &bruno).await.expect_success();

    for (event, payload) in [send, typing] {
        assert_refused(&group.emit(&bruno, event, &payload).await, "not_member");
    }
}

#[tokio::test]
async fn a_message_is_not_found_through_another_conversation() {
    let (app, group, [ana, bruno, carla]) = start_group().await;
    let direct = app.open_direct_conversation(&ana, &bruno).await;
    let message_id = direct.send_text(&ana).await;
    let path = group.get_path(&format!("/messages/{message_id}"));

    carla.client.get(&path).await.assert_error(404, "not_found");
    ana.client
        .delete(&path)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn a_non_member_cannot_download_an_attachment() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let (payload, url) = build_attachment(&conversation, &ana).await;
    conversation.send(&ana, &payload).await;
    let outsider = app.create_test_user("outsider").await;

    outsider
        .client
        .get(&url)
        .await
        .assert_error(404, "not_found");
}
