//! What members browse: visible stores and their active products.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::product::{Product, ProductScope, list_products, load_products};
use super::store::{
    Store, StoreCategory, StoreRecord, load_public_store, load_store_record, load_store_records,
};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::pagination::{Page, PageQuery};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::validation::parse_optional_text;

const MAX_QUERY_LENGTH: usize = 100;
const SEARCH_LIMIT: RateLimit = RateLimit::per_minute("store_searches", 300);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StoreFilter {
    /// Up to 100 characters. Each word must start a word of the store's name or of an active
    /// product's title. Case and accents are ignored.
    query: Option<String>,
    category: Option<StoreCategory>,
}

#[derive(Serialize, ToSchema)]
pub struct ProductDetail {
    product: Product,
    store: Store,
}

/// Lists approved stores, newest first.
#[utoipa::path(
    get,
    path = "/stores",
    tag = "stores",
    params(StoreFilter, PageQuery),
    responses((status = 200, body = Page<Store>))
)]
pub async fn list_stores(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(filter): Query<StoreFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Store>>> {
    state.rate_limiter.check(SEARCH_LIMIT, caller.user_id)?;
    let query = parse_optional_text("query", filter.query.as_deref(), MAX_QUERY_LENGTH)?;

    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM visible_stores
           WHERE ($1::text IS NULL OR search_terms @@ create_prefix_query($1))
               AND ($2::store_category IS NULL OR category = $2)
               AND (submitted_at, id) < ($3, $4)
           ORDER BY submitted_at DESC, id DESC
           LIMIT $5"#,
        query,
        filter.category as Option<StoreCategory>,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    // Planned for each query: a rare word needs the search index, and a common one the sorted one.
    .persistent(false)
    .fetch_all(&state.db)
    .await?;

    let records = load_store_records(&state.db, &ids).await?;
    let records = Page::from_rows(records, &page, StoreRecord::get_cursor);

    Ok(Json(Page {
        items: records
            .items
            .into_iter()
            .filter_map(StoreRecord::into_public_store)
            .collect(),
        next_cursor: records.next_cursor,
    }))
}

#[utoipa::path(
    get,
    path = "/stores/{storeId}",
    tag = "stores",
    params(("storeId" = Uuid, Path)),
    responses((status = 200, body = Store))
)]
pub async fn get_store(
    State(state): State<AppState>,
    _caller: AuthenticatedDevice,
    Path(store_id): Path<Uuid>,
) -> ApiResult<Json<Store>> {
    Ok(Json(load_public_store(&state.db, store_id).await?))
}

/// Lists a store's active products, newest first.
#[utoipa::path(
    get,
    path = "/stores/{storeId}/products",
    tag = "stores",
    params(("storeId" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<Product>))
)]
pub async fn list_store_products(
    State(state): State<AppState>,
    _caller: AuthenticatedDevice,
    Path(store_id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Product>>> {
    load_public_store(&state.db, store_id).await?;

    Ok(Json(
        list_products(&state.db, store_id, ProductScope::Active, &page).await?,
    ))
}

/// Returns an active product of a visible store, or any product of the caller's own.
#[utoipa::path(
    get,
    path = "/products/{productId}",
    tag = "stores",
    params(("productId" = Uuid, Path)),
    responses((status = 200, body = ProductDetail))
)]
pub async fn get_product(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(product_id): Path<Uuid>,
) -> ApiResult<Json<ProductDetail>> {
    let create_error = || ApiError::not_found("product");
    let product = load_products(&state.db, &[product_id])
        .await?
        .pop()
        .ok_or_else(create_error)?;
    let record = load_store_record(&state.db, product.store_id).await?;

    let store = if record.store.owner.id == caller.user_id {
        record.store
    } else {
        record
            .into_public_store()
            .filter(|_| product.is_active)
            .ok_or_else(create_error)?
    };

    Ok(Json(ProductDetail { product, store }))
}
