use ciranda_server::auth::AuthenticatedDevice;
use ciranda_server::messages::{send_message, update_marker};
use ciranda_server::state::AppState;
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::*;
use super::locks::{lock_conversation, wait_for_blocked_statements};
use crate::support::messaging::TestConversation;
use crate::support::*;

fn get_device(user: &TestUser) -> AuthenticatedDevice {
    AuthenticatedDevice {
        user_id: user.id,
        device_id: user.device_id,
    }
}

/// Calls the event handler directly, and returns the ack's data or the error code.
async fn submit_send(state: &AppState, sender: &TestUser, payload: Value) -> Value {
    let request = serde_json::from_value(payload).unwrap();

    match send_message(state.clone(), get_device(sender), request).await {
        Ok(ack) => json!(ack),
        Err(error) => json!(error.code),
    }
}

/// Queues every payload behind one blocked send, which takes the next sequence number.
async fn send_in_one_batch(
    app: &TestApp,
    conversation: &TestConversation,
    sender: &TestUser,
    mut payloads: Vec<Value>,
) -> Value {
    payloads.insert(0, conversation.build_text(sender).await);
    let lock = lock_conversation(app, conversation.id).await;
    let sends = payloads
        .into_iter()
        .map(|payload| submit_send(&app.state, sender, payload));
    let release_lock = async {
        wait_for_blocked_statements(app, 1).await;
        lock.rollback().await.unwrap();
    };

    let (acks, ()) = tokio::join!(join_all(sends), release_lock);
    json!(acks[1..])
}

#[tokio::test]
async fn a_refused_send_does_not_fail_its_batch() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let refused = conversation
        .build_annotation(&ana, "edit", Uuid::new_v4())
        .await;
    let payloads = vec![
        conversation.build_text(&ana).await,
        refused,
        conversation.build_text(&ana).await,
    ];

    let acks = send_in_one_batch(&app, &conversation, &ana, payloads).await;

    assert_eq!(pluck_values(&acks, "/sequenceNumber"), json!([2, null, 3]));
    assert_eq!(
        acks[0]["createdAt"], acks[2]["createdAt"],
        "the sends did not share a statement"
    );
}

#[tokio::test]
async fn an_id_repeated_within_a_batch_is_stored_once() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let repeated = conversation.build_text(&ana).await;
    let payloads = vec![
        repeated.clone(),
        repeated,
        conversation.build_text(&ana).await,
    ];

    let acks = send_in_one_batch(&app, &conversation, &ana, payloads).await;

    assert_eq!(pluck_values(&acks, "/sequenceNumber"), json!([2, 2, 3]));
}

#[tokio::test]
async fn an_upload_named_twice_within_a_batch_goes_to_the_first_send() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let (first, _) = build_attachment(&conversation, &ana).await;
    let mut second = first.clone();
    second["id"] = json!(Uuid::new_v4());

    let acks = send_in_one_batch(&app, &conversation, &ana, vec![first, second]).await;

    assert_eq!(acks[0]["sequenceNumber"], 2);
    assert_eq!(acks[1], "media_unavailable");
}

#[tokio::test]
async fn refuses_sends_beyond_the_queue_length() {
    let (app, conversation, [ana, _]) = start_direct().await;
    let payload = conversation
        .build_annotation(&ana, "edit", Uuid::new_v4())
        .await;
    let _lock = lock_conversation(&app, conversation.id).await;
    let (state, sender, blocked) = (
        app.state.clone(),
        ana.clone(),
        conversation.build_text(&ana).await,
    );
    tokio::spawn(async move { submit_send(&state, &sender, blocked).await });
    wait_for_blocked_statements(&app, 1).await;

    let sends = (0..2049).map(|_| Box::pin(submit_send(&app.state, &ana, payload.clone())));
    let (first_ack, _, _) = futures_util::future::select_all(sends).await;

    assert_eq!(first_ack, "server_overloaded");
}

#[tokio::test(flavor = "multi_thread")]
async fn two_nodes_number_interleaved_sends_without_gaps() {
    let (app, _, members) = start_group().await;
    let [ana, bruno, carla] = &members;
    let providers = app.inbox.create_providers();
    let (config, db) = (app.state.config.clone(), app.state.db.clone());
    let nodes = [
        app.state.clone(),
        AppState::new(config, db, providers, app.clock.clone()).unwrap(),
    ];
    let mut groups = Vec::new();
    for _ in 0..6 {
        let group = app.create_test_group(ana, &[bruno, carla]).await;
        groups.push((group.build_text(ana).await, group));
    }

    // The nodes go through the groups in opposite orders.
    let workers = (0..24).map(|worker_index| {
        let mut payloads: Vec<Value> = groups.iter().map(|(payload, _)| payload.clone()).collect();
        payloads.rotate_left(worker_index / 4);
        if worker_index % 2 == 1 {
            payloads.reverse();
        }
        let (node, sender) = (
            nodes[worker_index % 2].clone(),
            members[worker_index % 3].clone(),
        );

        tokio::spawn(async move {
            for payload in payloads {
                send_and_read(&node, &sender, payload).await;
            }
        })
    });
    join_all(workers).await.into_iter().for_each(Result::unwrap);

    for (_, group) in &groups {
        let sequence_numbers = pluck_values(&group.list_messages(ana).await, "/sequenceNumber");
        assert_eq!(sequence_numbers, json!(Vec::from_iter(1..=25)));
    }
}

async fn send_and_read(node: &AppState, sender: &TestUser, mut payload: Value) {
    payload["id"] = json!(Uuid::new_v4());
    let mut marker = submit_send(node, sender, payload).await;
    marker["status"] = json!("read");

    let request = serde_json::from_value(marker).unwrap();
    update_marker(node.clone(), get_device(sender), request)
        .await
        .unwrap();
}
