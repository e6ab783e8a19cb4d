//! Video calls: who is rung, who is in a call, and the signalling between participants.

mod change;
mod ice;
mod joining;
mod leases;
mod lifecycle;
mod push;
mod queries;
mod routes;
mod signalling;
mod starting;
mod types;

use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use ice::IceConfig;
pub use joining::{decline_call, join_call, leave_call};
pub use leases::{enforce_call_timeouts, renew_lease};
pub use push::CallPushJob;
pub use signalling::relay_signal;

use crate::state::AppState;

/// The payloads of socket events, which no route references.
#[derive(OpenApi)]
#[openapi(components(schemas(
    joining::CallFull,
    joining::DeclineCallRequest,
    joining::JoinCallRequest,
    joining::LeaveCallRequest,
    leases::LeaseExpiring,
    leases::RenewLeaseRequest,
    signalling::CallSignal,
    types::CallLease,
)))]
struct EventSchemas;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(EventSchemas::openapi())
        .routes(routes!(routes::list_calls))
        .routes(routes!(routes::list_live_calls))
        .routes(routes!(routes::get_call))
}
