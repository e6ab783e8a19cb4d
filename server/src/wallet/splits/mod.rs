//! Split bills: the creator has paid a bill, and asks each participant for a share.

mod actions;
mod cards;
mod change;
mod creation;
mod payment;
mod push;
mod reading;
mod shares;

use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

pub use change::withdraw_from_split_bills;
pub use push::SharePushJob;

use crate::realtime::ServerEvent;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SplitBillChanged {
    split_bill_id: Uuid,
}

impl ServerEvent for SplitBillChanged {
    const NAME: &str = "split:changed";
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            reading::list_split_bills,
            creation::create_split_bill
        ))
        .routes(routes!(reading::get_split_bill))
        .routes(routes!(payment::pay_split_share))
        .routes(routes!(actions::decline_split_share))
        .routes(routes!(actions::cancel_split_bill))
        .routes(routes!(actions::request_split_share))
}
