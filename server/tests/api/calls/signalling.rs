use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::messaging::encode_filler;
use crate::support::*;

fn build_offer(sender: &CallDevice, recipient: &CallDevice) -> Value {
    json!({
        "senderId": sender.lease["participantId"],
        "recipientId": recipient.lease["participantId"],
        "offerNumber": 1,
        "content": { "type": "offer", "sdp": "v=0", "signature": encode_filler(64) },
    })
}

/// Returns the error code, or null.
async fn send_signal(device: &mut CallDevice, signal: &Value) -> Value {
    let ack = device
        .socket
        .emit_with_ack("call:signal", signal.clone())
        .await;

    ack["error"]["code"].clone()
}

#[tokio::test]
async fn relays_a_signal_only_to_the_device_that_is_in_the_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    let mut ana_desktop = ana.add_device(&app).await;
    ana.join(&chat).await;
    bruno.join(&chat).await;
    let offer = build_offer(&bruno, &ana);

    send_signal(&mut bruno, &offer).await;

    assert_eq!(ana.socket.drain_events("call:signal").await, [offer]);
    assert!(
        ana_desktop
            .socket
            .drain_events("call:signal")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn refuses_a_signal_in_the_name_of_another_participant() {
    let app = TestApp::start().await;
    let (group, mut members) = create_group::<3>(&app).await;
    join_all(&mut members, &group).await;
    let offer = build_offer(&members[1], &members[0]);

    assert_eq!(send_signal(&mut members[2], &offer).await, "not_found");
}

#[tokio::test]
async fn refuses_a_signal_to_another_call() {
    let app = TestApp::start().await;
    let (chat, mut ana, _bruno) = create_direct_chat(&app).await;
    let (group, [mut member, _second, _third]) = create_group(&app).await;
    ana.join(&chat).await;
    member.join(&group).await;
    let offer = build_offer(&ana, &member);

    assert_eq!(send_signal(&mut ana, &offer).await, "not_found");
}

#[tokio::test]
async fn refuses_a_signal_as_soon_as_its_sender_is_removed_from_the_group() {
    let app = TestApp::start().await;
    let (group, mut members) = create_group::<3>(&app).await;
    join_all(&mut members, &group).await;
    let offer = build_offer(&members[2], &members[0]);

    group
        .remove_member(&members[0].user, &members[2].user)
        .await
        .expect_success();

    assert_eq!(send_signal(&mut members[2], &offer).await, "not_found");
}

#[tokio::test]
async fn refuses_an_oversized_description() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    bruno.join(&chat).await;
    let mut offer = build_offer(&bruno, &ana);
    offer["content"]["sdp"] = json!("a".repeat(32 * 1024 + 1));

    assert_eq!(send_signal(&mut bruno, &offer).await, "invalid_field");
}

#[tokio::test]
async fn announces_a_muted_microphone() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    bruno.join(&chat).await;

    ana.renew(false).await;

    let call = bruno.take_last_change().await;
    assert_eq!(call["participants"][0]["media"], build_media(false));
}
