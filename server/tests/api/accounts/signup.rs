use chrono::TimeDelta;
use serde_json::json;

use super::flows::*;
use crate::support::*;

#[tokio::test]
async fn creates_a_session_after_both_codes() {
    let app = TestApp::start().await;

    let session = sign_up(&app, json!({ "displayName": "João Silva" })).await;

    let client = app.client.with_token(session["token"].as_str().unwrap());
    let account = client.get("/me").await.expect_success();
    assert_eq!(account, session["account"]);
    assert_eq!(account["displayName"], "João Silva");
    assert_eq!(account["verificationStatus"], "none");
}

#[tokio::test]
async fn normalizes_the_details() {
    let app = TestApp::start().await;

    let details = json!({
        "phone": "011 98765-4321",
        "email": " Joao@Example.COM ",
        "username": " Joao.Silva_1 ",
        "displayName": " João \n Silva ",
    });
    let account = &sign_up(&app, details).await["account"];

    assert_eq!(account["phone"], "+5511987654321");
    assert_eq!(account["email"], "joao@example.com");
    assert_eq!(account["username"], "joao.silva_1");
    assert_eq!(account["displayName"], "João Silva");
}

#[tokio::test]
async fn uses_the_username_when_the_display_name_is_blank() {
    let app = TestApp::start().await;

    let session = sign_up(&app, json!({ "displayName": " " })).await;

    assert_eq!(session["account"]["displayName"], "joao");
}

#[tokio::test]
async fn names_the_invalid_field() {
    let app = TestApp::start().await;
    let cases = [
        ("username", "ab".to_owned()),
        ("username", "a".repeat(31)),
        ("username", "joão".to_owned()),
        ("username", "joao silva".to_owned()),
        ("password", "abc1234".to_owned()),
        ("password", "abcdefgh".to_owned()),
        ("password", "12345678".to_owned()),
        ("password", "a1".repeat(65)),
        ("email", "joao".to_owned()),
        ("email", "joao@example".to_owned()),
        ("email", "joao@127.0.0.1".to_owned()),
        (
            "email",
            "joao@example.com\r\nBcc: ana@example.com".to_owned(),
        ),
        ("phone", "98765-4321".to_owned()),
        ("displayName", "a".repeat(51)),
        ("displayName", "João\0".to_owned()),
    ];

    for (field, value) in cases {
        post_signup(&app, json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
    assert_eq!(count_table_rows(&app, "pending_signups").await, 0);
}

#[tokio::test]
async fn rejects_details_of_an_existing_account_in_any_notation() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let cases = [
        (json!({ "username": "ANA" }), "username_taken"),
        (json!({ "email": "Ana@Example.com" }), "email_taken"),
        (
            json!({ "phone": ana.phone.replace("+55", "0") }),
            "phone_taken",
        ),
    ];

    for (overrides, expected_code) in cases {
        post_signup(&app, overrides)
            .await
            .assert_error(409, expected_code);
    }
}

#[tokio::test]
async fn creates_no_user_before_the_email_code() {
    let app = TestApp::start().await;

    Signup::start_at_email_step(&app, json!({})).await;

    assert_eq!(count_table_rows(&app, "users").await, 0);
}

#[tokio::test]
async fn gives_contested_details_to_the_signup_that_finishes_first() {
    let app = TestApp::start().await;
    let cases = [
        (
            json!({ "phone": "+5511911110001", "email": "a@example.com" }),
            "username_taken",
        ),
        (
            json!({ "phone": "+5511911110002", "username": "other" }),
            "email_taken",
        ),
        (
            json!({ "email": "c@example.com", "username": "other" }),
            "phone_taken",
        ),
    ];
    let mut earlier_signups = Vec::new();
    for (overrides, expected_code) in cases {
        earlier_signups.push((
            Signup::start_at_email_step(&app, overrides).await,
            expected_code,
        ));
    }

    sign_up(&app, json!({})).await;

    for (signup, expected_code) in earlier_signups {
        signup
            .verify_email(&signup.code)
            .await
            .assert_error(409, expected_code);
    }
}

#[tokio::test]
async fn refuses_the_sms_code_as_the_email_code() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;

    let response = signup.verify_email(&signup.code).await;

    response.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn sends_one_email_when_the_phone_code_is_submitted_twice() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;

    signup.verify_phone(&signup.code).await.expect_success();
    signup.verify_phone(&signup.code).await.expect_success();

    assert_eq!(app.inbox.list_emails().len(), 1);
}

#[tokio::test]
async fn expires_a_signup_after_an_hour() {
    let app = TestApp::start().await;
    let signup = Signup::start(&app, json!({})).await;

    app.clock.advance(TimeDelta::hours(1));

    signup
        .resend_code()
        .await
        .assert_error(410, "signup_expired");
}

#[tokio::test]
async fn writes_the_codes_in_the_users_language() {
    let app = TestApp::start().await;

    let signup = Signup::start_at_email_step(&app, json!({ "locale": "pt-BR" })).await;

    assert!(
        app.inbox.list_sms()[0]
            .text
            .starts_with("Seu código do Ciranda é ")
    );
    assert!(
        app.inbox.list_emails()[0]
            .text
            .starts_with(&format!("Seu código do Ciranda é {}.", signup.code))
    );
}

#[tokio::test]
async fn does_not_announce_the_first_device() {
    let app = TestApp::start().await;

    sign_up(&app, json!({})).await;
    app.run_pending_jobs().await;

    let subjects: Vec<_> = app
        .inbox
        .list_emails()
        .into_iter()
        .map(|email| email.subject)
        .collect();
    assert_eq!(subjects, ["Confirm your email for Ciranda"]);
}

#[tokio::test]
async fn stores_the_password_as_an_argon2id_hash() {
    let app = TestApp::start().await;

    sign_up(&app, json!({})).await;

    let password_hash: String = sqlx::query_scalar("SELECT password_hash FROM users")
        .fetch_one(&app.state.db)
        .await
        .unwrap();
    assert!(password_hash.starts_with("$argon2id$v=19$m=19456,t=2,p=1$"));
}

#[tokio::test]
async fn cleanup_deletes_only_expired_records() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    Signup::start(&app, json!({})).await;
    post_signin(&app, &ana.email, TEST_PASSWORD)
        .await
        .expect_success();
    request_reset_token(&app, &ana).await;
    app.clock.advance(TimeDelta::hours(1));
    Signup::start(&app, json!({ "phone": "+5511911110001" })).await;

    ciranda_server::auth::delete_expired_auth_records(app.state.clone())
        .await
        .unwrap();

    assert_eq!(count_table_rows(&app, "pending_signups").await, 1);
    assert_eq!(count_table_rows(&app, "attempt_counters").await, 1);
    assert_eq!(count_table_rows(&app, "signin_challenges").await, 0);
    assert_eq!(count_table_rows(&app, "password_resets").await, 0);
}
