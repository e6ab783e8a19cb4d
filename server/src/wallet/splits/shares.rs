//! Divides a total into shares.

use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode, ErrorDetails};
use crate::wallet::limits::parse_amount;

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomShare {
    user_id: Uuid,
    #[schema(minimum = 0)]
    amount_cents: i64,
}

/// Returns one amount per user. The first user is the creator, who gets the remainder.
pub(super) fn divide_equally(total_cents: i64, user_ids: &[Uuid]) -> ApiResult<Vec<i64>> {
    let user_count = user_ids.len() as i64;
    if total_cents < user_count {
        return Err(ApiError::invalid_field(
            "totalCents",
            "must be at least one cent per person",
        ));
    }

    let mut amounts_cents = vec![total_cents / user_count; user_ids.len()];
    amounts_cents[0] += total_cents % user_count;

    Ok(amounts_cents)
}

/// Returns one amount per user. The first user is the creator, whose share alone may be zero.
pub(super) fn parse_custom_shares(
    total_cents: i64,
    user_ids: &[Uuid],
    shares: &[CustomShare],
) -> ApiResult<Vec<i64>> {
    let amounts_by_user: HashMap<Uuid, i64> = shares
        .iter()
        .map(|share| (share.user_id, share.amount_cents))
        .collect();
    let has_unknown_user = amounts_by_user.keys().any(|id| !user_ids.contains(id));
    if has_unknown_user || amounts_by_user.len() != shares.len() {
        let requirement = "must name only the caller and the participants, each once";
        return Err(ApiError::invalid_field("customShares", requirement));
    }

    let mut amounts_cents = Vec::new();
    for (index, user_id) in user_ids.iter().enumerate() {
        let amount_cents = amounts_by_user.get(user_id).copied().unwrap_or(0);
        if index > 0 || amount_cents != 0 {
            parse_amount("customShares", amount_cents)?;
        }
        amounts_cents.push(amount_cents);
    }

    let difference_cents = total_cents - amounts_cents.iter().sum::<i64>();
    if difference_cents != 0 {
        let message = format!("totalCents minus the shares is {difference_cents}, not 0");
        let details = ErrorDetails {
            difference_cents: Some(difference_cents),
            ..ErrorDetails::default()
        };
        return Err(ApiError::new(ErrorCode::SplitSharesMismatch, message).with_details(details));
    }

    Ok(amounts_cents)
}
