//! Lets the seed and the end-to-end tests do what the `reviewer grant` command does.

use axum::Router;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use axum::routing::put;
use ciranda_server::error::ApiResult;
use ciranda_server::review::grant_reviewer_role;
use sqlx::PgPool;

pub fn create_router(db: PgPool) -> Router {
    Router::new()
        .route("/dev/reviewers/{username}", put(add_reviewer))
        .with_state(db)
}

async fn add_reviewer(
    State(db): State<PgPool>,
    Path(username): Path<String>,
) -> ApiResult<StatusCode> {
    grant_reviewer_role(&mut *db.acquire().await?, &username).await?;

    Ok(StatusCode::NO_CONTENT)
}
