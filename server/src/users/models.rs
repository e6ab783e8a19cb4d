use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::base64_bytes::Base64Bytes;
use crate::locale::Locale;

/// What any signed-in user may know about another.
// A query selects it with `to_user_summary(users) AS "user!: UserSummary"`.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "user_summary")]
pub struct UserSummary {
    pub id: Uuid,
    pub username: String,
    pub display_name: String,
    /// Relative to the API's origin.
    #[schema(required)]
    pub avatar_url: Option<String>,
    pub is_verified: bool,
}

/// The state of a user's identity verification.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "verification_status", rename_all = "snake_case")]
pub enum VerificationStatus {
    None,
    Pending,
    Verified,
    Rejected,
}

/// A user's own account.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub username: String,
    pub display_name: String,
    /// Relative to the API's origin.
    #[schema(required)]
    pub avatar_url: Option<String>,
    /// E.164.
    pub phone: String,
    pub email: String,
    pub verification_status: VerificationStatus,
    pub locale: Locale,
    /// The signing key of the newest phone, for display only.
    #[schema(required)]
    pub public_key: Option<Base64Bytes>,
    pub created_at: DateTime<Utc>,
}

/// The validated and normalized details from which a user is created.
pub struct NewUser {
    pub username: String,
    pub display_name: String,
    pub phone: String,
    pub email: String,
    pub password_hash: String,
    pub locale: Locale,
}
