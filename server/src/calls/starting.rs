//! Creates a call and decides who is rung.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::push::CallPushJob;
use super::types::InvitationStatus;
use crate::error::ApiResult;
use crate::jobs::enqueue_job;
use crate::messages::{MessageReference, ServerEntry, StoredEntry, insert_server_entry};

/// Inserts a ringing call with no participant, and its chat entry. The caller holds the
/// conversation's lock.
pub async fn insert_call(
    transaction: &mut PgConnection,
    conversation_id: Uuid,
    caller_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<(Uuid, StoredEntry)> {
    let call_id = Uuid::now_v7();

    let user_ids = sqlx::query_scalar!(
        "WITH call AS (
             INSERT INTO calls (id, conversation_id, started_by, started_at) VALUES ($1, $2, $3, $4)
         )
         INSERT INTO call_invitations (call_id, user_id, started_at, status)
         SELECT $1, member.user_id, $4, CASE
             WHEN is_blocked_between(member.user_id, $3) THEN 'missed'
             WHEN participant.id IS NOT NULL THEN 'busy'
             ELSE 'ringing'
         END::invitation_status
         FROM conversation_members member
         LEFT JOIN call_participants participant
             ON participant.user_id = member.user_id AND participant.lease_expires_at > $4
         WHERE member.conversation_id = $2 AND member.is_current AND member.user_id <> $3
         RETURNING user_id",
        call_id,
        conversation_id,
        caller_id,
        now,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let job = CallPushJob {
        call_id,
        user_ids,
        status: InvitationStatus::Ringing,
    };
    enqueue_job(transaction, &job).await?;

    let entry = ServerEntry::Reference(MessageReference::Call { id: call_id });
    let stored_entry =
        insert_server_entry(transaction, conversation_id, caller_id, entry, now).await?;

    Ok((call_id, stored_entry))
}
