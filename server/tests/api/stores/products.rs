use serde_json::json;

use super::scenario::*;
use crate::support::money::get_id;
use crate::support::*;

#[tokio::test]
async fn shows_the_discounted_price() {
    let shop = Scenario::start().await;

    assert_eq!(shop.product["discountedPriceCents"], 4_100);
}

#[tokio::test]
async fn names_the_invalid_field_of_a_product() {
    let shop = Scenario::start().await;

    for (field, value) in [
        ("title", json!(" ")),
        ("description", json!("a".repeat(2_001))),
        ("priceCents", json!(0)),
        ("stock", json!(-1)),
        ("photoRefs", json!([])),
    ] {
        shop.edit_product(json!({ field: value }))
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn keeps_the_sales_made_during_an_edit() {
    let shop = Scenario::start().await;
    shop.place_paid_order().await;

    let product = shop
        .edit_product(json!({ "title": "New", "stock": 10, "previousStock": 10 }))
        .await;

    assert_eq!(product.expect_success()["stock"], 9);
}

#[tokio::test]
async fn sets_a_stock_that_the_owner_changed() {
    let shop = Scenario::start().await;

    let product = shop
        .edit_product(json!({ "stock": 3, "previousStock": 10 }))
        .await;

    assert_eq!(product.expect_success()["stock"], 3);
}

#[tokio::test]
async fn adds_a_photo_before_the_existing_one() {
    let shop = Scenario::start().await;
    let photo = &shop.product["photos"][0];
    let photo_refs = json!([
        upload_photo(&shop.owner, "product_photo").await,
        photo["ref"]
    ]);

    let product = shop
        .edit_product(json!({ "photoRefs": photo_refs }))
        .await
        .expect_success();

    assert_eq!(json!(pluck(&product["photos"], "/ref")), photo_refs);
    assert_eq!(
        shop.buyer
            .client
            .get(photo["url"].as_str().unwrap())
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn discards_a_replaced_photo() {
    let shop = Scenario::start().await;
    let new_ref = upload_photo(&shop.owner, "product_photo").await;

    shop.edit_product(json!({ "photoRefs": [new_ref] }))
        .await
        .expect_success();

    let old_url = shop.product["photos"][0]["url"].as_str().unwrap();
    assert_eq!(shop.owner.client.get(old_url).await.status, 404);
}

#[tokio::test]
async fn rejects_the_photo_of_another_user() {
    let shop = Scenario::start().await;
    let foreign_ref = upload_photo(&shop.buyer, "product_photo").await;

    let response = shop
        .edit_product(json!({ "photoRefs": [foreign_ref] }))
        .await;

    response.assert_error(409, "media_unavailable");
}

#[tokio::test]
async fn shows_an_inactive_product_only_to_the_owner() {
    let shop = Scenario::start().await;

    shop.edit_product(json!({ "isActive": false }))
        .await
        .expect_success();

    let list_path = format!("/stores/{}/products", get_id(&shop.store));
    let product_path = format!("/products/{}", get_id(&shop.product));
    assert_eq!(
        shop.buyer.client.get(&list_path).await.body["items"],
        json!([])
    );
    assert_eq!(shop.buyer.client.get(&product_path).await.status, 404);
    assert_eq!(
        shop.owner.client.get("/me/store/products").await.body["items"][0]["isActive"],
        false
    );
}

#[tokio::test]
async fn keeps_the_photo_of_an_inactive_product_for_its_buyers() {
    let shop = Scenario::start().await;
    let order = shop.place_paid_order().await;

    shop.edit_product(json!({ "isActive": false }))
        .await
        .expect_success();

    let url = order["items"][0]["thumbnailUrl"].as_str().unwrap();
    assert_eq!(shop.buyer.client.get(url).await.status, 200);
    assert_eq!(shop.reviewer.user.client.get(url).await.status, 404);
}

#[tokio::test]
async fn rejects_an_edit_by_the_owner_of_another_store() {
    let shop = Scenario::start().await;
    let own_store = register_store(&shop.buyer, "Loja", CPF)
        .await
        .expect_success();
    decide_store(&shop.app, &shop.reviewer, &own_store["store"], "approve")
        .await
        .expect_success();
    let request = create_product_request(json!(upload_photo(&shop.buyer, "product_photo").await));

    let path = format!("/me/store/products/{}", get_id(&shop.product));

    shop.buyer
        .client
        .put(&path, request)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn rejects_an_edit_in_a_suspended_store() {
    let shop = Scenario::start().await;
    shop.suspend_store().await;

    shop.edit_product(json!({}))
        .await
        .assert_error(409, "store_not_approved");
}

#[tokio::test]
async fn rejects_product_501() {
    let shop = Scenario::start().await;
    sqlx::query(
        "INSERT INTO products
         SELECT gen_random_uuid(), store_id, title, description, price_cents, stock, is_active,
             is_service, photo_refs, created_at
         FROM products, generate_series(2, 500)",
    )
    .execute(&shop.app.state.db)
    .await
    .unwrap();

    shop.add_product(json!({}))
        .await
        .assert_error(409, "product_limit_reached");
}
