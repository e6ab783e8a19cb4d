use std::process::ExitCode;
use std::sync::Arc;

use axum::Router;
use ciranda_server::clock::SystemClock;
use ciranda_server::config::{Config, create_log_filter, load_env_file};
use ciranda_server::providers::{ProviderConfig, Providers};
use ciranda_server::state::AppState;
use ciranda_server::{database, openapi, review, server};
use clap::{Args, Parser, ValueEnum};

/// The Ciranda API and realtime server.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrate the database, then serve the API and run the background jobs.
    Serve(Box<ServeArguments>),
    /// Print the OpenAPI document.
    Openapi,
    /// Grant or revoke access to the reviewer console.
    Reviewer(ReviewerArguments),
}

#[derive(Args)]
struct ReviewerArguments {
    change: RoleChange,
    /// The username of an existing account.
    username: String,
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
}

#[derive(Clone, Copy, ValueEnum)]
enum RoleChange {
    Grant,
    Revoke,
}

#[derive(Args)]
struct ServeArguments {
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    providers: ProviderConfig,
}

#[tokio::main]
async fn main() -> ExitCode {
    server::report_exit(run_command().await)
}

async fn run_command() -> anyhow::Result<()> {
    load_env_file()?;

    match Command::parse() {
        Command::Serve(arguments) => run_serve_command(*arguments).await,
        Command::Reviewer(arguments) => run_reviewer_command(arguments).await,
        Command::Openapi => {
            println!("{}", openapi::create_document().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn run_serve_command(arguments: ServeArguments) -> anyhow::Result<()> {
    tracing_subscriber::fmt()
        .json()
        .with_env_filter(create_log_filter())
        .init();

    let providers = Providers::from_config(arguments.providers)?;
    let db = database::connect_and_migrate(&arguments.config).await?;
    let state = AppState::new(arguments.config, db, providers, Arc::new(SystemClock))?;

    server::run_until_signal(state, Router::new()).await
}

async fn run_reviewer_command(arguments: ReviewerArguments) -> anyhow::Result<()> {
    let mut connection = database::open_connection(&arguments.database_url).await?;
    let username = arguments.username;

    match arguments.change {
        RoleChange::Grant => {
            review::grant_reviewer_role(&mut connection, &username).await?;
            println!("{username} has the reviewer role");
        }
        RoleChange::Revoke => {
            review::revoke_reviewer_role(&mut connection, &username).await?;
            println!("{username} does not have the reviewer role");
        }
    }

    Ok(())
}
