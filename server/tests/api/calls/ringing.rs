use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn rings_every_device_of_the_other_member() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let mut bruno_desktop = bruno.add_device(&app).await;

    let call = ana.join(&chat).await;

    for device in [&mut bruno, &mut bruno_desktop] {
        let ring = device.socket.wait_for_event("call:ring").await;
        assert_eq!(ring["id"], call["id"]);
        assert_eq!(ring["startedBy"]["username"], "ana");
    }
    assert!(ana.socket.drain_events("call:ring").await.is_empty());
}

#[tokio::test]
async fn pushes_the_ring_and_the_missed_call_to_a_disconnected_device() {
    let app = TestApp::start().await;
    let (chat, mut ana, bruno) = create_direct_chat(&app).await;
    let second_phone = app.add_test_device(&bruno.user).await;

    let call = ana.join(&chat).await;
    app.run_pending_jobs().await;
    ana.leave().await;
    app.run_pending_jobs().await;

    let pushes = json!(app.inbox.list_pushes());
    assert_eq!(
        pluck(&pushes, "/body"),
        ["Incoming video call", "Missed video call"]
    );
    assert_eq!(pushes[0]["token"], second_phone.push_token);
    assert_eq!(pushes[0]["data"]["callId"], call["id"]);
}

#[tokio::test]
async fn sends_no_push_for_a_call_that_is_already_answered() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    app.add_test_device(&bruno.user).await;

    ana.join(&chat).await;
    bruno.join(&chat).await;
    app.run_pending_jobs().await;

    assert!(app.inbox.list_pushes().is_empty());
}

#[tokio::test(flavor = "multi_thread")]
async fn two_people_who_call_each_other_at_once_share_one_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;

    tokio::join!(ana.join(&chat), bruno.join(&chat));

    for device in [ana, bruno] {
        let calls = device.user.client.get("/calls").await.expect_success();
        assert_eq!(pluck(&calls["items"], "/state"), ["active"]);
        assert_eq!(calls["items"][0]["ownStatus"], "joined");
    }
}

#[tokio::test]
async fn answering_on_one_device_stops_the_others_ringing() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let mut bruno_desktop = bruno.add_device(&app).await;
    ana.join(&chat).await;

    bruno.join(&chat).await;

    assert_eq!(
        bruno_desktop.take_last_change().await["ownStatus"],
        "joined"
    );
}

#[tokio::test]
async fn a_late_decline_on_another_device_does_not_end_the_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let mut bruno_desktop = bruno.add_device(&app).await;
    ana.join(&chat).await;
    let call = bruno.join(&chat).await;

    bruno_desktop.decline(&call).await;

    assert_eq!(bruno.get_call(&call).await, call);
}

#[tokio::test]
async fn declining_ends_a_direct_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let call = ana.join(&chat).await;

    bruno.decline(&call).await;

    assert_eq!(ana.take_last_change().await["outcome"], "declined");
}

#[tokio::test]
async fn a_group_call_rings_until_everyone_has_declined() {
    let app = TestApp::start().await;
    let (group, [mut caller, mut first, mut second]) = create_group(&app).await;
    let call = caller.join(&group).await;

    first.decline(&call).await;
    assert_eq!(caller.take_last_change().await["state"], "ringing");

    second.decline(&call).await;
    assert_eq!(caller.take_last_change().await["outcome"], "declined");
}

#[tokio::test]
async fn a_user_in_another_call_is_busy_and_is_not_rung() {
    let app = TestApp::start().await;
    let (chat, mut ana, _bruno) = create_direct_chat(&app).await;
    let mut carla = CallDevice::create(&app, "carla").await;
    let carla_chat = app.open_direct_conversation(&carla.user, &ana.user).await;
    ana.join(&chat).await;

    let call = carla.join(&carla_chat).await;

    assert_eq!(call["outcome"], "busy");
    assert!(ana.socket.drain_events("call:ring").await.is_empty());
}

#[tokio::test]
async fn accepting_a_cancelled_call_does_not_start_another() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let call = ana.join(&chat).await;
    ana.leave().await;

    let request =
        json!({ "conversationId": chat.id, "callId": call["id"], "media": build_media(true) });
    let ack = bruno.socket.emit_with_ack("call:join", request).await;

    assert_eq!(ack["error"]["code"], "call_ended");
}
