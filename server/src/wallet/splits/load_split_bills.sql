SELECT
    bill.id,
    to_user_summary(creator) AS "creator!: UserSummary",
    title,
    total_cents,
    share.paid_cents AS "paid_cents!",
    state AS "state: SplitBillState",
    conversation_id,
    share.shares AS "shares!: Vec<SplitShare>",
    bill.created_at,
    ARRAY(
        SELECT unnest(share.user_ids)
        UNION
        SELECT user_id FROM conversation_members
        WHERE conversation_id = bill.conversation_id
          AND is_entry_visible(sequence_ranges, bill.card_sequence_number, NULL)
    ) AS "viewer_ids!"
FROM split_bills bill
JOIN users creator ON creator.id = bill.creator_id
CROSS JOIN LATERAL (
    SELECT
        array_agg(ROW(to_user_summary(users), amount_cents, status)::split_share ORDER BY position)
            AS shares,
        array_agg(user_id) AS user_ids,
        (sum(amount_cents) FILTER (WHERE status = 'paid'))::bigint AS paid_cents
    FROM split_shares
    JOIN users ON users.id = user_id
    WHERE split_bill_id = bill.id
) share
WHERE bill.id = ANY ($1)
ORDER BY array_position($1, bill.id)
