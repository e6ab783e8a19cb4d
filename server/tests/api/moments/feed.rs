use serde_json::{Value, json};
use uuid::Uuid;

use super::scenario::*;
use crate::support::*;

async fn revalidate(user: &TestUser, request: Value) -> Value {
    user.client
        .post("/moments/revalidate", request)
        .await
        .expect_success()
}

#[tokio::test]
async fn merges_own_and_friends_moments_newest_first_across_pages() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let owners = [bruno, carla, ana, bruno, bruno, bruno, bruno, ana, carla];
    for (index, owner) in owners.into_iter().enumerate() {
        publish_moment(app, owner, json!({ "caption": index.to_string() })).await;
    }

    assert_eq!(
        list_feed_captions(ana).await,
        ["8", "7", "6", "5", "4", "3", "2", "1", "0"]
    );
}

#[tokio::test]
async fn fills_page_when_friends_newest_moments_are_hidden() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let diego = app.create_test_user("diego").await;
    make_friends(ana, &diego).await;
    publish_moment(app, &diego, json!({ "caption": "Beach" })).await;
    publish_moment(app, bruno, json!({ "audience": "close" })).await;
    publish_moment(app, carla, json!({ "audience": "only_me" })).await;

    let page = ana.client.get("/moments?limit=1").await.expect_success();

    assert_eq!(pluck(&page["items"], "/caption"), ["Beach"]);
}

#[tokio::test]
async fn finds_friends_moment_below_many_strangers_moments() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    publish_moment(app, ana, json!({ "caption": "Beach" })).await;
    for _ in 0..10 {
        publish_moment(app, carla, json!({})).await;
    }

    assert_eq!(list_feed_captions(bruno).await, ["Beach"]);
}

#[tokio::test]
async fn pages_through_moments_with_equal_timestamps() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    for (index, owner) in [bruno, carla, bruno, ana, bruno].into_iter().enumerate() {
        publish_moment(
            app,
            owner,
            json!({ "id": Uuid::from_u128(index as u128), "caption": index.to_string() }),
        )
        .await;
    }
    sqlx::query("UPDATE moments SET created_at = '2030-01-01'")
        .execute(&app.state.db)
        .await
        .unwrap();

    assert_eq!(list_feed_captions(ana).await, ["4", "3", "2", "1", "0"]);
}

#[tokio::test]
async fn revalidation_removes_deleted_moment() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let deleted = publish_moment(app, ana, json!({})).await;
    let kept = publish_moment(app, ana, json!({ "caption": "Kept" })).await;
    delete_moment(ana, &deleted).await.expect_success();

    let result = revalidate(bruno, json!({ "momentIds": [deleted["id"], kept["id"]] })).await;

    assert_eq!(result["removedIds"], json!([deleted["id"]]));
    assert_eq!(pluck(&result["moments"], "/caption"), ["Kept"]);
}

#[tokio::test]
async fn revalidation_adds_moments_within_cached_period() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    publish_moment(app, ana, json!({ "caption": "On a later page" })).await;
    let cached = publish_moment(app, ana, json!({})).await;
    let hidden = publish_moment(
        app,
        ana,
        json!({ "caption": "Revealed", "audience": "only_me" }),
    )
    .await;
    put_audience(ana, &[&hidden], json!({ "audience": "friends" }))
        .await
        .expect_success();

    let result = revalidate(
        bruno,
        json!({ "momentIds": [cached["id"]], "feedRange": { "since": cached["createdAt"] } }),
    )
    .await;

    assert_eq!(pluck(&result["addedMoments"], "/caption"), ["Revealed"]);
    assert_eq!(result["isFeedTruncated"], false);
}

#[tokio::test]
async fn revalidation_adds_nothing_newer_than_range() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let older = publish_moment(app, ana, json!({ "caption": "Older" })).await;
    publish_moment(app, ana, json!({ "caption": "Newer" })).await;

    let request = json!({ "momentIds": [], "feedRange": { "until": older["createdAt"] } });
    let result = revalidate(bruno, request).await;

    assert_eq!(pluck(&result["addedMoments"], "/caption"), ["Older"]);
}

#[tokio::test]
async fn revalidation_reports_more_than_100_added_moments() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    for _ in 0..101 {
        publish_moment(app, ana, json!({})).await;
    }

    let result = revalidate(bruno, json!({ "momentIds": [], "feedRange": {} })).await;

    assert_eq!(result["addedMoments"].as_array().unwrap().len(), 100);
    assert_eq!(result["isFeedTruncated"], true);
}

#[tokio::test]
async fn revalidation_rejects_more_than_300_ids() {
    let Scenario { ana, .. } = &start_scenario().await;

    let response = ana
        .client
        .post(
            "/moments/revalidate",
            json!({ "momentIds": vec![Uuid::nil(); 301] }),
        )
        .await;

    response.assert_invalid_field("momentIds");
}
