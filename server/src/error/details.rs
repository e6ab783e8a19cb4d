use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::conversations::DevicePublicKeys;
use crate::devices::Device;

/// Data that accompanies an error. Each property is present only with the codes that it names.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorDetails {
    /// `invalid_field`: the name of the rejected request property.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<&'static str>,

    /// `rate_limited`, `too_many_attempts`, `resubmission_too_soon`: the delay before another
    /// attempt can succeed.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub retry_after_seconds: Option<u64>,

    /// `device_limit_reached`: the devices, one of which must be removed.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub devices: Option<Vec<Device>>,

    /// `media_unavailable`: the files that must be uploaded again.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub media_refs: Option<Vec<Uuid>>,

    /// `device_mismatch`: the members' devices for which the message has no key.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub missing_devices: Option<Vec<DevicePublicKeys>>,

    /// `device_mismatch`: the devices that must not be given a key.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub extra_device_ids: Option<Vec<Uuid>>,

    /// `insufficient_funds`, `balance_remaining`: the balance. `daily_limit_exceeded`: what is
    /// left of today's limit.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub available_cents: Option<i64>,

    /// `split_shares_mismatch`: the total minus the sum of the shares.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub difference_cents: Option<i64>,

    /// `out_of_stock`: the products that cannot be bought in the requested quantity.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub product_ids: Option<Vec<Uuid>>,

    /// `total_changed`: the current total.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub total_cents: Option<i64>,
}
