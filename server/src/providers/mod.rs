//! The external services that the server calls, each behind a trait. See `docs/providers.md`.

mod email;
mod http;
mod payment;
mod push;
mod sms;

use std::sync::Arc;

use clap::Args;
use clap::builder::NonEmptyStringValueParser;
use lettre::message::Mailbox;
use url::Url;

use crate::config::parse_http_url;

pub use email::{Email, EmailSender, SmtpEmailSender};
pub use http::HttpEndpoint;
pub use payment::{
    GatewayOperation, HttpPaymentGateway, OperationStatus, PaymentGateway, PaymentInstrument,
    TokenizationOutcome,
};
pub use push::{HttpPushSender, PushMessage, PushNotification, PushOutcome, PushSender};
pub use sms::{HttpSmsSender, Sms, SmsSender};

/// The addresses and credentials of the providers.
#[derive(Args)]
pub struct ProviderConfig {
    /// SMTP server: smtps://user:password@host, or smtp://user:password@host:587?tls=required.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,

    /// Sender of every email, such as "Ciranda <no-reply@example.com>".
    #[arg(long, env)]
    email_from: Mailbox,

    /// URL that receives a POST for each SMS.
    #[arg(long, env, value_parser = parse_http_url)]
    sms_url: Url,

    /// Bearer token for SMS_URL.
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    sms_token: String,

    /// URL that receives a POST for each push notification.
    #[arg(long, env, value_parser = parse_http_url)]
    push_url: Url,

    /// Bearer token for PUSH_URL.
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    push_token: String,

    /// URL that receives a POST for each payment gateway call.
    #[arg(long, env, value_parser = parse_http_url)]
    payment_gateway_url: Url,

    /// Bearer token for PAYMENT_GATEWAY_URL.
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    payment_gateway_token: String,
}

/// The provider implementations that the entry point hands to the server.
pub struct Providers {
    pub sms: Arc<dyn SmsSender>,
    pub email: Arc<dyn EmailSender>,
    pub push: Arc<dyn PushSender>,
    pub payment: Arc<dyn PaymentGateway>,
}

impl Providers {
    /// Creates the production implementations.
    pub fn from_config(config: ProviderConfig) -> anyhow::Result<Self> {
        Ok(Self {
            sms: Arc::new(HttpSmsSender(HttpEndpoint::new(
                config.sms_url,
                config.sms_token,
            )?)),
            email: Arc::new(SmtpEmailSender::new(&config.smtp_url, config.email_from)?),
            push: Arc::new(HttpPushSender(HttpEndpoint::new(
                config.push_url,
                config.push_token,
            )?)),
            payment: Arc::new(HttpPaymentGateway(HttpEndpoint::new(
                config.payment_gateway_url,
                config.payment_gateway_token,
            )?)),
        })
    }
}
