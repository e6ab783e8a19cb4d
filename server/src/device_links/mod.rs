//! Links a desktop to an account through a QR code. See `docs/desktop.md`.

mod desktop_routes;
mod phone_routes;
mod queries;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::auth::sessions::{SessionEnd, end_sessions};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(desktop_routes::create_device_link))
        .routes(routes!(desktop_routes::claim_device_link))
        .routes(routes!(phone_routes::scan_device_link))
        .routes(routes!(phone_routes::approve_device_link))
}

/// Deletes expired links. A desktop that was approved but never obtained its session is revoked,
/// since senders would otherwise keep encrypting for it.
pub async fn delete_expired_device_links(state: AppState) -> anyhow::Result<()> {
    let now = state.now();

    for device in queries::list_unclaimed_devices(&state.db, now).await? {
        let mut transaction = state.db.begin().await?;
        let sessions = end_sessions(
            &mut transaction,
            device.user_id,
            Some(device.id),
            SessionEnd::Revocation,
        )
        .await?;
        transaction.commit().await?;

        sessions.disconnect(&state);
    }

    Ok(queries::delete_expired_links(&state.db, now).await?)
}
