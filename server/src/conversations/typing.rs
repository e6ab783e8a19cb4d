//! Typing indicators, which are relayed and never stored.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::direct::require_peer_not_blocked;
use super::membership::get_membership;
use super::queries::list_member_ids;
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::rate_limit::RateLimit;
use crate::realtime::ServerEvent;
use crate::state::AppState;

const TYPING_RATE_LIMIT: RateLimit = RateLimit::per_minute("typing", 60);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TypingRequest {
    conversation_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserTyping {
    conversation_id: Uuid,
    user_id: Uuid,
}

impl ServerEvent for UserTyping {
    const NAME: &str = "conversation:typing";
}

/// Handles `conversation:typing`.
pub async fn relay_typing(
    state: AppState,
    caller: AuthenticatedDevice,
    TypingRequest { conversation_id }: TypingRequest,
) -> ApiResult<()> {
    let user_id = caller.user_id;
    state.rate_limiter.check(TYPING_RATE_LIMIT, user_id)?;

    let membership = get_membership(&state.db, conversation_id, user_id)
        .await?
        .require_current()?;
    require_peer_not_blocked(&state.db, &membership, user_id).await?;

    let mut recipient_ids = list_member_ids(&state.db, conversation_id).await?;
    recipient_ids.retain(|&member_id| member_id != user_id);
    state.realtime.emit_to_users(
        &recipient_ids,
        &UserTyping {
            conversation_id,
            user_id,
        },
    );

    Ok(())
}
