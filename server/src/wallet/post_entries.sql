-- $1: a JSON array of postings. $2: the time. Returns the number of accounts that do not exist.
WITH entry AS (
    INSERT INTO ledger_entries (transaction_id, account, amount_cents, created_at)
    SELECT posting.transaction_id, side.account, side.amount_cents, $2
    FROM jsonb_to_recordset($1) AS posting (
        transaction_id uuid, source ledger_account, destination ledger_account, amount_cents bigint
    )
    CROSS JOIN LATERAL (
        VALUES (posting.source, -posting.amount_cents), (posting.destination, posting.amount_cents)
    ) side (account, amount_cents)
    RETURNING (account).owner_id, (account).kind, amount_cents
),

change AS (
    SELECT owner_id, kind, sum(amount_cents) AS amount_cents
    FROM entry
    WHERE kind <> 'clearing'
    GROUP BY owner_id, kind
),

updated AS (
    UPDATE ledger_balances balance
    SET balance_cents = balance_cents + change.amount_cents
    FROM change
    WHERE balance.owner_id = change.owner_id AND balance.kind = change.kind
      -- Keeps the scan on the index even if the planner chooses a hash join.
      AND balance.owner_id = ANY (ARRAY(SELECT owner_id FROM change))
    RETURNING balance.owner_id
)

SELECT (SELECT count(*) FROM change) - (SELECT count(*) FROM updated) AS "missing_account_count!"
