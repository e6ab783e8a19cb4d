use reqwest::Method;
use serde_json::{Value, json};

use super::scenario::*;
use crate::support::*;

/// Requests the file and its thumbnail: plainly, with a range, and conditionally.
async fn list_media_statuses(viewer: &TestUser, moment: &Value) -> Vec<u16> {
    let mut statuses = Vec::new();
    for url_field in ["url", "thumbnailUrl"] {
        let url = moment["media"][0][url_field].as_str().unwrap();
        for (name, value) in [
            ("accept", "*/*"),
            ("range", "bytes=0-9"),
            ("if-none-match", "*"),
        ] {
            let request = viewer.client.request(Method::GET, url).header(name, value);
            statuses.push(TestResponse::from_request(request).await.status);
        }
    }

    statuses
}

async fn list_moment_push_tokens(app: &TestApp) -> Vec<String> {
    app.run_pending_jobs().await;
    let pushes = app.inbox.list_pushes().into_iter();

    pushes
        .filter(|push| push.notification.data["type"] == "moment")
        .map(|push| push.token)
        .collect()
}

#[tokio::test]
async fn every_media_request_is_404_after_losing_access() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    assert_eq!(
        list_media_statuses(bruno, &moment).await,
        [200, 206, 200, 200, 206, 200]
    );

    hide_moment(ana, &moment).await;

    assert_eq!(list_media_statuses(bruno, &moment).await, [404; 6]);
}

#[tokio::test]
async fn media_of_deleted_moment_is_404_for_owner() {
    let Scenario { app, ana, .. } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    delete_moment(ana, &moment).await.expect_success();

    assert_eq!(list_media_statuses(ana, &moment).await, [404; 6]);
}

#[tokio::test]
async fn block_hides_moments_in_both_directions() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    publish_moment(app, ana, json!({ "caption": "Ana's" })).await;
    publish_moment(app, bruno, json!({ "caption": "Bruno's" })).await;

    block_user(ana, bruno).await;

    assert_eq!(list_feed_captions(ana).await, ["Ana's"]);
    assert_eq!(list_feed_captions(bruno).await, ["Bruno's"]);
}

#[tokio::test]
async fn queued_push_is_not_sent_after_losing_access() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    let selection = json!({ "audience": "except", "exceptUserIds": [bruno.id] });
    put_audience(ana, &[&moment], selection)
        .await
        .expect_success();

    assert_eq!(
        list_moment_push_tokens(app).await,
        [carla.push_token.as_str()]
    );
}

#[tokio::test]
async fn gaining_access_sends_no_push() {
    let Scenario { app, ana, .. } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({ "audience": "only_me" })).await;

    put_audience(ana, &[&moment], json!({ "audience": "friends" }))
        .await
        .expect_success();

    assert!(list_moment_push_tokens(app).await.is_empty());
}

/// Neither change revokes the viewer alone, so one of them must see the other's result.
#[tokio::test(flavor = "multi_thread", worker_threads = 2)]
async fn concurrent_audience_change_and_close_list_removal_revoke_viewer() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let mut socket = app.connect_socket(bruno).await;

    for _ in 0..10 {
        add_close_friend(ana, bruno).await;
        let moment = publish_moment(app, ana, json!({})).await;
        let moments = [&moment];

        let (audience_response, close_list_response) = tokio::join!(
            put_audience(ana, &moments, json!({ "audience": "close" })),
            ana.client
                .patch("/close-friends", json!({ "removeUserIds": [bruno.id] })),
        );

        assert_eq!(
            (audience_response.status, close_list_response.status),
            (200, 204)
        );
        assert_eq!(socket.drain_events("moments:changed").await.len(), 1);
        get_moment(bruno, &moment)
            .await
            .assert_error(404, "not_found");
        delete_moment(ana, &moment).await.expect_success();
    }
}
