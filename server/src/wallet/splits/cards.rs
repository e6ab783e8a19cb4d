//! The request cards of a bill in chats.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::conversations::get_or_create_direct_conversations;
use crate::error::{ApiError, ApiResult};
use crate::messages::{
    MessageReference, NewEntry, ServerEntry, StoredEntry, insert_server_entries,
    insert_server_entry,
};

/// What a card asks of whom.
pub(super) struct ShareRequest<'a> {
    pub split_bill_id: Uuid,
    pub creator_id: Uuid,
    pub participant_ids: &'a [Uuid],
}

impl ShareRequest<'_> {
    /// Puts a card in the creator's direct chat with each participant.
    pub async fn post_direct_cards(
        &self,
        connection: &mut PgConnection,
        now: DateTime<Utc>,
    ) -> anyhow::Result<Vec<StoredEntry>> {
        let pairs: Vec<(Uuid, Uuid)> = self
            .participant_ids
            .iter()
            .map(|participant_id| (self.creator_id, *participant_id))
            .collect();
        let cards = get_or_create_direct_conversations(connection, &pairs, now)
            .await?
            .into_iter()
            .map(|conversation_id| NewEntry {
                conversation_id,
                sender_id: self.creator_id,
                entry: self.create_entry(),
            })
            .collect();

        insert_server_entries(connection, cards, now).await
    }

    /// Puts one card in a group of the creator, of which every participant must be a member.
    pub async fn post_group_card(
        &self,
        connection: &mut PgConnection,
        group_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<StoredEntry> {
        let entry = self.create_entry();
        let card = insert_server_entry(connection, group_id, self.creator_id, entry, now).await?;
        if self
            .participant_ids
            .iter()
            .any(|id| !card.recipient_ids.contains(id))
        {
            return Err(ApiError::invalid_field(
                "participantIds",
                "must be members of the group",
            ));
        }

        sqlx::query!(
            "UPDATE split_bills SET conversation_id = $2, card_sequence_number = $3 WHERE id = $1",
            self.split_bill_id,
            group_id,
            card.message.entry.sequence_number,
        )
        .execute(connection)
        .await?;

        Ok(card)
    }

    fn create_entry(&self) -> ServerEntry {
        ServerEntry::Reference(MessageReference::Split {
            id: self.split_bill_id,
        })
    }
}
