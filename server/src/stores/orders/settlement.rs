//! The money of an order: the outcome of its charge, its refund and its release.

use uuid::Uuid;

use super::change::OrderChange;
use super::model::{CancellationReason, OrderStatus};
use crate::error::ApiResult;
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::wallet::{
    GatewayOutcome, LedgerAccount, NewTransaction, TransactionPushJob, TransactionType,
    finish_transaction, insert_transactions, reverse_transaction,
};

/// Finishes an order's pending charge or refund, and moves the order on. `actor_id` is the user
/// who waits for this outcome in a request.
pub async fn apply_gateway_outcome(
    state: &AppState,
    order_id: Uuid,
    transaction_id: Uuid,
    outcome: GatewayOutcome,
    actor_id: Option<Uuid>,
) -> ApiResult<()> {
    let mut change = OrderChange::begin(state, order_id, actor_id).await?;
    if !finish_transaction(&mut change.connection, transaction_id, outcome, change.now).await? {
        return Ok(());
    }

    let is_charge = transaction_id == change.order.purchase_id;
    let awaits_payment = change.order.status == OrderStatus::Placed;
    match outcome {
        GatewayOutcome::Approved if awaits_payment => change.mark_paid().await?,
        GatewayOutcome::Declined if awaits_payment => {
            change.cancel(CancellationReason::PaymentDeclined).await?
        }
        // The order was cancelled while its charge was pending.
        GatewayOutcome::Approved if is_charge => change.refund_payment().await?,
        // The card takes no refund, for example because its account is closed.
        GatewayOutcome::Declined if !is_charge => change.insert_refund(None).await?,
        GatewayOutcome::Approved | GatewayOutcome::Declined => {}
    }

    change.commit(state).await
}

impl OrderChange {
    /// Returns the total to where it came from: the wallet, or the card, even a removed one.
    pub(super) async fn refund_payment(&mut self) -> anyhow::Result<()> {
        reverse_transaction(&mut self.connection, self.order.purchase_id).await?;

        self.insert_refund(self.order.card.as_ref().map(|card| card.id))
            .await
    }

    async fn insert_refund(&mut self, card_id: Option<Uuid>) -> anyhow::Result<()> {
        let buyer_id = self.order.buyer.id;
        let destination = match card_id {
            Some(_) => LedgerAccount::Clearing,
            None => LedgerAccount::Wallet(buyer_id),
        };
        let refund = NewTransaction {
            to_user_id: Some(buyer_id),
            payment_method_id: card_id,
            ..self.create_settlement(TransactionType::Refund, destination)
        };
        self.card_refund_id = card_id.map(|_| refund.id);

        insert_transactions(&mut self.connection, &[refund], self.now).await
    }

    /// Pays the store owner.
    pub(super) async fn release_escrow(&mut self) -> anyhow::Result<()> {
        let owner_wallet = LedgerAccount::Wallet(self.order.store.owner_id);
        let sale = NewTransaction {
            from_user_id: Some(self.order.buyer.id),
            ..self.create_settlement(TransactionType::Sale, owner_wallet)
        };
        let push_job = TransactionPushJob {
            transaction_id: sale.id,
        };

        insert_transactions(&mut self.connection, &[sale], self.now).await?;
        sqlx::query!(
            "UPDATE orders SET released_at = $2 WHERE id = $1",
            self.order.id,
            self.now
        )
        .execute(&mut *self.connection)
        .await?;

        enqueue_job(&mut self.connection, &push_job).await
    }

    fn create_settlement(
        &self,
        transaction_type: TransactionType,
        destination: LedgerAccount,
    ) -> NewTransaction {
        let escrow = LedgerAccount::Escrow(self.order.id);

        NewTransaction {
            order_id: Some(self.order.id),
            ..NewTransaction::new(
                transaction_type,
                self.order.total_cents,
                escrow,
                destination,
            )
        }
    }
}
