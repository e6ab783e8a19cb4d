use uuid::Uuid;

use super::FriendsChanged;
use crate::error::ApiResult;
use crate::state::AppState;

/// Deletes the friendships, requests and blocks of a user who has no Moments or reactions left,
/// in both directions.
pub async fn delete_relationships(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let user_ids = sqlx::query_scalar!(
        r#"WITH friends AS (
               DELETE FROM friendships WHERE user_id = $1 OR friend_id = $1 RETURNING user_id
           ), requests AS (
               DELETE FROM friend_requests WHERE requester_id = $1 OR addressee_id = $1
               RETURNING requester_id, addressee_id
           ), removed_blocks AS (
               DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1 RETURNING blocker_id
           )
           SELECT user_id AS "user_id!" FROM friends
           UNION SELECT requester_id FROM requests
           UNION SELECT addressee_id FROM requests
           UNION SELECT blocker_id FROM removed_blocks"#,
        user_id,
    )
    .fetch_all(&state.db)
    .await?;

    state.realtime.emit_to_users(&user_ids, &FriendsChanged {});

    Ok(())
}
