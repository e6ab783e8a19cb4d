use chrono::TimeDelta;
use serde_json::{Value, json};

use super::scenario::*;
use crate::support::money::get_id;
use crate::support::*;

async fn place_disputed_order(shop: &Scenario) -> Value {
    let order = shop.place_delivered_order().await;

    post_action(&shop.buyer, &order, "refund-request")
        .await
        .expect_success()
}

async fn place_order_in_review(shop: &Scenario) -> Value {
    let order = place_disputed_order(shop).await;

    post_action(&shop.owner, &order, "refund-request/reject")
        .await
        .expect_success()
}

async fn decide_refund(reviewer: &TestReviewer, order: &Value, decision: &str) -> TestResponse {
    let path = format!("/review/refund-requests/{}/decision", get_id(order));

    reviewer
        .client
        .post(&path, json!({ "decision": decision, "reason": "Checked" }))
        .await
}

async fn list_queue_ids(reviewer: &TestReviewer) -> Vec<Value> {
    let queue = reviewer
        .client
        .get("/review/refund-requests")
        .await
        .expect_success();

    pluck(&queue["items"], "/id")
}

#[tokio::test]
async fn refunds_without_restocking_when_the_owner_accepts() {
    Scenario::run(async |shop| {
        let order = place_disputed_order(shop).await;

        let refunded = post_action(&shop.owner, &order, "refund-request/accept")
            .await
            .expect_success();

        assert_eq!(refunded["status"], "refunded");
        assert_eq!(shop.buyer.get_balance_cents().await, 10_000);
        assert_eq!(shop.get_stock().await, 9);
    })
    .await;
}

#[tokio::test]
async fn suspends_the_release() {
    Scenario::run(async |shop| {
        let order = place_order_in_review(shop).await;

        shop.advance_time(TimeDelta::days(60)).await;

        assert_eq!(shop.get_order(&order).await["releaseDueAt"], json!(null));
        assert_eq!(shop.owner.get_balance_cents().await, 0);
    })
    .await;
}

#[tokio::test]
async fn sends_a_rejected_request_to_review() {
    Scenario::run(async |shop| {
        let order = place_order_in_review(shop).await;

        assert_eq!(order["refundRequest"]["ownerResponse"], "It arrived broken");
        assert_eq!(list_queue_ids(&shop.reviewer).await, [get_id(&order)]);
        assert_eq!(
            shop.reviewer.client.get("/review/summary").await.body["refundCount"],
            1
        );
    })
    .await;
}

#[tokio::test]
async fn sends_a_request_to_review_after_3_days_without_an_answer() {
    Scenario::run(async |shop| {
        let order = place_disputed_order(shop).await;

        shop.advance_time(TimeDelta::days(2)).await;
        assert_eq!(
            shop.get_order(&order).await["refundRequest"]["status"],
            "requested"
        );

        shop.advance_time(TimeDelta::days(1)).await;
        // The scenario's console session has expired by now.
        let reviewer = shop.app.create_test_reviewer("paula").await;
        assert_eq!(list_queue_ids(&reviewer).await, [get_id(&order)]);
    })
    .await;
}

#[tokio::test]
async fn refunds_when_a_reviewer_approves() {
    Scenario::run(async |shop| {
        let order = place_order_in_review(shop).await;

        decide_refund(&shop.reviewer, &order, "approve")
            .await
            .expect_success();
        shop.advance_time(TimeDelta::days(60)).await;

        assert_eq!(shop.buyer.get_balance_cents().await, 10_000);
        assert_eq!(shop.owner.get_balance_cents().await, 0);
    })
    .await;
}

#[tokio::test]
async fn resumes_the_release_when_a_reviewer_denies() {
    Scenario::run(async |shop| {
        let order = place_order_in_review(shop).await;

        decide_refund(&shop.reviewer, &order, "deny")
            .await
            .expect_success();
        shop.advance_time(TimeDelta::days(7)).await;

        assert_eq!(
            shop.get_order(&order).await["refundRequest"]["reviewerReason"],
            "Checked"
        );
        assert_eq!(shop.owner.get_balance_cents().await, 4_100);
    })
    .await;
}

#[tokio::test]
async fn rejects_a_second_request_after_a_denial() {
    Scenario::run(async |shop| {
        let order = place_order_in_review(shop).await;
        decide_refund(&shop.reviewer, &order, "deny")
            .await
            .expect_success();

        let response = post_action(&shop.buyer, &order, "refund-request").await;

        response.assert_error(409, "order_action_not_allowed");
    })
    .await;
}

#[tokio::test]
async fn rejects_a_decision_after_the_owner_has_refunded() {
    Scenario::run(async |shop| {
        let order = place_order_in_review(shop).await;
        post_action(&shop.owner, &order, "refund-request/accept")
            .await
            .expect_success();

        decide_refund(&shop.reviewer, &order, "approve")
            .await
            .assert_error(409, "already_decided");
    })
    .await;
}

#[tokio::test]
async fn keeps_a_reviewer_from_deciding_their_own_order() {
    Scenario::run(async |shop| {
        let reviewer = shop.app.create_test_reviewer("paula").await;
        reviewer.user.top_up(5_000).await.expect_success();
        let order = reviewer
            .user
            .client
            .post("/orders", shop.create_order_request(json!({})))
            .await
            .expect_success();
        post_action(&shop.owner, &order, "ship")
            .await
            .expect_success();
        post_action(&reviewer.user, &order, "refund-request")
            .await
            .expect_success();
        post_action(&shop.owner, &order, "refund-request/reject")
            .await
            .expect_success();

        decide_refund(&reviewer, &order, "approve")
            .await
            .assert_error(403, "own_review_item");
        assert!(list_queue_ids(&reviewer).await.is_empty());
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn either_releases_or_accepts_a_request_at_the_deadline() {
    Scenario::run(async |shop| {
        let order = shop.place_delivered_order().await;

        let (request, ()) = tokio::join!(
            post_action(&shop.buyer, &order, "refund-request"),
            shop.advance_time(TimeDelta::days(7)),
        );

        let outcome = (request.status, shop.owner.get_balance_cents().await);
        assert!([(200, 0), (409, 4_100)].contains(&outcome), "{outcome:?}");
    })
    .await;
}
