use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::flows::*;
use crate::support::*;

async fn submit_wrong_codes(signup: &Signup<'_>, count: usize) {
    for _ in 0..count {
        signup
            .verify_phone(signup.get_wrong_code())
            .await
            .assert_error(422, "invalid_code");
    }
}

#[tokio::test]
async fn accepts_a_pasted_code_with_spaces() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;
    let (first_half, second_half) = signup.code.split_at(3);

    let response = signup
        .verify_phone(&format!(" {first_half} {second_half}\n"))
        .await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn rejects_a_code_that_is_not_six_digits() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;

    signup
        .verify_phone("12345")
        .await
        .assert_invalid_field("code");
}

#[tokio::test]
async fn accepts_the_code_after_four_wrong_attempts() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;

    submit_wrong_codes(&signup, 4).await;

    assert_eq!(signup.verify_phone(&signup.code).await.status, 200);
}

#[tokio::test]
async fn refuses_even_the_correct_code_after_five_wrong_attempts() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;
    submit_wrong_codes(&signup, 5).await;

    let response = signup.verify_phone(&signup.code).await;

    response.assert_error(429, "too_many_attempts");
    assert_eq!(response.headers["retry-after"], "300");
    assert_eq!(response.body["details"]["retryAfterSeconds"], 300);
}

#[tokio::test]
async fn counts_concurrent_wrong_attempts() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;

    let responses = join_all((0..12).map(|_| signup.verify_phone(signup.get_wrong_code()))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(422), count_status(429)), (5, 7));
}

#[tokio::test]
async fn refuses_a_resend_during_the_lock() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;
    submit_wrong_codes(&signup, 5).await;

    app.clock.advance(RESEND_DELAY);

    signup
        .resend_code()
        .await
        .assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn requires_a_new_code_after_the_lock() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;
    submit_wrong_codes(&signup, 5).await;

    app.clock.advance(TimeDelta::minutes(5));

    signup
        .verify_phone(&signup.code)
        .await
        .assert_error(410, "code_expired");
    signup.resend_code().await.expect_success();
    signup
        .verify_phone(&read_sms_code(&app))
        .await
        .expect_success();
}

#[tokio::test]
async fn expires_a_code_after_ten_minutes() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;

    app.clock.advance(TimeDelta::minutes(10));

    signup
        .verify_phone(&signup.code)
        .await
        .assert_error(410, "code_expired");
}

#[tokio::test]
async fn refuses_a_resend_within_thirty_seconds() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;
    app.clock.advance(TimeDelta::seconds(12));

    let response = signup.resend_code().await;

    response.assert_error(429, "rate_limited");
    assert_eq!(response.body["details"]["retryAfterSeconds"], 18);
}

#[tokio::test]
async fn resend_replaces_the_earlier_code() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;
    app.clock.advance(RESEND_DELAY);

    let progress = signup.resend_code().await.expect_success();

    assert_eq!(progress["resendAfterSeconds"], 30);
    signup
        .verify_phone(&signup.code)
        .await
        .assert_error(422, "invalid_code");
    signup
        .verify_phone(&read_sms_code(&app))
        .await
        .expect_success();
}

#[tokio::test]
async fn resends_by_email_at_the_email_step() {
    let app = TestApp::start().await;
    let signup = Signup::start_at_email_step(&app, json!({})).await;
    app.clock.advance(RESEND_DELAY);

    signup.resend_code().await.expect_success();

    assert_eq!(
        (app.inbox.list_sms().len(), app.inbox.list_emails().len()),
        (1, 2)
    );
    signup
        .verify_email(&read_email_code(&app))
        .await
        .expect_success();
}

#[tokio::test]
async fn skips_a_delivery_that_a_resend_has_superseded() {
    let app = TestApp::start().await;
    let progress = post_signup(&app, json!({})).await.expect_success();
    app.clock.advance(RESEND_DELAY);
    let request = json!({ "signupId": progress["signupId"] });
    app.client
        .post("/auth/resend-code", request)
        .await
        .expect_success();

    app.run_pending_jobs().await;

    assert_eq!(app.inbox.list_sms().len(), 1);
}

#[tokio::test]
async fn sends_at_most_ten_codes_an_hour_to_one_phone() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;
    for _ in 0..9 {
        app.clock.advance(RESEND_DELAY);
        signup.resend_code().await.expect_success();
    }

    let response = post_signup(&app, json!({ "username": "other" })).await;

    response.assert_error(429, "too_many_attempts");
}
