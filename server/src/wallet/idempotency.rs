//! Recognizes a repeated money request by its client-generated key.

use std::collections::HashMap;

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// A request's key, and a digest of what it asks for. Serialized as columns of `transactions`.
#[derive(Clone, Serialize)]
pub struct IdempotentRequest {
    #[serde(skip)]
    pub user_id: Uuid,
    pub idempotency_key: Uuid,
    pub request_hash: String,
}

impl IdempotentRequest {
    /// `fields` must include something that identifies the route.
    pub fn new(
        user_id: Uuid,
        idempotency_key: Uuid,
        fields: &impl Serialize,
    ) -> anyhow::Result<Self> {
        let digest = Sha256::digest(serde_json::to_vec(fields)?);

        Ok(Self {
            user_id,
            idempotency_key,
            request_hash: STANDARD.encode(digest),
        })
    }

    /// Returns the id of the Transaction that an earlier copy of this request created. The caller
    /// holds the user's wallet lock.
    pub async fn find_transaction_id(
        &self,
        connection: &mut PgConnection,
    ) -> ApiResult<Option<Uuid>> {
        UsedKeys::load(connection, &[self])
            .await?
            .find_transaction_id(self)
    }

    pub(super) fn require_same_hash(&self, stored_hash: &str) -> ApiResult<()> {
        if stored_hash != self.request_hash {
            let message = "the idempotency key was used for a request with other fields";
            return Err(ApiError::new(ErrorCode::IdempotencyConflict, message));
        }

        Ok(())
    }
}

/// The Transaction id and request hash of each `(user id, idempotency key)`.
pub(super) struct UsedKeys(HashMap<(Uuid, Uuid), (Uuid, String)>);

impl UsedKeys {
    pub async fn load(
        connection: &mut PgConnection,
        requests: &[&IdempotentRequest],
    ) -> sqlx::Result<Self> {
        let (user_ids, keys): (Vec<Uuid>, Vec<Uuid>) = requests
            .iter()
            .map(|request| (request.user_id, request.idempotency_key))
            .unzip();

        let rows = sqlx::query!(
            r#"SELECT user_id AS "user_id!", key AS "key!", id, request_hash AS "request_hash!"
               FROM unnest($1::uuid[], $2::uuid[]) request (user_id, key)
               CROSS JOIN LATERAL (
                   SELECT id, request_hash FROM transactions
                   WHERE coalesce(from_user_id, to_user_id) = user_id AND idempotency_key = key
                   LIMIT 1
               ) previous"#,
            &user_ids,
            &keys,
        )
        .fetch_all(connection)
        .await?;

        let used_keys = rows
            .into_iter()
            .map(|row| ((row.user_id, row.key), (row.id, row.request_hash)));

        Ok(Self(used_keys.collect()))
    }

    pub fn find_transaction_id(&self, request: &IdempotentRequest) -> ApiResult<Option<Uuid>> {
        let Some((transaction_id, hash)) = self.0.get(&(request.user_id, request.idempotency_key))
        else {
            return Ok(None);
        };
        request.require_same_hash(hash)?;

        Ok(Some(*transaction_id))
    }

    pub fn insert_key(&mut self, request: &IdempotentRequest, transaction_id: Uuid) {
        self.0.insert(
            (request.user_id, request.idempotency_key),
            (transaction_id, request.request_hash.clone()),
        );
    }
}
