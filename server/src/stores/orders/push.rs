use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::model::OrderRole;
use super::reading::load_order_details;
use crate::jobs::Job;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub(super) enum OrderEvent {
    Paid,
    PaymentDeclined,
    Shipped,
    Delivered,
    Cancelled,
    RefundRequested,
    RefundInReview,
    RefundApproved,
    RefundDenied,
}

impl OrderEvent {
    /// Returns the English and the Portuguese text.
    fn get_texts(self, role: OrderRole) -> (&'static str, &'static str) {
        match self {
            Self::Paid if role == OrderRole::Owner => {
                ("You have a new order", "Você tem um novo pedido")
            }
            Self::Paid => ("Your payment was approved", "Seu pagamento foi aprovado"),
            Self::PaymentDeclined => (
                "Your card was declined, so the order was cancelled",
                "Seu cartão foi recusado e o pedido foi cancelado",
            ),
            Self::Shipped => ("Your order is on its way", "Seu pedido está a caminho"),
            Self::Delivered => (
                "The order was marked as delivered",
                "O pedido foi marcado como entregue",
            ),
            Self::Cancelled => ("The order was cancelled", "O pedido foi cancelado"),
            Self::RefundRequested => (
                "The buyer asked for a refund. Answer within 3 days.",
                "O cliente pediu um reembolso. Responda em até 3 dias.",
            ),
            Self::RefundInReview => (
                "Our team is reviewing the refund request",
                "Nossa equipe está analisando o pedido de reembolso",
            ),
            Self::RefundApproved => ("The refund was approved", "O reembolso foi aprovado"),
            Self::RefundDenied => (
                "The refund request was denied",
                "O pedido de reembolso foi negado",
            ),
        }
    }
}

/// Tells one party of a change, if they may see the order.
#[derive(Serialize, Deserialize)]
pub struct OrderPushJob {
    pub(super) order_id: Uuid,
    pub(super) recipient_id: Uuid,
    pub(super) event: OrderEvent,
}

impl Job for OrderPushJob {
    const KIND: &str = "order_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let order = load_order_details(&state.db, self.order_id).await?;
        let Some(role) = order.find_role(self.recipient_id) else {
            return Ok(());
        };
        let (english, portuguese) = self.event.get_texts(role);

        push_to_users(&state, &[self.recipient_id], |locale| PushNotification {
            title: format!(
                "{} · {} {}",
                order.store.name,
                locale.choose_text("Order", "Pedido"),
                order.number
            ),
            body: locale.choose_text(english, portuguese).to_owned(),
            data: json!({ "type": "order", "orderId": self.order_id }),
        })
        .await
    }
}
