//! How much a user may send and receive.

use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode, ErrorDetails};
use crate::validation::check_number_range;

const AMOUNT_RANGE_CENTS: RangeInclusive<i64> = 1..=100_000_000;
const UNVERIFIED_DAILY_LIMIT_CENTS: i64 = 100_000;
const VERIFIED_DAILY_LIMIT_CENTS: i64 = 2_000_000;
const UNVERIFIED_MONTHLY_RECEIVING_LIMIT_CENTS: i64 = 200_000;

pub fn parse_amount(field: &'static str, amount_cents: i64) -> ApiResult<i64> {
    check_number_range(field, amount_cents, AMOUNT_RANGE_CENTS)?;

    Ok(amount_cents)
}

/// A wallet's balances, and its use of the limits in the current day and month.
pub(super) struct WalletState {
    pub user_id: Uuid,
    pub is_verified: bool,
    pub is_closed: bool,
    pub balance_cents: i64,
    pub held_cents: i64,
    pub sent_today_cents: i64,
    pub received_this_month_cents: i64,
    pub was_refused_this_month: bool,
}

impl WalletState {
    pub fn get_daily_limit_cents(&self) -> i64 {
        if self.is_verified {
            VERIFIED_DAILY_LIMIT_CENTS
        } else {
            UNVERIFIED_DAILY_LIMIT_CENTS
        }
    }

    pub fn get_daily_remaining_cents(&self) -> i64 {
        (self.get_daily_limit_cents() - self.sent_today_cents).max(0)
    }

    /// `None` means unlimited.
    pub fn get_receiving_limit_cents(&self) -> Option<i64> {
        (!self.is_verified).then_some(UNVERIFIED_MONTHLY_RECEIVING_LIMIT_CENTS)
    }

    pub fn get_receiving_remaining_cents(&self) -> Option<i64> {
        let limit_cents = self.get_receiving_limit_cents()?;

        Some((limit_cents - self.received_this_month_cents).max(0))
    }

    pub fn can_receive(&self, amount_cents: i64) -> bool {
        self.get_receiving_remaining_cents()
            .is_none_or(|remaining_cents| amount_cents <= remaining_cents)
    }

    pub fn require_balance(&self, amount_cents: i64) -> ApiResult<()> {
        require_available(
            ErrorCode::InsufficientFunds,
            amount_cents,
            self.balance_cents,
        )
    }

    pub fn require_daily_allowance(&self, amount_cents: i64) -> ApiResult<()> {
        let remaining_cents = self.get_daily_remaining_cents();

        require_available(ErrorCode::DailyLimitExceeded, amount_cents, remaining_cents)
    }
}

fn require_available(code: ErrorCode, amount_cents: i64, available_cents: i64) -> ApiResult<()> {
    if amount_cents <= available_cents {
        return Ok(());
    }

    let message = format!("{amount_cents} cents exceed the available {available_cents}");

    Err(ApiError::new(code, message).with_details(ErrorDetails {
        available_cents: Some(available_cents),
        ..ErrorDetails::default()
    }))
}

pub(super) async fn list_wallet_states(
    executor: impl PgExecutor<'_>,
    user_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<WalletState>> {
    sqlx::query_file_as!(
        WalletState,
        "src/wallet/list_wallet_states.sql",
        user_ids,
        now
    )
    .fetch_all(executor)
    .await
}

/// Updates the running totals after the transactions were inserted, or after they failed or were
/// reversed. The amounts count in the day and month of each transaction's creation.
pub(super) async fn update_limit_usage(
    connection: &mut PgConnection,
    transaction_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO limit_usage (user_id, kind, period_start, used_cents)
         SELECT user_id, kind::limit_kind, period_start,
             sum(CASE WHEN status IN ('failed', 'reversed') THEN -amount_cents ELSE amount_cents END)
         FROM transactions
         CROSS JOIN LATERAL (
             VALUES (from_user_id, 'daily_sending', get_local_day(created_at)),
                 (to_user_id, 'monthly_receiving', get_local_month(created_at))
         ) usage (user_id, kind, period_start)
         WHERE id = ANY($1) AND user_id IS NOT NULL
             AND type IN ('transfer', 'split_payment', 'withdrawal', 'purchase')
         GROUP BY user_id, kind, period_start
         ON CONFLICT (user_id, kind, period_start) DO UPDATE
         SET used_cents = limit_usage.used_cents + excluded.used_cents",
        transaction_ids,
    )
    .execute(connection)
    .await?;

    Ok(())
}
