use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::validation::{parse_digits, parse_optional_text, parse_single_line};

const POSTAL_CODE_LENGTH: RangeInclusive<usize> = 8..=8;
const NUMBER_LENGTH: RangeInclusive<usize> = 1..=20;
const MAX_LINE_LENGTH: usize = 120;
const STATE_CODES: [&str; 27] = [
    "AC", "AL", "AM", "AP", "BA", "CE", "DF", "ES", "GO", "MA", "MG", "MS", "MT", "PA", "PB", "PE",
    "PI", "PR", "RJ", "RN", "RO", "RR", "RS", "SC", "SE", "SP", "TO",
];

#[derive(Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "delivery_address")]
pub struct DeliveryAddress {
    /// The eight digits of the CEP. A mask is ignored.
    postal_code: String,
    #[schema(max_length = 120)]
    street: String,
    /// Text, since it can be `12A` or `s/n`.
    #[schema(max_length = 20)]
    number: String,
    #[schema(max_length = 120)]
    complement: Option<String>,
    #[schema(max_length = 120)]
    district: String,
    #[schema(max_length = 120)]
    city: String,
    /// The two-letter code of the state.
    state: String,
}

pub(super) fn parse_address(address: &DeliveryAddress) -> ApiResult<DeliveryAddress> {
    let state = address.state.trim().to_ascii_uppercase();
    if !STATE_CODES.contains(&state.as_str()) {
        return Err(ApiError::invalid_field(
            "state",
            "must be the code of a Brazilian state",
        ));
    }

    Ok(DeliveryAddress {
        postal_code: parse_digits("postalCode", &address.postal_code, POSTAL_CODE_LENGTH)?,
        street: parse_single_line("street", &address.street, 1..=MAX_LINE_LENGTH)?,
        number: parse_single_line("number", &address.number, NUMBER_LENGTH)?,
        complement: parse_optional_text(
            "complement",
            address.complement.as_deref(),
            MAX_LINE_LENGTH,
        )?,
        district: parse_single_line("district", &address.district, 1..=MAX_LINE_LENGTH)?,
        city: parse_single_line("city", &address.city, 1..=MAX_LINE_LENGTH)?,
        state,
    })
}
