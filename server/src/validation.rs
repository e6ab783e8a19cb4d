//! Length checks that every area applies to request fields.

use std::fmt::Display;
use std::ops::RangeInclusive;

use crate::error::{ApiError, ApiResult};

/// Trims `text` and checks its length in Unicode code points.
pub fn parse_text(
    field: &'static str,
    text: &str,
    length: RangeInclusive<usize>,
) -> ApiResult<String> {
    let text = text.trim();

    if !length.contains(&text.chars().count()) {
        let requirement = format!(
            "must have {} to {} characters",
            length.start(),
            length.end()
        );
        return Err(ApiError::invalid_field(field, requirement));
    }

    // PostgreSQL cannot store it.
    if text.contains('\0') {
        return Err(ApiError::invalid_field(field, "must not contain U+0000"));
    }

    Ok(text.to_owned())
}

/// Like [`parse_text`] for a name, in which each run of whitespace becomes one space.
pub fn parse_single_line(
    field: &'static str,
    text: &str,
    length: RangeInclusive<usize>,
) -> ApiResult<String> {
    let line = text.split_whitespace().collect::<Vec<_>>().join(" ");

    if line.contains(char::is_control) {
        return Err(ApiError::invalid_field(
            field,
            "must not contain control characters",
        ));
    }

    parse_text(field, &line, length)
}

/// Like [`parse_text`] for an optional field, in which blank text counts as absent.
pub fn parse_optional_text(
    field: &'static str,
    text: Option<&str>,
    max_length: usize,
) -> ApiResult<Option<String>> {
    let text = parse_text(field, text.unwrap_or_default(), 0..=max_length)?;

    Ok(Some(text).filter(|text| !text.is_empty()))
}

/// Returns the digits of a number that may be typed with spaces, dots and dashes.
pub fn parse_digits(
    field: &'static str,
    text: &str,
    digit_count: RangeInclusive<usize>,
) -> ApiResult<String> {
    let is_separator = |character: char| character.is_whitespace() || ".-".contains(character);
    let digits = text.replace(is_separator, "");

    if !digit_count.contains(&digits.len()) || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
        let (minimum, maximum) = digit_count.into_inner();
        let requirement = format!("must have {minimum} to {maximum} digits");
        return Err(ApiError::invalid_field(field, requirement));
    }

    Ok(digits)
}

pub fn check_number_range<T: PartialOrd + Display>(
    field: &'static str,
    number: T,
    allowed: RangeInclusive<T>,
) -> ApiResult<()> {
    if !allowed.contains(&number) {
        let requirement = format!("must be {} to {}", allowed.start(), allowed.end());
        return Err(ApiError::invalid_field(field, requirement));
    }

    Ok(())
}

/// Checks the number of items in a list.
pub fn check_item_count(
    field: &'static str,
    item_count: usize,
    allowed: RangeInclusive<usize>,
) -> ApiResult<()> {
    if !allowed.contains(&item_count) {
        let requirement = format!("must have {} to {} items", allowed.start(), allowed.end());
        return Err(ApiError::invalid_field(field, requirement));
    }

    Ok(())
}
