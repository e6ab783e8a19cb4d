use std::sync::Arc;

use async_trait::async_trait;
use ciranda_dev::inbox::EXPIRED_PUSH_TOKEN_PREFIX;
use ciranda_server::devices::DevicePlatform;
use ciranda_server::devices::queries::list_push_targets;
use ciranda_server::providers::{PushMessage, PushOutcome, PushSender};
use ciranda_server::push::{PushNotification, push_to_users};
use serde_json::json;

use crate::support::*;

struct IosFailingSender;

#[async_trait]
impl PushSender for IosFailingSender {
    async fn send_push(&self, message: PushMessage) -> anyhow::Result<PushOutcome> {
        anyhow::ensure!(
            message.platform != DevicePlatform::Ios,
            "APNs is unavailable"
        );

        Ok(PushOutcome::Accepted)
    }
}

/// The title is the name of the locale.
async fn push_to_user(app: &TestApp, user: &TestUser) -> anyhow::Result<()> {
    push_to_users(&app.state, &[user.id], |locale| PushNotification {
        title: format!("{locale:?}"),
        body: String::new(),
        data: json!({}),
    })
    .await
}

#[tokio::test]
async fn pushes_only_to_devices_that_are_not_connected() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let _socket = app.connect_socket(&app.add_test_device(&ana).await).await;

    push_to_user(&app, &ana).await.unwrap();

    let tokens: Vec<_> = app
        .inbox
        .list_pushes()
        .into_iter()
        .map(|push| push.token)
        .collect();
    assert_eq!(tokens, [ana.push_token]);
}

#[tokio::test]
async fn pushes_in_the_users_language() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    ana.client
        .patch("/me", json!({ "locale": "pt-BR" }))
        .await
        .expect_success();

    push_to_user(&app, &ana).await.unwrap();

    assert_eq!(app.inbox.list_pushes()[0].notification.title, "PtBr");
}

#[tokio::test]
async fn forgets_a_token_that_the_provider_reports_as_expired() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let request = json!({ "pushToken": EXPIRED_PUSH_TOKEN_PREFIX });
    ana.client
        .put("/me/push-token", request)
        .await
        .expect_success();

    push_to_user(&app, &ana).await.unwrap();

    assert!(
        list_push_targets(&app.state.db, &[ana.device_id])
            .await
            .unwrap()
            .is_empty()
    );
}

#[tokio::test]
async fn fails_only_when_no_device_was_reached() {
    let app = TestApp::start_with(|_, providers| providers.push = Arc::new(IosFailingSender)).await;
    let ana = app.create_test_user("ana").await;
    assert!(push_to_user(&app, &ana).await.is_err());

    app.create_test_device(ana.id, DevicePlatform::Android)
        .await;

    assert!(push_to_user(&app, &ana).await.is_ok());
}
