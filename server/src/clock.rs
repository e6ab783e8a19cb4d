//! The source of the current time.

use chrono::{DateTime, SubsecRound, Utc};

/// Injected so that tests can advance time. Queries take the time as a parameter instead of
/// calling `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

/// The operating system's clock.
pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        // PostgreSQL stores microseconds; a timestamp must equal itself after a round trip.
        Utc::now().trunc_subsecs(6)
    }
}
