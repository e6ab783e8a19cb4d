use chrono::TimeDelta;
use ciranda_server::openapi::create_document;
use reqwest::Method;
use tokio::process::Command;

use super::*;

async fn run_reviewer_command(app: &TestApp, change: &str, username: &str) -> std::process::Output {
    Command::new(env!("CARGO_BIN_EXE_ciranda-server"))
        .args(["reviewer", change, username])
        .env("DATABASE_URL", &app.state.config.database_url)
        .output()
        .await
        .unwrap()
}

/// Lists the operations below `/review` that require a token.
fn list_console_operations() -> Vec<(Method, String)> {
    let document = serde_json::to_value(create_document()).unwrap();
    let mut operations = Vec::new();

    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            if path.starts_with("/review/") && operation["security"].is_null() {
                operations.push((method.to_uppercase().parse().unwrap(), path.clone()));
            }
        }
    }

    operations
}

#[tokio::test]
async fn no_device_token_opens_a_console_route() {
    let Scenario {
        app: _app,
        ana,
        rita,
        ..
    } = Scenario::start().await;
    let operations = list_console_operations();
    assert!(operations.len() >= 10);

    for (method, path) in operations {
        for member in [&ana, &rita.user] {
            let request = member.client.request(method.clone(), &path);
            TestResponse::from_request(request)
                .await
                .assert_error(401, "unauthorized");
        }
    }
}

#[tokio::test]
async fn a_console_token_opens_no_member_route() {
    let scenario = Scenario::start().await;

    let response = scenario.rita.client.get("/me").await;

    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn a_member_cannot_sign_in_to_the_console() {
    let scenario = Scenario::start().await;

    let response = scenario.app.sign_in_to_console(&scenario.ana).await;

    response.assert_error(403, "not_reviewer");
}

#[tokio::test]
async fn refuses_a_reviewer_with_a_wrong_password() {
    let scenario = Scenario::start().await;
    let credentials = json!({ "identifier": "rita@example.com", "password": "wrong1234" });

    let response = scenario
        .app
        .client
        .post("/review/session", credentials)
        .await;

    response.assert_error(403, "invalid_credentials");
}

#[tokio::test]
async fn the_grant_command_lets_a_member_sign_in() {
    let scenario = Scenario::start().await;

    run_reviewer_command(&scenario.app, "grant", "@Ana").await;

    assert_eq!(
        scenario.app.sign_in_to_console(&scenario.ana).await.status,
        201
    );
}

#[tokio::test]
async fn the_revoke_command_ends_open_sessions() {
    let scenario = Scenario::start().await;

    run_reviewer_command(&scenario.app, "revoke", "rita").await;

    assert_eq!(
        scenario.rita.client.get("/review/summary").await.status,
        401
    );
}

#[tokio::test]
async fn the_grant_command_names_an_unknown_username() {
    let app = TestApp::start().await;

    let output = run_reviewer_command(&app, "grant", "nobody").await;

    assert!(!output.status.success());
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(message.contains(r#"no account has the username "nobody""#));
}

#[tokio::test]
async fn a_session_expires_after_8_hours() {
    let scenario = Scenario::start().await;

    scenario.app.clock.advance(TimeDelta::hours(8));

    assert_eq!(
        scenario.rita.client.get("/review/summary").await.status,
        401
    );
}

#[tokio::test]
async fn signing_out_ends_the_session() {
    let scenario = Scenario::start().await;
    let client = &scenario.rita.client;

    client.delete("/review/session").await.expect_success();

    assert_eq!(client.get("/review/summary").await.status, 401);
}
