use ciranda_dev::gateway::*;
use ciranda_server::wallet::reconcile_transactions;
use serde_json::json;

use super::start_with_two_users;
use crate::support::money::*;
use crate::support::*;

async fn start_with_empty_wallet() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    (app, ana)
}

#[tokio::test]
async fn credits_an_approved_topup() {
    let (app, ana) = start_with_empty_wallet().await;

    let topup = ana.top_up(20_000).await.expect_success();

    assert_eq!(topup["status"], "completed");
    assert_eq!(topup["direction"], "incoming");
    assert_eq!(topup["paymentMethod"]["last4"], "4242");
    assert_eq!(ana.get_balance_cents().await, 20_000);
    app.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn fails_a_declined_topup() {
    let (_app, ana) = start_with_empty_wallet().await;

    let topup = ana.top_up(DECLINED_CENTS).await.expect_success();

    assert_eq!(topup["status"], "failed");
    assert_eq!(ana.get_balance_cents().await, 0);
}

#[tokio::test]
async fn rejects_a_topup_above_20000() {
    let (_app, ana) = start_with_empty_wallet().await;

    ana.top_up(2_000_001)
        .await
        .assert_invalid_field("amountCents");
}

#[tokio::test]
async fn charges_once_for_a_repeated_topup() {
    let (app, ana) = start_with_empty_wallet().await;
    let card_id = ana.add_card(VISA_NUMBER).await;
    let request = create_funding_request(&card_id, 1_000);
    let first = ana
        .client
        .post("/wallet/topups", request.clone())
        .await
        .expect_success();
    ana.remove_payment_method(&card_id).await.expect_success();

    let second = ana
        .client
        .post("/wallet/topups", request)
        .await
        .expect_success();

    assert_eq!(first, second);
    assert_eq!(
        app.inbox
            .gateway
            .list_approved_operations(OperationKind::Charge)
            .len(),
        1
    );
    assert_eq!(ana.get_balance_cents().await, 1_000);
}

#[tokio::test]
async fn rejects_the_key_of_a_topup_for_a_withdrawal() {
    let (_app, ana) = start_with_empty_wallet().await;
    let request = create_funding_request(&ana.add_bank_account().await, 1_000);
    ana.client
        .post("/wallet/topups", request.clone())
        .await
        .expect_success();

    let response = ana.client.post("/wallet/withdrawals", request).await;

    response.assert_error(409, "idempotency_conflict");
}

#[tokio::test]
async fn keeps_a_topup_pending_after_a_timeout() {
    let (_app, ana) = start_with_empty_wallet().await;

    let topup = ana
        .top_up(APPROVED_AFTER_TIMEOUT_CENTS)
        .await
        .expect_success();

    assert_eq!(topup["status"], "pending");
    assert_eq!(ana.get_balance_cents().await, 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn credits_a_charge_that_timed_out_once() {
    let (app, ana) = start_with_empty_wallet().await;
    ana.top_up(APPROVED_AFTER_TIMEOUT_CENTS)
        .await
        .expect_success();

    tokio::join!(app.run_reconciliation(), app.run_reconciliation());
    app.run_reconciliation().await;

    assert_eq!(ana.get_balance_cents().await, 652);
    app.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn leaves_a_request_that_may_be_in_flight_alone() {
    let (app, ana) = start_with_empty_wallet().await;
    ana.top_up(APPROVED_AFTER_TIMEOUT_CENTS)
        .await
        .expect_success();

    reconcile_transactions(app.state.clone()).await.unwrap();

    assert_eq!(ana.list_transactions().await[0]["status"], "pending");
}

#[tokio::test]
async fn sends_a_lost_request_again() {
    let (app, ana) = start_with_empty_wallet().await;
    ana.top_up(LOST_REQUEST_CENTS).await.expect_success();

    app.run_reconciliation().await;

    assert_eq!(ana.get_balance_cents().await, 654);
}

#[tokio::test]
async fn announces_a_reconciled_transaction() {
    let (app, ana) = start_with_empty_wallet().await;
    let topup = ana
        .top_up(APPROVED_AFTER_TIMEOUT_CENTS)
        .await
        .expect_success();
    let mut socket = app.connect_socket(&app.add_test_device(&ana).await).await;

    app.run_reconciliation().await;

    let expected_push = json!({ "type": "transaction", "transactionId": topup["id"] });
    assert_eq!(app.list_push_data(&ana).await, [expected_push]);
    assert_eq!(socket.drain_events("wallet:changed").await.len(), 1);
}

#[tokio::test]
async fn pays_out_an_approved_withdrawal() {
    let (app, ana, _) = start_with_two_users().await;

    let withdrawal = ana.withdraw(2_000).await.expect_success();

    let payouts = app
        .inbox
        .gateway
        .list_approved_operations(OperationKind::Payout);
    assert_eq!(withdrawal["status"], "completed");
    assert_eq!(json!(payouts[0].operation_id), withdrawal["id"]);
    assert_eq!(ana.get_balance_cents().await, 3_000);
    app.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn holds_the_money_of_a_pending_withdrawal() {
    let (_app, ana, bruno) = start_with_two_users().await;

    ana.withdraw(4_652).await.expect_success();

    assert_eq!(ana.get_wallet().await["heldCents"], 4_652);
    ana.transfer(&bruno, 349)
        .await
        .assert_error(409, "insufficient_funds");
}

#[tokio::test]
async fn restores_the_balance_and_the_limit_after_a_failed_withdrawal() {
    let (app, ana, _) = start_with_two_users().await;
    let wallet_before = ana.get_wallet().await;
    ana.withdraw(DECLINED_AFTER_TIMEOUT_CENTS)
        .await
        .expect_success();

    app.run_reconciliation().await;

    assert_eq!(ana.list_transactions().await[0]["status"], "failed");
    assert_eq!(ana.get_wallet().await, wallet_before);
    app.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn rejects_a_withdrawal_above_the_balance() {
    let (_app, ana, _) = start_with_two_users().await;

    ana.withdraw(5_001)
        .await
        .assert_error(409, "insufficient_funds");
}

#[tokio::test]
async fn rejects_a_withdrawal_to_a_card() {
    let (_app, ana, _) = start_with_two_users().await;
    let request = create_funding_request(&ana.add_card(VISA_NUMBER).await, 100);

    let response = ana.client.post("/wallet/withdrawals", request).await;

    response.assert_error(409, "payment_method_unavailable");
}

#[tokio::test]
async fn rejects_a_topup_from_the_card_of_another_user() {
    let (_app, ana, bruno) = start_with_two_users().await;
    let request = create_funding_request(&ana.add_card(VISA_NUMBER).await, 100);

    let response = bruno.client.post("/wallet/topups", request).await;

    response.assert_error(409, "payment_method_unavailable");
}
