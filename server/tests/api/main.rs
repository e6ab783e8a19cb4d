//! Integration tests: the real router and a real PostgreSQL database, with fake providers.

mod foundation;
mod friends;
mod media;
mod messaging;
mod moments;
mod support;
