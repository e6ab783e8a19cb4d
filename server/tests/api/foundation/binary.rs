//! Runs the production binary, with its real job workers and HTTP providers.

use std::net::{Ipv4Addr, SocketAddr, TcpListener};
use std::process::Stdio;

use axum::http::StatusCode;
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStdout, Command};

use super::mock_servers::MockHttpServer;
use crate::accounts::flows::create_signup_details;
use crate::support::*;

/// Has every required setting, and an empty working directory so that no `.env` is read.
fn create_command(app: &TestApp, provider: &MockHttpServer, directory: &TempDir) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_ciranda-server"));
    command
        .arg("serve")
        .current_dir(directory)
        .kill_on_drop(true)
        .env_clear()
        .env("DATABASE_URL", &app.state.config.database_url)
        .env("DATABASE_POOL_SIZE", "4")
        .env("HOST", "127.0.0.1")
        .env("PORT", "0")
        .env("PUBLIC_URL", "https://api.example.com")
        .env("TERMS_URL", "https://example.com/terms")
        .env("PRIVACY_POLICY_URL", "https://example.com/privacy")
        .env("SUPPORT_URL", "https://example.com/support")
        .env("MEDIA_STORE", directory.path())
        .env(
            "SMTP_URL",
            provider
                .url
                .as_str()
                .replace("http:", "smtp:")
                .replace("/send", ""),
        )
        .env("EMAIL_FROM", "no-reply@example.com")
        .env("SMS_URL", provider.url.as_str())
        .env("SMS_TOKEN", "provider-secret")
        .env("PUSH_URL", provider.url.as_str())
        .env("PUSH_TOKEN", "provider-secret")
        .env("PAYMENT_GATEWAY_URL", provider.url.as_str())
        .env("PAYMENT_GATEWAY_TOKEN", "provider-secret");

    command
}

/// Returns what the binary printed when it refused to start.
async fn read_startup_error(customize: impl FnOnce(&mut Command) -> &mut Command) -> String {
    let app = TestApp::start().await;
    let provider = MockHttpServer::start(StatusCode::OK).await;
    let directory = TempDir::new().unwrap();
    let mut command = create_command(&app, &provider, &directory);

    let output = tokio::time::timeout(WAIT_TIMEOUT, customize(&mut command).output())
        .await
        .unwrap()
        .unwrap();

    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

/// A process that shares the database of a `TestApp`, and whose SMS provider always fails.
struct ServerProcess {
    child: Child,
    log: BufReader<ChildStdout>,
    address: SocketAddr,
    client: TestClient,
    provider: MockHttpServer,
    _directory: TempDir,
}

impl ServerProcess {
    async fn start(app: &TestApp) -> Self {
        let provider = MockHttpServer::start(StatusCode::SERVICE_UNAVAILABLE).await;
        let directory = TempDir::new().unwrap();
        let mut child = create_command(app, &provider, &directory)
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut log = BufReader::new(child.stdout.take().unwrap());

        let address = loop {
            let line = (&mut log)
                .lines()
                .next_line()
                .await
                .unwrap()
                .expect("the server exited");
            let entry: Value = serde_json::from_str(&line).unwrap();
            if let Some(address) = entry["fields"]["address"].as_str() {
                break address.parse().unwrap();
            }
        };

        Self {
            child,
            log,
            address,
            client: TestClient::new(address),
            provider,
            _directory: directory,
        }
    }

    /// Returns the sign-up's id.
    async fn start_signup(&self) -> Value {
        let details = create_signup_details(json!({}));

        self.client
            .post("/auth/signup", details)
            .await
            .expect_success()["signupId"]
            .take()
    }

    async fn wait_for_code(&mut self) -> String {
        extract_code(
            self.provider.wait_for_request().await.body["text"]
                .as_str()
                .unwrap(),
        )
    }
}

#[tokio::test]
async fn names_a_missing_setting() {
    let error = read_startup_error(|command| command.env_remove("SMS_TOKEN")).await;

    assert!(
        error.contains("not provided:\n  --sms-token <SMS_TOKEN>"),
        "{error}"
    );
}

#[tokio::test]
async fn names_an_empty_setting() {
    let error = read_startup_error(|command| command.env("PUSH_TOKEN", "")).await;

    assert!(error.contains("<PUSH_TOKEN>"), "{error}");
}

#[tokio::test]
async fn reports_an_unreachable_database_in_one_line_without_its_password() {
    let closed_address = TcpListener::bind((Ipv4Addr::LOCALHOST, 0))
        .unwrap()
        .local_addr()
        .unwrap();
    let database_url = format!("postgres://ciranda:database-secret@{closed_address}/ciranda");

    let error = read_startup_error(|command| command.env("DATABASE_URL", database_url)).await;

    assert_eq!(error.lines().count(), 1);
    assert!(
        error.contains("set DATABASE_URL") && !error.contains("database-secret"),
        "{error}"
    );
}

#[tokio::test]
async fn retries_a_failed_delivery_with_a_new_code() {
    let app = TestApp::start().await;
    let mut server = ServerProcess::start(&app).await;
    let signup_id = server.start_signup().await;

    let first_code = server.wait_for_code().await;
    server.wait_for_code().await;

    let request = json!({ "signupId": signup_id, "code": first_code });
    server
        .client
        .post("/auth/verify-phone", request)
        .await
        .assert_error(422, "invalid_code");
}

#[tokio::test]
async fn delivers_a_job_after_losing_its_database_connections() {
    let app = TestApp::start().await;
    let mut server = ServerProcess::start(&app).await;
    server.start_signup().await;
    server.wait_for_code().await;

    sqlx::query(
        "SELECT pg_terminate_backend(pid, 5000)
         FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()",
    )
    .execute(&app.state.db)
    .await
    .unwrap();
    let details = create_signup_details(json!({ "phone": "+5521912345678" }));
    app.client
        .post("/auth/signup", details)
        .await
        .expect_success();

    wait_until(async || server.provider.wait_for_request().await.body["to"] == "+5521912345678")
        .await;
}

#[tokio::test]
async fn logs_no_secret_or_personal_data() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut server = ServerProcess::start(&app).await;
    server
        .client
        .with_token(&ana.token)
        .get("/users/search?query=beatriz")
        .await
        .expect_success();
    server
        .client
        .get("/reset-password?token=reset-secret")
        .await;
    server.start_signup().await;
    let code_text = format!("code is {}", server.wait_for_code().await);
    // The retry follows the log entry of the first failure.
    server.wait_for_code().await;

    server.child.kill().await.unwrap();
    let mut log = String::new();
    server.log.read_to_string(&mut log).await.unwrap();

    assert!(
        log.contains(r#""route":"/users/search""#) && log.contains("503"),
        "{log}"
    );
    for secret in [
        &ana.token,
        &code_text,
        TEST_PASSWORD,
        "-secret",
        "beatriz",
        "987654321",
    ] {
        assert!(!log.contains(secret), "{log}");
    }
}

#[cfg(unix)]
#[tokio::test]
async fn closes_sockets_and_exits_successfully_on_sigterm() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let mut server = ServerProcess::start(&app).await;
    let mut socket = TestSocket::connect(server.address, &ana.token)
        .await
        .unwrap();

    let kill_command = format!("kill -TERM {}", server.child.id().unwrap());
    Command::new("sh")
        .args(["-c", &kill_command])
        .status()
        .await
        .unwrap();

    socket.wait_for_disconnect().await;
    assert!(server.child.wait().await.unwrap().success());
}
