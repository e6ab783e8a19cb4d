//! The part of a deletion that commits at once. `erasure` removes the content afterwards.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::EraseAccountJob;
use crate::auth::AuthenticatedDevice;
use crate::auth::credentials::confirm_password;
use crate::auth::sessions::{SessionEnd, delete_credential_tokens, end_sessions};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::users::retire_username;
use crate::wallet::close_wallet;

#[derive(Deserialize, ToSchema)]
pub struct DeleteAccountRequest {
    password: String,
}

/// Deletes the caller's account. Refused while money remains.
#[utoipa::path(post, path = "/me/deletion", tag = "account", responses((status = 204)))]
pub async fn delete_account(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<DeleteAccountRequest>,
) -> ApiResult<StatusCode> {
    let user_id = caller.user_id;
    let now = state.now();
    let mut transaction = confirm_password(&state, user_id, &request.password).await?;

    close_wallet(&mut transaction, user_id, now).await?;
    let sessions = end_sessions(&mut transaction, user_id, None, SessionEnd::Revocation).await?;
    delete_credential_tokens(&mut transaction, user_id).await?;
    retire_username(&mut transaction, user_id).await?;
    anonymize_user(&mut transaction, user_id, now).await?;
    enqueue_job(&mut transaction, &EraseAccountJob { user_id }).await?;
    transaction.commit().await?;

    sessions.disconnect(&state);

    Ok(StatusCode::NO_CONTENT)
}

/// The row stays, because the ledger and other users' conversations refer to it. The replacements
/// are not valid input, so nobody can sign up or sign in with them.
async fn anonymize_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH unnamed_devices AS (UPDATE devices SET name = '' WHERE user_id = $1),
              removed_role AS (DELETE FROM reviewers WHERE user_id = $1),
              removed_verifications AS (DELETE FROM verifications WHERE user_id = $1)
         UPDATE users
         SET username = 'deleted-' || right(id::text, 12),
             display_name = CASE locale WHEN 'en' THEN 'Deleted account' ELSE 'Conta excluída' END,
             phone = id::text,
             email = id::text,
             password_hash = '',
             avatar_ref = NULL,
             verification_status = 'none',
             deleted_at = $2
         WHERE id = $1",
        user_id,
        now,
    )
    .execute(connection)
    .await?;

    Ok(())
}
