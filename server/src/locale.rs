//! The languages of the text that the server sends to users.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The language of a user's SMS, email and push text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "locale")]
pub enum Locale {
    #[serde(rename = "en")]
    #[sqlx(rename = "en")]
    En,
    #[serde(rename = "pt-BR")]
    #[sqlx(rename = "pt-BR")]
    PtBr,
}

impl Locale {
    /// Returns the translation for this locale.
    pub fn choose_text<'a>(self, english: &'a str, portuguese: &'a str) -> &'a str {
        match self {
            Self::En => english,
            Self::PtBr => portuguese,
        }
    }
}
