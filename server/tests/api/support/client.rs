use std::net::SocketAddr;

use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;

/// An HTTP client for one server, with or without a session.
#[derive(Clone)]
pub struct TestClient {
    http: Client,
    address: SocketAddr,
    token: Option<String>,
}

impl TestClient {
    pub fn new(address: SocketAddr) -> Self {
        // Loading the system's root certificates would slow every test.
        let http = Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();

        Self {
            http,
            address,
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    /// For a request that the other methods cannot express; see [`TestResponse::from_request`].
    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("http://{}{path}", self.address));

        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::from_request(self.request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::from_request(self.request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::from_request(self.request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::from_request(self.request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::from_request(self.request(Method::DELETE, path)).await
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// Null if the body is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn from_request(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = response.bytes().await.unwrap();
        let body = serde_json::from_slice(&bytes).unwrap_or_default();

        Self {
            status,
            headers,
            bytes,
            body,
        }
    }

    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "status {}: {}",
            self.status,
            self.body
        );

        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.body["code"].as_str());

        assert_eq!(
            actual,
            (expected_status, Some(expected_code)),
            "{}",
            self.body
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_error(422, "invalid_field");
        assert_eq!(self.body["details"]["field"], expected_field);
    }
}
