//! Balances on a double-entry ledger, transfers, payment methods and split bills.
//!
//! Lock order: an order or a split bill, wallets, products, conversations; by id within each.

mod activity;
mod closing;
mod funding;
mod gateway;
mod idempotency;
mod ledger;
mod limits;
mod locked_wallets;
mod payment_methods;
mod push;
mod reconciliation;
mod splits;
mod summary;
mod transactions;
mod transfers;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use closing::close_wallet;
pub use gateway::{GatewayOutcome, submit_transaction};
pub use idempotency::IdempotentRequest;
pub use ledger::{LedgerAccount, open_escrow_account};
pub use limits::parse_amount;
pub use locked_wallets::{LockedWallets, lock_wallets};
pub use payment_methods::{PaymentMethodSummary, PaymentMethodType, require_payment_method};
pub use push::TransactionPushJob;
pub use reconciliation::reconcile_transactions;
pub use splits::{SharePushJob, SplitBillChanged};
pub use transactions::{
    NewTransaction, TransactionStatus, TransactionType, finish_transaction, insert_transactions,
    reverse_transaction,
};
pub use transfers::TransferBatcher;

use crate::rate_limit::RateLimit;
use crate::realtime::ServerEvent;
use crate::state::AppState;

/// Shared by every route that moves or requests money.
pub const MONEY_REQUEST_LIMIT: RateLimit = RateLimit::per_minute("money_requests", 60);

/// The recipient's balance, limits, transactions or payment methods changed.
#[derive(Serialize, ToSchema)]
pub struct WalletChanged {}

impl ServerEvent for WalletChanged {
    const NAME: &str = "wallet:changed";
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(summary::get_wallet))
        .routes(routes!(activity::list_transactions))
        .routes(routes!(activity::get_transaction))
        .routes(routes!(transfers::get_transfer_recipient))
        .routes(routes!(transfers::create_transfer))
        .routes(routes!(funding::create_topup))
        .routes(routes!(funding::create_withdrawal))
        .merge(payment_methods::create_router())
        .merge(splits::create_router())
}
