use std::net::SocketAddr;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::{Instant, timeout_at};
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream};

use super::WAIT_TIMEOUT;

// Engine.IO packet types; a message (4) is followed by the Socket.IO packet type.
const PING: &str = "2";
const PONG: &str = "3";
const CONNECT: &str = "40";
const EVENT: &str = "42";
const ACK: &str = "43";
const CONNECT_ERROR: &str = "44";

/// A minimal Socket.IO client. It keeps the events that it receives until a test takes them.
pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    events: Vec<(String, Value)>,
    next_ack_id: u32,
}

impl TestSocket {
    /// Fails with the message of the server's `connect_error`.
    pub async fn connect(address: SocketAddr, token: &str) -> Result<Self, String> {
        let url = format!("ws://{address}/socket.io/?EIO=4&transport=websocket");
        let (stream, _) = tokio_tungstenite::connect_async_with_config(url, None, true)
            .await
            .unwrap();
        let mut socket = Self {
            stream,
            events: Vec::new(),
            next_ack_id: 0,
        };

        socket.read_packet().await.expect("no open packet");
        socket
            .send_packet(format!("{CONNECT}{}", json!({ "token": token })))
            .await;
        let reply = socket
            .read_packet()
            .await
            .expect("no reply to the connect packet");

        match reply.strip_prefix(CONNECT_ERROR) {
            Some(error) => Err(parse_json(error)["message"].as_str().unwrap().to_owned()),
            None => Ok(socket),
        }
    }

    /// Returns `{ "data": ... }` or `{ "error": ... }`.
    pub async fn emit_with_ack(&mut self, name: &str, payload: Value) -> Value {
        let ack_id = self.next_ack_id;
        self.next_ack_id += 1;
        self.send_packet(format!("{EVENT}{ack_id}{}", json!([name, payload])))
            .await;

        loop {
            let packet = self
                .read_packet()
                .await
                .expect("socket closed before the ack");

            if let Some(arguments) = packet.strip_prefix(&format!("{ACK}{ack_id}")) {
                return parse_json(arguments)[0].take();
            }
        }
    }

    /// Takes the payload of the oldest event called `name`.
    pub async fn wait_for_event(&mut self, name: &str) -> Value {
        loop {
            if let Some(index) = self.events.iter().position(|event| event.0 == name) {
                return self.events.remove(index).1;
            }

            self.read_packet()
                .await
                .expect("socket closed before the event");
        }
    }

    /// Takes the payloads of all events called `name` that the server has emitted so far.
    pub async fn drain_events(&mut self, name: &str) -> Vec<Value> {
        // Packets arrive in order, so the error ack of an unknown event follows all earlier events.
        self.emit_with_ack("unknown", Value::Null).await;

        self.events
            .extract_if(.., |event| event.0 == name)
            .map(|event| event.1)
            .collect()
    }

    pub async fn wait_for_disconnect(&mut self) {
        while self.read_packet().await.is_some() {}
    }

    /// A write to a closed connection is not an error here: the next read reports the closure.
    pub async fn send_packet(&mut self, packet: String) {
        self.stream.send(Message::text(packet)).await.ok();
    }

    /// Returns the next packet that is not a ping, or `None` once the connection is closed.
    async fn read_packet(&mut self) -> Option<String> {
        let deadline = Instant::now() + WAIT_TIMEOUT;

        loop {
            let message = timeout_at(deadline, self.stream.next())
                .await
                .expect("no packet before the timeout");
            let Some(Ok(Message::Text(packet))) = message else {
                return None;
            };

            if packet == PING {
                self.send_packet(PONG.to_owned()).await;
                continue;
            }

            if let Some(event) = packet.strip_prefix(EVENT) {
                self.events.push(serde_json::from_str(event).unwrap());
            }

            return Some(packet.to_string());
        }
    }
}

fn parse_json(text: &str) -> Value {
    serde_json::from_str(text).unwrap()
}
