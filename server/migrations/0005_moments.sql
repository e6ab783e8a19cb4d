CREATE TYPE moment_audience AS ENUM ('friends', 'close', 'except', 'only_me');
CREATE TYPE moment_privacy AS ENUM ('friends', 'close', 'only_me');
CREATE TYPE moment_reaction_kind AS ENUM ('like', 'comment');

-- A user without a row has the defaults.
CREATE TABLE moment_settings (
    user_id uuid PRIMARY KEY REFERENCES users,
    privacy moment_privacy NOT NULL DEFAULT 'friends',
    hidden_user_ids uuid[] NOT NULL DEFAULT '{}',
    last_audience moment_audience NOT NULL DEFAULT 'friends',
    last_except_user_ids uuid[] NOT NULL DEFAULT '{}'
);

CREATE TABLE moments (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    caption text,
    audience moment_audience NOT NULL,
    except_user_ids uuid[] NOT NULL,
    audience_version integer NOT NULL DEFAULT 1,
    -- Millisecond precision, so that JavaScript clients sort exactly as the server does.
    created_at timestamptz(3) NOT NULL,
    CHECK ((audience = 'except') = (except_user_ids <> '{}'))
);

CREATE INDEX moments_owner_idx ON moments (owner_id, created_at DESC, id DESC);
CREATE INDEX moments_created_idx ON moments (created_at, id);

CREATE TABLE moment_reactions (
    id uuid PRIMARY KEY,
    moment_id uuid NOT NULL REFERENCES moments ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    kind moment_reaction_kind NOT NULL,
    text text,
    created_at timestamptz(3) NOT NULL,
    CHECK ((kind = 'comment') = (text IS NOT NULL))
);

CREATE INDEX moment_reactions_moment_idx ON moment_reactions (moment_id, kind, created_at, id);
CREATE UNIQUE INDEX moment_reactions_like_key ON moment_reactions (moment_id, author_id)
    WHERE kind = 'like';

CREATE TABLE moment_activities (
    reaction_id uuid NOT NULL REFERENCES moment_reactions ON DELETE CASCADE,
    recipient_id uuid NOT NULL REFERENCES users,
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL,
    PRIMARY KEY (reaction_id, recipient_id)
);

CREATE INDEX moment_activities_recipient_idx
    ON moment_activities (recipient_id, created_at, reaction_id);
CREATE INDEX moment_activities_unread_idx ON moment_activities (recipient_id) WHERE NOT is_read;

-- The rest of this file is the only definition of who sees what. The planner inlines each part.

-- Per owner: the friends whom blocks and the Privacy setting allow to see any Moment.
CREATE VIEW permitted_friends AS
SELECT friendship.user_id AS owner_id, friendship.friend_id AS viewer_id, friendship.is_close
FROM friendships friendship
LEFT JOIN moment_settings settings USING (user_id)
WHERE CASE coalesce(settings.privacy, 'friends')
        WHEN 'friends' THEN true
        WHEN 'close' THEN friendship.is_close
        WHEN 'only_me' THEN false
    END
    AND friendship.friend_id <> ALL (coalesce(settings.hidden_user_ids, '{}'))
    AND NOT EXISTS (
        SELECT FROM blocks WHERE blocker_id = friendship.user_id AND blocked_id = friendship.friend_id
    )
    AND NOT EXISTS (
        SELECT FROM blocks WHERE blocker_id = friendship.friend_id AND blocked_id = friendship.user_id
    );

-- Per Moment: whether its audience includes a friend of the owner.
CREATE FUNCTION is_in_audience(
    viewer_id uuid,
    is_close boolean,
    audience moment_audience,
    except_user_ids uuid[]
) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE audience
    WHEN 'friends' THEN true
    WHEN 'close' THEN is_close
    WHEN 'except' THEN viewer_id <> ALL (except_user_ids)
    WHEN 'only_me' THEN false
END;

-- The friends who see a Moment with the given audience, whether or not that Moment exists.
CREATE FUNCTION list_audience_members(
    moment_owner_id uuid,
    audience moment_audience,
    except_user_ids uuid[]
) RETURNS TABLE (viewer_id uuid)
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT friend.viewer_id
    FROM permitted_friends friend
    WHERE friend.owner_id = moment_owner_id
        AND is_in_audience(friend.viewer_id, friend.is_close, audience, except_user_ids);
END;

-- One row per Moment and user who sees it.
CREATE VIEW visible_moments AS
SELECT viewer.viewer_id, moment.*
FROM moments moment
CROSS JOIN LATERAL (
    SELECT moment.owner_id AS viewer_id
    UNION ALL
    SELECT viewer_id
    FROM list_audience_members(moment.owner_id, moment.audience, moment.except_user_ids)
) viewer;

-- One row per reaction and user who sees it: a viewer of the Moment sees the reactions of its
-- owner, their own, and those of friends whom they share with the owner. Nobody sees a reaction
-- that the owner cannot see and delete.
CREATE VIEW visible_moment_reactions AS
SELECT moment.viewer_id, moment.owner_id AS moment_owner_id, reaction.*
FROM visible_moments moment
JOIN moment_reactions reaction ON reaction.moment_id = moment.id
WHERE reaction.author_id IN (moment.owner_id, moment.viewer_id)
    OR are_friends(moment.viewer_id, reaction.author_id) AND are_friends(moment.owner_id, reaction.author_id);
