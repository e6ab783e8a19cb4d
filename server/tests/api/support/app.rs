use std::net::{Ipv4Addr, SocketAddr};
use std::sync::Arc;

use axum::Router;
use ciranda_dev::inbox::Inbox;
use ciranda_server::account::ServiceLinks;
use ciranda_server::config::Config;
use ciranda_server::providers::Providers;
use ciranda_server::state::AppState;
use ciranda_server::{app, database, server};
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use super::clock::TestClock;
use super::database::{POOL_SIZE, TestDatabase};
use super::{TestClient, TestSocket, TestUser};

/// A running server with its own database, fake providers and clock. It runs no job worker:
/// see [`TestApp::run_pending_jobs`].
pub struct TestApp {
    pub state: AppState,
    pub address: SocketAddr,
    /// Has no session.
    pub client: TestClient,
    pub clock: Arc<TestClock>,
    pub inbox: Arc<Inbox>,
    pub shutdown: CancellationToken,
    _database: TestDatabase,
    _media_directory: TempDir,
}

impl TestApp {
    /// Request rate limits are 1000 times those of production.
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    /// Lets `customize` change the settings or replace a provider first.
    pub async fn start_with(customize: impl FnOnce(&mut Config, &mut Providers)) -> Self {
        // Shows the cause of a 500 in the output of a failed test. Only the first call succeeds.
        tracing_subscriber::fmt()
            .with_env_filter("warn")
            .with_test_writer()
            .try_init()
            .ok();

        let test_database = TestDatabase::create().await;
        let media_directory = TempDir::new().unwrap();
        let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).await.unwrap();
        let address = listener.local_addr().unwrap();
        let clock = Arc::new(TestClock::default());
        let inbox = Arc::new(Inbox::default());

        let mut config = create_config(&test_database, &media_directory, address);
        let mut providers = inbox.create_providers();
        customize(&mut config, &mut providers);

        let db = database::create_pool(&config).unwrap();
        let state = AppState::new(config, db, providers, clock.clone()).unwrap();
        let shutdown = CancellationToken::new();
        tokio::spawn(server::serve_http(
            listener,
            state.clone(),
            Router::new(),
            shutdown.clone(),
        ));

        Self {
            state,
            address,
            client: TestClient::new(address),
            clock,
            inbox,
            shutdown,
            _database: test_database,
            _media_directory: media_directory,
        }
    }

    pub async fn connect_socket(&self, user: &TestUser) -> TestSocket {
        TestSocket::connect(self.address, &user.token)
            .await
            .unwrap()
    }

    /// Waits for the background tasks and runs the queued jobs, until neither is left.
    pub async fn run_pending_jobs(&self) {
        let registry = app::create_job_registry();

        loop {
            super::wait_until(async || self.state.tasks.is_empty()).await;

            let payloads: Vec<Vec<u8>> = sqlx::query_scalar(
                "WITH taken AS (DELETE FROM apalis.jobs RETURNING id, job)
                 SELECT job FROM taken ORDER BY id",
            )
            .fetch_all(&self.state.db)
            .await
            .unwrap();
            if payloads.is_empty() {
                return;
            }

            for payload in payloads {
                let job = serde_json::from_slice(&payload).unwrap();
                registry.run_job(job, self.state.clone()).await.unwrap();
            }
        }
    }
}

fn create_config(
    test_database: &TestDatabase,
    media_directory: &TempDir,
    address: SocketAddr,
) -> Config {
    Config {
        database_url: test_database.url.clone(),
        database_pool_size: POOL_SIZE.try_into().unwrap(),
        media_store: media_directory.path().display().to_string(),
        web_directory: None,
        host: address.ip(),
        port: address.port(),
        public_url: format!("http://{address}").parse().unwrap(),
        links: ServiceLinks {
            terms_url: "https://example.com/terms".parse().unwrap(),
            privacy_policy_url: "https://example.com/privacy".parse().unwrap(),
            support_url: "https://example.com/support".parse().unwrap(),
        },
        cors_origins: Vec::new(),
        trusted_proxy_count: 0,
        rate_limit_multiplier: 1000.try_into().unwrap(),
        ice: Default::default(),
    }
}
