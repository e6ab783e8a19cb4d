-- Given ranges of sequence numbers that markers have just passed, returns the authors of those
-- messages whose status has changed as a result. In a group that happens once per message and
-- status, when the last member's marker passes it.
WITH author AS (
    SELECT
        advance.conversation_id,
        sent.sender_id AS user_id,
        min(sent.first_sequence_number) FILTER (WHERE NOT advance.is_read) AS first_delivered,
        min(sent.first_sequence_number) FILTER (WHERE advance.is_read) AS first_read
    FROM unnest($1::uuid[], $2::uuid[], $3::boolean[], $4::bigint[], $5::bigint[])
        AS advance (conversation_id, user_id, is_read, previous_sequence_number, sequence_number)
    CROSS JOIN LATERAL (
        SELECT message.sender_id, min(message.sequence_number) AS first_sequence_number
        FROM messages message
        WHERE message.conversation_id = advance.conversation_id
          AND message.sequence_number > advance.previous_sequence_number
          AND message.sequence_number <= advance.sequence_number
          AND message.sender_id <> advance.user_id
          AND is_receiptable(message.kind, message.deleted_at)
        GROUP BY message.sender_id
    ) sent
    GROUP BY advance.conversation_id, sent.sender_id
)

SELECT
    author.conversation_id AS "conversation_id!",
    author.user_id AS "author_id!",
    status.delivered_sequence_number AS "delivered_sequence_number!",
    status.read_sequence_number AS "read_sequence_number!"
FROM author
CROSS JOIN get_message_status(author.conversation_id, author.user_id) status
WHERE (
    status.delivered_sequence_number >= author.first_delivered
    OR status.read_sequence_number >= author.first_read
) AND (
    SELECT is_current
    FROM conversation_members
    WHERE conversation_id = author.conversation_id AND user_id = author.user_id
)
