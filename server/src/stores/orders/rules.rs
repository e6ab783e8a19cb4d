//! Which transitions an order allows, to whom and when.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::model::{
    CancellationReason, Order, OrderAction, OrderDetails, OrderRole, OrderStatus,
    RefundRequestStatus,
};

const AUTOMATIC_DELIVERY_DELAY: TimeDelta = TimeDelta::days(30);
const RELEASE_DELAY: TimeDelta = TimeDelta::days(7);
const REFUND_ANSWER_TIMEOUT: TimeDelta = TimeDelta::days(3);

/// What a job does to an order on which nobody acts.
#[derive(Clone, Copy, PartialEq)]
pub(super) enum ScheduledStep {
    MarkDelivered,
    ReleaseEscrow,
    EscalateRefundRequest,
}

impl OrderDetails {
    /// `None` if the user may not see the order. The owner is not shown declined payments.
    pub(super) fn find_role(&self, user_id: Uuid) -> Option<OrderRole> {
        if user_id == self.buyer.id {
            return Some(OrderRole::Buyer);
        }

        let is_declined = self.cancellation_reason == Some(CancellationReason::PaymentDeclined);

        (user_id == self.store.owner_id && !is_declined).then_some(OrderRole::Owner)
    }

    pub(super) fn list_allowed_actions(&self, role: OrderRole) -> Vec<OrderAction> {
        use RefundRequestStatus::{InReview, Requested};

        let status = self.status;
        let is_owner = role == OrderRole::Owner;
        let request_status = self.get_refund_request_status();
        let is_refundable = matches!(status, OrderStatus::Shipped | OrderStatus::Delivered)
            && self.released_at.is_none();

        let conditions = [
            (OrderAction::Ship, is_owner && status == OrderStatus::Paid),
            (OrderAction::Deliver, status == OrderStatus::Shipped),
            (
                OrderAction::Cancel,
                matches!(status, OrderStatus::Placed | OrderStatus::Paid),
            ),
            (
                OrderAction::RequestRefund,
                !is_owner && is_refundable && request_status.is_none(),
            ),
            (
                OrderAction::AcceptRefund,
                is_owner && matches!(request_status, Some(Requested | InReview)),
            ),
            (
                OrderAction::RejectRefund,
                is_owner && request_status == Some(Requested),
            ),
        ];

        conditions
            .into_iter()
            .filter_map(|(action, is_allowed)| is_allowed.then_some(action))
            .collect()
    }

    /// Returns the next step and its time. An undecided refund request suspends every other step.
    pub(super) fn find_scheduled_step(&self) -> Option<(ScheduledStep, DateTime<Utc>)> {
        match &self.refund_request {
            Some(request) if request.status == RefundRequestStatus::Requested => {
                let due_at = request.created_at + REFUND_ANSWER_TIMEOUT;
                return Some((ScheduledStep::EscalateRefundRequest, due_at));
            }
            Some(request) if request.status == RefundRequestStatus::InReview => return None,
            _ => {}
        }

        match self.status {
            OrderStatus::Shipped => Some((
                ScheduledStep::MarkDelivered,
                self.shipped_at? + AUTOMATIC_DELIVERY_DELAY,
            )),
            OrderStatus::Delivered if self.released_at.is_none() => Some((
                ScheduledStep::ReleaseEscrow,
                self.delivered_at? + RELEASE_DELAY,
            )),
            _ => None,
        }
    }

    pub fn get_refund_request_status(&self) -> Option<RefundRequestStatus> {
        self.refund_request.as_ref().map(|request| request.status)
    }

    /// `None` if the user may not see the order.
    pub(super) fn into_order(mut self, user_id: Uuid) -> Option<Order> {
        let role = self.find_role(user_id)?;
        let release_due_at = self
            .find_scheduled_step()
            .and_then(|(step, due_at)| (step == ScheduledStep::ReleaseEscrow).then_some(due_at));

        Some(Order {
            role,
            release_due_at,
            allowed_actions: self.list_allowed_actions(role),
            payment_method: self.card.take().filter(|_| role == OrderRole::Buyer),
            details: self,
        })
    }
}
