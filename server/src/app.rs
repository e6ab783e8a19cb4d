//! Lists every area's routes, socket events and jobs.

use utoipa_axum::router::OpenApiRouter;

use crate::jobs::JobRegistry;
use crate::realtime::EventRegistry;
use crate::state::AppState;

/// Returns the HTTP routes together with their OpenAPI description.
pub fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::health::create_router())
        .merge(crate::auth::create_router())
        .merge(crate::users::create_router())
        .merge(crate::devices::create_router())
        .merge(crate::device_links::create_router())
        .merge(crate::history_transfers::create_router())
        .merge(crate::account::create_router())
        .merge(crate::review::create_router())
        .merge(crate::verification::create_router())
        .merge(crate::reports::create_router())
        .merge(crate::friends::create_router())
        .merge(crate::media::create_router())
        .merge(crate::moments::create_router())
        .merge(crate::conversations::create_router())
        .merge(crate::messages::create_router())
        .merge(crate::presence::create_router())
        .merge(crate::wallet::create_router())
        .merge(crate::stores::create_router())
        .merge(crate::calls::create_router())
}

/// Returns the handlers of the socket events that clients send.
pub fn create_event_registry() -> EventRegistry {
    let mut events = EventRegistry::default();

    events.on_connection_change(crate::devices::record_last_seen);
    events.on_connection_change(crate::presence::emit_connection_change);

    events.on("message:send", crate::messages::send_message);
    events.on("message:status", crate::messages::update_marker);
    events.on("conversation:typing", crate::conversations::relay_typing);

    events.on("call:join", crate::calls::join_call);
    events.on("call:leave", crate::calls::leave_call);
    events.on("call:decline", crate::calls::decline_call);
    events.on("call:renew", crate::calls::renew_lease);
    events.on("call:signal", crate::calls::relay_signal);

    events
}

/// Returns the queued and periodic background jobs.
pub fn create_job_registry() -> JobRegistry {
    let mut jobs = JobRegistry::default();

    jobs.add::<crate::auth::signup::DeliverSignupCode>();
    jobs.add::<crate::auth::reset::DeliverResetLink>();
    jobs.add::<crate::devices::AnnounceNewDevice>();

    jobs.add_periodic(
        "delete_expired_auth_records",
        "0 */10 * * * *",
        crate::auth::delete_expired_auth_records,
    );
    jobs.add_periodic(
        "delete_expired_device_links",
        "0 * * * * *",
        crate::device_links::delete_expired_device_links,
    );
    jobs.add_periodic(
        "delete_revoked_transfers",
        "0 0 * * * *",
        crate::history_transfers::delete_revoked_transfers,
    );

    jobs.add_periodic(
        "delete_finished_jobs",
        "0 */10 * * * *",
        crate::jobs::delete_finished_jobs,
    );
    jobs.add_periodic(
        "prune_rate_limits",
        "0 * * * * *",
        crate::rate_limit::prune_rate_limits,
    );

    jobs.add::<crate::verification::VerificationPushJob>();
    jobs.add::<crate::reports::RemoveContentJob>();
    jobs.add::<crate::account::EraseAccountJob>();
    jobs.add_periodic(
        "delete_expired_documents",
        "0 5 * * * *",
        crate::verification::delete_expired_documents,
    );
    jobs.add_periodic(
        "delete_expired_reports",
        "0 5 * * * *",
        crate::reports::delete_expired_reports,
    );
    jobs.add_periodic(
        "resume_account_erasures",
        "0 5 * * * *",
        crate::account::resume_account_erasures,
    );

    jobs.add::<crate::friends::FriendPushJob>();
    jobs.add::<crate::moments::MomentPushJob>();
    jobs.add::<crate::moments::ReactionPushJob>();
    jobs.add_periodic(
        "delete_unused_media",
        "0 */10 * * * *",
        crate::media::delete_unused_media,
    );

    jobs.add::<crate::messages::MessagePushJob>();

    jobs.add::<crate::wallet::TransactionPushJob>();
    jobs.add::<crate::wallet::SharePushJob>();
    jobs.add_periodic(
        "reconcile_transactions",
        "*/5 * * * * *",
        crate::wallet::reconcile_transactions,
    );

    jobs.add::<crate::stores::OrderPushJob>();
    jobs.add::<crate::stores::StorePushJob>();
    jobs.add_periodic(
        "advance_due_orders",
        "0 * * * * *",
        crate::stores::advance_due_orders,
    );

    jobs.add::<crate::calls::CallPushJob>();
    jobs.add_periodic(
        "enforce_call_timeouts",
        "*/2 * * * * *",
        crate::calls::enforce_call_timeouts,
    );

    jobs
}
