//! Wallet operations and ledger checks, which the wallet and store tests share.

use chrono::TimeDelta;
use ciranda_server::error::ErrorCode;
use ciranda_server::wallet::{close_wallet, reconcile_transactions};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestResponse, TestUser};

pub const VISA_NUMBER: &str = "4242424242424242";

/// Each query returns the rows that violate the invariant that it names.
const LEDGER_INVARIANTS: &[(&str, &str)] = &[
    (
        "each transaction's entries sum to zero",
        "SELECT FROM ledger_entries GROUP BY transaction_id HAVING sum(amount_cents) <> 0",
    ),
    (
        "each balance is non-negative and equals its entries",
        "SELECT FROM ledger_balances
         LEFT JOIN (
             SELECT (account).*, sum(amount_cents) AS total FROM ledger_entries GROUP BY account
         ) entries USING (kind, owner_id)
         WHERE balance_cents < 0 OR balance_cents <> coalesce(total, 0)",
    ),
    (
        "each hold equals the user's pending withdrawals",
        "SELECT FROM ledger_balances WHERE kind = 'hold' AND balance_cents <> (
             SELECT coalesce(sum(amount_cents), 0) FROM transactions
             WHERE from_user_id = owner_id AND type = 'withdrawal' AND status = 'pending'
         )",
    ),
    (
        "each escrow holds the total from the payment until the money has left",
        "SELECT FROM orders JOIN ledger_balances ON owner_id = orders.id
         WHERE balance_cents <> total_cents * (
             SELECT count(*) FILTER (WHERE type = 'purchase') - count(*) FILTER (WHERE type <> 'purchase')
             FROM transactions WHERE order_id = orders.id AND status IN ('completed', 'reversed')
         )",
    ),
    (
        "each limit total equals the transactions that count",
        "SELECT FROM limit_usage WHERE used_cents <> (
             SELECT coalesce(sum(amount_cents), 0) FROM transactions
             WHERE type IN ('transfer', 'split_payment', 'withdrawal', 'purchase')
               AND status IN ('pending', 'completed')
               AND CASE kind
                   WHEN 'daily_sending'
                       THEN from_user_id = user_id AND get_local_day(created_at) = period_start
                   ELSE to_user_id = user_id AND get_local_month(created_at) = period_start
               END
         )",
    ),
];

pub fn create_card_request(number: &str) -> Value {
    json!({
        "type": "card",
        "number": number,
        "holderName": "Ana Souza",
        "expiryMonth": 12,
        "expiryYear": 2035,
        "securityCode": "123",
    })
}

pub fn create_bank_account_request() -> Value {
    json!({
        "type": "bank_account",
        "bankCode": "001",
        "branch": "0123",
        "accountNumber": "0045678",
        "accountCheckDigit": "X",
        "holderName": "Ana Souza",
    })
}

pub fn get_id(item: &Value) -> &str {
    item["id"].as_str().unwrap()
}

impl TestUser {
    pub async fn add_payment_method(&self, request: Value) -> TestResponse {
        self.client.post("/wallet/payment-methods", request).await
    }

    /// Returns the method's id.
    pub async fn add_card(&self, number: &str) -> String {
        let card = self.add_payment_method(create_card_request(number)).await;

        get_id(&card.expect_success()).to_owned()
    }

    /// Returns the method's id.
    pub async fn add_bank_account(&self) -> String {
        let account = self.add_payment_method(create_bank_account_request()).await;

        get_id(&account.expect_success()).to_owned()
    }

    pub async fn remove_payment_method(&self, method_id: &str) -> TestResponse {
        self.client
            .delete(&format!("/wallet/payment-methods/{method_id}"))
            .await
    }

    pub async fn top_up(&self, amount_cents: i64) -> TestResponse {
        let request = create_funding_request(&self.add_card(VISA_NUMBER).await, amount_cents);

        self.client.post("/wallet/topups", request).await
    }

    pub async fn withdraw(&self, amount_cents: i64) -> TestResponse {
        let request = create_funding_request(&self.add_bank_account().await, amount_cents);

        self.client.post("/wallet/withdrawals", request).await
    }

    pub async fn transfer(&self, recipient: &TestUser, amount_cents: i64) -> TestResponse {
        let request = create_transfer_request(recipient, amount_cents);

        self.client.post("/wallet/transfers", request).await
    }

    pub async fn get_wallet(&self) -> Value {
        self.client.get("/wallet").await.expect_success()
    }

    pub async fn get_balance_cents(&self) -> i64 {
        self.get_wallet().await["balanceCents"].as_i64().unwrap()
    }

    /// Returns the first page, newest first.
    pub async fn list_transactions(&self) -> Value {
        self.client
            .get("/wallet/transactions")
            .await
            .expect_success()["items"]
            .take()
    }
}

pub fn create_funding_request(method_id: &str, amount_cents: i64) -> Value {
    json!({ "idempotencyKey": Uuid::new_v4(), "paymentMethodId": method_id, "amountCents": amount_cents })
}

pub fn create_transfer_request(recipient: &TestUser, amount_cents: i64) -> Value {
    json!({ "idempotencyKey": Uuid::new_v4(), "recipientId": recipient.id, "amountCents": amount_cents })
}

impl TestApp {
    pub async fn create_funded_user(&self, username: &str, balance_cents: i64) -> TestUser {
        let user = self.create_test_user(username).await;
        user.top_up(balance_cents).await.expect_success();

        user
    }

    pub async fn mark_verified(&self, user: &TestUser) {
        sqlx::query("UPDATE users SET verification_status = 'verified' WHERE id = $1")
            .bind(user.id)
            .execute(&self.state.db)
            .await
            .unwrap();
    }

    pub async fn close_wallet(&self, user: &TestUser) -> Result<(), ErrorCode> {
        let mut transaction = self.state.db.begin().await.unwrap();
        let result = close_wallet(&mut transaction, user.id, self.state.now()).await;
        result.map_err(|error| error.code)?;
        transaction.commit().await.unwrap();

        Ok(())
    }

    pub async fn mark_suspended(&self, user: &TestUser) {
        sqlx::query("UPDATE users SET suspended_at = now() WHERE id = $1")
            .bind(user.id)
            .execute(&self.state.db)
            .await
            .unwrap();
    }

    /// Advances the clock until every pending transaction is due, and reconciles.
    pub async fn run_reconciliation(&self) {
        self.clock.advance(TimeDelta::minutes(10));
        reconcile_transactions(self.state.clone()).await.unwrap();
    }

    pub async fn assert_ledger_is_consistent(&self) {
        for (invariant, query) in LEDGER_INVARIANTS {
            let violations = sqlx::query(*query).fetch_all(&self.state.db).await.unwrap();

            assert_eq!(violations.len(), 0, "violated: {invariant}");
        }
    }

    /// Returns the `data` of each push that the user's device has received, oldest first.
    pub async fn list_push_data(&self, user: &TestUser) -> Vec<Value> {
        self.run_pending_jobs().await;
        let pushes = self.inbox.list_pushes().into_iter();

        pushes
            .filter(|push| push.token == user.push_token)
            .map(|push| push.notification.data)
            .collect()
    }
}
