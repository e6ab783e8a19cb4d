use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::audience::{Audience, AudienceSelection};
use super::{VisibilityChange, VisibilityScope};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;
use crate::users::UserSummary;
use crate::users::queries::list_user_summaries;
use crate::validation::check_item_count;

const MAX_HIDDEN_USER_COUNT: usize = 1_000;

/// The widest audience that any of a user's Moments can have.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moment_privacy", rename_all = "snake_case")]
pub enum MomentPrivacy {
    Friends,
    Close,
    OnlyMe,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentSettings {
    privacy: MomentPrivacy,
    /// The "Hide from" list.
    hidden_users: Vec<UserSummary>,
    /// The audience that the caller last published with.
    last_audience: Audience,
    last_except_users: Vec<UserSummary>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentSettingsUpdate {
    privacy: Option<MomentPrivacy>,
    /// Replaces the "Hide from" list.
    #[schema(max_items = 1000)]
    hidden_user_ids: Option<Vec<Uuid>>,
}

#[utoipa::path(
    get,
    path = "/me/moment-settings",
    tag = "moments",
    responses((status = 200, body = MomentSettings))
)]
pub async fn get_moment_settings(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<MomentSettings>> {
    Ok(Json(load_settings(&state.db, caller.user_id).await?))
}

/// Changes the Privacy setting, which applies to past Moments too.
#[utoipa::path(
    patch,
    path = "/me/moment-settings",
    tag = "moments",
    responses((status = 200, body = MomentSettings))
)]
pub async fn update_moment_settings(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(update): Json<MomentSettingsUpdate>,
) -> ApiResult<Json<MomentSettings>> {
    let hidden_user_count = update.hidden_user_ids.as_ref().map_or(0, Vec::len);
    check_item_count(
        "hiddenUserIds",
        hidden_user_count,
        0..=MAX_HIDDEN_USER_COUNT,
    )?;

    let mut change =
        VisibilityChange::begin(&state, caller.user_id, VisibilityScope::AllMoments).await?;
    sqlx::query!(
        "INSERT INTO moment_settings (user_id) VALUES ($1) ON CONFLICT DO NOTHING",
        caller.user_id
    )
    .execute(&mut *change.transaction)
    .await?;
    sqlx::query!(
        "UPDATE moment_settings
         SET privacy = coalesce($2, privacy), hidden_user_ids = coalesce($3, hidden_user_ids)
         WHERE user_id = $1",
        caller.user_id,
        update.privacy as Option<MomentPrivacy>,
        update.hidden_user_ids.as_deref(),
    )
    .execute(&mut *change.transaction)
    .await?;
    change.commit(&state).await?;

    Ok(Json(load_settings(&state.db, caller.user_id).await?))
}

pub(super) async fn save_last_audience(
    connection: &mut PgConnection,
    user_id: Uuid,
    selection: &AudienceSelection,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO moment_settings (user_id, last_audience, last_except_user_ids) VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE SET last_audience = $2, last_except_user_ids = $3",
        user_id,
        selection.audience as Audience,
        &selection.except_user_ids,
    )
    .execute(connection)
    .await?;

    Ok(())
}

async fn load_settings(db: &PgPool, user_id: Uuid) -> ApiResult<MomentSettings> {
    let row = sqlx::query!(
        r#"SELECT coalesce(privacy, 'friends') AS "privacy!: MomentPrivacy",
               coalesce(hidden_user_ids, '{}') AS "hidden_user_ids!",
               coalesce(last_audience, 'friends') AS "last_audience!: Audience",
               coalesce(last_except_user_ids, '{}') AS "last_except_user_ids!"
           FROM users
           LEFT JOIN moment_settings ON user_id = users.id
           WHERE users.id = $1"#,
        user_id,
    )
    .fetch_one(db)
    .await?;

    Ok(MomentSettings {
        privacy: row.privacy,
        hidden_users: list_user_summaries(db, &row.hidden_user_ids).await?,
        last_audience: row.last_audience,
        last_except_users: list_user_summaries(db, &row.last_except_user_ids).await?,
    })
}
