//! Sign-up, sign-in, sessions and password reset. See `docs/accounts.md`.

mod extractor;
pub mod sessions;

pub use extractor::{AuthenticatedDevice, DEVICE_REQUEST_LIMIT, authenticate_token};
