use serde_json::json;

use super::scenario::*;
use crate::support::*;

#[tokio::test]
async fn defaults_to_friends() {
    let Scenario { ana, .. } = &start_scenario().await;

    let settings = ana.client.get("/me/moment-settings").await.expect_success();

    let expected = json!({ "privacy": "friends", "hiddenUsers": [], "lastAudience": "friends", "lastExceptUsers": [] });
    assert_eq!(settings, expected);
}

#[tokio::test]
async fn narrows_existing_moments() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    add_close_friend(ana, carla).await;
    publish_moment(app, ana, json!({ "caption": "Beach" })).await;

    update_settings(ana, json!({ "privacy": "close" })).await;

    assert!(list_feed_captions(bruno).await.is_empty());
    assert_eq!(list_feed_captions(carla).await, ["Beach"]);
}

#[tokio::test]
async fn hide_from_overrides_close_list() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    add_close_friend(ana, bruno).await;
    publish_moment(app, ana, json!({ "audience": "close" })).await;

    update_settings(ana, json!({ "hiddenUserIds": [bruno.id] })).await;

    assert!(list_feed_captions(bruno).await.is_empty());
}

#[tokio::test]
async fn update_keeps_omitted_setting() {
    let Scenario { ana, bruno, .. } = &start_scenario().await;
    update_settings(ana, json!({ "hiddenUserIds": [bruno.id] })).await;

    let settings = update_settings(ana, json!({ "privacy": "only_me" })).await;

    assert_eq!(pluck(&settings["hiddenUsers"], "/username"), ["bruno"]);
}
