use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::{
    CancellationReason, Order, OrderDetails, OrderItem, OrderStatus, OrderStore, RefundRequest,
};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::stores::checkout::DeliveryAddress;
use crate::stores::store::get_own_store_id;
use crate::users::UserSummary;
use crate::wallet::{PaymentMethodSummary, TransactionStatus};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum StoreOrderFilter {
    ToShip,
    Shipped,
    /// Delivered, cancelled or refunded.
    Done,
    /// With a refund request that is not decided.
    RefundRequested,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StoreOrderQuery {
    #[param(inline)]
    filter: Option<StoreOrderFilter>,
}

/// Lists the caller's purchases, newest first.
#[utoipa::path(get, path = "/orders", tag = "stores", params(PageQuery), responses((status = 200, body = Page<Order>)))]
pub async fn list_orders(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Order>>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE buyer_id = $1 AND (created_at, id) < ($2, $3)
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        caller.user_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(
        load_order_page(&state.db, &ids, caller.user_id, &page).await?,
    ))
}

/// Lists the orders of the caller's store, newest first.
#[utoipa::path(
    get,
    path = "/me/store/orders",
    tag = "stores",
    params(StoreOrderQuery, PageQuery),
    responses((status = 200, body = Page<Order>))
)]
pub async fn list_store_orders(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(query): Query<StoreOrderQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Order>>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE store_id = $1 AND (created_at, id) < ($3, $4)
             AND cancellation_reason IS DISTINCT FROM 'payment_declined'
             AND CASE $2::text
                 WHEN 'to_ship' THEN status = 'paid'
                 WHEN 'shipped' THEN status = 'shipped'
                 WHEN 'done' THEN status IN ('delivered', 'cancelled', 'refunded')
                 WHEN 'refund_requested' THEN (
                     SELECT status IN ('requested', 'in_review') FROM refund_requests
                     WHERE order_id = orders.id
                 )
                 ELSE true
             END
         ORDER BY created_at DESC, id DESC
         LIMIT $5",
        get_own_store_id(&state.db, caller.user_id).await?,
        query.filter as Option<StoreOrderFilter>,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    Ok(Json(
        load_order_page(&state.db, &ids, caller.user_id, &page).await?,
    ))
}

#[utoipa::path(
    get,
    path = "/orders/{orderId}",
    tag = "stores",
    params(("orderId" = Uuid, Path)),
    responses((status = 200, body = Order))
)]
pub async fn get_order(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(order_id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    Ok(Json(load_order(&state.db, order_id, caller.user_id).await?))
}

pub async fn load_order(db: &PgPool, order_id: Uuid, user_id: Uuid) -> ApiResult<Order> {
    load_order_details(db, order_id)
        .await?
        .into_order(user_id)
        .ok_or_else(|| ApiError::not_found("order"))
}

async fn load_order_page(
    db: &PgPool,
    ids: &[Uuid],
    user_id: Uuid,
    page: &PageQuery,
) -> sqlx::Result<Page<Order>> {
    let details = list_order_details(db, ids).await?.into_iter();
    let orders = details
        .filter_map(|order| order.into_order(user_id))
        .collect();

    Ok(Page::from_rows(orders, page, |order: &Order| Cursor {
        timestamp: order.details.created_at,
        id: order.details.id,
    }))
}

pub(super) async fn load_order_details(
    executor: impl PgExecutor<'_>,
    order_id: Uuid,
) -> ApiResult<OrderDetails> {
    list_order_details(executor, &[order_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("order"))
}

/// Returns the orders in the order of `ids`, without an access check.
pub async fn list_order_details(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<OrderDetails>> {
    sqlx::query_file_as!(OrderDetails, "src/stores/orders/load_orders.sql", ids)
        .fetch_all(executor)
        .await
}
