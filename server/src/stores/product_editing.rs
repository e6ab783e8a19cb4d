//! The owner's catalog. A product is never deleted, since orders refer to it; it is made inactive.

use std::collections::HashSet;
use std::ops::RangeInclusive;

use anyhow::Context;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::own_store::{commit_store_change, lock_approved_store};
use super::product::{Product, ProductScope, list_products, load_products};
use super::store::get_own_store_id;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path, Query};
use crate::media::{MediaPurpose, replace_media};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::validation::{check_item_count, check_number_range, parse_single_line, parse_text};
use crate::wallet::parse_amount;

const TITLE_LENGTH: RangeInclusive<usize> = 1..=80;
const DESCRIPTION_LENGTH: RangeInclusive<usize> = 0..=2_000;
const STOCK: RangeInclusive<i32> = 0..=1_000_000;
const PHOTO_COUNT: RangeInclusive<usize> = 1..=6;
const MAX_PRODUCT_COUNT: i64 = 500;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveProductRequest {
    #[schema(min_length = 1, max_length = 80)]
    title: String,
    #[schema(max_length = 2000)]
    description: String,
    #[schema(minimum = 1)]
    price_cents: i64,
    #[schema(minimum = 0, maximum = 1000000)]
    stock: i32,
    /// The stock that the editor showed. If `stock` equals it, the stored stock is kept, so that
    /// an edit does not undo the sales made meanwhile.
    previous_stock: Option<i32>,
    is_active: bool,
    is_service: bool,
    /// In display order: the product's current photos and new `product_photo` uploads.
    #[schema(min_items = 1, max_items = 6)]
    photo_refs: Vec<Uuid>,
}

/// Lists the caller's products, inactive ones included, newest first.
#[utoipa::path(
    get,
    path = "/me/store/products",
    tag = "stores",
    params(PageQuery),
    responses((status = 200, body = Page<Product>))
)]
pub async fn list_own_products(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Product>>> {
    let store_id = get_own_store_id(&state.db, caller.user_id).await?;

    Ok(Json(
        list_products(&state.db, store_id, ProductScope::All, &page).await?,
    ))
}

/// Creates a product with a client-generated id, or replaces it.
#[utoipa::path(
    put,
    path = "/me/store/products/{productId}",
    tag = "stores",
    params(("productId" = Uuid, Path)),
    responses((status = 200, body = Product))
)]
pub async fn save_product(
    State(state): State<AppState>,
    AuthenticatedDevice { user_id, .. }: AuthenticatedDevice,
    Path(product_id): Path<Uuid>,
    Json(request): Json<SaveProductRequest>,
) -> ApiResult<Json<Product>> {
    let request = parse_request(request)?;

    let now = state.now();
    let mut connection = state.db.begin().await?;
    let store_id = lock_approved_store(&mut connection, user_id).await?;
    upsert_product(&mut connection, store_id, product_id, &request, now).await?;
    check_product_count(&mut connection, store_id).await?;

    let purpose = MediaPurpose::ProductPhoto;
    replace_media(
        &mut connection,
        user_id,
        purpose,
        product_id,
        &request.photo_refs,
        now,
    )
    .await?;
    commit_store_change(&state, connection, store_id, user_id).await?;

    let product = load_products(&state.db, &[product_id]).await?.pop();

    Ok(Json(product.context("the saved product has no row")?))
}

fn parse_request(request: SaveProductRequest) -> ApiResult<SaveProductRequest> {
    check_number_range("stock", request.stock, STOCK)?;
    check_item_count("photoRefs", request.photo_refs.len(), PHOTO_COUNT)?;
    if HashSet::<&Uuid>::from_iter(&request.photo_refs).len() != request.photo_refs.len() {
        return Err(ApiError::invalid_field("photoRefs", "must be distinct"));
    }

    Ok(SaveProductRequest {
        title: parse_single_line("title", &request.title, TITLE_LENGTH)?,
        description: parse_text("description", &request.description, DESCRIPTION_LENGTH)?,
        price_cents: parse_amount("priceCents", request.price_cents)?,
        ..request
    })
}

/// Fails with `not_found` if the id is that of another store's product.
async fn upsert_product(
    connection: &mut PgConnection,
    store_id: Uuid,
    product_id: Uuid,
    request: &SaveProductRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO products (
             id, store_id, title, description, price_cents, stock, is_active, is_service,
             photo_refs, created_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO UPDATE
         SET title = $3, description = $4, price_cents = $5, is_active = $7, is_service = $8,
             photo_refs = $9, stock = CASE WHEN $11 THEN products.stock ELSE $6 END
         WHERE products.store_id = $2
         RETURNING id",
        product_id,
        store_id,
        request.title,
        request.description,
        request.price_cents,
        request.stock,
        request.is_active,
        request.is_service,
        &request.photo_refs,
        now,
        request.previous_stock == Some(request.stock),
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("product"))?;

    Ok(())
}

async fn check_product_count(connection: &mut PgConnection, store_id: Uuid) -> ApiResult<()> {
    let product_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM products WHERE store_id = $1"#,
        store_id
    )
    .fetch_one(connection)
    .await?;

    if product_count > MAX_PRODUCT_COUNT {
        let message = format!("a store has at most {MAX_PRODUCT_COUNT} products");
        return Err(ApiError::new(ErrorCode::ProductLimitReached, message));
    }

    Ok(())
}
