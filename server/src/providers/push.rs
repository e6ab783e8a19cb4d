use async_trait::async_trait;
use reqwest::StatusCode;
use serde::Serialize;

use super::HttpEndpoint;
use crate::devices::DevicePlatform;

/// What a device shows. It passes through third parties, so it never holds message content.
#[derive(Clone, Debug, Serialize)]
pub struct PushNotification {
    pub title: String,
    pub body: String,
    /// A `type` and the ids that the app needs to open the right screen.
    pub data: serde_json::Value,
}

/// A notification addressed to one device.
#[derive(Clone, Debug, Serialize)]
pub struct PushMessage {
    pub platform: DevicePlatform,
    /// The native APNs or FCM device token.
    pub token: String,
    #[serde(flatten)]
    pub notification: PushNotification,
}

#[derive(Debug, PartialEq, Eq)]
pub enum PushOutcome {
    Accepted,
    /// The token is no longer valid, for example because the app was uninstalled.
    TokenExpired,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send_push(&self, message: PushMessage) -> anyhow::Result<PushOutcome>;
}

/// Posts each [`PushMessage`] as JSON.
pub struct HttpPushSender(pub HttpEndpoint);

#[async_trait]
impl PushSender for HttpPushSender {
    async fn send_push(&self, message: PushMessage) -> anyhow::Result<PushOutcome> {
        match self.0.post_json(&message).await?.status() {
            status if status.is_success() => Ok(PushOutcome::Accepted),
            StatusCode::GONE => Ok(PushOutcome::TokenExpired),
            status => anyhow::bail!("PUSH_URL responded with {status}"),
        }
    }
}
