//! The database transaction in which a bill changes.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::SplitBillChanged;
use super::reading::{SplitBill, SplitBillState, SplitShare, SplitShareStatus, load_split_bill};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Holds the bill's row lock, and tells the bill's viewers of the change after it commits.
pub(super) struct SplitBillChange {
    pub connection: PgTransaction<'static>,
    /// The bill before the change.
    pub bill: SplitBill,
    caller_id: Uuid,
}

impl SplitBillChange {
    pub async fn begin(state: &AppState, split_bill_id: Uuid, caller_id: Uuid) -> ApiResult<Self> {
        let mut connection = state.db.begin().await?;
        sqlx::query!(
            "SELECT id FROM split_bills WHERE id = $1 FOR NO KEY UPDATE",
            split_bill_id
        )
        .fetch_optional(&mut *connection)
        .await?;
        let bill = load_split_bill(&mut *connection, split_bill_id, caller_id).await?;

        Ok(Self {
            connection,
            bill,
            caller_id,
        })
    }

    pub fn require_creator(&self) -> ApiResult<()> {
        if self.bill.creator.id != self.caller_id {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "the caller is not the bill's creator",
            ));
        }

        Ok(())
    }

    pub fn require_open_bill(&self) -> ApiResult<()> {
        match self.bill.state {
            SplitBillState::Open => Ok(()),
            other => Err(ApiError::new(
                ErrorCode::SplitNotOpen,
                format!("the bill's state is {other:?}"),
            )),
        }
    }

    pub fn get_share(&self, user_id: Uuid) -> ApiResult<&SplitShare> {
        let mut shares = self.bill.shares.iter();

        shares
            .find(|share| share.user.id == user_id)
            .ok_or_else(|| ApiError::not_found("share"))
    }

    /// Moves a share of an open bill from `expected_status` to `status`. The last payment settles
    /// the bill.
    pub async fn update_share(
        &mut self,
        user_id: Uuid,
        expected_status: SplitShareStatus,
        status: SplitShareStatus,
    ) -> ApiResult<()> {
        self.require_open_bill()?;
        let current_status = self.get_share(user_id)?.status;
        if current_status != expected_status {
            let message = format!("the share is {current_status:?}, not {expected_status:?}");
            return Err(ApiError::new(ErrorCode::ShareNotOpen, message));
        }

        sqlx::query!(
            "WITH share AS (
                 UPDATE split_shares SET status = $3 WHERE split_bill_id = $1 AND user_id = $2
             )
             UPDATE split_bills SET state = 'settled'
             WHERE id = $1 AND $3 = 'paid' AND NOT EXISTS (
                 SELECT FROM split_shares
                 WHERE split_bill_id = $1 AND user_id <> $2 AND status <> 'paid'
             )",
            self.bill.id,
            user_id,
            status as SplitShareStatus,
        )
        .execute(&mut *self.connection)
        .await?;

        Ok(())
    }

    /// Returns the bill after the change.
    pub async fn commit(mut self, state: &AppState) -> ApiResult<SplitBill> {
        let bill = load_split_bill(&mut *self.connection, self.bill.id, self.caller_id).await?;
        self.connection.commit().await?;

        let event = SplitBillChanged {
            split_bill_id: bill.id,
        };
        state.realtime.emit_to_users(&bill.viewer_ids, &event);

        Ok(bill)
    }
}

/// Cancels the open bills that a user created, and declines their open shares of other bills.
pub async fn withdraw_from_split_bills(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH bill AS MATERIALIZED (
             SELECT id, creator_id FROM split_bills
             WHERE state = 'open' AND id IN (SELECT split_bill_id FROM split_shares WHERE user_id = $1)
             ORDER BY id
             FOR NO KEY UPDATE
         ),
         declined AS (
             UPDATE split_shares SET status = 'declined'
             WHERE split_bill_id IN (SELECT id FROM bill) AND user_id = $1 AND status = 'open'
         )
         UPDATE split_bills SET state = 'cancelled'
         WHERE id IN (SELECT id FROM bill WHERE creator_id = $1)",
        user_id,
    )
    .execute(connection)
    .await?;

    Ok(())
}
