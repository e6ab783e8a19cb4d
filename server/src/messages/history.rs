//! Pages, catch-up and previews.

use std::collections::{BTreeSet, HashMap};

use sqlx::PgPool;
use uuid::Uuid;

use super::queries::{self, EntryPosition};
use super::types::{
    Message, MessageChanges, MessageKind, MessagePage, MessageReference, MessageSet,
};
use crate::auth::AuthenticatedDevice;
use crate::conversations::get_membership;
use crate::error::ApiResult;
use crate::users::UserSummary;
use crate::users::queries::list_user_summaries;

/// Loads the newest `limit` messages below the sequence number `before`.
pub async fn load_page(
    db: &PgPool,
    viewer: AuthenticatedDevice,
    conversation_id: Uuid,
    before: Option<i64>,
    limit: u16,
) -> ApiResult<MessagePage> {
    // Read first: every entry up to this number is committed, so the later queries see it.
    let covered = get_membership(db, conversation_id, viewer.user_id)
        .await?
        .last_sequence_number;

    let through = before.map_or(covered, |before| before.saturating_sub(1));
    let fetch_count = i64::from(limit) + 1;
    let mut positions =
        queries::list_messages_through(db, conversation_id, viewer.user_id, through, fetch_count)
            .await?;
    let next_before = truncate_page(&mut positions, limit);

    Ok(MessagePage {
        set: load_annotated_messages(db, viewer, &list_ids(&positions)).await?,
        next_before,
        covered_sequence_number: covered,
    })
}

/// Loads the oldest `limit` entries above the sequence number `after`.
pub async fn load_changes(
    db: &PgPool,
    viewer: AuthenticatedDevice,
    conversation_id: Uuid,
    after: i64,
    limit: u16,
) -> ApiResult<MessageChanges> {
    // Read first: every entry up to this number is committed, so the later queries see it.
    let covered = get_membership(db, conversation_id, viewer.user_id)
        .await?
        .last_sequence_number;

    let fetch_count = i64::from(limit) + 1;
    let mut positions =
        queries::list_entries_after(db, conversation_id, viewer.user_id, after, fetch_count)
            .await?;
    let next_after = truncate_page(&mut positions, limit);
    let messages = queries::load_messages(db, viewer.device_id, &list_ids(&positions)).await?;

    Ok(MessageChanges {
        set: create_message_set(db, messages).await?,
        covered_sequence_number: next_after.unwrap_or(covered),
        has_more: next_after.is_some(),
    })
}

/// Loads messages that the viewer may read, with their latest edits and reactions.
pub async fn load_annotated_messages(
    db: &PgPool,
    viewer: AuthenticatedDevice,
    message_ids: &[Uuid],
) -> sqlx::Result<MessageSet> {
    let kinds = [MessageKind::Edit, MessageKind::Reaction];
    let messages = load_with_annotations(db, viewer, message_ids, &kinds).await?;

    create_message_set(db, messages).await
}

/// Loads messages that the viewer may read, with their latest edits, by conversation id.
pub async fn load_previews(
    db: &PgPool,
    viewer: AuthenticatedDevice,
    message_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, MessageSet>> {
    let messages = load_with_annotations(db, viewer, message_ids, &[MessageKind::Edit]).await?;
    let MessageSet { messages, users } = create_message_set(db, messages).await?;
    let users_by_id: HashMap<Uuid, UserSummary> =
        users.into_iter().map(|user| (user.id, user)).collect();

    let mut previews: HashMap<Uuid, MessageSet> = HashMap::new();
    for message in messages {
        previews
            .entry(message.entry.conversation_id)
            .or_default()
            .messages
            .push(message);
    }
    for preview in previews.values_mut() {
        let user_ids = list_named_user_ids(&preview.messages);
        preview.users = user_ids
            .iter()
            .filter_map(|id| users_by_id.get(id).cloned())
            .collect();
    }

    Ok(previews)
}

async fn load_with_annotations(
    db: &PgPool,
    viewer: AuthenticatedDevice,
    message_ids: &[Uuid],
    kinds: &[MessageKind],
) -> sqlx::Result<Vec<Message>> {
    let mut entry_ids =
        queries::list_annotation_ids(db, viewer.user_id, message_ids, kinds).await?;
    entry_ids.extend(message_ids);

    queries::load_messages(db, viewer.device_id, &entry_ids).await
}

async fn create_message_set(db: &PgPool, messages: Vec<Message>) -> sqlx::Result<MessageSet> {
    let users = list_user_summaries(db, &list_named_user_ids(&messages)).await?;

    Ok(MessageSet { messages, users })
}

fn list_named_user_ids(messages: &[Message]) -> Vec<Uuid> {
    let mut named_ids = BTreeSet::new();
    for Message { entry, .. } in messages {
        named_ids.insert(entry.sender_id);
        if let Some(MessageReference::System { user_ids, .. }) = &entry.reference {
            named_ids.extend(user_ids);
        }
    }

    named_ids.into_iter().collect()
}

/// Keeps `limit` positions. If there were more, returns the sequence number of the last one kept.
fn truncate_page(positions: &mut Vec<EntryPosition>, limit: u16) -> Option<i64> {
    if positions.len() <= usize::from(limit) {
        return None;
    }

    positions.truncate(usize::from(limit));
    positions.last().map(|position| position.sequence_number)
}

fn list_ids(positions: &[EntryPosition]) -> Vec<Uuid> {
    positions.iter().map(|position| position.id).collect()
}
