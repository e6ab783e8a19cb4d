CREATE TYPE last_seen_visibility AS ENUM ('friends', 'nobody');
CREATE TYPE phone_visibility AS ENUM ('everyone', 'friends', 'nobody');

ALTER TABLE users
    ADD COLUMN last_seen_visibility last_seen_visibility NOT NULL DEFAULT 'friends',
    ADD COLUMN phone_visibility phone_visibility NOT NULL DEFAULT 'everyone';

CREATE TYPE conversation_type AS ENUM ('direct', 'group');

-- Every send updates its conversation row. The updated columns have no index, and the fill factor
-- leaves space in the page, so that these are heap-only updates.
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    type conversation_type NOT NULL,
    name text,
    photo_ref uuid REFERENCES media,
    -- The two users of a direct conversation, in id order.
    first_user_id uuid REFERENCES users,
    second_user_id uuid REFERENCES users,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    last_message_at timestamptz,
    last_sequence_number bigint NOT NULL DEFAULT 0,
    -- Incremented by every change that can invalidate the checks of a concurrent send: a
    -- membership change, or the deletion of a message that the send may target.
    membership_version bigint NOT NULL DEFAULT 0,
    UNIQUE (first_user_id, second_user_id),
    CHECK (first_user_id < second_user_id),
    CHECK ((type = 'direct') = (first_user_id IS NOT NULL AND second_user_id IS NOT NULL)),
    CHECK ((type = 'group') = (name IS NOT NULL))
) WITH (fillfactor = 70);

CREATE INDEX conversations_photo_idx ON conversations (photo_ref) WHERE photo_ref IS NOT NULL;

CREATE TYPE member_role AS ENUM ('admin', 'member');

CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL REFERENCES conversations,
    user_id uuid NOT NULL REFERENCES users,
    role member_role NOT NULL DEFAULT 'member',
    -- The sequence numbers that this user may read: one range per period of membership.
    sequence_ranges int8multirange NOT NULL,
    -- The start of the latest period.
    joined_sequence_number bigint NOT NULL,
    joined_at timestamptz NOT NULL,
    left_at timestamptz,
    is_current boolean NOT NULL GENERATED ALWAYS AS (left_at IS NULL) STORED,
    -- A former member sees this name, not a later one.
    name_when_left text,
    is_muted boolean NOT NULL DEFAULT false,
    delivered_sequence_number bigint NOT NULL DEFAULT 0,
    read_sequence_number bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (conversation_id, user_id),
    CHECK (upper_inf(sequence_ranges) = (left_at IS NULL)),
    CHECK (read_sequence_number <= delivered_sequence_number)
);

CREATE INDEX conversation_members_user_idx ON conversation_members (user_id);

-- These two make get_message_status independent of the member count.
CREATE INDEX conversation_members_delivered_idx
    ON conversation_members (conversation_id, delivered_sequence_number) WHERE is_current;
CREATE INDEX conversation_members_read_idx
    ON conversation_members (conversation_id, read_sequence_number) WHERE is_current;

-- A conversation as one member sees it. For a former member it stops at the time of leaving.
CREATE VIEW member_conversations AS
SELECT
    conversation.id,
    member.user_id,
    conversation.type,
    coalesce(member.name_when_left, conversation.name) AS name,
    CASE WHEN member.is_current THEN conversation.photo_ref END AS photo_ref,
    coalesce(nullif(conversation.first_user_id, member.user_id), conversation.second_user_id)
        AS peer_id,
    conversation.created_at,
    coalesce(member.left_at, conversation.last_message_at) AS last_message_at,
    coalesce(upper(member.sequence_ranges) - 1, conversation.last_sequence_number)
        AS last_sequence_number,
    member.role,
    member.is_current,
    member.is_muted,
    member.sequence_ranges,
    member.read_sequence_number
FROM conversation_members member
JOIN conversations conversation ON conversation.id = member.conversation_id;

CREATE TYPE message_kind AS ENUM (
    'text', 'media', 'edit', 'reaction', 'deletion', 'system', 'payment', 'split', 'call'
);

-- One row per entry of a conversation. sender_id and sender_device_id have no foreign key: users
-- and devices are never deleted, and the key's row lock would make a send wait for a locked user
-- while it holds conversation locks.
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations,
    sequence_number bigint NOT NULL,
    kind message_kind NOT NULL,
    sender_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,

    -- The message that an edit, a reaction or a deletion applies to.
    target_message_id uuid,
    target_sequence_number bigint,

    -- Entries that a client sends. wrapped_keys[n] is for the device key_device_ids[n].
    sender_device_id uuid,
    format_version smallint,
    ciphertext bytea,
    signature bytea,
    ephemeral_public_key bytea,
    key_device_ids uuid[],
    wrapped_keys bytea[],

    -- Entries that the server writes: a serialized MessageReference.
    reference jsonb,

    UNIQUE (conversation_id, sequence_number),
    CHECK ((kind IN ('edit', 'reaction', 'deletion')) = (target_message_id IS NOT NULL)),
    CHECK ((kind IN ('system', 'payment', 'split', 'call')) = (reference IS NOT NULL)),
    CHECK (
        (kind IN ('text', 'media', 'edit', 'reaction') AND deleted_at IS NULL)
        = (ciphertext IS NOT NULL)
    )
);

-- Random bytes do not compress.
ALTER TABLE messages
    ALTER ciphertext SET STORAGE EXTERNAL,
    ALTER key_device_ids SET STORAGE EXTERNAL,
    ALTER wrapped_keys SET STORAGE EXTERNAL;

CREATE INDEX messages_target_idx ON messages (target_message_id)
    WHERE target_message_id IS NOT NULL;

-- The devices that a sender wraps the content key for.
CREATE VIEW recipient_devices AS
SELECT id, user_id, encryption_public_key, signing_public_key, push_token
FROM devices
WHERE status <> 'revoked';

-- PostgreSQL inlines each function below into the query that calls it.

-- The one definition of what a member may read: an entry inside the member's ranges, whose target,
-- if it has one, is inside them too.
CREATE FUNCTION is_entry_visible(
    sequence_ranges int8multirange, sequence_number bigint, target_sequence_number bigint
) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN target_sequence_number IS NULL THEN sequence_ranges @> sequence_number
    ELSE sequence_ranges @> sequence_number AND sequence_ranges @> target_sequence_number
END;

CREATE FUNCTION list_visible_entries(member_conversation_id uuid, sequence_ranges int8multirange)
RETURNS SETOF messages
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT *
    FROM messages
    WHERE conversation_id = member_conversation_id
      -- The bounds keep the index scan inside the membership.
      AND sequence_number >= lower(sequence_ranges)
      AND sequence_number < coalesce(upper(sequence_ranges), 9223372036854775807)
      AND is_entry_visible(sequence_ranges, sequence_number, target_sequence_number)
$$;

-- The key with which a device opens a message; no row if the message was not wrapped for it.
CREATE FUNCTION find_message_key(key_message_id uuid, key_device_id uuid)
RETURNS TABLE (ephemeral_public_key bytea, wrapped_key bytea)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT ephemeral_public_key, wrapped_keys[array_position(key_device_ids, key_device_id)]
    FROM messages
    WHERE id = key_message_id AND key_device_id = ANY (key_device_ids)
$$;

-- Whether an entry counts as unread, and can carry a delivered or read marker.
CREATE FUNCTION is_receiptable(kind message_kind, deleted_at timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN kind IN ('text', 'media', 'payment', 'split', 'call') AND deleted_at IS NULL;

-- Counts up to 100 unread messages of a member, without those that the device cannot open: the
-- device could never mark them as read.
CREATE FUNCTION count_unread_messages(member member_conversations, device devices)
RETURNS TABLE (unread_count bigint)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT count(*)
    FROM (
        SELECT entry.id, entry.sender_device_id, entry.created_at
        FROM list_visible_entries(member.id, member.sequence_ranges) entry
        WHERE member.last_sequence_number > member.read_sequence_number
          AND entry.sequence_number > member.read_sequence_number
          AND entry.sender_id <> member.user_id
          AND is_receiptable(entry.kind, entry.deleted_at)
        ORDER BY entry.sequence_number DESC
        LIMIT 100
    ) unread
    WHERE CASE
        WHEN unread.sender_device_id IS NULL OR unread.created_at > device.created_at THEN true
        ELSE (SELECT count(*) > 0 FROM find_message_key(unread.id, device.id))
    END
$$;

-- The sequence numbers up to which every other current member has received and read.
CREATE FUNCTION get_message_status(status_conversation_id uuid, author_id uuid)
RETURNS TABLE (delivered_sequence_number bigint, read_sequence_number bigint)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    WITH other_member AS NOT MATERIALIZED (
        SELECT delivered_sequence_number AS delivered, read_sequence_number AS read
        FROM conversation_members
        WHERE conversation_id = status_conversation_id AND is_current AND user_id <> author_id
    )
    -- With min(), the planner would scan all members: it expects the two of a direct conversation.
    SELECT
        coalesce((SELECT delivered FROM other_member ORDER BY delivered LIMIT 1), 0),
        coalesce((SELECT read FROM other_member ORDER BY read LIMIT 1), 0)
$$;
