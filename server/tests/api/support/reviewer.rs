use ciranda_server::review::grant_reviewer_role;
use serde_json::json;

use super::{TEST_PASSWORD, TestApp, TestClient, TestResponse, TestUser};

pub struct TestReviewer {
    /// The same account on a phone.
    pub user: TestUser,
    /// Has a console session.
    pub client: TestClient,
}

impl TestApp {
    pub async fn create_test_reviewer(&self, username: &str) -> TestReviewer {
        self.promote_to_reviewer(self.create_test_user(username).await)
            .await
    }

    pub async fn promote_to_reviewer(&self, user: TestUser) -> TestReviewer {
        let mut connection = self.state.db.acquire().await.unwrap();
        grant_reviewer_role(&mut connection, &user.username)
            .await
            .unwrap();
        drop(connection);

        let session = self.sign_in_to_console(&user).await.expect_success();
        let client = self.client.with_token(session["token"].as_str().unwrap());

        TestReviewer { user, client }
    }

    pub async fn sign_in_to_console(&self, user: &TestUser) -> TestResponse {
        let credentials = json!({ "identifier": user.email, "password": TEST_PASSWORD });

        self.client.post("/review/session", credentials).await
    }
}
