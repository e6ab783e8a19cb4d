//! Brazilian bank accounts. Every field is a string: zeros lead, and a check digit can be `X`.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{HOLDER_NAME_LENGTH, NewPaymentMethod, PaymentMethodType, get_last4};
use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::providers::PaymentInstrument;
use crate::validation::{parse_digits, parse_single_line};

const BRANCH_DIGIT_COUNT: usize = 4;

/// COMPE codes and names, in name order.
const BANKS: &[(&str, &str)] = &[
    ("001", "Banco do Brasil"),
    ("004", "Banco do Nordeste"),
    ("041", "Banrisul"),
    ("237", "Bradesco"),
    ("208", "BTG Pactual"),
    ("336", "C6 Bank"),
    ("104", "Caixa"),
    ("077", "Inter"),
    ("341", "Itaú"),
    ("323", "Mercado Pago"),
    ("260", "Nubank"),
    ("290", "PagBank"),
    ("380", "PicPay"),
    ("422", "Safra"),
    ("033", "Santander"),
    ("756", "Sicoob"),
    ("748", "Sicredi"),
];

#[derive(Serialize, ToSchema)]
pub struct Bank {
    code: &'static str,
    name: &'static str,
}

// Not `Debug`: the number is never logged.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankAccountDetails {
    bank_code: String,
    /// Up to four digits, optionally followed by a check digit.
    branch: String,
    account_number: String,
    account_check_digit: String,
    holder_name: String,
}

/// Lists common banks. An account may have any other three-digit code too.
#[utoipa::path(get, path = "/wallet/banks", tag = "wallet", responses((status = 200, body = Vec<Bank>)))]
pub async fn list_banks(_caller: AuthenticatedDevice) -> Json<Vec<Bank>> {
    Json(
        BANKS
            .iter()
            .map(|&(code, name)| Bank { code, name })
            .collect(),
    )
}

pub(super) fn parse_bank_account(account: &BankAccountDetails) -> ApiResult<NewPaymentMethod> {
    let bank_code = format!(
        "{:0>3}",
        parse_digits("bankCode", &account.bank_code, 1..=3)?
    );
    let account_number = parse_digits("accountNumber", &account.account_number, 1..=13)?;
    let account_check_digit = parse_check_digit("accountCheckDigit", &account.account_check_digit)?;
    let label = match BANKS.iter().find(|(code, _)| *code == bank_code) {
        Some((_, name)) => (*name).to_owned(),
        None => format!("Banco {bank_code}"),
    };

    Ok(NewPaymentMethod {
        method_type: PaymentMethodType::BankAccount,
        label,
        last4: get_last4(&format!("{account_number}{account_check_digit}")),
        instrument: PaymentInstrument::BankAccount {
            bank_code,
            branch: parse_branch(&account.branch)?,
            account_number,
            account_check_digit,
            holder_name: parse_single_line("holderName", &account.holder_name, HOLDER_NAME_LENGTH)?,
        },
    })
}

/// Returns `0123` or `0123-X`.
fn parse_branch(text: &str) -> ApiResult<String> {
    let text = text.trim();
    let (number, check_digit) = text
        .split_once('-')
        .or_else(|| text.split_at_checked(BRANCH_DIGIT_COUNT))
        .unwrap_or((text, ""));
    let number = parse_digits("branch", number, 1..=BRANCH_DIGIT_COUNT)?;

    let mut branch = format!("{number:0>BRANCH_DIGIT_COUNT$}");
    if !check_digit.is_empty() {
        branch = format!("{branch}-{}", parse_check_digit("branch", check_digit)?);
    }

    Ok(branch)
}

fn parse_check_digit(field: &'static str, text: &str) -> ApiResult<String> {
    let check_digit = text.trim().to_ascii_uppercase();

    match check_digit.as_bytes() {
        [b'0'..=b'9' | b'X'] => Ok(check_digit),
        _ => Err(ApiError::invalid_field(
            field,
            "must have one check digit, 0 to 9 or X",
        )),
    }
}
