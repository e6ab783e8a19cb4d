use axum::http::StatusCode;
use ciranda_server::devices::DevicePlatform;
use ciranda_server::providers::*;
use serde_json::json;

use super::mock_servers::{MockHttpServer, start_smtp_server};

fn create_endpoint(server: &MockHttpServer) -> HttpEndpoint {
    HttpEndpoint::new(server.url.clone(), "secret".to_owned()).unwrap()
}

async fn send_sms(server: &MockHttpServer) -> anyhow::Result<()> {
    let sms = Sms {
        to: "+5511987654321".to_owned(),
        text: "Olá".to_owned(),
    };

    HttpSmsSender(create_endpoint(server)).send_sms(sms).await
}

async fn send_push(server: &MockHttpServer) -> anyhow::Result<PushOutcome> {
    let message = PushMessage {
        platform: DevicePlatform::Android,
        token: "device-token".to_owned(),
        notification: PushNotification {
            title: "Ana".to_owned(),
            body: "New message".to_owned(),
            data: json!({ "type": "message" }),
        },
    };

    HttpPushSender(create_endpoint(server))
        .send_push(message)
        .await
}

/// Returns the lines that the SMTP server received.
async fn send_email(subject: &str) -> Vec<String> {
    let (url, transcript) = start_smtp_server().await;
    let sender =
        SmtpEmailSender::new(&url, "Ciranda <no-reply@example.com>".parse().unwrap()).unwrap();
    let email = Email {
        to: "ana@example.com".to_owned(),
        subject: subject.to_owned(),
        text: "<b>Hello</b>".to_owned(),
    };
    sender.send_email(email).await.unwrap();

    transcript.await.unwrap()
}

#[tokio::test]
async fn posts_an_sms_with_the_bearer_token() {
    let mut server = MockHttpServer::start(StatusCode::ACCEPTED).await;

    send_sms(&server).await.unwrap();

    let request = server.wait_for_request().await;
    assert_eq!(request.authorization, "Bearer secret");
    assert_eq!(
        request.body,
        json!({ "to": "+5511987654321", "text": "Olá" })
    );
}

#[tokio::test]
async fn fails_when_the_sms_provider_refuses() {
    let server = MockHttpServer::start(StatusCode::UNAUTHORIZED).await;

    let error = send_sms(&server).await.unwrap_err();

    assert_eq!(error.to_string(), "SMS_URL responded with 401 Unauthorized");
}

#[tokio::test]
async fn posts_a_push_message() {
    let mut server = MockHttpServer::start(StatusCode::OK).await;

    let outcome = send_push(&server).await.unwrap();

    let expected_body = json!({
        "platform": "android",
        "token": "device-token",
        "title": "Ana",
        "body": "New message",
        "data": { "type": "message" },
    });
    assert_eq!(outcome, PushOutcome::Accepted);
    assert_eq!(server.wait_for_request().await.body, expected_body);
}

#[tokio::test]
async fn reads_status_410_as_an_expired_push_token() {
    let server = MockHttpServer::start(StatusCode::GONE).await;

    assert_eq!(send_push(&server).await.unwrap(), PushOutcome::TokenExpired);
}

#[tokio::test]
async fn fails_when_the_push_provider_is_unavailable() {
    let server = MockHttpServer::start(StatusCode::SERVICE_UNAVAILABLE).await;

    assert!(send_push(&server).await.is_err());
}

#[tokio::test]
async fn sends_plain_text_email_over_smtp() {
    let transcript = send_email("Welcome").await;

    for expected_line in [
        "MAIL FROM:<no-reply@example.com>",
        "RCPT TO:<ana@example.com>",
        "Subject: Welcome",
        "Content-Type: text/plain; charset=utf-8",
        "<b>Hello</b>",
    ] {
        assert!(
            transcript.contains(&expected_line.to_owned()),
            "{transcript:#?}"
        );
    }
}

#[tokio::test]
async fn line_break_in_the_subject_adds_no_header() {
    let transcript = send_email("Welcome\r\nBcc: bia@example.com").await;

    assert!(
        !transcript.iter().any(|line| line.starts_with("Bcc:")),
        "{transcript:#?}"
    );
}
