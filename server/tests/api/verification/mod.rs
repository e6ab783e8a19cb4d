mod decisions;
mod documents;
mod submission;

use serde_json::{Value, json};

use crate::support::*;

const DOCUMENT_PDF: &[u8] = b"%PDF-1.4\n%%EOF\n";

/// Uploads a selfie, a PDF as proof of residence and a photo of an ID.
async fn upload_documents(user: &TestUser) -> Value {
    let residence = upload_media(user, "verification_document", DOCUMENT_PDF).await;

    json!({
        "selfieRef": upload_photo(user, "verification_selfie").await,
        "residenceDocumentRef": residence.expect_success()["ref"],
        "idDocumentRef": upload_photo(user, "verification_document").await,
    })
}

pub async fn submit_verification(user: &TestUser) -> TestResponse {
    let request = upload_documents(user).await;

    user.client.post("/me/verification", request).await
}

/// Ana's pending request, and the reviewer Rita.
struct Scenario {
    app: TestApp,
    ana: TestUser,
    rita: TestReviewer,
    /// The request's path in the console.
    path: String,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let ana = app.create_test_user("ana").await;
        let rita = app.create_test_reviewer("rita").await;
        submit_verification(&ana).await.expect_success();

        let queue = list_queue(&rita).await;
        let path = format!("/review/verifications/{}", queue[0]["id"].as_str().unwrap());

        Self {
            app,
            ana,
            rita,
            path,
        }
    }

    async fn decide(&self, reviewer: &TestReviewer, decision: Value) -> TestResponse {
        reviewer
            .client
            .post(&format!("{}/decision", self.path), decision)
            .await
    }

    async fn approve(&self) {
        self.decide(&self.rita, json!({ "decision": "approve" }))
            .await
            .expect_success();
    }

    async fn reject(&self) {
        let decision = json!({ "decision": "reject", "reason": " The ID is blurry. " });
        self.decide(&self.rita, decision).await.expect_success();
    }

    async fn download(&self, client: &TestClient, document: &str) -> TestResponse {
        client
            .get(&format!("{}/documents/{document}", self.path))
            .await
    }

    async fn get_verification(&self) -> Value {
        self.ana
            .client
            .get("/me/verification")
            .await
            .expect_success()
    }
}

async fn list_queue(reviewer: &TestReviewer) -> Value {
    reviewer
        .client
        .get("/review/verifications")
        .await
        .expect_success()["items"]
        .take()
}
