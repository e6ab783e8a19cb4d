ALTER TABLE users
    ADD COLUMN suspended_at timestamptz,
    ADD COLUMN deleted_at timestamptz,
    -- When the last content of a deleted account was removed.
    ADD COLUMN erased_at timestamptz,
    ADD COLUMN is_active boolean NOT NULL
        GENERATED ALWAYS AS (suspended_at IS NULL AND deleted_at IS NULL) STORED;

CREATE INDEX users_erasure_idx ON users (deleted_at)
    WHERE deleted_at IS NOT NULL AND erased_at IS NULL;

-- The usernames of deleted accounts, with no link to those accounts.
CREATE TABLE retired_usernames (
    username_hash bytea PRIMARY KEY
);

CREATE TABLE reviewers (
    user_id uuid PRIMARY KEY REFERENCES users
);

CREATE TABLE reviewer_sessions (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES reviewers ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE TYPE review_action AS ENUM (
    'selfie_viewed',
    'residence_document_viewed',
    'id_document_viewed',
    'verification_approved',
    'verification_rejected',
    'report_dismissed',
    'content_removed',
    'account_suspended',
    'account_reinstated',
    'store_approved',
    'store_rejected',
    'store_suspended',
    'refund_approved',
    'refund_denied'
);

CREATE TABLE review_log (
    id uuid PRIMARY KEY,
    reviewer_id uuid NOT NULL REFERENCES users,
    action review_action NOT NULL,
    -- The verification, report, store, order or user; the action determines its table.
    item_id uuid NOT NULL,
    -- The user whom the item concerns.
    subject_id uuid NOT NULL REFERENCES users,
    reason text,
    created_at timestamptz NOT NULL,
    CHECK (reviewer_id <> subject_id)
);

CREATE INDEX review_log_created_idx ON review_log (created_at, id);

CREATE TABLE verifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    -- No foreign keys: the row outlives its files.
    selfie_ref uuid NOT NULL,
    residence_document_ref uuid NOT NULL,
    id_document_ref uuid NOT NULL,
    status verification_status NOT NULL DEFAULT 'pending' CHECK (status <> 'none'),
    reason text,
    submitted_at timestamptz NOT NULL,
    reviewed_at timestamptz,
    files_deleted_at timestamptz,
    CHECK ((status = 'pending') = (reviewed_at IS NULL)),
    CHECK ((status = 'rejected') = (reason IS NOT NULL))
);

CREATE INDEX verifications_user_idx ON verifications (user_id, submitted_at);
CREATE UNIQUE INDEX verifications_open_key ON verifications (user_id) WHERE status <> 'rejected';
CREATE INDEX verifications_queue_idx ON verifications (submitted_at, id) WHERE status = 'pending';
CREATE INDEX verifications_retention_idx ON verifications (reviewed_at)
    WHERE files_deleted_at IS NULL;

CREATE TYPE report_target_type AS ENUM ('user', 'moment', 'comment', 'message');
CREATE TYPE report_reason AS ENUM (
    'spam', 'scam', 'harassment', 'inappropriate', 'impersonation', 'other'
);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    reported_user_id uuid NOT NULL REFERENCES users,
    target_type report_target_type NOT NULL,
    target_id uuid NOT NULL,
    reason report_reason NOT NULL,
    details text,
    -- The caption or comment when it was reported, or the text that the reporter sent for a message.
    content_text text,
    created_at timestamptz NOT NULL,
    decided_at timestamptz,
    CHECK (reporter_id <> reported_user_id)
);

CREATE UNIQUE INDEX reports_open_key ON reports (reporter_id, target_type, target_id)
    WHERE decided_at IS NULL;
CREATE INDEX reports_queue_idx ON reports (created_at, id) WHERE decided_at IS NULL;
CREATE INDEX reports_reported_user_idx ON reports (reported_user_id);
CREATE INDEX reports_decided_idx ON reports (decided_at) WHERE decided_at IS NOT NULL;

-- Account deletion finds a user's content through these.
CREATE INDEX media_uploader_idx ON media (uploader_id);
CREATE INDEX moment_reactions_author_idx ON moment_reactions (author_id);

-- The files that an open report lets reviewers read: a Moment's media, or a user's profile photo.
CREATE VIEW reported_media AS
SELECT report.id AS report_id, media.id AS media_ref, media.position
FROM reports report
JOIN media ON media.parent_id = report.target_id AND media.discarded_at IS NULL
WHERE report.decided_at IS NULL
    AND (report.target_type, media.purpose) IN (('moment', 'moment'), ('user', 'profile_photo'));
