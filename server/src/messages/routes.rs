use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::queries::get_visible_message;
use super::receipts::{MessageReceipt, list_receipts};
use super::types::{Message, MessageChanges, MessagePage, MessageSet};
use super::{deletion, history};
use crate::auth::AuthenticatedDevice;
use crate::conversations::get_membership;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::validation::check_item_count;

const DEFAULT_PAGE_SIZE: u16 = 50;
const MAX_PAGE_SIZE: usize = 100;
const DEFAULT_CHANGE_COUNT: u16 = 100;
const MAX_CHANGE_COUNT: usize = 200;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MessagePageQuery {
    /// Only messages below this sequence number.
    before: Option<i64>,
    /// 1 to 100 messages; 50 by default. Edits and reactions do not count.
    limit: Option<u16>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MessageChangesQuery {
    /// The sequence number that the client has covered.
    after: i64,
    /// 1 to 200 entries; 100 by default.
    limit: Option<u16>,
}

/// Returns a page of the history, starting from its newest end.
#[utoipa::path(
    get, path = "/conversations/{conversationId}/messages", tag = "messages",
    params(("conversationId" = Uuid, Path), MessagePageQuery),
    responses((status = 200, body = MessagePage)),
)]
pub async fn list_messages(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
    Query(query): Query<MessagePageQuery>,
) -> ApiResult<Json<MessagePage>> {
    let limit = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    check_item_count("limit", limit.into(), 1..=MAX_PAGE_SIZE)?;

    Ok(Json(
        history::load_page(&state.db, caller, conversation_id, query.before, limit).await?,
    ))
}

/// Returns the entries that a client has missed.
#[utoipa::path(
    get, path = "/conversations/{conversationId}/changes", tag = "messages",
    params(("conversationId" = Uuid, Path), MessageChangesQuery),
    responses((status = 200, body = MessageChanges)),
)]
pub async fn list_message_changes(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
    Query(query): Query<MessageChangesQuery>,
) -> ApiResult<Json<MessageChanges>> {
    let limit = query.limit.unwrap_or(DEFAULT_CHANGE_COUNT);
    check_item_count("limit", limit.into(), 1..=MAX_CHANGE_COUNT)?;

    Ok(Json(
        history::load_changes(&state.db, caller, conversation_id, query.after, limit).await?,
    ))
}

/// Returns one message with its latest edit and reactions.
#[utoipa::path(
    get, path = "/conversations/{conversationId}/messages/{messageId}", tag = "messages",
    params(("conversationId" = Uuid, Path), ("messageId" = Uuid, Path)),
    responses((status = 200, body = MessageSet)),
)]
pub async fn get_message(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path((conversation_id, message_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<MessageSet>> {
    get_visible_message(&state.db, conversation_id, message_id, caller.user_id).await?;

    Ok(Json(
        history::load_annotated_messages(&state.db, caller, &[message_id]).await?,
    ))
}

/// Deletes the caller's message for everyone, and returns the `deletion` entry.
#[utoipa::path(
    delete, path = "/conversations/{conversationId}/messages/{messageId}", tag = "messages",
    params(("conversationId" = Uuid, Path), ("messageId" = Uuid, Path)),
    responses((status = 200, body = Message)),
)]
pub async fn delete_message(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path((conversation_id, message_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Message>> {
    Ok(Json(
        deletion::delete_own_message(&state, caller, conversation_id, message_id).await?,
    ))
}

/// Lists who has received and read the caller's message.
#[utoipa::path(
    get, path = "/conversations/{conversationId}/messages/{messageId}/receipts", tag = "messages",
    params(("conversationId" = Uuid, Path), ("messageId" = Uuid, Path)),
    responses((status = 200, body = Vec<MessageReceipt>)),
)]
pub async fn list_message_receipts(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path((conversation_id, message_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Vec<MessageReceipt>>> {
    get_membership(&state.db, conversation_id, caller.user_id)
        .await?
        .require_current()?;
    let message =
        get_visible_message(&state.db, conversation_id, message_id, caller.user_id).await?;
    if message.sender_id != caller.user_id {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "only the author may list receipts",
        ));
    }

    Ok(Json(list_receipts(&state.db, &message).await?))
}
