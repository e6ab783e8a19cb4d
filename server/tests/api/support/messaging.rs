//! Conversations and messages. The server treats payloads as opaque, so these are not encrypted.

use std::net::SocketAddr;

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use serde_json::{Map, Value, json};
use uuid::Uuid;

use super::{TestApp, TestResponse, TestSocket, TestUser};

pub struct TestConversation {
    pub id: Uuid,
    address: SocketAddr,
}

impl TestApp {
    pub async fn open_direct_conversation(
        &self,
        user: &TestUser,
        peer: &TestUser,
    ) -> TestConversation {
        let body = json!({ "userId": peer.id });

        self.parse_conversation(user.client.post("/conversations/direct", body).await)
    }

    /// The group's first entry is `group_created`.
    pub async fn create_test_group(
        &self,
        admin: &TestUser,
        members: &[&TestUser],
    ) -> TestConversation {
        let member_ids: Vec<Uuid> = members.iter().map(|member| member.id).collect();
        let body = json!({ "name": "Ubatuba", "memberIds": member_ids });

        self.parse_conversation(admin.client.post("/conversations/groups", body).await)
    }

    fn parse_conversation(&self, response: TestResponse) -> TestConversation {
        TestConversation {
            id: parse_id(&response.expect_success()),
            address: self.address,
        }
    }
}

impl TestConversation {
    pub fn get_path(&self, suffix: &str) -> String {
        format!("/conversations/{}{suffix}", self.id)
    }

    /// Returns the body of a successful GET below the conversation's path.
    pub async fn fetch(&self, user: &TestUser, suffix: &str) -> Value {
        user.client
            .get(&self.get_path(suffix))
            .await
            .expect_success()
    }

    /// Returns the entries of the newest page.
    pub async fn list_messages(&self, user: &TestUser) -> Value {
        self.fetch(user, "/messages").await["messages"].take()
    }

    /// Returns a `message:send` payload with a key for each of the members' current devices.
    pub async fn build_text(&self, member: &TestUser) -> Value {
        let devices = self.fetch(member, "/devices").await;
        let wrapped_keys: Map<String, Value> = devices
            .as_array()
            .unwrap()
            .iter()
            .map(parse_id)
            .map(|device_id| (device_id.to_string(), json!(create_wrapped_key(device_id))))
            .collect();

        json!({
            "id": Uuid::new_v4(),
            "conversationId": self.id,
            "kind": "text",
            "formatVersion": 1,
            "ciphertext": encode_filler(64),
            "ephemeralPublicKey": encode_filler(32),
            "signature": encode_filler(64),
            "wrappedKeys": wrapped_keys,
        })
    }

    /// `kind` is `edit` or `reaction`.
    pub async fn build_annotation(&self, member: &TestUser, kind: &str, target_id: Uuid) -> Value {
        let mut payload = self.build_text(member).await;
        payload["kind"] = json!(kind);
        payload["targetMessageId"] = json!(target_id);

        payload
    }

    /// Emits on a socket of its own, and returns the ack.
    pub async fn emit(&self, user: &TestUser, event: &str, payload: &Value) -> Value {
        let mut socket = TestSocket::connect(self.address, &user.token)
            .await
            .unwrap();

        socket.emit_with_ack(event, payload.clone()).await
    }

    pub async fn try_send(&self, sender: &TestUser, payload: &Value) -> Value {
        self.emit(sender, "message:send", payload).await
    }

    /// Asserts that the message is accepted, and returns its id.
    pub async fn send(&self, sender: &TestUser, payload: &Value) -> Uuid {
        let ack = self.try_send(sender, payload).await;
        assert_eq!(ack["error"], Value::Null);

        parse_id(&ack["data"])
    }

    pub async fn send_text(&self, sender: &TestUser) -> Uuid {
        self.send(sender, &self.build_text(sender).await).await
    }

    pub async fn send_annotation(&self, sender: &TestUser, kind: &str, target_id: Uuid) -> Uuid {
        self.send(
            sender,
            &self.build_annotation(sender, kind, target_id).await,
        )
        .await
    }

    /// `status` is `delivered` or `read`.
    pub async fn update_marker(&self, user: &TestUser, status: &str, sequence_number: i64) {
        let payload = json!({ "conversationId": self.id, "status": status, "sequenceNumber": sequence_number });

        assert_eq!(
            self.emit(user, "message:status", &payload).await,
            json!({ "data": null })
        );
    }

    pub async fn add_member(&self, admin: &TestUser, user: &TestUser) -> TestResponse {
        admin
            .client
            .post(&self.get_path("/members"), json!({ "userIds": [user.id] }))
            .await
    }

    /// With the same user twice, leaves the group.
    pub async fn remove_member(&self, actor: &TestUser, member: &TestUser) -> TestResponse {
        actor
            .client
            .delete(&self.get_path(&format!("/members/{}", member.id)))
            .await
    }

    pub async fn delete_message(&self, user: &TestUser, message_id: Uuid) -> TestResponse {
        user.client
            .delete(&self.get_path(&format!("/messages/{message_id}")))
            .await
    }
}

/// A 48-byte value that differs per device.
pub fn create_wrapped_key(device_id: Uuid) -> String {
    STANDARD.encode(device_id.as_bytes().repeat(3))
}

pub fn encode_filler(byte_count: usize) -> String {
    STANDARD.encode(vec![7; byte_count])
}

fn parse_id(item: &Value) -> Uuid {
    item["id"].as_str().unwrap().parse().unwrap()
}
