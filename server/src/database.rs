//! The PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use futures_util::{FutureExt, TryFutureExt};
use sqlx::migrate::Migrator;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgConnection, PgPool};

use crate::config::Config;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);

/// The files in `migrations/`.
pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Opens the pool and brings the schema up to date.
pub async fn connect_and_migrate(config: &Config) -> anyhow::Result<PgPool> {
    // The pool retries a refused connection until its timeout and then hides the cause.
    open_connection(&config.database_url).await?.close().await?;

    let pool = create_pool(config)?;
    run_migrations(&pool).await?;

    Ok(pool)
}

/// Opens a single connection. The error says which setting to correct.
pub async fn open_connection(database_url: &str) -> anyhow::Result<PgConnection> {
    let cause =
        match tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect(database_url)).await {
            Ok(Ok(connection)) => return Ok(connection),
            Ok(Err(error)) => error.to_string(),
            Err(elapsed) => elapsed.to_string(),
        };

    anyhow::bail!(
        "cannot connect to PostgreSQL ({cause}): set DATABASE_URL to \
         postgres://user:password@host:port/database of a running server"
    )
}

/// Creates a pool that connects on first use.
pub fn create_pool(config: &Config) -> sqlx::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(config.database_pool_size.get())
        .acquire_timeout(Duration::from_secs(10))
        .test_before_acquire(false)
        // Compiling a query costs more than any of these short queries takes.
        .after_connect(|connection, _| connection.execute("SET jit = off").map_ok(drop).boxed())
        .connect_lazy(&config.database_url)
}

/// Applies the server's migrations and those of the job queue.
pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    MIGRATOR
        .run(pool)
        .await
        .context("cannot migrate the database")?;

    PostgresStorage::setup(pool)
        .await
        .context("cannot migrate the job queue")
}
