//! Phone numbers as people type and save them. The default country is Brazil.

use phonenumber::country::Id;
use phonenumber::{Mode, PhoneNumber};

const MAX_TEXT_BYTES: usize = 64;
const BRAZIL_PREFIX: &str = "+55";
const AREA_CODE_LENGTH: usize = 2;
const MAX_NATIONAL_LENGTH: usize = 11;

/// Returns `text` in E.164, or `None` if it is not a valid number.
pub fn normalize_phone_number(text: &str) -> Option<String> {
    parse_number(text)
        .filter(PhoneNumber::is_valid)
        .map(format_e164)
}

/// Returns the E.164 number that a saved contact stands for. A Brazilian contact may lack its
/// area code, which is then that of `owner_phone`, or the 9 that mobile numbers gained in 2016.
pub fn complete_contact_number(text: &str, owner_phone: &str) -> Option<String> {
    let number = format_e164(parse_number(text)?);
    let Some(national_number) = number.strip_prefix(BRAZIL_PREFIX) else {
        return Some(number);
    };

    let (area_code, subscriber_number) = match national_number.len() {
        8 | 9 => (
            owner_phone
                .strip_prefix(BRAZIL_PREFIX)?
                .get(..AREA_CODE_LENGTH)?,
            national_number,
        ),
        10 | 11 => national_number.split_at(AREA_CODE_LENGTH),
        _ => return None,
    };
    let lacks_ninth_digit =
        subscriber_number.len() == 8 && subscriber_number.starts_with(['6', '7', '8', '9']);
    let ninth_digit = if lacks_ninth_digit { "9" } else { "" };

    Some(format!(
        "{BRAZIL_PREFIX}{area_code}{ninth_digit}{subscriber_number}"
    ))
}

fn parse_number(text: &str) -> Option<PhoneNumber> {
    // The parser would read letters as keypad digits.
    if text.len() > MAX_TEXT_BYTES || text.contains(char::is_alphabetic) {
        return None;
    }

    // Also removes the invisible direction marks around a number copied from a contacts app.
    let digits = text.replace(
        |character: char| !character.is_ascii_digit() && character != '+',
        "",
    );

    // The parser would read a leading area code 55 as the country code.
    if digits.starts_with("55") && digits.len() <= MAX_NATIONAL_LENGTH {
        return phonenumber::parse(None, format!("{BRAZIL_PREFIX}{digits}")).ok();
    }

    phonenumber::parse(Some(Id::BR), digits).ok()
}

fn format_e164(number: PhoneNumber) -> String {
    number.format().mode(Mode::E164).to_string()
}

#[cfg(test)]
mod tests {
    use super::*;

    const OWNER_PHONE: &str = "+5521999990000";

    #[test]
    fn normalizes_common_notations() {
        for text in [
            "(11) 98765-4321",
            "011 98765-4321",
            "+55 11 98765 4321",
            "55 11 98765 4321",
            "0 21 11 98765-4321",
            "\u{202a}+55\u{a0}11 98765\u{2011}4321\u{202c}",
        ] {
            assert_eq!(
                normalize_phone_number(text).as_deref(),
                Some("+5511987654321"),
                "{text}"
            );
        }
    }

    #[test]
    fn reads_leading_55_of_a_national_number_as_the_area_code() {
        for text in ["(55) 98765-4321", "055 98765-4321", "+55 55 98765-4321"] {
            assert_eq!(
                normalize_phone_number(text).as_deref(),
                Some("+5555987654321"),
                "{text}"
            );
        }
    }

    #[test]
    fn keeps_a_foreign_country_code() {
        for (text, expected) in [
            ("+351 912 345 678", "+351912345678"),
            ("+1 (415) 555-2671", "+14155552671"),
            ("+44 07400 123456", "+447400123456"),
        ] {
            assert_eq!(
                normalize_phone_number(text).as_deref(),
                Some(expected),
                "{text}"
            );
        }
    }

    #[test]
    fn rejects_invalid_numbers() {
        for text in [
            "",
            "+",
            "98765-4321",
            "(20) 98765-4321",
            "11 98765-432a",
            &"9".repeat(40),
        ] {
            assert_eq!(normalize_phone_number(text), None, "{text}");
        }
    }

    #[test]
    fn adds_the_ninth_digit_to_a_contact() {
        for (text, expected) in [
            ("(11) 8765-4321", "+5511987654321"),
            ("011 8765-4321", "+5511987654321"),
            ("+55 11 8765-4321", "+5511987654321"),
            ("55 11 8765-4321", "+5511987654321"),
            ("(55) 8765-4321", "+5555987654321"),
        ] {
            assert_eq!(
                complete_contact_number(text, OWNER_PHONE).as_deref(),
                Some(expected),
                "{text}"
            );
        }
    }

    #[test]
    fn adds_the_owners_area_code_to_a_contact() {
        for text in ["98765-4321", "8765-4321"] {
            assert_eq!(
                complete_contact_number(text, OWNER_PHONE).as_deref(),
                Some("+5521987654321"),
                "{text}"
            );
        }
    }

    #[test]
    fn adds_no_ninth_digit_to_a_landline() {
        assert_eq!(
            complete_contact_number("(11) 3456-7890", OWNER_PHONE).as_deref(),
            Some("+551134567890")
        );
    }

    #[test]
    fn guesses_no_area_code_for_an_owner_outside_brazil() {
        assert_eq!(complete_contact_number("98765-4321", "+351912345678"), None);
    }
}
