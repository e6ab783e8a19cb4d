-- The conversations $3, in that order, as the user $1 sees them on the device $2.
SELECT
    conversation.id AS "id!",
    conversation.type AS "conversation_type!: ConversationType",
    conversation.name,
    conversation.photo_ref,
    (SELECT to_user_summary(users) FROM users WHERE id = conversation.peer_id)
        AS "peer: UserSummary",
    are_friends($1, conversation.peer_id) AS "is_peer_friend!",
    conversation.role AS "role!: MemberRole",
    (
        SELECT count(*)
        FROM conversation_members member
        WHERE member.conversation_id = conversation.id AND member.is_current
          AND conversation.is_current
    ) AS "member_count!",
    conversation.is_muted AS "is_muted!",
    CASE
        WHEN NOT conversation.is_current THEN 'not_member'
        WHEN (SELECT NOT is_active FROM users WHERE id = conversation.peer_id) THEN 'user_unavailable'
        WHEN NOT is_blocked_between($1, conversation.peer_id) THEN NULL
        WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = conversation.peer_id)
            THEN 'user_blocked'
        ELSE 'user_unavailable'
    END AS "send_restriction: SendRestriction",
    conversation.created_at AS "created_at!",
    coalesce(conversation.last_message_at, conversation.created_at) AS "last_activity_at!",
    conversation.last_sequence_number AS "last_sequence_number!",
    conversation.read_sequence_number AS "last_read_sequence_number!",
    unread.unread_count AS "unread_count!",
    least(status.delivered_sequence_number, conversation.last_sequence_number)
        AS "delivered_sequence_number!",
    least(status.read_sequence_number, conversation.last_sequence_number)
        AS "read_sequence_number!",
    (
        SELECT entry.id
        FROM list_visible_entries(conversation.id, conversation.sequence_ranges) entry
        WHERE entry.target_message_id IS NULL
        ORDER BY entry.sequence_number DESC
        LIMIT 1
    ) AS last_message_id
FROM member_conversations conversation
JOIN devices device ON device.id = $2
CROSS JOIN count_unread_messages(conversation, device) unread
CROSS JOIN get_message_status(conversation.id, $1) status
WHERE conversation.user_id = $1 AND conversation.id = ANY ($3)
ORDER BY array_position($3, conversation.id)
