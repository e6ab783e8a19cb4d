//! Sends a sign-up's code by SMS or email.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::codes::CODE_LIFETIME;
use super::models::{PendingSignup, SignupStep};
use super::queries;
use crate::auth::attempts::CODE_DELIVERIES;
use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};
use crate::locale::Locale;
use crate::providers::{Email, Sms};
use crate::state::AppState;

/// Generates the code itself, so that no code is ever stored in the job queue.
#[derive(Serialize, Deserialize)]
pub struct DeliverSignupCode {
    signup_id: Uuid,
    requested_at: DateTime<Utc>,
}

/// Stores `signup` and enqueues the delivery of a code for its current step.
pub async fn request_code(
    connection: &mut PgConnection,
    signup: &mut PendingSignup,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let recipient = match signup.step {
        SignupStep::Phone => &signup.phone,
        SignupStep::Email => &signup.email,
    };
    CODE_DELIVERIES
        .record_attempt(&mut *connection, recipient, now)
        .await?;

    signup.code_requested_at = now;
    queries::update_signup(&mut *connection, signup).await?;

    let job = DeliverSignupCode {
        signup_id: signup.id,
        requested_at: now,
    };

    Ok(enqueue_job(connection, &job).await?)
}

impl Job for DeliverSignupCode {
    const KIND: &str = "deliver_signup_code";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let mut transaction = state.db.begin().await?;
        let signup = queries::lock_signup(&mut *transaction, self.signup_id, state.now()).await?;

        // A late retry must not replace the code of a newer request.
        let Some(mut signup) =
            signup.filter(|signup| signup.code_requested_at == self.requested_at)
        else {
            return Ok(());
        };

        let code = signup.issue_code(state.now());
        queries::update_signup(&mut *transaction, &signup).await?;
        transaction.commit().await?;

        match signup.step {
            SignupStep::Phone => {
                state
                    .providers
                    .sms
                    .send_sms(create_sms(signup, &code))
                    .await
            }
            SignupStep::Email => {
                state
                    .providers
                    .email
                    .send_email(create_email(signup, &code))
                    .await
            }
        }
    }
}

fn create_sms(signup: PendingSignup, code: &str) -> Sms {
    let text = match signup.locale {
        Locale::En => format!("Your Ciranda code is {code}. Don't share it with anyone."),
        Locale::PtBr => format!("Seu código do Ciranda é {code}. Não compartilhe com ninguém."),
    };

    Sms {
        to: signup.phone,
        text,
    }
}

fn create_email(signup: PendingSignup, code: &str) -> Email {
    let minutes = CODE_LIFETIME.num_minutes();
    let (subject, text) = match signup.locale {
        Locale::En => (
            "Confirm your email for Ciranda",
            format!(
                "Your Ciranda code is {code}.\n\n\
                 Enter it in the app within {minutes} minutes to finish creating your account. \
                 If you didn't sign up, you can ignore this email."
            ),
        ),
        Locale::PtBr => (
            "Confirme seu e-mail no Ciranda",
            format!(
                "Seu código do Ciranda é {code}.\n\n\
                 Digite-o no app em até {minutes} minutos para terminar de criar sua conta. \
                 Se não foi você, é só ignorar este e-mail."
            ),
        ),
    };

    Email {
        to: signup.email,
        subject: subject.to_owned(),
        text,
    }
}
