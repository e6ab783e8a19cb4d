use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{NewPaymentMethod, PaymentMethod, PaymentMethodType};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Returns the default first. Removing it makes the previous default, or else the oldest, the next.
pub(super) async fn list_methods(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<PaymentMethod>> {
    sqlx::query_as!(
        PaymentMethod,
        r#"SELECT id, type AS "type: PaymentMethodType", label, last4,
               row_number() OVER (ORDER BY made_default_at DESC NULLS LAST, created_at) = 1
                   AS "is_default!"
           FROM payment_methods
           WHERE user_id = $1 AND removed_at IS NULL
           ORDER BY "is_default!" DESC, created_at"#,
        user_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns the id of the new method, or of the user's existing one with this `provider_ref`.
pub(super) async fn insert_method(
    connection: &mut PgConnection,
    user_id: Uuid,
    method: &NewPaymentMethod,
    provider_ref: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO payment_methods (id, user_id, type, label, last4, provider_ref, created_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)
         ON CONFLICT (user_id, provider_ref) WHERE removed_at IS NULL
         DO UPDATE SET label = excluded.label, last4 = excluded.last4
         RETURNING id",
        user_id,
        method.method_type as PaymentMethodType,
        method.label,
        method.last4,
        provider_ref,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Refuses a method that is not the user's, was removed, or is not of `required_type`.
pub async fn require_payment_method(
    connection: &mut PgConnection,
    user_id: Uuid,
    method_id: Uuid,
    required_type: Option<PaymentMethodType>,
) -> ApiResult<()> {
    let is_usable = list_methods(connection, user_id)
        .await?
        .iter()
        .any(|method| {
            method.id == method_id && required_type.is_none_or(|required| required == method.r#type)
        });

    if !is_usable {
        let message = "paymentMethodId is not one of the caller's methods of a suitable type";
        return Err(ApiError::new(ErrorCode::PaymentMethodUnavailable, message));
    }

    Ok(())
}
