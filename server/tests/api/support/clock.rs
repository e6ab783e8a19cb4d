use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use ciranda_server::clock::Clock;

/// Noon in São Paulo, in the middle of a month.
const START_TIME: &str = "2030-01-15T15:00:00Z";

/// Independent of real time. Each reading adds a microsecond, so that timestamps are distinct.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl Default for TestClock {
    fn default() -> Self {
        Self(Mutex::new(START_TIME.parse().unwrap()))
    }
}

impl TestClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        let mut time = self.0.lock().unwrap();
        *time += TimeDelta::microseconds(1);
        *time
    }
}
