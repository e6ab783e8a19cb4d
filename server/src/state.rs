//! What handlers and jobs share.

use std::ops::Deref;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use tokio_util::task::TaskTracker;

use crate::clock::Clock;
use crate::config::Config;
use crate::media::MediaStore;
use crate::messages::MessageBatchers;
use crate::providers::Providers;
use crate::rate_limit::RateLimiter;
use crate::realtime::Realtime;
use crate::wallet::TransferBatcher;

/// A cheaply cloned handle to the [`AppContext`].
#[derive(Clone)]
pub struct AppState(Arc<AppContext>);

/// The settings, connections and services of one server node.
pub struct AppContext {
    pub config: Config,
    pub db: PgPool,
    pub media_store: MediaStore,
    pub providers: Providers,
    pub realtime: Realtime,
    pub rate_limiter: RateLimiter,
    pub message_batchers: MessageBatchers,
    pub transfer_batcher: TransferBatcher,
    /// The work that a graceful shutdown waits for.
    pub tasks: TaskTracker,
    clock: Arc<dyn Clock>,
}

impl AppState {
    pub fn new(
        config: Config,
        db: PgPool,
        providers: Providers,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(AppContext {
            media_store: MediaStore::open(&config.media_store)?,
            realtime: Realtime::default(),
            rate_limiter: RateLimiter::new(config.rate_limit_multiplier),
            message_batchers: MessageBatchers::new(&db),
            transfer_batcher: TransferBatcher::new(&db),
            tasks: TaskTracker::new(),
            config,
            db,
            providers,
            clock,
        })))
    }

    /// Returns the current time of the injected clock.
    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now()
    }

    /// Runs best-effort work in the background and logs its failure. Work that must survive a
    /// crash is a [`Job`](crate::jobs::Job).
    pub fn spawn_task(&self, task: impl Future<Output = anyhow::Result<()>> + Send + 'static) {
        self.tasks.spawn(async move {
            if let Err(error) = task.await {
                tracing::error!("background task failed: {error:#}");
            }
        });
    }
}

impl Deref for AppState {
    type Target = AppContext;

    fn deref(&self) -> &AppContext {
        &self.0
    }
}
