//! The checks that every payment passes while its wallets are locked.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::ledger::LedgerAccount;
use super::limits::{WalletState, list_wallet_states};
use super::push::prompt_verification;
use super::transactions::NewTransaction;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Locks the wallets until the transaction ends, in id order to prevent deadlocks.
pub async fn lock_wallets(connection: &mut PgConnection, user_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT user_id FROM wallets WHERE user_id = ANY($1) ORDER BY user_id FOR NO KEY UPDATE",
        user_ids
    )
    .fetch_all(connection)
    .await?;

    Ok(())
}

/// The state of locked wallets, including the payments that have been authorized since.
pub struct LockedWallets(HashMap<Uuid, WalletState>);

impl LockedWallets {
    /// `now` must also be the creation time of the transactions that this value authorizes.
    pub async fn acquire(
        connection: &mut PgConnection,
        user_ids: &[Uuid],
        now: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        lock_wallets(connection, user_ids).await?;

        // A separate statement, whose snapshot includes the changes of the previous lock holder.
        let wallets = list_wallet_states(connection, user_ids, now).await?;
        let wallets_by_user = wallets.into_iter().map(|wallet| (wallet.user_id, wallet));

        Ok(Self(wallets_by_user.collect()))
    }

    /// Refuses an unknown user, and one whose account was deleted.
    pub(super) fn get_open_wallet(&self, user_id: Uuid) -> ApiResult<&WalletState> {
        match self.0.get(&user_id) {
            Some(wallet) if !wallet.is_closed => Ok(wallet),
            Some(_) => Err(ApiError::new(
                ErrorCode::UserUnavailable,
                "this user is not available",
            )),
            None => Err(ApiError::not_found("user")),
        }
    }

    /// Checks the balance and both limits for a transfer, split payment, withdrawal or purchase,
    /// and counts the amount against later calls.
    pub fn authorize_payment(
        &mut self,
        state: &AppState,
        payer_id: Uuid,
        payment: &NewTransaction,
    ) -> ApiResult<()> {
        let amount_cents = payment.amount_cents;
        let debit_cents = match payment.source {
            LedgerAccount::Wallet(_) => amount_cents,
            _ => 0,
        };

        let payer = self.get_open_wallet(payer_id)?;
        payer.require_balance(debit_cents)?;
        payer.require_daily_allowance(amount_cents)?;

        if let Some(recipient_id) = payment.to_user_id {
            self.authorize_receipt(state, recipient_id, amount_cents)?;
        }

        self.0.entry(payer_id).and_modify(|payer| {
            payer.balance_cents -= debit_cents;
            payer.sent_today_cents += amount_cents;
        });

        Ok(())
    }

    fn authorize_receipt(
        &mut self,
        state: &AppState,
        recipient_id: Uuid,
        amount_cents: i64,
    ) -> ApiResult<()> {
        if !self
            .get_open_wallet(recipient_id)?
            .can_receive(amount_cents)
        {
            // In the background, because the refusal rolls back the caller's transaction.
            state.spawn_task(prompt_verification(state.clone(), recipient_id));

            let message = "the recipient cannot receive this amount";
            return Err(ApiError::new(ErrorCode::RecipientLimitExceeded, message));
        }

        self.0
            .entry(recipient_id)
            .and_modify(|recipient| recipient.received_this_month_cents += amount_cents);

        Ok(())
    }
}
