use chrono::TimeDelta;
use ciranda_server::media::delete_unused_media;
use ciranda_server::verification::delete_expired_documents;

use super::*;
use crate::accounts::flows::count_table_rows;

async fn list_download_statuses(user: &TestUser, request: &Value) -> Vec<u16> {
    let mut statuses = Vec::new();
    for media_ref in request.as_object().unwrap().values() {
        let path = format!("/media/{}", media_ref.as_str().unwrap());
        statuses.push(user.client.get(&path).await.status);
    }

    statuses
}

async fn run_retention_jobs(app: &TestApp) {
    delete_expired_documents(app.state.clone()).await.unwrap();
    delete_unused_media(app.state.clone()).await.unwrap();
}

#[tokio::test]
async fn the_uploader_cannot_read_a_document_before_or_after_submitting() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let request = upload_documents(&ana).await;

    let statuses_before = list_download_statuses(&ana, &request).await;
    ana.client
        .post("/me/verification", request.clone())
        .await
        .expect_success();

    assert_eq!(statuses_before, [404; 3]);
    assert_eq!(list_download_statuses(&ana, &request).await, [404; 3]);
}

#[tokio::test]
async fn a_member_cannot_read_a_document_through_the_console_route() {
    let scenario = Scenario::start().await;

    let response = scenario.download(&scenario.ana.client, "selfie").await;

    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn a_reviewer_cannot_read_their_own_document() {
    let scenario = Scenario::start().await;
    let ana = scenario.app.promote_to_reviewer(scenario.ana.clone()).await;

    let response = scenario.download(&ana.client, "selfie").await;

    response.assert_error(403, "own_review_item");
}

#[tokio::test]
async fn a_reviewer_reads_a_document_that_no_cache_may_keep() {
    let scenario = Scenario::start().await;

    let response = scenario.download(&scenario.rita.client, "residence").await;

    assert_eq!(response.bytes, DOCUMENT_PDF);
    assert_eq!(response.headers["content-type"], "application/pdf");
    assert_eq!(response.headers["cache-control"], "private, no-store");
}

#[tokio::test]
async fn records_each_view() {
    let scenario = Scenario::start().await;
    let client = &scenario.rita.client;

    scenario.download(client, "selfie").await;
    scenario.download(client, "id").await;

    let history = client.get("/review/history?documentViews=true").await;
    let entries = &history.expect_success()["items"];
    assert_eq!(
        pluck(entries, "/action"),
        ["id_document_viewed", "selfie_viewed"]
    );
    assert_eq!(entries[0]["reviewer"]["username"], "rita");
    assert_eq!(entries[0]["subject"]["username"], "ana");
}

#[tokio::test]
async fn deletes_the_files_30_days_after_the_decision() {
    let scenario = Scenario::start().await;
    let app = &scenario.app;
    scenario.approve().await;

    app.clock.advance(TimeDelta::days(29));
    run_retention_jobs(app).await;
    let file_count_before = count_table_rows(app, "media").await;
    app.clock.advance(TimeDelta::days(1));
    run_retention_jobs(app).await;

    assert_eq!(file_count_before, 3);
    assert_eq!(count_table_rows(app, "media").await, 0);
    assert_eq!(scenario.get_verification().await["status"], "verified");
}

#[tokio::test]
async fn keeps_the_files_of_a_pending_request() {
    let scenario = Scenario::start().await;

    scenario.app.clock.advance(TimeDelta::days(90));
    run_retention_jobs(&scenario.app).await;

    assert_eq!(count_table_rows(&scenario.app, "media").await, 3);
}
