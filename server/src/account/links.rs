use axum::extract::State;
use clap::Args;
use serde::Serialize;
use url::Url;
use utoipa::ToSchema;

use crate::config::parse_http_url;
use crate::extract::Json;
use crate::state::AppState;

// The operator's pages, which the app links to.
#[derive(Args, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServiceLinks {
    /// Page with the terms of use.
    #[arg(long, env, value_parser = parse_http_url)]
    #[schema(value_type = String)]
    pub terms_url: Url,

    /// Page with the privacy policy.
    #[arg(long, env, value_parser = parse_http_url)]
    #[schema(value_type = String)]
    pub privacy_policy_url: Url,

    /// Page on which users contact support.
    #[arg(long, env, value_parser = parse_http_url)]
    #[schema(value_type = String)]
    pub support_url: Url,
}

/// Returns the addresses of the terms, the privacy policy and support.
#[utoipa::path(get, path = "/links", tag = "account", security(()),
    responses((status = 200, body = ServiceLinks)))]
pub async fn get_service_links(State(state): State<AppState>) -> Json<ServiceLinks> {
    Json(state.config.links.clone())
}
