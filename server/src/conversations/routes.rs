use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::direct::get_or_create_direct_conversation;
use super::membership::get_membership;
use super::queries::{self, load_conversation};
use super::types::{Conversation, ConversationChanged, ConversationMember};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::pagination::{Cursor, Page, PageQuery};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenDirectConversationRequest {
    user_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetMutedRequest {
    is_muted: bool,
}

/// Lists the conversations that have a message, the most recently active first.
#[utoipa::path(
    get, path = "/conversations", tag = "conversations",
    params(PageQuery),
    responses((status = 200, body = Page<Conversation>)),
)]
pub async fn list_conversations(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Conversation>>> {
    let ids = queries::list_conversation_ids(&state.db, caller.user_id, &page).await?;
    let conversations = queries::load_conversations(&state.db, caller, &ids).await?;

    Ok(Json(Page::from_rows(
        conversations,
        &page,
        |conversation| Cursor {
            timestamp: conversation.last_activity_at,
            id: conversation.id,
        },
    )))
}

/// Returns the direct conversation with a user, and creates it if there is none.
#[utoipa::path(
    post, path = "/conversations/direct", tag = "conversations",
    request_body = OpenDirectConversationRequest,
    responses((status = 200, body = Conversation)),
)]
pub async fn open_direct_conversation(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<OpenDirectConversationRequest>,
) -> ApiResult<Json<Conversation>> {
    let mut transaction = state.db.begin().await?;
    let conversation_id = get_or_create_direct_conversation(
        &mut transaction,
        caller.user_id,
        request.user_id,
        state.now(),
    )
    .await?;
    transaction.commit().await?;

    Ok(Json(
        load_conversation(&state.db, caller, conversation_id).await?,
    ))
}

#[utoipa::path(
    get, path = "/conversations/{conversationId}", tag = "conversations",
    params(("conversationId" = Uuid, Path)),
    responses((status = 200, body = Conversation)),
)]
pub async fn get_conversation(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
) -> ApiResult<Json<Conversation>> {
    Ok(Json(
        load_conversation(&state.db, caller, conversation_id).await?,
    ))
}

/// Turns the caller's push notifications for the conversation off or on.
#[utoipa::path(
    put, path = "/conversations/{conversationId}/mute", tag = "conversations",
    params(("conversationId" = Uuid, Path)),
    request_body = SetMutedRequest,
    responses((status = 200, body = Conversation)),
)]
pub async fn set_conversation_muted(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
    Json(request): Json<SetMutedRequest>,
) -> ApiResult<Json<Conversation>> {
    queries::update_muted(&state.db, conversation_id, caller.user_id, request.is_muted).await?;
    let conversation = load_conversation(&state.db, caller, conversation_id).await?;

    state
        .realtime
        .emit_to_users(&[caller.user_id], &ConversationChanged { conversation_id });

    Ok(Json(conversation))
}

/// Lists the current members: admins first, then by name.
#[utoipa::path(
    get, path = "/conversations/{conversationId}/members", tag = "conversations",
    params(("conversationId" = Uuid, Path)),
    responses((status = 200, body = Vec<ConversationMember>)),
)]
pub async fn list_members(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
) -> ApiResult<Json<Vec<ConversationMember>>> {
    get_membership(&state.db, conversation_id, caller.user_id)
        .await?
        .require_current()?;

    Ok(Json(
        queries::list_members(&state.db, conversation_id).await?,
    ))
}
