//! Sends pending transactions to the payment gateway, outside any database transaction.

use anyhow::Context;
use sqlx::PgPool;
use uuid::Uuid;

use super::WalletChanged;
use super::locked_wallets::lock_wallets;
use super::push::TransactionPushJob;
use super::transactions::{TransactionType, finish_transaction};
use crate::jobs::enqueue_job;
use crate::providers::{GatewayOperation, OperationStatus};
use crate::state::AppState;
use crate::stores::apply_gateway_outcome;

/// The gateway's final answer. A timeout is neither.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum GatewayOutcome {
    Approved,
    Declined,
}

/// Who learns of an outcome first.
#[derive(Clone, Copy, PartialEq)]
pub(super) enum OutcomeSource {
    /// The user, in the response to their request.
    Request,
    Reconciliation,
}

pub(super) struct PendingTransaction {
    id: Uuid,
    transaction_type: TransactionType,
    amount_cents: i64,
    user_id: Uuid,
    provider_ref: String,
    order_id: Option<Uuid>,
    /// The purchase of the same order, which a refund returns.
    purchase_id: Option<Uuid>,
}

/// Asks the gateway to perform a transaction, unless it has finished. If the outcome is unknown,
/// the transaction stays pending for reconciliation.
pub async fn submit_transaction(state: &AppState, transaction_id: Uuid) -> anyhow::Result<()> {
    let Some(pending) = find_pending_transaction(&state.db, transaction_id).await? else {
        return Ok(());
    };

    match pending.send_operation(state).await {
        Ok(status) => {
            pending
                .apply_status(state, status, OutcomeSource::Request)
                .await
        }
        Err(error) => {
            tracing::warn!(%transaction_id, "gateway outcome unknown: {error:#}");
            Ok(())
        }
    }
}

pub(super) async fn find_pending_transaction(
    db: &PgPool,
    transaction_id: Uuid,
) -> sqlx::Result<Option<PendingTransaction>> {
    sqlx::query_as!(
        PendingTransaction,
        r#"SELECT pending.id, pending.type AS "transaction_type: TransactionType", amount_cents,
               method.user_id, method.provider_ref, pending.order_id,
               (SELECT id FROM transactions WHERE order_id = pending.order_id AND type = 'purchase')
                   AS purchase_id
           FROM transactions pending
           JOIN payment_methods method ON method.id = pending.payment_method_id
           WHERE pending.id = $1 AND status = 'pending'"#,
        transaction_id,
    )
    .fetch_optional(db)
    .await
}

impl PendingTransaction {
    pub async fn send_operation(&self, state: &AppState) -> anyhow::Result<OperationStatus> {
        let gateway = &state.providers.payment;
        let operation = GatewayOperation {
            operation_id: self.id,
            provider_ref: self.provider_ref.clone(),
            amount_cents: self.amount_cents,
        };

        match self.transaction_type {
            TransactionType::Topup | TransactionType::Purchase => {
                gateway.create_charge(&operation).await
            }
            TransactionType::Withdrawal => gateway.create_payout(&operation).await,
            TransactionType::Refund => {
                let charge_id = self
                    .purchase_id
                    .context("the refund's order has no purchase")?;
                gateway.create_refund(&operation, charge_id).await
            }
            other => anyhow::bail!("a {other:?} transaction has no gateway operation"),
        }
    }

    /// Finishes the transaction if `status` is final. Concurrent calls finish it once.
    pub async fn apply_status(
        &self,
        state: &AppState,
        status: OperationStatus,
        source: OutcomeSource,
    ) -> anyhow::Result<()> {
        let outcome = match status {
            OperationStatus::Approved => GatewayOutcome::Approved,
            OperationStatus::Declined => GatewayOutcome::Declined,
            OperationStatus::Pending | OperationStatus::NotFound => return Ok(()),
        };

        if let Some(order_id) = self.order_id {
            let actor_id = (source == OutcomeSource::Request).then_some(self.user_id);
            return Ok(apply_gateway_outcome(state, order_id, self.id, outcome, actor_id).await?);
        }

        let mut connection = state.db.begin().await?;
        lock_wallets(&mut connection, &[self.user_id]).await?;
        if !finish_transaction(&mut connection, self.id, outcome, state.now()).await? {
            return Ok(());
        }

        if source == OutcomeSource::Reconciliation {
            let transaction_id = self.id;
            enqueue_job(&mut connection, &TransactionPushJob { transaction_id }).await?;
        }
        connection.commit().await?;
        state
            .realtime
            .emit_to_users(&[self.user_id], &WalletChanged {});

        Ok(())
    }
}
