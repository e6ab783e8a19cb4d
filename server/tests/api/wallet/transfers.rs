use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::{list_direct_cards, start_with_two_users};
use crate::support::money::*;
use crate::support::*;

const PATH: &str = "/wallet/transfers";

#[tokio::test]
async fn moves_the_amount_between_the_wallets() {
    let (app, ana, bruno) = start_with_two_users().await;

    let transaction = ana.transfer(&bruno, 1_234).await.expect_success();

    assert_eq!(transaction["status"], "completed");
    assert_eq!(transaction["counterparty"]["username"], "bruno");
    assert_eq!(ana.get_balance_cents().await, 3_766);
    assert_eq!(bruno.get_balance_cents().await, 1_234);
    app.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn puts_a_payment_card_in_the_direct_chat() {
    let (_app, ana, bruno) = start_with_two_users().await;

    let transaction = ana.transfer(&bruno, 100).await.expect_success();

    let expected_card = json!({ "type": "payment", "id": transaction["id"] });
    assert_eq!(list_direct_cards(&bruno, &ana).await, [expected_card]);
}

#[tokio::test]
async fn emits_the_card_and_the_wallet_change_to_the_recipient() {
    let (app, ana, bruno) = start_with_two_users().await;
    let mut socket = app.connect_socket(&bruno).await;

    let transaction = ana.transfer(&bruno, 100).await.expect_success();

    let card = socket.wait_for_event("message:new").await;
    assert_eq!(card["conversationId"], transaction["conversationId"]);
    assert_eq!(socket.drain_events("wallet:changed").await.len(), 1);
}

#[tokio::test]
async fn rejects_a_transfer_above_the_balance_without_a_transaction() {
    let (_app, ana, bruno) = start_with_two_users().await;

    let response = ana.transfer(&bruno, 6_000).await;

    response.assert_error(409, "insufficient_funds");
    assert_eq!(response.body["details"]["availableCents"], 5_000);
    assert_eq!(pluck(&ana.list_transactions().await, "/type"), ["topup"]);
    assert!(list_direct_cards(&ana, &bruno).await.is_empty());
}

#[tokio::test]
async fn accepts_the_whole_balance() {
    let (_app, ana, bruno) = start_with_two_users().await;

    ana.transfer(&bruno, 5_000).await.expect_success();

    assert_eq!(ana.get_balance_cents().await, 0);
}

#[tokio::test]
async fn rejects_an_amount_outside_the_range() {
    let (_app, ana, bruno) = start_with_two_users().await;

    for amount_cents in [0, -1, i64::MAX, i64::MIN] {
        ana.transfer(&bruno, amount_cents)
            .await
            .assert_invalid_field("amountCents");
    }
}

#[tokio::test]
async fn rejects_a_note_of_141_characters() {
    let (_app, ana, bruno) = start_with_two_users().await;
    let mut request = create_transfer_request(&bruno, 100);
    request["note"] = json!("é".repeat(141));

    ana.client
        .post(PATH, request)
        .await
        .assert_invalid_field("note");
}

#[tokio::test]
async fn rejects_a_transfer_to_oneself() {
    let (_app, ana, _) = start_with_two_users().await;

    ana.transfer(&ana, 100)
        .await
        .assert_error(422, "self_transfer");
}

#[tokio::test]
async fn rejects_an_unknown_recipient() {
    let (_app, ana, mut bruno) = start_with_two_users().await;
    bruno.id = Uuid::new_v4();

    ana.transfer(&bruno, 100)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn rejects_a_transfer_across_a_block_in_both_directions() {
    let (_app, ana, bruno) = start_with_two_users().await;
    block_user(&bruno, &ana).await;

    ana.transfer(&bruno, 100)
        .await
        .assert_error(403, "user_unavailable");
    bruno
        .transfer(&ana, 100)
        .await
        .assert_error(403, "user_blocked");
}

#[tokio::test]
async fn rejects_a_transfer_to_a_suspended_user() {
    let (app, ana, bruno) = start_with_two_users().await;
    app.mark_suspended(&bruno).await;

    ana.transfer(&bruno, 100)
        .await
        .assert_error(403, "user_unavailable");
}

#[tokio::test]
async fn answers_a_repeated_request_with_one_debit_card_and_push() {
    let (app, ana, bruno) = start_with_two_users().await;
    let request = create_transfer_request(&bruno, 4_000);

    let first = ana
        .client
        .post(PATH, request.clone())
        .await
        .expect_success();
    let second = ana.client.post(PATH, request).await.expect_success();

    assert_eq!(first, second);
    assert_eq!(ana.get_balance_cents().await, 1_000);
    assert_eq!(list_direct_cards(&ana, &bruno).await.len(), 1);
    assert_eq!(app.list_push_data(&bruno).await.len(), 1);
}

#[tokio::test]
async fn rejects_a_used_key_with_another_amount() {
    let (_app, ana, bruno) = start_with_two_users().await;
    let mut request = create_transfer_request(&bruno, 100);
    ana.client
        .post(PATH, request.clone())
        .await
        .expect_success();

    request["amountCents"] = json!(200);

    ana.client
        .post(PATH, request)
        .await
        .assert_error(409, "idempotency_conflict");
}

#[tokio::test]
async fn scopes_a_key_to_its_user() {
    let (app, ana, bruno) = start_with_two_users().await;
    let carla = app.create_funded_user("carla", 100).await;
    let request = create_transfer_request(&bruno, 100);

    ana.client
        .post(PATH, request.clone())
        .await
        .expect_success();
    carla.client.post(PATH, request).await.expect_success();

    assert_eq!(bruno.get_balance_cents().await, 200);
}

#[tokio::test(flavor = "multi_thread")]
async fn gives_concurrent_copies_of_a_request_the_same_transaction() {
    let (_app, ana, bruno) = start_with_two_users().await;
    let request = create_transfer_request(&bruno, 4_000);

    let responses = join_all((0..10).map(|_| ana.client.post(PATH, request.clone()))).await;

    let mut transactions: Vec<_> = responses
        .into_iter()
        .map(TestResponse::expect_success)
        .collect();
    transactions.dedup();
    assert_eq!(transactions.len(), 1);
    assert_eq!(bruno.get_balance_cents().await, 4_000);
}

#[tokio::test(flavor = "multi_thread")]
async fn completes_one_of_two_concurrent_transfers_of_40_from_50() {
    let (_app, ana, bruno) = start_with_two_users().await;

    let (first, second) = tokio::join!(ana.transfer(&bruno, 4_000), ana.transfer(&bruno, 4_000));

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [201, 409]);
    assert_eq!(ana.get_balance_cents().await, 1_000);
}

#[tokio::test(flavor = "multi_thread")]
async fn gives_each_concurrent_transfer_its_own_card() {
    let (_app, ana, bruno) = start_with_two_users().await;

    join_all((0..20).map(|_| ana.transfer(&bruno, 100))).await;

    assert_eq!(list_direct_cards(&bruno, &ana).await.len(), 20);
}

#[tokio::test]
async fn finds_a_recipient_by_a_username_as_typed() {
    let (_app, ana, bruno) = start_with_two_users().await;

    let recipient = ana.client.get("/wallet/recipients/%20@Bruno%20").await;

    assert_eq!(recipient.expect_success()["id"], json!(bruno.id));
}

#[tokio::test]
async fn finds_no_recipient_by_a_prefix() {
    let (_app, ana, _) = start_with_two_users().await;

    ana.client
        .get("/wallet/recipients/brun")
        .await
        .assert_error(404, "not_found");
}
