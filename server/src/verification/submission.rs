//! A member's side: the state of the latest request, and a new one.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::VerificationChanged;
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::media::{MediaPurpose, attach_media};
use crate::state::AppState;
use crate::users::VerificationStatus;
use crate::users::queries::lock_users;

const RESUBMISSION_DELAY: TimeDelta = TimeDelta::hours(24);

/// The caller's latest request. It never refers to the files.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Verification {
    status: VerificationStatus,
    #[schema(required)]
    submitted_at: Option<DateTime<Utc>>,
    /// Why the request was rejected.
    #[schema(required)]
    reason: Option<String>,
    /// When a new request is accepted after a rejection. Null once that time has passed.
    #[schema(required)]
    resubmission_allowed_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitVerificationRequest {
    /// An upload with the purpose `verification_selfie`.
    selfie_ref: Uuid,
    /// An upload with the purpose `verification_document`.
    residence_document_ref: Uuid,
    /// Another upload with the purpose `verification_document`.
    id_document_ref: Uuid,
}

#[utoipa::path(get, path = "/me/verification", tag = "verification",
    responses((status = 200, body = Verification)))]
pub async fn get_verification(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<Json<Verification>> {
    Ok(Json(
        load_verification(&state.db, caller.user_id, state.now()).await?,
    ))
}

/// Puts a request in the reviewers' queue.
#[utoipa::path(post, path = "/me/verification", tag = "verification",
    responses((status = 201, body = Verification)))]
pub async fn submit_verification(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<SubmitVerificationRequest>,
) -> ApiResult<(StatusCode, Json<Verification>)> {
    if request.id_document_ref == request.residence_document_ref {
        let requirement = "must differ from residenceDocumentRef";
        return Err(ApiError::invalid_field("idDocumentRef", requirement));
    }

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    lock_users(&mut *transaction, &[caller.user_id]).await?;
    let previous = load_verification(&mut *transaction, caller.user_id, now).await?;
    require_submission_allowed(&previous, now)?;

    insert_verification(&mut transaction, caller.user_id, &request, now).await?;
    let verification = load_verification(&mut *transaction, caller.user_id, now).await?;
    transaction.commit().await?;

    state
        .realtime
        .emit_to_users(&[caller.user_id], &VerificationChanged {});

    Ok((StatusCode::CREATED, Json(verification)))
}

fn require_submission_allowed(previous: &Verification, now: DateTime<Utc>) -> ApiResult<()> {
    if matches!(
        previous.status,
        VerificationStatus::Pending | VerificationStatus::Verified
    ) {
        let message = format!("the verification status is {:?}", previous.status);
        return Err(ApiError::new(ErrorCode::VerificationSubmitted, message));
    }

    if let Some(allowed_at) = previous.resubmission_allowed_at {
        let message = format!("a new request is accepted from {allowed_at}");
        return Err(
            ApiError::new(ErrorCode::ResubmissionTooSoon, message).with_retry_at(allowed_at, now)
        );
    }

    Ok(())
}

async fn load_verification(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Verification> {
    let row = sqlx::query!(
        r#"SELECT users.verification_status AS "status: VerificationStatus",
               latest.submitted_at AS "submitted_at?", latest.reason, latest.reviewed_at
           FROM users
           LEFT JOIN verifications latest ON latest.user_id = users.id
           WHERE users.id = $1
           ORDER BY latest.submitted_at DESC
           LIMIT 1"#,
        user_id,
    )
    .fetch_one(executor)
    .await?;

    let resubmission_allowed_at = row
        .reviewed_at
        .map(|reviewed_at| reviewed_at + RESUBMISSION_DELAY)
        .filter(|&allowed_at| row.status == VerificationStatus::Rejected && allowed_at > now);

    Ok(Verification {
        status: row.status,
        submitted_at: row.submitted_at,
        reason: row.reason,
        resubmission_allowed_at,
    })
}

async fn insert_verification(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &SubmitVerificationRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let verification_id = Uuid::new_v4();
    let document_refs = [request.residence_document_ref, request.id_document_ref];
    for (purpose, media_refs) in [
        (MediaPurpose::VerificationSelfie, &[request.selfie_ref][..]),
        (MediaPurpose::VerificationDocument, &document_refs[..]),
    ] {
        attach_media(connection, user_id, purpose, verification_id, media_refs).await?;
    }

    sqlx::query!(
        "WITH account AS (UPDATE users SET verification_status = 'pending' WHERE id = $2)
         INSERT INTO verifications (
             id, user_id, selfie_ref, residence_document_ref, id_document_ref, submitted_at
         )
         VALUES ($1, $2, $3, $4, $5, $6)",
        verification_id,
        user_id,
        request.selfie_ref,
        request.residence_document_ref,
        request.id_document_ref,
        now,
    )
    .execute(connection)
    .await?;

    Ok(())
}
