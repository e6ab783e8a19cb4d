use reqwest::Method;
use serde_json::{Value, json};

use super::scenario::*;
use crate::support::money::get_id;
use crate::support::*;

async fn search_names(user: &TestUser, parameters: &[(&str, &str)]) -> Vec<Value> {
    let request = user
        .client
        .request(Method::GET, "/stores")
        .query(parameters);
    let page = TestResponse::from_request(request).await.expect_success();

    pluck(&page["items"], "/name")
}

async fn open_second_store(shop: &Scenario) -> Value {
    let store = register_store(&shop.buyer, "Padaria do João", CPF)
        .await
        .expect_success()["store"]
        .take();
    decide_store(&shop.app, &shop.reviewer, &store, "approve")
        .await
        .expect_success();

    store
}

/// Returns the status of each route that shows the store, for the buyer.
async fn list_route_statuses(shop: &Scenario) -> Vec<u16> {
    let store_path = format!("/stores/{}", get_id(&shop.store));
    let photo = &shop.product["photos"][0];
    let mut statuses = Vec::new();

    for path in [
        &store_path,
        &format!("{store_path}/products"),
        &format!("/products/{}", get_id(&shop.product)),
        shop.store["logoUrl"].as_str().unwrap(),
        photo["url"].as_str().unwrap(),
        photo["thumbnailUrl"].as_str().unwrap(),
    ] {
        statuses.push(shop.buyer.client.get(path).await.status);
    }
    for path in ["/checkout/quote", "/orders"] {
        statuses.push(
            shop.buyer
                .client
                .post(path, shop.create_order_request(json!({})))
                .await
                .status,
        );
    }

    statuses
}

#[tokio::test]
async fn finds_a_store_by_word_starts_without_case_or_accents() {
    let shop = Scenario::start().await;
    open_second_store(&shop).await;

    for query in ["joao", " JOÃO ", "pad jo", "padaria, joão!"] {
        assert_eq!(
            search_names(&shop.buyer, &[("query", query)]).await,
            ["Padaria do João"],
            "{query}"
        );
    }
}

#[tokio::test]
async fn finds_a_store_by_the_title_of_an_active_product() {
    let shop = Scenario::start().await;
    assert_eq!(
        search_names(&shop.buyer, &[("query", "graos 100%")]).await,
        ["Café da Serra"]
    );

    shop.edit_product(json!({ "isActive": false }))
        .await
        .expect_success();

    assert!(
        search_names(&shop.buyer, &[("query", "graos")])
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn treats_wildcards_and_operators_as_text() {
    let shop = Scenario::start().await;

    for query in [
        "%",
        "_",
        "caf_",
        "c%",
        "'",
        "\\",
        "cafe | zzz",
        "!zzz",
        ":*",
    ] {
        assert!(
            search_names(&shop.buyer, &[("query", query)])
                .await
                .is_empty(),
            "{query}"
        );
    }
}

#[tokio::test]
async fn filters_by_category() {
    let shop = Scenario::start().await;
    open_second_store(&shop).await;
    shop.buyer
        .client
        .patch("/me/store", json!({ "category": "home" }))
        .await
        .expect_success();

    assert_eq!(
        search_names(&shop.buyer, &[("category", "food"), ("query", "")]).await,
        ["Café da Serra"]
    );
}

#[tokio::test]
async fn pages_stores_newest_first() {
    let shop = Scenario::start().await;
    open_second_store(&shop).await;

    let stores = list_all_pages(&shop.buyer, "/stores?limit=1").await;

    assert_eq!(
        pluck(&stores, "/name"),
        ["Padaria do João", "Café da Serra"]
    );
}

#[tokio::test]
async fn shows_a_product_photo_the_count_and_the_badge_on_a_card() {
    let shop = Scenario::start().await;
    shop.app.mark_verified(&shop.owner).await;

    let card = shop.buyer.client.get("/stores").await.body["items"][0].take();

    assert_eq!(card["coverUrl"], shop.product["photos"][0]["url"]);
    assert_eq!(card["productCount"], 1);
    assert_eq!(card["owner"]["isVerified"], true);
}

#[tokio::test]
async fn masks_a_cpf() {
    let shop = Scenario::start().await;
    let store = open_second_store(&shop).await;

    let shown = shop
        .owner
        .client
        .get(&format!("/stores/{}", get_id(&store)))
        .await;

    assert_eq!(shown.body["taxId"], "***982247**");
}

#[tokio::test]
async fn hides_a_pending_store_and_its_logo() {
    let shop = Scenario::start().await;

    let store = register_store(&shop.buyer, "Loja", CPF)
        .await
        .expect_success()["store"]
        .take();

    let logo_url = store["logoUrl"].as_str().unwrap();
    assert_eq!(search_names(&shop.owner, &[]).await, ["Café da Serra"]);
    assert_eq!(shop.owner.client.get(logo_url).await.status, 404);
    assert_eq!(shop.buyer.client.get(logo_url).await.status, 200);
}

#[tokio::test]
async fn hides_a_suspended_store_on_every_route() {
    let shop = Scenario::start().await;
    assert_eq!(
        list_route_statuses(&shop).await,
        [200, 200, 200, 200, 200, 200, 200, 201]
    );

    shop.suspend_store().await;

    assert_eq!(list_route_statuses(&shop).await, [404; 8]);
    assert!(search_names(&shop.buyer, &[]).await.is_empty());
}

#[tokio::test]
async fn hides_the_store_of_a_suspended_owner() {
    let shop = Scenario::start().await;

    shop.app.mark_suspended(&shop.owner).await;

    assert_eq!(list_route_statuses(&shop).await, [404; 8]);
}

#[tokio::test]
async fn hides_the_store_of_a_closed_wallet() {
    let shop = Scenario::start().await;

    shop.app.close_wallet(&shop.owner).await.unwrap();

    assert_eq!(list_route_statuses(&shop).await, [404; 8]);
}
