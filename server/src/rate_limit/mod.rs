//! Request rate limits, counted in the memory of each node.

mod client_address;

use std::collections::HashMap;
use std::net::IpAddr;
use std::num::NonZeroU32;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

pub use client_address::ClientAddress;

/// A named allowance that can be used in one burst and refills evenly over its period.
#[derive(Clone, Copy)]
pub struct RateLimit {
    name: &'static str,
    count: NonZeroU32,
    create_quota: fn(NonZeroU32) -> Quota,
}

impl RateLimit {
    pub const fn per_minute(name: &'static str, count: u32) -> Self {
        Self::new(name, count, Quota::per_minute)
    }

    pub const fn per_hour(name: &'static str, count: u32) -> Self {
        Self::new(name, count, Quota::per_hour)
    }

    const fn new(name: &'static str, count: u32, create_quota: fn(NonZeroU32) -> Quota) -> Self {
        Self {
            name,
            count: NonZeroU32::new(count).expect("count must be positive"),
            create_quota,
        }
    }
}

/// Whose requests are counted: a user or device id, or a client's network address.
#[derive(Clone, PartialEq, Eq, Hash)]
pub enum RateLimitKey {
    Id(Uuid),
    Address(IpAddr),
}

impl From<Uuid> for RateLimitKey {
    fn from(id: Uuid) -> Self {
        Self::Id(id)
    }
}

type KeyedLimiters = HashMap<&'static str, Arc<DefaultKeyedRateLimiter<RateLimitKey>>>;

/// The counters of every [`RateLimit`].
pub struct RateLimiter {
    multiplier: NonZeroU32,
    limiters: Mutex<KeyedLimiters>,
}

impl RateLimiter {
    pub fn new(multiplier: NonZeroU32) -> Self {
        Self {
            multiplier,
            limiters: Mutex::default(),
        }
    }

    /// Counts one request, and fails with `rate_limited` if it exceeds `limit`.
    pub fn check(&self, limit: RateLimit, key: impl Into<RateLimitKey>) -> ApiResult<()> {
        let limiter = self.get_limiter(limit);

        limiter.check_key(&key.into()).map_err(|refusal| {
            ApiError::new(
                ErrorCode::RateLimited,
                format!("rate limit {} exceeded", limit.name),
            )
            .with_retry_after(refusal.wait_time_from(limiter.clock().now()))
        })
    }

    fn get_limiter(&self, limit: RateLimit) -> Arc<DefaultKeyedRateLimiter<RateLimitKey>> {
        let create_limiter = || {
            let quota = (limit.create_quota)(limit.count.saturating_mul(self.multiplier));
            Arc::new(DefaultKeyedRateLimiter::keyed(quota))
        };

        self.lock_limiters()
            .entry(limit.name)
            .or_insert_with(create_limiter)
            .clone()
    }

    fn lock_limiters(&self) -> MutexGuard<'_, KeyedLimiters> {
        self.limiters.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Frees the counters whose allowance has refilled.
pub async fn prune_rate_limits(state: AppState) -> anyhow::Result<()> {
    let limiters = state.rate_limiter.lock_limiters().clone();

    for limiter in limiters.values() {
        limiter.retain_recent();
        limiter.shrink_to_fit();
    }

    Ok(())
}
