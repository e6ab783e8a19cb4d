//! Tells a user that a device was added to their account.

use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::queries::{self, AnnouncedDevice};
use crate::jobs::Job;
use crate::locale::Locale;
use crate::providers::Email;
use crate::push::{PushNotification, push_to_devices};
use crate::state::AppState;

/// Sends an email, and a push to the user's other devices.
#[derive(Serialize, Deserialize)]
pub struct AnnounceNewDevice {
    pub(super) device_id: Uuid,
}

impl Job for AnnounceNewDevice {
    const KIND: &str = "announce_new_device";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let device = queries::get_announced_device(&state.db, self.device_id).await?;
        let mut other_device_ids =
            queries::list_active_device_ids(&state.db, &[device.user_id]).await?;
        other_device_ids.retain(|device_id| *device_id != self.device_id);

        state
            .providers
            .email
            .send_email(create_email(&device))
            .await?;

        // Outside the job, because a retry after a failed push would repeat the email.
        state.clone().spawn_task(async move {
            push_to_devices(&state, &other_device_ids, |_| create_notification(&device)).await
        });

        Ok(())
    }
}

fn get_title(locale: Locale) -> String {
    match locale {
        Locale::En => "New device on your Ciranda account".to_owned(),
        Locale::PtBr => "Novo aparelho na sua conta do Ciranda".to_owned(),
    }
}

fn create_email(device: &AnnouncedDevice) -> Email {
    let AnnouncedDevice { name, username, .. } = device;
    let text = match device.locale {
        Locale::En => format!(
            "A new device, \"{name}\", has signed in to @{username} and can read your new messages.\n\n\
             If this was you, there is nothing to do. If not, reset your password from the \
             sign-in screen, then remove the device under Me > Devices."
        ),
        Locale::PtBr => format!(
            "Um novo aparelho, \"{name}\", entrou na conta @{username} e pode ler suas novas mensagens.\n\n\
             Se foi você, está tudo certo. Se não foi, redefina sua senha na tela de entrada e \
             depois remova o aparelho em Eu > Aparelhos."
        ),
    };

    Email {
        to: device.email.clone(),
        subject: get_title(device.locale),
        text,
    }
}

fn create_notification(device: &AnnouncedDevice) -> PushNotification {
    let body = match device.locale {
        Locale::En => format!("{} has signed in. Was it you?", device.name),
        Locale::PtBr => format!("{} entrou na sua conta. Foi você?", device.name),
    };

    PushNotification {
        title: get_title(device.locale),
        body,
        data: json!({ "type": "new_device" }),
    }
}
