//! A desktop that shows a QR code.

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use ed25519_dalek::{Signer, SigningKey};
use serde_json::{Value, json};

use crate::support::*;

pub struct TestLink {
    pub keys: Value,
    pub signing_key: SigningKey,
    path: String,
    nonce: String,
    client: TestClient,
}

pub struct TestDesktop {
    pub device_id: String,
    pub client: TestClient,
}

pub fn build_device(signing_key: &SigningKey, platform: &str) -> Value {
    let public_key = signing_key.verifying_key();

    json!({
        "platform": platform,
        "name": "Firefox (Linux)",
        "encryptionPublicKey": STANDARD.encode(public_key.to_montgomery().as_bytes()),
        "signingPublicKey": STANDARD.encode(public_key.as_bytes()),
    })
}

pub fn generate_signing_key() -> SigningKey {
    SigningKey::from_bytes(&rand::random())
}

impl TestLink {
    pub async fn create(app: &TestApp) -> Self {
        Self::create_with_key(app, generate_signing_key()).await
    }

    pub async fn create_with_key(app: &TestApp, signing_key: SigningKey) -> Self {
        let device = build_device(&signing_key, "desktop");
        let response = app.client.post("/device-links", device.clone()).await;
        let link = response.expect_success();

        Self {
            keys: json!({
                "encryptionPublicKey": device["encryptionPublicKey"],
                "signingPublicKey": device["signingPublicKey"],
            }),
            signing_key,
            path: format!("/device-links/{}", link["id"].as_str().unwrap()),
            nonce: link["nonce"].as_str().unwrap().to_owned(),
            client: TestClient::new(app.address),
        }
    }

    pub async fn scan(&self, phone: &TestUser) -> TestResponse {
        let path = format!("{}/scan", self.path);

        phone.client.post(&path, self.keys.clone()).await
    }

    pub async fn approve(&self, phone: &TestUser, transfer_history: bool) -> TestResponse {
        let path = format!("{}/approval", self.path);
        let body = json!({ "keys": self.keys, "transferHistory": transfer_history });

        phone.client.post(&path, body).await
    }

    pub async fn claim(&self) -> TestResponse {
        let signed_text = format!("ciranda.link.v1\n{}", self.nonce);
        let signature = self.signing_key.sign(signed_text.as_bytes());
        let body = json!({ "signature": STANDARD.encode(signature.to_bytes()) });

        self.client
            .post(&format!("{}/claim", self.path), body)
            .await
    }
}

pub async fn link_desktop(app: &TestApp, phone: &TestUser, transfer_history: bool) -> TestDesktop {
    let link = TestLink::create(app).await;
    link.approve(phone, transfer_history).await.expect_success();
    let session = link.claim().await.expect_success();

    TestDesktop {
        device_id: session["deviceId"].as_str().unwrap().to_owned(),
        client: app.client.with_token(session["token"].as_str().unwrap()),
    }
}
