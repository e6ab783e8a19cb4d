//! Accounts, and how users find each other.

mod models;
pub mod queries;

pub use models::{Account, NewUser, UserSummary, VerificationStatus};
