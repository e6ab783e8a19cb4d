use std::fs;

use ciranda_server::web::parse_web_directory;
use reqwest::Method;
use tempfile::TempDir;

use crate::support::*;

const INDEX_HTML: &str = "<!doctype html><title>Ciranda</title>";

async fn start_with_web_build() -> (TestApp, TempDir) {
    let directory = TempDir::new().unwrap();
    fs::create_dir(directory.path().join("_expo")).unwrap();
    fs::write(directory.path().join("_expo/index-1a2b.js"), "void 0").unwrap();
    fs::write(directory.path().join("index.html"), INDEX_HTML).unwrap();

    let app = TestApp::start_with(|config, _| {
        config.web_directory = Some(directory.path().to_owned());
    })
    .await;

    (app, directory)
}

#[tokio::test]
async fn serves_the_page_uncached_at_every_app_url() {
    let (app, _directory) = start_with_web_build().await;

    for path in ["/", "/app", "/app/", "/app/moments/1"] {
        let response = app.client.get(path).await;

        assert_eq!(response.bytes, INDEX_HTML, "{path}");
        assert_eq!(response.headers["cache-control"], "no-store");
    }
}

#[tokio::test]
async fn page_allows_only_its_own_scripts_and_no_framing() {
    let (app, _directory) = start_with_web_build().await;

    let response = app.client.get("/").await;

    let policy = response.headers["content-security-policy"]
        .to_str()
        .unwrap();
    assert!(policy.starts_with("default-src 'none'; script-src 'self';"));
    assert!(policy.ends_with("frame-ancestors 'none'"));
}

#[tokio::test]
async fn hashed_file_is_cached_for_a_year() {
    let (app, _directory) = start_with_web_build().await;

    let response = app.client.get("/_expo/index-1a2b.js").await;

    assert_eq!(response.bytes, "void 0");
    assert_eq!(
        response.headers["cache-control"],
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn serves_the_brotli_copy_to_a_client_that_accepts_it() {
    let (app, directory) = start_with_web_build().await;
    fs::write(directory.path().join("_expo/index-1a2b.js.br"), "brotli").unwrap();
    let request = app.client.request(Method::GET, "/_expo/index-1a2b.js");

    let response = TestResponse::from_request(request.header("accept-encoding", "br")).await;

    assert_eq!(response.bytes, "brotli");
    assert_eq!(response.headers["content-encoding"], "br");
}

#[tokio::test]
async fn missing_file_is_an_uncached_404() {
    let (app, _directory) = start_with_web_build().await;

    let response = app.client.get("/_expo/index-ffff.js").await;

    assert_eq!(response.status, 404);
    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn api_routes_keep_their_paths() {
    let (app, _directory) = start_with_web_build().await;

    app.client
        .get("/devices")
        .await
        .assert_error(401, "unauthorized");
    app.client
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[test]
fn refuses_a_directory_without_a_page() {
    let directory = TempDir::new().unwrap();

    let error = parse_web_directory(directory.path().to_str().unwrap()).unwrap_err();

    assert_eq!(
        error.to_string(),
        "expected a directory that contains index.html"
    );
}
