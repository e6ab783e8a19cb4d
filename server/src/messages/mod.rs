//! The entries of a conversation: sending, reading, receipts, deletion and push.

mod batchers;
mod deletion;
mod history;
mod push;
mod queries;
mod receipts;
mod routes;
mod send;
mod server_entries;
mod types;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use batchers::MessageBatchers;
pub use deletion::{delete_authored_messages, delete_message_by_id};
pub use history::load_previews;
pub use push::MessagePushJob;
pub use queries::can_read_message;
pub use receipts::{ConversationRead, MessageStatusChanged, UpdateMarkerRequest, update_marker};
pub use send::{SendMessageAck, SendMessageRequest, send_message};
pub use server_entries::{
    NewEntry, ServerEntry, StoredEntry, insert_server_entries, insert_server_entry,
};
pub use types::{MessageReference, MessageSet, SystemEvent};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(routes::list_messages))
        .routes(routes!(routes::list_message_changes))
        .routes(routes!(routes::get_message, routes::delete_message))
        .routes(routes!(routes::list_message_receipts))
}
