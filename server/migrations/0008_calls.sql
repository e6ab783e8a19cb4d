CREATE TYPE call_state AS ENUM ('ringing', 'active', 'ended');
CREATE TYPE call_outcome AS ENUM ('completed', 'missed', 'declined', 'busy');

CREATE TABLE calls (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations,
    -- No foreign key to users here or below, for the reason given on the messages table.
    started_by uuid NOT NULL,
    state call_state NOT NULL DEFAULT 'ringing',
    outcome call_outcome,
    -- Incremented by every change, so that clients can discard an older snapshot.
    version integer NOT NULL DEFAULT 0,
    started_at timestamptz NOT NULL,
    answered_at timestamptz,
    -- Since when an active call has had fewer than two participants.
    alone_since timestamptz,
    ended_at timestamptz,
    CHECK ((state = 'ended') = (ended_at IS NOT NULL)),
    CHECK ((state = 'ended') = (outcome IS NOT NULL))
);

CREATE UNIQUE INDEX calls_live_conversation_idx ON calls (conversation_id) WHERE state <> 'ended';

CREATE TYPE invitation_status AS ENUM ('ringing', 'joined', 'declined', 'busy', 'missed');

-- One row per user who was a member when the call started, or who joined it later.
CREATE TABLE call_invitations (
    call_id uuid NOT NULL REFERENCES calls,
    user_id uuid NOT NULL,
    status invitation_status NOT NULL,
    -- A copy of the call's, which orders a user's call history.
    started_at timestamptz NOT NULL,
    PRIMARY KEY (call_id, user_id)
);

CREATE INDEX call_invitations_history_idx ON call_invitations (user_id, started_at, call_id);

-- The users who are in a call now. Every join has a new id, and so new peer connections.
CREATE TABLE call_participants (
    id uuid PRIMARY KEY,
    call_id uuid NOT NULL REFERENCES calls,
    user_id uuid NOT NULL CONSTRAINT call_participants_user_key UNIQUE,
    device_id uuid NOT NULL,
    -- The call's version at the join. Of two participants, the later one sends the offers.
    joined_version integer NOT NULL,
    is_microphone_on boolean NOT NULL,
    is_camera_on boolean NOT NULL,
    lease_expires_at timestamptz NOT NULL
);

CREATE INDEX call_participants_call_idx ON call_participants (call_id);

-- The users who may take part in each call: current members, unless a block closes a direct chat.
CREATE VIEW eligible_call_users AS
SELECT call.id AS call_id, member.user_id
FROM calls call
JOIN member_conversations member ON member.id = call.conversation_id
WHERE member.is_current AND NOT is_blocked_between(member.user_id, member.peer_id);

-- The participants who may still be in their call.
CREATE VIEW authorized_call_participants AS
SELECT participant.*
FROM call_participants participant
JOIN eligible_call_users USING (call_id, user_id)
JOIN devices device ON device.id = participant.device_id
WHERE device.status = 'active';
