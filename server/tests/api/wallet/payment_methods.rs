use ciranda_dev::gateway::DECLINED_CARD_NUMBER;
use serde_json::{Value, json};

use crate::support::money::*;
use crate::support::*;

const ELO_NUMBER: &str = "4011780000000006";

async fn start_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;

    (app, ana)
}

async fn list_methods(user: &TestUser) -> Value {
    user.client
        .get("/wallet/payment-methods")
        .await
        .expect_success()
}

fn replace_field(mut request: Value, field: &str, value: Value) -> Value {
    request[field] = value;
    request
}

#[tokio::test]
async fn labels_a_card_with_its_brand() {
    let (_app, ana) = start_with_user().await;

    for (number, expected_brand) in [
        ("4242 4242 4242 4242", "Visa"),
        (ELO_NUMBER, "Elo"),
        ("5555-5555-5555-4444", "Mastercard"),
        ("2223003122003222", "Mastercard"),
        ("6062826786276634", "Hipercard"),
    ] {
        let card = ana.add_payment_method(create_card_request(number)).await;

        assert_eq!(card.expect_success()["label"], expected_brand);
    }
}

#[tokio::test]
async fn names_the_invalid_field_of_a_card() {
    let (_app, ana) = start_with_user().await;

    for (field, value) in [
        ("number", json!("4242424242424241")),
        ("number", json!("42424242424242")),
        ("number", json!("0000000000000000")),
        ("number", json!("４２４２424242424242")),
        ("expiryMonth", json!(13)),
        ("expiryYear", json!(2099)),
        ("securityCode", json!("1234")),
        ("holderName", json!(" ")),
    ] {
        let request = replace_field(create_card_request(VISA_NUMBER), field, value);

        ana.add_payment_method(request)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn accepts_a_card_until_the_end_of_its_expiry_month() {
    let (app, ana) = start_with_user().await;
    let mut request = create_card_request(VISA_NUMBER);
    request["expiryMonth"] = json!(1);
    request["expiryYear"] = json!(30);

    ana.add_payment_method(request.clone())
        .await
        .expect_success();

    app.clock.advance(chrono::TimeDelta::days(17));
    ana.add_payment_method(request)
        .await
        .assert_invalid_field("expiryMonth");
}

#[tokio::test]
async fn reports_a_card_that_the_gateway_declines() {
    let (_app, ana) = start_with_user().await;

    let response = ana
        .add_payment_method(create_card_request(DECLINED_CARD_NUMBER))
        .await;

    response.assert_error(422, "payment_method_declined");
}

#[tokio::test]
async fn stores_no_card_or_account_number() {
    let (app, ana) = start_with_user().await;
    ana.add_card(VISA_NUMBER).await;
    ana.add_bank_account().await;

    let rows: String =
        sqlx::query_scalar("SELECT json_agg(payment_methods)::text FROM payment_methods")
            .fetch_one(&app.state.db)
            .await
            .unwrap();

    assert!(
        !rows.contains(VISA_NUMBER) && !rows.contains("0045678"),
        "{rows}"
    );
}

#[tokio::test]
async fn accepts_a_bank_account_with_the_check_digit_x() {
    let (_app, ana) = start_with_user().await;
    let request = replace_field(
        create_bank_account_request(),
        "accountCheckDigit",
        json!(" x"),
    );

    let account = ana.add_payment_method(request).await.expect_success();

    assert_eq!(account["label"], "Banco do Brasil");
    assert_eq!(account["last4"], "678X");
}

#[tokio::test]
async fn treats_the_spellings_of_a_branch_as_one_account() {
    let (_app, ana) = start_with_user().await;

    for branch in ["0123-X", "123-x", " 0123x "] {
        let request = replace_field(create_bank_account_request(), "branch", json!(branch));
        ana.add_payment_method(request).await.expect_success();
    }

    assert_eq!(pluck(&list_methods(&ana).await, "/last4"), ["678X"]);
}

#[tokio::test]
async fn names_the_invalid_field_of_a_bank_account() {
    let (_app, ana) = start_with_user().await;

    for (field, value) in [
        ("bankCode", "1234"),
        ("branch", "123456"),
        ("branch", "123é"),
        ("accountNumber", "12a"),
        ("accountCheckDigit", "Y"),
    ] {
        let request = replace_field(create_bank_account_request(), field, json!(value));

        ana.add_payment_method(request)
            .await
            .assert_invalid_field(field);
    }
}

#[tokio::test]
async fn lists_the_chosen_default_first() {
    let (_app, ana) = start_with_user().await;
    ana.add_card(VISA_NUMBER).await;
    let elo_id = ana.add_card(ELO_NUMBER).await;

    let path = format!("/wallet/payment-methods/{elo_id}/default");
    let methods = ana.client.put(&path, json!({})).await.expect_success();

    assert_eq!(pluck(&methods, "/label"), ["Elo", "Visa"]);
    assert_eq!(pluck(&methods, "/isDefault"), [true, false]);
}

#[tokio::test]
async fn makes_another_method_the_default_after_a_removal() {
    let (_app, ana) = start_with_user().await;
    let visa_id = ana.add_card(VISA_NUMBER).await;
    ana.add_card(ELO_NUMBER).await;

    let methods = ana.remove_payment_method(&visa_id).await.expect_success();

    assert_eq!(pluck(&methods, "/label"), ["Elo"]);
    assert_eq!(methods[0]["isDefault"], true);
}

#[tokio::test]
async fn hides_the_methods_of_another_user() {
    let (app, ana) = start_with_user().await;
    let card_id = ana.add_card(VISA_NUMBER).await;
    let bruno = app.create_test_user("bruno").await;

    bruno
        .remove_payment_method(&card_id)
        .await
        .assert_error(404, "not_found");
    assert_eq!(list_methods(&bruno).await, json!([]));
}

#[tokio::test]
async fn rejects_an_eleventh_method() {
    let (_app, ana) = start_with_user().await;
    for index in 0..10 {
        let request = replace_field(
            create_bank_account_request(),
            "accountNumber",
            json!(index.to_string()),
        );
        ana.add_payment_method(request).await.expect_success();
    }

    let response = ana
        .add_payment_method(create_card_request(VISA_NUMBER))
        .await;

    response.assert_error(409, "payment_method_limit_reached");
}
