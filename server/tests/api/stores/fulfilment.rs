use chrono::TimeDelta;
use ciranda_server::error::ErrorCode;
use serde_json::{Value, json};

use super::scenario::*;
use crate::support::money::get_id;
use crate::support::*;

const ACTION_PATHS: [(&str, &str); 6] = [
    ("cancel", "cancel"),
    ("ship", "ship"),
    ("deliver", "deliver"),
    ("request_refund", "refund-request"),
    ("accept_refund", "refund-request/accept"),
    ("reject_refund", "refund-request/reject"),
];

/// Checks that the order lists exactly `expected_actions`, and refuses every other.
async fn assert_only_actions(user: &TestUser, order: &Value, expected_actions: &[&str]) {
    let current = user.client.get(&format!("/orders/{}", get_id(order))).await;
    assert_eq!(current.body["allowedActions"], json!(expected_actions));

    for (action, path) in ACTION_PATHS {
        if !expected_actions.contains(&action) {
            post_action(user, order, path)
                .await
                .assert_error(409, "order_action_not_allowed");
        }
    }
}

#[tokio::test]
async fn allows_only_the_transitions_of_each_status() {
    Scenario::run(async |shop| {
        let order = shop.place_paid_order().await;
        assert_only_actions(&shop.buyer, &order, &["cancel"]).await;
        assert_only_actions(&shop.owner, &order, &["ship", "cancel"]).await;

        post_action(&shop.owner, &order, "ship")
            .await
            .expect_success();
        assert_only_actions(&shop.buyer, &order, &["deliver", "request_refund"]).await;
        assert_only_actions(&shop.owner, &order, &["deliver"]).await;

        post_action(&shop.owner, &order, "deliver")
            .await
            .expect_success();
        assert_only_actions(&shop.buyer, &order, &["request_refund"]).await;
        assert_only_actions(&shop.owner, &order, &[]).await;

        shop.advance_time(TimeDelta::days(7)).await;
        assert_only_actions(&shop.buyer, &order, &[]).await;
    })
    .await;
}

#[tokio::test]
async fn hides_an_order_from_a_third_user() {
    Scenario::run(async |shop| {
        let order = shop.place_paid_order().await;
        let outsider = &shop.reviewer.user;

        outsider
            .client
            .get(&format!("/orders/{}", get_id(&order)))
            .await
            .assert_error(404, "not_found");
        for (_, path) in ACTION_PATHS {
            post_action(outsider, &order, path)
                .await
                .assert_error(404, "not_found");
        }
    })
    .await;
}

#[tokio::test]
async fn releases_the_escrow_7_days_after_delivery() {
    Scenario::run(async |shop| {
        shop.place_delivered_order().await;

        shop.advance_time(TimeDelta::days(7) - TimeDelta::seconds(1))
            .await;
        assert_eq!(shop.owner.get_balance_cents().await, 0);

        shop.advance_time(TimeDelta::seconds(1)).await;
        assert_eq!(shop.owner.get_balance_cents().await, 4_100);
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn releases_once_under_concurrent_jobs() {
    Scenario::run(async |shop| {
        shop.place_delivered_order().await;

        tokio::join!(
            shop.advance_time(TimeDelta::days(7)),
            shop.advance_time(TimeDelta::days(7))
        );

        assert_eq!(
            pluck(&shop.owner.list_transactions().await, "/type"),
            ["sale"]
        );
    })
    .await;
}

#[tokio::test]
async fn reports_a_release_as_paid_this_month() {
    Scenario::run(async |shop| {
        shop.place_delivered_order().await;
        shop.advance_time(TimeDelta::days(7)).await;
        shop.place_paid_order().await;

        let own_store = shop.owner.client.get("/me/store").await.expect_success();

        assert_eq!(own_store["paidThisMonthCents"], 4_100);
        assert_eq!(own_store["heldCents"], 4_100);
        assert_eq!(own_store["ordersToShipCount"], 1);
    })
    .await;
}

#[tokio::test]
async fn marks_an_order_delivered_30_days_after_shipping() {
    Scenario::run(async |shop| {
        let order = shop.place_shipped_order().await;

        shop.advance_time(TimeDelta::days(29)).await;
        assert_eq!(shop.get_order(&order).await["status"], "shipped");

        shop.advance_time(TimeDelta::days(1)).await;
        assert_eq!(shop.get_order(&order).await["status"], "delivered");
        assert_eq!(shop.owner.get_balance_cents().await, 0);
    })
    .await;
}

#[tokio::test]
async fn runs_an_order_to_its_end_after_a_block_and_a_suspension() {
    Scenario::run(async |shop| {
        let order = shop.place_paid_order().await;
        block_user(&shop.buyer, &shop.owner).await;
        shop.suspend_store().await;

        post_action(&shop.owner, &order, "ship")
            .await
            .expect_success();
        post_action(&shop.buyer, &order, "deliver")
            .await
            .expect_success();
        shop.advance_time(TimeDelta::days(7)).await;

        assert_eq!(shop.owner.get_balance_cents().await, 4_100);
    })
    .await;
}

#[tokio::test]
async fn filters_the_orders_of_a_store() {
    Scenario::run(async |shop| {
        let shipped = shop.place_shipped_order().await;
        let paid = shop.place_paid_order().await;

        for (query, expected_ids) in [
            ("limit=1", vec![get_id(&paid), get_id(&shipped)]),
            ("filter=to_ship", vec![get_id(&paid)]),
            ("filter=shipped", vec![get_id(&shipped)]),
            ("filter=done", vec![]),
            ("filter=refund_requested", vec![]),
        ] {
            let orders = list_all_pages(&shop.owner, &format!("/me/store/orders?{query}")).await;

            assert_eq!(pluck(&orders, "/id"), expected_ids, "{query}");
        }
    })
    .await;
}

#[tokio::test]
async fn refuses_account_deletion_of_both_parties_while_an_order_is_unsettled() {
    Scenario::run(async |shop| {
        shop.place_delivered_order().await;

        assert_eq!(
            shop.app.close_wallet(&shop.buyer).await,
            Err(ErrorCode::OrderUnsettled)
        );
        assert_eq!(
            shop.app.close_wallet(&shop.owner).await,
            Err(ErrorCode::OrderUnsettled)
        );
    })
    .await;
}

#[tokio::test]
async fn erases_the_address_of_a_deleted_buyer() {
    Scenario::run(async |shop| {
        let order = shop.place_delivered_order().await;
        shop.advance_time(TimeDelta::days(7)).await;
        shop.buyer.withdraw(5_900).await.expect_success();

        let deletion = json!({ "password": TEST_PASSWORD });
        shop.buyer
            .client
            .post("/me/deletion", deletion)
            .await
            .expect_success();

        let seen_by_owner = shop
            .owner
            .client
            .get(&format!("/orders/{}", get_id(&order)))
            .await;
        assert_eq!(
            seen_by_owner.expect_success()["deliveryAddress"],
            json!(null)
        );
    })
    .await;
}
