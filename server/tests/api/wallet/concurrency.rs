//! Thousands of seeded random money requests, sent concurrently and partly twice.

use std::collections::BTreeSet;

use ciranda_dev::gateway::*;
use futures_util::future::join_all;
use futures_util::{StreamExt, stream};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::Value;

use crate::support::money::*;
use crate::support::*;

const USER_COUNT: usize = 24;
const REQUEST_COUNT: usize = 2_400;
const CONCURRENT_REQUEST_COUNT: usize = 48;
const RECONCILIATION_INTERVAL: usize = 200;
const GATEWAY_CENTS: [i64; 5] = [
    0,
    DECLINED_CENTS,
    APPROVED_AFTER_TIMEOUT_CENTS,
    DECLINED_AFTER_TIMEOUT_CENTS,
    LOST_REQUEST_CENTS,
];

struct Participant {
    user: TestUser,
    bank_account_id: String,
}

struct MoneyRequest {
    client: TestClient,
    path: &'static str,
    body: Value,
    copy_count: usize,
}

fn create_random_request(random: &mut StdRng, participants: &[Participant]) -> MoneyRequest {
    let [payer, recipient] = participants.sample(random, 2).collect::<Vec<_>>()[..] else {
        unreachable!();
    };
    let funding_cents = random.random_range(1..8) * 1_000 + GATEWAY_CENTS.choose(random).unwrap();
    let funding_body = create_funding_request(&payer.bank_account_id, funding_cents);

    let (path, body) = match random.random_range(0..20) {
        0 => ("/wallet/topups", funding_body),
        1 => ("/wallet/withdrawals", funding_body),
        _ => (
            "/wallet/transfers",
            create_transfer_request(&recipient.user, random.random_range(1..6_000)),
        ),
    };

    MoneyRequest {
        client: payer.user.client.clone(),
        path,
        body,
        copy_count: if random.random_bool(0.2) { 2 } else { 1 },
    }
}

/// Returns the error code of each refused copy.
async fn send_request(request: MoneyRequest) -> Vec<String> {
    let copies =
        (0..request.copy_count).map(|_| request.client.post(request.path, request.body.clone()));
    let responses = join_all(copies).await;
    let get_values = |field: &str| -> BTreeSet<String> {
        let values = responses
            .iter()
            .filter_map(|response| response.body[field].as_str());
        values.map(str::to_owned).collect()
    };

    assert!(
        get_values("id").len() <= 1,
        "one key created two transactions"
    );

    get_values("code").into_iter().collect()
}

async fn query_number(app: &TestApp, query: &'static str) -> i64 {
    sqlx::query_scalar(query)
        .fetch_one(&app.state.db)
        .await
        .unwrap()
}

fn sum_approved_cents(app: &TestApp, kind: OperationKind) -> i64 {
    let operations = app.inbox.gateway.list_approved_operations(kind);

    operations
        .iter()
        .map(|operation| operation.amount_cents)
        .sum()
}

#[tokio::test(flavor = "multi_thread")]
async fn keeps_every_invariant_under_random_transfers_retries_and_timeouts() {
    let app = TestApp::start().await;
    let mut participants = Vec::new();
    for index in 0..USER_COUNT {
        let user = app
            .create_funded_user(&format!("user{index}"), 20_000)
            .await;
        if index % 6 != 0 {
            app.mark_verified(&user).await;
        }
        let bank_account_id = user.add_bank_account().await;
        participants.push(Participant {
            user,
            bank_account_id,
        });
    }
    // Brings one unverified user close to the receiving limit.
    participants[1].user.top_up(170_000).await.expect_success();
    participants[1]
        .user
        .transfer(&participants[0].user, 170_000)
        .await
        .expect_success();
    let mut random = StdRng::seed_from_u64(7);
    let requests = (0..REQUEST_COUNT).map(|_| create_random_request(&mut random, &participants));

    let error_codes: BTreeSet<String> = stream::iter(requests.enumerate())
        .map(async |(index, request)| {
            if index % RECONCILIATION_INTERVAL == 0 {
                app.run_reconciliation().await;
            }
            send_request(request).await
        })
        .buffer_unordered(CONCURRENT_REQUEST_COUNT)
        .flat_map(stream::iter)
        .collect()
        .await;
    app.run_reconciliation().await;

    assert_eq!(
        Vec::from_iter(error_codes),
        [
            "daily_limit_exceeded",
            "insufficient_funds",
            "recipient_limit_exceeded"
        ]
    );
    app.assert_ledger_is_consistent().await;
    let exceeded_limits = "SELECT count(*) FROM limit_usage JOIN users ON users.id = user_id
        WHERE verification_status <> 'verified'
          AND used_cents > CASE kind WHEN 'daily_sending' THEN 100000 ELSE 200000 END";
    assert_eq!(query_number(&app, exceeded_limits).await, 0);
    assert_eq!(
        query_number(
            &app,
            "SELECT count(*) FROM transactions WHERE status = 'pending'"
        )
        .await,
        0
    );
    assert_eq!(
        query_number(&app, "SELECT count(*) FROM messages WHERE kind = 'payment'").await,
        query_number(
            &app,
            "SELECT count(*) FROM transactions WHERE type = 'transfer'"
        )
        .await,
    );
    assert_eq!(
        query_number(
            &app,
            "SELECT sum(balance_cents)::bigint FROM ledger_balances"
        )
        .await,
        sum_approved_cents(&app, OperationKind::Charge)
            - sum_approved_cents(&app, OperationKind::Payout),
    );
}
