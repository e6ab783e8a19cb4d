-- $1: the store. $2: its owner. $3: the time.
SELECT
    coalesce(sum(total_cents) FILTER (WHERE paid_at IS NOT NULL), 0)::bigint AS "held_cents!",
    count(*) FILTER (WHERE orders.status = 'paid') AS "orders_to_ship_count!",
    count(*) FILTER (WHERE request.status = 'requested') AS "refund_request_count!",
    (
        SELECT coalesce(sum(amount_cents), 0)::bigint
        FROM transactions
        WHERE to_user_id = $2 AND type = 'sale'
          AND get_local_month(created_at) = get_local_month($3)
          -- Bounds the index scan.
          AND created_at > $3 - interval '32 days'
    ) AS "paid_this_month_cents!"
FROM orders
LEFT JOIN refund_requests request ON request.order_id = orders.id
WHERE store_id = $1 AND is_unsettled
