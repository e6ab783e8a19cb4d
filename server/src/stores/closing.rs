use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Locks the orders that [`leave_marketplace`] changes. Orders are locked before wallets.
pub async fn lock_buyer_orders(connection: &mut PgConnection, buyer_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM orders WHERE buyer_id = $1 ORDER BY id FOR NO KEY UPDATE",
        buyer_id
    )
    .fetch_all(connection)
    .await?;

    Ok(())
}

/// For account deletion: hides the user's store, and erases its tax ID and the user's delivery
/// addresses. Refuses while the user buys or sells in an unsettled order.
///
/// The caller holds the locks of the user's orders and wallet. The latter keeps a new order from being placed.
pub async fn leave_marketplace(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let unsettled_order_id = sqlx::query_scalar!(
        "SELECT id FROM orders
         WHERE is_unsettled
             AND (buyer_id = $1 OR store_id = (SELECT id FROM stores WHERE owner_id = $1))
         LIMIT 1",
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(id) = unsettled_order_id {
        return Err(ApiError::new(
            ErrorCode::OrderUnsettled,
            format!("order {id} is unsettled"),
        ));
    }

    sqlx::query!(
        "WITH store AS (
             UPDATE stores SET status = 'suspended', status_reason = NULL, tax_id = ''
             WHERE owner_id = $1
         )
         UPDATE orders SET delivery_address = NULL WHERE buyer_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;

    Ok(())
}
