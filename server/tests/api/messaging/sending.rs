use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use crate::support::messaging::{create_wrapped_key, encode_filler};
use crate::support::*;

#[tokio::test]
async fn delivers_a_message_with_only_the_recipients_own_key() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let mut socket = app.connect_socket(&bruno).await;

    let message_id = conversation.send_text(&ana).await;

    let message = socket.wait_for_event("message:new").await;
    assert_eq!(message["id"], json!(message_id));
    assert_eq!(
        message["payload"]["senderDevice"]["id"],
        json!(ana.device_id)
    );
    assert_eq!(
        message["key"]["wrappedKey"],
        create_wrapped_key(bruno.device_id)
    );
    assert!(
        !message
            .to_string()
            .contains(&create_wrapped_key(ana.device_id))
    );
}

#[tokio::test]
async fn emits_the_same_message_that_a_page_returns() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let mut socket = app.connect_socket(&bruno).await;

    conversation.send_text(&ana).await;

    let event = socket.wait_for_event("message:new").await;
    assert_eq!(conversation.list_messages(&bruno).await, json!([event]));
}

#[tokio::test]
async fn emits_to_the_senders_other_device_and_not_to_the_sending_one() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let second_device = app.add_test_device(&ana).await;
    let mut sending_socket = app.connect_socket(&ana).await;
    let mut second_socket = app.connect_socket(&second_device).await;

    conversation.send_text(&ana).await;

    assert_eq!(second_socket.drain_events("message:new").await.len(), 1);
    assert_eq!(sending_socket.drain_events("message:new").await.len(), 0);
}

#[tokio::test]
async fn orders_by_arrival_when_a_clock_is_two_hours_behind() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let first_id = conversation.send_text(&ana).await;

    app.clock.advance(chrono::TimeDelta::hours(-2));
    let second_id = conversation.send_text(&bruno).await;

    let messages = conversation.list_messages(&ana).await;
    assert_eq!(pluck_values(&messages, "/id"), json!([first_id, second_id]));
}

#[tokio::test]
async fn a_retry_gives_the_original_ack_one_row_one_push_and_one_unread() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let payload = conversation.build_text(&ana).await;

    let first_ack = conversation.try_send(&ana, &payload).await;
    let second_ack = conversation.try_send(&ana, &payload).await;
    app.run_pending_jobs().await;

    assert_eq!(first_ack["data"]["sequenceNumber"], 1);
    assert_eq!(second_ack, first_ack);
    assert_eq!(
        pluck_values(&conversation.list_messages(&bruno).await, "/kind"),
        json!(["text"])
    );
    assert_eq!(app.inbox.list_pushes().len(), 1);
    assert_eq!(conversation.fetch(&bruno, "").await["unreadCount"], 1);
}

#[tokio::test]
async fn checks_a_repeated_id_before_the_device_set() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let payload = conversation.build_text(&ana).await;
    let first_ack = conversation.try_send(&ana, &payload).await;
    app.add_test_device(&bruno).await;

    assert_eq!(conversation.try_send(&ana, &payload).await, first_ack);
}

#[tokio::test]
async fn refuses_the_id_of_another_users_message() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let payload = conversation.build_text(&ana).await;
    conversation.send(&ana, &payload).await;

    assert_refused(
        &conversation.try_send(&bruno, &payload).await,
        "invalid_field",
    );
}

#[tokio::test]
async fn returns_the_difference_between_the_keys_and_the_devices() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let payload = conversation.build_text(&ana).await;
    let new_phone = app.add_test_device(&bruno).await;
    revoke_device(&app, bruno.device_id).await;

    let ack = conversation.try_send(&ana, &payload).await;

    assert_refused(&ack, "device_mismatch");
    let details = &ack["error"]["details"];
    assert_eq!(
        pluck_values(&details["missingDevices"], "/id"),
        json!([new_phone.device_id])
    );
    assert_eq!(details["extraDeviceIds"], json!([bruno.device_id]));
    assert_eq!(conversation.list_messages(&ana).await, json!([]));
}

#[tokio::test]
async fn a_message_queued_before_a_device_was_linked_reaches_both_devices() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let mut payload = conversation.build_text(&ana).await;
    let desktop = app.add_test_device(&bruno).await;
    assert_refused(
        &conversation.try_send(&ana, &payload).await,
        "device_mismatch",
    );

    payload["wrappedKeys"][desktop.device_id.to_string()] =
        json!(create_wrapped_key(desktop.device_id));
    conversation.send(&ana, &payload).await;

    for device in [bruno, desktop] {
        let messages = conversation.list_messages(&device).await;
        assert_eq!(
            messages[0]["key"]["wrappedKey"],
            create_wrapped_key(device.device_id)
        );
    }
}

#[tokio::test]
async fn wraps_for_a_signed_out_phone() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    bruno
        .client
        .post("/auth/signout", json!({}))
        .await
        .expect_success();

    let payload = conversation.build_text(&ana).await;

    assert!(payload["wrappedKeys"][bruno.device_id.to_string()].is_string());
    conversation.send(&ana, &payload).await;
}

#[tokio::test]
async fn refuses_a_direct_message_to_a_user_without_a_device() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    revoke_device(&app, bruno.device_id).await;

    let ack = conversation
        .try_send(&ana, &conversation.build_text(&ana).await)
        .await;

    assert_refused(&ack, "recipient_has_no_device");
}

#[tokio::test]
async fn refuses_a_send_on_the_open_socket_of_a_revoked_device() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let payload = conversation.build_text(&ana).await;
    let mut socket = app.connect_socket(&ana).await;
    revoke_device(&app, ana.device_id).await;

    assert_refused(
        &socket.emit_with_ack("message:send", payload).await,
        "unauthorized",
    );
}

#[tokio::test]
async fn refuses_a_direct_message_across_a_block_in_both_directions() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let payload = conversation.build_text(&ana).await;
    block_user(&ana, &bruno).await;

    assert_refused(&conversation.try_send(&ana, &payload).await, "user_blocked");
    assert_refused(
        &conversation.try_send(&bruno, &payload).await,
        "user_unavailable",
    );
}

#[tokio::test]
async fn a_block_does_not_stop_group_messages() {
    let (_app, group, [ana, bruno, _]) = start_group().await;
    block_user(&ana, &bruno).await;

    let message_id = group.send_text(&bruno).await;

    assert_eq!(group.list_messages(&ana).await[1]["id"], json!(message_id));
}

#[tokio::test]
async fn refuses_the_kinds_that_only_the_server_writes() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let mut payload = conversation.build_text(&ana).await;

    for kind in ["system", "payment", "split", "call", "deletion"] {
        payload["kind"] = json!(kind);
        let ack = conversation.try_send(&ana, &payload).await;

        assert_eq!(ack["error"]["details"]["field"], "kind", "{kind}");
    }
}

#[tokio::test]
async fn names_the_invalid_field_and_stores_nothing() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let valid_payload = conversation.build_text(&ana).await;
    let invalid_fields = [
        ("formatVersion", json!(2)),
        ("ciphertext", json!(encode_filler(27))),
        ("ciphertext", json!(encode_filler(65_537))),
        ("signature", json!(encode_filler(63))),
        ("ephemeralPublicKey", json!(encode_filler(33))),
        ("wrappedKeys", json!({})),
        (
            "wrappedKeys",
            json!({ ana.device_id.to_string(): encode_filler(49) }),
        ),
        ("targetMessageId", json!(Uuid::new_v4())),
        ("mediaRefs", json!([Uuid::new_v4()])),
    ];

    for (field, value) in invalid_fields {
        let mut payload = valid_payload.clone();
        payload[field] = value;
        let ack = conversation.try_send(&ana, &payload).await;

        assert_eq!(ack["error"]["details"]["field"], field);
    }
    assert_eq!(conversation.list_messages(&ana).await, json!([]));
}

#[tokio::test]
async fn refuses_a_payload_that_does_not_parse() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let mut invalid_base64 = conversation.build_text(&ana).await;
    invalid_base64["ciphertext"] = json!("not base64!");

    for payload in [Value::Null, json!("text"), json!({}), invalid_base64] {
        assert_refused(
            &conversation.try_send(&ana, &payload).await,
            "invalid_request",
        );
    }
}
