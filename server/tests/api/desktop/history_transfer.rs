use ciranda_server::history_transfers::delete_revoked_transfers;
use serde_json::{Value, json};
use uuid::Uuid;

use super::test_link::{TestDesktop, link_desktop};
use crate::support::messaging::{TestConversation, create_wrapped_key, encode_filler};
use crate::support::*;

/// Ana's phone has one message from Bruno.
struct Scenario {
    app: TestApp,
    ana: TestUser,
    bruno: TestUser,
    chat: TestConversation,
    message_id: Uuid,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let ana = app.create_test_user("ana").await;
        let bruno = app.create_test_user("bruno").await;
        let chat = app.open_direct_conversation(&ana, &bruno).await;
        let message_id = chat.send_text(&bruno).await;

        Self {
            app,
            ana,
            bruno,
            chat,
            message_id,
        }
    }

    async fn link_with_history(&self) -> TestDesktop {
        link_desktop(&self.app, &self.ana, true).await
    }

    async fn get_batch(&self, desktop: &TestDesktop) -> Value {
        self.ana
            .client
            .get(&get_batch_path(desktop))
            .await
            .expect_success()
    }

    async fn store_batch(&self, desktop: &TestDesktop, batch: Value) -> TestResponse {
        self.ana.client.post(&get_batch_path(desktop), batch).await
    }

    /// Transfers one batch, and returns the transfer.
    async fn transfer_batch(&self, desktop: &TestDesktop) -> Value {
        let mut batch = self.get_batch(desktop).await;
        for key in batch["keys"].as_array_mut().unwrap() {
            key["wrappedKey"] = json!(encode_filler(40));
        }

        self.store_batch(desktop, batch).await.expect_success()
    }

    async fn get_first_message_key(&self, desktop: &TestDesktop) -> Value {
        let response = desktop.client.get(&self.chat.get_path("/messages")).await;

        response.expect_success()["messages"][0]["key"].take()
    }

    async fn count_transferred_keys(&self) -> i64 {
        let query = sqlx::query_scalar("SELECT count(*) FROM transferred_keys");

        query.fetch_one(&self.app.state.db).await.unwrap()
    }

    async fn copy_message(&self, copy_count: i64) {
        sqlx::query(
            "INSERT INTO messages (id, conversation_id, sequence_number, kind, sender_id,
                 created_at, ciphertext, ephemeral_public_key, key_device_ids, wrapped_keys)
             SELECT gen_random_uuid(), conversation_id, sequence_number + copy_index, kind,
                 sender_id, created_at, ciphertext, ephemeral_public_key, key_device_ids,
                 wrapped_keys
             FROM messages, generate_series(1, $1) copy_index",
        )
        .bind(copy_count)
        .execute(&self.app.state.db)
        .await
        .unwrap();
    }
}

fn get_batch_path(desktop: &TestDesktop) -> String {
    format!("/history-transfers/{}/batch", desktop.device_id)
}

fn build_batch(message_id: Uuid, key_bytes: usize) -> Value {
    let key = json!({
        "messageId": message_id,
        "ephemeralPublicKey": encode_filler(32),
        "wrappedKey": encode_filler(key_bytes),
    });

    json!({ "keys": [key], "nextCursor": null })
}

#[tokio::test]
async fn batch_holds_the_phones_keys_that_the_desktop_lacks() {
    let scenario = Scenario::start().await;
    let desktop = scenario.link_with_history().await;
    scenario.chat.send_text(&scenario.bruno).await;

    let keys = scenario.get_batch(&desktop).await["keys"].take();

    assert_eq!(keys.as_array().unwrap().len(), 1);
    assert_eq!(keys[0]["messageId"], json!(scenario.message_id));
    assert_eq!(
        keys[0]["wrappedKey"],
        create_wrapped_key(scenario.ana.device_id)
    );
}

#[tokio::test]
async fn desktop_is_served_the_transferred_key() {
    let scenario = Scenario::start().await;
    let desktop = scenario.link_with_history().await;
    assert_eq!(scenario.get_first_message_key(&desktop).await, Value::Null);

    scenario.transfer_batch(&desktop).await;

    let key = scenario.get_first_message_key(&desktop).await;
    assert_eq!(key["wrappedKey"], encode_filler(40));
}

#[tokio::test]
async fn continues_after_the_last_stored_batch_across_conversations() {
    let scenario = Scenario::start().await;
    scenario.copy_message(1499).await;
    let carla = scenario.app.create_test_user("carla").await;
    let other_chat = scenario
        .app
        .open_direct_conversation(&scenario.ana, &carla)
        .await;
    other_chat.send_text(&carla).await;
    let desktop = scenario.link_with_history().await;

    let first = scenario.transfer_batch(&desktop).await;
    let second = scenario.transfer_batch(&desktop).await;

    assert_eq!(first["status"], "running");
    assert_eq!(first["transferredCount"], 1000);
    assert_eq!(second["status"], "completed");
    assert_eq!(second["transferredCount"], 1501);
    assert_eq!(second["totalCount"], 1501);
}

#[tokio::test]
async fn repeated_batch_counts_once() {
    let scenario = Scenario::start().await;
    let desktop = scenario.link_with_history().await;
    let batch = build_batch(scenario.message_id, 40);
    scenario.store_batch(&desktop, batch.clone()).await;

    let response = scenario.store_batch(&desktop, batch).await;

    assert_eq!(response.body["transferredCount"], 1);
}

#[tokio::test]
async fn emits_the_progress() {
    let scenario = Scenario::start().await;
    let desktop = scenario.link_with_history().await;
    let mut socket = scenario.app.connect_socket(&scenario.ana).await;

    let transfer = scenario.transfer_batch(&desktop).await;

    assert_eq!(
        socket.wait_for_event("history-transfer:changed").await,
        transfer
    );
}

#[tokio::test]
async fn only_the_approving_phone_reads_and_writes_batches() {
    let scenario = Scenario::start().await;
    let other_phone = scenario.app.add_test_device(&scenario.ana).await;
    let desktop = scenario.link_with_history().await;
    let path = get_batch_path(&desktop);

    for client in [&other_phone.client, &desktop.client, &scenario.bruno.client] {
        let batch = build_batch(scenario.message_id, 40);

        client.get(&path).await.assert_error(404, "not_found");
        client
            .post(&path, batch)
            .await
            .assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn refuses_keys_for_a_desktop_linked_without_history() {
    let scenario = Scenario::start().await;
    let desktop = link_desktop(&scenario.app, &scenario.ana, false).await;

    let response = scenario
        .store_batch(&desktop, build_batch(scenario.message_id, 40))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn skips_a_key_for_a_message_of_other_users() {
    let scenario = Scenario::start().await;
    let carla = scenario.app.create_test_user("carla").await;
    let other_chat = scenario
        .app
        .open_direct_conversation(&scenario.bruno, &carla)
        .await;
    let other_message_id = other_chat.send_text(&carla).await;
    let desktop = scenario.link_with_history().await;

    let response = scenario
        .store_batch(&desktop, build_batch(other_message_id, 40))
        .await;

    assert_eq!(response.body["transferredCount"], 0);
}

#[tokio::test]
async fn refuses_a_key_of_the_length_of_an_unwrapped_one() {
    let scenario = Scenario::start().await;
    let desktop = scenario.link_with_history().await;

    let response = scenario
        .store_batch(&desktop, build_batch(scenario.message_id, 32))
        .await;

    response.assert_invalid_field("keys");
}

#[tokio::test]
async fn deleting_a_message_erases_its_transferred_keys() {
    let scenario = Scenario::start().await;
    let Scenario {
        bruno,
        chat,
        message_id,
        ..
    } = &scenario;
    chat.send_annotation(bruno, "edit", *message_id).await;
    let desktop = scenario.link_with_history().await;
    scenario.transfer_batch(&desktop).await;
    assert_eq!(scenario.count_transferred_keys().await, 2);

    chat.delete_message(bruno, *message_id).await;

    assert_eq!(scenario.count_transferred_keys().await, 0);
}

#[tokio::test]
async fn cleanup_deletes_the_keys_of_a_revoked_desktop() {
    let scenario = Scenario::start().await;
    let revoked_desktop = scenario.link_with_history().await;
    let kept_desktop = scenario.link_with_history().await;
    scenario.transfer_batch(&revoked_desktop).await;
    scenario.transfer_batch(&kept_desktop).await;
    revoked_desktop
        .client
        .post("/auth/signout", json!({}))
        .await;

    let result = delete_revoked_transfers(scenario.app.state.clone()).await;

    result.unwrap();
    assert_eq!(scenario.count_transferred_keys().await, 1);
}

#[tokio::test]
async fn removing_the_phone_cancels_its_transfer() {
    let scenario = Scenario::start().await;
    let desktop = scenario.link_with_history().await;

    let phone_path = format!("/devices/{}", scenario.ana.device_id);
    desktop.client.delete(&phone_path).await.expect_success();

    let transfers = desktop.client.get("/history-transfers").await.body;
    assert_eq!(transfers[0]["status"], "cancelled");
}
