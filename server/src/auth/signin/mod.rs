//! Sign-in in two steps: the password yields a challenge, and a device that signs the challenge
//! gets a session.

mod challenges;
mod models;
mod routes;

pub use challenges::{SigninChallenge, create_challenge};
pub use routes::create_router;
