use serde_json::{Value, json};

use super::scenario::*;
use crate::support::*;

async fn list_activity(user: &TestUser) -> Value {
    list_all_pages(user, "/moment-activity?limit=1").await
}

#[tokio::test]
async fn lists_other_users_reactions_for_owner() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    like_moment(ana, &moment).await.expect_success();
    like_moment(bruno, &moment).await.expect_success();
    post_comment(app, carla, &moment, "Nice")
        .await
        .expect_success();

    let activity = list_activity(ana).await;
    assert_eq!(pluck(&activity, "/actor/username"), ["carla", "bruno"]);
    assert_eq!(pluck(&activity, "/kind"), ["comment", "like"]);
    assert_eq!(activity[0]["media"], moment["media"][0]);
}

#[tokio::test]
async fn lists_later_visible_comments_for_commenter() {
    let Scenario {
        app,
        ana,
        bruno,
        carla,
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;

    for (author, text) in [
        (ana, "Earlier"),
        (bruno, "Own"),
        (carla, "Hidden"),
        (ana, "Reply"),
    ] {
        post_comment(app, author, &moment, text)
            .await
            .expect_success();
    }

    assert_eq!(pluck(&list_activity(bruno).await, "/text"), ["Reply"]);
}

#[tokio::test]
async fn hides_entries_after_losing_access() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    post_comment(app, bruno, &moment, "Nice")
        .await
        .expect_success();
    post_comment(app, ana, &moment, "Thanks")
        .await
        .expect_success();

    hide_moment(ana, &moment).await;

    assert_eq!(list_activity(bruno).await, json!([]));
    assert_eq!(count_unread_activity(bruno).await, 0);
}

#[tokio::test]
async fn marking_read_keeps_newer_entry_unread() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    let seen = post_comment(app, bruno, &moment, "Seen")
        .await
        .expect_success();
    post_comment(app, bruno, &moment, "Not seen")
        .await
        .expect_success();

    ana.client
        .post(
            "/moment-activity/read",
            json!({ "until": seen["createdAt"] }),
        )
        .await
        .expect_success();

    assert_eq!(pluck(&list_activity(ana).await, "/isRead"), [false, true]);
    assert_eq!(count_unread_activity(ana).await, 1);
}

#[tokio::test]
async fn emits_event_when_entry_is_added_and_removed() {
    let Scenario {
        app, ana, bruno, ..
    } = &start_scenario().await;
    let moment = publish_moment(app, ana, json!({})).await;
    let mut socket = app.connect_socket(ana).await;

    like_moment(bruno, &moment).await.expect_success();
    bruno
        .client
        .delete(&format!("{}/like", get_moment_path(&moment)))
        .await
        .expect_success();

    assert_eq!(socket.drain_events("moment:activity").await.len(), 2);
}
