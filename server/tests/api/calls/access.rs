use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn a_block_refuses_a_direct_call_in_both_directions() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;

    block_user(&ana.user, &bruno.user).await;

    assert_eq!(ana.try_join(&chat).await["error"]["code"], "user_blocked");
    assert_eq!(
        bruno.try_join(&chat).await["error"]["code"],
        "user_unavailable"
    );
}

#[tokio::test]
async fn a_block_ends_a_direct_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    bruno.join(&chat).await;

    block_user(&ana.user, &bruno.user).await;
    advance_seconds(&app, 0).await;

    assert_eq!(bruno.take_last_change().await["state"], "ended");
}

#[tokio::test]
async fn in_a_group_a_blocked_caller_does_not_ring_the_blocker_who_can_still_join() {
    let app = TestApp::start().await;
    let (group, [mut caller, mut blocker, _other]) = create_group(&app).await;
    block_user(&blocker.user, &caller.user).await;

    caller.join(&group).await;

    assert!(blocker.socket.drain_events("call:ring").await.is_empty());
    assert_eq!(
        list_usernames(&blocker.join(&group).await),
        ["member0", "member1"]
    );
}

#[tokio::test]
async fn a_non_member_can_neither_join_nor_see_a_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, _bruno) = create_direct_chat(&app).await;
    let mut carla = CallDevice::create(&app, "carla").await;
    let call = ana.join(&chat).await;

    assert_eq!(carla.try_join(&chat).await["error"]["code"], "not_found");
    carla
        .request_call(&call)
        .await
        .assert_error(404, "not_found");
    assert_eq!(carla.user.client.get("/calls/live").await.body, json!([]));
}

#[tokio::test]
async fn a_removed_member_leaves_the_call_and_no_longer_sees_its_participants() {
    let app = TestApp::start().await;
    let (group, mut members) = create_group::<3>(&app).await;
    join_all(&mut members, &group).await;
    let [mut admin, _other, mut removed] = members;

    group
        .remove_member(&admin.user, &removed.user)
        .await
        .expect_success();
    advance_seconds(&app, 0).await;

    assert_eq!(
        list_usernames(&admin.take_last_change().await),
        ["member0", "member1"]
    );
    assert_eq!(removed.take_last_change().await["participants"], json!([]));
}

#[tokio::test]
async fn a_removed_member_stops_ringing() {
    let app = TestApp::start().await;
    let (group, [mut admin, _other, mut removed]) = create_group(&app).await;
    admin.join(&group).await;

    group
        .remove_member(&admin.user, &removed.user)
        .await
        .expect_success();
    advance_seconds(&app, 0).await;

    assert_eq!(removed.take_last_change().await["ownStatus"], "missed");
}

#[tokio::test]
async fn a_signed_out_device_leaves_the_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    bruno.join(&chat).await;

    bruno
        .user
        .client
        .post("/auth/signout", json!({}))
        .await
        .expect_success();
    advance_seconds(&app, 0).await;

    assert_eq!(list_usernames(&ana.take_last_change().await), ["ana"]);
}

#[tokio::test]
async fn a_participant_cannot_remove_or_mute_another() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    let call = bruno.join(&chat).await;

    bruno.lease = ana.lease.clone();
    bruno.renew(false).await;
    bruno.leave().await;

    assert_eq!(bruno.get_call(&call).await, call);
}

#[tokio::test]
async fn only_a_participant_gets_turn_credentials() {
    let app = TestApp::start_with(|config, _| {
        config.ice.turn_urls = vec!["turn:127.0.0.1:3478".to_owned()];
        config.ice.turn_secret = Some("secret".to_owned());
    })
    .await;
    let (chat, mut ana, _bruno) = create_direct_chat(&app).await;

    ana.join(&chat).await;
    assert_eq!(
        ana.lease["iceServers"][0]["urls"],
        json!(["turn:127.0.0.1:3478"])
    );

    ana.leave().await;
    assert_eq!(ana.renew(true).await["iceServers"], json!([]));
}
