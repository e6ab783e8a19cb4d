use serde_json::json;

use super::scenario::*;
use crate::support::*;

#[tokio::test]
async fn quotes_the_discount_rounded_down() {
    Scenario::run(async |shop| {
        let request = shop.create_order_request(json!({}));

        let quote = shop
            .buyer
            .client
            .post("/checkout/quote", request)
            .await
            .expect_success();

        assert_eq!(quote["subtotalCents"], 4_555);
        assert_eq!(quote["discountCents"], 455);
        assert_eq!(quote["totalCents"], 4_100);
    })
    .await;
}

#[tokio::test]
async fn rounds_the_discount_once_for_the_whole_cart() {
    Scenario::run(async |shop| {
        let items = json!([{ "productId": shop.product["id"], "quantity": 2 }]);

        let order = shop
            .place_order(json!({ "items": items, "expectedTotalCents": 8_199 }))
            .await;

        assert_eq!(order.expect_success()["discountCents"], 911);
    })
    .await;
}

#[tokio::test]
async fn moves_the_total_from_the_wallet_into_escrow() {
    Scenario::run(async |shop| {
        let order = shop.place_paid_order().await;

        assert_eq!(order["status"], "paid");
        assert_eq!(order["deliveryAddress"]["postalCode"], "01310100");
        assert_eq!(shop.get_stock().await, 9);
        assert_eq!(shop.buyer.get_balance_cents().await, 5_900);
        assert_eq!(shop.owner.get_balance_cents().await, 0);
        assert_eq!(
            shop.owner.client.get("/me/store").await.body["heldCents"],
            4_100
        );
    })
    .await;
}

#[tokio::test]
async fn shows_the_purchase_in_the_activity_of_the_buyer_only() {
    Scenario::run(async |shop| {
        shop.place_paid_order().await;

        let purchase = &shop.buyer.list_transactions().await[0];
        assert_eq!(purchase["order"]["storeName"], "Café da Serra");
        assert_eq!(purchase["order"]["discountCents"], 455);
        assert_eq!(shop.owner.list_transactions().await, json!([]));
    })
    .await;
}

#[tokio::test]
async fn announces_a_new_order_to_the_owner() {
    Scenario::run(async |shop| {
        let desktop = shop.app.add_test_device(&shop.owner).await;
        let mut socket = shop.app.connect_socket(&desktop).await;

        let order = shop.place_paid_order().await;

        let push_data = shop.app.list_push_data(&shop.owner).await;
        assert_eq!(
            push_data.last().unwrap(),
            &json!({ "type": "order", "orderId": order["id"] })
        );
        assert_eq!(
            socket.drain_events("order:changed").await,
            [json!({ "orderId": order["id"] })]
        );
    })
    .await;
}

#[tokio::test]
async fn charges_nothing_until_the_buyer_confirms_a_new_total() {
    Scenario::run(async |shop| {
        shop.edit_product(json!({ "priceCents": 5_000 }))
            .await
            .expect_success();

        let refusal = shop.place_order(json!({})).await;

        refusal.assert_error(409, "total_changed");
        assert_eq!(shop.buyer.get_balance_cents().await, 10_000);
        let confirmation = json!({ "expectedTotalCents": refusal.body["details"]["totalCents"] });
        assert_eq!(
            shop.place_order(confirmation).await.expect_success()["totalCents"],
            4_500
        );
    })
    .await;
}

#[tokio::test]
async fn takes_no_stock_if_one_product_is_inactive() {
    Scenario::run(async |shop| {
        let inactive = shop
            .add_product(json!({ "isActive": false }))
            .await
            .expect_success();
        let items = json!([
            { "productId": shop.product["id"], "quantity": 1 },
            { "productId": inactive["id"], "quantity": 1 },
        ]);

        let response = shop.place_order(json!({ "items": items })).await;

        response.assert_error(409, "out_of_stock");
        assert_eq!(
            response.body["details"]["productIds"],
            json!([inactive["id"]])
        );
        assert_eq!(shop.get_stock().await, 10);
    })
    .await;
}

#[tokio::test]
async fn leaves_no_order_after_insufficient_funds() {
    Scenario::run(async |shop| {
        shop.buyer.withdraw(6_000).await.expect_success();

        shop.place_order(json!({}))
            .await
            .assert_error(409, "insufficient_funds");

        assert_eq!(
            shop.buyer.client.get("/orders").await.body["items"],
            json!([])
        );
        assert_eq!(shop.get_stock().await, 10);
    })
    .await;
}

#[tokio::test]
async fn rejects_a_repeated_product_and_a_quantity_outside_the_range() {
    Scenario::run(async |shop| {
        let create_item =
            |quantity: i32| json!({ "productId": shop.product["id"], "quantity": quantity });

        for (items, field) in [
            (json!([create_item(1), create_item(1)]), "items"),
            (json!([]), "items"),
            (json!([create_item(-1)]), "quantity"),
            (json!([create_item(100)]), "quantity"),
        ] {
            shop.place_order(json!({ "items": items }))
                .await
                .assert_invalid_field(field);
        }
    })
    .await;
}

#[tokio::test]
async fn requires_an_address_except_for_a_service() {
    Scenario::run(async |shop| {
        let without_address = json!({ "deliveryAddress": null });
        shop.place_order(without_address.clone())
            .await
            .assert_invalid_field("deliveryAddress");

        shop.edit_product(json!({ "isService": true }))
            .await
            .expect_success();

        shop.place_order(without_address).await.expect_success();
    })
    .await;
}

#[tokio::test]
async fn names_the_invalid_field_of_an_address() {
    Scenario::run(async |shop| {
        for (field, value) in [("postalCode", "1234"), ("street", " "), ("state", "XX")] {
            let mut request = shop.create_order_request(json!({}));
            request["deliveryAddress"][field] = json!(value);

            shop.buyer
                .client
                .post("/orders", request)
                .await
                .assert_invalid_field(field);
        }
    })
    .await;
}

#[tokio::test]
async fn rejects_an_order_from_the_own_store() {
    Scenario::run(async |shop| {
        let response = shop
            .owner
            .client
            .post("/orders", shop.create_order_request(json!({})))
            .await;

        response.assert_error(422, "own_store");
    })
    .await;
}

#[tokio::test]
async fn rejects_an_order_across_a_block() {
    Scenario::run(async |shop| {
        block_user(&shop.owner, &shop.buyer).await;

        shop.place_order(json!({}))
            .await
            .assert_error(403, "user_unavailable");
    })
    .await;
}

#[tokio::test]
async fn counts_a_sale_against_the_receiving_limit_at_checkout() {
    Scenario::run(async |shop| {
        shop.place_paid_order().await;

        assert_eq!(
            shop.owner.get_wallet().await["monthlyReceivingRemainingCents"],
            195_900
        );
    })
    .await;
}
