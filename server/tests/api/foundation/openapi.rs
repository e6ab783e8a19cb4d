use std::collections::HashSet;

use ciranda_server::openapi::create_document;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

struct Operation {
    method: String,
    path: String,
    description: Value,
}

fn list_operations() -> Vec<Operation> {
    let document = json!(create_document());
    let mut operations = Vec::new();

    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, description) in item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase(),
                path: path.clone(),
                description: description.clone(),
            });
        }
    }

    operations
}

fn fill_path_parameters(path: &str) -> String {
    let id = Uuid::new_v4().to_string();
    let segments = path.split('/').map(|segment| {
        if segment.starts_with('{') {
            &id
        } else {
            segment
        }
    });

    segments.collect::<Vec<_>>().join("/")
}

#[test]
fn committed_document_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();

    assert!(
        committed == json!(create_document()),
        "run `npm run generate:api`"
    );
}

#[test]
fn operation_ids_are_unique() {
    let mut operation_ids = HashSet::new();

    for operation in list_operations() {
        let operation_id = operation.description["operationId"].to_string();

        assert!(
            operation_ids.insert(operation_id.clone()),
            "{operation_id} is repeated"
        );
    }
}

#[tokio::test]
async fn every_route_that_is_not_declared_public_requires_a_session() {
    let app = TestApp::start().await;

    for Operation {
        method,
        path,
        description,
    } in list_operations()
    {
        if description["security"] == json!([{}]) {
            continue;
        }

        let request = app
            .client
            .request(method.parse().unwrap(), &fill_path_parameters(&path));
        let response = TestResponse::from_request(request).await;

        assert_eq!(response.status, 401, "{method} {path}");
    }
}
