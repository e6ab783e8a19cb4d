//! The STUN and TURN servers that participants use.

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use chrono::{DateTime, TimeDelta, Utc};
use clap::Args;
use hmac::{Hmac, KeyInit, Mac};
use serde::Serialize;
use sha1::Sha1;
use utoipa::ToSchema;
use uuid::Uuid;

/// Every lease renewal returns new credentials, so this does not limit the length of a call.
const CREDENTIAL_LIFETIME: TimeDelta = TimeDelta::hours(1);

// Not `Debug`: it holds a secret.
#[derive(Args, Clone, Default)]
pub struct IceConfig {
    /// Comma-separated `stun:` URLs for calls.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_stun_url)]
    pub stun_urls: Vec<String>,

    /// Comma-separated `turn:` or `turns:` URLs for calls.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_turn_url, requires = "turn_secret")]
    pub turn_urls: Vec<String>,

    /// The `static-auth-secret` of the TURN servers.
    #[arg(long, env, hide_env_values = true, requires = "turn_urls")]
    pub turn_secret: Option<String>,
}

/// An entry of `RTCConfiguration.iceServers`.
#[derive(Serialize, ToSchema)]
pub struct IceServer {
    urls: Vec<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    username: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    credential: Option<String>,
}

impl IceConfig {
    /// The TURN credentials follow coturn's shared-secret scheme.
    pub fn list_servers(
        &self,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> anyhow::Result<Vec<IceServer>> {
        let mut servers = Vec::new();

        if !self.stun_urls.is_empty() {
            servers.push(IceServer {
                urls: self.stun_urls.clone(),
                username: None,
                credential: None,
            });
        }

        if let Some(secret) = &self.turn_secret {
            let username = format!("{}:{user_id}", (now + CREDENTIAL_LIFETIME).timestamp());
            let mac = Hmac::<Sha1>::new_from_slice(secret.as_bytes())?.chain_update(&username);

            servers.push(IceServer {
                urls: self.turn_urls.clone(),
                username: Some(username),
                credential: Some(STANDARD.encode(mac.finalize().into_bytes())),
            });
        }

        Ok(servers)
    }
}

fn parse_stun_url(text: &str) -> anyhow::Result<String> {
    parse_ice_url(text, &["stun:", "stuns:"])
}

fn parse_turn_url(text: &str) -> anyhow::Result<String> {
    parse_ice_url(text, &["turn:", "turns:"])
}

/// One malformed URL makes every `RTCPeerConnection` constructor throw.
fn parse_ice_url(text: &str, schemes: &[&str]) -> anyhow::Result<String> {
    let url = text.trim();
    let address = schemes.iter().find_map(|scheme| url.strip_prefix(scheme));
    anyhow::ensure!(
        address.is_some_and(|address| !address.is_empty() && !address.contains('/')),
        "expected a URL of the form {}host:port",
        schemes[0]
    );

    Ok(url.to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn derives_turn_credentials_from_the_shared_secret() {
        let config = IceConfig {
            stun_urls: Vec::new(),
            turn_urls: vec!["turn:127.0.0.1:3478".to_owned()],
            turn_secret: Some("secret".to_owned()),
        };

        let servers = config
            .list_servers(Uuid::nil(), DateTime::UNIX_EPOCH)
            .unwrap();

        assert_eq!(
            servers[0].username.as_deref(),
            Some("3600:00000000-0000-0000-0000-000000000000")
        );
        assert_eq!(
            servers[0].credential.as_deref(),
            Some("zRgKMfNIECj5PCiVGtVtqpZwiLo=")
        );
    }

    #[test]
    fn rejects_a_url_that_webrtc_cannot_parse() {
        for url in [
            "127.0.0.1:3478",
            "turn://127.0.0.1",
            "turn:",
            "stun:127.0.0.1",
        ] {
            assert!(parse_turn_url(url).is_err(), "{url}");
        }
    }
}
