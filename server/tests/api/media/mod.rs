mod cleanup;
mod download;
mod profile_photo;
mod upload;

use crate::support::*;

async fn start_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    (app, ana)
}
