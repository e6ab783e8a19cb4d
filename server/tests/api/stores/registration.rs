use serde_json::json;

use super::scenario::*;
use crate::support::*;

#[tokio::test]
async fn accepts_a_cpf_and_both_kinds_of_cnpj() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    for (text, expected_tax_id) in [
        (CPF, "52998224725"),
        (CNPJ, "11222333000181"),
        (" 12.abc.345/01de-35 ", "12ABC34501DE35"),
    ] {
        let own_store = register_store(&ana, "Loja", text).await.expect_success();

        assert_eq!(own_store["store"]["taxId"], expected_tax_id);
        assert_eq!(own_store["status"], "pending");
    }
}

#[tokio::test]
async fn rejects_an_invalid_tax_id() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    for text in [
        "111.111.111-11",
        "12.ABC.345/01DE-36",
        "529.982.247-26",
        "00000000000000",
        "",
        "5299822472é",
        "12!BC34501DE35",
    ] {
        register_store(&ana, "Loja", text)
            .await
            .assert_invalid_field("taxId");
    }
}

#[tokio::test]
async fn rejects_a_taken_tax_id_with_another_mask_and_case() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    let bruno = app.create_test_user("bruno").await;
    register_store(&ana, "Loja", "12.ABC.345/01DE-35")
        .await
        .expect_success();

    register_store(&bruno, "Outra", "12abc34501de35")
        .await
        .assert_error(409, "tax_id_taken");
}

#[tokio::test]
async fn frees_the_tax_id_of_a_rejected_store() {
    let shop = Scenario::start().await;
    let ana = shop.app.create_test_user("ana").await;
    let own_store = register_store(&ana, "Loja", CPF).await.expect_success();

    decide_store(&shop.app, &shop.reviewer, &own_store["store"], "reject")
        .await
        .expect_success();

    register_store(&shop.buyer, "Outra", CPF)
        .await
        .expect_success();
}

#[tokio::test]
async fn resubmits_a_rejected_store_with_its_logo() {
    let shop = Scenario::start().await;
    let own_store = register_store(&shop.buyer, "Loja", CPF)
        .await
        .expect_success();
    decide_store(&shop.app, &shop.reviewer, &own_store["store"], "reject")
        .await
        .expect_success();

    let request = json!({ "name": "Loja 2", "taxId": CPF, "category": "home", "logoRef": own_store["logoRef"] });
    let resubmitted = shop
        .buyer
        .client
        .put("/me/store", request)
        .await
        .expect_success();

    assert_eq!(resubmitted["status"], "pending");
    assert_eq!(resubmitted["statusReason"], json!(null));
    assert_eq!(resubmitted["store"]["id"], own_store["store"]["id"]);
}

#[tokio::test]
async fn rejects_the_resubmission_of_a_suspended_store() {
    let shop = Scenario::start().await;
    shop.suspend_store().await;

    register_store(&shop.owner, "Loja", CNPJ)
        .await
        .assert_error(409, "store_not_editable");
}

#[tokio::test]
async fn limits_the_discount_to_50_percent() {
    let shop = Scenario::start().await;

    shop.set_discount(50).await.expect_success();
    shop.set_discount(51)
        .await
        .assert_invalid_field("discountPercent");
    shop.set_discount(-1)
        .await
        .assert_invalid_field("discountPercent");
}

#[tokio::test]
async fn has_no_own_store_before_registration() {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    ana.client
        .get("/me/store")
        .await
        .assert_error(404, "not_found");
}
