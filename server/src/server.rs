//! Starts and stops the HTTP server and the job workers.

use std::net::SocketAddr;
use std::process::ExitCode;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use crate::middleware::apply_middleware;
use crate::state::AppState;
use crate::{app, jobs, realtime, web};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves the API plus `extra_routes` and runs the jobs, until SIGINT or SIGTERM.
pub async fn run_until_signal(state: AppState, extra_routes: Router) -> anyhow::Result<()> {
    let signal = listen_for_signal()?;
    let address = SocketAddr::new(state.config.host, state.config.port);
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}; set HOST and PORT"))?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    let shutdown = CancellationToken::new();
    let services = async {
        tokio::try_join!(
            serve_http(listener, state.clone(), extra_routes, shutdown.clone()),
            jobs::run_workers(app::create_job_registry(), state.clone(), shutdown.clone()),
        )
    };
    let shutdown_deadline = async {
        signal.await;
        tracing::info!("shutting down");
        shutdown.cancel();
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
        anyhow::bail!("work was still running {SHUTDOWN_TIMEOUT:?} after the shutdown signal")
    };

    tokio::select! {
        result = services => result.map(|_| ()),
        result = shutdown_deadline => result,
    }
}

/// Serves HTTP and Socket.IO. After `shutdown` it closes the sockets, and returns once the
/// requests and background tasks in flight have finished.
pub async fn serve_http(
    listener: TcpListener,
    state: AppState,
    extra_routes: Router,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    let (socket_layer, socket_io) =
        realtime::create_layer(state.clone(), app::create_event_registry());
    let api_routes = Router::from(app::create_api_router().with_state(state.clone()));
    let mut routes = api_routes.merge(extra_routes);
    if let Some(web_directory) = &state.config.web_directory {
        routes = routes.merge(web::create_router(web_directory));
    }
    let router = apply_middleware(routes, &state.config).layer(socket_layer);

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(shutdown.cancelled_owned())
    .await?;

    socket_io.close().await;
    state.tasks.close();
    state.tasks.wait().await;

    Ok(())
}

/// Prints a failure of `main` as one line.
pub fn report_exit(result: anyhow::Result<()>) -> ExitCode {
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

/// Installs the signal handlers at once, and returns a future that waits for the first signal.
#[cfg(unix)]
fn listen_for_signal() -> std::io::Result<impl Future<Output = Option<()>>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;

    Ok(async move {
        tokio::select! {
            received = interrupt.recv() => received,
            received = terminate.recv() => received,
        }
    })
}

#[cfg(windows)]
fn listen_for_signal() -> std::io::Result<impl Future<Output = Option<()>>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;

    Ok(async move { interrupt.recv().await })
}
