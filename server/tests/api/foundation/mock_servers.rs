//! Local servers that stand in for the providers' endpoints.

use std::net::Ipv4Addr;

use axum::http::{HeaderMap, StatusCode};
use axum::routing::post;
use axum::{Json, Router};
use serde_json::Value;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpListener;
use tokio::sync::mpsc::{UnboundedReceiver, unbounded_channel};
use tokio::task::JoinHandle;
use url::Url;

use crate::support::WAIT_TIMEOUT;

pub struct RecordedRequest {
    pub authorization: String,
    pub body: Value,
}

/// Records each POST and answers it with one status.
pub struct MockHttpServer {
    pub url: Url,
    requests: UnboundedReceiver<RecordedRequest>,
}

impl MockHttpServer {
    pub async fn start(status: StatusCode) -> Self {
        Self::start_with_body(status, Value::Null).await
    }

    pub async fn start_with_body(status: StatusCode, response_body: Value) -> Self {
        let (sender, requests) = unbounded_channel();
        let record_request = async move |headers: HeaderMap, Json(body): Json<Value>| {
            let authorization = headers["authorization"].to_str().unwrap().to_owned();
            sender
                .send(RecordedRequest {
                    authorization,
                    body,
                })
                .unwrap();
            (status, Json(response_body))
        };

        let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).await.unwrap();
        let url = format!("http://{}/send", listener.local_addr().unwrap())
            .parse()
            .unwrap();
        tokio::spawn(
            axum::serve(listener, Router::new().route("/send", post(record_request))).into_future(),
        );

        Self { url, requests }
    }

    pub async fn wait_for_request(&mut self) -> RecordedRequest {
        tokio::time::timeout(WAIT_TIMEOUT, self.requests.recv())
            .await
            .unwrap()
            .unwrap()
    }
}

/// Accepts one email. Returns the server's URL, and a task that yields the lines it received.
pub async fn start_smtp_server() -> (String, JoinHandle<Vec<String>>) {
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, 0)).await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());

    (url, tokio::spawn(receive_email(listener)))
}

async fn receive_email(listener: TcpListener) -> Vec<String> {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript = Vec::new();
    let mut is_reading_data = false;
    writer.write_all(b"220 ready\r\n").await.unwrap();

    while let Some(line) = lines.next_line().await.unwrap() {
        let reply = match line.as_str() {
            "." => break,
            _ if is_reading_data => "",
            "DATA" => "354 continue\r\n",
            _ => "250 OK\r\n",
        };
        writer.write_all(reply.as_bytes()).await.unwrap();
        is_reading_data |= line == "DATA";
        transcript.push(line);
    }
    writer.write_all(b"250 queued\r\n").await.unwrap();

    transcript
}
