-- $1: transaction ids. $2: the viewer of each.
SELECT
    id,
    type AS "transaction_type: TransactionType",
    status AS "status: TransactionStatus",
    CASE WHEN from_user_id = viewer_id THEN 'outgoing' ELSE 'incoming' END
        AS "direction!: TransactionDirection",
    amount_cents,
    note,
    (
        SELECT to_user_summary(users) FROM users
        WHERE users.id = coalesce(nullif(from_user_id, viewer_id), nullif(to_user_id, viewer_id))
          AND transactions.type <> 'purchase'
    ) AS "counterparty: UserSummary",
    find_payment_method_summary(payment_method_id) AS "payment_method: PaymentMethodSummary",
    conversation_id,
    split_bill_id,
    (
        SELECT ROW(orders.id, number, name, '/media/' || logo_ref, discount_cents)::transaction_order
        FROM orders
        JOIN stores ON stores.id = store_id
        WHERE orders.id = transactions.order_id
    ) AS "order: TransactionOrder",
    created_at,
    finished_at
FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY request (transaction_id, viewer_id, index)
-- The LIMIT keeps this a primary key lookup per id.
CROSS JOIN LATERAL (SELECT * FROM transactions WHERE id = transaction_id LIMIT 1) transactions
WHERE (from_user_id = viewer_id AND type <> 'sale')
   OR (to_user_id = viewer_id AND type <> 'purchase')
ORDER BY index
