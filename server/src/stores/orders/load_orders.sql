SELECT
    orders.id,
    number,
    orders.status AS "status: OrderStatus",
    ROW(store.id, store.name, '/media/' || store.logo_ref, store.owner_id)::order_store
        AS "store!: OrderStore",
    to_user_summary(buyer) AS "buyer!: UserSummary",
    ARRAY(
        SELECT ROW(
            product_id,
            item.title,
            (
                SELECT '/media/' || photo_refs[1] || '/thumbnail'
                FROM products
                JOIN visible_stores ON visible_stores.id = products.store_id
                WHERE products.id = product_id
            ),
            quantity,
            unit_price_cents
        )::order_item
        FROM order_items item
        WHERE order_id = orders.id
        ORDER BY position
    ) AS "items!: Vec<OrderItem>",
    subtotal_cents,
    orders.discount_percent,
    discount_cents,
    total_cents,
    purchase.payment_method_id IS NOT NULL AS "is_paid_by_card!",
    delivery_address AS "delivery_address: DeliveryAddress",
    orders.created_at,
    paid_at,
    shipped_at,
    delivered_at,
    cancelled_at,
    refunded_at,
    released_at,
    cancellation_reason AS "cancellation_reason: CancellationReason",
    (
        SELECT status FROM transactions
        WHERE order_id = orders.id AND type = 'refund' AND status <> 'failed'
    ) AS "refund_status: TransactionStatus",
    EXISTS (
        SELECT FROM transactions
        WHERE order_id = orders.id AND type = 'refund' AND status <> 'failed'
          AND payment_method_id IS NULL
    ) AS "is_refunded_to_wallet!",
    (
        SELECT ROW(status, reason, owner_response, reviewer_reason, created_at)::refund_request
        FROM refund_requests
        WHERE order_id = orders.id
    ) AS "refund_request: RefundRequest",
    purchase.id AS purchase_id,
    find_payment_method_summary(purchase.payment_method_id) AS "card: PaymentMethodSummary"
FROM orders
JOIN stores store ON store.id = orders.store_id
JOIN users buyer ON buyer.id = orders.buyer_id
JOIN transactions purchase ON purchase.order_id = orders.id AND purchase.type = 'purchase'
WHERE orders.id = ANY ($1)
ORDER BY array_position($1, orders.id)
