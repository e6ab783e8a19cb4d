use axum::http::StatusCode;
use ciranda_server::providers::*;
use serde_json::{Value, json};
use uuid::Uuid;

use super::mock_servers::MockHttpServer;

const ID: Uuid = Uuid::max();

async fn start_gateway(status: StatusCode, body: Value) -> (MockHttpServer, HttpPaymentGateway) {
    let server = MockHttpServer::start_with_body(status, body).await;
    let endpoint = HttpEndpoint::new(server.url.clone(), "secret".to_owned()).unwrap();

    (server, HttpPaymentGateway(endpoint))
}

fn create_operation() -> GatewayOperation {
    GatewayOperation {
        operation_id: ID,
        provider_ref: "pm_1".to_owned(),
        amount_cents: 4_100,
    }
}

#[tokio::test]
async fn tokenizes_a_card() {
    let response = json!({ "status": "approved", "providerRef": "pm_1" });
    let (mut server, gateway) = start_gateway(StatusCode::OK, response).await;
    let card = PaymentInstrument::Card {
        number: "4242424242424242".to_owned(),
        holder_name: "Ana".to_owned(),
        expiry_month: 1,
        expiry_year: 2035,
        security_code: "123".to_owned(),
    };

    let outcome = gateway.tokenize_payment_method(ID, &card).await.unwrap();

    let expected_body = json!({
        "action": "tokenize_payment_method",
        "customerId": ID,
        "instrument": {
            "type": "card",
            "number": "4242424242424242",
            "holderName": "Ana",
            "expiryMonth": 1,
            "expiryYear": 2035,
            "securityCode": "123",
        },
    });
    assert_eq!(
        outcome,
        TokenizationOutcome::Approved {
            provider_ref: "pm_1".to_owned()
        }
    );
    assert_eq!(server.wait_for_request().await.body, expected_body);
}

#[tokio::test]
async fn posts_a_charge_with_its_operation_id() {
    let (mut server, gateway) =
        start_gateway(StatusCode::OK, json!({ "status": "declined" })).await;

    let status = gateway.create_charge(&create_operation()).await.unwrap();

    let expected_body = json!({ "action": "create_charge", "operationId": ID, "providerRef": "pm_1", "amountCents": 4_100 });
    assert_eq!(status, OperationStatus::Declined);
    assert_eq!(server.wait_for_request().await.body, expected_body);
}

#[tokio::test]
async fn posts_a_refund_with_the_id_of_its_charge() {
    let (mut server, gateway) =
        start_gateway(StatusCode::OK, json!({ "status": "approved" })).await;

    gateway
        .create_refund(&create_operation(), Uuid::nil())
        .await
        .unwrap();

    let body = server.wait_for_request().await.body;
    assert_eq!(body["action"], "create_refund");
    assert_eq!(body["operationId"], json!(ID));
    assert_eq!(body["chargeId"], json!(Uuid::nil()));
}

#[tokio::test]
async fn reads_the_status_of_an_unknown_operation() {
    let (_server, gateway) = start_gateway(StatusCode::OK, json!({ "status": "not_found" })).await;

    assert_eq!(
        gateway.get_operation_status(ID).await.unwrap(),
        OperationStatus::NotFound
    );
}

#[tokio::test]
async fn takes_no_outcome_from_an_error_response() {
    let (_server, gateway) =
        start_gateway(StatusCode::BAD_GATEWAY, json!({ "status": "declined" })).await;

    let error = gateway
        .create_payout(&create_operation())
        .await
        .unwrap_err();

    assert_eq!(
        error.to_string(),
        "PAYMENT_GATEWAY_URL responded with 502 Bad Gateway"
    );
}
