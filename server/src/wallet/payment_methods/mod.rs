//! Cards and bank accounts. Their numbers go to the gateway and are never stored or logged.

mod bank_account;
mod card;
mod queries;
mod routes;

use std::ops::RangeInclusive;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

pub use queries::require_payment_method;

use crate::providers::PaymentInstrument;
use crate::state::AppState;

const HOLDER_NAME_LENGTH: RangeInclusive<usize> = 1..=100;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_method_type", rename_all = "snake_case")]
pub enum PaymentMethodType {
    Card,
    BankAccount,
}

/// A method as a receipt shows it, also after its removal.
#[derive(Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "payment_method_summary")]
pub struct PaymentMethodSummary {
    pub id: Uuid,
    r#type: PaymentMethodType,
    label: String,
    last4: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentMethod {
    id: Uuid,
    r#type: PaymentMethodType,
    /// The card's brand, or the bank's name.
    label: String,
    last4: String,
    is_default: bool,
}

/// Validated details: what the gateway gets, and what is stored.
struct NewPaymentMethod {
    instrument: PaymentInstrument,
    method_type: PaymentMethodType,
    label: String,
    last4: String,
}

/// `number` is ASCII.
fn get_last4(number: &str) -> String {
    number[number.len().saturating_sub(4)..].to_owned()
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            routes::list_payment_methods,
            routes::add_payment_method
        ))
        .routes(routes!(routes::remove_payment_method))
        .routes(routes!(routes::set_default_payment_method))
        .routes(routes!(bank_account::list_banks))
}
