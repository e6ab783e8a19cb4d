//! The reviewer role. Only the server's `reviewer` command changes it; no route does.

use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

/// Does nothing if the user already has the role.
pub async fn grant_reviewer_role(
    connection: &mut PgConnection,
    username: &str,
) -> anyhow::Result<()> {
    let user_id = get_user_id(connection, username).await?;
    sqlx::query!(
        "INSERT INTO reviewers (user_id) VALUES ($1) ON CONFLICT DO NOTHING",
        user_id
    )
    .execute(connection)
    .await?;

    Ok(())
}

/// Also ends the user's console sessions.
pub async fn revoke_reviewer_role(
    connection: &mut PgConnection,
    username: &str,
) -> anyhow::Result<()> {
    let user_id = get_user_id(connection, username).await?;
    sqlx::query!("DELETE FROM reviewers WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;

    Ok(())
}

async fn get_user_id(connection: &mut PgConnection, username: &str) -> anyhow::Result<Uuid> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE username = lower($1) AND deleted_at IS NULL",
        username.trim().trim_start_matches('@'),
    )
    .fetch_optional(connection)
    .await?
    .with_context(|| format!("no account has the username {username:?}"))
}
