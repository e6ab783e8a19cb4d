use chrono::TimeDelta;
use serde_json::json;

use super::flows::*;
use crate::support::*;

async fn submit_wrong_passwords(app: &TestApp, identifier: &str, count: usize) {
    for _ in 0..count {
        post_signin(app, identifier, "incorrect1")
            .await
            .assert_error(403, "invalid_credentials");
    }
}

#[tokio::test]
async fn accepts_the_email_or_phone_in_any_notation() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let national_phone = format!("(11) {}-{}", &ana.phone[5..10], &ana.phone[10..]);

    for identifier in [" ANA@Example.com ", &ana.phone, &national_phone] {
        let challenge = post_signin(&app, identifier, TEST_PASSWORD)
            .await
            .expect_success();

        assert_eq!(challenge["userId"], json!(ana.id));
    }
}

#[tokio::test]
async fn rejects_an_identifier_that_is_neither_email_nor_phone() {
    let app = TestApp::start().await;

    post_signin(&app, "ana", TEST_PASSWORD)
        .await
        .assert_invalid_field("identifier");
}

#[tokio::test]
async fn answers_an_unknown_account_like_a_wrong_password() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let wrong_password = post_signin(&app, &ana.email, "incorrect1").await;
    let unknown_account = post_signin(&app, "nobody@example.com", "incorrect1").await;

    wrong_password.assert_error(403, "invalid_credentials");
    assert_eq!(unknown_account.body, wrong_password.body);
}

#[tokio::test]
async fn accepts_a_password_whose_accents_are_encoded_differently() {
    let app = TestApp::start().await;
    sign_up(&app, json!({ "password": "cora\u{e7}\u{e3}o123" })).await;

    let response = post_signin(&app, "joao@example.com", "corac\u{327}a\u{303}o123").await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn locks_an_identifier_after_ten_wrong_passwords_whether_or_not_it_exists() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    for identifier in [ana.email.as_str(), "nobody@example.com"] {
        submit_wrong_passwords(&app, identifier, 10).await;

        let response = post_signin(&app, identifier, TEST_PASSWORD).await;

        response.assert_error(429, "too_many_attempts");
        assert_eq!(response.headers["retry-after"], "900");
    }
}

#[tokio::test]
async fn lifts_the_lock_after_fifteen_minutes() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    submit_wrong_passwords(&app, &ana.email, 10).await;

    app.clock.advance(TimeDelta::minutes(15));

    assert_eq!(
        post_signin(&app, &ana.email, TEST_PASSWORD).await.status,
        200
    );
}

#[tokio::test]
async fn correct_password_resets_the_attempt_count() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    submit_wrong_passwords(&app, &ana.email, 9).await;

    post_signin(&app, &ana.email, TEST_PASSWORD)
        .await
        .expect_success();

    submit_wrong_passwords(&app, &ana.email, 10).await;
}

#[tokio::test]
async fn accepts_a_challenge_once() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let request = Phone::generate().prepare_session_request(&app, &ana).await;
    post_session(&app, request.clone()).await.expect_success();

    post_session(&app, request)
        .await
        .assert_error(410, "challenge_expired");
}

#[tokio::test]
async fn expires_a_challenge_after_ten_minutes() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let request = Phone::generate().prepare_session_request(&app, &ana).await;

    app.clock.advance(TimeDelta::minutes(10));

    post_session(&app, request)
        .await
        .assert_error(410, "challenge_expired");
}

#[tokio::test]
async fn refuses_to_resume_a_device_without_its_private_key() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut request = Phone::generate().prepare_session_request(&app, &ana).await;
    request["device"]["signingPublicKey"] =
        encode_bytes(ana.signing_key.verifying_key().as_bytes());

    post_session(&app, request)
        .await
        .assert_error(403, "invalid_signature");
}

#[tokio::test]
async fn refuses_a_signature_of_another_nonce() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let phone = Phone::from_user(&ana);
    let mut request = phone.prepare_session_request(&app, &ana).await;
    request["signature"] = phone.prepare_session_request(&app, &ana).await["signature"].take();

    post_session(&app, request)
        .await
        .assert_error(403, "invalid_signature");
}

#[tokio::test]
async fn names_the_invalid_device_field() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let valid_request = Phone::generate().prepare_session_request(&app, &ana).await;
    let cases = [
        ("platform", json!("desktop")),
        ("name", json!(" ")),
        ("encryptionPublicKey", encode_bytes(&[9; 31])),
        // Zero is a low-order point of both curves.
        ("encryptionPublicKey", encode_bytes(&[0; 32])),
        ("signingPublicKey", encode_bytes(&[0; 32])),
    ];

    for (field, value) in cases {
        let mut request = valid_request.clone();
        request["device"][field] = value;

        post_session(&app, request)
            .await
            .assert_invalid_field(field);
    }
}
