use ciranda_dev::gateway::*;
use serde_json::json;

use super::scenario::*;
use crate::support::money::*;
use crate::support::*;

fn list_refunds(shop: &Scenario) -> Vec<ciranda_server::providers::GatewayOperation> {
    shop.app
        .inbox
        .gateway
        .list_approved_operations(OperationKind::Refund)
}

#[tokio::test]
async fn restores_the_wallets_limits_and_stock() {
    Scenario::run(async |shop| {
        let wallets_before = (shop.buyer.get_wallet().await, shop.owner.get_wallet().await);
        let order = shop.place_paid_order().await;

        let cancelled = post_action(&shop.owner, &order, "cancel")
            .await
            .expect_success();

        assert_eq!(cancelled["cancellationReason"], "owner");
        assert_eq!(
            (shop.buyer.get_wallet().await, shop.owner.get_wallet().await),
            wallets_before
        );
        assert_eq!(shop.get_stock().await, 10);
    })
    .await;
}

#[tokio::test]
async fn lists_the_refund_and_the_reversed_purchase() {
    Scenario::run(async |shop| {
        let order = shop.place_paid_order().await;

        post_action(&shop.buyer, &order, "cancel")
            .await
            .expect_success();

        let transactions = shop.buyer.list_transactions().await;
        assert_eq!(
            pluck(&transactions, "/type"),
            ["refund", "purchase", "topup"]
        );
        assert_eq!(
            pluck(&transactions, "/status"),
            ["completed", "reversed", "completed"]
        );
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn refunds_the_removed_card_once_when_both_sides_cancel_at_once() {
    Scenario::run(async |shop| {
        let card_id = shop.buyer.add_card(VISA_NUMBER).await;
        let order = shop
            .place_order(json!({ "paymentMethodId": card_id }))
            .await
            .expect_success();
        shop.buyer
            .remove_payment_method(&card_id)
            .await
            .expect_success();
        shop.set_discount(50).await.expect_success();

        let (by_buyer, by_owner) = tokio::join!(
            post_action(&shop.buyer, &order, "cancel"),
            post_action(&shop.owner, &order, "cancel"),
        );

        let charges = shop
            .app
            .inbox
            .gateway
            .list_approved_operations(OperationKind::Charge);
        let [refund] = &list_refunds(shop)[..] else {
            panic!("expected one refund");
        };
        assert_eq!(
            [
                by_buyer.status.min(by_owner.status),
                by_buyer.status.max(by_owner.status)
            ],
            [200, 409]
        );
        assert_eq!(
            (refund.amount_cents, &refund.provider_ref),
            (4_100, &charges[1].provider_ref)
        );
        assert_eq!(shop.get_stock().await, 10);
    })
    .await;
}

#[tokio::test]
async fn refunds_a_charge_that_succeeds_after_the_cancellation() {
    Scenario::run(async |shop| {
        let order = shop
            .place_card_order(VISA_NUMBER, APPROVED_AFTER_TIMEOUT_CENTS)
            .await;
        post_action(&shop.buyer, &order, "cancel")
            .await
            .expect_success();

        // The refund of this amount times out too.
        shop.app.run_reconciliation().await;
        shop.app.run_reconciliation().await;

        let order = shop.get_order(&order).await;
        assert_eq!(order["status"], "cancelled");
        assert_eq!(order["refundStatus"], "completed");
        assert_eq!(order["isRefundedToWallet"], false);
        assert_eq!(list_refunds(shop).len(), 1);
    })
    .await;
}

#[tokio::test]
async fn restores_the_stock_once_when_a_cancelled_order_is_declined() {
    Scenario::run(async |shop| {
        let order = shop
            .place_card_order(VISA_NUMBER, DECLINED_AFTER_TIMEOUT_CENTS)
            .await;
        post_action(&shop.buyer, &order, "cancel")
            .await
            .expect_success();

        shop.app.run_reconciliation().await;

        assert_eq!(shop.get_stock().await, 10);
        assert!(list_refunds(shop).is_empty());
    })
    .await;
}

#[tokio::test]
async fn credits_the_wallet_when_the_card_declines_the_refund() {
    Scenario::run(async |shop| {
        let order = shop
            .place_card_order(NON_REFUNDABLE_CARD_NUMBER, 2_000)
            .await;

        let cancelled = post_action(&shop.buyer, &order, "cancel")
            .await
            .expect_success();

        assert_eq!(cancelled["refundStatus"], "completed");
        assert_eq!(cancelled["isRefundedToWallet"], true);
        assert_eq!(shop.buyer.get_balance_cents().await, 12_000);
    })
    .await;
}

#[tokio::test(flavor = "multi_thread")]
async fn lets_one_of_a_concurrent_cancellation_and_shipment_succeed() {
    Scenario::run(async |shop| {
        let order = shop.place_paid_order().await;

        let (cancellation, shipment) = tokio::join!(
            post_action(&shop.buyer, &order, "cancel"),
            post_action(&shop.owner, &order, "ship"),
        );

        let mut statuses = [cancellation.status, shipment.status];
        statuses.sort();
        assert_eq!(statuses, [200, 409]);
    })
    .await;
}
