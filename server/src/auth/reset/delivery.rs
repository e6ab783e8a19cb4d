use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use url::Url;

use super::page::PAGE_PATH;
use super::queries;
use crate::jobs::Job;
use crate::locale::Locale;
use crate::providers::Email;
use crate::secret::generate_token;
use crate::state::AppState;

const LINK_LIFETIME: TimeDelta = TimeDelta::minutes(30);

/// Emails a reset link if an account has the address. The lookup happens here and not in the
/// route, so that the route does the same work for every address.
#[derive(Serialize, Deserialize)]
pub struct DeliverResetLink {
    pub(super) email: String,
}

impl Job for DeliverResetLink {
    const KIND: &str = "deliver_reset_link";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let token = generate_token();
        let expires_at = state.now() + LINK_LIFETIME;
        let Some(locale) =
            queries::upsert_reset_token(&state.db, &self.email, &token, expires_at).await?
        else {
            return Ok(());
        };

        let mut link = state.config.public_url.join(PAGE_PATH)?;
        link.query_pairs_mut().append_pair("token", &token);

        state
            .providers
            .email
            .send_email(create_email(self.email, locale, &link))
            .await
    }
}

fn create_email(to: String, locale: Locale, link: &Url) -> Email {
    let minutes = LINK_LIFETIME.num_minutes();
    let (subject, text) = match locale {
        Locale::En => (
            "Reset your Ciranda password",
            format!(
                "Open this link to choose a new password:\n\n{link}\n\n\
                 It works once, for {minutes} minutes. If you didn't ask for it, ignore this \
                 email and your password will stay the same."
            ),
        ),
        Locale::PtBr => (
            "Redefina sua senha do Ciranda",
            format!(
                "Abra este link para escolher uma nova senha:\n\n{link}\n\n\
                 Ele funciona uma única vez, por {minutes} minutos. Se você não fez esse pedido, \
                 ignore este e-mail e sua senha continuará a mesma."
            ),
        ),
    };

    Email {
        to,
        subject: subject.to_owned(),
        text,
    }
}
