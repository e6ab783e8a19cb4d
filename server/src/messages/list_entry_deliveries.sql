-- One row per id in $1, in that order: who may read the entry, and whether any of them other than
-- its sender can receive a push.
SELECT
    message.sequence_number,
    coalesce(reader.user_ids, '{}') AS "recipient_ids!",
    (
        -- As a condition, the token could make the planner scan its index instead of the user's.
        SELECT count(push_token) > 0 FROM devices
        WHERE user_id = ANY (reader.user_ids) AND user_id <> message.sender_id
    ) AS "has_push_device!"
FROM messages message
CROSS JOIN LATERAL (
    SELECT array_agg(user_id) AS user_ids
    FROM conversation_members
    WHERE conversation_id = message.conversation_id
      AND is_entry_visible(sequence_ranges, message.sequence_number, message.target_sequence_number)
) reader
WHERE message.id = ANY ($1)
ORDER BY array_position($1, message.id)
