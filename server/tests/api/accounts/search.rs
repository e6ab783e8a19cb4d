use reqwest::Method;
use serde_json::json;

use super::flows::*;
use crate::support::*;

async fn create_named_user(app: &TestApp, username: &str, display_name: &str) {
    let user = app.create_test_user(username).await;
    user.client
        .patch("/me", json!({ "displayName": display_name }))
        .await
        .expect_success();
}

async fn search_usernames(caller: &TestUser, query: &str) -> Vec<String> {
    let request = caller
        .client
        .request(Method::GET, "/users/search")
        .query(&[("query", query)]);
    let users = TestResponse::from_request(request).await.expect_success();

    users
        .as_array()
        .unwrap()
        .iter()
        .map(|user| user["username"].as_str().unwrap().to_owned())
        .collect()
}

async fn look_up_phones(caller: &TestUser, phones: &[&str]) -> TestResponse {
    caller
        .client
        .post("/users/lookup", json!({ "phones": phones }))
        .await
}

#[tokio::test]
async fn ignores_accents_case_and_a_leading_at_sign() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    create_named_user(&app, "jsilva", "João Silva").await;

    for query in ["joao", "JOÃO  sil", "silva", " @JSilva "] {
        assert_eq!(search_usernames(&ana, query).await, ["jsilva"], "{query}");
    }
}

#[tokio::test]
async fn treats_like_wildcards_as_text() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    app.create_test_user("bia_lima").await;
    app.create_test_user("bianca").await;

    assert_eq!(search_usernames(&ana, "bia_").await, ["bia_lima"]);
    for query in ["%", "_", "\\", "％"] {
        assert!(search_usernames(&ana, query).await.is_empty(), "{query}");
    }
}

#[tokio::test]
async fn orders_the_exact_username_first_and_the_rest_by_name() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    create_named_user(&app, "leo2", "Zé").await;
    create_named_user(&app, "leo3", "Álvaro").await;
    create_named_user(&app, "leo", "Zuza").await;

    assert_eq!(search_usernames(&ana, "leo").await, ["leo", "leo3", "leo2"]);
}

#[tokio::test]
async fn omits_the_caller() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    assert!(search_usernames(&ana, &ana.username).await.is_empty());
}

#[tokio::test]
async fn returns_at_most_twenty_users() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    for index in 0..21 {
        app.create_test_user(&format!("user{index}")).await;
    }

    assert_eq!(search_usernames(&ana, "user").await.len(), 20);
}

#[tokio::test]
async fn matches_contacts_however_they_were_saved() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    sign_up(&app, json!({ "phone": "+5511987654321" })).await;

    for saved_number in ["(11) 98765-4321", "11 8765-4321", "98765-4321", "8765-4321"] {
        let matches = look_up_phones(&ana, &[saved_number]).await.expect_success();

        assert_eq!(matches[0]["phone"], saved_number);
        assert_eq!(matches[0]["user"]["username"], "joao");
    }
}

#[tokio::test]
async fn skips_unknown_unreadable_and_own_numbers() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    let response = look_up_phones(&ana, &["(21) 91234-5678", "*144#", "", "\0", &ana.phone]).await;

    assert_eq!(response.expect_success(), json!([]));
}

#[tokio::test]
async fn rejects_more_than_five_hundred_numbers() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    look_up_phones(&ana, &["98765-4321"; 501])
        .await
        .assert_invalid_field("phones");
}

#[tokio::test]
async fn allows_twenty_lookups_an_hour() {
    let app =
        TestApp::start_with(|config, _| config.rate_limit_multiplier = 1.try_into().unwrap()).await;
    let ana = app.create_test_user("ana").await;
    for _ in 0..20 {
        look_up_phones(&ana, &[]).await.expect_success();
    }

    look_up_phones(&ana, &[])
        .await
        .assert_error(429, "rate_limited");
}
