//! Friend requests, friendships, the close list and blocks.

mod blocks;
mod close_list;
mod erasure;
mod friendships;
mod profiles;
mod push;
mod relationship;
mod requests;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use blocks::require_not_blocked;
pub use erasure::delete_relationships;
pub use push::FriendPushJob;

use crate::realtime::ServerEvent;
use crate::state::AppState;

pub const MAX_FRIEND_COUNT: usize = 5_000;

/// The recipient's friends, requests, close list or blocks changed.
#[derive(Serialize, ToSchema)]
pub struct FriendsChanged {}

impl ServerEvent for FriendsChanged {
    const NAME: &str = "friends:changed";
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(profiles::get_user_profile))
        .routes(routes!(profiles::list_user_profiles))
        .routes(routes!(friendships::list_friends))
        .routes(routes!(friendships::get_friend_summary))
        .routes(routes!(friendships::remove_friend))
        .routes(routes!(requests::list_friend_requests))
        .routes(routes!(
            requests::send_friend_request,
            requests::delete_friend_request
        ))
        .routes(routes!(requests::accept_friend_request))
        .routes(routes!(close_list::update_close_list))
        .routes(routes!(blocks::list_blocked_users))
        .routes(routes!(blocks::block_user, blocks::unblock_user))
}
