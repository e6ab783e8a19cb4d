//! Validates and normalizes the fields of an account.

use std::ops::RangeInclusive;

use lettre::Address;

use super::phone_numbers::normalize_phone_number;
use crate::error::{ApiError, ApiResult};
use crate::validation::{parse_single_line, parse_text};

const USERNAME_LENGTH: RangeInclusive<usize> = 3..=30;
const DISPLAY_NAME_LENGTH: RangeInclusive<usize> = 1..=50;
const EMAIL_LENGTH: RangeInclusive<usize> = 1..=254;

/// Returns the username in lowercase.
pub fn parse_username(text: &str) -> ApiResult<String> {
    let username = parse_text("username", text, USERNAME_LENGTH)?;
    let is_allowed =
        |character: char| character.is_ascii_alphanumeric() || "_.".contains(character);

    if !username.chars().all(is_allowed) {
        return Err(ApiError::invalid_field(
            "username",
            "must have only the letters a to z, digits, _ and .",
        ));
    }

    Ok(username.to_ascii_lowercase())
}

pub fn parse_display_name(text: &str) -> ApiResult<String> {
    parse_single_line("displayName", text, DISPLAY_NAME_LENGTH)
}

/// Returns the address in lowercase.
pub fn parse_email(field: &'static str, text: &str) -> ApiResult<String> {
    let email = parse_text(field, text, EMAIL_LENGTH)?.to_ascii_lowercase();

    // `Address` alone also accepts a host without a domain, and an IP address.
    let has_top_level_domain = |address: Address| {
        let parts = address.domain().rsplit_once('.');
        parts.is_some_and(|(_, label)| label.starts_with(char::is_alphabetic))
    };

    if !email.is_ascii() || !email.parse().is_ok_and(has_top_level_domain) {
        return Err(ApiError::invalid_field(
            field,
            "must be an ASCII email address such as name@example.com",
        ));
    }

    Ok(email)
}

/// Returns the number in E.164.
pub fn parse_phone(field: &'static str, text: &str) -> ApiResult<String> {
    normalize_phone_number(text).ok_or_else(|| {
        ApiError::invalid_field(field, "must be a valid phone number with its area code")
    })
}

/// Normalizes an email address or a phone number.
pub fn parse_identifier(text: &str) -> ApiResult<String> {
    if text.contains('@') {
        parse_email("identifier", text)
    } else {
        parse_phone("identifier", text)
    }
}
