//! The requests that a phone makes to sign up, sign in and reset a password.

use chrono::TimeDelta;
use ciranda_server::base64_bytes::Base64Bytes;
use curve25519_dalek::MontgomeryPoint;
use ed25519_dalek::{Signer, SigningKey};
use serde_json::{Value, json};

use crate::support::*;

pub const RESEND_DELAY: TimeDelta = TimeDelta::seconds(30);

/// Valid details, with the properties of `overrides` replaced.
pub fn create_signup_details(overrides: Value) -> Value {
    let mut details = json!({
        "phone": "+5511987654321",
        "email": "joao@example.com",
        "username": "joao",
        "password": TEST_PASSWORD,
        "locale": "en",
    });
    for (name, value) in overrides.as_object().unwrap() {
        details[name] = value.clone();
    }

    details
}

pub async fn post_signup(app: &TestApp, overrides: Value) -> TestResponse {
    app.client
        .post("/auth/signup", create_signup_details(overrides))
        .await
}

/// A sign-up in progress. Each step also delivers the code that it requests.
pub struct Signup<'a> {
    app: &'a TestApp,
    id: Value,
    /// The code that was delivered last.
    pub code: String,
}

impl<'a> Signup<'a> {
    pub async fn start(app: &'a TestApp, overrides: Value) -> Self {
        let id = post_signup(app, overrides).await.expect_success()["signupId"].take();
        app.run_pending_jobs().await;

        Self {
            app,
            id,
            code: read_sms_code(app),
        }
    }

    pub async fn start_at_email_step(app: &'a TestApp, overrides: Value) -> Self {
        let mut signup = Self::start(app, overrides).await;
        signup.verify_phone(&signup.code).await.expect_success();
        signup.code = read_email_code(app);

        signup
    }

    pub async fn verify_phone(&self, code: &str) -> TestResponse {
        self.post_step(
            "/auth/verify-phone",
            json!({ "signupId": self.id, "code": code }),
        )
        .await
    }

    pub async fn verify_email(&self, code: &str) -> TestResponse {
        self.post_step(
            "/auth/verify-email",
            json!({ "signupId": self.id, "code": code }),
        )
        .await
    }

    pub async fn resend_code(&self) -> TestResponse {
        self.post_step("/auth/resend-code", json!({ "signupId": self.id }))
            .await
    }

    pub fn get_wrong_code(&self) -> &'static str {
        if self.code == "000000" {
            "111111"
        } else {
            "000000"
        }
    }

    async fn post_step(&self, path: &str, body: Value) -> TestResponse {
        let response = self.app.client.post(path, body).await;
        self.app.run_pending_jobs().await;

        response
    }
}

/// Runs every step and returns the `Session`.
pub async fn sign_up(app: &TestApp, overrides: Value) -> Value {
    let signup = Signup::start_at_email_step(app, overrides).await;
    let challenge = signup.verify_email(&signup.code).await.expect_success();

    post_session(app, Phone::generate().create_session_request(&challenge))
        .await
        .expect_success()
}

pub fn read_sms_code(app: &TestApp) -> String {
    extract_code(&app.inbox.list_sms().last().unwrap().text)
}

pub fn read_email_code(app: &TestApp) -> String {
    extract_code(&app.inbox.list_emails().last().unwrap().text)
}

/// The keys that a phone keeps for an account.
pub struct Phone {
    signing_key: SigningKey,
    encryption_public_key: [u8; 32],
}

impl Phone {
    pub fn generate() -> Self {
        Self {
            signing_key: SigningKey::from_bytes(&rand::random()),
            encryption_public_key: MontgomeryPoint::mul_base_clamped(rand::random()).to_bytes(),
        }
    }

    pub fn from_user(user: &TestUser) -> Self {
        Self {
            signing_key: user.signing_key.clone(),
            encryption_public_key: user.encryption_public_key,
        }
    }

    pub fn create_session_request(&self, challenge: &Value) -> Value {
        let nonce = challenge["nonce"].as_str().unwrap();
        let signature = self
            .signing_key
            .sign(format!("ciranda.signin.v1\n{nonce}").as_bytes());

        json!({
            "nonce": nonce,
            "signature": encode_bytes(&signature.to_bytes()),
            "device": {
                "platform": "ios",
                "name": "iPhone 17",
                "encryptionPublicKey": encode_bytes(&self.encryption_public_key),
                "signingPublicKey": encode_bytes(self.signing_key.verifying_key().as_bytes()),
            },
        })
    }

    /// Gives the password, and returns the request that would complete the sign-in.
    pub async fn prepare_session_request(&self, app: &TestApp, user: &TestUser) -> Value {
        let challenge = post_signin(app, &user.email, TEST_PASSWORD)
            .await
            .expect_success();

        self.create_session_request(&challenge)
    }

    pub async fn sign_in(&self, app: &TestApp, user: &TestUser) -> TestResponse {
        post_session(app, self.prepare_session_request(app, user).await).await
    }
}

pub fn encode_bytes(bytes: &[u8]) -> Value {
    json!(Base64Bytes(bytes.to_vec()))
}

pub async fn post_signin(app: &TestApp, identifier: &str, password: &str) -> TestResponse {
    app.client
        .post(
            "/auth/signin",
            json!({ "identifier": identifier, "password": password }),
        )
        .await
}

pub async fn post_session(app: &TestApp, request: Value) -> TestResponse {
    app.client.post("/auth/session", request).await
}

pub async fn sign_out(user: &TestUser) {
    user.client
        .post("/auth/signout", Value::Null)
        .await
        .expect_success();
}

pub async fn post_reset(app: &TestApp, email: &str) -> TestResponse {
    let response = app
        .client
        .post("/auth/reset", json!({ "email": email }))
        .await;
    app.run_pending_jobs().await;

    response
}

/// Returns the token in the emailed link.
pub async fn request_reset_token(app: &TestApp, user: &TestUser) -> String {
    post_reset(app, &user.email).await.expect_success();

    let text = app.inbox.list_emails().pop().unwrap().text;
    let link_prefix = format!("http://{}/reset-password?token=", app.address);

    text.lines()
        .find_map(|line| line.strip_prefix(&link_prefix))
        .unwrap()
        .to_owned()
}

/// Returns the statuses of the user's devices, oldest first.
pub async fn list_device_statuses(app: &TestApp, user: &TestUser) -> Vec<String> {
    sqlx::query_scalar("SELECT status::text FROM devices WHERE user_id = $1 ORDER BY created_at")
        .bind(user.id)
        .fetch_all(&app.state.db)
        .await
        .unwrap()
}

pub async fn count_table_rows(app: &TestApp, table_name: &str) -> i64 {
    sqlx::query_scalar(sqlx::AssertSqlSafe(format!(
        "SELECT count(*) FROM {table_name}"
    )))
    .fetch_one(&app.state.db)
    .await
    .unwrap()
}
