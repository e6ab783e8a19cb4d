use anyhow::Context;
use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::bank_account::{BankAccountDetails, parse_bank_account};
use super::card::{CardDetails, parse_card};
use super::queries::{insert_method, list_methods};
use super::{NewPaymentMethod, PaymentMethod};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::providers::TokenizationOutcome;
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::wallet::WalletChanged;
use crate::wallet::locked_wallets::lock_wallets;

const MAX_METHOD_COUNT: usize = 10;
/// Keeps an account from being used to test card numbers.
const TOKENIZATION_LIMIT: RateLimit = RateLimit::per_hour("payment_method_tokenizations", 20);

/// Spaces, dots and dashes in the numbers are ignored.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum AddPaymentMethodRequest {
    Card(CardDetails),
    BankAccount(BankAccountDetails),
}

/// Lists the caller's methods, the default first.
#[utoipa::path(
    get,
    path = "/wallet/payment-methods",
    tag = "wallet",
    responses((status = 200, body = Vec<PaymentMethod>))
)]
pub async fn list_payment_methods(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    Ok(Json(list_methods(&state.db, caller.user_id).await?))
}

/// Adds a card or bank account. Adding it again returns the existing method.
#[utoipa::path(
    post,
    path = "/wallet/payment-methods",
    tag = "wallet",
    responses((status = 201, body = PaymentMethod))
)]
pub async fn add_payment_method(
    State(state): State<AppState>,
    AuthenticatedDevice { user_id, .. }: AuthenticatedDevice,
    Json(request): Json<AddPaymentMethodRequest>,
) -> ApiResult<(StatusCode, Json<PaymentMethod>)> {
    let now = state.now();
    let new_method = match &request {
        AddPaymentMethodRequest::Card(card) => parse_card(card, now)?,
        AddPaymentMethodRequest::BankAccount(account) => parse_bank_account(account)?,
    };
    let provider_ref = tokenize_method(&state, user_id, &new_method).await?;

    let mut connection = state.db.begin().await?;
    lock_wallets(&mut connection, &[user_id]).await?;
    let id = insert_method(&mut connection, user_id, &new_method, &provider_ref, now).await?;
    let methods = list_methods(&mut *connection, user_id).await?;
    if methods.len() > MAX_METHOD_COUNT {
        let message = format!("a wallet has at most {MAX_METHOD_COUNT} payment methods");
        return Err(ApiError::new(ErrorCode::PaymentMethodLimitReached, message));
    }
    connection.commit().await?;
    state.realtime.emit_to_users(&[user_id], &WalletChanged {});

    let method = methods
        .into_iter()
        .find(|method| method.id == id)
        .context("the inserted payment method is not listed")?;

    Ok((StatusCode::CREATED, Json(method)))
}

async fn tokenize_method(
    state: &AppState,
    user_id: Uuid,
    method: &NewPaymentMethod,
) -> ApiResult<String> {
    state.rate_limiter.check(TOKENIZATION_LIMIT, user_id)?;

    let gateway = &state.providers.payment;
    match gateway
        .tokenize_payment_method(user_id, &method.instrument)
        .await
    {
        Ok(TokenizationOutcome::Approved { provider_ref }) => Ok(provider_ref),
        Ok(TokenizationOutcome::Declined) => Err(ApiError::new(
            ErrorCode::PaymentMethodDeclined,
            "the gateway declined the payment method",
        )),
        Err(error) => {
            tracing::warn!("tokenization failed: {error:#}");
            Err(ApiError::new(
                ErrorCode::GatewayUnavailable,
                "the gateway did not answer",
            ))
        }
    }
}

/// Makes a method the default, and returns the new list.
#[utoipa::path(
    put,
    path = "/wallet/payment-methods/{paymentMethodId}/default",
    tag = "wallet",
    params(("paymentMethodId" = Uuid, Path)),
    responses((status = 200, body = Vec<PaymentMethod>))
)]
pub async fn set_default_payment_method(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(method_id): Path<Uuid>,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    let update = sqlx::query!(
        "UPDATE payment_methods SET made_default_at = $3
         WHERE id = $1 AND user_id = $2 AND removed_at IS NULL",
        method_id,
        caller.user_id,
        state.now(),
    )
    .execute(&state.db)
    .await?;

    announce_update(&state, caller.user_id, update.rows_affected()).await
}

/// Removes a method, and returns the new list. Refunds of earlier purchases still reach it.
#[utoipa::path(
    delete,
    path = "/wallet/payment-methods/{paymentMethodId}",
    tag = "wallet",
    params(("paymentMethodId" = Uuid, Path)),
    responses((status = 200, body = Vec<PaymentMethod>))
)]
pub async fn remove_payment_method(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(method_id): Path<Uuid>,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    let update = sqlx::query!(
        "UPDATE payment_methods SET removed_at = coalesce(removed_at, $3)
         WHERE id = $1 AND user_id = $2",
        method_id,
        caller.user_id,
        state.now(),
    )
    .execute(&state.db)
    .await?;

    announce_update(&state, caller.user_id, update.rows_affected()).await
}

async fn announce_update(
    state: &AppState,
    user_id: Uuid,
    updated_row_count: u64,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    if updated_row_count == 0 {
        return Err(ApiError::not_found("payment method"));
    }

    state.realtime.emit_to_users(&[user_id], &WalletChanged {});

    Ok(Json(list_methods(&state.db, user_id).await?))
}
