//! Finds the outcome of transactions that stayed pending.

use chrono::TimeDelta;
use futures_util::{StreamExt, stream};
use uuid::Uuid;

use super::gateway::{OutcomeSource, find_pending_transaction};
use crate::providers::OperationStatus;
use crate::state::AppState;

/// The gateway's request timeout, after which the original request has an answer or none.
pub(super) const FIRST_RECONCILIATION_DELAY: TimeDelta = TimeDelta::seconds(10);
const BATCH_SIZE: i64 = 100;
const MAX_CONCURRENT_REQUESTS: usize = 4;

/// Checks every pending transaction that is due. The delay until a transaction's next check is its
/// age, up to 10 minutes, so that one that stays pending does not crowd out the others.
pub async fn reconcile_transactions(state: AppState) -> anyhow::Result<()> {
    let started_at = state.now();

    loop {
        let transaction_ids = sqlx::query_scalar!(
            "UPDATE transactions
             SET reconcile_at = $1::timestamptz + least($1 - created_at, interval '10 minutes')
             WHERE id IN (
                 SELECT id FROM transactions
                 WHERE status = 'pending' AND reconcile_at <= $1
                 ORDER BY reconcile_at
                 LIMIT $2
                 FOR NO KEY UPDATE SKIP LOCKED
             )
             RETURNING id",
            started_at,
            BATCH_SIZE,
        )
        .fetch_all(&state.db)
        .await?;
        if transaction_ids.is_empty() {
            return Ok(());
        }

        let state = &state;
        stream::iter(transaction_ids)
            .for_each_concurrent(MAX_CONCURRENT_REQUESTS, |transaction_id| async move {
                if let Err(error) = reconcile_transaction(state, transaction_id).await {
                    tracing::warn!(%transaction_id, "reconciliation failed: {error:#}");
                }
            })
            .await;
    }
}

async fn reconcile_transaction(state: &AppState, transaction_id: Uuid) -> anyhow::Result<()> {
    let Some(pending) = find_pending_transaction(&state.db, transaction_id).await? else {
        return Ok(());
    };

    let status = match state
        .providers
        .payment
        .get_operation_status(transaction_id)
        .await?
    {
        // Not a failure: the first request may still arrive. Its id makes a second one safe.
        OperationStatus::NotFound => pending.send_operation(state).await?,
        status => status,
    };

    pending
        .apply_status(state, status, OutcomeSource::Reconciliation)
        .await
}
