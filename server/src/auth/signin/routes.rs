use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::challenges::{SigninChallenge, create_challenge, redeem_challenge};
use super::models::{CreateSessionRequest, Session};
use crate::auth::AuthenticatedDevice;
use crate::auth::credentials::{SIGNIN_LIMIT, SigninRequest, authenticate_user};
use crate::auth::sessions::{SessionEnd, end_sessions, start_session};
use crate::devices::{self, DevicePlatform, DevicesChanged};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;
use crate::users::queries::get_account;

const SIGNATURE_LABEL: &str = "ciranda.signin.v1";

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
    let mut user = authenticate_user(&state, &request.identifier, &request.password).await?;

    let challenge = create_challenge(&mut user.transaction, user.user_id, state.now()).await?;
    user.transaction.commit().await?;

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
