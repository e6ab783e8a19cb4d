//! The life cycle of a Transaction, and the ledger entries of each step.
//!
//! A Transaction that involves the gateway starts `pending`. Any other has no outcome to wait for,
//! and is `completed` by the database transaction that creates it.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::gateway::GatewayOutcome;
use super::idempotency::IdempotentRequest;
use super::ledger::{LedgerAccount, Posting, post_entries};
use super::limits::update_limit_usage;
use super::reconciliation::FIRST_RECONCILIATION_DELAY;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_type", rename_all = "snake_case")]
pub enum TransactionType {
    Topup,
    Withdrawal,
    Transfer,
    SplitPayment,
    Purchase,
    Refund,
    /// An order's escrow, released to the store owner.
    Sale,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_status", rename_all = "snake_case")]
pub enum TransactionStatus {
    Pending,
    Completed,
    Failed,
    /// A purchase that was refunded.
    Reversed,
}

/// Serialized as columns of `transactions`.
#[derive(Serialize)]
pub struct NewTransaction {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub transaction_type: TransactionType,
    pub amount_cents: i64,
    pub source: LedgerAccount,
    pub destination: LedgerAccount,
    pub from_user_id: Option<Uuid>,
    pub to_user_id: Option<Uuid>,
    /// Set exactly if one of the accounts is `Clearing`.
    pub payment_method_id: Option<Uuid>,
    pub conversation_id: Option<Uuid>,
    pub split_bill_id: Option<Uuid>,
    pub order_id: Option<Uuid>,
    pub note: Option<String>,
    #[serde(flatten)]
    pub request: Option<IdempotentRequest>,
}

impl NewTransaction {
    /// The owners of the wallets among the two accounts become the transaction's users.
    pub fn new(
        transaction_type: TransactionType,
        amount_cents: i64,
        source: LedgerAccount,
        destination: LedgerAccount,
    ) -> Self {
        let get_wallet_owner = |account| match account {
            LedgerAccount::Wallet(user_id) => Some(user_id),
            _ => None,
        };

        Self {
            id: Uuid::now_v7(),
            transaction_type,
            amount_cents,
            source,
            destination,
            from_user_id: get_wallet_owner(source),
            to_user_id: get_wallet_owner(destination),
            payment_method_id: None,
            conversation_id: None,
            split_bill_id: None,
            order_id: None,
            note: None,
            request: None,
        }
    }

    fn create_initial_posting(&self) -> Option<Posting> {
        let destination = match self.payment_method_id {
            Some(_) => get_hold_account(self.source)?,
            None => self.destination,
        };

        Some(Posting {
            transaction_id: self.id,
            source: self.source,
            destination,
            amount_cents: self.amount_cents,
        })
    }
}

/// Returns where money from `source` waits for the gateway. Only a wallet's could be spent meanwhile.
fn get_hold_account(source: LedgerAccount) -> Option<LedgerAccount> {
    match source {
        LedgerAccount::Wallet(user_id) => Some(LedgerAccount::Hold(user_id)),
        _ => None,
    }
}

/// Stores authorized transactions and moves or holds their money. The caller holds the locks.
pub async fn insert_transactions(
    connection: &mut PgConnection,
    transactions: &[NewTransaction],
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let ids = sqlx::query_file_scalar!(
        "src/wallet/insert_transactions.sql",
        Json(transactions) as _,
        now,
        now + FIRST_RECONCILIATION_DELAY,
    )
    .fetch_all(&mut *connection)
    .await?;
    update_limit_usage(connection, &ids).await?;

    let postings: Vec<Posting> = transactions
        .iter()
        .filter_map(NewTransaction::create_initial_posting)
        .collect();

    post_entries(connection, &postings, now).await
}

/// Moves a transaction from `pending` to `completed` or `failed`, and returns false if it was
/// not pending. The caller holds the locks.
pub async fn finish_transaction(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    outcome: GatewayOutcome,
    now: DateTime<Utc>,
) -> anyhow::Result<bool> {
    let status = match outcome {
        GatewayOutcome::Approved => TransactionStatus::Completed,
        GatewayOutcome::Declined => TransactionStatus::Failed,
    };
    let finished = sqlx::query!(
        r#"UPDATE transactions SET status = $2, finished_at = $3, reconcile_at = NULL
           WHERE id = $1 AND status = 'pending'
           RETURNING amount_cents,
               jsonb_strip_nulls(to_jsonb(source)) AS "source!: Json<LedgerAccount>",
               jsonb_strip_nulls(to_jsonb(destination)) AS "destination!: Json<LedgerAccount>""#,
        transaction_id,
        status as TransactionStatus,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(finished) = finished else {
        return Ok(false);
    };

    let hold = get_hold_account(*finished.source);
    let movement = match outcome {
        GatewayOutcome::Approved => Some((hold.unwrap_or(*finished.source), *finished.destination)),
        GatewayOutcome::Declined => hold.map(|hold| (hold, *finished.source)),
    };
    let posting = movement.map(|(source, destination)| Posting {
        transaction_id,
        source,
        destination,
        amount_cents: finished.amount_cents,
    });
    post_entries(connection, posting.as_slice(), now).await?;

    if outcome == GatewayOutcome::Declined {
        update_limit_usage(connection, &[transaction_id]).await?;
    }

    Ok(true)
}

/// Marks a completed purchase as refunded, which frees its share of both users' limits. The refund
/// is a Transaction of its own.
pub async fn reverse_transaction(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<()> {
    let reversed_ids = sqlx::query_scalar!(
        "UPDATE transactions SET status = 'reversed' WHERE id = $1 AND status = 'completed'
         RETURNING id",
        transaction_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    update_limit_usage(connection, &reversed_ids).await
}
