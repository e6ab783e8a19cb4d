mod app;
mod client;
mod clock;
mod database;
pub mod messaging;
pub mod money;
mod reviewer;
mod social;
mod socket;
mod user;

use std::time::Duration;

pub use app::TestApp;
pub use client::{TestClient, TestResponse};
pub use reviewer::TestReviewer;
pub use social::{
    PHOTO_JPEG, add_close_friend, block_user, create_file_part, list_all_pages, make_friends,
    pluck, remove_friend, upload_form, upload_media, upload_photo,
};
pub use socket::TestSocket;
pub use user::{TEST_PASSWORD, TestUser};

/// Reached only by a failing test.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let poll_condition = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };

    tokio::time::timeout(WAIT_TIMEOUT, poll_condition)
        .await
        .expect("condition was not met before the timeout");
}

/// Returns the six-digit code in the text of an SMS or email.
pub fn extract_code(text: &str) -> String {
    let mut numbers = text.split(|character: char| !character.is_ascii_digit());

    numbers.find(|number| number.len() == 6).unwrap().to_owned()
}
