//! Push notifications to devices that have no open socket.

use futures_util::{StreamExt, stream};
use uuid::Uuid;

use crate::devices::queries::{self, PushTarget};
use crate::locale::Locale;
use crate::providers::{PushMessage, PushOutcome};
use crate::state::AppState;

pub use crate::providers::PushNotification;

const MAX_CONCURRENT_PUSHES: usize = 16;

/// Notifies those of the devices that have a push token and are not connected, each in its
/// user's language. Fails only if every push failed, so that a retry never repeats one.
pub async fn push_to_devices(
    state: &AppState,
    device_ids: &[Uuid],
    create_notification: impl Fn(Locale) -> PushNotification,
) -> anyhow::Result<()> {
    let connected_ids = state.realtime.list_connected_devices(device_ids).await;
    let offline_ids: Vec<Uuid> = device_ids
        .iter()
        .copied()
        .filter(|id| !connected_ids.contains(id))
        .collect();
    if offline_ids.is_empty() {
        return Ok(());
    }

    let mut pushes = Vec::new();
    for target in queries::list_push_targets(&state.db, &offline_ids).await? {
        let notification = create_notification(target.locale);
        pushes.push(push_to_target(state, target, notification));
    }

    let results: Vec<_> = stream::iter(pushes)
        .buffer_unordered(MAX_CONCURRENT_PUSHES)
        .collect()
        .await;
    for error in results.iter().filter_map(|result| result.as_ref().err()) {
        tracing::warn!("push failed: {error:#}");
    }

    anyhow::ensure!(
        results.is_empty() || results.iter().any(Result::is_ok),
        "all {} pushes failed",
        results.len()
    );

    Ok(())
}

/// Calls [`push_to_devices`] with every device of each user.
pub async fn push_to_users(
    state: &AppState,
    user_ids: &[Uuid],
    create_notification: impl Fn(Locale) -> PushNotification,
) -> anyhow::Result<()> {
    let device_ids = queries::list_active_device_ids(&state.db, user_ids).await?;

    push_to_devices(state, &device_ids, create_notification).await
}

async fn push_to_target(
    state: &AppState,
    target: PushTarget,
    notification: PushNotification,
) -> anyhow::Result<()> {
    let message = PushMessage {
        platform: target.platform,
        token: target.push_token.clone(),
        notification,
    };

    if state.providers.push.send_push(message).await? == PushOutcome::TokenExpired {
        queries::clear_push_token(&state.db, &target.push_token).await?;
    }

    Ok(())
}
