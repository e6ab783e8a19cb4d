-- $1: user ids. $2: the time.
SELECT
    wallet.user_id,
    (SELECT verification_status = 'verified' FROM users WHERE id = wallet.user_id)
        AS "is_verified!",
    closed_at IS NOT NULL AS "is_closed!",
    (SELECT balance_cents FROM ledger_balances WHERE owner_id = wallet.user_id AND kind = 'wallet')
        AS "balance_cents!",
    (SELECT balance_cents FROM ledger_balances WHERE owner_id = wallet.user_id AND kind = 'hold')
        AS "held_cents!",
    coalesce((
        SELECT used_cents FROM limit_usage
        WHERE user_id = wallet.user_id AND kind = 'daily_sending'
          AND period_start = get_local_day($2)
    ), 0) AS "sent_today_cents!",
    coalesce((
        SELECT used_cents FROM limit_usage
        WHERE user_id = wallet.user_id AND kind = 'monthly_receiving'
          AND period_start = get_local_month($2)
    ), 0) AS "received_this_month_cents!",
    receiving_refused_month IS NOT DISTINCT FROM get_local_month($2) AS "was_refused_this_month!"
FROM wallets wallet
WHERE wallet.user_id = ANY ($1)
