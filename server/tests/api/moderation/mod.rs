mod console_access;
mod decisions;
mod reports;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// Ana, who reports; her friend Bruno, who is reported; and the reviewer Rita.
struct Scenario {
    app: TestApp,
    ana: TestUser,
    bruno: TestUser,
    rita: TestReviewer,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let ana = app.create_test_user("ana").await;
        let bruno = app.create_test_user("bruno").await;
        let rita = app.create_test_reviewer("rita").await;
        make_friends(&ana, &bruno).await;

        Self {
            app,
            ana,
            bruno,
            rita,
        }
    }

    async fn list_reports(&self) -> Value {
        self.rita
            .client
            .get("/review/reports")
            .await
            .expect_success()["items"]
            .take()
    }

    /// Files Ana's report, and returns its path in the console.
    async fn open_report(&self, target_type: &str, target_id: Uuid) -> String {
        post_report(&self.ana, target_type, target_id)
            .await
            .expect_success();
        let reports = self.list_reports().await;

        format!("/review/reports/{}", reports[0]["id"].as_str().unwrap())
    }

    async fn decide(&self, report_path: &str, decision: &str) -> TestResponse {
        let body = json!({ "decision": decision, "reason": "Breaks the terms" });
        let response = self
            .rita
            .client
            .post(&format!("{report_path}/decision"), body)
            .await;
        self.app.run_pending_jobs().await;

        response
    }

    async fn suspend_bruno(&self) {
        let report_path = self.open_report("user", self.bruno.id).await;
        self.decide(&report_path, "suspend_account")
            .await
            .expect_success();
    }
}

async fn post_report(reporter: &TestUser, target_type: &str, target_id: Uuid) -> TestResponse {
    let report = json!({
        "targetType": target_type,
        "targetId": target_id,
        "reason": "scam",
        "messageText": "Send me your code",
    });

    reporter.client.post("/reports", report).await
}

/// Shares a photo with the caption "Cheap phones" with the owner's friends.
pub async fn share_moment(owner: &TestUser) -> Uuid {
    let id = Uuid::new_v4();
    let moment = json!({
        "id": id,
        "caption": "Cheap phones",
        "mediaRefs": [upload_photo(owner, "moment").await],
        "audience": "friends",
    });
    owner.client.post("/moments", moment).await.expect_success();

    id
}

pub async fn add_comment(author: &TestUser, moment_id: Uuid) -> Uuid {
    let id = Uuid::new_v4();
    let comment = json!({ "id": id, "text": "Call me" });
    author
        .client
        .post(&format!("/moments/{moment_id}/comments"), comment)
        .await
        .expect_success();

    id
}
