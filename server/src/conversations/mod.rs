//! Direct and group conversations: the list, membership and typing indicators.

mod devices;
mod direct;
mod erasure;
mod group_queries;
mod group_routes;
mod groups;
mod membership;
mod queries;
mod routes;
mod types;
mod typing;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use devices::{DevicePublicKeys, list_member_devices};
pub use direct::{
    get_or_create_direct_conversation, get_or_create_direct_conversations, require_peer_not_blocked,
};
pub use erasure::leave_all_groups;
pub use membership::{
    Membership, create_not_member_error, get_membership, is_current_member, lock_membership,
};
pub use types::ConversationChanged;
pub use typing::{TypingRequest, UserTyping, relay_typing};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(routes::list_conversations))
        .routes(routes!(routes::open_direct_conversation))
        .routes(routes!(
            routes::get_conversation,
            group_routes::update_group
        ))
        .routes(routes!(routes::set_conversation_muted))
        .routes(routes!(routes::list_members, group_routes::add_members))
        .routes(routes!(group_routes::create_group))
        .routes(routes!(group_routes::remove_member))
        .routes(routes!(group_routes::promote_member))
        .routes(routes!(devices::list_conversation_devices))
}
