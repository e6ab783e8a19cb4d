//! The password rule, and argon2id hashing.

use std::num::NonZeroUsize;
use std::ops::RangeInclusive;
use std::sync::LazyLock;

use argon2::password_hash::phc::PasswordHash;
use argon2::{Argon2, PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult};

pub const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;

/// Each hash occupies a core and 19 MiB.
static HASHING_PERMITS: LazyLock<Semaphore> = LazyLock::new(|| {
    Semaphore::new(std::thread::available_parallelism().map_or(1, NonZeroUsize::get))
});

/// Checks the rule for a new password.
pub fn validate_password(password: &str) -> ApiResult<()> {
    let is_valid = PASSWORD_LENGTH.contains(&password.chars().count())
        && password.contains(char::is_alphabetic)
        && password.contains(|character: char| character.is_ascii_digit());

    if !is_valid {
        let requirement = format!(
            "must have {} to {} characters, with a letter and a digit",
            PASSWORD_LENGTH.start(),
            PASSWORD_LENGTH.end()
        );
        return Err(ApiError::invalid_field("password", requirement));
    }

    Ok(())
}

/// Returns a salted hash in PHC string format.
pub async fn hash_password(password: &str) -> anyhow::Result<String> {
    let hash = run_hasher(password, |bytes| Argon2::default().hash_password(bytes)).await??;

    Ok(hash.to_string())
}

/// With no `password_hash` it returns false after the same work, so that response time does not
/// reveal whether an account exists.
pub async fn verify_password(password: &str, password_hash: Option<&str>) -> anyhow::Result<bool> {
    let Some(password_hash) = password_hash else {
        hash_password(password).await?;
        return Ok(false);
    };

    let expected = PasswordHash::new(password_hash)?;

    run_hasher(password, move |bytes| {
        Argon2::default().verify_password(bytes, &expected).is_ok()
    })
    .await
}

async fn run_hasher<T: Send + 'static>(
    password: &str,
    hasher: impl FnOnce(&[u8]) -> T + Send + 'static,
) -> anyhow::Result<T> {
    // Keyboards differ in whether "ã" is one code point or two.
    let password: String = password.nfc().collect();
    let permit = HASHING_PERMITS.acquire().await?;

    let task = tokio::task::spawn_blocking(move || {
        // Held here, because the work continues if the request is cancelled.
        let _permit = permit;
        hasher(password.as_bytes())
    });

    Ok(task.await?)
}
