//! Background jobs, on apalis with a PostgreSQL queue.

mod workers;

use std::collections::HashMap;

use anyhow::Context;
use apalis::prelude::TaskBuilder;
use futures_util::FutureExt;
use futures_util::future::BoxFuture;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

use crate::state::AppState;

pub use workers::run_workers;

/// All kinds of job share one queue, because each apalis queue holds a database connection.
const QUEUE_NAME: &str = "ciranda";
const MAX_ATTEMPTS: usize = 6;

/// Work that runs after the commit that enqueued it, and again with backoff if it fails.
///
/// The payload is stored as plain JSON, so it holds ids and never a secret. Attempts can run
/// out: work that must never be dropped is found by a periodic job instead.
pub trait Job: Serialize + DeserializeOwned + Send + 'static {
    /// Identifies the type in stored payloads.
    const KIND: &str;

    fn run(self, state: AppState) -> impl Future<Output = anyhow::Result<()>> + Send;
}

/// A job as the queue stores it.
#[derive(Clone, Serialize, Deserialize)]
pub struct QueuedJob {
    kind: String,
    payload: serde_json::Value,
}

/// Enqueues `job` in the caller's transaction, so that it commits with the change that caused it.
pub async fn enqueue_job<J: Job>(connection: &mut PgConnection, job: &J) -> anyhow::Result<()> {
    enqueue_jobs(connection, std::slice::from_ref(job)).await
}

/// Enqueues all `jobs` with one statement.
pub async fn enqueue_jobs<J: Job>(connection: &mut PgConnection, jobs: &[J]) -> anyhow::Result<()> {
    let mut tasks = Vec::with_capacity(jobs.len());
    for job in jobs {
        let queued_job = QueuedJob {
            kind: J::KIND.to_owned(),
            payload: serde_json::to_value(job)?,
        };
        let task = TaskBuilder::new(serde_json::to_vec(&queued_job)?).max_attempts(MAX_ATTEMPTS);
        tasks.push(task.build());
    }

    Ok(apalis_postgres::queries::push_tasks(connection, QUEUE_NAME, tasks).await?)
}

type JobFuture = BoxFuture<'static, anyhow::Result<()>>;

struct PeriodicJob {
    name: &'static str,
    cron_expression: &'static str,
    run: Box<dyn Fn(AppState) -> JobFuture + Send + Sync>,
}

/// The jobs that the workers run.
#[derive(Default)]
pub struct JobRegistry {
    handlers: HashMap<&'static str, fn(serde_json::Value, AppState) -> JobFuture>,
    periodic_jobs: Vec<PeriodicJob>,
}

impl JobRegistry {
    /// Registers a kind of queued job.
    pub fn add<J: Job>(&mut self) {
        self.handlers.insert(J::KIND, |payload, state| {
            async { serde_json::from_value::<J>(payload)?.run(state).await }.boxed()
        });
    }

    /// Registers a job that runs on a schedule. `cron_expression` starts with the seconds and is
    /// in UTC. Every node runs the job, so `run` must be safe to run concurrently.
    pub fn add_periodic<F>(
        &mut self,
        name: &'static str,
        cron_expression: &'static str,
        run: fn(AppState) -> F,
    ) where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        self.periodic_jobs.push(PeriodicJob {
            name,
            cron_expression,
            run: Box::new(move |state| run(state).boxed()),
        });
    }

    /// Runs one attempt of `job`.
    pub async fn run_job(&self, job: QueuedJob, state: AppState) -> anyhow::Result<()> {
        let handler = self
            .handlers
            .get(job.kind.as_str())
            .with_context(|| format!("job kind {} is not registered", job.kind))?;

        handler(job.payload, state)
            .await
            .with_context(|| format!("job {} failed", job.kind))
    }
}

/// Deletes queue rows a day after their last attempt; apalis keeps them forever.
pub async fn delete_finished_jobs(state: AppState) -> anyhow::Result<()> {
    // Not a checked query: the table belongs to apalis and is absent from `migrations/`.
    sqlx::query(
        "DELETE FROM apalis.jobs
         WHERE done_at < $1 - interval '1 day'
           AND (status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts))",
    )
    .bind(state.now())
    .execute(&state.db)
    .await?;

    Ok(())
}
