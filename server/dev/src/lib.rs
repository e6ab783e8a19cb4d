//! Fake providers and database tooling, shared by the development server and the tests.

pub mod database;
pub mod gateway;
pub mod inbox;
pub mod inbox_routes;
pub mod reviewer_routes;
