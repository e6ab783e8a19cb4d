use serde_json::json;

use super::start_with_two_users;
use crate::support::money::*;
use crate::support::*;

#[tokio::test]
async fn pages_incoming_and_outgoing_transactions_newest_first() {
    let (_app, ana, bruno) = start_with_two_users().await;
    ana.transfer(&bruno, 300).await.expect_success();
    bruno.transfer(&ana, 200).await.expect_success();
    ana.transfer(&bruno, 100).await.expect_success();

    let transactions = list_all_pages(&ana, "/wallet/transactions?limit=3").await;

    assert_eq!(pluck(&transactions, "/amountCents"), [100, 200, 300, 5_000]);
    assert_eq!(
        pluck(&transactions, "/direction"),
        ["outgoing", "incoming", "outgoing", "incoming"]
    );
}

#[tokio::test]
async fn shows_the_recipient_the_payer_and_the_note() {
    let (_app, ana, bruno) = start_with_two_users().await;
    let mut request = create_transfer_request(&bruno, 100);
    request["note"] = json!(" \"Tickets\" \\ '; -- ");
    let sent = ana
        .client
        .post("/wallet/transfers", request)
        .await
        .expect_success();

    let path = format!("/wallet/transactions/{}", get_id(&sent));
    let receipt = bruno.client.get(&path).await.expect_success();

    assert_eq!(receipt["counterparty"]["username"], "ana");
    assert_eq!(receipt["note"], "\"Tickets\" \\ '; --");
}

#[tokio::test]
async fn hides_a_receipt_from_a_third_user() {
    let (app, ana, bruno) = start_with_two_users().await;
    let carla = app.create_test_user("carla").await;
    let sent = ana.transfer(&bruno, 100).await.expect_success();

    let response = carla
        .client
        .get(&format!("/wallet/transactions/{}", get_id(&sent)))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn refuses_to_change_a_ledger_entry() {
    let (app, _, _) = start_with_two_users().await;

    let result = sqlx::query("UPDATE ledger_entries SET amount_cents = 1")
        .execute(&app.state.db)
        .await;

    assert!(result.unwrap_err().to_string().contains("append-only"));
}
