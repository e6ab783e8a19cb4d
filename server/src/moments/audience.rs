use std::collections::HashMap;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::moment::{Moment, load_moments};
use super::{MAX_SELECTED_MOMENT_COUNT, VisibilityChange, VisibilityScope};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::state::AppState;
use crate::validation::check_item_count;

const MAX_EXCEPT_USER_COUNT: usize = 1_000;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moment_audience", rename_all = "snake_case")]
pub enum Audience {
    Friends,
    Close,
    Except,
    OnlyMe,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AudienceSelection {
    pub audience: Audience,
    /// At least one id for the audience `except`. Ignored for the others.
    #[serde(default)]
    #[schema(max_items = 1000)]
    pub except_user_ids: Vec<Uuid>,
}

impl AudienceSelection {
    /// Validates the except list and gives it one form, so that equal audiences compare equal.
    pub fn normalize(mut self) -> ApiResult<Self> {
        if self.audience == Audience::Except {
            check_item_count(
                "exceptUserIds",
                self.except_user_ids.len(),
                1..=MAX_EXCEPT_USER_COUNT,
            )?;
            self.except_user_ids.sort_unstable();
            self.except_user_ids.dedup();
        } else {
            self.except_user_ids.clear();
        }

        Ok(self)
    }
}

/// A Moment's audience, which only its owner receives.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentSharing {
    audience: Audience,
    except_user_ids: Vec<Uuid>,
    /// Increases with each audience update, which must send the version that it replaces.
    version: i32,
    /// The number of friends who see the Moment now.
    viewer_count: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct MomentVersion {
    id: Uuid,
    version: i32,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateAudienceRequest {
    #[schema(min_items = 1, max_items = 100)]
    moments: Vec<MomentVersion>,
    #[serde(flatten)]
    selection: AudienceSelection,
}

/// Gives one or several of the caller's Moments a new audience. Either all change or none does.
#[utoipa::path(
    put,
    path = "/moments/audience",
    tag = "moments",
    responses((status = 200, body = Vec<Moment>))
)]
pub async fn update_moment_audience(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<UpdateAudienceRequest>,
) -> ApiResult<Json<Vec<Moment>>> {
    check_item_count(
        "moments",
        request.moments.len(),
        1..=MAX_SELECTED_MOMENT_COUNT,
    )?;
    let selection = request.selection.normalize()?;
    let moment_ids: Vec<Uuid> = request.moments.iter().map(|moment| moment.id).collect();

    let scope = VisibilityScope::Moments(&moment_ids);
    let mut change = VisibilityChange::begin(&state, caller.user_id, scope).await?;
    let replaced_versions = sqlx::query_as!(
        MomentVersion,
        r#"UPDATE moments
           SET audience = $3, except_user_ids = $4, audience_version = audience_version + 1
           WHERE owner_id = $1 AND id = ANY($2)
           RETURNING id, audience_version - 1 AS "version!""#,
        caller.user_id,
        &moment_ids,
        selection.audience as Audience,
        &selection.except_user_ids,
    )
    .fetch_all(&mut *change.transaction)
    .await?;
    check_versions(&request.moments, &replaced_versions)?;
    change.commit(&state).await?;

    Ok(Json(
        load_moments(&state.db, caller.user_id, &moment_ids).await?,
    ))
}

fn check_versions(expected: &[MomentVersion], actual: &[MomentVersion]) -> ApiResult<()> {
    for &MomentVersion { id, version } in expected {
        let Some(moment) = actual.iter().find(|moment| moment.id == id) else {
            return Err(ApiError::not_found("Moment"));
        };
        if moment.version != version {
            let message = format!(
                "Moment {id} has audience version {}, not {version}",
                moment.version
            );
            return Err(ApiError::new(ErrorCode::AudienceVersionConflict, message));
        }
    }

    Ok(())
}

/// Returns the audiences of those of `moment_ids` that belong to `owner_id`.
pub(super) async fn list_sharing(
    connection: &mut PgConnection,
    owner_id: Uuid,
    moment_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, MomentSharing>> {
    // Grouping counts the members of each distinct audience once, not once per Moment.
    let rows = sqlx::query!(
        r#"SELECT audience AS "audience: Audience", except_user_ids,
               array_agg(id) AS "moment_ids!", array_agg(audience_version) AS "versions!",
               (SELECT count(*) FROM list_audience_members($1, audience, except_user_ids)) AS "viewer_count!"
           FROM moments
           WHERE owner_id = $1 AND id = ANY($2)
           GROUP BY audience, except_user_ids"#,
        owner_id,
        moment_ids,
    )
    .fetch_all(connection)
    .await?;

    let mut sharing_by_moment = HashMap::new();
    for row in rows {
        for (moment_id, version) in row.moment_ids.into_iter().zip(row.versions) {
            let sharing = MomentSharing {
                audience: row.audience,
                except_user_ids: row.except_user_ids.clone(),
                version,
                viewer_count: row.viewer_count,
            };
            sharing_by_moment.insert(moment_id, sharing);
        }
    }

    Ok(sharing_by_moment)
}
