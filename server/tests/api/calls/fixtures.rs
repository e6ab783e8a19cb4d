use chrono::TimeDelta;
use ciranda_server::calls::enforce_call_timeouts;
use serde_json::{Value, json};

use crate::support::messaging::TestConversation;
use crate::support::*;

/// A connected device, with the lease of its latest join.
pub struct CallDevice {
    pub user: TestUser,
    pub socket: TestSocket,
    pub lease: Value,
}

impl CallDevice {
    pub async fn connect(app: &TestApp, user: TestUser) -> Self {
        Self {
            socket: app.connect_socket(&user).await,
            user,
            lease: Value::Null,
        }
    }

    pub async fn create(app: &TestApp, username: &str) -> Self {
        Self::connect(app, app.create_test_user(username).await).await
    }

    pub async fn add_device(&self, app: &TestApp) -> Self {
        Self::connect(app, app.add_test_device(&self.user).await).await
    }

    /// Returns the ack.
    pub async fn try_join(&mut self, conversation: &TestConversation) -> Value {
        let request = json!({ "conversationId": conversation.id, "media": build_media(true) });
        let ack = self.socket.emit_with_ack("call:join", request).await;
        self.lease = ack["data"].clone();

        ack
    }

    /// Returns the call.
    pub async fn join(&mut self, conversation: &TestConversation) -> Value {
        let ack = self.try_join(conversation).await;
        assert_eq!(ack["error"], Value::Null);

        self.lease["call"].clone()
    }

    pub async fn leave(&mut self) {
        let request = self.build_lease_request();
        self.socket.emit_with_ack("call:leave", request).await;
    }

    pub async fn decline(&mut self, call: &Value) {
        let request = json!({ "callId": call["id"] });
        self.socket.emit_with_ack("call:decline", request).await;
    }

    /// Returns the new lease.
    pub async fn renew(&mut self, is_microphone_on: bool) -> Value {
        let mut request = self.build_lease_request();
        request["media"] = build_media(is_microphone_on);

        self.socket.emit_with_ack("call:renew", request).await["data"].take()
    }

    pub async fn get_call(&self, call: &Value) -> Value {
        self.request_call(call).await.expect_success()
    }

    pub async fn request_call(&self, call: &Value) -> TestResponse {
        let path = format!("/calls/{}", call["id"].as_str().unwrap());

        self.user.client.get(&path).await
    }

    /// Returns the latest `call:changed` event so far.
    pub async fn take_last_change(&mut self) -> Value {
        self.socket
            .drain_events("call:changed")
            .await
            .pop()
            .unwrap()
    }

    fn build_lease_request(&self) -> Value {
        json!({ "callId": self.lease["call"]["id"], "participantId": self.lease["participantId"] })
    }
}

pub fn build_media(is_microphone_on: bool) -> Value {
    json!({ "isMicrophoneOn": is_microphone_on, "isCameraOn": true })
}

pub async fn create_direct_chat(app: &TestApp) -> (TestConversation, CallDevice, CallDevice) {
    let ana = CallDevice::create(app, "ana").await;
    let bruno = CallDevice::create(app, "bruno").await;
    let conversation = app.open_direct_conversation(&ana.user, &bruno.user).await;

    (conversation, ana, bruno)
}

/// The members are `member0`, the admin, then `member1` and so on.
pub async fn create_group<const COUNT: usize>(
    app: &TestApp,
) -> (TestConversation, [CallDevice; COUNT]) {
    let mut members = Vec::new();
    for index in 0..COUNT {
        members.push(CallDevice::create(app, &format!("member{index}")).await);
    }
    let others: Vec<&TestUser> = members[1..].iter().map(|member| &member.user).collect();
    let group = app.create_test_group(&members[0].user, &others).await;

    (group, members.try_into().ok().unwrap())
}

/// Returns the call as the last device sees it.
pub async fn join_all(devices: &mut [CallDevice], conversation: &TestConversation) -> Value {
    let mut call = Value::Null;
    for device in devices {
        call = device.join(conversation).await;
    }

    call
}

/// Moves the clock, and runs the periodic job once.
pub async fn advance_seconds(app: &TestApp, seconds: i64) {
    app.clock.advance(TimeDelta::seconds(seconds));
    enforce_call_timeouts(app.state.clone()).await.unwrap();
}

pub fn list_usernames(call: &Value) -> Vec<Value> {
    pluck(&call["participants"], "/user/username")
}
