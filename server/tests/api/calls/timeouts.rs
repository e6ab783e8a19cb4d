use super::fixtures::*;
use crate::support::*;

/// Lets time pass while `device` keeps its lease.
async fn stay_in_call(app: &TestApp, device: &mut CallDevice, seconds: i64) {
    advance_seconds(app, seconds / 2).await;
    device.renew(true).await;
    advance_seconds(app, seconds - seconds / 2).await;
    device.renew(true).await;
}

#[tokio::test]
async fn an_unanswered_call_is_missed_after_45_seconds() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let call = ana.join(&chat).await;

    stay_in_call(&app, &mut ana, 44).await;
    assert_eq!(ana.get_call(&call).await["state"], "ringing");

    advance_seconds(&app, 1).await;
    assert_eq!(ana.take_last_change().await["outcome"], "missed");
    assert_eq!(bruno.take_last_change().await["ownStatus"], "missed");
}

#[tokio::test]
async fn an_active_group_call_stops_ringing_after_45_seconds() {
    let app = TestApp::start().await;
    let (group, [mut first, mut second, mut absent]) = create_group(&app).await;
    first.join(&group).await;
    stay_in_call(&app, &mut first, 30).await;
    second.join(&group).await;

    advance_seconds(&app, 15).await;

    let call = absent.take_last_change().await;
    assert_eq!([&call["state"], &call["ownStatus"]], ["active", "missed"]);
}

#[tokio::test]
async fn a_call_ends_when_one_participant_has_remained_for_60_seconds() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    let call = bruno.join(&chat).await;
    bruno.leave().await;

    stay_in_call(&app, &mut ana, 59).await;
    assert_eq!(ana.get_call(&call).await["state"], "active");

    advance_seconds(&app, 1).await;
    assert_eq!(ana.take_last_change().await["outcome"], "completed");
}

#[tokio::test]
async fn a_second_participant_cancels_the_60_second_timeout() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    let call = bruno.join(&chat).await;
    bruno.leave().await;
    stay_in_call(&app, &mut ana, 50).await;

    bruno.join(&chat).await;
    advance_seconds(&app, 20).await;

    assert_eq!(ana.get_call(&call).await["state"], "active");
}

#[tokio::test]
async fn the_duration_leaves_out_the_ringing_and_the_final_time_alone() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let call = ana.join(&chat).await;
    advance_seconds(&app, 5).await;
    bruno.join(&chat).await;
    advance_seconds(&app, 12).await;
    bruno.leave().await;
    advance_seconds(&app, 7).await;

    ana.leave().await;
    advance_seconds(&app, 100).await;

    assert_eq!(ana.get_call(&call).await["durationSeconds"], 12);
}

#[tokio::test]
async fn asks_a_participant_to_renew_after_10_seconds() {
    let app = TestApp::start().await;
    let (chat, mut ana, _bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;

    advance_seconds(&app, 9).await;
    assert_eq!(
        ana.socket.drain_events("call:lease-expiring").await.len(),
        0
    );

    advance_seconds(&app, 1).await;
    assert_eq!(
        ana.socket.drain_events("call:lease-expiring").await.len(),
        1
    );
}

#[tokio::test]
async fn a_call_ends_when_no_participant_renews() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    let call = bruno.join(&chat).await;

    advance_seconds(&app, 40).await;

    assert_eq!(ana.get_call(&call).await["outcome"], "completed");
}
