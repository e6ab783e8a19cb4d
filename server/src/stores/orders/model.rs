use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::stores::checkout::DeliveryAddress;
use crate::users::UserSummary;
use crate::wallet::{PaymentMethodSummary, TransactionStatus};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "order_status", rename_all = "snake_case")]
pub enum OrderStatus {
    /// The card's charge has no outcome yet.
    Placed,
    Paid,
    Shipped,
    Delivered,
    /// Before shipping. Whatever was paid is refunded.
    Cancelled,
    /// After shipping, on the buyer's request.
    Refunded,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "cancellation_reason", rename_all = "snake_case")]
pub enum CancellationReason {
    Buyer,
    Owner,
    PaymentDeclined,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OrderRole {
    Buyer,
    Owner,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OrderAction {
    Cancel,
    Ship,
    Deliver,
    RequestRefund,
    AcceptRefund,
    RejectRefund,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "refund_request_status", rename_all = "snake_case")]
pub enum RefundRequestStatus {
    /// Awaits the store owner.
    Requested,
    /// Awaits a reviewer.
    InReview,
    Approved,
    Denied,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "refund_request")]
pub struct RefundRequest {
    pub status: RefundRequestStatus,
    reason: String,
    #[schema(required)]
    owner_response: Option<String>,
    #[schema(required)]
    reviewer_reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "order_store")]
pub struct OrderStore {
    pub id: Uuid,
    pub name: String,
    logo_url: String,
    pub owner_id: Uuid,
}

/// The title and price are those at checkout.
#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "order_item")]
pub struct OrderItem {
    pub product_id: Uuid,
    title: String,
    /// Null while the store is hidden.
    #[schema(required)]
    thumbnail_url: Option<String>,
    quantity: i32,
    unit_price_cents: i64,
}

/// What the buyer, the store owner and a reviewer all see of an order.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderDetails {
    pub id: Uuid,
    pub number: i64,
    pub status: OrderStatus,
    pub store: OrderStore,
    pub buyer: UserSummary,
    pub items: Vec<OrderItem>,
    pub subtotal_cents: i64,
    pub discount_percent: i32,
    pub discount_cents: i64,
    pub total_cents: i64,
    pub is_paid_by_card: bool,
    #[schema(required)]
    pub delivery_address: Option<DeliveryAddress>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub paid_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub shipped_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub delivered_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub cancelled_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub refunded_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub released_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub cancellation_reason: Option<CancellationReason>,
    /// The status of the money that goes back to the buyer.
    #[schema(required)]
    pub refund_status: Option<TransactionStatus>,
    /// Also true for an order paid by a card that declined the refund.
    pub is_refunded_to_wallet: bool,
    #[schema(required)]
    pub refund_request: Option<RefundRequest>,
    #[serde(skip)]
    pub purchase_id: Uuid,
    #[serde(skip)]
    pub card: Option<PaymentMethodSummary>,
}

/// An order as its buyer or the store owner sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    #[serde(flatten)]
    pub details: OrderDetails,
    pub role: OrderRole,
    /// The card, for the buyer only.
    #[schema(required)]
    pub payment_method: Option<PaymentMethodSummary>,
    /// When the escrow goes to the owner. Null unless that is the order's next step.
    #[schema(required)]
    pub release_due_at: Option<DateTime<Utc>>,
    pub allowed_actions: Vec<OrderAction>,
}
