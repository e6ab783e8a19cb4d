//! The only way to read a verification's files, and their retention.

use axum::extract::State;
use axum::response::Response;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::media::{MediaPurpose, discard_media, serve_authorized_media};
use crate::review::{ReviewAction, ReviewRecord, Reviewer, record_review};
use crate::state::AppState;

/// Counted from the decision.
const RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum VerificationDocument {
    Selfie,
    Residence,
    Id,
}

/// Returns a photo or a PDF, after recording the view.
#[utoipa::path(
    get,
    path = "/review/verifications/{verificationId}/documents/{document}",
    tag = "review",
    params(("verificationId" = Uuid, Path), ("document" = VerificationDocument, Path)),
    responses((status = 200, content_type = "application/octet-stream"))
)]
pub async fn download_verification_document(
    State(state): State<AppState>,
    reviewer: Reviewer,
    Path((verification_id, document)): Path<(Uuid, VerificationDocument)>,
) -> ApiResult<Response> {
    let verification = sqlx::query!(
        "SELECT user_id, selfie_ref, residence_document_ref, id_document_ref
         FROM verifications
         WHERE id = $1 AND files_deleted_at IS NULL",
        verification_id,
    )
    .fetch_optional(&state.db)
    .await?
    .ok_or_else(|| ApiError::not_found("document"))?;
    reviewer.require_uninvolved(&[verification.user_id])?;

    let (media_ref, action) = match document {
        VerificationDocument::Selfie => (verification.selfie_ref, ReviewAction::SelfieViewed),
        VerificationDocument::Residence => (
            verification.residence_document_ref,
            ReviewAction::ResidenceDocumentViewed,
        ),
        VerificationDocument::Id => (verification.id_document_ref, ReviewAction::IdDocumentViewed),
    };
    let record = ReviewRecord {
        reviewer,
        action,
        item_id: verification_id,
        subject_id: verification.user_id,
        reason: None,
        created_at: state.now(),
    };
    record_review(&state.db, record).await?;

    serve_authorized_media(&state, media_ref).await
}

/// Discards the files of the requests whose retention period has ended.
pub async fn delete_expired_documents(state: AppState) -> anyhow::Result<()> {
    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let verification_ids = sqlx::query_scalar!(
        "UPDATE verifications SET files_deleted_at = $1
         WHERE files_deleted_at IS NULL AND reviewed_at <= $2
         RETURNING id",
        now,
        now - RETENTION_PERIOD,
    )
    .fetch_all(&mut *transaction)
    .await?;

    for purpose in [
        MediaPurpose::VerificationSelfie,
        MediaPurpose::VerificationDocument,
    ] {
        discard_media(&mut *transaction, purpose, &verification_ids, now).await?;
    }

    Ok(transaction.commit().await?)
}
