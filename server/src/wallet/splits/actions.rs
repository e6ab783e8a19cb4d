//! The changes of a bill that move no money. Repeating one returns the bill unchanged.

use axum::extract::State;
use uuid::Uuid;

use super::cards::ShareRequest;
use super::change::SplitBillChange;
use super::push::SharePushJob;
use super::reading::{SplitBill, SplitBillState, SplitShareStatus};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::friends::require_not_blocked;
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::wallet::locked_wallets::LockedWallets;

#[utoipa::path(
    post,
    path = "/split-bills/{splitBillId}/decline",
    tag = "wallet",
    params(("splitBillId" = Uuid, Path)),
    responses((status = 200, body = SplitBill))
)]
pub async fn decline_split_share(
    State(state): State<AppState>,
    AuthenticatedDevice { user_id, .. }: AuthenticatedDevice,
    Path(split_bill_id): Path<Uuid>,
) -> ApiResult<Json<SplitBill>> {
    let mut change = SplitBillChange::begin(&state, split_bill_id, user_id).await?;
    if change.get_share(user_id)?.status == SplitShareStatus::Declined {
        return Ok(Json(change.bill));
    }

    change
        .update_share(user_id, SplitShareStatus::Open, SplitShareStatus::Declined)
        .await?;
    let push_job = SharePushJob {
        split_bill_id,
        participant_id: user_id,
    };
    enqueue_job(&mut change.connection, &push_job).await?;

    Ok(Json(change.commit(&state).await?))
}

/// Cancels an unsettled bill, for its creator. Paid shares are not refunded.
#[utoipa::path(
    post,
    path = "/split-bills/{splitBillId}/cancel",
    tag = "wallet",
    params(("splitBillId" = Uuid, Path)),
    responses((status = 200, body = SplitBill))
)]
pub async fn cancel_split_bill(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path(split_bill_id): Path<Uuid>,
) -> ApiResult<Json<SplitBill>> {
    let mut change = SplitBillChange::begin(&state, split_bill_id, caller.user_id).await?;
    change.require_creator()?;
    if change.bill.state == SplitBillState::Cancelled {
        return Ok(Json(change.bill));
    }

    change.require_open_bill()?;
    sqlx::query!(
        "UPDATE split_bills SET state = 'cancelled' WHERE id = $1",
        split_bill_id
    )
    .execute(&mut *change.connection)
    .await?;

    Ok(Json(change.commit(&state).await?))
}

/// Opens a declined share again, with a new card in the direct chat of creator and participant.
#[utoipa::path(
    post,
    path = "/split-bills/{splitBillId}/shares/{userId}/request",
    tag = "wallet",
    params(("splitBillId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 200, body = SplitBill))
)]
pub async fn request_split_share(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Path((split_bill_id, participant_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<SplitBill>> {
    let mut change = SplitBillChange::begin(&state, split_bill_id, caller.user_id).await?;
    change.require_creator()?;
    change.require_open_bill()?;
    if change.get_share(participant_id)?.status == SplitShareStatus::Open {
        return Ok(Json(change.bill));
    }

    let now = state.now();
    let participant_ids = [participant_id];
    LockedWallets::acquire(&mut change.connection, &participant_ids, now)
        .await?
        .get_open_wallet(participant_id)?;
    require_not_blocked(&mut *change.connection, caller.user_id, &participant_ids).await?;
    change
        .update_share(
            participant_id,
            SplitShareStatus::Declined,
            SplitShareStatus::Open,
        )
        .await?;

    let share_request = ShareRequest {
        split_bill_id,
        creator_id: caller.user_id,
        participant_ids: &participant_ids,
    };
    let cards = share_request
        .post_direct_cards(&mut change.connection, now)
        .await?;
    let bill = change.commit(&state).await?;
    for card in cards {
        card.emit(&state);
    }

    Ok(Json(bill))
}
