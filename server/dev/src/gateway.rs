//! A fake payment gateway, whose outcome depends on the last three digits of the amount.

use std::collections::HashMap;
use std::hash::{DefaultHasher, Hash, Hasher};
use std::sync::{Mutex, MutexGuard, PoisonError};

use async_trait::async_trait;
use ciranda_server::providers::{
    GatewayOperation, OperationStatus, PaymentGateway, PaymentInstrument, TokenizationOutcome,
};
use uuid::Uuid;

pub const DECLINED_CENTS: i64 = 651;
pub const APPROVED_AFTER_TIMEOUT_CENTS: i64 = 652;
pub const DECLINED_AFTER_TIMEOUT_CENTS: i64 = 653;
/// The first request times out without reaching the gateway.
pub const LOST_REQUEST_CENTS: i64 = 654;

/// Cannot be added.
pub const DECLINED_CARD_NUMBER: &str = "4000000000000002";
/// Can be charged, and declines every refund.
pub const NON_REFUNDABLE_CARD_NUMBER: &str = "4000000000005126";
const NON_REFUNDABLE_SUFFIX: &str = "_non_refundable";

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum OperationKind {
    Charge,
    Refund,
    Payout,
}

#[derive(Clone)]
struct RecordedOperation {
    kind: OperationKind,
    operation: GatewayOperation,
    status: OperationStatus,
}

#[derive(Default)]
pub struct FakeGateway {
    operations: Mutex<HashMap<Uuid, RecordedOperation>>,
}

impl FakeGateway {
    /// Returns the operations of `kind` that moved money, oldest first.
    pub fn list_approved_operations(&self, kind: OperationKind) -> Vec<GatewayOperation> {
        let mut operations: Vec<GatewayOperation> = self
            .lock_operations()
            .values()
            .filter(|recorded| recorded.kind == kind)
            .filter(|recorded| recorded.status == OperationStatus::Approved)
            .map(|recorded| recorded.operation.clone())
            .collect();
        operations.sort_by_key(|operation| operation.operation_id);

        operations
    }

    fn perform_operation(
        &self,
        kind: OperationKind,
        operation: &GatewayOperation,
    ) -> anyhow::Result<OperationStatus> {
        let mut operations = self.lock_operations();

        if let Some(recorded) = operations.get_mut(&operation.operation_id) {
            if recorded.status == OperationStatus::NotFound {
                recorded.status = OperationStatus::Approved;
            }
            return Ok(recorded.status);
        }

        let (status, is_timeout) = choose_outcome(kind, operation);
        let recorded = RecordedOperation {
            kind,
            operation: operation.clone(),
            status,
        };
        operations.insert(operation.operation_id, recorded);
        anyhow::ensure!(!is_timeout, "the fake gateway timed out");

        Ok(status)
    }

    fn lock_operations(&self) -> MutexGuard<'_, HashMap<Uuid, RecordedOperation>> {
        self.operations
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

/// Returns the status that the gateway records, and whether the caller gets a timeout instead.
fn choose_outcome(kind: OperationKind, operation: &GatewayOperation) -> (OperationStatus, bool) {
    if kind == OperationKind::Refund && operation.provider_ref.ends_with(NON_REFUNDABLE_SUFFIX) {
        return (OperationStatus::Declined, false);
    }

    match operation.amount_cents % 1000 {
        DECLINED_CENTS => (OperationStatus::Declined, false),
        APPROVED_AFTER_TIMEOUT_CENTS => (OperationStatus::Approved, true),
        DECLINED_AFTER_TIMEOUT_CENTS => (OperationStatus::Declined, true),
        LOST_REQUEST_CENTS => (OperationStatus::NotFound, true),
        _ => (OperationStatus::Approved, false),
    }
}

#[async_trait]
impl PaymentGateway for FakeGateway {
    async fn tokenize_payment_method(
        &self,
        customer_id: Uuid,
        instrument: &PaymentInstrument,
    ) -> anyhow::Result<TokenizationOutcome> {
        let number = match instrument {
            PaymentInstrument::Card { number, .. } => number.clone(),
            PaymentInstrument::BankAccount {
                bank_code,
                branch,
                account_number,
                ..
            } => format!("{bank_code}/{branch}/{account_number}"),
        };
        let suffix = match number.as_str() {
            DECLINED_CARD_NUMBER => return Ok(TokenizationOutcome::Declined),
            NON_REFUNDABLE_CARD_NUMBER => NON_REFUNDABLE_SUFFIX,
            _ => "",
        };

        let mut hasher = DefaultHasher::new();
        (customer_id, number).hash(&mut hasher);

        Ok(TokenizationOutcome::Approved {
            provider_ref: format!("fake_{:x}{suffix}", hasher.finish()),
        })
    }

    async fn create_charge(&self, operation: &GatewayOperation) -> anyhow::Result<OperationStatus> {
        self.perform_operation(OperationKind::Charge, operation)
    }

    async fn create_refund(
        &self,
        operation: &GatewayOperation,
        _charge_id: Uuid,
    ) -> anyhow::Result<OperationStatus> {
        self.perform_operation(OperationKind::Refund, operation)
    }

    async fn create_payout(&self, operation: &GatewayOperation) -> anyhow::Result<OperationStatus> {
        self.perform_operation(OperationKind::Payout, operation)
    }

    async fn get_operation_status(&self, operation_id: Uuid) -> anyhow::Result<OperationStatus> {
        let operations = self.lock_operations();
        let status = operations
            .get(&operation_id)
            .map(|recorded| recorded.status);

        Ok(status.unwrap_or(OperationStatus::NotFound))
    }
}
