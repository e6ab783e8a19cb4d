use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::{get_media_url, get_thumbnail_url};
use crate::pagination::{Cursor, Page, PageQuery};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductPhoto {
    #[serde(rename = "ref")]
    media_ref: Uuid,
    url: String,
    thumbnail_url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub id: Uuid,
    pub store_id: Uuid,
    title: String,
    description: String,
    pub price_cents: i64,
    /// The total of an order of one unit.
    discounted_price_cents: i64,
    pub stock: i32,
    pub is_active: bool,
    /// A service needs no delivery address.
    pub is_service: bool,
    photos: Vec<ProductPhoto>,
    created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, PartialEq)]
pub(super) enum ProductScope {
    Active,
    All,
}

/// Rounds down to the cent.
pub(super) fn calculate_discount_cents(subtotal_cents: i64, discount_percent: i32) -> i64 {
    subtotal_cents * i64::from(discount_percent) / 100
}

/// Returns the products in the order of `ids`, inactive ones and those of hidden stores included.
pub(super) async fn load_products(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Product>> {
    let rows = sqlx::query!(
        "SELECT products.*, discount_percent
         FROM products
         JOIN stores ON stores.id = store_id
         WHERE products.id = ANY($1)
         ORDER BY array_position($1, products.id)",
        ids,
    )
    .fetch_all(executor)
    .await?;

    let products = rows.into_iter().map(|row| Product {
        id: row.id,
        store_id: row.store_id,
        title: row.title,
        description: row.description,
        price_cents: row.price_cents,
        discounted_price_cents: row.price_cents
            - calculate_discount_cents(row.price_cents, row.discount_percent),
        stock: row.stock,
        is_active: row.is_active,
        is_service: row.is_service,
        photos: row.photo_refs.into_iter().map(create_photo).collect(),
        created_at: row.created_at,
    });

    Ok(products.collect())
}

fn create_photo(media_ref: Uuid) -> ProductPhoto {
    ProductPhoto {
        media_ref,
        url: get_media_url(media_ref),
        thumbnail_url: get_thumbnail_url(media_ref),
    }
}

/// Returns a page of a store's products, newest first.
pub(super) async fn list_products(
    db: &PgPool,
    store_id: Uuid,
    scope: ProductScope,
    page: &PageQuery,
) -> sqlx::Result<Page<Product>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM products
         WHERE store_id = $1 AND (is_active OR $2) AND (created_at, id) < ($3, $4)
         ORDER BY created_at DESC, id DESC
         LIMIT $5",
        store_id,
        scope == ProductScope::All,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(db)
    .await?;

    Ok(Page::from_rows(
        load_products(db, &ids).await?,
        page,
        |product| Cursor {
            timestamp: product.created_at,
            id: product.id,
        },
    ))
}

/// Locks a store's products until the transaction ends, in id order to prevent deadlocks.
pub(super) async fn lock_products(
    connection: &mut PgConnection,
    store_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM products WHERE store_id = $1 AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE",
        store_id,
        ids,
    )
    .fetch_all(connection)
    .await?;

    Ok(())
}

/// Whether a user other than the owner may see the product's photos. Those of an inactive product
/// stay on the orders of its buyers.
pub async fn can_view_product(db: &PgPool, user_id: Uuid, product_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM products
               JOIN visible_stores store ON store.id = products.store_id
               WHERE products.id = $2 AND (products.is_active OR EXISTS (
                   SELECT FROM orders
                   JOIN order_items ON order_id = orders.id
                   WHERE buyer_id = $1 AND product_id = $2
               ))
           ) AS "is_visible!""#,
        user_id,
        product_id,
    )
    .fetch_one(db)
    .await
}
