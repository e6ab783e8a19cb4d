use std::cell::RefCell;
use std::hash::{DefaultHasher, Hash, Hasher};
use std::sync::LazyLock;
use std::thread::JoinHandle;

use apalis_postgres::PostgresStorage;
use ciranda_dev::database::{
    DEFAULT_DATABASE_URL, open_maintenance_connection, replace_database_name,
};
use ciranda_server::database::{MIGRATOR, run_migrations};
use sqlx::{AssertSqlSafe, PgConnection, PgPool};
use tokio::sync::{OnceCell, Semaphore, SemaphorePermit};
use uuid::Uuid;

/// Each server opens 4 more connections for message batches. `MAX_DATABASE_COUNT` servers stay
/// below PostgreSQL's default of 100 connections.
pub const POOL_SIZE: u32 = 8;
const MAX_DATABASE_COUNT: usize = 6;

static DATABASE_PERMITS: Semaphore = Semaphore::const_new(MAX_DATABASE_COUNT);
static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();
static SERVER_URL: LazyLock<String> = LazyLock::new(|| {
    dotenvy::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned())
});

thread_local! {
    static CLEANUP_THREADS: RefCell<CleanupThreads> = const { RefCell::new(CleanupThreads(Vec::new())) };
}

/// A migrated database that is dropped with this value.
pub struct TestDatabase {
    pub url: String,
    name: String,
    permit: Option<SemaphorePermit<'static>>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let template_name = TEMPLATE_NAME.get_or_init(prepare_template).await;
        let name = format!("ciranda_test_{}", Uuid::new_v4().simple());

        let statement = format!("CREATE DATABASE {name} TEMPLATE {template_name}");
        execute_statement(&mut connect_to_server().await, statement).await;

        Self {
            url: replace_database_name(&SERVER_URL, &name).unwrap(),
            name,
            permit: Some(permit),
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        let permit = self.permit.take();

        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(async {
                execute_statement(&mut connect_to_server().await, statement).await
            });
            drop(permit);
        });
        CLEANUP_THREADS.with_borrow_mut(|threads| threads.0.push(thread));
    }
}

/// Joined when the test's thread exits. Joining earlier would block the test's runtime, and
/// `DROP DATABASE` waits for any login that the runtime has left half finished.
struct CleanupThreads(Vec<JoinHandle<()>>);

impl Drop for CleanupThreads {
    fn drop(&mut self) {
        for thread in self.0.drain(..) {
            // A panic has already been printed, and another here would abort the process.
            thread.join().ok();
        }
    }
}

/// Returns the name of a template with the current migrations. It is kept for the next run, and
/// replaces the one that earlier migrations left for the same `DATABASE_URL`.
async fn prepare_template() -> String {
    let migrators = [&MIGRATOR, &PostgresStorage::migrations()];
    let checksums: Vec<_> = migrators
        .iter()
        .flat_map(|migrator| migrator.iter())
        .map(|migration| &migration.checksum)
        .collect();
    let prefix = format!("ciranda_template_{:x}", calculate_hash(&*SERVER_URL));
    let name = format!("{prefix}_{:x}", calculate_hash(&checksums));

    let mut connection = connect_to_server().await;
    execute_statement(
        &mut connection,
        format!("SELECT pg_advisory_lock(hashtext('{prefix}'))"),
    )
    .await;
    let existing_names: Vec<String> =
        sqlx::query_scalar("SELECT datname::text FROM pg_database WHERE starts_with(datname, $1)")
            .bind(&prefix)
            .fetch_all(&mut connection)
            .await
            .unwrap();
    if existing_names.contains(&name) {
        return name;
    }

    for stale_name in existing_names {
        execute_statement(
            &mut connection,
            format!("DROP DATABASE {stale_name} WITH (FORCE)"),
        )
        .await;
    }

    // Renamed last, so that a failed migration leaves no template behind.
    execute_statement(&mut connection, format!("CREATE DATABASE {prefix}")).await;
    let pool = PgPool::connect(&replace_database_name(&SERVER_URL, &prefix).unwrap())
        .await
        .unwrap();
    run_migrations(&pool).await.unwrap();
    pool.close().await;
    execute_statement(
        &mut connection,
        format!("ALTER DATABASE {prefix} RENAME TO {name}"),
    )
    .await;

    name
}

async fn connect_to_server() -> PgConnection {
    open_maintenance_connection(&SERVER_URL)
        .await
        .unwrap_or_else(|error| panic!("{error:#}"))
}

async fn execute_statement(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await
        .unwrap();
}

fn calculate_hash(value: &impl Hash) -> u64 {
    let mut hasher = DefaultHasher::new();
    value.hash(&mut hasher);
    hasher.finish()
}
