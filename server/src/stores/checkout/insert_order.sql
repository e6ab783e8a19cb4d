-- Inserts an order, and takes its items from the stock. $10 and $11: product ids and quantities.
WITH new_order AS (
    INSERT INTO orders (
        id, store_id, buyer_id, status, subtotal_cents, discount_percent, discount_cents,
        total_cents, delivery_address, created_at
    )
    VALUES ($1, $2, $3, 'placed', $4, $5, $6, $7, $8, $9)
),

taken AS (
    UPDATE products
    SET stock = stock - quantity
    FROM unnest($10::uuid[], $11::integer[]) WITH ORDINALITY item (product_id, quantity, position)
    WHERE id = product_id
    RETURNING product_id, position, title, quantity, price_cents
)

INSERT INTO order_items (order_id, product_id, position, title, quantity, unit_price_cents)
SELECT $1, product_id, position, title, quantity, price_cents
FROM taken
