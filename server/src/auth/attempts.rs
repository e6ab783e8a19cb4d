//! Limits on attempts that cost money or guess a secret. They are counted in PostgreSQL, so they
//! hold across nodes and restarts.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgExecutor;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::secret::hash_secret;

/// At most `max_count` attempts per subject, in a `window` that starts with the first.
pub struct AttemptLimit {
    name: &'static str,
    max_count: i32,
    window: TimeDelta,
}

/// Per phone number or email address, whether or not an account has it.
pub const PASSWORD_ATTEMPTS: AttemptLimit = AttemptLimit {
    name: "password",
    max_count: 10,
    window: TimeDelta::minutes(15),
};

/// Per recipient, across all sign-ups.
pub const CODE_DELIVERIES: AttemptLimit = AttemptLimit {
    name: "code delivery",
    max_count: 10,
    window: TimeDelta::hours(1),
};

/// Per email address, whether or not an account has it.
pub const RESET_REQUESTS: AttemptLimit = AttemptLimit {
    name: "password reset",
    max_count: 5,
    window: TimeDelta::hours(1),
};

impl AttemptLimit {
    /// Counts one attempt, and fails with `too_many_attempts` if it exceeds the limit.
    pub async fn record_attempt(
        &self,
        db: impl PgExecutor<'_>,
        subject: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let counter = sqlx::query!(
            "INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at)
             VALUES ($1, 1, $3)
             ON CONFLICT (key_hash) DO UPDATE
             SET attempt_count = CASE WHEN counter.expires_at > $2 THEN counter.attempt_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
             RETURNING attempt_count, expires_at",
            self.hash_key(subject),
            now,
            now + self.window,
        )
        .fetch_one(db)
        .await?;

        if counter.attempt_count > self.max_count {
            let message = format!("more than {} {} attempts", self.max_count, self.name);
            return Err(ApiError::new(ErrorCode::TooManyAttempts, message)
                .with_retry_at(counter.expires_at, now));
        }

        Ok(())
    }

    pub async fn clear_attempts(&self, db: impl PgExecutor<'_>, subject: &str) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM attempt_counters WHERE key_hash = $1",
            self.hash_key(subject)
        )
        .execute(db)
        .await?;

        Ok(())
    }

    fn hash_key(&self, subject: &str) -> Vec<u8> {
        hash_secret(&format!("{}:{subject}", self.name))
    }
}
