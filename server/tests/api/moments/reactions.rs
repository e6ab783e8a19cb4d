use serde_json::{Value, json};
use uuid::Uuid;

use super::scenario::*;
use crate::support::*;

async fn delete_comment(user: &TestUser, moment: &Value, comment: &Value) -> TestResponse {
    let path = format!(
        "{}/comments/{}",
        get_moment_path(moment),
        comment["id"].as_str().unwrap()
    );

    user.client.delete(&path).await
}

async fn get_counts(viewer: &TestUser, moment: &Value) -> [Value; 2] {
    let mut moment = get_moment(viewer, moment).await.expect_success();

    [moment["likeCount"].take(), moment["commentCount"].take()]
}

#[tokio::test]
async fn counts_repeated_like_once() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    like_moment(bruno, &moment).await.expect_success();

    let liked = like_moment(bruno, &moment).await.expect_success();

    assert_eq!(liked["likeCount"], 1);
    assert_eq!(liked["isLiked"], true);
}

#[tokio::test]
async fn removes_only_own_like() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    like_moment(ana, &moment).await.expect_success();
    like_moment(bruno, &moment).await.expect_success();

    let unliked = bruno
        .client
        .delete(&format!("{}/like", get_moment_path(&moment)))
        .await
        .expect_success();

    assert_eq!(unliked["likeCount"], 1);
    assert_eq!(unliked["isLiked"], false);
}

#[tokio::test]
async fn counts_only_reactions_that_viewer_sees() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    for user in [ana, bruno, carla] {
        like_moment(user, &moment).await.expect_success();
        post_comment(app, user, &moment, "Nice")
            .await
            .expect_success();
    }

    assert_eq!(get_counts(ana, &moment).await, [3, 3]);
    assert_eq!(get_counts(bruno, &moment).await, [2, 2]);
}

#[tokio::test]
async fn reactions_survive_audience_change() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    like_moment(bruno, &moment).await.expect_success();

    hide_moment(ana, &moment).await;

    assert_eq!(get_counts(ana, &moment).await, [1, 0]);
}

#[tokio::test]
async fn hides_comment_of_owners_former_friend_from_mutual_friend() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    make_friends(bruno, carla).await;
    let moment = publish_moment(app, ana, json!({})).await;
    post_comment(app, bruno, &moment, "Rude")
        .await
        .expect_success();

    remove_friend(ana, bruno).await;

    assert_eq!(get_counts(carla, &moment).await, [0, 0]);
}

#[tokio::test]
async fn notifies_mutual_friend_who_loses_comment_through_block() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    make_friends(bruno, carla).await;
    let moment = publish_moment(app, ana, json!({})).await;
    post_comment(app, bruno, &moment, "Rude")
        .await
        .expect_success();
    let mut socket = app.connect_socket(carla).await;

    block_user(ana, bruno).await;

    assert_eq!(socket.drain_events("moments:changed").await, [json!({})]);
}

#[tokio::test]
async fn includes_two_latest_visible_comments() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    for (author, text) in [
        (ana, "First"),
        (bruno, "Second"),
        (ana, "Third"),
        (carla, "Hidden"),
    ] {
        post_comment(app, author, &moment, text)
            .await
            .expect_success();
    }

    let received = get_moment(bruno, &moment).await.expect_success();

    assert_eq!(
        pluck(&received["latestComments"], "/text"),
        ["Second", "Third"]
    );
}

#[tokio::test]
async fn pages_comments_newest_first() {
    let Scenario { app, ana, .. } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    for text in ["First", "Second", "Third"] {
        post_comment(app, ana, &moment, text).await.expect_success();
    }

    let comments = list_all_pages(
        ana,
        &format!("{}/comments?limit=2", get_moment_path(&moment)),
    )
    .await;

    assert_eq!(pluck(&comments, "/text"), ["Third", "Second", "First"]);
}

#[tokio::test]
async fn repeated_comment_id_returns_first_comment() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    let path = format!("{}/comments", get_moment_path(&moment));
    let request = json!({ "id": Uuid::new_v4(), "text": "Nice" });
    let comment = bruno
        .client
        .post(&path, request.clone())
        .await
        .expect_success();

    let repeated = bruno.client.post(&path, request).await.expect_success();

    assert_eq!(repeated, comment);
    assert_eq!(get_counts(ana, &moment).await, [0, 1]);
}

#[tokio::test]
async fn rejects_id_of_another_users_comment() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    let comment = post_comment(app, carla, &moment, "Hidden")
        .await
        .expect_success();

    let path = format!("{}/comments", get_moment_path(&moment));
    let response = bruno
        .client
        .post(&path, json!({ "id": comment["id"], "text": "Nice" }))
        .await;

    response.assert_invalid_field("id");
}

#[tokio::test]
async fn rejects_blank_or_oversized_comment() {
    let Scenario { app, ana, .. } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    for text in ["  ".to_owned(), "a".repeat(1_001)] {
        post_comment(app, ana, &moment, &text)
            .await
            .assert_invalid_field("text");
    }
}

#[tokio::test]
async fn author_and_owner_can_delete_comment() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    for user in [bruno, ana] {
        let comment = post_comment(app, bruno, &moment, "Nice")
            .await
            .expect_success();
        delete_comment(user, &moment, &comment)
            .await
            .expect_success();
    }

    assert_eq!(get_counts(ana, &moment).await, [0, 0]);
}

#[tokio::test]
async fn other_viewer_cannot_delete_comment() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    let comment = post_comment(app, ana, &moment, "Thanks")
        .await
        .expect_success();

    delete_comment(bruno, &moment, &comment)
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn announces_reaction_only_to_users_who_see_it() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    let mut ana_socket = app.connect_socket(ana).await;
    let mut carla_socket = app.connect_socket(carla).await;

    like_moment(bruno, &moment).await.expect_success();

    assert_eq!(
        ana_socket.drain_events("moment:reactions").await,
        [json!({ "momentId": moment["id"] })]
    );
    assert!(
        carla_socket
            .drain_events("moment:reactions")
            .await
            .is_empty()
    );
}
