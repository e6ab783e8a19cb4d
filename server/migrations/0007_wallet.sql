-- Whatever changes a user's balance or limits, or adds a payment method, locks this row first.
CREATE TABLE wallets (
    user_id uuid PRIMARY KEY REFERENCES users,
    -- The latest month in which the receiving limit refused a payment to this user.
    receiving_refused_month date,
    closed_at timestamptz
);

CREATE TYPE ledger_account_kind AS ENUM ('wallet', 'hold', 'escrow', 'clearing');

-- owner_id is a user for `wallet` and `hold`, an order for `escrow`, and NULL for `clearing`.
CREATE TYPE ledger_account AS (kind ledger_account_kind, owner_id uuid);

-- Clearing has no row: every gateway operation would wait for its lock.
CREATE TABLE ledger_balances (
    owner_id uuid NOT NULL,
    kind ledger_account_kind NOT NULL CHECK (kind <> 'clearing'),
    balance_cents bigint NOT NULL DEFAULT 0 CHECK (balance_cents >= 0),
    PRIMARY KEY (owner_id, kind)
) WITH (fillfactor = 70);

CREATE FUNCTION create_wallet() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO wallets (user_id) VALUES (NEW.id);
    INSERT INTO ledger_balances (owner_id, kind) VALUES (NEW.id, 'wallet'), (NEW.id, 'hold');
    RETURN NULL;
END
$$;

CREATE TRIGGER create_wallet AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION create_wallet();

CREATE FUNCTION get_local_day(instant timestamptz) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (instant AT TIME ZONE 'America/Sao_Paulo')::date;

CREATE FUNCTION get_local_month(instant timestamptz) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN date_trunc('month', get_local_day(instant)::timestamp)::date;

CREATE TYPE limit_kind AS ENUM ('daily_sending', 'monthly_receiving');

-- Running totals, so that a limit check reads one row however many transactions there are.
CREATE TABLE limit_usage (
    user_id uuid NOT NULL REFERENCES wallets,
    kind limit_kind NOT NULL,
    period_start date NOT NULL,
    used_cents bigint NOT NULL,
    PRIMARY KEY (user_id, kind, period_start)
) WITH (fillfactor = 70);

CREATE TYPE payment_method_type AS ENUM ('card', 'bank_account');

CREATE TABLE payment_methods (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES wallets,
    type payment_method_type NOT NULL,
    label text NOT NULL,
    last4 text NOT NULL CHECK (length(last4) <= 4),
    provider_ref text NOT NULL,
    -- The default is the user's method with the latest value, or the oldest if none has one.
    made_default_at timestamptz,
    created_at timestamptz NOT NULL,
    -- The row stays, so that refunds still reach the method.
    removed_at timestamptz
);

CREATE UNIQUE INDEX payment_methods_user_idx ON payment_methods (user_id, provider_ref)
    WHERE removed_at IS NULL;

CREATE TYPE payment_method_summary AS (id uuid, type payment_method_type, label text, last4 text);

CREATE FUNCTION find_payment_method_summary(method_id uuid) RETURNS payment_method_summary
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN (
    SELECT ROW(id, type, label, last4)::payment_method_summary
    FROM payment_methods
    WHERE id = method_id
);

CREATE TYPE split_bill_state AS ENUM ('open', 'settled', 'cancelled');
CREATE TYPE split_share_status AS ENUM ('open', 'paid', 'declined');

CREATE TABLE split_bills (
    id uuid PRIMARY KEY,
    creator_id uuid NOT NULL REFERENCES wallets,
    title text,
    total_cents bigint NOT NULL CHECK (total_cents > 0),
    state split_bill_state NOT NULL DEFAULT 'open',
    -- The group that has the bill's card, and the card's position in it.
    conversation_id uuid REFERENCES conversations,
    card_sequence_number bigint,
    request_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE split_shares (
    split_bill_id uuid NOT NULL REFERENCES split_bills,
    user_id uuid NOT NULL REFERENCES wallets,
    -- The creator's share is the first.
    position bigint NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents >= 0),
    status split_share_status NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (split_bill_id, user_id)
);

CREATE INDEX split_shares_user_idx ON split_shares (user_id, created_at, split_bill_id);

CREATE TYPE split_share AS ("user" user_summary, amount_cents bigint, status split_share_status);

CREATE TYPE transaction_type AS ENUM (
    'topup', 'withdrawal', 'transfer', 'split_payment', 'purchase', 'refund', 'sale'
);
CREATE TYPE transaction_status AS ENUM ('pending', 'completed', 'failed', 'reversed');

CREATE TABLE transactions (
    id uuid PRIMARY KEY,
    type transaction_type NOT NULL,
    status transaction_status NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    source ledger_account NOT NULL,
    destination ledger_account NOT NULL,
    from_user_id uuid REFERENCES wallets,
    to_user_id uuid REFERENCES wallets,
    payment_method_id uuid REFERENCES payment_methods,
    -- No foreign key: its row lock would precede the conversation lock that the card takes.
    conversation_id uuid,
    split_bill_id uuid REFERENCES split_bills,
    order_id uuid,
    note text,
    -- Set if a client requested the transaction. The requester is the payer, or for a top-up the
    -- recipient.
    idempotency_key uuid,
    request_hash text,
    created_at timestamptz NOT NULL,
    finished_at timestamptz,
    -- When reconciliation next asks the gateway for the outcome.
    reconcile_at timestamptz,
    CHECK (from_user_id <> to_user_id),
    CHECK ((status = 'pending') = (finished_at IS NULL)),
    CHECK ((status = 'pending') = (reconcile_at IS NOT NULL)),
    CHECK ((idempotency_key IS NULL) = (request_hash IS NULL))
);

CREATE UNIQUE INDEX transactions_idempotency_idx
    ON transactions (coalesce(from_user_id, to_user_id), idempotency_key)
    WHERE idempotency_key IS NOT NULL;

-- A user's activity. Of an order, the buyer sees the purchase and the store owner the sale.
CREATE INDEX transactions_outgoing_idx ON transactions (from_user_id, created_at, id)
    WHERE type <> 'sale';
CREATE INDEX transactions_incoming_idx ON transactions (to_user_id, created_at, id)
    WHERE type <> 'purchase';

CREATE INDEX transactions_pending_idx ON transactions (reconcile_at) WHERE status = 'pending';
CREATE UNIQUE INDEX transactions_share_idx ON transactions (split_bill_id, from_user_id)
    WHERE split_bill_id IS NOT NULL;
CREATE UNIQUE INDEX transactions_purchase_idx ON transactions (order_id) WHERE type = 'purchase';

CREATE TYPE transaction_order AS (
    id uuid,
    number bigint,
    store_name text,
    store_logo_url text,
    discount_cents bigint
);

CREATE TABLE ledger_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    transaction_id uuid NOT NULL REFERENCES transactions,
    account ledger_account NOT NULL,
    -- Positive into the account, negative out of it.
    amount_cents bigint NOT NULL CHECK (amount_cents <> 0),
    created_at timestamptz NOT NULL
);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'ledger_entries is append-only';
END
$$;

CREATE TRIGGER reject_ledger_change BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
