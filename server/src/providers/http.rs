use std::time::Duration;

use reqwest::redirect::Policy;
use reqwest::{Client, Response};
use serde::Serialize;
use url::Url;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// A provider's URL and the bearer token that authenticates the server to it.
pub struct HttpEndpoint {
    client: Client,
    url: Url,
    token: String,
}

impl HttpEndpoint {
    pub fn new(url: Url, token: String) -> reqwest::Result<Self> {
        let client = Client::builder()
            .timeout(REQUEST_TIMEOUT)
            .redirect(Policy::none())
            .build()?;

        Ok(Self { client, url, token })
    }

    /// Posts `body` as JSON. Errors omit the URL, which may hold a credential.
    pub(super) async fn post_json(&self, body: &impl Serialize) -> reqwest::Result<Response> {
        self.client
            .post(self.url.clone())
            .bearer_auth(&self.token)
            .json(body)
            .send()
            .await
            .map_err(reqwest::Error::without_url)
    }
}
