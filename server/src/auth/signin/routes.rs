use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::challenges::{SigninChallenge, create_challenge, redeem_challenge};
use super::models::{CreateSessionRequest, Session, SigninRequest};
use crate::auth::AuthenticatedDevice;
use crate::auth::attempts::PASSWORD_ATTEMPTS;
use crate::auth::password::verify_password;
use crate::auth::sessions::{SessionEnd, end_sessions, start_session};
use crate::devices::{self, DevicePlatform, DevicesChanged};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::rate_limit::{ClientAddress, RateLimit};
use crate::state::AppState;
use crate::users::fields::parse_identifier;
use crate::users::queries::{find_credentials, get_account, lock_users};

const SIGNATURE_LABEL: &str = "ciranda.signin.v1";
const SIGNIN_LIMIT: RateLimit = RateLimit::per_minute("signin", 30);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in))
        .routes(routes!(create_session))
        .routes(routes!(sign_out))
}

/// Checks the password. Continue with `POST /auth/session`.
#[utoipa::path(post, path = "/auth/signin", tag = "auth", security(()),
    responses((status = 200, body = SigninChallenge)))]
async fn sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SigninRequest>,
) -> ApiResult<Json<SigninChallenge>> {
    state.rate_limiter.check(SIGNIN_LIMIT, address)?;
    let identifier = parse_identifier(&request.identifier)?;

    // Counted before the check, so that concurrent guesses cannot exceed the limit.
    PASSWORD_ATTEMPTS
        .record_attempt(&state.db, &identifier, state.now())
        .await?;

    let credentials = find_credentials(&state.db, &identifier).await?;
    let password_hash = credentials
        .as_ref()
        .map(|found| found.password_hash.as_str());
    let is_correct = verify_password(&request.password, password_hash).await?;
    let credentials = credentials
        .filter(|_| is_correct)
        .ok_or_else(create_credentials_error)?;

    // A password reset may have committed while the password was being verified.
    let mut transaction = state.db.begin().await?;
    lock_users(&mut *transaction, &[credentials.user_id]).await?;
    if find_credentials(&mut *transaction, &identifier)
        .await?
        .as_ref()
        != Some(&credentials)
    {
        return Err(create_credentials_error());
    }

    PASSWORD_ATTEMPTS
        .clear_attempts(&mut *transaction, &identifier)
        .await?;
    let challenge = create_challenge(&mut transaction, credentials.user_id, state.now()).await?;
    transaction.commit().await?;

    Ok(Json(challenge))
}

/// Starts a session on a phone. Keys that the account has used before resume that device, with
/// its history; other keys add a device.
#[utoipa::path(post, path = "/auth/session", tag = "auth", security(()),
    responses((status = 201, body = Session)))]
async fn create_session(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<CreateSessionRequest>,
) -> ApiResult<(StatusCode, Json<Session>)> {
    state.rate_limiter.check(SIGNIN_LIMIT, address)?;
    let device = devices::parse_new_device(request.device)?;
    if device.platform == DevicePlatform::Desktop {
        return Err(ApiError::invalid_field(
            "platform",
            "must be ios or android",
        ));
    }
    let signed_fields = [SIGNATURE_LABEL, &request.nonce];
    devices::verify_signature(
        &device.signing_public_key,
        &signed_fields,
        &request.signature,
    )?;

    let mut transaction = state.db.begin().await?;
    let user_id = redeem_challenge(&mut transaction, &request.nonce, state.now()).await?;
    let removed_sessions = match request.remove_device_id {
        Some(device_id) => {
            Some(devices::revoke_device(&mut transaction, user_id, device_id).await?)
        }
        None => None,
    };
    let (device_id, added_device) =
        match devices::find_resumable_device(&mut transaction, user_id, &device).await? {
            Some(device_id) => (device_id, None),
            None => {
                let added_device =
                    devices::register_device(&mut transaction, user_id, &device, state.now())
                        .await?;
                (added_device.id, Some(added_device))
            }
        };
    let token = start_session(&mut transaction, device_id).await?;
    let account = get_account(&mut *transaction, user_id).await?;
    transaction.commit().await?;

    if let Some(removed_sessions) = removed_sessions {
        removed_sessions.disconnect(&state);
    }
    // A resumed device may still have a socket that was opened with the replaced token.
    state.realtime.disconnect_devices(&[device_id]);
    state
        .realtime
        .emit_to_users(&[user_id], &DevicesChanged { added_device });

    Ok((
        StatusCode::CREATED,
        Json(Session {
            token,
            device_id,
            account,
        }),
    ))
}

/// Ends the caller's session. A phone can resume later; a desktop is revoked.
#[utoipa::path(post, path = "/auth/signout", tag = "auth", responses((status = 204)))]
async fn sign_out(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
) -> ApiResult<StatusCode> {
    let mut transaction = state.db.begin().await?;
    let sessions = end_sessions(
        &mut transaction,
        caller.user_id,
        Some(caller.device_id),
        SessionEnd::SignOut,
    )
    .await?;
    transaction.commit().await?;

    sessions.disconnect(&state);

    Ok(StatusCode::NO_CONTENT)
}

fn create_credentials_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCredentials,
        "identifier or password is incorrect",
    )
}
