use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use apalis::layers::retry::{ExponentialBackoff, RetryPolicy};
use apalis::prelude::*;
use apalis_cron::{CronScheduler, Tick};
use apalis_postgres::{Config, PostgresStorage};
use cron::Schedule;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{JobRegistry, PeriodicJob, QUEUE_NAME, QueuedJob};
use crate::state::AppState;

/// A job that waits for its next attempt counts as running.
const MAX_CONCURRENT_JOBS: usize = 256;
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(1);
/// Finds the jobs whose insert notification was missed.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// The jobs of a killed worker run again after `HEARTBEAT_INTERVAL * MAX_MISSED_HEARTBEATS`.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MAX_MISSED_HEARTBEATS: usize = 4;
const RESTART_DELAY: Duration = Duration::from_secs(2);

/// Runs the queued and periodic jobs until `shutdown`, then waits for those in progress.
pub async fn run_workers(
    mut registry: JobRegistry,
    state: AppState,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    let mut periodic_workers = Monitor::new();
    for job in std::mem::take(&mut registry.periodic_jobs) {
        periodic_workers = register_periodic_worker(periodic_workers, job, state.clone())?;
    }

    let (result, ()) = tokio::join!(
        periodic_workers.run_with_signal(wait_for_shutdown(shutdown.clone())),
        supervise_queue_worker(Arc::new(registry), state, shutdown),
    );

    Ok(result?)
}

/// The worker stops when it loses the database. `Monitor` would restart it with no delay, which
/// floods the log and PostgreSQL for as long as the outage lasts.
async fn supervise_queue_worker(
    registry: Arc<JobRegistry>,
    state: AppState,
    shutdown: CancellationToken,
) {
    while !shutdown.is_cancelled() {
        if let Err(error) =
            run_queue_worker(registry.clone(), state.clone(), shutdown.clone()).await
        {
            tracing::warn!(%error, "the job queue worker stopped");
            shutdown
                .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
                .await;
        }
    }
}

async fn run_queue_worker(
    registry: Arc<JobRegistry>,
    state: AppState,
    shutdown: CancellationToken,
) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    let backend = PostgresStorage::<QueuedJob>::new(&state.db)
        .with_config(config)
        .with_pubsub()
        .poll_with_interval(POLL_INTERVAL);
    let backoff = ExponentialBackoff::default().initial_interval(FIRST_RETRY_DELAY);

    WorkerBuilder::new(format!("{QUEUE_NAME}-{}", Uuid::new_v4()))
        .backend(backend)
        .concurrency(MAX_CONCURRENT_JOBS)
        .retry(RetryPolicy::default().backoff(backoff))
        .catch_panic()
        .data(registry)
        .data(state)
        .build(run_queued_job)
        .run_until(wait_for_shutdown(shutdown))
        .await
}

async fn wait_for_shutdown(shutdown: CancellationToken) -> std::io::Result<()> {
    shutdown.cancelled().await;

    Ok(())
}

async fn run_queued_job(
    job: QueuedJob,
    registry: Data<Arc<JobRegistry>>,
    state: Data<AppState>,
) -> Result<(), BoxDynError> {
    registry
        .run_job(job, AppState::clone(&state))
        .await
        .map_err(|error| {
            tracing::error!("{error:#}");
            error.into()
        })
}

fn register_periodic_worker(
    monitor: Monitor,
    job: PeriodicJob,
    state: AppState,
) -> anyhow::Result<Monitor> {
    let schedule: Schedule = job
        .cron_expression
        .parse()
        .with_context(|| format!("periodic job {} has an invalid cron expression", job.name))?;
    let job = Arc::new(job);

    Ok(monitor.register(move |_restart_count| {
        WorkerBuilder::new(job.name)
            .backend(CronScheduler::new(schedule.clone()))
            .catch_panic()
            .data(job.clone())
            .data(state.clone())
            .build(run_periodic_job)
    }))
}

async fn run_periodic_job(_tick: Tick, job: Data<Arc<PeriodicJob>>, state: Data<AppState>) {
    if let Err(error) = (job.run)(AppState::clone(&state)).await {
        tracing::error!("periodic job {} failed: {error:#}", job.name);
    }
}
