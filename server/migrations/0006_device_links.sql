-- A desktop's request to join an account. It has no user until a phone approves it.
CREATE TABLE device_links (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    encryption_public_key bytea NOT NULL,
    signing_public_key bytea NOT NULL,
    -- Not a secret: only its signature yields a session.
    nonce text NOT NULL,
    is_scanned boolean NOT NULL DEFAULT false,
    -- Set by the approval.
    device_id uuid UNIQUE REFERENCES devices,
    expires_at timestamptz NOT NULL
);

CREATE INDEX device_links_expiry_idx ON device_links (expires_at);

CREATE TABLE history_transfers (
    device_id uuid PRIMARY KEY REFERENCES devices,
    -- The phone that approved the link. No other device may write this transfer's keys.
    source_device_id uuid NOT NULL REFERENCES devices,
    total_count bigint NOT NULL,
    transferred_count bigint NOT NULL DEFAULT 0,
    -- The last message that was handled. Messages follow in descending order of these two.
    cursor_conversation_id uuid NOT NULL DEFAULT 'ffffffff-ffff-ffff-ffff-ffffffffffff',
    cursor_sequence_number bigint NOT NULL DEFAULT 9223372036854775807,
    is_completed boolean NOT NULL
);

CREATE TABLE transferred_keys (
    message_id uuid NOT NULL REFERENCES messages,
    device_id uuid NOT NULL REFERENCES history_transfers ON DELETE CASCADE,
    ephemeral_public_key bytea NOT NULL,
    wrapped_key bytea NOT NULL,
    PRIMARY KEY (message_id, device_id)
);

CREATE INDEX transferred_keys_device_idx ON transferred_keys (device_id);

CREATE OR REPLACE FUNCTION find_message_key(key_message_id uuid, key_device_id uuid)
RETURNS TABLE (ephemeral_public_key bytea, wrapped_key bytea)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT ephemeral_public_key, wrapped_keys[array_position(key_device_ids, key_device_id)]
    FROM messages
    WHERE id = key_message_id AND key_device_id = ANY (key_device_ids)
    UNION ALL
    SELECT ephemeral_public_key, wrapped_key
    FROM transferred_keys
    WHERE message_id = key_message_id AND device_id = key_device_id
$$;

-- Whether the sender wrapped a message for the source device and not for the target device.
CREATE FUNCTION is_transferable(key_device_ids uuid[], source_device_id uuid, target_device_id uuid)
RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN source_device_id = ANY (key_device_ids) AND target_device_id <> ALL (key_device_ids);
