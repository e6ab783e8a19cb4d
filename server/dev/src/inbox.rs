//! Fake SMS, email and push providers that record what they are given.

use std::collections::VecDeque;
use std::sync::{Arc, Mutex, PoisonError};

use async_trait::async_trait;
use ciranda_server::providers::{
    Email, EmailSender, Providers, PushMessage, PushOutcome, PushSender, Sms, SmsSender,
};

use crate::gateway::FakeGateway;

const MAX_RECORDED_COUNT: usize = 5000;

/// The fake reports a push token that starts with this as expired.
pub const EXPIRED_PUSH_TOKEN_PREFIX: &str = "expired";

/// Everything that the server has sent, oldest first.
#[derive(Default)]
pub struct Inbox {
    sms: Recorder<Sms>,
    emails: Recorder<Email>,
    pushes: Recorder<PushMessage>,
    pub gateway: Arc<FakeGateway>,
}

impl Inbox {
    /// Returns providers that deliver to this inbox.
    pub fn create_providers(self: &Arc<Self>) -> Providers {
        Providers {
            sms: self.clone(),
            email: self.clone(),
            push: self.clone(),
            payment: self.gateway.clone(),
        }
    }

    pub fn list_sms(&self) -> Vec<Sms> {
        self.sms.list_items()
    }

    pub fn list_emails(&self) -> Vec<Email> {
        self.emails.list_items()
    }

    pub fn list_pushes(&self) -> Vec<PushMessage> {
        self.pushes.list_items()
    }
}

#[async_trait]
impl SmsSender for Inbox {
    async fn send_sms(&self, sms: Sms) -> anyhow::Result<()> {
        tracing::info!("SMS to {}: {}", sms.to, sms.text);
        self.sms.record_item(sms);

        Ok(())
    }
}

#[async_trait]
impl EmailSender for Inbox {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        tracing::info!("email to {}: {}", email.to, email.subject);
        self.emails.record_item(email);

        Ok(())
    }
}

#[async_trait]
impl PushSender for Inbox {
    async fn send_push(&self, message: PushMessage) -> anyhow::Result<PushOutcome> {
        if message.token.starts_with(EXPIRED_PUSH_TOKEN_PREFIX) {
            return Ok(PushOutcome::TokenExpired);
        }

        self.pushes.record_item(message);

        Ok(PushOutcome::Accepted)
    }
}

/// Keeps the newest `MAX_RECORDED_COUNT` items.
struct Recorder<T>(Mutex<VecDeque<T>>);

impl<T> Default for Recorder<T> {
    fn default() -> Self {
        Self(Mutex::default())
    }
}

impl<T: Clone> Recorder<T> {
    fn record_item(&self, item: T) {
        let mut items = self.0.lock().unwrap_or_else(PoisonError::into_inner);

        if items.len() == MAX_RECORDED_COUNT {
            items.pop_front();
        }
        items.push_back(item);
    }

    fn list_items(&self) -> Vec<T> {
        let items = self.0.lock().unwrap_or_else(PoisonError::into_inner);

        items.iter().cloned().collect()
    }
}
