//! Runs the waiting transfers in one database transaction, with a fixed number of statements.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::batcher::BatchRequest;
use crate::conversations::get_or_create_direct_conversations;
use crate::error::ApiResult;
use crate::friends::require_not_blocked;
use crate::messages::{
    MessageReference, NewEntry, ServerEntry, StoredEntry, insert_server_entries,
};
use crate::state::AppState;
use crate::wallet::WalletChanged;
use crate::wallet::activity::{Transaction, load_transactions};
use crate::wallet::idempotency::{IdempotentRequest, UsedKeys};
use crate::wallet::ledger::LedgerAccount;
use crate::wallet::locked_wallets::LockedWallets;
use crate::wallet::transactions::{NewTransaction, TransactionType, insert_transactions};

pub struct PendingTransfer {
    pub request: IdempotentRequest,
    pub payer_id: Uuid,
    pub recipient_id: Uuid,
    pub amount_cents: i64,
    pub note: Option<String>,
}

impl BatchRequest for PendingTransfer {
    type Response = ApiResult<Transaction>;

    fn get_lane_key(&self) -> Uuid {
        self.payer_id
    }

    async fn run_batch(
        state: &AppState,
        transfers: &[Self],
    ) -> anyhow::Result<Vec<Self::Response>> {
        let now = state.now();
        let mut connection = state.transfer_batcher.db.begin().await?;
        let mut batch = TransferBatch::prepare(&mut connection, transfers, now).await?;

        let mut results = Vec::new();
        for transfer in transfers {
            results.push(batch.add_transfer(state, &mut connection, transfer).await);
        }

        let cards = batch.store_accepted(&mut connection, now).await?;
        let responses = load_responses(&mut connection, transfers, results).await?;
        connection.commit().await?;

        for card in cards {
            card.emit(state);
            state
                .realtime
                .emit_to_users(&card.recipient_ids, &WalletChanged {});
        }

        Ok(responses)
    }
}

struct TransferBatch {
    wallets: LockedWallets,
    used_keys: UsedKeys,
    /// The payers with a recipient who is inactive, or with whom they have a block.
    restricted_payer_ids: Vec<Uuid>,
    accepted: Vec<NewTransaction>,
    /// The payer and recipient of each accepted transfer.
    accepted_pairs: Vec<(Uuid, Uuid)>,
}

impl TransferBatch {
    /// Locks the wallets and reads everything that the checks need.
    async fn prepare(
        connection: &mut PgConnection,
        transfers: &[PendingTransfer],
        now: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        let (payer_ids, recipient_ids): (Vec<Uuid>, Vec<Uuid>) = transfers
            .iter()
            .map(|transfer| (transfer.payer_id, transfer.recipient_id))
            .unzip();
        let restricted_payer_ids = sqlx::query_scalar!(
            r#"SELECT payer_id AS "payer_id!"
               FROM unnest($1::uuid[], $2::uuid[]) pair (payer_id, recipient_id)
               WHERE is_blocked_between(payer_id, recipient_id)
                   OR NOT (SELECT is_active FROM users WHERE id = recipient_id)"#,
            &payer_ids,
            &recipient_ids,
        )
        .fetch_all(&mut *connection)
        .await?;

        let user_ids = [payer_ids, recipient_ids].concat();
        let wallets = LockedWallets::acquire(connection, &user_ids, now).await?;
        let requests: Vec<_> = transfers.iter().map(|transfer| &transfer.request).collect();

        Ok(Self {
            wallets,
            used_keys: UsedKeys::load(connection, &requests).await?,
            restricted_payer_ids,
            accepted: Vec::new(),
            accepted_pairs: Vec::new(),
        })
    }

    /// Returns the id of the new Transaction, or of the one that this request created before.
    async fn add_transfer(
        &mut self,
        state: &AppState,
        connection: &mut PgConnection,
        transfer: &PendingTransfer,
    ) -> ApiResult<Uuid> {
        if let Some(transaction_id) = self.used_keys.find_transaction_id(&transfer.request)? {
            return Ok(transaction_id);
        }
        if self.restricted_payer_ids.contains(&transfer.payer_id) {
            require_not_blocked(connection, transfer.payer_id, &[transfer.recipient_id]).await?;
        }

        let transaction = NewTransaction {
            note: transfer.note.clone(),
            request: Some(transfer.request.clone()),
            ..NewTransaction::new(
                TransactionType::Transfer,
                transfer.amount_cents,
                LedgerAccount::Wallet(transfer.payer_id),
                LedgerAccount::Wallet(transfer.recipient_id),
            )
        };
        self.wallets
            .authorize_payment(state, transfer.payer_id, &transaction)?;

        let transaction_id = transaction.id;
        self.used_keys.insert_key(&transfer.request, transaction_id);
        self.accepted.push(transaction);
        self.accepted_pairs
            .push((transfer.payer_id, transfer.recipient_id));

        Ok(transaction_id)
    }

    /// Writes the accepted transfers, and returns their payment cards.
    async fn store_accepted(
        mut self,
        connection: &mut PgConnection,
        now: DateTime<Utc>,
    ) -> anyhow::Result<Vec<StoredEntry>> {
        if self.accepted.is_empty() {
            return Ok(Vec::new());
        }

        let conversation_ids =
            get_or_create_direct_conversations(connection, &self.accepted_pairs, now).await?;

        let mut cards = Vec::new();
        for (index, transaction) in self.accepted.iter_mut().enumerate() {
            let (payer_id, _) = self.accepted_pairs[index];
            transaction.conversation_id = Some(conversation_ids[index]);
            cards.push(NewEntry {
                conversation_id: conversation_ids[index],
                sender_id: payer_id,
                entry: ServerEntry::Reference(MessageReference::Payment { id: transaction.id }),
            });
        }

        insert_transactions(connection, &self.accepted, now).await?;

        insert_server_entries(connection, cards, now).await
    }
}

/// Replaces each Transaction id in `results` with the Transaction as its payer sees it.
async fn load_responses(
    connection: &mut PgConnection,
    transfers: &[PendingTransfer],
    results: Vec<ApiResult<Uuid>>,
) -> anyhow::Result<Vec<ApiResult<Transaction>>> {
    let (ids, payer_ids): (Vec<Uuid>, Vec<Uuid>) = results
        .iter()
        .zip(transfers)
        .filter_map(|(result, transfer)| Some((*result.as_ref().ok()?, transfer.payer_id)))
        .unzip();
    let mut transactions = load_transactions(connection, &ids, &payer_ids)
        .await?
        .into_iter();

    results
        .into_iter()
        .map(|result| match result {
            Ok(_) => transactions
                .next()
                .map(Ok)
                .context("a transfer has no transactions row"),
            Err(refusal) => Ok(Err(refusal)),
        })
        .collect()
}
