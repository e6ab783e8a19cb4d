//! Creates databases on the PostgreSQL server that a `DATABASE_URL` names.

use anyhow::Context;
use ciranda_server::database::open_connection;
use sqlx::migrate::MigrateDatabase;
use sqlx::{PgConnection, Postgres};
use url::Url;

pub const DEFAULT_DATABASE_URL: &str = "postgres://postgres@localhost:5432/ciranda_dev";

/// Returns the URL of another database on the same server.
pub fn replace_database_name(database_url: &str, database_name: &str) -> anyhow::Result<String> {
    let mut url = Url::parse(database_url)
        .context("set DATABASE_URL to postgres://user:password@host:port/database")?;
    url.set_path(database_name);

    Ok(url.into())
}

/// Connects to the `postgres` database, from which others are created and dropped.
pub async fn open_maintenance_connection(database_url: &str) -> anyhow::Result<PgConnection> {
    open_connection(&replace_database_name(database_url, "postgres")?).await
}

pub async fn create_database_if_missing(database_url: &str) -> anyhow::Result<()> {
    // Reports an unreachable server or a refused login with the setting to correct.
    open_maintenance_connection(database_url).await?;

    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url)
            .await
            .map_err(|error| {
                anyhow::anyhow!(
                    "cannot create the database ({error}): set DATABASE_URL to a role with CREATEDB"
                )
            })?;
    }

    Ok(())
}
