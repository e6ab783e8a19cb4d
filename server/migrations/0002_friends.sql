CREATE TABLE friend_requests (
    requester_id uuid NOT NULL REFERENCES users,
    addressee_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (requester_id, addressee_id),
    CHECK (requester_id <> addressee_id)
);

CREATE INDEX friend_requests_addressee_idx ON friend_requests (addressee_id, created_at);

-- A friendship is two rows, one per direction.
CREATE TABLE friendships (
    user_id uuid NOT NULL REFERENCES users,
    friend_id uuid NOT NULL REFERENCES users,
    -- Whether friend_id is on the close list of user_id.
    is_close boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, friend_id) INCLUDE (is_close),
    CHECK (user_id <> friend_id)
);

CREATE INDEX friendships_friend_idx ON friendships (friend_id, user_id) INCLUDE (is_close);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);

CREATE FUNCTION are_friends(first_user_id uuid, second_user_id uuid) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN EXISTS (
    SELECT FROM friendships WHERE user_id = first_user_id AND friend_id = second_user_id
);

CREATE FUNCTION is_blocked_between(first_user_id uuid, second_user_id uuid) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id = first_user_id AND blocked_id = second_user_id)
       OR (blocker_id = second_user_id AND blocked_id = first_user_id)
);
