use std::sync::LazyLock;
use std::sync::atomic::{AtomicU32, Ordering};

use argon2::{Argon2, Params, PasswordHasher};
use ciranda_server::auth::sessions::start_session;
use ciranda_server::devices::queries::{insert_device, set_push_token};
use ciranda_server::devices::{DevicePlatform, NewDevice};
use ciranda_server::locale::Locale;
use ciranda_server::users::NewUser;
use ciranda_server::users::queries::{get_account, insert_user};
use curve25519_dalek::MontgomeryPoint;
use ed25519_dalek::SigningKey;
use uuid::Uuid;

use super::{TestApp, TestClient};

/// The password of every test user.
pub const TEST_PASSWORD: &str = "ciranda123";

/// Has the lowest cost parameters, which verification reads from the hash.
static PASSWORD_HASH: LazyLock<String> = LazyLock::new(|| {
    let hasher = Argon2::from(Params::new(Params::MIN_M_COST, 1, 1, None).unwrap());
    hasher
        .hash_password(TEST_PASSWORD.as_bytes())
        .unwrap()
        .to_string()
});
static NEXT_PHONE_SUFFIX: AtomicU32 = AtomicU32::new(0);

/// A user signed in on one device.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub username: String,
    pub phone: String,
    pub email: String,
    pub device_id: Uuid,
    pub token: String,
    pub push_token: String,
    pub signing_key: SigningKey,
    pub encryption_public_key: [u8; 32],
    pub client: TestClient,
}

impl TestApp {
    /// Creates an English-speaking user with one iPhone. The display name equals `username`.
    pub async fn create_test_user(&self, username: &str) -> TestUser {
        let phone_suffix = NEXT_PHONE_SUFFIX.fetch_add(1, Ordering::Relaxed);
        let user = NewUser {
            username: username.to_owned(),
            display_name: username.to_owned(),
            phone: format!("+5511970{phone_suffix:06}"),
            email: format!("{username}@example.com"),
            password_hash: PASSWORD_HASH.clone(),
            locale: Locale::En,
        };
        let user_id = insert_user(&self.state.db, &user, self.state.now())
            .await
            .unwrap();

        self.create_test_device(user_id, DevicePlatform::Ios).await
    }

    /// Signs `user` in on a further phone.
    pub async fn add_test_device(&self, user: &TestUser) -> TestUser {
        self.create_test_device(user.id, DevicePlatform::Android)
            .await
    }

    pub async fn create_test_device(&self, user_id: Uuid, platform: DevicePlatform) -> TestUser {
        let signing_key = SigningKey::from_bytes(&rand::random());
        let encryption_public_key = MontgomeryPoint::mul_base_clamped(rand::random()).to_bytes();
        let new_device = NewDevice {
            platform,
            name: "Test device".to_owned(),
            encryption_public_key: encryption_public_key.to_vec().into(),
            signing_public_key: signing_key.verifying_key().to_bytes().to_vec().into(),
        };

        let mut transaction = self.state.db.begin().await.unwrap();
        let device = insert_device(&mut *transaction, user_id, &new_device, self.state.now())
            .await
            .unwrap();
        let token = start_session(&mut transaction, device.id).await.unwrap();
        let push_token = format!("push-{}", device.id);
        set_push_token(&mut *transaction, device.id, &push_token)
            .await
            .unwrap();
        let account = get_account(&mut *transaction, user_id).await.unwrap();
        transaction.commit().await.unwrap();

        TestUser {
            id: user_id,
            username: account.username,
            phone: account.phone,
            email: account.email,
            device_id: device.id,
            client: self.client.with_token(&token),
            token,
            push_token,
            signing_key,
            encryption_public_key,
        }
    }
}
