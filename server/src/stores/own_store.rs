//! Registration and settings of the caller's store.

use std::ops::RangeInclusive;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::StoreChanged;
use super::store::{Store, StoreCategory, StoreStatus, get_own_store_id, load_store_record};
use super::tax_id::parse_tax_id;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode, get_violated_constraint};
use crate::extract::Json;
use crate::media::{MediaPurpose, replace_media};
use crate::state::AppState;
use crate::validation::{check_number_range, parse_single_line};

const NAME_LENGTH: RangeInclusive<usize> = 2..=60;
const DISCOUNT_PERCENT: RangeInclusive<i32> = 0..=50;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnStore {
    store: Store,
    logo_ref: Uuid,
    status: StoreStatus,
    /// The reviewer's reason for a rejection or suspension.
    #[schema(required)]
    status_reason: Option<String>,
    /// What buyers have paid for orders that are neither released nor refunded.
    held_cents: i64,
    /// What was released to the owner's wallet in this calendar month.
    paid_this_month_cents: i64,
    orders_to_ship_count: i64,
    /// The refund requests that await the owner's answer.
    refund_request_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegisterStoreRequest {
    #[schema(min_length = 2, max_length = 60)]
    name: String,
    /// A CPF or CNPJ, with or without its mask.
    tax_id: String,
    category: StoreCategory,
    /// A `store_logo` upload, or the current logo.
    logo_ref: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateStoreRequest {
    #[schema(minimum = 0, maximum = 50)]
    discount_percent: Option<i32>,
    category: Option<StoreCategory>,
    logo_ref: Option<Uuid>,
}

#[utoipa::path(get, path = "/me/store", tag = "stores", responses((status = 200, body = OwnStore)))]
pub async fn get_own_store(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<OwnStore>> {
    Ok(Json(load_own_store(&state, caller.user_id).await?))
}

/// Submits a store for review, or replaces a pending or rejected submission.
#[utoipa::path(put, path = "/me/store", tag = "stores", responses((status = 200, body = OwnStore)))]
pub async fn register_store(
    State(state): State<AppState>,
    AuthenticatedDevice { user_id, .. }: AuthenticatedDevice,
    Json(request): Json<RegisterStoreRequest>,
) -> ApiResult<Json<OwnStore>> {
    let name = parse_single_line("name", &request.name, NAME_LENGTH)?;
    let tax_id = parse_tax_id(&request.tax_id)?;

    let mut connection = state.db.begin().await?;
    let store_id = sqlx::query_scalar!(
        "INSERT INTO stores (id, owner_id, name, tax_id, category, logo_ref, submitted_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)
         ON CONFLICT (owner_id) DO UPDATE
         SET name = $2, tax_id = $3, category = $4, logo_ref = $5, submitted_at = $6,
             status = 'pending', status_reason = NULL
         WHERE stores.status IN ('pending', 'rejected')
         RETURNING id",
        user_id,
        name,
        tax_id,
        request.category as StoreCategory,
        request.logo_ref,
        state.now(),
    )
    .fetch_optional(&mut *connection)
    .await
    .map_err(|error| match get_violated_constraint(&error) {
        Some("stores_tax_id_idx") => {
            ApiError::new(ErrorCode::TaxIdTaken, "another store has this taxId")
        }
        _ => error.into(),
    })?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::StoreNotEditable,
            "the store is approved or suspended",
        )
    })?;

    let (purpose, logo_refs) = (MediaPurpose::StoreLogo, [request.logo_ref]);
    replace_media(
        &mut connection,
        user_id,
        purpose,
        store_id,
        &logo_refs,
        state.now(),
    )
    .await?;
    commit_store_change(&state, connection, store_id, user_id).await?;

    Ok(Json(load_own_store(&state, user_id).await?))
}

/// Changes the settings of an approved store. Existing orders keep their discount.
#[utoipa::path(patch, path = "/me/store", tag = "stores", responses((status = 200, body = OwnStore)))]
pub async fn update_own_store(
    State(state): State<AppState>,
    AuthenticatedDevice { user_id, .. }: AuthenticatedDevice,
    Json(request): Json<UpdateStoreRequest>,
) -> ApiResult<Json<OwnStore>> {
    if let Some(discount_percent) = request.discount_percent {
        check_number_range("discountPercent", discount_percent, DISCOUNT_PERCENT)?;
    }

    let mut connection = state.db.begin().await?;
    let store_id = lock_approved_store(&mut connection, user_id).await?;
    if let Some(logo_ref) = request.logo_ref {
        let purpose = MediaPurpose::StoreLogo;
        replace_media(
            &mut connection,
            user_id,
            purpose,
            store_id,
            &[logo_ref],
            state.now(),
        )
        .await?;
    }

    sqlx::query!(
        "UPDATE stores
         SET discount_percent = coalesce($2, discount_percent), category = coalesce($3, category),
             logo_ref = coalesce($4, logo_ref)
         WHERE id = $1",
        store_id,
        request.discount_percent,
        request.category as Option<StoreCategory>,
        request.logo_ref,
    )
    .execute(&mut *connection)
    .await?;
    commit_store_change(&state, connection, store_id, user_id).await?;

    Ok(Json(load_own_store(&state, user_id).await?))
}

/// Locks the owner's store until the transaction ends, and returns its id.
pub(super) async fn lock_approved_store(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT id FROM stores WHERE owner_id = $1 AND status = 'approved' FOR NO KEY UPDATE",
        owner_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::StoreNotApproved,
            "the caller has no approved store",
        )
    })
}

/// Updates what the directory derives from the store, commits, and tells the owner's devices.
pub(super) async fn commit_store_change(
    state: &AppState,
    mut connection: PgTransaction<'_>,
    store_id: Uuid,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM refresh_store_catalog($1)", store_id)
        .execute(&mut *connection)
        .await?;
    connection.commit().await?;
    state.realtime.emit_to_users(&[owner_id], &StoreChanged {});

    Ok(())
}

async fn load_own_store(state: &AppState, owner_id: Uuid) -> ApiResult<OwnStore> {
    let store_id = get_own_store_id(&state.db, owner_id).await?;
    let record = load_store_record(&state.db, store_id).await?;
    let totals = sqlx::query_file!(
        "src/stores/get_store_totals.sql",
        store_id,
        owner_id,
        state.now()
    )
    .fetch_one(&state.db)
    .await?;

    Ok(OwnStore {
        store: record.store,
        logo_ref: record.logo_ref,
        status: record.status,
        status_reason: record.status_reason,
        held_cents: totals.held_cents,
        paid_this_month_cents: totals.paid_this_month_cents,
        orders_to_ship_count: totals.orders_to_ship_count,
        refund_request_count: totals.refund_request_count,
    })
}
