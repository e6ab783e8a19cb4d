//! Integration tests: the real router and a real PostgreSQL database, with fake providers.

mod accounts;
mod calls;
mod desktop;
mod foundation;
mod friends;
mod media;
mod messaging;
mod moderation;
mod moments;
mod stores;
mod support;
mod verification;
mod wallet;
