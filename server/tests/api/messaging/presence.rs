//! Online state, last seen, typing and the privacy settings.

use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

async fn start_friends() -> (TestApp, [TestUser; 2]) {
    let (app, _, [ana, bruno]) = start_direct().await;
    make_friends(&ana, &bruno).await;

    (app, [ana, bruno])
}

async fn fetch_presence(viewer: &TestUser, user: &TestUser) -> Value {
    viewer
        .client
        .get(&format!("/users/{}/presence", user.id))
        .await
        .expect_success()
}

fn create_hidden_presence(user: &TestUser) -> Value {
    json!({ "userId": user.id, "isOnline": false, "lastSeenAt": null })
}

async fn update_privacy(user: &TestUser, settings: Value) -> Value {
    user.client
        .patch("/me/privacy", settings)
        .await
        .expect_success()
}

async fn is_found_by_phone(searcher: &TestUser, user: &TestUser) -> bool {
    let body = json!({ "phones": [user.phone] });

    searcher
        .client
        .post("/users/lookup", body)
        .await
        .expect_success()
        != json!([])
}

#[tokio::test]
async fn tells_a_friend_of_going_online_and_offline() {
    let (app, [ana, bruno]) = start_friends().await;
    let mut bruno_socket = app.connect_socket(&bruno).await;

    let ana_socket = app.connect_socket(&ana).await;
    let online = bruno_socket.wait_for_event("presence:changed").await;
    drop(ana_socket);
    let offline = bruno_socket.wait_for_event("presence:changed").await;

    assert_eq!(
        pluck_values(&json!([online, offline]), "/isOnline"),
        json!([true, false])
    );
}

#[tokio::test]
async fn stays_online_while_another_device_is_connected() {
    let (app, [ana, bruno]) = start_friends().await;
    let _second_socket = app.connect_socket(&app.add_test_device(&ana).await).await;

    drop(app.connect_socket(&ana).await);
    let realtime = &app.state.realtime;
    wait_until(async || {
        realtime
            .list_connected_devices(&[ana.device_id])
            .await
            .is_empty()
    })
    .await;

    assert_eq!(fetch_presence(&bruno, &ana).await["isOnline"], true);
}

#[tokio::test]
async fn last_seen_is_the_time_of_the_disconnection() {
    let (app, [ana, bruno]) = start_friends().await;
    let mut bruno_socket = app.connect_socket(&bruno).await;
    let ana_socket = app.connect_socket(&ana).await;
    bruno_socket.wait_for_event("presence:changed").await;
    app.clock.advance(TimeDelta::hours(2));

    drop(ana_socket);
    bruno_socket.wait_for_event("presence:changed").await;
    app.run_pending_jobs().await;

    let presence = fetch_presence(&bruno, &ana).await;
    assert!(
        presence["lastSeenAt"]
            .as_str()
            .unwrap()
            .starts_with("2030-01-15T17:00:00")
    );
}

#[tokio::test]
async fn a_non_friend_sees_no_presence() {
    let (app, _, [ana, bruno]) = start_direct().await;
    let _socket = app.connect_socket(&ana).await;

    assert_eq!(
        fetch_presence(&bruno, &ana).await,
        create_hidden_presence(&ana)
    );
}

#[tokio::test]
async fn a_block_hides_last_seen_in_both_directions() {
    let (_app, [ana, bruno]) = start_friends().await;

    block_user(&ana, &bruno).await;

    assert_eq!(
        fetch_presence(&bruno, &ana).await,
        create_hidden_presence(&ana)
    );
    assert_eq!(
        fetch_presence(&ana, &bruno).await,
        create_hidden_presence(&bruno)
    );
}

#[tokio::test]
async fn hiding_last_seen_takes_effect_on_a_friends_open_screen() {
    let (app, [ana, bruno]) = start_friends().await;
    let mut socket = app.connect_socket(&bruno).await;

    update_privacy(&ana, json!({ "lastSeenVisibility": "nobody" })).await;

    assert_eq!(
        socket.wait_for_event("presence:changed").await,
        create_hidden_presence(&ana)
    );
    assert_eq!(
        fetch_presence(&bruno, &ana).await,
        create_hidden_presence(&ana)
    );
}

#[tokio::test]
async fn a_hidden_user_connects_without_an_event() {
    let (app, [ana, bruno]) = start_friends().await;
    update_privacy(&ana, json!({ "lastSeenVisibility": "nobody" })).await;
    let mut bruno_socket = app.connect_socket(&bruno).await;

    let mut ana_socket = app.connect_socket(&ana).await;
    ana_socket.drain_events("presence:changed").await;
    app.run_pending_jobs().await;

    assert_eq!(bruno_socket.drain_events("presence:changed").await.len(), 0);
}

#[tokio::test]
async fn updating_one_setting_keeps_the_other() {
    let (_app, [ana, _]) = start_friends().await;

    update_privacy(&ana, json!({ "phoneVisibility": "nobody" })).await;

    let expected = json!({ "lastSeenVisibility": "friends", "phoneVisibility": "nobody" });
    assert_eq!(
        ana.client.get("/me/privacy").await.expect_success(),
        expected
    );
}

#[tokio::test]
async fn phone_lookup_follows_the_privacy_setting() {
    let (app, [ana, friend]) = start_friends().await;
    let non_friend = app.create_test_user("non_friend").await;
    let cases = [
        ("everyone", [true, true]),
        ("friends", [true, false]),
        ("nobody", [false, false]),
    ];

    for (visibility, expected) in cases {
        update_privacy(&ana, json!({ "phoneVisibility": visibility })).await;
        let found = [
            is_found_by_phone(&friend, &ana).await,
            is_found_by_phone(&non_friend, &ana).await,
        ];

        assert_eq!(found, expected, "{visibility}");
    }
}

#[tokio::test]
async fn relays_typing_to_the_other_members_only() {
    let (app, group, [ana, bruno, _]) = start_group().await;
    let mut ana_socket = app.connect_socket(&ana).await;
    let mut bruno_socket = app.connect_socket(&bruno).await;

    ana_socket
        .emit_with_ack("conversation:typing", json!({ "conversationId": group.id }))
        .await;

    let expected = json!({ "conversationId": group.id, "userId": ana.id });
    assert_eq!(
        bruno_socket.drain_events("conversation:typing").await,
        [expected]
    );
    assert_eq!(
        ana_socket.drain_events("conversation:typing").await.len(),
        0
    );
}

#[tokio::test]
async fn refuses_typing_across_a_block() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    block_user(&ana, &bruno).await;

    let payload = json!({ "conversationId": conversation.id });
    let ack = conversation
        .emit(&bruno, "conversation:typing", &payload)
        .await;

    assert_refused(&ack, "user_unavailable");
}
