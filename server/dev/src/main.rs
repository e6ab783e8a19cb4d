//! The development server: the real API with fake providers, and defaults for every setting.

use std::io::IsTerminal;
use std::process::ExitCode;
use std::sync::Arc;

use ciranda_dev::database::{DEFAULT_DATABASE_URL, create_database_if_missing};
use ciranda_dev::inbox::Inbox;
use ciranda_dev::{inbox_routes, reviewer_routes};
use ciranda_server::clock::SystemClock;
use ciranda_server::config::{Config, create_log_filter, load_env_file};
use ciranda_server::state::AppState;
use ciranda_server::{database, server};
use clap::parser::ValueSource;
use clap::{Args, Command, FromArgMatches};

/// By field name of `Config`. Environment variables and flags take precedence.
const DEFAULT_SETTINGS: &[(&str, &str)] = &[
    ("database_url", DEFAULT_DATABASE_URL),
    ("media_store", concat!(env!("CARGO_MANIFEST_DIR"), "/media")),
    ("public_url", "http://localhost"),
    ("terms_url", "https://example.com/terms"),
    ("privacy_policy_url", "https://example.com/privacy"),
    ("support_url", "https://example.com/support"),
    ("cors_origins", "*"),
    // Seeding and end-to-end tests send every user's requests from one address.
    ("rate_limit_multiplier", "1000"),
];

#[tokio::main]
async fn main() -> ExitCode {
    server::report_exit(run_server().await)
}

async fn run_server() -> anyhow::Result<()> {
    load_env_file()?;
    tracing_subscriber::fmt()
        .compact()
        .with_ansi(std::io::stdout().is_terminal())
        .with_env_filter(create_log_filter())
        .init();

    let config = parse_config()?;
    create_database_if_missing(&config.database_url).await?;
    let db = database::connect_and_migrate(&config).await?;

    let inbox = Arc::new(Inbox::default());
    let state = AppState::new(config, db, inbox.create_providers(), Arc::new(SystemClock))?;

    let dev_routes =
        inbox_routes::create_router(inbox).merge(reviewer_routes::create_router(state.db.clone()));

    server::run_until_signal(state, dev_routes).await
}

fn parse_config() -> anyhow::Result<Config> {
    let mut command = Config::augment_args(Command::new("ciranda-dev"));
    for (name, value) in DEFAULT_SETTINGS {
        command = command.mut_arg(name, |argument| {
            argument.required(false).default_value(value)
        });
    }

    let matches = command.get_matches();
    let mut config = Config::from_arg_matches(&matches)?;
    if matches.value_source("public_url") == Some(ValueSource::DefaultValue) {
        config.public_url = format!("http://localhost:{}", config.port).parse()?;
    }

    Ok(config)
}
