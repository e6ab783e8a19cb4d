ALTER TYPE media_purpose ADD VALUE 'store_logo';
ALTER TYPE media_purpose ADD VALUE 'product_photo';

CREATE TYPE store_status AS ENUM ('pending', 'approved', 'rejected', 'suspended');
CREATE TYPE store_category AS ENUM (
    'food', 'home', 'fashion', 'beauty', 'electronics', 'services', 'other'
);

CREATE TABLE stores (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL UNIQUE REFERENCES users,
    name text NOT NULL,
    -- A CPF or CNPJ, in upper case without a mask. Empty once the owner's account is deleted.
    tax_id text NOT NULL,
    category store_category NOT NULL,
    logo_ref uuid NOT NULL,
    discount_percent integer NOT NULL DEFAULT 0 CHECK (discount_percent BETWEEN 0 AND 50),
    status store_status NOT NULL DEFAULT 'pending',
    status_reason text,
    submitted_at timestamptz NOT NULL,

    -- Derived from the name and the active products by refresh_store_catalog, so that the
    -- directory reads no product.
    search_terms tsvector NOT NULL DEFAULT '',
    product_count bigint NOT NULL DEFAULT 0,
    cover_ref uuid
);

-- A rejected registration does not keep the tax ID from its rightful holder.
CREATE UNIQUE INDEX stores_tax_id_idx ON stores (tax_id) WHERE status <> 'rejected' AND tax_id <> '';
CREATE INDEX stores_status_idx ON stores (status, submitted_at, id);
-- Searches outnumber writes, and would have to scan a pending list.
CREATE INDEX stores_search_idx ON stores USING gin (search_terms) WITH (fastupdate = off);

-- The one definition of which stores a member may see, with their products and images.
CREATE VIEW visible_stores AS
SELECT * FROM stores
WHERE status = 'approved' AND (SELECT is_active FROM users WHERE users.id = owner_id);

CREATE TYPE store_summary AS (
    id uuid,
    name text,
    category store_category,
    tax_id text,
    logo_url text,
    cover_url text,
    discount_percent integer,
    product_count bigint,
    owner user_summary
);

CREATE TABLE products (
    id uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores,
    title text NOT NULL,
    description text NOT NULL,
    price_cents bigint NOT NULL CHECK (price_cents > 0),
    stock integer NOT NULL CHECK (stock >= 0),
    is_active boolean NOT NULL,
    is_service boolean NOT NULL,
    photo_refs uuid[] NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX products_store_idx ON products (store_id, created_at, id);

-- The words of a text, without case and accents. `%` and `_` are part of a word.
CREATE FUNCTION split_search_words(value text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_remove(regexp_split_to_array(fold_text(value), '[^[:alnum:]%_]+'), '');

-- Each word, and its first one, two and three characters. A short prefix is a term of its own,
-- because a prefix scan for it would merge thousands of index entries, and because the planner
-- estimates only whole terms well.
CREATE FUNCTION create_search_terms(value text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
    SELECT unnest(ARRAY[left(word, 1), left(word, 2), left(word, 3), word])
    FROM unnest(split_search_words(value)) word
));

-- Requires a word that starts with each word of `value`. NULL if it has no word.
CREATE FUNCTION create_prefix_query(value text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
    SELECT string_agg(quote_literal(word) || CASE WHEN length(word) > 3 THEN ':*' ELSE '' END, ' & ')
        ::tsquery
    FROM unnest(split_search_words(value)) word
);

CREATE FUNCTION refresh_store_catalog(refreshed_store_id uuid) RETURNS void
LANGUAGE sql AS $$
    UPDATE stores
    SET (search_terms, product_count, cover_ref) = (
        SELECT
            create_search_terms(concat(stores.name, ' ', string_agg(title, ' '))),
            count(*),
            (array_agg(photo_refs[1] ORDER BY created_at, id))[1]
        FROM products
        WHERE store_id = stores.id AND is_active
    )
    WHERE id = refreshed_store_id
$$;

CREATE TYPE order_status AS ENUM ('placed', 'paid', 'shipped', 'delivered', 'cancelled', 'refunded');
CREATE TYPE cancellation_reason AS ENUM ('buyer', 'owner', 'payment_declined');

CREATE TYPE delivery_address AS (
    postal_code text,
    street text,
    number text,
    complement text,
    district text,
    city text,
    state text
);

CREATE TABLE orders (
    id uuid PRIMARY KEY,
    number bigint NOT NULL GENERATED ALWAYS AS IDENTITY (START WITH 1001),
    store_id uuid NOT NULL REFERENCES stores,
    buyer_id uuid NOT NULL REFERENCES wallets,
    status order_status NOT NULL,
    subtotal_cents bigint NOT NULL,
    discount_percent integer NOT NULL,
    discount_cents bigint NOT NULL CHECK (discount_cents >= 0),
    total_cents bigint NOT NULL CHECK (total_cents > 0),
    delivery_address delivery_address,
    cancellation_reason cancellation_reason,
    created_at timestamptz NOT NULL,
    paid_at timestamptz,
    shipped_at timestamptz,
    delivered_at timestamptz,
    cancelled_at timestamptz,
    refunded_at timestamptz,
    released_at timestamptz,
    -- When a job takes the order's next step, if nobody acts before.
    next_step_at timestamptz,
    is_unsettled boolean NOT NULL GENERATED ALWAYS AS (
        cancelled_at IS NULL AND refunded_at IS NULL AND released_at IS NULL
    ) STORED,
    CHECK (total_cents = subtotal_cents - discount_cents),
    CHECK ((status = 'cancelled') = (cancellation_reason IS NOT NULL))
);

CREATE INDEX orders_buyer_idx ON orders (buyer_id, created_at, id);
CREATE INDEX orders_store_idx ON orders (store_id, created_at, id);
CREATE INDEX orders_unsettled_idx ON orders (store_id) WHERE is_unsettled;
CREATE INDEX orders_next_step_idx ON orders (next_step_at) WHERE next_step_at IS NOT NULL;

-- The title and price are those at checkout.
CREATE TABLE order_items (
    order_id uuid NOT NULL REFERENCES orders,
    product_id uuid NOT NULL REFERENCES products,
    position bigint NOT NULL,
    title text NOT NULL,
    quantity integer NOT NULL CHECK (quantity > 0),
    unit_price_cents bigint NOT NULL CHECK (unit_price_cents > 0),
    PRIMARY KEY (order_id, product_id)
);

CREATE TYPE refund_request_status AS ENUM ('requested', 'in_review', 'approved', 'denied');

CREATE TABLE refund_requests (
    order_id uuid PRIMARY KEY REFERENCES orders,
    status refund_request_status NOT NULL DEFAULT 'requested',
    reason text NOT NULL,
    owner_response text,
    reviewer_reason text,
    created_at timestamptz NOT NULL
);

CREATE INDEX refund_requests_review_idx ON refund_requests (created_at, order_id)
    WHERE status = 'in_review';

CREATE VIEW refund_requests_in_review AS
SELECT order_id, request.created_at, buyer_id, owner_id
FROM refund_requests request
JOIN orders ON orders.id = order_id
JOIN stores ON stores.id = store_id
WHERE request.status = 'in_review';

CREATE TYPE order_store AS (id uuid, name text, logo_url text, owner_id uuid);
CREATE TYPE order_item AS (
    product_id uuid,
    title text,
    thumbnail_url text,
    quantity integer,
    unit_price_cents bigint
);
CREATE TYPE refund_request AS (
    status refund_request_status,
    reason text,
    owner_response text,
    reviewer_reason text,
    created_at timestamptz
);

ALTER TABLE transactions ADD FOREIGN KEY (order_id) REFERENCES orders;

-- An order has one settlement: its release or its refund. A refund that the card declined is
-- replaced by one to the wallet.
CREATE UNIQUE INDEX transactions_settlement_idx ON transactions (order_id)
    WHERE type IN ('sale', 'refund') AND status <> 'failed';
