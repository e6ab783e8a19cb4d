use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::messaging::TestConversation;
use crate::support::{TestApp, TestUser, upload_media};

/// Ana and Bruno, with an empty direct conversation.
pub async fn start_direct() -> (TestApp, TestConversation, [TestUser; 2]) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;
    let conversation = app.open_direct_conversation(&ana, &bruno).await;

    (app, conversation, [ana, bruno])
}

/// Ana, the admin, with Bruno and Carla. The first message has the sequence number 2.
pub async fn start_group() -> (TestApp, TestConversation, [TestUser; 3]) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;
    let carla = app.create_test_user("carla").await;
    let group = app.create_test_group(&ana, &[&bruno, &carla]).await;

    (app, group, [ana, bruno, carla])
}

/// Returns a `media` payload with one new upload, and that upload's URL.
pub async fn build_attachment(
    conversation: &TestConversation,
    sender: &TestUser,
) -> (Value, String) {
    let upload = upload_media(sender, "message_attachment", b"ciphertext")
        .await
        .expect_success();
    let mut payload = conversation.build_text(sender).await;
    payload["kind"] = json!("media");
    payload["mediaRefs"] = json!([upload["ref"]]);

    (payload, upload["url"].as_str().unwrap().to_owned())
}

pub async fn revoke_device(app: &TestApp, device_id: Uuid) {
    sqlx::query("UPDATE devices SET status = 'revoked', push_token = NULL WHERE id = $1")
        .bind(device_id)
        .execute(&app.state.db)
        .await
        .unwrap();
}

/// Returns the value at the JSON pointer `pointer` in each item, or null where there is none.
pub fn pluck_values(items: &Value, pointer: &str) -> Value {
    let items = items.as_array().unwrap();

    items
        .iter()
        .map(|item| item.pointer(pointer).cloned())
        .collect()
}

#[track_caller]
pub fn assert_refused(ack: &Value, expected_code: &str) {
    assert_eq!(ack["error"]["code"], expected_code, "{ack}");
}
