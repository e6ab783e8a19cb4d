use serde_json::json;

use super::scenario::*;
use crate::support::*;

#[tokio::test]
async fn names_who_gains_and_who_loses() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    add_close_friend(ana, bruno).await;
    let moment = publish_moment(app, ana, json!({ "audience": "close" })).await;

    let selection = json!({ "audience": "except", "exceptUserIds": [bruno.id] });
    let preview = preview_audience(ana, &[&moment], selection)
        .await
        .expect_success();

    assert_eq!(pluck(&preview["gainedUsers"], "/username"), ["carla"]);
    assert_eq!(pluck(&preview["lostUsers"], "/username"), ["bruno"]);
    assert_eq!(pluck(&preview["exceptUsers"], "/username"), ["bruno"]);
    assert_eq!(preview["viewerCount"], 1);
}

#[tokio::test]
async fn everyone_gains_access_to_new_moment() {
    let Scenario { ana, .. } = &start_scenario().await;

    let preview = preview_audience(ana, &[], json!({ "audience": "friends" }))
        .await
        .expect_success();

    assert_eq!(
        pluck(&preview["gainedUsers"], "/username"),
        ["bruno", "carla"]
    );
}

#[tokio::test]
async fn reports_friends_whom_privacy_setting_excludes() {
    let Scenario { ana, bruno, .. } = &start_scenario().await;
    update_settings(ana, json!({ "hiddenUserIds": [bruno.id] })).await;

    let preview = preview_audience(ana, &[], json!({ "audience": "friends" }))
        .await
        .expect_success();

    assert_eq!(
        [&preview["viewerCount"], &preview["hiddenByPrivacyCount"]],
        [1, 1]
    );
}

#[tokio::test]
async fn viewer_cannot_preview_audience() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    let response = preview_audience(bruno, &[&moment], json!({ "audience": "only_me" })).await;

    response.assert_error(404, "not_found");
}
