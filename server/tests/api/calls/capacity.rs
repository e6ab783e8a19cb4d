use futures_util::future::join_all as await_all;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn refuses_a_ninth_participant() {
    let app = TestApp::start().await;
    let (group, [mut ninth, mut others @ ..]) = create_group::<9>(&app).await;
    let call = join_all(&mut others, &group).await;

    let ack = ninth.try_join(&group).await;

    assert_eq!(ack["error"]["code"], "call_full");
    assert_eq!(
        ninth.socket.wait_for_event("call:full").await["callId"],
        call["id"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn admits_exactly_eight_of_twelve_who_join_at_once() {
    let app = TestApp::start().await;
    let (group, mut members) = create_group::<12>(&app).await;

    let acks = await_all(members.iter_mut().map(|member| member.try_join(&group))).await;

    let admitted_count = acks.iter().filter(|ack| ack["data"].is_object()).count();
    let refused_count = acks
        .iter()
        .filter(|ack| ack["error"]["code"] == "call_full")
        .count();
    assert_eq!((admitted_count, refused_count), (8, 4));
}

#[tokio::test]
async fn a_participant_of_a_full_call_keeps_the_slot_on_a_new_socket() {
    let app = TestApp::start().await;
    let (group, mut members) = create_group::<8>(&app).await;
    let call = join_all(&mut members, &group).await;

    members[0].socket = app.connect_socket(&members[0].user).await;
    let lease = members[0].renew(true).await;

    assert_eq!(lease["call"]["participants"], call["participants"]);
}

#[tokio::test]
async fn a_participant_of_a_full_call_can_join_again_after_a_restart() {
    let app = TestApp::start().await;
    let (group, mut members) = create_group::<8>(&app).await;
    join_all(&mut members, &group).await;

    let call = members[0].join(&group).await;

    let usernames = list_usernames(&call);
    assert_eq!(usernames.len(), 8);
    assert_eq!(usernames[7], "member0");
}

#[tokio::test]
async fn a_participant_who_does_not_return_frees_the_slot() {
    let app = TestApp::start().await;
    let (group, [mut ninth, mut absent, mut others @ ..]) = create_group::<9>(&app).await;
    absent.join(&group).await;
    advance_seconds(&app, 20).await;
    join_all(&mut others, &group).await;

    advance_seconds(&app, 21).await;

    let usernames = list_usernames(&ninth.join(&group).await);
    assert_eq!(usernames.len(), 8);
    assert!(!usernames.contains(&"member1".into()));
}

#[tokio::test]
async fn joining_on_another_device_moves_the_call_there() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let mut ana_desktop = ana.add_device(&app).await;
    ana.join(&chat).await;
    bruno.join(&chat).await;

    let call = ana_desktop.join(&chat).await;
    ana.leave().await;

    assert_eq!(
        pluck(&ana.get_call(&call).await["participants"], "/deviceId"),
        [
            bruno.user.device_id.to_string(),
            ana_desktop.user.device_id.to_string()
        ]
    );
}

#[tokio::test]
async fn refuses_a_second_call_on_another_device() {
    let app = TestApp::start().await;
    let (chat, mut ana, _bruno) = create_direct_chat(&app).await;
    let mut ana_desktop = ana.add_device(&app).await;
    let carla = app.create_test_user("carla").await;
    let carla_chat = app.open_direct_conversation(&ana.user, &carla).await;
    ana.join(&chat).await;

    let ack = ana_desktop.try_join(&carla_chat).await;

    assert_eq!(ack["error"]["code"], "already_in_call");
}

#[tokio::test]
async fn a_restarted_device_leaves_its_earlier_call_by_starting_another() {
    let app = TestApp::start().await;
    let (chat, mut ana, _bruno) = create_direct_chat(&app).await;
    let carla = app.create_test_user("carla").await;
    let carla_chat = app.open_direct_conversation(&ana.user, &carla).await;
    let earlier_call = ana.join(&chat).await;

    ana.join(&carla_chat).await;

    assert_eq!(ana.get_call(&earlier_call).await["state"], "ended");
}
