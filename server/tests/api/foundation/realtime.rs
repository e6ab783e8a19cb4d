use ciranda_server::realtime::ServerEvent;
use serde::Serialize;
use serde_json::{Value, json};

use crate::support::*;

#[derive(Serialize)]
struct Greeting {
    text: &'static str,
}

impl ServerEvent for Greeting {
    const NAME: &str = "greeting";
}

const GREETING: Greeting = Greeting { text: "olá" };

#[tokio::test]
async fn refuses_connection_with_unknown_token() {
    let app = TestApp::start().await;

    let result = TestSocket::connect(app.address, "unknown").await;

    assert_eq!(result.err().as_deref(), Some("unauthorized"));
}

#[tokio::test]
async fn emits_to_every_device_of_the_user_only() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut first_socket = app.connect_socket(&ana).await;
    let mut second_socket = app.connect_socket(&app.add_test_device(&ana).await).await;
    let mut other_socket = app.connect_socket(&app.create_test_user("bia").await).await;

    app.state.realtime.emit_to_users(&[ana.id], &GREETING);

    assert_eq!(
        first_socket.drain_events("greeting").await,
        [json!({ "text": "olá" })]
    );
    assert_eq!(second_socket.drain_events("greeting").await.len(), 1);
    assert!(other_socket.drain_events("greeting").await.is_empty());
}

#[tokio::test]
async fn emits_once_to_a_recipient_that_is_listed_twice() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut socket = app.connect_socket(&ana).await;

    app.state
        .realtime
        .emit_to_devices(&[ana.device_id, ana.device_id], &GREETING);

    assert_eq!(socket.drain_events("greeting").await.len(), 1);
}

#[tokio::test]
async fn sends_each_device_only_its_own_properties() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let second_phone = app.add_test_device(&ana).await;
    let mut socket = app.connect_socket(&second_phone).await;

    app.state.realtime.emit_per_device(
        &GREETING,
        [
            (ana.device_id, json!({ "key": 1 })),
            (second_phone.device_id, json!({ "key": 2 })),
        ],
    );

    assert_eq!(
        socket.drain_events("greeting").await,
        [json!({ "text": "olá", "key": 2 })]
    );
}

#[tokio::test]
async fn acknowledges_unknown_event_with_an_error() {
    let app = TestApp::start().await;
    let mut socket = app.connect_socket(&app.create_test_user("ana").await).await;

    let ack = socket.emit_with_ack("no:such:event", Value::Null).await;

    assert_eq!(ack["error"]["code"], "not_found");
}

#[tokio::test]
async fn closes_socket_whose_outbound_buffer_overflows() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut socket = app.connect_socket(&ana).await;

    // The test runtime has one thread, so nothing is written to the socket during this loop.
    for _ in 0..1000 {
        app.state.realtime.emit_to_users(&[ana.id], &GREETING);
    }

    socket.wait_for_disconnect().await;
    assert!(
        app.state
            .realtime
            .list_connected_devices(&[ana.device_id])
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn closes_socket_that_sends_more_than_one_mebibyte() {
    let app = TestApp::start().await;
    let mut socket = app.connect_socket(&app.create_test_user("ana").await).await;

    socket
        .send_packet(format!("42{}", json!(["event", "a".repeat(1024 * 1024)])))
        .await;

    socket.wait_for_disconnect().await;
}

#[tokio::test]
async fn closes_oldest_socket_when_a_device_opens_a_ninth() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut sockets = Vec::new();

    for _ in 0..9 {
        sockets.push(app.connect_socket(&ana).await);
    }
    app.state.realtime.emit_to_users(&[ana.id], &GREETING);

    sockets[0].wait_for_disconnect().await;
    assert_eq!(sockets[1].drain_events("greeting").await.len(), 1);
}

#[tokio::test]
async fn closes_sockets_on_shutdown() {
    let app = TestApp::start().await;
    let mut socket = app.connect_socket(&app.create_test_user("ana").await).await;

    app.shutdown.cancel();

    socket.wait_for_disconnect().await;
}
