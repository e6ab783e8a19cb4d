//! A user's presence, which only friends see, and only if the user allows it.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::devices::queries::list_active_device_ids;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::realtime::ServerEvent;
use crate::state::AppState;

/// A hidden presence is offline, with no time.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Presence {
    user_id: Uuid,
    is_online: bool,
    #[schema(required)]
    last_seen_at: Option<DateTime<Utc>>,
}

impl ServerEvent for Presence {
    const NAME: &str = "presence:changed";
}

impl Presence {
    fn create_hidden(user_id: Uuid) -> Self {
        Self {
            user_id,
            is_online: false,
            last_seen_at: None,
        }
    }
}

#[utoipa::path(
    get, path = "/users/{userId}/presence", tag = "presence",
    params(("userId" = Uuid, Path)),
    responses((status = 200, body = Presence)),
)]
pub async fn get_presence(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<Presence>> {
    // A block deletes the friendship.
    let is_friend = sqlx::query_scalar!(
        r#"SELECT are_friends($1, $2) AS "is_friend!""#,
        user_id,
        caller.user_id
    )
    .fetch_one(&state.db)
    .await?;
    let presence = if is_friend {
        find_shared_presence(&state, user_id).await?
    } else {
        None
    };

    Ok(Json(
        presence.unwrap_or_else(|| Presence::create_hidden(user_id)),
    ))
}

/// Tells the user's friends that a socket has opened or closed. If the presence is hidden, nothing
/// is emitted: the timing of an event would reveal it.
pub async fn emit_connection_change(
    state: AppState,
    device: AuthenticatedDevice,
) -> anyhow::Result<()> {
    let friend_ids = list_friend_ids(&state.db, device.user_id).await?;
    if friend_ids.is_empty() {
        return Ok(());
    }

    if let Some(mut presence) = find_shared_presence(&state, device.user_id).await? {
        // The device's `last_seen_at` is being written concurrently.
        presence.last_seen_at = Some(state.now());
        state.realtime.emit_to_users(&friend_ids, &presence);
    }

    Ok(())
}

/// Shows or hides the presence on the friends' open screens.
pub async fn emit_visibility_change(state: &AppState, user_id: Uuid) -> sqlx::Result<()> {
    let friend_ids = list_friend_ids(&state.db, user_id).await?;
    let presence = find_shared_presence(state, user_id).await?;

    let event = presence.unwrap_or_else(|| Presence::create_hidden(user_id));
    state.realtime.emit_to_users(&friend_ids, &event);

    Ok(())
}

/// Returns `None` if the user hides it from everyone.
async fn find_shared_presence(state: &AppState, user_id: Uuid) -> sqlx::Result<Option<Presence>> {
    let last_seen_at = sqlx::query_scalar!(
        r#"
        SELECT max(device.last_seen_at)
        FROM users
        JOIN devices device ON device.user_id = users.id
        WHERE users.id = $1 AND users.last_seen_visibility = 'friends'
        "#,
        user_id,
    )
    .fetch_one(&state.db)
    .await?;
    if last_seen_at.is_none() {
        return Ok(None);
    }

    let device_ids = list_active_device_ids(&state.db, &[user_id]).await?;
    let is_online = !state
        .realtime
        .list_connected_devices(&device_ids)
        .await
        .is_empty();

    Ok(Some(Presence {
        user_id,
        is_online,
        last_seen_at,
    }))
}

async fn list_friend_ids(db: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT friend_id FROM friendships WHERE user_id = $1",
        user_id
    )
    .fetch_all(db)
    .await
}
