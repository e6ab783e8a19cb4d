//! When a call ends, and with which outcome.

use chrono::{DateTime, TimeDelta, Utc};

use super::types::CallOutcome;

pub const MAX_PARTICIPANT_COUNT: i64 = 8;
pub const RING_TIMEOUT: TimeDelta = TimeDelta::seconds(45);
/// How long a call continues with one participant.
pub const ALONE_TIMEOUT: TimeDelta = TimeDelta::seconds(60);
pub const LEASE_DURATION: TimeDelta = TimeDelta::seconds(40);

/// The facts about a live call that decide whether it ends.
pub struct CallProgress {
    pub started_at: DateTime<Utc>,
    pub is_answered: bool,
    pub alone_since: Option<DateTime<Utc>>,
    pub participant_count: i64,
    pub is_anyone_ringing: bool,
    pub has_anyone_declined: bool,
    pub is_anyone_busy: bool,
}

impl CallProgress {
    /// Returns `None` while the call continues.
    pub fn get_outcome(&self, now: DateTime<Utc>) -> Option<CallOutcome> {
        let is_empty = self.participant_count == 0;

        if self.is_answered {
            let has_timed_out = self
                .alone_since
                .is_some_and(|alone_since| now - alone_since >= ALONE_TIMEOUT);

            return (is_empty || has_timed_out).then_some(CallOutcome::Completed);
        }

        if is_empty || now - self.started_at >= RING_TIMEOUT {
            Some(CallOutcome::Missed)
        } else if self.is_anyone_ringing {
            None
        } else if self.has_anyone_declined {
            Some(CallOutcome::Declined)
        } else {
            // With nobody to ring because of blocks, the call times out like any other.
            self.is_anyone_busy.then_some(CallOutcome::Busy)
        }
    }
}
