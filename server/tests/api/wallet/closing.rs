use ciranda_server::error::ErrorCode;
use serde_json::json;

use super::{create_split, get_split, start_with_two_users};
use crate::support::money::*;

#[tokio::test]
async fn refuses_to_close_a_wallet_with_a_balance() {
    let (app, ana, _) = start_with_two_users().await;

    assert_eq!(
        app.close_wallet(&ana).await,
        Err(ErrorCode::BalanceRemaining)
    );
}

#[tokio::test]
async fn refuses_to_close_a_wallet_with_a_pending_topup() {
    let (app, _, bruno) = start_with_two_users().await;
    bruno.top_up(652).await.expect_success();

    assert_eq!(
        app.close_wallet(&bruno).await,
        Err(ErrorCode::TransactionPending)
    );
}

#[tokio::test]
async fn refuses_a_transfer_to_a_closed_wallet() {
    let (app, ana, bruno) = start_with_two_users().await;

    app.close_wallet(&bruno).await.unwrap();

    ana.transfer(&bruno, 100)
        .await
        .assert_error(403, "user_unavailable");
}

#[tokio::test]
async fn removes_the_payment_methods_of_a_closed_wallet() {
    let (app, _, bruno) = start_with_two_users().await;
    bruno.add_card(VISA_NUMBER).await;
    bruno.add_bank_account().await;

    app.close_wallet(&bruno).await.unwrap();

    assert_eq!(
        bruno.client.get("/wallet/payment-methods").await.body,
        json!([])
    );
}

#[tokio::test]
async fn withdraws_a_closed_wallet_from_open_splits() {
    let (app, ana, bruno) = start_with_two_users().await;
    let created_bill = create_split(&bruno, 1_000, &[&ana]).await;
    let received_bill = create_split(&ana, 1_000, &[&bruno]).await;

    app.close_wallet(&bruno).await.unwrap();

    assert_eq!(
        get_split(&ana, &created_bill).await.body["state"],
        "cancelled"
    );
    assert_eq!(
        get_split(&ana, &received_bill).await.body["shares"][1]["status"],
        "declined"
    );
}
