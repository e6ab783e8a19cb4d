//! Behaviour that applies to every HTTP route.

use std::time::{Duration, Instant};

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, Method, header};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{AllowHeaders, AllowOrigin, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::RequestBodyTimeoutLayer;
use tracing::Instrument;

use crate::config::Config;
use crate::error::{ApiError, ErrorCode};

const MAX_BODY_BYTES: usize = 2 * 1024 * 1024;
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const CORS_MAX_AGE: Duration = Duration::from_hours(2);

/// Adds the fallbacks, limits, response headers and request log to `router`.
pub fn apply_middleware(router: Router, config: &Config) -> Router {
    router
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async |method: Method| {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                format!("route does not accept {method}"),
            )
        })
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow::anyhow!("request handler panicked")).into_response()
        }))
        .layer(SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(from_fn(log_request))
        .layer(create_cors_layer(&config.cors_origins))
}

fn create_cors_layer(origins: &[HeaderValue]) -> CorsLayer {
    let allowed_origins = if origins.iter().any(|origin| origin == "*") {
        AllowOrigin::any()
    } else {
        AllowOrigin::list(origins.to_vec())
    };

    CorsLayer::new()
        .allow_origin(allowed_origins)
        .allow_methods([
            Method::GET,
            Method::POST,
            Method::PUT,
            Method::PATCH,
            Method::DELETE,
        ])
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([header::RETRY_AFTER, header::CONTENT_RANGE])
        .max_age(CORS_MAX_AGE)
}

/// Logs the route's template and never the URL, which can hold a token or a search term.
async fn log_request(route: Option<MatchedPath>, request: Request, next: Next) -> Response {
    let route = route.as_ref().map(MatchedPath::as_str);
    let span = tracing::info_span!("request", method = %request.method(), route);
    let started_at = Instant::now();

    let response = next.run(request).instrument(span.clone()).await;

    tracing::info!(
        parent: &span,
        status = response.status().as_u16(),
        duration_ms = started_at.elapsed().as_micros() as f64 / 1000.0,
        "request completed"
    );

    response
}
