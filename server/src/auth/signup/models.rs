use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::locale::Locale;
use crate::users::NewUser;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignupRequest {
    /// In any common notation; Brazilian unless it has a country code.
    pub phone: String,
    pub email: String,
    /// 3 to 30 letters, digits, `_` and `.`; stored in lowercase.
    pub username: String,
    /// 8 to 128 characters, with a letter and a digit.
    pub password: String,
    /// At most 50 characters; the username if absent or blank.
    pub display_name: Option<String>,
    pub locale: Locale,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifyCodeRequest {
    pub signup_id: Uuid,
    /// Six digits; spaces and hyphens are ignored.
    pub code: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResendCodeRequest {
    pub signup_id: Uuid,
}

/// A sign-up whose current code is being delivered.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignupProgress {
    pub signup_id: Uuid,
    /// E.164.
    pub phone: String,
    pub email: String,
    /// The delay before another code can be requested.
    pub resend_after_seconds: i64,
}

/// The code that a sign-up waits for.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "signup_step", rename_all = "snake_case")]
pub enum SignupStep {
    Phone,
    Email,
}

/// A row of `pending_signups`.
pub struct PendingSignup {
    pub id: Uuid,
    pub username: String,
    pub display_name: String,
    pub phone: String,
    pub email: String,
    pub password_hash: String,
    pub locale: Locale,
    pub step: SignupStep,
    pub code_hash: Option<Vec<u8>>,
    pub code_expires_at: Option<DateTime<Utc>>,
    pub code_requested_at: DateTime<Utc>,
    pub wrong_attempt_count: i32,
    pub locked_until: Option<DateTime<Utc>>,
}

impl From<PendingSignup> for NewUser {
    fn from(signup: PendingSignup) -> Self {
        Self {
            username: signup.username,
            display_name: signup.display_name,
            phone: signup.phone,
            email: signup.email,
            password_hash: signup.password_hash,
            locale: signup.locale,
        }
    }
}
