//! Moments, their audiences and reactions. `migrations/0005_moments.sql` defines who sees what.

mod activity;
mod audience;
mod audience_preview;
mod comments;
mod erasure;
mod events;
mod feed;
mod feed_keys;
mod likes;
mod media_items;
mod moment;
mod publishing;
mod push;
mod reactions;
mod reading;
mod settings;
mod visibility;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use erasure::delete_authored_moments;
pub use events::{MomentActivityChanged, MomentCreated, MomentReactionsChanged, MomentsChanged};
pub use publishing::delete_owned_moments;
pub use push::{MomentPushJob, ReactionPushJob};
pub use reactions::delete_reaction;
pub use visibility::{
    VisibilityChange, VisibilityScope, can_view_moment, list_mutual_reaction_viewer_ids,
};

use crate::state::AppState;

/// The number of Moments that one request can preview, update or delete.
const MAX_SELECTED_MOMENT_COUNT: usize = 100;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(feed::list_feed, publishing::create_moment))
        .routes(routes!(feed::revalidate_moments))
        .routes(routes!(publishing::delete_moments))
        .routes(routes!(reading::get_moment))
        .routes(routes!(reading::list_user_moments))
        .routes(routes!(audience::update_moment_audience))
        .routes(routes!(audience_preview::preview_moment_audience))
        .routes(routes!(
            settings::get_moment_settings,
            settings::update_moment_settings
        ))
        .routes(routes!(likes::like_moment, likes::unlike_moment))
        .routes(routes!(likes::list_moment_likes))
        .routes(routes!(
            comments::list_moment_comments,
            comments::create_moment_comment
        ))
        .routes(routes!(comments::delete_moment_comment))
        .routes(routes!(activity::list_moment_activity))
        .routes(routes!(activity::count_unread_moment_activity))
        .routes(routes!(activity::mark_moment_activity_read))
}
