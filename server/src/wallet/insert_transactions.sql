-- $1: a JSON array of partial `transactions` rows. $2: the time. $3: the first reconciliation.
INSERT INTO transactions (
    id, type, amount_cents, source, destination, from_user_id, to_user_id, payment_method_id,
    conversation_id, split_bill_id, order_id, note, idempotency_key, request_hash, created_at,
    status, finished_at, reconcile_at
)
SELECT
    id, type, amount_cents, source, destination, from_user_id, to_user_id, payment_method_id,
    conversation_id, split_bill_id, order_id, note, idempotency_key, request_hash, $2,
    CASE WHEN payment_method_id IS NULL THEN 'completed' ELSE 'pending' END::transaction_status,
    CASE WHEN payment_method_id IS NULL THEN $2::timestamptz END,
    CASE WHEN payment_method_id IS NOT NULL THEN $3::timestamptz END
FROM jsonb_populate_recordset(NULL::transactions, $1)
RETURNING id
