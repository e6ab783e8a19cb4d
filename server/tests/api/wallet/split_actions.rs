use serde_json::{Value, json};
use uuid::Uuid;

use super::{create_split, get_split, list_direct_cards};
use crate::support::money::*;
use crate::support::*;

/// Ana has split R$100.00 with Bruno and Carla, who have R$50.00 each.
struct Scenario {
    app: TestApp,
    ana: TestUser,
    bruno: TestUser,
    carla: TestUser,
    bill: Value,
}

impl Scenario {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let ana = app.create_test_user("ana").await;
        let bruno = app.create_funded_user("bruno", 5_000).await;
        let carla = app.create_funded_user("carla", 5_000).await;
        let bill = create_split(&ana, 10_000, &[&bruno, &carla]).await;

        Self {
            app,
            ana,
            bruno,
            carla,
            bill,
        }
    }

    async fn post_action(&self, user: &TestUser, action: &str) -> TestResponse {
        self.post_with_key(user, action, Uuid::new_v4()).await
    }

    async fn post_with_key(&self, user: &TestUser, action: &str, key: Uuid) -> TestResponse {
        let path = format!("/split-bills/{}/{action}", get_id(&self.bill));

        user.client
            .post(&path, json!({ "idempotencyKey": key }))
            .await
    }

    async fn get_bill(&self) -> Value {
        get_split(&self.ana, &self.bill).await.expect_success()
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn settles_when_every_share_is_paid() {
    let split = Scenario::start().await;

    tokio::join!(
        split.post_action(&split.bruno, "pay"),
        split.post_action(&split.carla, "pay")
    );

    let bill = split.get_bill().await;
    assert_eq!(
        pluck(&bill["shares"], "/amountCents"),
        [3_334, 3_333, 3_333]
    );
    assert_eq!(bill["state"], "settled");
    assert_eq!(split.ana.get_balance_cents().await, 6_666);
    split.app.assert_ledger_is_consistent().await;
}

#[tokio::test]
async fn stays_open_while_a_share_is_declined() {
    let split = Scenario::start().await;

    split
        .post_action(&split.bruno, "decline")
        .await
        .expect_success();
    split
        .post_action(&split.carla, "pay")
        .await
        .expect_success();

    assert_eq!(split.get_bill().await["state"], "open");
}

#[tokio::test]
async fn returns_the_first_payment_for_a_repeated_key() {
    let split = Scenario::start().await;
    let key = Uuid::new_v4();

    let first = split
        .post_with_key(&split.bruno, "pay", key)
        .await
        .expect_success();
    let second = split
        .post_with_key(&split.bruno, "pay", key)
        .await
        .expect_success();

    assert_eq!(first, second);
    assert_eq!(split.bruno.get_balance_cents().await, 1_667);
}

#[tokio::test]
async fn rejects_a_second_payment_of_a_share() {
    let split = Scenario::start().await;
    split
        .post_action(&split.bruno, "pay")
        .await
        .expect_success();

    split
        .post_action(&split.bruno, "pay")
        .await
        .assert_error(409, "share_not_open");
}

#[tokio::test]
async fn keeps_a_share_open_after_a_refused_payment() {
    let split = Scenario::start().await;
    split.bruno.withdraw(4_000).await.expect_success();

    split
        .post_action(&split.bruno, "pay")
        .await
        .assert_error(409, "insufficient_funds");

    assert_eq!(split.get_bill().await["shares"][1]["status"], "open");
}

#[tokio::test]
async fn announces_a_payment_to_the_creator_and_the_other_participants() {
    let split = Scenario::start().await;
    let mut socket = split.app.connect_socket(&split.carla).await;

    split
        .post_action(&split.bruno, "pay")
        .await
        .expect_success();

    let id = &split.bill["id"];
    assert_eq!(
        socket.drain_events("split:changed").await,
        [json!({ "splitBillId": id })]
    );
    assert_eq!(
        split.app.list_push_data(&split.ana).await,
        [json!({ "type": "split_bill", "splitBillId": id })]
    );
}

#[tokio::test]
async fn requests_a_declined_share_again_with_a_new_card() {
    let split = Scenario::start().await;
    split
        .post_action(&split.bruno, "decline")
        .await
        .expect_success();

    let action = format!("shares/{}/request", split.bruno.id);
    let bill = split
        .post_action(&split.ana, &action)
        .await
        .expect_success();

    assert_eq!(bill["shares"][1]["status"], "open");
    assert_eq!(list_direct_cards(&split.bruno, &split.ana).await.len(), 2);
}

#[tokio::test]
async fn refunds_nothing_and_accepts_no_payment_after_cancellation() {
    let split = Scenario::start().await;
    split
        .post_action(&split.bruno, "pay")
        .await
        .expect_success();

    split
        .post_action(&split.ana, "cancel")
        .await
        .expect_success();

    split
        .post_action(&split.carla, "pay")
        .await
        .assert_error(409, "split_not_open");
    assert_eq!(split.ana.get_balance_cents().await, 3_333);
}

#[tokio::test]
async fn lets_only_the_creator_cancel() {
    let split = Scenario::start().await;

    split
        .post_action(&split.bruno, "cancel")
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn rejects_the_cancellation_of_a_settled_bill() {
    let split = Scenario::start().await;
    split
        .post_action(&split.bruno, "pay")
        .await
        .expect_success();
    split
        .post_action(&split.carla, "pay")
        .await
        .expect_success();

    split
        .post_action(&split.ana, "cancel")
        .await
        .assert_error(409, "split_not_open");
}

#[tokio::test]
async fn lets_a_share_across_a_block_be_declined_but_not_paid() {
    let split = Scenario::start().await;
    block_user(&split.ana, &split.bruno).await;

    split
        .post_action(&split.bruno, "pay")
        .await
        .assert_error(403, "user_unavailable");
    split
        .post_action(&split.bruno, "decline")
        .await
        .expect_success();
}

#[tokio::test]
async fn hides_a_bill_from_an_outsider() {
    let split = Scenario::start().await;
    let diego = split.app.create_test_user("diego").await;

    for action in ["pay", "decline", "cancel"] {
        split
            .post_action(&diego, action)
            .await
            .assert_error(404, "not_found");
    }
}
