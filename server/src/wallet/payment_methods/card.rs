//! Card validation: brand, length, Luhn checksum and expiry.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, Utc};
use chrono_tz::America::Sao_Paulo;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{HOLDER_NAME_LENGTH, NewPaymentMethod, PaymentMethodType, get_last4};
use crate::error::{ApiError, ApiResult};
use crate::providers::PaymentInstrument;
use crate::validation::{parse_digits, parse_single_line};

const MAX_YEARS_UNTIL_EXPIRY: i32 = 20;

struct CardBrand {
    name: &'static str,
    /// Ranges of the number's first six digits.
    prefixes: &'static [RangeInclusive<u32>],
    number_lengths: &'static [usize],
    security_code_length: usize,
}

/// The first match wins: Elo's and Hipercard's prefixes lie inside those of other brands.
const CARD_BRANDS: &[CardBrand] = &[
    CardBrand {
        name: "Elo",
        prefixes: &[
            401178..=401179,
            431274..=431274,
            438935..=438935,
            451416..=451416,
            457393..=457393,
            457631..=457632,
            504175..=504175,
            506699..=506778,
            509000..=509999,
            627780..=627780,
            636297..=636297,
            636368..=636368,
            650031..=650033,
            650035..=650051,
            650405..=650439,
            650485..=650538,
            650541..=650598,
            650700..=650718,
            650720..=650727,
            650901..=650978,
            651652..=651679,
            655000..=655019,
            655021..=655058,
        ],
        number_lengths: &[16],
        security_code_length: 3,
    },
    CardBrand {
        name: "Hipercard",
        prefixes: &[
            606282..=606282,
            384100..=384100,
            384140..=384140,
            384160..=384160,
        ],
        number_lengths: &[16, 19],
        security_code_length: 3,
    },
    CardBrand {
        name: "Visa",
        prefixes: &[400000..=499999],
        number_lengths: &[13, 16, 18, 19],
        security_code_length: 3,
    },
    CardBrand {
        name: "Mastercard",
        prefixes: &[222100..=272099, 510000..=559999],
        number_lengths: &[16],
        security_code_length: 3,
    },
    CardBrand {
        name: "American Express",
        prefixes: &[340000..=349999, 370000..=379999],
        number_lengths: &[15],
        security_code_length: 4,
    },
    CardBrand {
        name: "Diners Club",
        prefixes: &[300000..=305999, 360000..=369999, 380000..=399999],
        number_lengths: &[14, 16, 19],
        security_code_length: 3,
    },
    CardBrand {
        name: "Discover",
        prefixes: &[601100..=601199, 644000..=659999],
        number_lengths: &[16, 19],
        security_code_length: 3,
    },
    CardBrand {
        name: "JCB",
        prefixes: &[352800..=358999],
        number_lengths: &[16, 17, 18, 19],
        security_code_length: 3,
    },
];

// Not `Debug`: the number is never logged.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardDetails {
    number: String,
    holder_name: String,
    #[schema(minimum = 1, maximum = 12)]
    expiry_month: u32,
    /// Two or four digits.
    expiry_year: i32,
    security_code: String,
}

pub(super) fn parse_card(card: &CardDetails, now: DateTime<Utc>) -> ApiResult<NewPaymentMethod> {
    let number = parse_digits("number", &card.number, 13..=19)?;
    if !has_valid_checksum(&number) {
        return Err(ApiError::invalid_field(
            "number",
            "must have a valid check digit",
        ));
    }

    let brand = find_brand(&number)
        .ok_or_else(|| ApiError::invalid_field("number", "must be of a supported brand"))?;
    let code_length = brand.security_code_length..=brand.security_code_length;

    Ok(NewPaymentMethod {
        method_type: PaymentMethodType::Card,
        label: brand.name.to_owned(),
        last4: get_last4(&number),
        instrument: PaymentInstrument::Card {
            number,
            holder_name: parse_single_line("holderName", &card.holder_name, HOLDER_NAME_LENGTH)?,
            expiry_month: card.expiry_month,
            expiry_year: parse_expiry_year(card, now)?,
            security_code: parse_digits("securityCode", &card.security_code, code_length)?,
        },
    })
}

fn find_brand(number: &str) -> Option<&'static CardBrand> {
    let prefix: u32 = number.get(..6)?.parse().ok()?;

    CARD_BRANDS
        .iter()
        .find(|brand| brand.prefixes.iter().any(|range| range.contains(&prefix)))
        .filter(|brand| brand.number_lengths.contains(&number.len()))
}

/// The Luhn algorithm.
fn has_valid_checksum(number: &str) -> bool {
    let digits = number.chars().rev().filter_map(|digit| digit.to_digit(10));
    let sum: u32 = digits
        .zip([1, 2].into_iter().cycle())
        .map(|(digit, weight)| digit * weight / 10 + digit * weight % 10)
        .sum();

    sum.is_multiple_of(10)
}

/// Returns the four-digit year. A card is valid until the end of its expiry month.
fn parse_expiry_year(card: &CardDetails, now: DateTime<Utc>) -> ApiResult<i32> {
    let today = now.with_timezone(&Sao_Paulo);
    let year = match card.expiry_year {
        short_year @ 0..=99 => 2000 + short_year,
        year => year,
    };

    if !(1..=12).contains(&card.expiry_month) {
        return Err(ApiError::invalid_field("expiryMonth", "must be 1 to 12"));
    }
    if (year, card.expiry_month) < (today.year(), today.month()) {
        return Err(ApiError::invalid_field(
            "expiryMonth",
            "must not be in the past",
        ));
    }
    if year > today.year() + MAX_YEARS_UNTIL_EXPIRY {
        let requirement = format!("must be within {MAX_YEARS_UNTIL_EXPIRY} years");
        return Err(ApiError::invalid_field("expiryYear", requirement));
    }

    Ok(year)
}
