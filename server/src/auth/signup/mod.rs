//! Sign-up in three steps: details, phone code, email code.

mod codes;
mod delivery;
mod models;
mod queries;
mod routes;

pub use delivery::DeliverSignupCode;
pub(super) use routes::create_router;
