use ciranda_dev::gateway::*;
use futures_util::future::join_all;
use serde_json::json;

use super::scenario::*;
use crate::support::money::*;

/// Without the top-up that funded the buyer.
fn count_order_charges(shop: &Scenario) -> usize {
    shop.app
        .inbox
        .gateway
        .list_approved_operations(OperationKind::Charge)
        .len()
        - 1
}

#[tokio::test]
async fn charges_the_card_and_not_the_balance() {
    Scenario::run(async |shop| {
        let order = shop.place_card_order(VISA_NUMBER, 20_000).await;

        assert_eq!(order["status"], "paid");
        assert_eq!(count_order_charges(shop), 1);
        assert_eq!(shop.buyer.get_balance_cents().await, 10_000);
    })
    .await;
}

#[tokio::test]
async fn shows_the_card_to_the_buyer_only() {
    Scenario::run(async |shop| {
        let order = shop.place_card_order(VISA_NUMBER, 20_000).await;

        let seen_by_owner = shop
            .owner
            .client
            .get(&format!("/orders/{}", get_id(&order)))
            .await;

        assert_eq!(order["paymentMethod"]["last4"], "4242");
        assert_eq!(seen_by_owner.expect_success()["paymentMethod"], json!(null));
    })
    .await;
}

#[tokio::test]
async fn counts_a_card_purchase_against_the_daily_limit() {
    Scenario::run(async |shop| {
        shop.place_card_order(VISA_NUMBER, 60_000).await;
        let card_id = shop.buyer.add_card(VISA_NUMBER).await;

        let response = shop
            .place_order(json!({ "paymentMethodId": card_id, "expectedTotalCents": 60_000 }))
            .await;

        response.assert_error(409, "daily_limit_exceeded");
    })
    .await;
}

#[tokio::test]
async fn rejects_a_removed_card() {
    Scenario::run(async |shop| {
        let card_id = shop.buyer.add_card(VISA_NUMBER).await;
        shop.buyer
            .remove_payment_method(&card_id)
            .await
            .expect_success();

        let response = shop
            .place_order(json!({ "paymentMethodId": card_id }))
            .await;

        response.assert_error(409, "payment_method_unavailable");
    })
    .await;
}

#[tokio::test]
async fn releases_the_stock_after_a_decline() {
    Scenario::run(async |shop| {
        let order = shop.place_card_order(VISA_NUMBER, DECLINED_CENTS).await;

        assert_eq!(order["cancellationReason"], "payment_declined");
        assert_eq!(shop.get_stock().await, 10);
        assert_eq!(
            shop.owner.client.get("/me/store/orders").await.body["items"],
            json!([])
        );
    })
    .await;
}

#[tokio::test]
async fn keeps_an_order_placed_until_its_timeout_is_reconciled() {
    Scenario::run(async |shop| {
        let order = shop
            .place_card_order(VISA_NUMBER, APPROVED_AFTER_TIMEOUT_CENTS)
            .await;
        assert_eq!(order["status"], "placed");
        post_action(&shop.owner, &order, "ship")
            .await
            .assert_error(409, "order_action_not_allowed");

        shop.app.run_reconciliation().await;

        assert_eq!(shop.get_order(&order).await["status"], "paid");
        assert_eq!(shop.get_stock().await, 9);
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn gives_one_charge_order_and_stock_decrement_for_repeated_requests() {
    Scenario::run(async |shop| {
        let card_id = shop.buyer.add_card(VISA_NUMBER).await;
        let request = shop.create_order_request(json!({ "paymentMethodId": card_id }));

        let responses =
            join_all((0..4).map(|_| shop.buyer.client.post("/orders", request.clone()))).await;

        let orders = shop.buyer.client.get("/orders").await.body["items"].take();
        assert_eq!(orders.as_array().unwrap().len(), 1);
        assert!(
            responses
                .iter()
                .all(|response| response.body["id"] == orders[0]["id"])
        );
        assert_eq!(count_order_charges(shop), 1);
        assert_eq!(shop.get_stock().await, 9);
    })
    .await;
}

#[tokio::test]
async fn returns_the_first_order_after_the_price_and_the_store_changed() {
    Scenario::run(async |shop| {
        let request = shop.create_order_request(json!({}));
        let first = shop
            .buyer
            .client
            .post("/orders", request.clone())
            .await
            .expect_success();
        shop.set_discount(0).await.expect_success();
        shop.suspend_store().await;

        let second = shop
            .buyer
            .client
            .post("/orders", request)
            .await
            .expect_success();

        assert_eq!(second["id"], first["id"]);
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn sells_10_units_to_exactly_10_of_50_concurrent_buyers() {
    Scenario::run(async |shop| {
        let mut buyers = Vec::new();
        for index in 0..50 {
            let buyer = shop.app.create_test_user(&format!("buyer{index}")).await;
            let card_id = buyer.add_card(VISA_NUMBER).await;
            buyers.push((
                buyer,
                shop.create_order_request(json!({ "paymentMethodId": card_id })),
            ));
        }

        let checkouts = buyers
            .iter()
            .map(|(buyer, request)| buyer.client.post("/orders", request.clone()));
        let responses = join_all(checkouts).await;

        let count_responses = |field: &str, value: &str| {
            responses
                .iter()
                .filter(|response| response.body[field] == value)
                .count()
        };
        assert_eq!(count_responses("status", "paid"), 10);
        assert_eq!(count_responses("code", "out_of_stock"), 40);
        assert_eq!(count_order_charges(shop), 10);
        assert_eq!(shop.get_stock().await, 0);
    })
    .await;
}
