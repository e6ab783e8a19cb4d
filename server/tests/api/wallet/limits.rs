use chrono::TimeDelta;
use serde_json::json;

use super::create_split;
use crate::support::money::*;
use crate::support::*;

/// Ana has R$20,000 and Bruno nothing. Neither is verified.
async fn start_with_large_balance() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_funded_user("ana", 2_000_000).await;
    let bruno = app.create_test_user("bruno").await;

    (app, ana, bruno)
}

#[tokio::test]
async fn limits_an_unverified_user_to_1000_a_day() {
    let (_app, ana, bruno) = start_with_large_balance().await;
    ana.transfer(&bruno, 99_900).await.expect_success();

    let response = ana.transfer(&bruno, 101).await;

    response.assert_error(409, "daily_limit_exceeded");
    assert_eq!(response.body["details"]["availableCents"], 100);
    ana.transfer(&bruno, 100).await.expect_success();
}

#[tokio::test]
async fn raises_the_limits_with_verification() {
    let (app, ana, _) = start_with_large_balance().await;

    app.mark_verified(&ana).await;

    let wallet = ana.get_wallet().await;
    assert_eq!(wallet["dailyLimitCents"], 2_000_000);
    assert_eq!(wallet["monthlyReceivingLimitCents"], json!(null));
}

#[tokio::test]
async fn counts_transfers_split_payments_and_pending_withdrawals() {
    let (_app, ana, bruno) = start_with_large_balance().await;
    let bill = create_split(&bruno, 4_000, &[&ana]).await;
    let payment = json!({ "idempotencyKey": uuid::Uuid::new_v4() });

    ana.transfer(&bruno, 10_000).await.expect_success();
    ana.client
        .post(&format!("/split-bills/{}/pay", get_id(&bill)), payment)
        .await
        .expect_success();
    ana.withdraw(652).await.expect_success();

    assert_eq!(ana.get_wallet().await["dailyRemainingCents"], 87_348);
}

#[tokio::test]
async fn resets_the_daily_limit_at_midnight_in_sao_paulo() {
    let (app, ana, bruno) = start_with_large_balance().await;
    ana.transfer(&bruno, 100_000).await.expect_success();

    app.clock
        .advance(TimeDelta::hours(12) - TimeDelta::seconds(1));
    assert_eq!(ana.get_wallet().await["dailyRemainingCents"], 0);

    app.clock.advance(TimeDelta::seconds(1));
    assert_eq!(ana.get_wallet().await["dailyRemainingCents"], 100_000);
}

#[tokio::test]
async fn returns_a_failed_withdrawal_to_the_day_that_counted_it() {
    let (app, ana, bruno) = start_with_large_balance().await;
    ana.withdraw(50_653).await.expect_success();
    app.clock.advance(TimeDelta::days(1));
    ana.transfer(&bruno, 100_000).await.expect_success();

    app.run_reconciliation().await;

    assert_eq!(ana.get_wallet().await["dailyRemainingCents"], 0);
    app.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn limits_an_unverified_recipient_to_2000_a_month_without_saying_how_much_is_left() {
    let (app, ana, bruno) = start_with_large_balance().await;
    app.mark_verified(&ana).await;
    ana.transfer(&bruno, 200_000).await.expect_success();

    let response = ana.transfer(&bruno, 1).await;

    response.assert_error(409, "recipient_limit_exceeded");
    assert_eq!(response.body["details"], json!({}));
}

#[tokio::test]
async fn resets_the_receiving_limit_with_the_calendar_month() {
    let (app, ana, bruno) = start_with_large_balance().await;
    app.mark_verified(&ana).await;
    ana.transfer(&bruno, 200_000).await.expect_success();

    app.clock.advance(TimeDelta::days(16));
    assert_eq!(
        bruno.get_wallet().await["monthlyReceivingRemainingCents"],
        0
    );

    app.clock.advance(TimeDelta::hours(12));
    assert_eq!(
        bruno.get_wallet().await["monthlyReceivingRemainingCents"],
        200_000
    );
}

#[tokio::test]
async fn does_not_count_a_topup_as_received() {
    let (_app, ana, _) = start_with_large_balance().await;

    assert_eq!(
        ana.get_wallet().await["monthlyReceivingRemainingCents"],
        200_000
    );
}

#[tokio::test]
async fn prompts_a_refused_recipient_to_verify_once_a_month() {
    let (app, ana, bruno) = start_with_large_balance().await;
    app.mark_verified(&ana).await;

    ana.transfer(&bruno, 200_001).await;
    ana.transfer(&bruno, 200_001).await;

    assert_eq!(
        app.list_push_data(&bruno).await,
        [json!({ "type": "receiving_limit" })]
    );
    assert_eq!(bruno.get_wallet().await["hasRefusedIncomingPayment"], true);
}
