//! The users and requests that the Moment tests share.

use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// Ana is friends with Bruno and Carla, who are not friends with each other.
pub struct Scenario {
    pub app: TestApp,
    pub ana: TestUser,
    pub bruno: TestUser,
    pub carla: TestUser,
}

pub async fn start_scenario() -> Scenario {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;
    let carla = app.create_test_user("carla").await;
    make_friends(&ana, &bruno).await;
    make_friends(&ana, &carla).await;

    Scenario {
        app,
        ana,
        bruno,
        carla,
    }
}

/// Publishes to friends, unless `fields` has another audience.
pub async fn publish_moment(app: &TestApp, owner: &TestUser, fields: Value) -> Value {
    app.clock.advance(TimeDelta::seconds(1));

    post_moment(owner, fields).await.expect_success()
}

/// Sends a valid request in which `fields` replace the defaults.
pub async fn post_moment(owner: &TestUser, fields: Value) -> TestResponse {
    let media_refs = [upload_photo(owner, "moment").await];
    let defaults = json!({ "id": Uuid::new_v4(), "mediaRefs": media_refs, "audience": "friends" });

    owner
        .client
        .post("/moments", merge_fields(defaults, fields))
        .await
}

/// Sends the version that each of `moments` had when it was loaded.
pub async fn put_audience(owner: &TestUser, moments: &[&Value], selection: Value) -> TestResponse {
    let get_version =
        |moment: &&Value| json!({ "id": moment["id"], "version": moment["sharing"]["version"] });
    let versions: Value = moments.iter().map(get_version).collect();

    owner
        .client
        .put(
            "/moments/audience",
            merge_fields(json!({ "moments": versions }), selection),
        )
        .await
}

pub async fn hide_moment(owner: &TestUser, moment: &Value) {
    put_audience(owner, &[moment], json!({ "audience": "only_me" }))
        .await
        .expect_success();
}

pub async fn preview_audience(
    owner: &TestUser,
    moments: &[&Value],
    selection: Value,
) -> TestResponse {
    let moment_ids: Vec<&Value> = moments.iter().map(|moment| &moment["id"]).collect();
    let request = merge_fields(json!({ "momentIds": moment_ids }), selection);

    owner
        .client
        .post("/moments/audience-preview", request)
        .await
}

pub async fn delete_moment(user: &TestUser, moment: &Value) -> TestResponse {
    user.client
        .post("/moments/delete", json!({ "momentIds": [moment["id"]] }))
        .await
}

pub async fn update_settings(user: &TestUser, update: Value) -> Value {
    user.client
        .patch("/me/moment-settings", update)
        .await
        .expect_success()
}

pub async fn like_moment(user: &TestUser, moment: &Value) -> TestResponse {
    user.client
        .put(&format!("{}/like", get_moment_path(moment)), json!({}))
        .await
}

pub async fn post_comment(
    app: &TestApp,
    author: &TestUser,
    moment: &Value,
    text: &str,
) -> TestResponse {
    app.clock.advance(TimeDelta::seconds(1));
    let comment = json!({ "id": Uuid::new_v4(), "text": text });

    author
        .client
        .post(&format!("{}/comments", get_moment_path(moment)), comment)
        .await
}

pub async fn get_moment(viewer: &TestUser, moment: &Value) -> TestResponse {
    viewer.client.get(&get_moment_path(moment)).await
}

pub async fn list_feed_captions(viewer: &TestUser) -> Vec<Value> {
    pluck(
        &list_all_pages(viewer, "/moments?limit=2").await,
        "/caption",
    )
}

pub async fn count_unread_activity(user: &TestUser) -> Value {
    user.client
        .get("/moment-activity/unread-count")
        .await
        .expect_success()["unreadCount"]
        .take()
}

pub fn get_moment_path(moment: &Value) -> String {
    format!("/moments/{}", moment["id"].as_str().unwrap())
}

fn merge_fields(mut object: Value, mut fields: Value) -> Value {
    object
        .as_object_mut()
        .unwrap()
        .append(fields.as_object_mut().unwrap());
    object
}
