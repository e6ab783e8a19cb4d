use std::path::Path;

use chrono::TimeDelta;
use ciranda_server::media::delete_unused_media;
use serde_json::json;

use super::start_with_user;
use crate::support::*;

/// Advances the clock, runs the job, and returns the number of files that remain.
async fn run_cleanup_after(app: &TestApp, hour_count: i64) -> usize {
    app.clock.advance(TimeDelta::hours(hour_count));
    delete_unused_media(app.state.clone()).await.unwrap();

    count_files(Path::new(&app.state.config.media_store))
}

fn count_files(path: &Path) -> usize {
    if path.is_file() {
        return 1;
    }

    path.read_dir()
        .unwrap()
        .map(|entry| count_files(&entry.unwrap().path()))
        .sum()
}

#[tokio::test]
async fn deletes_unattached_upload_after_24_hours() {
    let (app, ana) = start_with_user().await;
    upload_photo(&ana, "moment").await;

    assert_eq!(run_cleanup_after(&app, 23).await, 2);
    assert_eq!(run_cleanup_after(&app, 2).await, 0);
}

#[tokio::test]
async fn keeps_attached_file() {
    let (app, ana) = start_with_user().await;
    let media_ref = upload_photo(&ana, "profile_photo").await;
    ana.client
        .put("/me/photo", json!({ "ref": media_ref }))
        .await
        .expect_success();

    assert_eq!(run_cleanup_after(&app, 25).await, 1);
}

#[tokio::test]
async fn deletes_discarded_file() {
    let (app, ana) = start_with_user().await;
    let media_ref = upload_photo(&ana, "profile_photo").await;
    ana.client
        .put("/me/photo", json!({ "ref": media_ref }))
        .await
        .expect_success();

    ana.client.delete("/me/photo").await.expect_success();

    assert_eq!(run_cleanup_after(&app, 0).await, 0);
}
