//! Checks of a device's public keys and signatures.

use curve25519_dalek::MontgomeryPoint;
use curve25519_dalek::traits::IsIdentity;
use ed25519_dalek::{Signature, VerifyingKey};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Refuses a low-order X25519 key. WebCrypto throws on one, so a device with such a key would
/// stop everyone in its conversations from sending.
pub fn validate_encryption_key(public_key: &[u8]) -> ApiResult<()> {
    // Clamping makes any scalar a multiple of the cofactor, which maps low-order points to zero.
    let is_valid = public_key
        .try_into()
        .is_ok_and(|bytes| !MontgomeryPoint(bytes).mul_clamped([1; 32]).is_identity());

    if !is_valid {
        return Err(ApiError::invalid_field(
            "encryptionPublicKey",
            "must be a 32-byte X25519 public key",
        ));
    }

    Ok(())
}

pub fn parse_signing_key(public_key: &[u8]) -> ApiResult<VerifyingKey> {
    VerifyingKey::try_from(public_key)
        .ok()
        .filter(|key| !key.is_weak())
        .ok_or_else(|| {
            ApiError::invalid_field("signingPublicKey", "must be a 32-byte Ed25519 public key")
        })
}

/// Verifies an Ed25519 signature of `fields` joined by line feeds. The first field is a label
/// that names the signature's purpose.
pub fn verify_signature(
    signing_public_key: &[u8],
    fields: &[&str],
    signature: &[u8],
) -> ApiResult<()> {
    let key = parse_signing_key(signing_public_key)?;

    Signature::from_slice(signature)
        .and_then(|signature| key.verify_strict(fields.join("\n").as_bytes(), &signature))
        .map_err(|_| {
            ApiError::new(
                ErrorCode::InvalidSignature,
                "signature does not match signingPublicKey",
            )
        })
}
