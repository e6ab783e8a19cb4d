//! A store, and who may see it.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::tax_id::mask_tax_id;
use crate::error::{ApiError, ApiResult};
use crate::pagination::Cursor;
use crate::users::UserSummary;

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "store_category", rename_all = "snake_case")]
pub enum StoreCategory {
    Food,
    Home,
    Fashion,
    Beauty,
    Electronics,
    Services,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "store_status", rename_all = "snake_case")]
pub enum StoreStatus {
    Pending,
    Approved,
    Rejected,
    Suspended,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "store_summary")]
pub struct Store {
    pub id: Uuid,
    pub name: String,
    category: StoreCategory,
    /// Without punctuation. Only the owner and reviewers get a whole CPF; others get `***982247**`.
    tax_id: String,
    logo_url: String,
    /// A photo of the oldest active product.
    #[schema(required)]
    cover_url: Option<String>,
    pub discount_percent: i32,
    /// The number of active products.
    product_count: i64,
    pub owner: UserSummary,
}

/// A store with what only its owner and reviewers may know.
pub(super) struct StoreRecord {
    pub store: Store,
    pub logo_ref: Uuid,
    pub status: StoreStatus,
    pub status_reason: Option<String>,
    pub submitted_at: DateTime<Utc>,
    pub is_visible: bool,
}

impl StoreRecord {
    pub fn get_cursor(&self) -> Cursor {
        Cursor {
            timestamp: self.submitted_at,
            id: self.store.id,
        }
    }

    /// Returns what members see, or `None` if the store is hidden from them.
    pub fn into_public_store(self) -> Option<Store> {
        self.is_visible.then(|| Store {
            tax_id: mask_tax_id(&self.store.tax_id),
            ..self.store
        })
    }
}

/// Returns the stores in the order of `ids`, whatever their status.
pub(super) async fn load_store_records(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<StoreRecord>> {
    sqlx::query_as!(
        StoreRecord,
        r#"SELECT ROW(
                   store.id, name, category, tax_id, '/media/' || logo_ref, '/media/' || cover_ref,
                   discount_percent, product_count, to_user_summary(owner)
               )::store_summary AS "store!: Store",
               logo_ref, status AS "status: StoreStatus", status_reason, submitted_at,
               EXISTS (SELECT FROM visible_stores WHERE id = store.id) AS "is_visible!"
           FROM stores store
           JOIN users owner ON owner.id = owner_id
           WHERE store.id = ANY($1)
           ORDER BY array_position($1, store.id)"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn load_store_record(
    executor: impl PgExecutor<'_>,
    store_id: Uuid,
) -> ApiResult<StoreRecord> {
    load_store_records(executor, &[store_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("store"))
}

pub(super) async fn load_public_store(
    executor: impl PgExecutor<'_>,
    store_id: Uuid,
) -> ApiResult<Store> {
    load_store_record(executor, store_id)
        .await?
        .into_public_store()
        .ok_or_else(|| ApiError::not_found("store"))
}

pub(super) async fn get_own_store_id(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!("SELECT id FROM stores WHERE owner_id = $1", owner_id)
        .fetch_optional(executor)
        .await?
        .ok_or_else(|| ApiError::not_found("store"))
}

/// Whether members may see the store, and so its logo.
pub async fn can_view_store(db: &PgPool, store_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM visible_stores WHERE id = $1) AS "is_visible!""#,
        store_id
    )
    .fetch_one(db)
    .await
}
