//! Accounts, and how users find each other.

pub mod fields;
mod models;
mod phone_numbers;
pub mod queries;
mod registration;
mod routes;
mod search;

pub use models::{Account, NewUser, UserSummary, VerificationStatus};
pub use registration::{check_identifiers_available, create_user};
pub use routes::create_router;
