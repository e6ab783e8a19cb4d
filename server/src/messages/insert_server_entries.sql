-- $1: a JSON array of partial `messages` rows. $2: the time.
WITH entry AS (
    SELECT *, row_number() OVER (PARTITION BY conversation_id ORDER BY ordinality) AS position
    FROM jsonb_populate_recordset(NULL::messages, $1) WITH ORDINALITY
),

locked AS MATERIALIZED (
    SELECT id
    FROM conversations
    WHERE id = ANY (ARRAY(SELECT conversation_id FROM entry))
    ORDER BY id
    FOR NO KEY UPDATE
),

change AS (
    SELECT
        locked.id,
        count(*) AS entry_count,
        count(*) FILTER (WHERE kind IN ('system', 'deletion')) AS version_increment,
        bool_or(target_message_id IS NULL) AS has_visible_row
    FROM locked
    JOIN entry ON entry.conversation_id = locked.id
    GROUP BY locked.id
),

updated AS (
    UPDATE conversations
    SET last_sequence_number = last_sequence_number + entry_count,
        last_message_at = CASE WHEN has_visible_row THEN $2 ELSE last_message_at END,
        membership_version = membership_version + version_increment
    FROM change
    WHERE conversations.id = change.id
      -- Keeps the scan on these rows even if it was planned while the table was empty.
      AND conversations.id = ANY (ARRAY(SELECT id FROM locked))
    RETURNING conversations.id, last_sequence_number - entry_count AS previous_sequence_number
)

INSERT INTO messages (
    id, conversation_id, sequence_number, kind, sender_id, created_at,
    target_message_id, target_sequence_number, reference
)
SELECT
    entry.id, conversation_id, previous_sequence_number + position, kind, sender_id, $2,
    target_message_id, target_sequence_number, reference
FROM entry
JOIN updated ON updated.id = entry.conversation_id
