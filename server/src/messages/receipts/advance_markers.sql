-- Applies a batch of marker updates, and returns one row per update, in the order given.
-- A member's markers moved from the "previous" values to the new ones. They are reported on the
-- member's first row, and are 0 everywhere else.
WITH checked AS (
    SELECT
        request.batch_index,
        request.conversation_id,
        request.user_id,
        request.is_read,
        member.user_id IS NOT NULL AS is_member,
        CASE
            WHEN message.sender_device_id IS NULL
                OR (SELECT count(*) > 0 FROM find_message_key(message.id, request.device_id))
            THEN message.sequence_number
        END AS sequence_number
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::boolean[], $5::bigint[]) WITH ORDINALITY
        AS request (conversation_id, user_id, device_id, is_read, sequence_number, batch_index)
    LEFT JOIN conversation_members member USING (conversation_id, user_id)
    LEFT JOIN LATERAL (
        SELECT entry.id, entry.sequence_number, entry.sender_device_id
        FROM list_visible_entries(member.conversation_id, member.sequence_ranges) entry
        WHERE entry.sequence_number <= request.sequence_number
          AND entry.sequence_number > member.read_sequence_number
          AND is_receiptable(entry.kind, entry.deleted_at)
        ORDER BY entry.sequence_number DESC
        LIMIT 1
    ) message ON true
),

merged AS (
    SELECT
        conversation_id,
        user_id,
        min(batch_index) AS batch_index,
        max(sequence_number) AS delivered_sequence_number,
        max(sequence_number) FILTER (WHERE is_read) AS read_sequence_number
    FROM checked
    WHERE sequence_number IS NOT NULL
    GROUP BY conversation_id, user_id
),

-- Rows are locked in key order, so that two batches cannot deadlock.
advance AS (
    SELECT
        conversation_id,
        user_id,
        merged.batch_index,
        member.delivered_sequence_number AS previous_delivered,
        member.read_sequence_number AS previous_read,
        greatest(member.delivered_sequence_number, merged.delivered_sequence_number) AS delivered,
        greatest(member.read_sequence_number, merged.read_sequence_number) AS read
    FROM merged
    JOIN conversation_members member USING (conversation_id, user_id)
    WHERE merged.delivered_sequence_number > member.delivered_sequence_number
       OR merged.read_sequence_number > member.read_sequence_number
    ORDER BY conversation_id, user_id
    FOR NO KEY UPDATE OF member
),

updated_member AS (
    UPDATE conversation_members member
    SET delivered_sequence_number = advance.delivered, read_sequence_number = advance.read
    FROM advance
    WHERE member.conversation_id = advance.conversation_id AND member.user_id = advance.user_id
)

SELECT
    checked.is_member AS "is_member!",
    coalesce(advance.previous_delivered, 0) AS "previous_delivered_sequence_number!",
    coalesce(advance.delivered, 0) AS "delivered_sequence_number!",
    coalesce(advance.previous_read, 0) AS "previous_read_sequence_number!",
    coalesce(advance.read, 0) AS "read_sequence_number!"
FROM checked
LEFT JOIN advance USING (batch_index)
ORDER BY checked.batch_index
