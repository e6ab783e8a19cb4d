mod activity;
mod closing;
mod concurrency;
mod funding;
mod limits;
mod payment_methods;
mod split_actions;
mod split_creation;
mod transfers;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::money::get_id;
use crate::support::*;

/// Ana has R$50.00 and Bruno nothing.
async fn start_with_two_users() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_funded_user("ana", 5_000).await;
    let bruno = app.create_test_user("bruno").await;

    (app, ana, bruno)
}

fn create_split_request(total_cents: i64, participants: &[&TestUser]) -> Value {
    let participant_ids: Vec<Uuid> = participants.iter().map(|user| user.id).collect();

    json!({ "id": Uuid::new_v4(), "title": "Lunch", "totalCents": total_cents, "participantIds": participant_ids })
}

async fn create_split(creator: &TestUser, total_cents: i64, participants: &[&TestUser]) -> Value {
    let request = create_split_request(total_cents, participants);

    creator
        .client
        .post("/split-bills", request)
        .await
        .expect_success()
}

async fn get_split(user: &TestUser, bill: &Value) -> TestResponse {
    user.client
        .get(&format!("/split-bills/{}", get_id(bill)))
        .await
}

/// Returns the `reference` of each entry in the two users' direct chat.
async fn list_direct_cards(user: &TestUser, peer: &TestUser) -> Vec<Value> {
    let request = json!({ "userId": peer.id });
    let conversation = user
        .client
        .post("/conversations/direct", request)
        .await
        .expect_success();
    let path = format!("/conversations/{}/messages", get_id(&conversation));

    pluck(
        &user.client.get(&path).await.expect_success()["messages"],
        "/reference",
    )
}
