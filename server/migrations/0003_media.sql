CREATE TYPE media_purpose AS ENUM (
    'moment',
    'profile_photo',
    'group_photo',
    'verification_selfie',
    'verification_document',
    'message_attachment'
);

CREATE TYPE media_type AS ENUM ('photo', 'gif', 'video', 'pdf', 'encrypted');

CREATE TABLE media (
    id uuid PRIMARY KEY,
    uploader_id uuid NOT NULL REFERENCES users,
    purpose media_purpose NOT NULL,
    type media_type NOT NULL,
    content_type text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    thumbnail_size_bytes bigint CHECK (thumbnail_size_bytes > 0),
    width integer CHECK (width > 0),
    height integer CHECK (height > 0),
    duration_ms integer CHECK (duration_ms > 0),
    placeholder text,
    -- The row that this file belongs to; the purpose determines its table. NULL until attached.
    parent_id uuid,
    -- Order among the files of one parent.
    position smallint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    -- A discarded file can be neither read nor attached. A periodic job deletes it.
    discarded_at timestamptz
);

CREATE INDEX media_parent_idx ON media (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX media_unattached_idx ON media (created_at) WHERE parent_id IS NULL;
CREATE INDEX media_discarded_idx ON media (discarded_at) WHERE discarded_at IS NOT NULL;

ALTER TABLE users ADD FOREIGN KEY (avatar_ref) REFERENCES media;
CREATE INDEX users_avatar_idx ON users (avatar_ref) WHERE avatar_ref IS NOT NULL;
