-- Checks and stores a batch of sends, and returns one row per send, in the order given.
-- $1 to $14 have one element per send. $15 to $17 hold the keys and the media refs of all sends,
-- and each send has the bounds of its slice. Device ids are sorted within a slice.
WITH send AS (
    SELECT
        input.*,
        ($15::uuid[])[first_key_index:last_key_index] AS key_device_ids,
        ($17::uuid[])[first_media_index:last_media_index] AS media_refs
    FROM unnest(
        $1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[], $5::message_kind[], $6::uuid[],
        $7::smallint[], $8::bytea[], $9::bytea[], $10::bytea[],
        $11::integer[], $12::integer[], $13::integer[], $14::integer[]
    ) WITH ORDINALITY AS input (
        id, conversation_id, sender_id, sender_device_id, kind, target_message_id,
        format_version, ciphertext, signature, ephemeral_public_key,
        first_key_index, last_key_index, first_media_index, last_media_index,
        batch_index
    )
),

-- Media and then conversations are locked in id order, so that two batches cannot deadlock.
locked_media AS (
    SELECT id, uploader_id
    FROM media
    WHERE id = ANY ($17) AND purpose = 'message_attachment'
      AND parent_id IS NULL AND discarded_at IS NULL
    ORDER BY id
    FOR NO KEY UPDATE
),

-- A file that several sends name belongs to the first of them.
claimed_media AS (
    SELECT locked_media.id, min(send.batch_index) AS batch_index
    FROM locked_media
    JOIN send ON send.sender_id = locked_media.uploader_id
        AND locked_media.id = ANY (send.media_refs)
    GROUP BY locked_media.id
),

checked AS (
    SELECT
        send.*,
        conversation.membership_version,
        target.sequence_number AS target_sequence_number,
        original.sequence_number AS original_sequence_number,
        original.created_at AS original_created_at,
        sender_device.encryption_public_key,
        sender_device.signing_public_key,
        recipients.excluded_device_ids,
        recipients.push_device_ids,
        CASE
            WHEN sender_device.status <> 'active' THEN 'session_ended'
            WHEN original.sender_id = send.sender_id
                AND original.conversation_id = send.conversation_id THEN 'repeated'
            WHEN sender.user_id IS NULL THEN 'conversation_not_found'
            WHEN NOT sender.is_current THEN 'not_member'
            WHEN original.id IS NOT NULL THEN 'id_taken'
            WHEN conversation.type = 'direct'
                AND is_blocked_between(conversation.first_user_id, conversation.second_user_id)
                THEN 'blocked'
            WHEN send.target_message_id IS NOT NULL AND target.id IS NULL THEN 'target_not_found'
            WHEN send.kind = 'edit'
                AND (target.sender_id <> send.sender_id OR target.kind NOT IN ('text', 'media'))
                THEN 'target_not_editable'
            WHEN conversation.type = 'direct' AND NOT recipients.has_other_user THEN 'no_device'
            WHEN recipients.device_ids <> send.key_device_ids THEN 'device_mismatch'
            WHEN send.kind = 'media' AND cardinality(send.media_refs) <> (
                SELECT count(*) FROM claimed_media WHERE batch_index = send.batch_index
            ) THEN 'media_unavailable'
            ELSE 'accepted'
        END AS outcome
    FROM send
    JOIN devices sender_device ON sender_device.id = send.sender_device_id
    LEFT JOIN conversations conversation ON conversation.id = send.conversation_id
    LEFT JOIN conversation_members sender
        ON sender.conversation_id = send.conversation_id AND sender.user_id = send.sender_id
    -- LIMIT keeps these two on the primary key, also in a plan made while the table is small.
    LEFT JOIN LATERAL (SELECT * FROM messages WHERE id = send.id LIMIT 1) original ON true
    LEFT JOIN LATERAL (SELECT * FROM messages WHERE id = send.target_message_id LIMIT 1) target
        ON target.conversation_id = send.conversation_id
        AND is_receiptable(target.kind, target.deleted_at)
        AND sender.sequence_ranges @> target.sequence_number
    CROSS JOIN LATERAL (
        SELECT
            array_agg(device.id ORDER BY device.id) AS device_ids,
            bool_or(member.user_id <> send.sender_id) AS has_other_user,
            array_agg(device.id) FILTER (
                WHERE NOT member.sequence_ranges @> target.sequence_number
            ) AS excluded_device_ids,
            array_agg(device.id) FILTER (
                WHERE device.push_token IS NOT NULL
                  AND member.user_id <> send.sender_id AND NOT member.is_muted
            ) AS push_device_ids
        FROM conversation_members member
        JOIN recipient_devices device ON device.user_id = member.user_id
        WHERE member.conversation_id = send.conversation_id AND member.is_current
    ) recipients
),

-- The lock returns the latest committed row, which can be newer than what `checked` has read.
locked_conversation AS (
    SELECT id, last_sequence_number, membership_version
    FROM conversations
    WHERE id = ANY (ARRAY(SELECT conversation_id FROM checked WHERE outcome = 'accepted'))
    ORDER BY id
    FOR NO KEY UPDATE
),

numbered AS (
    SELECT
        checked.*,
        locked.last_sequence_number
            + row_number() OVER (PARTITION BY locked.id ORDER BY checked.batch_index)
            AS sequence_number
    FROM checked
    JOIN locked_conversation locked ON locked.id = checked.conversation_id
    WHERE checked.outcome = 'accepted' AND checked.membership_version = locked.membership_version
),

updated_conversation AS (
    UPDATE conversations
    SET last_sequence_number = added.last_sequence_number,
        last_message_at = CASE WHEN added.has_message THEN $18 ELSE last_message_at END
    FROM (
        SELECT
            conversation_id,
            max(sequence_number) AS last_sequence_number,
            bool_or(target_message_id IS NULL) AS has_message
        FROM numbered
        GROUP BY conversation_id
    ) added
    WHERE conversations.id = added.conversation_id
),

attached_media AS (
    UPDATE media
    SET parent_id = numbered.id
    FROM numbered
    WHERE numbered.kind = 'media' AND media.id = ANY (numbered.media_refs)
),

inserted_message AS (
    INSERT INTO messages (
        id, conversation_id, sequence_number, kind, sender_id, created_at,
        target_message_id, target_sequence_number, sender_device_id, format_version,
        ciphertext, signature, ephemeral_public_key, key_device_ids, wrapped_keys
    )
    SELECT
        id, conversation_id, sequence_number, kind, sender_id, $18,
        target_message_id, target_sequence_number, sender_device_id, format_version,
        ciphertext, signature, ephemeral_public_key, key_device_ids,
        ($16::bytea[])[first_key_index:last_key_index]
    FROM numbered
)

SELECT
    CASE
        WHEN checked.outcome = 'accepted' AND numbered.id IS NULL THEN 'stale'
        ELSE checked.outcome
    END AS "outcome!: SendOutcome",
    coalesce(numbered.sequence_number, checked.original_sequence_number, 0) AS "sequence_number!",
    coalesce(checked.original_created_at, $18) AS "created_at!",
    checked.encryption_public_key AS "encryption_public_key!: Base64Bytes",
    checked.signing_public_key AS "signing_public_key!: Base64Bytes",
    coalesce(checked.excluded_device_ids, '{}') AS "excluded_device_ids!",
    coalesce(checked.push_device_ids, '{}') AS "push_device_ids!"
FROM checked
LEFT JOIN numbered USING (batch_index)
ORDER BY checked.batch_index
