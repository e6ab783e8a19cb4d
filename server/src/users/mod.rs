//! Accounts, and how users find each other.

mod events;
pub mod fields;
mod models;
mod phone_numbers;
pub mod queries;
mod registration;
mod routes;
mod search;

pub use events::{UserChanged, emit_user_change};
pub use models::{Account, NewUser, UserSummary, VerificationStatus};
pub use registration::{check_identifiers_available, create_user, retire_username};
pub use routes::create_router;
