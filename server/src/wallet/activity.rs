//! Transactions as one of their users sees them.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::payment_methods::PaymentMethodSummary;
use super::transactions::{TransactionStatus, TransactionType};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum TransactionDirection {
    Incoming,
    Outgoing,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "transaction_order")]
pub struct TransactionOrder {
    id: Uuid,
    number: i64,
    store_name: String,
    store_logo_url: String,
    discount_cents: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Transaction {
    id: Uuid,
    #[serde(rename = "type")]
    transaction_type: TransactionType,
    status: TransactionStatus,
    direction: TransactionDirection,
    amount_cents: i64,
    /// A transfer's note, or a split bill's title.
    #[schema(required)]
    note: Option<String>,
    /// The other user of a transfer, a split payment or a sale.
    #[schema(required)]
    counterparty: Option<UserSummary>,
    #[schema(required)]
    payment_method: Option<PaymentMethodSummary>,
    #[schema(required)]
    conversation_id: Option<Uuid>,
    #[schema(required)]
    split_bill_id: Option<Uuid>,
    #[schema(required)]
    order: Option<TransactionOrder>,
    created_at: DateTime<Utc>,
    /// Null while pending.
    #[schema(required)]
    finished_at: Option<DateTime<Utc>>,
}

/// Lists the caller's transactions, newest first.
#[utoipa::path(
    get,
    path = "/wallet/transactions",
    tag = "wallet",
    params(PageQuery),
    responses((status = 200, body = Page<Transaction>))
)]
pub async fn list_transactions(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Transaction>>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!"
           FROM (
               (SELECT id, created_at FROM transactions
                WHERE from_user_id = $1 AND type <> 'sale' AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
               UNION ALL
               (SELECT id, created_at FROM transactions
                WHERE to_user_id = $1 AND type <> 'purchase' AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
           ) activity
           ORDER BY created_at DESC, id DESC
           LIMIT $4"#,
        caller.user_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    let viewer_ids = vec![caller.user_id; ids.len()];
    let transactions = load_transactions(&state.db, &ids, &viewer_ids).await?;

    Ok(Json(Page::from_rows(transactions, &page, |transaction| {
        Cursor {
            timestamp: transaction.created_at,
            id: transaction.id,
        }
    })))
}

#[utoipa::path(
    get,
    path = "/wallet/transactions/{transactionId}",
    tag = "wallet",
    params(("transactionId" = Uuid, Path)),
    responses((status = 200, body = Transaction))
)]
pub async fn get_transaction(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(transaction_id): Path<Uuid>,
) -> ApiResult<Json<Transaction>> {
    Ok(Json(
        load_transaction(&state.db, transaction_id, caller.user_id).await?,
    ))
}

pub(super) async fn load_transaction(
    db: &PgPool,
    transaction_id: Uuid,
    viewer_id: Uuid,
) -> ApiResult<Transaction> {
    load_transactions(db, &[transaction_id], &[viewer_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("transaction"))
}

/// Returns each transaction for the viewer at the same index, omitting any that is not theirs.
pub(super) async fn load_transactions(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
    viewer_ids: &[Uuid],
) -> sqlx::Result<Vec<Transaction>> {
    sqlx::query_file_as!(
        Transaction,
        "src/wallet/load_transactions.sql",
        ids,
        viewer_ids
    )
    .fetch_all(executor)
    .await
}
