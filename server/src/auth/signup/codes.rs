//! The rules of a sign-up's six-digit code.

use chrono::{DateTime, TimeDelta, Utc};

use super::models::{PendingSignup, SignupProgress};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::secret::hash_secret;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const RESEND_DELAY: TimeDelta = TimeDelta::seconds(30);
const MAX_WRONG_ATTEMPTS: i32 = 5;
const LOCK_DURATION: TimeDelta = TimeDelta::minutes(5);
const CODE_DIGIT_COUNT: usize = 6;

/// Removes the separators that a pasted code may contain.
pub fn parse_code(text: &str) -> ApiResult<String> {
    let code = text.replace(
        |character: char| character.is_whitespace() || character == '-',
        "",
    );

    if code.len() != CODE_DIGIT_COUNT || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(ApiError::invalid_field(
            "code",
            format!("must have {CODE_DIGIT_COUNT} digits"),
        ));
    }

    Ok(code)
}

impl PendingSignup {
    /// Generates a code that replaces the current one, and returns it.
    pub fn issue_code(&mut self, now: DateTime<Utc>) -> String {
        let code: String = (0..CODE_DIGIT_COUNT)
            .map(|_| rand::random_range('0'..='9'))
            .collect();

        self.discard_code();
        self.code_hash = Some(self.hash_code(&code));
        self.code_expires_at = Some(now + CODE_LIFETIME);

        code
    }

    /// Uses up the code if it is correct, and counts the attempt otherwise. The caller stores
    /// the sign-up in both cases.
    pub fn redeem_code(&mut self, code: &str, now: DateTime<Utc>) -> ApiResult<()> {
        self.check_not_locked(now)?;

        if self
            .code_expires_at
            .is_none_or(|expires_at| expires_at <= now)
        {
            return Err(ApiError::new(
                ErrorCode::CodeExpired,
                "the sign-up has no valid code",
            ));
        }

        if self.code_hash == Some(self.hash_code(code)) {
            self.discard_code();
            return Ok(());
        }

        self.wrong_attempt_count += 1;
        if self.wrong_attempt_count >= MAX_WRONG_ATTEMPTS {
            self.discard_code();
            self.locked_until = Some(now + LOCK_DURATION);
        }

        Err(ApiError::new(ErrorCode::InvalidCode, "code is incorrect"))
    }

    pub fn check_resend_allowed(&self, now: DateTime<Utc>) -> ApiResult<()> {
        self.check_not_locked(now)?;

        let allowed_at = self.code_requested_at + RESEND_DELAY;
        if now < allowed_at {
            let message = format!(
                "a code was requested less than {} s ago",
                RESEND_DELAY.num_seconds()
            );
            return Err(
                ApiError::new(ErrorCode::RateLimited, message).with_retry_at(allowed_at, now)
            );
        }

        Ok(())
    }

    pub fn get_progress(&self, now: DateTime<Utc>) -> SignupProgress {
        let elapsed_seconds = (now - self.code_requested_at).num_seconds();

        SignupProgress {
            signup_id: self.id,
            phone: self.phone.clone(),
            email: self.email.clone(),
            resend_after_seconds: (RESEND_DELAY.num_seconds() - elapsed_seconds).max(0),
        }
    }

    fn check_not_locked(&self, now: DateTime<Utc>) -> ApiResult<()> {
        match self.locked_until {
            Some(locked_until) if now < locked_until => {
                let message = format!("{MAX_WRONG_ATTEMPTS} incorrect codes were entered");
                Err(ApiError::new(ErrorCode::TooManyAttempts, message)
                    .with_retry_at(locked_until, now))
            }
            _ => Ok(()),
        }
    }

    fn discard_code(&mut self) {
        self.code_hash = None;
        self.code_expires_at = None;
        self.wrong_attempt_count = 0;
    }

    fn hash_code(&self, code: &str) -> Vec<u8> {
        hash_secret(&format!("{}:{code}", self.id))
    }
}
