//! The database transaction in which an order changes.

use chrono::{DateTime, Utc};
use sqlx::PgTransaction;
use uuid::Uuid;

use super::OrderChanged;
use super::model::{CancellationReason, OrderDetails, OrderStatus, RefundRequestStatus};
use super::push::{OrderEvent, OrderPushJob};
use super::reading::load_order_details;
use crate::error::ApiResult;
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::stores::product::lock_products;
use crate::wallet::{WalletChanged, lock_wallets, submit_transaction};

/// Holds the locks of an order and of both parties' wallets, and tells the parties of the change
/// after it commits.
pub struct OrderChange {
    pub connection: PgTransaction<'static>,
    /// The order before the change.
    pub order: OrderDetails,
    pub now: DateTime<Utc>,
    /// The party whose request this is, and who needs no push.
    actor_id: Option<Uuid>,
    /// A refund that the gateway must perform after the commit.
    pub(super) card_refund_id: Option<Uuid>,
}

impl OrderChange {
    pub async fn begin(
        state: &AppState,
        order_id: Uuid,
        actor_id: Option<Uuid>,
    ) -> ApiResult<Self> {
        Self::lock(state.db.begin().await?, order_id, actor_id, state.now()).await
    }

    pub async fn lock(
        mut connection: PgTransaction<'static>,
        order_id: Uuid,
        actor_id: Option<Uuid>,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        sqlx::query!(
            "SELECT id FROM orders WHERE id = $1 FOR NO KEY UPDATE",
            order_id
        )
        .fetch_optional(&mut *connection)
        .await?;
        let order = load_order_details(&mut *connection, order_id).await?;
        lock_wallets(&mut connection, &[order.buyer.id, order.store.owner_id]).await?;

        Ok(Self {
            connection,
            order,
            now,
            actor_id,
            card_refund_id: None,
        })
    }

    pub async fn mark_paid(&mut self) -> ApiResult<()> {
        self.set_status(OrderStatus::Paid, None).await?;

        self.enqueue_push(OrderEvent::Paid).await
    }

    pub(super) async fn mark_shipped(&mut self) -> ApiResult<()> {
        self.set_status(OrderStatus::Shipped, None).await?;

        self.enqueue_push(OrderEvent::Shipped).await
    }

    pub(super) async fn mark_delivered(&mut self) -> ApiResult<()> {
        self.set_status(OrderStatus::Delivered, None).await?;

        self.enqueue_push(OrderEvent::Delivered).await
    }

    /// Restores the stock, and refunds the order if it was paid.
    pub(super) async fn cancel(&mut self, reason: CancellationReason) -> ApiResult<()> {
        self.set_status(OrderStatus::Cancelled, Some(reason))
            .await?;

        let product_ids: Vec<Uuid> = self
            .order
            .items
            .iter()
            .map(|item| item.product_id)
            .collect();
        lock_products(&mut self.connection, self.order.store.id, &product_ids).await?;
        sqlx::query!(
            "UPDATE products SET stock = stock + quantity
             FROM order_items
             WHERE order_id = $1 AND products.id = product_id",
            self.order.id,
        )
        .execute(&mut *self.connection)
        .await?;

        if self.order.status == OrderStatus::Paid {
            self.refund_payment().await?;
        }

        let event = match reason {
            CancellationReason::PaymentDeclined => OrderEvent::PaymentDeclined,
            CancellationReason::Buyer | CancellationReason::Owner => OrderEvent::Cancelled,
        };

        self.enqueue_push(event).await
    }

    /// Moves the refund request on. `comment` is the owner's if it goes to review, and otherwise
    /// the reviewer's. Approval refunds the order, and restores no stock: the goods have left.
    pub async fn update_refund_request(
        &mut self,
        status: RefundRequestStatus,
        comment: Option<&str>,
    ) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE refund_requests
             SET status = $2::refund_request_status,
                 owner_response = CASE WHEN $2 = 'in_review' THEN $3 ELSE owner_response END,
                 reviewer_reason = CASE WHEN $2 <> 'in_review' THEN $3 END
             WHERE order_id = $1",
            self.order.id,
            status as RefundRequestStatus,
            comment,
        )
        .execute(&mut *self.connection)
        .await?;

        if status == RefundRequestStatus::Approved {
            self.set_status(OrderStatus::Refunded, None).await?;
            self.refund_payment().await?;
        }

        let event = match status {
            RefundRequestStatus::Requested => OrderEvent::RefundRequested,
            RefundRequestStatus::InReview => OrderEvent::RefundInReview,
            RefundRequestStatus::Approved => OrderEvent::RefundApproved,
            RefundRequestStatus::Denied => OrderEvent::RefundDenied,
        };

        self.enqueue_push(event).await
    }

    async fn set_status(
        &mut self,
        status: OrderStatus,
        cancellation_reason: Option<CancellationReason>,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE orders
             SET status = $2::order_status, cancellation_reason = $3,
                 paid_at = CASE WHEN $2 = 'paid' THEN $4 ELSE paid_at END,
                 shipped_at = CASE WHEN $2 = 'shipped' THEN $4 ELSE shipped_at END,
                 delivered_at = CASE WHEN $2 = 'delivered' THEN $4 ELSE delivered_at END,
                 cancelled_at = CASE WHEN $2 = 'cancelled' THEN $4 END,
                 refunded_at = CASE WHEN $2 = 'refunded' THEN $4 END
             WHERE id = $1",
            self.order.id,
            status as OrderStatus,
            cancellation_reason as Option<CancellationReason>,
            self.now,
        )
        .execute(&mut *self.connection)
        .await?;

        Ok(())
    }

    pub(super) async fn enqueue_push(&mut self, event: OrderEvent) -> ApiResult<()> {
        for recipient_id in [self.order.buyer.id, self.order.store.owner_id] {
            if Some(recipient_id) != self.actor_id {
                let job = OrderPushJob {
                    order_id: self.order.id,
                    recipient_id,
                    event,
                };
                enqueue_job(&mut self.connection, &job).await?;
            }
        }

        Ok(())
    }

    /// Schedules the order's next step, commits, and sends a card refund to the gateway.
    pub async fn commit(mut self, state: &AppState) -> ApiResult<()> {
        let order = load_order_details(&mut *self.connection, self.order.id).await?;
        let next_step_at = order.find_scheduled_step().map(|(_, due_at)| due_at);
        sqlx::query!(
            "UPDATE orders SET next_step_at = $2 WHERE id = $1",
            order.id,
            next_step_at
        )
        .execute(&mut *self.connection)
        .await?;
        self.connection.commit().await?;

        let user_ids = [order.buyer.id, order.store.owner_id];
        state
            .realtime
            .emit_to_users(&user_ids, &OrderChanged { order_id: order.id });
        state.realtime.emit_to_users(&user_ids, &WalletChanged {});

        if let Some(refund_id) = self.card_refund_id {
            // Boxed because the refund's outcome is committed by another `OrderChange`.
            Box::pin(submit_transaction(state, refund_id)).await?;
        }

        Ok(())
    }
}
