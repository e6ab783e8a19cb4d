//! Socket events. None carries content, so a late or misdirected event reveals nothing.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::realtime::ServerEvent;

/// What the recipient may see, or who may see the recipient's Moments, has changed.
#[derive(Serialize, ToSchema)]
pub struct MomentsChanged {}

impl ServerEvent for MomentsChanged {
    const NAME: &str = "moments:changed";
}

/// A Moment that the recipient may see was published.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentCreated {
    pub moment_id: Uuid,
}

impl ServerEvent for MomentCreated {
    const NAME: &str = "moment:created";
}

/// A like or comment that the recipient may see was added or removed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentReactionsChanged {
    pub moment_id: Uuid,
}

impl ServerEvent for MomentReactionsChanged {
    const NAME: &str = "moment:reactions";
}

/// The recipient's activity list or its unread count has changed.
#[derive(Serialize, ToSchema)]
pub struct MomentActivityChanged {}

impl ServerEvent for MomentActivityChanged {
    const NAME: &str = "moment:activity";
}
