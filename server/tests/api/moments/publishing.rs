use serde_json::json;
use uuid::Uuid;

use super::scenario::*;
use crate::support::*;

#[tokio::test]
async fn keeps_order_of_nine_items() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let mut media_refs = Vec::new();
    for _ in 0..9 {
        media_refs.insert(0, json!(upload_photo(ana, "moment").await));
    }

    let moment = publish_moment(app, ana, json!({ "mediaRefs": media_refs })).await;

    let received = get_moment(bruno, &moment).await.expect_success();
    assert_eq!(pluck(&received["media"], "/ref"), media_refs);
}

#[tokio::test]
async fn rejects_fields_outside_limits() {
    let Scenario { ana, .. } = &start_scenario().await;

    for (fields, expected_field) in [
        (json!({ "mediaRefs": [] }), "mediaRefs"),
        (
            json!({ "mediaRefs": vec![Uuid::new_v4(); 10] }),
            "mediaRefs",
        ),
        (json!({ "caption": "a".repeat(2_001) }), "caption"),
        (json!({ "audience": "except" }), "exceptUserIds"),
    ] {
        post_moment(ana, fields)
            .await
            .assert_invalid_field(expected_field);
    }
}

#[tokio::test]
async fn stores_blank_caption_as_null() {
    let Scenario { app, ana, .. } = &start_scenario().await;

    let moment = publish_moment(app, ana, json!({ "caption": " \n" })).await;

    assert_eq!(moment["caption"], json!(null));
}

#[tokio::test]
async fn repeated_id_returns_first_moment() {
    let Scenario { app, ana, .. } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({ "caption": "Beach" })).await;

    let repeated = publish_moment(app, ana, json!({ "id": moment["id"] })).await;

    assert_eq!(repeated, moment);
    assert_eq!(list_feed_captions(ana).await, ["Beach"]);
}

#[tokio::test]
async fn rejects_id_of_another_users_moment() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    post_moment(bruno, json!({ "id": moment["id"] }))
        .await
        .assert_invalid_field("id");
}

#[tokio::test]
async fn names_each_unavailable_upload_and_creates_nothing() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let own_ref = upload_photo(ana, "moment").await;
    let foreign_ref = upload_photo(bruno, "moment").await;
    let attached_ref =
        &publish_moment(app, ana, json!({ "caption": "First" })).await["media"][0]["ref"];

    let response = post_moment(
        ana,
        json!({ "mediaRefs": [own_ref, foreign_ref, attached_ref] }),
    )
    .await;

    response.assert_error(409, "media_unavailable");
    assert_eq!(
        response.body["details"]["mediaRefs"],
        json!([foreign_ref, attached_ref])
    );
    assert_eq!(list_feed_captions(ana).await, ["First"]);
}

#[tokio::test]
async fn announces_moment_only_to_its_audience() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let mut bruno_socket = app.connect_socket(bruno).await;
    let mut carla_socket = app.connect_socket(carla).await;

    let moment = publish_moment(
        app,
        ana,
        json!({ "audience": "except", "exceptUserIds": [bruno.id] }),
    )
    .await;

    assert!(bruno_socket.drain_events("moment:created").await.is_empty());
    assert_eq!(
        carla_socket.drain_events("moment:created").await,
        [json!({ "momentId": moment["id"] })]
    );
}

#[tokio::test]
async fn pushes_name_and_id_without_caption() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    app.run_pending_jobs().await;
    let moment = publish_moment(app, bruno, json!({ "caption": "Beach" })).await;

    app.run_pending_jobs().await;

    let expected = json!({
        "platform": "ios", "token": ana.push_token, "title": "bruno", "body": "Shared a new Moment",
        "data": { "type": "moment", "momentId": moment["id"] },
    });
    assert_eq!(json!(app.inbox.list_pushes().last()), expected);
}

#[tokio::test]
async fn remembers_last_audience_with_its_except_list() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;

    publish_moment(
        app,
        ana,
        json!({ "audience": "except", "exceptUserIds": [bruno.id] }),
    )
    .await;

    let settings = ana.client.get("/me/moment-settings").await.expect_success();
    assert_eq!(settings["lastAudience"], "except");
    assert_eq!(pluck(&settings["lastExceptUsers"], "/username"), ["bruno"]);
}

#[tokio::test]
async fn deletes_several_moments_from_every_feed() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let first = publish_moment(app, ana, json!({})).await;
    let second = publish_moment(app, ana, json!({})).await;
    publish_moment(app, ana, json!({ "caption": "Kept" })).await;

    let request = json!({ "momentIds": [first["id"], second["id"]] });
    ana.client
        .post("/moments/delete", request)
        .await
        .expect_success();

    assert_eq!(list_feed_captions(ana).await, ["Kept"]);
    assert_eq!(list_feed_captions(bruno).await, ["Kept"]);
}

#[tokio::test]
async fn viewer_cannot_delete_moment() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({ "caption": "Beach" })).await;

    delete_moment(bruno, &moment)
        .await
        .assert_error(404, "not_found");

    assert_eq!(list_feed_captions(ana).await, ["Beach"]);
}
