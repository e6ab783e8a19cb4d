use std::fmt;

use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The cause of an error, which clients map to user text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    // Any route or event
    InvalidRequest,
    InvalidField,
    Unauthorized,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    RateLimited,
    InternalError,
    ServerOverloaded,

    // Accounts and devices
    UsernameTaken,
    PhoneTaken,
    EmailTaken,
    SignupExpired,
    InvalidCode,
    CodeExpired,
    TooManyAttempts,
    InvalidCredentials,
    WrongPassword,
    ChallengeExpired,
    InvalidSignature,
    DeviceRevoked,
    DeviceLimitReached,
    ResetLinkExpired,
    LinkInvalid,
    LinkExpired,
    LinkAlreadyUsed,

    // Verification and review
    VerificationSubmitted,
    ResubmissionTooSoon,
    NotReviewer,
    OwnReviewItem,
    AlreadyDecided,
    AccountSuspended,

    // Friends and blocks
    UserBlocked,
    UserUnavailable,
    NotFriends,
    FriendLimitReached,

    // Media and Moments
    MediaTooLarge,
    MediaTypeUnsupported,
    MediaDimensionsTooLarge,
    MediaHasLocation,
    MediaUnavailable,
    VideoTooLong,
    RangeNotSatisfiable,
    AudienceVersionConflict,

    // Conversations and messages
    NotMember,
    AdminRequired,
    NotGroup,
    GroupFull,
    DeviceMismatch,
    RecipientHasNoDevice,

    // Wallet
    InsufficientFunds,
    DailyLimitExceeded,
    RecipientLimitExceeded,
    SelfTransfer,
    IdempotencyConflict,
    PaymentMethodUnavailable,
    PaymentMethodDeclined,
    PaymentMethodLimitReached,
    GatewayUnavailable,
    SplitSharesMismatch,
    SplitNotOpen,
    ShareNotOpen,
    BalanceRemaining,
    TransactionPending,

    // Stores and orders
    TaxIdTaken,
    StoreNotEditable,
    StoreNotApproved,
    ProductLimitReached,
    OwnStore,
    OutOfStock,
    TotalChanged,
    OrderActionNotAllowed,
    OrderUnsettled,

    // Calls
    CallFull,
    CallEnded,
    AlreadyInCall,
}

impl ErrorCode {
    /// Only `Unauthorized` is 401, which tells a client that its session has ended.
    pub fn get_status(self) -> StatusCode {
        match self {
            Self::InvalidRequest => StatusCode::BAD_REQUEST,
            Self::InvalidField => StatusCode::UNPROCESSABLE_ENTITY,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServerOverloaded => StatusCode::SERVICE_UNAVAILABLE,

            Self::UsernameTaken | Self::PhoneTaken | Self::EmailTaken => StatusCode::CONFLICT,
            Self::SignupExpired | Self::CodeExpired => StatusCode::GONE,
            Self::InvalidCode => StatusCode::UNPROCESSABLE_ENTITY,
            Self::TooManyAttempts => StatusCode::TOO_MANY_REQUESTS,
            Self::InvalidCredentials | Self::WrongPassword | Self::InvalidSignature => {
                StatusCode::FORBIDDEN
            }
            Self::ChallengeExpired | Self::ResetLinkExpired => StatusCode::GONE,
            Self::DeviceRevoked | Self::DeviceLimitReached => StatusCode::CONFLICT,
            Self::LinkInvalid => StatusCode::UNPROCESSABLE_ENTITY,
            Self::LinkExpired => StatusCode::GONE,
            Self::LinkAlreadyUsed => StatusCode::CONFLICT,

            Self::VerificationSubmitted | Self::ResubmissionTooSoon => StatusCode::CONFLICT,
            Self::NotReviewer | Self::OwnReviewItem | Self::AccountSuspended => {
                StatusCode::FORBIDDEN
            }
            Self::AlreadyDecided => StatusCode::CONFLICT,

            Self::UserBlocked | Self::UserUnavailable => StatusCode::FORBIDDEN,
            Self::NotFriends | Self::FriendLimitReached => StatusCode::CONFLICT,

            Self::MediaTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::MediaTypeUnsupported => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::MediaDimensionsTooLarge | Self::MediaHasLocation | Self::VideoTooLong => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            Self::MediaUnavailable | Self::AudienceVersionConflict => StatusCode::CONFLICT,
            Self::RangeNotSatisfiable => StatusCode::RANGE_NOT_SATISFIABLE,

            Self::NotMember | Self::AdminRequired => StatusCode::FORBIDDEN,
            Self::NotGroup | Self::GroupFull => StatusCode::CONFLICT,
            Self::DeviceMismatch | Self::RecipientHasNoDevice => StatusCode::CONFLICT,

            Self::InsufficientFunds | Self::IdempotencyConflict => StatusCode::CONFLICT,
            Self::DailyLimitExceeded | Self::RecipientLimitExceeded => StatusCode::CONFLICT,
            Self::SelfTransfer | Self::SplitSharesMismatch => StatusCode::UNPROCESSABLE_ENTITY,
            Self::PaymentMethodDeclined => StatusCode::UNPROCESSABLE_ENTITY,
            Self::PaymentMethodUnavailable | Self::PaymentMethodLimitReached => {
                StatusCode::CONFLICT
            }
            Self::GatewayUnavailable => StatusCode::SERVICE_UNAVAILABLE,
            Self::SplitNotOpen | Self::ShareNotOpen => StatusCode::CONFLICT,
            Self::BalanceRemaining | Self::TransactionPending => StatusCode::CONFLICT,

            Self::TaxIdTaken | Self::ProductLimitReached => StatusCode::CONFLICT,
            Self::StoreNotEditable | Self::StoreNotApproved => StatusCode::CONFLICT,
            Self::OwnStore => StatusCode::UNPROCESSABLE_ENTITY,
            Self::OutOfStock | Self::TotalChanged => StatusCode::CONFLICT,
            Self::OrderActionNotAllowed | Self::OrderUnsettled => StatusCode::CONFLICT,

            Self::CallFull | Self::CallEnded | Self::AlreadyInCall => StatusCode::CONFLICT,
        }
    }
}

/// Formats the code as it appears in JSON.
impl fmt::Display for ErrorCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}
