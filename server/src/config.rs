//! Settings, read from environment variables or command-line flags.

use std::net::IpAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use anyhow::Context;
use axum::http::HeaderValue;
use clap::Args;
use tracing_subscriber::EnvFilter;
use url::Url;

use crate::account::ServiceLinks;
use crate::calls::IceConfig;
use crate::web::parse_web_directory;

const DEFAULT_LOG_FILTER: &str = "warn,ciranda_server=info,ciranda_dev=info";

/// The settings of the server itself. Those of its providers are in `ProviderConfig`.
// Not `Debug`: it holds credentials.
#[derive(Args, Clone)]
pub struct Config {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of PostgreSQL connections.
    #[arg(long, env, default_value = "20")]
    pub database_pool_size: NonZeroU32,

    /// Where uploads are stored: a directory, or `s3://<bucket>` with the `AWS_*` variables.
    #[arg(long, env)]
    pub media_store: String,

    /// The exported web build to serve. Without it, the server has no desktop app.
    #[arg(long, env, value_parser = parse_web_directory)]
    pub web_directory: Option<PathBuf>,

    /// IP address to listen on.
    #[arg(long, env, default_value = "0.0.0.0")]
    pub host: IpAddr,

    /// TCP port to listen on.
    #[arg(long, env, default_value_t = 3000)]
    pub port: u16,

    /// Origin at which users reach this server, for links in emails.
    #[arg(long, env, value_parser = parse_http_url)]
    pub public_url: Url,

    #[command(flatten)]
    pub links: ServiceLinks,

    /// Comma-separated origins that may call the API from a browser, or `*`.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_origins: Vec<HeaderValue>,

    /// Number of reverse proxies in front of the server that append to X-Forwarded-For.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Factor applied to every request rate limit.
    #[arg(long, env, default_value = "1")]
    pub rate_limit_multiplier: NonZeroU32,

    #[command(flatten)]
    pub ice: IceConfig,
}

/// Loads the nearest `.env` file, if there is one. Variables that are already set take precedence.
pub fn load_env_file() -> anyhow::Result<()> {
    match dotenvy::dotenv() {
        Err(error) if !error.not_found() => Err(error).context("cannot read the .env file"),
        _ => Ok(()),
    }
}

/// Returns the log filter that `RUST_LOG` sets, or the default one.
pub fn create_log_filter() -> EnvFilter {
    EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(DEFAULT_LOG_FILTER))
}

/// Parses a setting that must be an `http` or `https` URL.
pub fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    anyhow::ensure!(
        matches!(url.scheme(), "http" | "https"),
        "expected an http or https URL"
    );

    Ok(url)
}

/// Reduces a URL to the exact form in which browsers send it in the `Origin` header.
fn parse_origin(text: &str) -> anyhow::Result<HeaderValue> {
    let origin = match text.trim() {
        "*" => "*".to_owned(),
        url => parse_http_url(url)?.origin().ascii_serialization(),
    };

    Ok(origin.parse()?)
}
