use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::profiles::{Relationship, list_profiles};
use super::relationship::RelationshipChange;
use crate::jobs::Job;
use crate::locale::Locale;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub(super) enum FriendPushKind {
    FriendRequest,
    FriendAccepted,
}

impl FriendPushKind {
    fn get_expected_relationship(self) -> Relationship {
        match self {
            Self::FriendRequest => Relationship::RequestReceived,
            Self::FriendAccepted => Relationship::Friend,
        }
    }

    fn get_body(self, locale: Locale) -> &'static str {
        match (self, locale) {
            (Self::FriendRequest, Locale::En) => "Sent you a friend request",
            (Self::FriendRequest, Locale::PtBr) => "Enviou um pedido de amizade",
            (Self::FriendAccepted, Locale::En) => "Accepted your friend request",
            (Self::FriendAccepted, Locale::PtBr) => "Aceitou seu pedido de amizade",
        }
    }
}

/// Announces a request or its acceptance, unless the relationship has changed since.
#[derive(Serialize, Deserialize)]
pub struct FriendPushJob {
    kind: FriendPushKind,
    sender_id: Uuid,
    recipient_id: Uuid,
}

impl FriendPushJob {
    pub(super) fn new(kind: FriendPushKind, change: &RelationshipChange) -> Self {
        Self {
            kind,
            sender_id: change.caller_id,
            recipient_id: change.user_id,
        }
    }
}

impl Job for FriendPushJob {
    const KIND: &str = "friend_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let sender = list_profiles(&state.db, self.recipient_id, &[self.sender_id])
            .await?
            .pop();
        let expected_relationship = self.kind.get_expected_relationship();
        let Some(sender) = sender.filter(|sender| sender.relationship == expected_relationship)
        else {
            return Ok(());
        };

        push_to_users(&state, &[self.recipient_id], |locale| PushNotification {
            title: sender.user.display_name.clone(),
            body: self.kind.get_body(locale).to_owned(),
            data: json!({ "type": self.kind, "userId": self.sender_id }),
        })
        .await
    }
}
