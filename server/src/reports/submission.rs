use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ReportReason, ReportTargetType};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::validation::parse_text;

const REPORT_LIMIT: RateLimit = RateLimit::per_hour("create_report", 30);
const DETAILS_LENGTH: RangeInclusive<usize> = 0..=500;
/// No message has more characters than its ciphertext may have bytes.
const MESSAGE_TEXT_LENGTH: RangeInclusive<usize> = 0..=65_536;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateReportRequest {
    target_type: ReportTargetType,
    target_id: Uuid,
    reason: ReportReason,
    /// At most 500 characters.
    #[serde(default)]
    #[schema(required = false)]
    details: String,
    /// The text of a reported message, which the server cannot read. Ignored for other targets.
    #[serde(default)]
    #[schema(required = false)]
    message_text: String,
}

struct ReportTarget {
    author_id: Uuid,
    text: Option<String>,
}

/// Reports something that the caller can see. Repeating an open report changes nothing.
#[utoipa::path(post, path = "/reports", tag = "reports", responses((status = 204)))]
pub async fn create_report(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<CreateReportRequest>,
) -> ApiResult<StatusCode> {
    state.rate_limiter.check(REPORT_LIMIT, caller.user_id)?;
    let details = parse_text("details", &request.details, DETAILS_LENGTH)?;
    let message_text = parse_text("messageText", &request.message_text, MESSAGE_TEXT_LENGTH)?;

    let target = find_visible_target(&state.db, caller.user_id, &request)
        .await?
        .ok_or_else(|| ApiError::not_found("report target"))?;
    if target.author_id == caller.user_id {
        let requirement = "must not be the caller or the caller's content";
        return Err(ApiError::invalid_field("targetId", requirement));
    }
    let content_text = match request.target_type {
        ReportTargetType::Message => Some(message_text),
        _ => target.text,
    };

    sqlx::query!(
        "INSERT INTO reports (
             id, reporter_id, reported_user_id, target_type, target_id, reason, details,
             content_text, created_at
         )
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, nullif($6, ''), nullif($7, ''), $8)
         ON CONFLICT DO NOTHING",
        caller.user_id,
        target.author_id,
        request.target_type as ReportTargetType,
        request.target_id,
        request.reason as ReportReason,
        details,
        content_text,
        state.now(),
    )
    .execute(&state.db)
    .await?;

    Ok(StatusCode::NO_CONTENT)
}

async fn find_visible_target(
    db: &PgPool,
    reporter_id: Uuid,
    request: &CreateReportRequest,
) -> sqlx::Result<Option<ReportTarget>> {
    sqlx::query_as!(
        ReportTarget,
        r#"SELECT id AS "author_id!", NULL AS text
           FROM users
           WHERE $2::report_target_type = 'user' AND id = $3 AND deleted_at IS NULL
           UNION ALL
           SELECT owner_id, caption
           FROM visible_moments
           WHERE $2 = 'moment' AND id = $3 AND viewer_id = $1
           UNION ALL
           SELECT author_id, text
           FROM visible_moment_reactions
           WHERE $2 = 'comment' AND id = $3 AND viewer_id = $1 AND kind = 'comment'
           UNION ALL
           SELECT message.sender_id, NULL
           FROM messages message
           JOIN conversation_members member USING (conversation_id)
           WHERE $2 = 'message' AND message.id = $3 AND member.user_id = $1
               AND message.kind IN ('text', 'media')
               AND is_entry_visible(member.sequence_ranges, message.sequence_number, NULL)"#,
        reporter_id,
        request.target_type as ReportTargetType,
        request.target_id,
    )
    .fetch_optional(db)
    .await
}
