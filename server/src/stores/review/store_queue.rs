use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::push::StorePushJob;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::jobs::enqueue_job;
use crate::media::serve_authorized_media;
use crate::pagination::{Cursor, Page, PageQuery};
use crate::review::{
    ReviewAction, ReviewRecord, Reviewer, create_already_decided_error, parse_reason, record_review,
};
use crate::state::AppState;
use crate::stores::StoreChanged;
use crate::stores::store::{Store, StoreStatus, load_store_record, load_store_records};
use crate::validation::parse_optional_text;

const MAX_QUERY_LENGTH: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewedStore {
    store: Store,
    /// The logo at a URL that accepts a reviewer's session.
    logo_url: String,
    status: StoreStatus,
    #[schema(required)]
    status_reason: Option<String>,
    submitted_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReviewedStoreFilter {
    /// `pending` by default.
    status: Option<StoreStatus>,
    /// As in the directory.
    query: Option<String>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StoreDecision {
    /// Of a pending or suspended store.
    Approve,
    /// Of a pending store.
    Reject,
    /// Of an approved store.
    Suspend,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoreDecisionRequest {
    decision: StoreDecision,
    /// Required unless the decision is `approve`. The owner reads it.
    reason: Option<String>,
    /// That of the submission which the reviewer saw. A newer one gives `already_decided`.
    submitted_at: DateTime<Utc>,
}

/// Lists the stores with one status, oldest first, without the reviewer's own.
#[utoipa::path(
    get,
    path = "/review/stores",
    tag = "review",
    params(ReviewedStoreFilter, PageQuery),
    responses((status = 200, body = Page<ReviewedStore>))
)]
pub async fn list_reviewed_stores(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Query(filter): Query<ReviewedStoreFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ReviewedStore>>> {
    let cursor = page.get_ascending_cursor();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM stores
         WHERE status = $1 AND owner_id <> $2 AND tax_id <> '' AND (submitted_at, id) > ($4, $5)
             AND ($3::text IS NULL OR search_terms @@ (SELECT create_prefix_query($3)))
         ORDER BY submitted_at, id
         LIMIT $6",
        filter.status.unwrap_or(StoreStatus::Pending) as StoreStatus,
        reviewer.user_id,
        parse_optional_text("query", filter.query.as_deref(), MAX_QUERY_LENGTH)?,
        cursor.timestamp,
        cursor.id,
        page.get_fetch_count(),
    )
    .fetch_all(&state.db)
    .await?;

    let records = load_store_records(&state.db, &ids).await?.into_iter();
    let stores = records.map(|record| ReviewedStore {
        logo_url: format!("/review/stores/{}/logo", record.store.id),
        store: record.store,
        status: record.status,
        status_reason: record.status_reason,
        submitted_at: record.submitted_at,
    });

    Ok(Json(Page::from_rows(stores.collect(), &page, |item| {
        Cursor {
            timestamp: item.submitted_at,
            id: item.store.id,
        }
    })))
}

#[utoipa::path(
    get,
    path = "/review/stores/{storeId}/logo",
    tag = "review",
    params(("storeId" = Uuid, Path)),
    responses((status = 200, description = "The image", content_type = "application/octet-stream"))
)]
pub async fn download_reviewed_store_logo(
    State(state): State<AppState>,
    _reviewer: Reviewer,
    Path(store_id): Path<Uuid>,
) -> ApiResult<Response> {
    let record = load_store_record(&state.db, store_id).await?;

    serve_authorized_media(&state, record.logo_ref).await
}

/// Approves, rejects or suspends a store. Its existing orders run to their end.
#[utoipa::path(
    post,
    path = "/review/stores/{storeId}/decision",
    tag = "review",
    params(("storeId" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn decide_store(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Path(store_id): Path<Uuid>,
    Json(request): Json<StoreDecisionRequest>,
) -> ApiResult<StatusCode> {
    use StoreStatus::{Approved, Pending, Rejected, Suspended};

    let (previous_statuses, status, action): (&[StoreStatus], _, _) = match request.decision {
        StoreDecision::Approve => (&[Pending, Suspended], Approved, ReviewAction::StoreApproved),
        StoreDecision::Reject => (&[Pending], Rejected, ReviewAction::StoreRejected),
        StoreDecision::Suspend => (&[Approved], Suspended, ReviewAction::StoreSuspended),
    };
    let reason = match request.decision {
        StoreDecision::Approve => None,
        _ => Some(parse_reason(request.reason.as_deref())?),
    };
    let owner_id = load_store_record(&state.db, store_id).await?.store.owner.id;
    reviewer.require_uninvolved(&[owner_id])?;

    let mut connection = state.db.begin().await?;
    sqlx::query!(
        "UPDATE stores SET status = $2, status_reason = $3
         WHERE id = $1 AND status = ANY($4) AND submitted_at = $5 AND tax_id <> ''
         RETURNING id",
        store_id,
        status as StoreStatus,
        reason,
        previous_statuses as &[StoreStatus],
        request.submitted_at,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(create_already_decided_error)?;

    let record = ReviewRecord {
        reviewer,
        action,
        item_id: store_id,
        subject_id: owner_id,
        reason: reason.as_deref(),
        created_at: state.now(),
    };
    record_review(&mut *connection, record).await?;
    enqueue_job(&mut connection, &StorePushJob { store_id }).await?;
    connection.commit().await?;
    state.realtime.emit_to_users(&[owner_id], &StoreChanged {});

    Ok(StatusCode::NO_CONTENT)
}
