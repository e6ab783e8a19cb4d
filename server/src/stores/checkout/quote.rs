//! The current prices and availability of a cart.

use std::collections::HashSet;
use std::ops::RangeInclusive;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode, ErrorDetails};
use crate::extract::Json;
use crate::state::AppState;
use crate::stores::product::{Product, calculate_discount_cents, load_products};
use crate::stores::store::{Store, load_public_store};
use crate::validation::{check_item_count, check_number_range};

const ITEM_COUNT: RangeInclusive<usize> = 1..=50;
const QUANTITY: RangeInclusive<i32> = 1..=99;

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CartItem {
    pub product_id: Uuid,
    #[schema(minimum = 1, maximum = 99)]
    pub quantity: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuoteRequest {
    store_id: Uuid,
    #[schema(min_items = 1, max_items = 50)]
    items: Vec<CartItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuoteLine {
    product: Product,
    quantity: i32,
    /// Whether the stock covers the quantity.
    is_available: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckoutQuote {
    pub store: Store,
    lines: Vec<QuoteLine>,
    /// The requested products that are inactive or not of this store. They are in no amount.
    missing_product_ids: Vec<Uuid>,
    pub subtotal_cents: i64,
    pub discount_cents: i64,
    pub total_cents: i64,
    /// False if every product is a service.
    pub requires_address: bool,
}

impl CheckoutQuote {
    pub(super) fn require_stock(&self) -> ApiResult<()> {
        let unavailable_lines = self.lines.iter().filter(|line| !line.is_available);
        let mut product_ids: Vec<Uuid> = unavailable_lines.map(|line| line.product.id).collect();
        product_ids.extend(&self.missing_product_ids);
        if product_ids.is_empty() {
            return Ok(());
        }

        let message = "details.productIds are not available in the requested quantity";

        Err(
            ApiError::new(ErrorCode::OutOfStock, message).with_details(ErrorDetails {
                product_ids: Some(product_ids),
                ..ErrorDetails::default()
            }),
        )
    }

    pub(super) fn require_total(&self, expected_total_cents: i64) -> ApiResult<()> {
        if self.total_cents == expected_total_cents {
            return Ok(());
        }

        let message = format!(
            "the total is {} cents, not {expected_total_cents}",
            self.total_cents
        );

        Err(
            ApiError::new(ErrorCode::TotalChanged, message).with_details(ErrorDetails {
                total_cents: Some(self.total_cents),
                ..ErrorDetails::default()
            }),
        )
    }
}

/// Prices a cart. It reserves nothing.
#[utoipa::path(post, path = "/checkout/quote", tag = "stores", responses((status = 200, body = CheckoutQuote)))]
pub async fn get_checkout_quote(
    State(state): State<AppState>,
    _caller: AuthenticatedDevice,
    Json(request): Json<QuoteRequest>,
) -> ApiResult<Json<CheckoutQuote>> {
    check_cart_items(&request.items)?;
    let mut connection = state.db.acquire().await?;

    Ok(Json(
        create_quote(&mut connection, request.store_id, &request.items).await?,
    ))
}

pub(super) fn list_product_ids(items: &[CartItem]) -> Vec<Uuid> {
    items.iter().map(|item| item.product_id).collect()
}

pub(super) fn check_cart_items(items: &[CartItem]) -> ApiResult<()> {
    check_item_count("items", items.len(), ITEM_COUNT)?;
    if HashSet::<Uuid>::from_iter(list_product_ids(items)).len() != items.len() {
        return Err(ApiError::invalid_field(
            "items",
            "must name each product once",
        ));
    }

    items
        .iter()
        .try_for_each(|item| check_number_range("quantity", item.quantity, QUANTITY))
}

pub(super) async fn create_quote(
    connection: &mut PgConnection,
    store_id: Uuid,
    items: &[CartItem],
) -> ApiResult<CheckoutQuote> {
    let store = load_public_store(&mut *connection, store_id).await?;
    let mut products = load_products(connection, &list_product_ids(items)).await?;
    products.retain(|product| product.store_id == store_id && product.is_active);

    let mut lines = Vec::new();
    let mut missing_product_ids = Vec::new();
    for item in items {
        match products
            .iter()
            .position(|product| product.id == item.product_id)
        {
            Some(index) => lines.push(QuoteLine {
                is_available: products[index].stock >= item.quantity,
                product: products.remove(index),
                quantity: item.quantity,
            }),
            None => missing_product_ids.push(item.product_id),
        }
    }

    let subtotal_cents = lines
        .iter()
        .map(|line| line.product.price_cents * i64::from(line.quantity))
        .sum();
    let discount_cents = calculate_discount_cents(subtotal_cents, store.discount_percent);

    Ok(CheckoutQuote {
        requires_address: lines.iter().any(|line| !line.product.is_service),
        total_cents: subtotal_cents - discount_cents,
        store,
        lines,
        missing_product_ids,
        subtotal_cents,
        discount_cents,
    })
}
