//! Serves the exported web build.

use std::path::{Path, PathBuf};

use axum::Router;
use axum::http::{HeaderName, HeaderValue, Response, header};
use tower_http::services::{ServeDir, ServeFile};
use tower_http::set_header::SetResponseHeaderLayer;

const INDEX_FILE: &str = "index.html";

/// The URLs that load the app. API routes have no prefix, so the app's screens are below `/app`.
const PAGE_PATHS: &[&str] = &["/", "/app", "/app/", "/app/{*screen}", "/review"];

/// The name of every file in these directories contains a hash of its content.
const HASHED_DIRECTORIES: &[&str] = &["_expo", "assets"];

/// Inline styles are allowed because React Native Web and the font loader create style elements.
/// The reviewer console shows a downloaded PDF in the browser's own viewer: a frame with a plugin.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; \
    script-src 'self'; \
    style-src 'self' 'unsafe-inline'; \
    font-src 'self'; \
    img-src 'self' blob: data:; \
    media-src 'self' blob:; \
    connect-src 'self' blob: data:; \
    frame-src blob:; \
    object-src blob:; \
    base-uri 'none'; \
    form-action 'none'; \
    frame-ancestors 'none'";

const SECURITY_HEADERS: [(&str, &str); 3] = [
    ("content-security-policy", CONTENT_SECURITY_POLICY),
    ("cross-origin-opener-policy", "same-origin"),
    ("referrer-policy", "no-referrer"),
];

/// Parses the setting that names the output directory of `npm run build:web`.
pub fn parse_web_directory(text: &str) -> anyhow::Result<PathBuf> {
    let directory = PathBuf::from(text);
    anyhow::ensure!(
        directory.join(INDEX_FILE).is_file(),
        "expected a directory that contains {INDEX_FILE}"
    );

    Ok(directory)
}

pub fn create_router(directory: &Path) -> Router {
    let mut router = create_hashed_file_router(directory).route_service(
        "/favicon.ico",
        ServeFile::new(directory.join("favicon.ico")),
    );

    for path in PAGE_PATHS {
        router = router.route_service(path, ServeFile::new(directory.join(INDEX_FILE)));
    }
    for (name, value) in SECURITY_HEADERS {
        router = router.route_layer(SetResponseHeaderLayer::overriding(
            HeaderName::from_static(name),
            HeaderValue::from_static(value),
        ));
    }

    router
}

fn create_hashed_file_router(directory: &Path) -> Router {
    let files = ServeDir::new(directory).precompressed_br();
    let mut router = Router::new();

    for name in HASHED_DIRECTORIES {
        router = router.route_service(&format!("/{name}/{{*file}}"), files.clone());
    }

    router.route_layer(SetResponseHeaderLayer::overriding(
        header::CACHE_CONTROL,
        get_hashed_file_cache_control,
    ))
}

/// A missing file is not cached: during a deployment another node may already have it.
fn get_hashed_file_cache_control<Body>(response: &Response<Body>) -> Option<HeaderValue> {
    response
        .status()
        .is_success()
        .then_some(HeaderValue::from_static(
            "public, max-age=31536000, immutable",
        ))
}
