use uuid::Uuid;

use super::groups::GroupChange;
use crate::error::ApiResult;
use crate::state::AppState;

/// Makes the user leave each group, which appoints a new admin where one is needed.
pub async fn leave_all_groups(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let group_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM member_conversations
           WHERE user_id = $1 AND type = 'group' AND is_current"#,
        user_id,
    )
    .fetch_all(&state.db)
    .await?;

    for group_id in group_ids {
        let mut change = GroupChange::begin(state, group_id, user_id).await?;
        change.leave().await?;
        change.commit(state).await?;
    }

    Ok(())
}
