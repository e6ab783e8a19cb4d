//! The Ciranda API and realtime server.
