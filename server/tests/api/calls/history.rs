use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn a_call_adds_one_entry_to_the_chat() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;

    let call = ana.join(&chat).await;
    bruno.join(&chat).await;

    let entries = json!(bruno.socket.drain_events("message:new").await);
    assert_eq!(
        pluck(&entries, "/reference"),
        [json!({ "type": "call", "id": call["id"] })]
    );
}

#[tokio::test]
async fn lists_calls_newest_first_across_pages() {
    let app = TestApp::start().await;
    let (chat, mut ana, mut bruno) = create_direct_chat(&app).await;
    ana.join(&chat).await;
    ana.leave().await;
    bruno.decline(&ana.join(&chat).await).await;
    ana.join(&chat).await;

    let calls = list_all_pages(&bruno.user, "/calls?limit=2").await;

    assert_eq!(
        pluck(&calls, "/ownStatus"),
        ["ringing", "declined", "missed"]
    );
}

#[tokio::test]
async fn lists_a_live_call_for_a_member_who_was_added_during_it() {
    let app = TestApp::start().await;
    let (group, [mut admin, _second, _third]) = create_group(&app).await;
    let carla = app.create_test_user("carla").await;
    let call = admin.join(&group).await;

    group.add_member(&admin.user, &carla).await.expect_success();

    let live_calls = carla.client.get("/calls/live").await.expect_success();
    assert_eq!(pluck(&live_calls, "/id"), [call["id"].clone()]);
}

#[tokio::test]
async fn hides_an_ended_call_from_a_member_who_was_added_after_it() {
    let app = TestApp::start().await;
    let (group, [mut admin, _second, _third]) = create_group(&app).await;
    let carla = CallDevice::create(&app, "carla").await;
    let call = admin.join(&group).await;
    admin.leave().await;

    group
        .add_member(&admin.user, &carla.user)
        .await
        .expect_success();

    carla
        .request_call(&call)
        .await
        .assert_error(404, "not_found");
}
