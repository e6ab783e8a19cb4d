mod blocks;
mod friend_list;
mod requests;

use serde_json::{Value, json};

use crate::support::*;

async fn send_request(requester: &TestUser, addressee: &TestUser) -> TestResponse {
    requester
        .client
        .put(&format!("/friend-requests/{}", addressee.id), json!({}))
        .await
}

async fn get_profile(caller: &TestUser, user: &TestUser) -> Value {
    caller
        .client
        .get(&format!("/users/{}/profile", user.id))
        .await
        .expect_success()
}

async fn get_relationship(caller: &TestUser, user: &TestUser) -> Value {
    get_profile(caller, user).await["relationship"].take()
}

async fn start_with_strangers() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;

    (app, ana, bruno)
}
