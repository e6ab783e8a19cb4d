//! Brazilian tax IDs: the CPF of a person, and the CNPJ of a company, numeric or alphanumeric.

use crate::error::{ApiError, ApiResult};

const CPF_LENGTH: usize = 11;
const CNPJ_LENGTH: usize = 14;
const CHECK_DIGIT_COUNT: usize = 2;
/// The weights of the check sum run from 2 up to this value, from right to left, and then repeat.
const CPF_MAX_WEIGHT: u32 = 11;
const CNPJ_MAX_WEIGHT: u32 = 9;

/// Returns the tax ID in upper case, without its mask.
pub(super) fn parse_tax_id(text: &str) -> ApiResult<String> {
    let is_separator = |character: char| character.is_whitespace() || "./-".contains(character);
    let tax_id = text.replace(is_separator, "").to_ascii_uppercase();

    let bytes = tax_id.as_bytes();
    let is_valid = match bytes.len() {
        CPF_LENGTH => {
            bytes.iter().all(u8::is_ascii_digit) && has_valid_check_digits(bytes, CPF_MAX_WEIGHT)
        }
        CNPJ_LENGTH => {
            bytes.iter().all(u8::is_ascii_alphanumeric)
                && has_valid_check_digits(bytes, CNPJ_MAX_WEIGHT)
        }
        _ => false,
    };
    let is_one_repeated_digit = bytes.windows(2).all(|pair| pair[0] == pair[1]);

    if !is_valid || is_one_repeated_digit {
        return Err(ApiError::invalid_field(
            "taxId",
            "must be a valid CPF or CNPJ",
        ));
    }

    Ok(tax_id)
}

/// Hides the ends of a CPF, which identifies a person. A CNPJ is public.
pub(super) fn mask_tax_id(tax_id: &str) -> String {
    match tax_id.len() {
        CPF_LENGTH => format!("***{}**", &tax_id[3..9]),
        _ => tax_id.to_owned(),
    }
}

/// Modulo 11. A letter's value is its ASCII code minus that of `0`, as a digit's is.
fn has_valid_check_digits(characters: &[u8], max_weight: u32) -> bool {
    let values: Vec<u32> = characters
        .iter()
        .map(|character| u32::from(character - b'0'))
        .collect();

    (values.len() - CHECK_DIGIT_COUNT..values.len()).all(|index| {
        let weights = (2..=max_weight).cycle();
        let sum: u32 = values[..index]
            .iter()
            .rev()
            .zip(weights)
            .map(|(value, weight)| value * weight)
            .sum();

        values[index] == sum * 10 % 11 % 10
    })
}
