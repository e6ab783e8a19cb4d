use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::base64_bytes::Base64Bytes;
use crate::devices::NewDevice;
use crate::users::Account;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateSessionRequest {
    /// From a `SigninChallenge`.
    pub nonce: String,
    /// Ed25519 signature, by the device, of `ciranda.signin.v1`, a line feed and the nonce.
    pub signature: Base64Bytes,
    pub device: NewDevice,
    /// A device to revoke first, after `device_limit_reached`.
    pub remove_device_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    /// The bearer token for HTTP and Socket.IO.
    pub token: String,
    pub device_id: Uuid,
    pub account: Account,
}
