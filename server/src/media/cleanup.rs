use chrono::TimeDelta;

use crate::state::AppState;

const UNATTACHED_MEDIA_LIFETIME: TimeDelta = TimeDelta::hours(24);
const DELETION_BATCH_SIZE: i64 = 200;

/// Deletes discarded files, and uploads that were not attached in time.
pub async fn delete_unused_media(state: AppState) -> anyhow::Result<()> {
    // Discarding first means that an upload cannot be attached while its files are being deleted.
    sqlx::query!(
        "UPDATE media SET discarded_at = $1
         WHERE parent_id IS NULL AND discarded_at IS NULL AND created_at < $2",
        state.now(),
        state.now() - UNATTACHED_MEDIA_LIFETIME,
    )
    .execute(&state.db)
    .await?;

    loop {
        let media_refs = sqlx::query_scalar!(
            "SELECT id FROM media WHERE discarded_at IS NOT NULL ORDER BY discarded_at LIMIT $1",
            DELETION_BATCH_SIZE,
        )
        .fetch_all(&state.db)
        .await?;
        if media_refs.is_empty() {
            return Ok(());
        }

        for &media_ref in &media_refs {
            state.media_store.delete_files(media_ref).await?;
        }
        sqlx::query!("DELETE FROM media WHERE id = ANY($1)", &media_refs)
            .execute(&state.db)
            .await?;
    }
}
