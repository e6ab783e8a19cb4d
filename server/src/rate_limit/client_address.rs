use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use super::RateLimitKey;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// An IPv6 subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// Extracts the caller's IP address, for the rate limits of routes that need no session.
#[derive(Clone, Copy)]
pub struct ClientAddress(IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the request has no ConnectInfo")?;
        let forwarded = find_forwarded_address(&parts.headers, state.config.trusted_proxy_count);

        Ok(Self(forwarded.unwrap_or(peer.ip())))
    }
}

impl From<ClientAddress> for RateLimitKey {
    fn from(ClientAddress(address): ClientAddress) -> Self {
        match address.to_canonical() {
            IpAddr::V6(address) => Self::Address((address & IPV6_NETWORK_MASK).into()),
            address => Self::Address(address),
        }
    }
}

/// Each trusted proxy appends one entry. Earlier entries come from the client and are ignored.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;

    str::from_utf8(entry).ok()?.trim().parse().ok()
}
