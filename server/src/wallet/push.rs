//! Wallet notifications. They pass through third parties, so they name no amount.

use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::WalletChanged;
use super::transactions::{TransactionStatus, TransactionType};
use crate::jobs::Job;
use crate::locale::Locale;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

/// Announces a top-up or withdrawal that finished after its request, or a released sale.
#[derive(Serialize, Deserialize)]
pub struct TransactionPushJob {
    pub transaction_id: Uuid,
}

impl Job for TransactionPushJob {
    const KIND: &str = "transaction_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let transaction = sqlx::query!(
            r#"SELECT type AS "kind: TransactionType", status AS "status: TransactionStatus",
                   coalesce(to_user_id, from_user_id) AS "user_id!"
               FROM transactions
               WHERE id = $1"#,
            self.transaction_id,
        )
        .fetch_one(&state.db)
        .await?;

        let (english, portuguese) = match (transaction.kind, transaction.status) {
            (TransactionType::Topup, TransactionStatus::Completed) => {
                ("Your money has been added", "Seu dinheiro foi adicionado")
            }
            (TransactionType::Topup, TransactionStatus::Failed) => (
                "We couldn't add your money. Nothing was charged.",
                "Não conseguimos adicionar seu dinheiro. Nada foi cobrado.",
            ),
            (TransactionType::Withdrawal, TransactionStatus::Completed) => {
                ("Your withdrawal is complete", "Seu saque foi concluído")
            }
            (TransactionType::Withdrawal, TransactionStatus::Failed) => (
                "Your withdrawal didn't go through. The money is back in your balance.",
                "Seu saque não foi concluído. O dinheiro voltou para o seu saldo.",
            ),
            (TransactionType::Sale, _) => (
                "The money from a sale is in your balance",
                "O dinheiro de uma venda já está no seu saldo",
            ),
            other => anyhow::bail!("no notification exists for {other:?}"),
        };

        push_to_users(&state, &[transaction.user_id], |locale| PushNotification {
            title: get_title(locale),
            body: locale.choose_text(english, portuguese).to_owned(),
            data: json!({ "type": "transaction", "transactionId": self.transaction_id }),
        })
        .await
    }
}

/// Tells a user, once a month, that their receiving limit refused a payment.
pub(super) async fn prompt_verification(state: AppState, user_id: Uuid) -> anyhow::Result<()> {
    let update = sqlx::query!(
        "UPDATE wallets SET receiving_refused_month = get_local_month($2)
         WHERE user_id = $1 AND receiving_refused_month IS DISTINCT FROM get_local_month($2)",
        user_id,
        state.now(),
    )
    .execute(&state.db)
    .await?;
    if update.rows_affected() == 0 {
        return Ok(());
    }

    state.realtime.emit_to_users(&[user_id], &WalletChanged {});

    let english =
        "A payment to you was over your monthly limit. Verify your identity to remove the limit.";
    let portuguese = "Um pagamento para você passou do seu limite mensal. Verifique sua identidade para tirar o limite.";
    push_to_users(&state, &[user_id], |locale| PushNotification {
        title: get_title(locale),
        body: locale.choose_text(english, portuguese).to_owned(),
        data: json!({ "type": "receiving_limit" }),
    })
    .await
}

fn get_title(locale: Locale) -> String {
    locale.choose_text("Wallet", "Carteira").to_owned()
}
