use serde_json::json;

use super::scenario::*;
use crate::support::money::get_id;
use crate::support::*;

#[tokio::test]
async fn queues_pending_stores_oldest_first_without_the_reviewers_own() {
    let shop = Scenario::start().await;
    let ana = shop.app.create_test_user("ana").await;
    register_store(&shop.buyer, "First", CPF)
        .await
        .expect_success();
    register_store(&ana, "Second", "12ABC34501DE35")
        .await
        .expect_success();
    register_store(&shop.reviewer.user, "Own", "111.444.777-35")
        .await
        .expect_success();

    let queue = shop
        .reviewer
        .client
        .get("/review/stores")
        .await
        .expect_success();

    assert_eq!(pluck(&queue["items"], "/store/name"), ["First", "Second"]);
    assert_eq!(
        shop.reviewer.client.get("/review/summary").await.body["storeCount"],
        2
    );
}

#[tokio::test]
async fn shows_a_reviewer_the_logo_of_a_pending_store() {
    let shop = Scenario::start().await;
    register_store(&shop.buyer, "Loja", CPF)
        .await
        .expect_success();
    let queue = shop
        .reviewer
        .client
        .get("/review/stores")
        .await
        .expect_success();

    let logo = shop
        .reviewer
        .client
        .get(queue["items"][0]["logoUrl"].as_str().unwrap())
        .await;

    assert_eq!(logo.bytes, PHOTO_JPEG);
}

#[tokio::test]
async fn tells_the_owner_of_a_rejection_and_its_reason() {
    let shop = Scenario::start().await;
    let own_store = register_store(&shop.buyer, "Loja", CPF)
        .await
        .expect_success();

    decide_store(&shop.app, &shop.reviewer, &own_store["store"], "reject")
        .await
        .expect_success();

    assert_eq!(
        shop.buyer.client.get("/me/store").await.body["statusReason"],
        "Wrong tax ID"
    );
    assert_eq!(
        shop.app.list_push_data(&shop.buyer).await,
        [json!({ "type": "store" })]
    );
}

#[tokio::test]
async fn records_each_decision() {
    let shop = Scenario::start().await;

    shop.suspend_store().await;

    let history = shop
        .reviewer
        .client
        .get("/review/history")
        .await
        .expect_success();
    assert_eq!(
        pluck(&history["items"], "/action"),
        ["store_suspended", "store_approved"]
    );
}

#[tokio::test]
async fn rejects_a_second_decision() {
    let shop = Scenario::start().await;

    let response = decide_store(&shop.app, &shop.reviewer, &shop.store, "reject").await;

    response.assert_error(409, "already_decided");
}

#[tokio::test]
async fn rejects_the_approval_of_a_submission_that_was_replaced() {
    let shop = Scenario::start().await;
    register_store(&shop.buyer, "Loja", CPF)
        .await
        .expect_success();
    let seen = shop.reviewer.client.get("/review/stores").await.body["items"][0].take();
    register_store(&shop.buyer, "Another name", CPF)
        .await
        .expect_success();

    let path = format!("/review/stores/{}/decision", get_id(&seen["store"]));
    let request = json!({ "decision": "approve", "submittedAt": seen["submittedAt"] });

    shop.reviewer
        .client
        .post(&path, request)
        .await
        .assert_error(409, "already_decided");
}

#[tokio::test]
async fn rejects_a_decision_on_the_reviewers_own_store() {
    let shop = Scenario::start().await;
    let own_store = register_store(&shop.reviewer.user, "Own", CPF)
        .await
        .expect_success();

    let response = decide_store(&shop.app, &shop.reviewer, &own_store["store"], "approve").await;

    response.assert_error(403, "own_review_item");
}

#[tokio::test]
async fn refuses_a_member_on_every_reviewer_route() {
    let shop = Scenario::start().await;
    let id = get_id(&shop.store);
    let client = &shop.owner.client;

    for response in [
        client.get("/review/stores").await,
        client.get(&format!("/review/stores/{id}/logo")).await,
        client
            .post(&format!("/review/stores/{id}/decision"), json!({}))
            .await,
        client.get("/review/refund-requests").await,
        client
            .post(&format!("/review/refund-requests/{id}/decision"), json!({}))
            .await,
    ] {
        response.assert_error(401, "unauthorized");
    }
}
