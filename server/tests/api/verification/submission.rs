use chrono::TimeDelta;

use super::*;

#[tokio::test]
async fn submission_makes_the_status_pending() {
    let scenario = Scenario::start().await;

    let account = scenario.ana.client.get("/me").await.expect_success();

    assert_eq!(account["verificationStatus"], "pending");
    assert_eq!(scenario.get_verification().await["status"], "pending");
}

#[tokio::test]
async fn refuses_a_second_request_while_one_is_pending() {
    let scenario = Scenario::start().await;

    let response = submit_verification(&scenario.ana).await;

    response.assert_error(409, "verification_submitted");
}

#[tokio::test]
async fn refuses_a_pdf_as_the_selfie() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let response = upload_media(&ana, "verification_selfie", DOCUMENT_PDF).await;

    response.assert_error(415, "media_type_unsupported");
}

#[tokio::test]
async fn refuses_one_file_as_both_documents() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut request = upload_documents(&ana).await;
    request["idDocumentRef"] = request["residenceDocumentRef"].clone();

    let response = ana.client.post("/me/verification", request).await;

    response.assert_invalid_field("idDocumentRef");
}

#[tokio::test]
async fn refuses_the_uploads_of_another_user() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;
    let request = upload_documents(&ana).await;

    let response = bruno.client.post("/me/verification", request).await;

    response.assert_error(409, "media_unavailable");
}

#[tokio::test]
async fn refuses_a_resubmission_within_24_hours() {
    let scenario = Scenario::start().await;
    scenario.reject().await;
    scenario.app.clock.advance(TimeDelta::hours(23));

    let response = submit_verification(&scenario.ana).await;

    response.assert_error(409, "resubmission_too_soon");
    assert_eq!(response.body["details"]["retryAfterSeconds"], 3600);
}

#[tokio::test]
async fn accepts_a_resubmission_after_24_hours() {
    let scenario = Scenario::start().await;
    scenario.reject().await;
    scenario.app.clock.advance(TimeDelta::hours(24));

    let verification = submit_verification(&scenario.ana).await.expect_success();

    assert_eq!(verification["status"], "pending");
    assert_eq!(verification["reason"], Value::Null);
}
