use async_trait::async_trait;
use reqwest::StatusCode;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::HttpEndpoint;

/// A validated card or bank account.
// Not `Debug`: these numbers are never logged.
#[derive(Serialize)]
#[serde(
    tag = "type",
    rename_all = "snake_case",
    rename_all_fields = "camelCase"
)]
pub enum PaymentInstrument {
    Card {
        number: String,
        holder_name: String,
        expiry_month: u32,
        expiry_year: i32,
        security_code: String,
    },
    BankAccount {
        bank_code: String,
        branch: String,
        account_number: String,
        account_check_digit: String,
        holder_name: String,
    },
}

#[derive(Debug, PartialEq, Eq, Deserialize)]
#[serde(
    tag = "status",
    rename_all = "snake_case",
    rename_all_fields = "camelCase"
)]
pub enum TokenizationOutcome {
    Approved { provider_ref: String },
    Declined,
}

/// A movement of money between the platform and a payment method.
#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct GatewayOperation {
    /// The Transaction id. The gateway performs an operation once, however often it is sent.
    pub operation_id: Uuid,
    pub provider_ref: String,
    pub amount_cents: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum OperationStatus {
    Approved,
    Declined,
    Pending,
    /// The gateway has never received the operation.
    NotFound,
}

/// An `Err` from any method means that the outcome is unknown.
#[async_trait]
pub trait PaymentGateway: Send + Sync {
    async fn tokenize_payment_method(
        &self,
        customer_id: Uuid,
        instrument: &PaymentInstrument,
    ) -> anyhow::Result<TokenizationOutcome>;

    async fn create_charge(&self, operation: &GatewayOperation) -> anyhow::Result<OperationStatus>;

    /// Returns the money of the charge whose `operation_id` was `charge_id`.
    async fn create_refund(
        &self,
        operation: &GatewayOperation,
        charge_id: Uuid,
    ) -> anyhow::Result<OperationStatus>;

    async fn create_payout(&self, operation: &GatewayOperation) -> anyhow::Result<OperationStatus>;

    async fn get_operation_status(&self, operation_id: Uuid) -> anyhow::Result<OperationStatus>;
}

#[derive(Serialize)]
#[serde(
    tag = "action",
    rename_all = "snake_case",
    rename_all_fields = "camelCase"
)]
enum GatewayRequest<'a> {
    TokenizePaymentMethod {
        customer_id: Uuid,
        instrument: &'a PaymentInstrument,
    },
    CreateCharge(&'a GatewayOperation),
    CreateRefund {
        #[serde(flatten)]
        operation: &'a GatewayOperation,
        charge_id: Uuid,
    },
    CreatePayout(&'a GatewayOperation),
    GetOperationStatus {
        operation_id: Uuid,
    },
}

/// Posts each call as JSON, with the method's name as `action`.
pub struct HttpPaymentGateway(pub HttpEndpoint);

impl HttpPaymentGateway {
    async fn send_request<T: DeserializeOwned>(
        &self,
        request: GatewayRequest<'_>,
    ) -> anyhow::Result<T> {
        let response = self.0.post_json(&request).await?;
        let status = response.status();
        anyhow::ensure!(
            status == StatusCode::OK,
            "PAYMENT_GATEWAY_URL responded with {status}"
        );

        Ok(response.json().await.map_err(reqwest::Error::without_url)?)
    }
}

#[async_trait]
impl PaymentGateway for HttpPaymentGateway {
    async fn tokenize_payment_method(
        &self,
        customer_id: Uuid,
        instrument: &PaymentInstrument,
    ) -> anyhow::Result<TokenizationOutcome> {
        let request = GatewayRequest::TokenizePaymentMethod {
            customer_id,
            instrument,
        };

        self.send_request(request).await
    }

    async fn create_charge(&self, operation: &GatewayOperation) -> anyhow::Result<OperationStatus> {
        self.send_request(GatewayRequest::CreateCharge(operation))
            .await
    }

    async fn create_refund(
        &self,
        operation: &GatewayOperation,
        charge_id: Uuid,
    ) -> anyhow::Result<OperationStatus> {
        let request = GatewayRequest::CreateRefund {
            operation,
            charge_id,
        };

        self.send_request(request).await
    }

    async fn create_payout(&self, operation: &GatewayOperation) -> anyhow::Result<OperationStatus> {
        self.send_request(GatewayRequest::CreatePayout(operation))
            .await
    }

    async fn get_operation_status(&self, operation_id: Uuid) -> anyhow::Result<OperationStatus> {
        self.send_request(GatewayRequest::GetOperationStatus { operation_id })
            .await
    }
}
