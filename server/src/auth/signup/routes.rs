use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgTransaction};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::codes::parse_code;
use super::delivery::request_code;
use super::models::{
    PendingSignup, ResendCodeRequest, SignupProgress, SignupRequest, SignupStep, VerifyCodeRequest,
};
use super::queries;
use crate::auth::password::{hash_password, validate_password};
use crate::auth::signin::{SigninChallenge, create_challenge};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::state::AppState;
use crate::users::fields::{parse_display_name, parse_email, parse_phone, parse_username};
use crate::users::{NewUser, check_identifiers_available, create_user};

const SIGNUP_LIFETIME: TimeDelta = TimeDelta::hours(1);
const CODE_REQUEST_LIMIT: RateLimit = RateLimit::per_hour("signup_code_requests", 30);
const CODE_CHECK_LIMIT: RateLimit = RateLimit::per_minute("signup_code_checks", 30);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(start_signup))
        .routes(routes!(resend_code))
        .routes(routes!(verify_phone))
        .routes(routes!(verify_email))
}

/// Checks the details and sends a code to the phone. It reserves no username, phone or email.
#[utoipa::path(post, path = "/auth/signup", tag = "auth", security(()),
    responses((status = 201, body = SignupProgress)))]
async fn start_signup(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SignupRequest>,
) -> ApiResult<(StatusCode, Json<SignupProgress>)> {
    state.rate_limiter.check(CODE_REQUEST_LIMIT, address)?;
    let user = parse_new_user(request).await?;
    check_identifiers_available(&state.db, &user).await?;

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let signup_id =
        queries::insert_signup(&mut *transaction, &user, now, now + SIGNUP_LIFETIME).await?;
    let mut signup = require_signup(&mut transaction, signup_id, now).await?;
    request_code(&mut transaction, &mut signup, now).await?;
    transaction.commit().await?;

    Ok((StatusCode::CREATED, Json(signup.get_progress(now))))
}

/// Sends a new code for the current step, which replaces the earlier one.
#[utoipa::path(post, path = "/auth/resend-code", tag = "auth", security(()),
    responses((status = 200, body = SignupProgress)))]
async fn resend_code(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<ResendCodeRequest>,
) -> ApiResult<Json<SignupProgress>> {
    state.rate_limiter.check(CODE_REQUEST_LIMIT, address)?;

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let mut signup = require_signup(&mut transaction, request.signup_id, now).await?;
    signup.check_resend_allowed(now)?;
    request_code(&mut transaction, &mut signup, now).await?;
    transaction.commit().await?;

    Ok(Json(signup.get_progress(now)))
}

/// Confirms the phone and sends a code to the email address. A repeat changes nothing.
#[utoipa::path(post, path = "/auth/verify-phone", tag = "auth", security(()),
    responses((status = 200, body = SignupProgress)))]
async fn verify_phone(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<VerifyCodeRequest>,
) -> ApiResult<Json<SignupProgress>> {
    state.rate_limiter.check(CODE_CHECK_LIMIT, address)?;
    let code = parse_code(&request.code)?;

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let mut signup = require_signup(&mut transaction, request.signup_id, now).await?;
    if signup.step == SignupStep::Email {
        return Ok(Json(signup.get_progress(now)));
    }

    let mut transaction = redeem_code_or_commit(transaction, &mut signup, &code, now).await?;
    signup.step = SignupStep::Email;
    request_code(&mut transaction, &mut signup, now).await?;
    transaction.commit().await?;

    Ok(Json(signup.get_progress(now)))
}

/// Confirms the email address and creates the user. Continue with `POST /auth/session`.
#[utoipa::path(post, path = "/auth/verify-email", tag = "auth", security(()),
    responses((status = 201, body = SigninChallenge)))]
async fn verify_email(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<VerifyCodeRequest>,
) -> ApiResult<(StatusCode, Json<SigninChallenge>)> {
    state.rate_limiter.check(CODE_CHECK_LIMIT, address)?;
    let code = parse_code(&request.code)?;

    let now = state.now();
    let mut transaction = state.db.begin().await?;
    let mut signup = require_signup(&mut transaction, request.signup_id, now).await?;
    if signup.step == SignupStep::Phone {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            "the phone must be verified first",
        ));
    }

    let mut transaction = redeem_code_or_commit(transaction, &mut signup, &code, now).await?;
    queries::delete_signup(&mut *transaction, signup.id).await?;
    let user_id = create_user(&mut transaction, &signup.into(), now).await?;
    let challenge = create_challenge(&mut transaction, user_id, now).await?;
    transaction.commit().await?;

    Ok((StatusCode::CREATED, Json(challenge)))
}

async fn parse_new_user(request: SignupRequest) -> ApiResult<NewUser> {
    let phone = parse_phone("phone", &request.phone)?;
    let email = parse_email("email", &request.email)?;
    let username = parse_username(&request.username)?;
    let display_name = match request.display_name {
        Some(name) if !name.trim().is_empty() => parse_display_name(&name)?,
        _ => username.clone(),
    };
    validate_password(&request.password)?;

    Ok(NewUser {
        username,
        display_name,
        phone,
        email,
        password_hash: hash_password(&request.password).await?,
        locale: request.locale,
    })
}

async fn require_signup(
    connection: &mut PgConnection,
    signup_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<PendingSignup> {
    queries::lock_signup(connection, signup_id, now)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::SignupExpired,
                "signupId is unknown or has expired",
            )
        })
}

/// Returns the transaction if `code` is correct. Otherwise commits it, so that the attempt counts.
async fn redeem_code_or_commit<'a>(
    mut transaction: PgTransaction<'a>,
    signup: &mut PendingSignup,
    code: &str,
    now: DateTime<Utc>,
) -> ApiResult<PgTransaction<'a>> {
    if let Err(error) = signup.redeem_code(code, now) {
        queries::update_signup(&mut *transaction, signup).await?;
        transaction.commit().await?;
        return Err(error);
    }

    Ok(transaction)
}
