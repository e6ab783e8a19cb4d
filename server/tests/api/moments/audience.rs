use serde_json::json;

use super::scenario::*;
use crate::support::*;

#[tokio::test]
async fn excepted_friend_sees_moment_after_change_to_friends() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let fields = json!({ "caption": "Beach", "audience": "except", "exceptUserIds": [bruno.id] });
    let moment = publish_moment(app, ana, fields).await;
    assert!(list_feed_captions(bruno).await.is_empty());

    put_audience(ana, &[&moment], json!({ "audience": "friends" }))
        .await
        .expect_success();

    assert_eq!(list_feed_captions(bruno).await, ["Beach"]);
}

#[tokio::test]
async fn only_owner_receives_audience() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;

    let moment = publish_moment(
        app,
        ana,
        json!({ "audience": "except", "exceptUserIds": [bruno.id] }),
    )
    .await;

    let expected = json!({ "audience": "except", "exceptUserIds": [bruno.id], "version": 1, "viewerCount": 1 });
    assert_eq!(moment["sharing"], expected);
    assert_eq!(
        get_moment(carla, &moment).await.expect_success()["sharing"],
        json!(null)
    );
}

#[tokio::test]
async fn stale_form_cannot_restore_older_audience() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    hide_moment(ana, &moment).await;

    let response = put_audience(ana, &[&moment], json!({ "audience": "friends" })).await;

    response.assert_error(409, "audience_version_conflict");
    assert!(list_feed_captions(bruno).await.is_empty());
}

#[tokio::test]
async fn changes_audience_of_several_moments() {
    let Scenario { app, ana, .. } = &start_scenario().await;
    let first = publish_moment(app, ana, json!({})).await;
    let second = publish_moment(app, ana, json!({ "audience": "only_me" })).await;

    let updated = put_audience(ana, &[&first, &second], json!({ "audience": "close" }))
        .await
        .expect_success();

    assert_eq!(pluck(&updated, "/sharing/audience"), ["close", "close"]);
    assert_eq!(pluck(&updated, "/sharing/version"), [2, 2]);
}

#[tokio::test]
async fn one_stale_version_changes_no_moment() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let current = publish_moment(app, ana, json!({ "caption": "Beach" })).await;
    let stale = publish_moment(app, ana, json!({})).await;
    hide_moment(ana, &stale).await;

    let response = put_audience(ana, &[&current, &stale], json!({ "audience": "close" })).await;

    response.assert_error(409, "audience_version_conflict");
    assert_eq!(list_feed_captions(bruno).await, ["Beach"]);
}

#[tokio::test]
async fn viewer_cannot_change_audience() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    let response = put_audience(bruno, &[&moment], json!({ "audience": "only_me" })).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn emits_empty_event_only_to_affected_users_and_owner() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    let mut ana_socket = app.connect_socket(ana).await;
    let mut bruno_socket = app.connect_socket(bruno).await;
    let mut carla_socket = app.connect_socket(carla).await;

    let selection = json!({ "audience": "except", "exceptUserIds": [bruno.id] });
    put_audience(ana, &[&moment], selection)
        .await
        .expect_success();

    assert_eq!(
        ana_socket.drain_events("moments:changed").await,
        [json!({})]
    );
    assert_eq!(
        bruno_socket.drain_events("moments:changed").await,
        [json!({})]
    );
    assert!(
        carla_socket
            .drain_events("moments:changed")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn except_list_entry_survives_unfriending() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    publish_moment(
        app,
        ana,
        json!({ "audience": "except", "exceptUserIds": [bruno.id] }),
    )
    .await;

    remove_friend(bruno, ana).await;
    make_friends(bruno, ana).await;

    assert!(list_feed_captions(bruno).await.is_empty());
}

#[tokio::test]
async fn view_as_lists_what_friend_sees() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    publish_moment(app, ana, json!({ "caption": "Beach" })).await;
    publish_moment(app, ana, json!({ "audience": "close" })).await;

    let moments = list_all_pages(
        ana,
        &format!("/users/{}/moments?viewAsUserId={}", ana.id, bruno.id),
    )
    .await;

    assert_eq!(pluck(&moments, "/caption"), ["Beach"]);
}

#[tokio::test]
async fn view_as_is_only_for_owner() {
    let Scenario {
        ana, bruno, carla, ..
    } = &start_scenario().await;

    let response = bruno
        .client
        .get(&format!(
            "/users/{}/moments?viewAsUserId={}",
            ana.id, carla.id
        ))
        .await;

    response.assert_error(403, "forbidden");
}
