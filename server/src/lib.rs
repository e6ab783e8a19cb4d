//! The Ciranda API and realtime server.

pub mod app;
pub mod auth;
pub mod base64_bytes;
pub mod clock;
pub mod config;
pub mod database;
pub mod devices;
pub mod error;
pub mod extract;
pub mod health;
pub mod jobs;
pub mod locale;
pub mod middleware;
pub mod openapi;
pub mod pagination;
pub mod providers;
pub mod push;
pub mod rate_limit;
pub mod realtime;
pub mod secret;
pub mod server;
pub mod state;
pub mod users;
pub mod validation;
