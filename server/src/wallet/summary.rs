use anyhow::Context;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::limits::list_wallet_states;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub enum Currency {
    #[serde(rename = "BRL")]
    BrazilianReal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Wallet {
    /// What the user can spend.
    balance_cents: i64,
    /// The sum of the pending withdrawals.
    held_cents: i64,
    currency: Currency,
    is_verified: bool,
    daily_limit_cents: i64,
    daily_remaining_cents: i64,
    /// Null for a verified user, who has no such limit.
    #[schema(required)]
    monthly_receiving_limit_cents: Option<i64>,
    #[schema(required)]
    monthly_receiving_remaining_cents: Option<i64>,
    /// Whether the receiving limit refused a payment this month, and still applies.
    has_refused_incoming_payment: bool,
}

#[utoipa::path(get, path = "/wallet", tag = "wallet", responses((status = 200, body = Wallet)))]
pub async fn get_wallet(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<Wallet>> {
    let wallet = list_wallet_states(&state.db, &[caller.user_id], state.now())
        .await?
        .pop()
        .context("the caller has no wallets row")?;

    Ok(Json(Wallet {
        balance_cents: wallet.balance_cents,
        held_cents: wallet.held_cents,
        currency: Currency::BrazilianReal,
        is_verified: wallet.is_verified,
        daily_limit_cents: wallet.get_daily_limit_cents(),
        daily_remaining_cents: wallet.get_daily_remaining_cents(),
        monthly_receiving_limit_cents: wallet.get_receiving_limit_cents(),
        monthly_receiving_remaining_cents: wallet.get_receiving_remaining_cents(),
        has_refused_incoming_payment: wallet.was_refused_this_month && !wallet.is_verified,
    }))
}
