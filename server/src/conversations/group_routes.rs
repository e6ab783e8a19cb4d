use std::collections::HashSet;

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;
use uuid::Uuid;

use super::groups::{self, GroupChange, MAX_MEMBER_COUNT};
use super::queries::load_conversation;
use super::types::Conversation;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::validation::{check_item_count, parse_single_line};

const MAX_NAME_LENGTH: usize = 60;
const MIN_INITIAL_MEMBER_COUNT: usize = 2;
const MAX_ADDED_MEMBER_COUNT: usize = MAX_MEMBER_COUNT - 1;
const GROUP_CREATION_RATE_LIMIT: RateLimit = RateLimit::per_hour("group_creation", 60);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateGroupRequest {
    /// 1 to 60 characters.
    name: String,
    /// 2 to 255 users other than the caller.
    member_ids: Vec<Uuid>,
    /// An upload with the purpose `group_photo`.
    photo_ref: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateGroupRequest {
    /// 1 to 60 characters.
    name: Option<String>,
    /// An upload with the purpose `group_photo`, or null to remove the photo.
    #[serde(default, deserialize_with = "deserialize_present_field")]
    #[schema(value_type = Option<Uuid>)]
    photo_ref: Option<Option<Uuid>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AddMembersRequest {
    /// 1 to 255 users.
    user_ids: Vec<Uuid>,
}

/// Creates a group whose admin is the caller.
#[utoipa::path(
    post, path = "/conversations/groups", tag = "conversations",
    request_body = CreateGroupRequest,
    responses((status = 201, body = Conversation)),
)]
pub async fn create_group(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<CreateGroupRequest>,
) -> ApiResult<(StatusCode, Json<Conversation>)> {
    let name = parse_group_name(&request.name)?;
    let member_ids = list_distinct_others(request.member_ids, caller.user_id);
    let allowed_counts = MIN_INITIAL_MEMBER_COUNT..=MAX_ADDED_MEMBER_COUNT;
    check_item_count("memberIds", member_ids.len(), allowed_counts)?;
    state
        .rate_limiter
        .check(GROUP_CREATION_RATE_LIMIT, caller.user_id)?;

    let conversation_id = groups::create_group(
        &state,
        caller.user_id,
        &name,
        &member_ids,
        request.photo_ref,
    )
    .await?;
    let conversation = load_conversation(&state.db, caller, conversation_id).await?;

    Ok((StatusCode::CREATED, Json(conversation)))
}

/// Changes the name or the photo. Admins only.
#[utoipa::path(
    patch, path = "/conversations/{conversationId}", tag = "conversations",
    params(("conversationId" = Uuid, Path)),
    request_body = UpdateGroupRequest,
    responses((status = 200, body = Conversation)),
)]
pub async fn update_group(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
    Json(request): Json<UpdateGroupRequest>,
) -> ApiResult<Json<Conversation>> {
    let name = request.name.as_deref().map(parse_group_name).transpose()?;

    let mut change = GroupChange::begin(&state, conversation_id, caller.user_id).await?;
    if let Some(name) = name {
        change.rename(&name).await?;
    }
    if let Some(photo_ref) = request.photo_ref {
        change.change_photo(photo_ref).await?;
    }
    change.commit(&state).await?;

    Ok(Json(
        load_conversation(&state.db, caller, conversation_id).await?,
    ))
}

/// Adds users, who read nothing from before. Admins only.
#[utoipa::path(
    post, path = "/conversations/{conversationId}/members", tag = "conversations",
    params(("conversationId" = Uuid, Path)),
    request_body = AddMembersRequest,
    responses((status = 200, body = Conversation)),
)]
pub async fn add_members(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
    Json(request): Json<AddMembersRequest>,
) -> ApiResult<Json<Conversation>> {
    check_item_count(
        "userIds",
        request.user_ids.len(),
        1..=MAX_ADDED_MEMBER_COUNT,
    )?;

    let mut change = GroupChange::begin(&state, conversation_id, caller.user_id).await?;
    change
        .add_members(list_distinct_others(request.user_ids, caller.user_id))
        .await?;
    change.commit(&state).await?;

    Ok(Json(
        load_conversation(&state.db, caller, conversation_id).await?,
    ))
}

/// Removes a member, which only an admin may do. With the caller's own id, leaves the group.
#[utoipa::path(
    delete, path = "/conversations/{conversationId}/members/{userId}", tag = "conversations",
    params(("conversationId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 200, body = Conversation)),
)]
pub async fn remove_member(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path((conversation_id, user_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Conversation>> {
    let mut change = GroupChange::begin(&state, conversation_id, caller.user_id).await?;
    if user_id == caller.user_id {
        change.leave().await?;
    } else {
        change.remove_member(user_id).await?;
    }
    change.commit(&state).await?;

    Ok(Json(
        load_conversation(&state.db, caller, conversation_id).await?,
    ))
}

/// Makes a member an admin. Admins only.
#[utoipa::path(
    put, path = "/conversations/{conversationId}/admins/{userId}", tag = "conversations",
    params(("conversationId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 200, body = Conversation)),
)]
pub async fn promote_member(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path((conversation_id, user_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Conversation>> {
    let mut change = GroupChange::begin(&state, conversation_id, caller.user_id).await?;
    change.promote_member(user_id).await?;
    change.commit(&state).await?;

    Ok(Json(
        load_conversation(&state.db, caller, conversation_id).await?,
    ))
}

fn parse_group_name(name: &str) -> ApiResult<String> {
    parse_single_line("name", name, 1..=MAX_NAME_LENGTH)
}

fn list_distinct_others(mut user_ids: Vec<Uuid>, caller_id: Uuid) -> Vec<Uuid> {
    let mut seen_ids = HashSet::from([caller_id]);
    user_ids.retain(|&user_id| seen_ids.insert(user_id));

    user_ids
}

/// Distinguishes a null field, `Some(None)`, from an absent one.
fn deserialize_present_field<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<Uuid>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}
