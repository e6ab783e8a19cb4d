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
