//! The steps that time takes: automatic delivery, release, and escalation of a refund request.

use uuid::Uuid;

use super::change::OrderChange;
use super::model::RefundRequestStatus;
use super::rules::ScheduledStep;
use crate::error::ApiResult;
use crate::state::AppState;

/// Takes every step that is due. An order that fails is tried again in the next run.
pub async fn advance_due_orders(state: AppState) -> anyhow::Result<()> {
    let order_ids = sqlx::query_scalar!(
        "SELECT id FROM orders WHERE next_step_at <= $1 ORDER BY next_step_at",
        state.now()
    )
    .fetch_all(&state.db)
    .await?;

    for order_id in order_ids {
        if let Err(error) = advance_order(&state, order_id).await {
            tracing::error!(%order_id, %error, "cannot advance the order");
        }
    }

    Ok(())
}

async fn advance_order(state: &AppState, order_id: Uuid) -> ApiResult<()> {
    let mut change = OrderChange::begin(state, order_id, None).await?;

    // A user or another node may have changed the order since it was selected.
    let due_step = change
        .order
        .find_scheduled_step()
        .filter(|(_, due_at)| *due_at <= change.now);
    let Some((step, _)) = due_step else {
        return Ok(());
    };

    match step {
        ScheduledStep::MarkDelivered => change.mark_delivered().await?,
        ScheduledStep::ReleaseEscrow => change.release_escrow().await?,
        ScheduledStep::EscalateRefundRequest => {
            change
                .update_refund_request(RefundRequestStatus::InReview, None)
                .await?;
        }
    }

    change.commit(state).await
}
