use async_trait::async_trait;
use serde::Serialize;

use super::HttpEndpoint;

#[derive(Clone, Debug, Serialize)]
pub struct Sms {
    /// E.164 phone number.
    pub to: String,
    pub text: String,
}

#[async_trait]
pub trait SmsSender: Send + Sync {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()>;
}

/// Posts each [`Sms`] as JSON.
pub struct HttpSmsSender(pub HttpEndpoint);

#[async_trait]
impl SmsSender for HttpSmsSender {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()> {
        let status = self.0.post_json(&sms).await?.status();
        anyhow::ensure!(status.is_success(), "SMS_URL responded with {status}");

        Ok(())
    }
}
