//! Length checks that every area applies to request fields.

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
