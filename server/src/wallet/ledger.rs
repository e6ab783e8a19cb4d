//! The double-entry ledger. [`post_entries`] is the only code that changes a balance.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

/// Serialized with the fields of the SQL type `ledger_account`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(tag = "kind", content = "owner_id", rename_all = "snake_case")]
pub enum LedgerAccount {
    /// What a user can spend.
    Wallet(Uuid),
    /// A user's withdrawals that await the gateway's outcome.
    Hold(Uuid),
    /// What the buyer paid for an order, until it is released or refunded.
    Escrow(Uuid),
    /// The money at the gateway: the only account that can be negative.
    Clearing,
}

/// A debit of `source` and an equal credit of `destination`.
#[derive(Serialize)]
pub(super) struct Posting {
    pub transaction_id: Uuid,
    pub source: LedgerAccount,
    pub destination: LedgerAccount,
    pub amount_cents: i64,
}

/// The caller holds the lock of each wallet and order that owns one of the accounts.
pub(super) async fn post_entries(
    connection: &mut PgConnection,
    postings: &[Posting],
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let missing_account_count =
        sqlx::query_file_scalar!("src/wallet/post_entries.sql", Json(postings) as _, now)
            .fetch_one(connection)
            .await?;
    anyhow::ensure!(
        missing_account_count == 0,
        "{missing_account_count} of the posted accounts have no ledger_balances row"
    );

    Ok(())
}

pub async fn open_escrow_account(
    connection: &mut PgConnection,
    order_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO ledger_balances (owner_id, kind) VALUES ($1, 'escrow')",
        order_id
    )
    .execute(connection)
    .await?;

    Ok(())
}
