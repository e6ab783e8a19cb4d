use chrono::TimeDelta;
use ciranda_server::stores::advance_due_orders;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::money::get_id;
use crate::support::*;

pub const CNPJ: &str = "11.222.333/0001-81";
pub const CPF: &str = "529.982.247-25";

pub async fn register_store(owner: &TestUser, name: &str, tax_id: &str) -> TestResponse {
    let logo_ref = upload_photo(owner, "store_logo").await;
    let request = json!({ "name": name, "taxId": tax_id, "category": "food", "logoRef": logo_ref });

    owner.client.put("/me/store", request).await
}

/// Decides on the store's current submission.
pub async fn decide_store(
    app: &TestApp,
    reviewer: &TestReviewer,
    store: &Value,
    decision: &str,
) -> TestResponse {
    let submitted_at: Value =
        sqlx::query_scalar("SELECT to_json(submitted_at) FROM stores WHERE id = $1::uuid")
            .bind(get_id(store))
            .fetch_one(&app.state.db)
            .await
            .unwrap();
    let request =
        json!({ "decision": decision, "reason": "Wrong tax ID", "submittedAt": submitted_at });

    reviewer
        .client
        .post(
            &format!("/review/stores/{}/decision", get_id(store)),
            request,
        )
        .await
}

/// An approved store with a 10% discount, and 10 units of a product at R$45.55. The buyer has
/// R$100.00.
pub struct Scenario {
    pub app: TestApp,
    pub reviewer: TestReviewer,
    pub owner: TestUser,
    pub buyer: TestUser,
    pub store: Value,
    pub product: Value,
}

impl Scenario {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let reviewer = app.create_test_reviewer("rita").await;
        let owner = app.create_test_user("owner").await;
        let buyer = app.create_funded_user("buyer", 10_000).await;
        let store = register_store(&owner, "Café da Serra", CNPJ)
            .await
            .expect_success()["store"]
            .take();
        decide_store(&app, &reviewer, &store, "approve")
            .await
            .expect_success();

        let mut shop = Self {
            app,
            reviewer,
            owner,
            buyer,
            store,
            product: Value::Null,
        };
        shop.set_discount(10).await.expect_success();
        shop.product = shop.add_product(json!({})).await.expect_success();
        shop.app.run_pending_jobs().await;

        shop
    }

    /// Runs `test` on a new scenario, and then checks the ledger.
    pub async fn run(test: impl AsyncFnOnce(&Self)) {
        let shop = Self::start().await;
        test(&shop).await;

        shop.app.assert_ledger_is_consistent().await;
    }

    pub async fn set_discount(&self, discount_percent: i32) -> TestResponse {
        self.owner
            .client
            .patch("/me/store", json!({ "discountPercent": discount_percent }))
            .await
    }

    pub async fn suspend_store(&self) {
        decide_store(&self.app, &self.reviewer, &self.store, "suspend")
            .await
            .expect_success();
    }

    pub async fn add_product(&self, overrides: Value) -> TestResponse {
        let photo_ref = upload_photo(&self.owner, "product_photo").await;
        let request = merge_json(create_product_request(json!(photo_ref)), overrides);

        self.owner
            .client
            .put(&format!("/me/store/products/{}", Uuid::new_v4()), request)
            .await
    }

    pub async fn edit_product(&self, overrides: Value) -> TestResponse {
        let request = merge_json(
            create_product_request(self.product["photos"][0]["ref"].clone()),
            overrides,
        );

        self.owner
            .client
            .put(
                &format!("/me/store/products/{}", get_id(&self.product)),
                request,
            )
            .await
    }

    pub async fn get_stock(&self) -> Value {
        let detail = self
            .owner
            .client
            .get(&format!("/products/{}", get_id(&self.product)))
            .await;

        detail.expect_success()["product"]["stock"].take()
    }

    /// One unit for R$41.00, from the wallet.
    pub fn create_order_request(&self, overrides: Value) -> Value {
        let request = json!({
            "idempotencyKey": Uuid::new_v4(),
            "storeId": self.store["id"],
            "items": [{ "productId": self.product["id"], "quantity": 1 }],
            "expectedTotalCents": 4_100,
            "deliveryAddress": {
                "postalCode": "01310-100",
                "street": "Rua das Flores",
                "number": "120",
                "district": "Bela Vista",
                "city": "São Paulo",
                "state": "sp",
            },
        });

        merge_json(request, overrides)
    }

    pub async fn place_order(&self, overrides: Value) -> TestResponse {
        self.buyer
            .client
            .post("/orders", self.create_order_request(overrides))
            .await
    }

    pub async fn place_paid_order(&self) -> Value {
        self.place_order(json!({})).await.expect_success()
    }

    /// Changes the price first, since the total selects the fake gateway's outcome.
    pub async fn place_card_order(&self, card_number: &str, total_cents: i64) -> Value {
        self.set_discount(0).await.expect_success();
        self.edit_product(json!({ "priceCents": total_cents }))
            .await
            .expect_success();
        let card_id = self.buyer.add_card(card_number).await;

        self.place_order(json!({ "paymentMethodId": card_id, "expectedTotalCents": total_cents }))
            .await
            .expect_success()
    }

    pub async fn place_shipped_order(&self) -> Value {
        let order = self.place_paid_order().await;

        post_action(&self.owner, &order, "ship")
            .await
            .expect_success()
    }

    pub async fn place_delivered_order(&self) -> Value {
        let order = self.place_shipped_order().await;

        post_action(&self.buyer, &order, "deliver")
            .await
            .expect_success()
    }

    /// Returns the order as the buyer sees it now.
    pub async fn get_order(&self, order: &Value) -> Value {
        self.buyer
            .client
            .get(&format!("/orders/{}", get_id(order)))
            .await
            .expect_success()
    }

    pub async fn advance_time(&self, duration: TimeDelta) {
        self.app.clock.advance(duration);
        advance_due_orders(self.app.state.clone()).await.unwrap();
    }
}

pub async fn post_action(user: &TestUser, order: &Value, action: &str) -> TestResponse {
    let path = format!("/orders/{}/{action}", get_id(order));

    user.client
        .post(&path, json!({ "reason": "It arrived broken" }))
        .await
}

pub fn create_product_request(photo_ref: Value) -> Value {
    json!({
        "title": "Grãos 100% arábica",
        "description": "Medium roast",
        "priceCents": 4_555,
        "stock": 10,
        "isActive": true,
        "isService": false,
        "photoRefs": [photo_ref],
    })
}

fn merge_json(mut object: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().unwrap() {
        object[key] = value.clone();
    }

    object
}
