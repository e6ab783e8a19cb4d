use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;
use crate::users::UserSummary;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "split_bill_state", rename_all = "snake_case")]
pub enum SplitBillState {
    Open,
    Settled,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "split_share_status", rename_all = "snake_case")]
pub enum SplitShareStatus {
    Open,
    Paid,
    Declined,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "split_share")]
pub struct SplitShare {
    pub user: UserSummary,
    pub amount_cents: i64,
    pub status: SplitShareStatus,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SplitBill {
    pub id: Uuid,
    pub creator: UserSummary,
    #[schema(required)]
    pub title: Option<String>,
    total_cents: i64,
    /// The sum of the paid shares, the creator's included.
    paid_cents: i64,
    pub state: SplitBillState,
    /// The group in which the bill was created.
    #[schema(required)]
    pub conversation_id: Option<Uuid>,
    /// The creator's share is the first, and counts as paid.
    pub shares: Vec<SplitShare>,
    created_at: DateTime<Utc>,
    /// The participants, and the group members who can read the bill's card.
    #[serde(skip)]
    pub viewer_ids: Vec<Uuid>,
}

/// Lists the bills in which the caller has a share, newest first.
#[utoipa::path(
    get,
    path = "/split-bills",
    tag = "wallet",
    params(PageQuery),
    responses((status = 200, body = Page<SplitBill>))
)]
pub async fn list_split_bills(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<SplitBill>>> {
    let ids = sqlx::query_scalar!(
        "SELECT split_bill_id FROM split_shares
         WHERE user_id = $1 AND (created_at, split_bill_id) < ($2, $3)
         ORDER BY created_at DESC, split_bill_id DESC
         LIMIT $4",
        caller.user_id,
        page.cursor.timestamp,
        page.cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;
    let bills = load_split_bills(&state.db, &ids).await?;

    Ok(Json(Page::from_rows(bills, &page, |bill| Cursor {
        timestamp: bill.created_at,
        id: bill.id,
    })))
}

#[utoipa::path(
    get,
    path = "/split-bills/{splitBillId}",
    tag = "wallet",
    params(("splitBillId" = Uuid, Path)),
    responses((status = 200, body = SplitBill))
)]
pub async fn get_split_bill(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(split_bill_id): Path<Uuid>,
) -> ApiResult<Json<SplitBill>> {
    Ok(Json(
        load_split_bill(&state.db, split_bill_id, caller.user_id).await?,
    ))
}

pub(super) async fn load_split_bill(
    executor: impl PgExecutor<'_>,
    split_bill_id: Uuid,
    viewer_id: Uuid,
) -> ApiResult<SplitBill> {
    load_split_bills(executor, &[split_bill_id])
        .await?
        .pop()
        .filter(|bill| bill.viewer_ids.contains(&viewer_id))
        .ok_or_else(|| ApiError::not_found("split bill"))
}

async fn load_split_bills(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<SplitBill>> {
    sqlx::query_file_as!(SplitBill, "src/wallet/splits/load_split_bills.sql", ids)
        .fetch_all(executor)
        .await
}
