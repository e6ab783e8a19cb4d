use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::locked_wallets::LockedWallets;
use super::splits::withdraw_from_split_bills;
use crate::error::{ApiError, ApiResult, ErrorCode, ErrorDetails};
use crate::stores::{leave_marketplace, lock_buyer_orders};

/// Closes the wallet of an account that is being deleted, so that nobody can pay it, and removes
/// its payment methods and store. Refuses while money or an unsettled order remains.
///
/// Call it in the transaction that deletes the account, before updating the `users` row.
pub async fn close_wallet(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_buyer_orders(connection, user_id).await?;
    withdraw_from_split_bills(connection, user_id).await?;

    let wallets = LockedWallets::acquire(connection, &[user_id], now).await?;
    let balance_cents = wallets.get_open_wallet(user_id)?.balance_cents;
    leave_marketplace(connection, user_id).await?;
    require_no_pending_transaction(connection, user_id).await?;
    if balance_cents > 0 {
        let message = format!("the wallet still has {balance_cents} cents");
        let details = ErrorDetails {
            available_cents: Some(balance_cents),
            ..ErrorDetails::default()
        };
        return Err(ApiError::new(ErrorCode::BalanceRemaining, message).with_details(details));
    }

    // No refund can be outstanding, so nothing needs the methods' details any more.
    sqlx::query!(
        "WITH methods AS (
             UPDATE payment_methods
             SET removed_at = coalesce(removed_at, $2), label = '', last4 = '', provider_ref = ''
             WHERE user_id = $1
         )
         UPDATE wallets SET closed_at = $2 WHERE user_id = $1",
        user_id,
        now,
    )
    .execute(connection)
    .await?;

    Ok(())
}

async fn require_no_pending_transaction(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    let pending_id = sqlx::query_scalar!(
        "SELECT id FROM transactions
         WHERE status = 'pending' AND $1 IN (from_user_id, to_user_id)
         LIMIT 1",
        user_id,
    )
    .fetch_optional(connection)
    .await?;

    match pending_id {
        Some(id) => Err(ApiError::new(
            ErrorCode::TransactionPending,
            format!("transaction {id} is pending"),
        )),
        None => Ok(()),
    }
}
