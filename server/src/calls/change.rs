//! Every change to a live call: made under its row lock, and announced after the commit.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::{Postgres, Transaction};
use uuid::Uuid;

use super::lifecycle::{CallProgress, RING_TIMEOUT};
use super::push::CallPushJob;
use super::queries::{create_user_view, load_calls};
use super::types::{CallOutcome, CallRing, InvitationStatus};
use crate::error::ApiResult;
use crate::jobs::enqueue_job;
use crate::state::AppState;

pub struct CallChange {
    pub transaction: Transaction<'static, Postgres>,
    pub call_id: Uuid,
    /// The call's version once this change commits.
    pub version: i32,
    pub now: DateTime<Utc>,
    /// Users whom this change removed or stopped ringing. They are told even if no longer eligible.
    dismissed_user_ids: Vec<Uuid>,
}

impl CallChange {
    /// Returns `None` if the call has ended or does not exist.
    pub async fn begin(state: &AppState, call_id: Uuid) -> sqlx::Result<Option<Self>> {
        Self::lock(state.db.begin().await?, call_id, state.now()).await
    }

    /// Like `begin`, in a transaction that may hold the conversation's lock.
    pub async fn lock(
        mut transaction: Transaction<'static, Postgres>,
        call_id: Uuid,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Option<Self>> {
        let version = sqlx::query_scalar!(
            "UPDATE calls SET version = version + 1 WHERE id = $1 AND state <> 'ended'
             RETURNING version",
            call_id,
        )
        .fetch_optional(&mut *transaction)
        .await?;

        Ok(version.map(|version| Self {
            transaction,
            call_id,
            version,
            now,
            dismissed_user_ids: Vec::new(),
        }))
    }

    /// Frees the slots of participants whose lease has expired or who may no longer take part.
    pub async fn remove_stale_participants(&mut self) -> sqlx::Result<()> {
        let user_ids = sqlx::query_scalar!(
            "DELETE FROM call_participants participant
             WHERE call_id = $1
               AND (lease_expires_at <= $2
                    OR NOT EXISTS (SELECT FROM authorized_call_participants WHERE id = participant.id))
             RETURNING user_id",
            self.call_id,
            self.now,
        )
        .fetch_all(&mut *self.transaction)
        .await?;
        self.dismissed_user_ids.extend(user_ids);

        Ok(())
    }

    /// Ends the call if its rules say so, commits, and notifies the conversation's members.
    pub async fn commit(mut self, state: &AppState) -> ApiResult<()> {
        let outcome = self.update_progress().await?.get_outcome(self.now);
        if let Some(outcome) = outcome {
            self.end_call(outcome).await?;
        }
        self.stop_unanswered_rings().await?;

        let call = load_calls(&mut self.transaction, &[self.call_id], self.now)
            .await?
            .pop()
            .context("the locked call does not exist")?;
        let audiences = sqlx::query!(
            r#"
            SELECT invitation.status AS "status?: InvitationStatus",
                eligible.user_id IS NOT NULL AS "is_eligible!", array_agg(user_id) AS "user_ids!"
            FROM (SELECT user_id FROM eligible_call_users WHERE call_id = $1) eligible
            FULL JOIN (SELECT user_id, status FROM call_invitations WHERE call_id = $1) invitation
                USING (user_id)
            WHERE eligible.user_id IS NOT NULL OR user_id = ANY($2)
            GROUP BY 1, 2
            "#,
            self.call_id,
            &self.dismissed_user_ids,
        )
        .fetch_all(&mut *self.transaction)
        .await?;
        self.transaction.commit().await?;

        for audience in audiences {
            let view = create_user_view(call.clone(), audience.status, audience.is_eligible);

            if view.own_status == InvitationStatus::Ringing {
                state
                    .realtime
                    .emit_to_users(&audience.user_ids, &CallRing(view));
            } else {
                state.realtime.emit_to_users(&audience.user_ids, &view);
            }
        }

        Ok(())
    }

    /// Records when the call was answered and since when one participant has been alone.
    async fn update_progress(&mut self) -> sqlx::Result<CallProgress> {
        sqlx::query_as!(
            CallProgress,
            r#"
            UPDATE calls
            SET state = CASE WHEN participant.count > 1 THEN 'active' ELSE state END,
                answered_at = coalesce(answered_at, CASE WHEN participant.count > 1 THEN $2::timestamptz END),
                alone_since = CASE
                    WHEN state = 'active' AND participant.count <= 1 THEN coalesce(alone_since, $2)
                END
            FROM (SELECT count(*) FROM call_participants WHERE call_id = $1) participant,
                (SELECT array_agg(status) AS statuses FROM call_invitations WHERE call_id = $1) invitation
            WHERE id = $1
            RETURNING started_at, alone_since,
                answered_at IS NOT NULL AS "is_answered!",
                participant.count AS "participant_count!",
                'ringing' = ANY(statuses) AS "is_anyone_ringing!",
                'declined' = ANY(statuses) AS "has_anyone_declined!",
                'busy' = ANY(statuses) AS "is_anyone_busy!"
            "#,
            self.call_id,
            self.now,
        )
        .fetch_one(&mut *self.transaction)
        .await
    }

    async fn end_call(&mut self, outcome: CallOutcome) -> sqlx::Result<()> {
        sqlx::query!(
            "WITH removed AS (DELETE FROM call_participants WHERE call_id = $1)
             UPDATE calls SET state = 'ended', outcome = $2, ended_at = $3 WHERE id = $1",
            self.call_id,
            outcome as CallOutcome,
            self.now,
        )
        .execute(&mut *self.transaction)
        .await?;

        Ok(())
    }

    async fn stop_unanswered_rings(&mut self) -> ApiResult<()> {
        let user_ids = sqlx::query_scalar!(
            "UPDATE call_invitations invitation SET status = 'missed'
             FROM calls call
             WHERE call.id = $1 AND call_id = $1 AND status = 'ringing'
               AND (call.state = 'ended' OR call.started_at <= $2 OR NOT EXISTS (
                   SELECT FROM eligible_call_users eligible
                   WHERE eligible.call_id = $1 AND eligible.user_id = invitation.user_id
               ))
             RETURNING user_id",
            self.call_id,
            self.now - RING_TIMEOUT,
        )
        .fetch_all(&mut *self.transaction)
        .await?;

        if !user_ids.is_empty() {
            let job = CallPushJob {
                call_id: self.call_id,
                user_ids: user_ids.clone(),
                status: InvitationStatus::Missed,
            };
            enqueue_job(&mut self.transaction, &job).await?;
        }
        self.dismissed_user_ids.extend(user_ids);

        Ok(())
    }
}
