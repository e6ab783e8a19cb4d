//! The public keys that senders wrap for and recipients verify with.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::membership::get_membership;
use crate::auth::AuthenticatedDevice;
use crate::base64_bytes::Base64Bytes;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::state::AppState;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DevicePublicKeys {
    pub id: Uuid,
    pub user_id: Uuid,
    pub encryption_public_key: Base64Bytes,
    pub signing_public_key: Base64Bytes,
}

/// Lists the devices that a message to the conversation must be wrapped for.
#[utoipa::path(
    get, path = "/conversations/{conversationId}/devices", tag = "conversations",
    params(("conversationId" = Uuid, Path)),
    responses((status = 200, body = Vec<DevicePublicKeys>)),
)]
pub async fn list_conversation_devices(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(conversation_id): Path<Uuid>,
) -> ApiResult<Json<Vec<DevicePublicKeys>>> {
    get_membership(&state.db, conversation_id, caller.user_id)
        .await?
        .require_current()?;

    Ok(Json(list_member_devices(&state.db, conversation_id).await?))
}

/// Lists the devices of the conversation's current members.
pub async fn list_member_devices(
    db: &PgPool,
    conversation_id: Uuid,
) -> sqlx::Result<Vec<DevicePublicKeys>> {
    sqlx::query_as!(
        DevicePublicKeys,
        r#"
        SELECT device.id AS "id!", member.user_id,
            device.encryption_public_key AS "encryption_public_key!: Base64Bytes",
            device.signing_public_key AS "signing_public_key!: Base64Bytes"
        FROM conversation_members member
        JOIN recipient_devices device ON device.user_id = member.user_id
        WHERE member.conversation_id = $1 AND member.is_current
        ORDER BY device.id
        "#,
        conversation_id,
    )
    .fetch_all(db)
    .await
}
