use chrono::TimeDelta;
use ciranda_server::reports::delete_expired_reports;

use super::*;
use crate::accounts::flows::count_table_rows;

#[tokio::test]
async fn a_moment_report_shows_the_stored_caption_and_the_media() {
    let scenario = Scenario::start().await;
    let moment_id = share_moment(&scenario.bruno).await;

    let report_path = scenario.open_report("moment", moment_id).await;

    let report = &scenario.list_reports().await[0];
    let media_path = format!(
        "{report_path}/media/{}",
        report["mediaRefs"][0].as_str().unwrap()
    );
    assert_eq!(report["contentText"], "Cheap phones");
    assert_eq!(
        scenario.rita.client.get(&media_path).await.bytes,
        PHOTO_JPEG
    );
}

#[tokio::test]
async fn a_report_gives_no_access_to_other_media() {
    let scenario = Scenario::start().await;
    let report_path = scenario.open_report("user", scenario.bruno.id).await;
    let other_ref = upload_photo(&scenario.bruno, "verification_selfie").await;

    let response = scenario
        .rita
        .client
        .get(&format!("{report_path}/media/{other_ref}"))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn a_message_report_carries_the_text_that_the_reporter_sent() {
    let scenario = Scenario::start().await;
    let chat = scenario
        .app
        .open_direct_conversation(&scenario.ana, &scenario.bruno)
        .await;
    let message_id = chat.send_text(&scenario.bruno).await;

    scenario.open_report("message", message_id).await;

    let report = &scenario.list_reports().await[0];
    assert_eq!(report["contentText"], "Send me your code");
    assert_eq!(report["reportedUser"]["username"], "bruno");
}

#[tokio::test]
async fn refuses_a_target_that_the_reporter_cannot_see() {
    let Scenario {
        app, ana, bruno, ..
    } = Scenario::start().await;
    let non_friend = app.create_test_user("carla").await;
    let moment_id = share_moment(&bruno).await;
    let comment_id = add_comment(&bruno, moment_id).await;
    let chat = app.open_direct_conversation(&ana, &bruno).await;
    let message_id = chat.send_text(&bruno).await;

    for (target_type, target_id) in [
        ("moment", moment_id),
        ("comment", comment_id),
        ("message", message_id),
    ] {
        post_report(&non_friend, target_type, target_id)
            .await
            .assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn refuses_a_report_of_oneself() {
    let scenario = Scenario::start().await;

    let response = post_report(&scenario.ana, "user", scenario.ana.id).await;

    response.assert_invalid_field("targetId");
}

#[tokio::test]
async fn a_repeated_report_adds_nothing_to_the_queue() {
    let scenario = Scenario::start().await;

    scenario.open_report("user", scenario.bruno.id).await;
    scenario.open_report("user", scenario.bruno.id).await;

    let summary = scenario.rita.client.get("/review/summary").await;
    assert_eq!(summary.expect_success()["reportCount"], 1);
}

#[tokio::test]
async fn deletes_a_report_180_days_after_its_decision() {
    let scenario = Scenario::start().await;
    let report_path = scenario.open_report("user", scenario.bruno.id).await;
    scenario
        .decide(&report_path, "dismiss")
        .await
        .expect_success();

    scenario.app.clock.advance(TimeDelta::days(180));
    delete_expired_reports(scenario.app.state.clone())
        .await
        .unwrap();

    assert_eq!(count_table_rows(&scenario.app, "reports").await, 0);
    assert_eq!(count_table_rows(&scenario.app, "review_log").await, 1);
}
