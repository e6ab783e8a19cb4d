CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lowercase text without accents, for search. Naming the dictionary makes `unaccent` immutable.
CREATE FUNCTION fold_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN lower(unaccent('unaccent'::regdictionary, value));

-- A LIKE pattern that matches `value` literally.
CREATE FUNCTION escape_like(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN regexp_replace(value, '([\\%_])', '\\\1', 'g');

CREATE TYPE locale AS ENUM ('en', 'pt-BR');
CREATE TYPE verification_status AS ENUM ('none', 'pending', 'verified', 'rejected');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    username text NOT NULL UNIQUE CHECK (username = lower(username)),
    display_name text NOT NULL,
    phone text NOT NULL UNIQUE,
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    password_hash text NOT NULL,
    locale locale NOT NULL,
    avatar_ref uuid,
    verification_status verification_status NOT NULL DEFAULT 'none',
    created_at timestamptz NOT NULL,
    -- Each word follows a space, so that LIKE '% abc%' matches the start of any word.
    search_text text NOT NULL
        GENERATED ALWAYS AS (fold_text(' ' || username || ' ' || display_name)) STORED
);

CREATE INDEX users_search_text_idx ON users USING gin (search_text gin_trgm_ops);

-- What any signed-in user may know about another.
CREATE TYPE user_summary AS (
    id uuid,
    username text,
    display_name text,
    avatar_url text,
    is_verified boolean
);

-- A quoted body, because a parsed one would prevent adding columns with a default to `users`.
CREATE FUNCTION to_user_summary(account users) RETURNS user_summary
    LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT CASE WHEN account.id IS NOT NULL THEN ROW(
        account.id,
        account.username,
        account.display_name,
        '/media/' || account.avatar_ref::text,
        account.verification_status = 'verified'
    )::user_summary END
$$;

CREATE TYPE device_platform AS ENUM ('ios', 'android', 'desktop');
CREATE TYPE device_status AS ENUM ('active', 'signed_out', 'revoked');

-- Rows are never deleted and keys never change, so that old signatures still verify.
CREATE TABLE devices (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    platform device_platform NOT NULL,
    name text NOT NULL,
    status device_status NOT NULL,
    encryption_public_key bytea NOT NULL CHECK (length(encryption_public_key) = 32),
    signing_public_key bytea NOT NULL CHECK (length(signing_public_key) = 32),
    push_token text UNIQUE,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    UNIQUE (user_id, signing_public_key),
    CHECK (status = 'active' OR push_token IS NULL),
    CHECK (status <> 'signed_out' OR platform <> 'desktop')
);

CREATE TABLE sessions (
    device_id uuid PRIMARY KEY REFERENCES devices,
    token_hash bytea NOT NULL UNIQUE
);

CREATE TYPE signup_step AS ENUM ('phone', 'email');

-- Reserves nothing: uniqueness is decided when the user row is inserted.
CREATE TABLE pending_signups (
    id uuid PRIMARY KEY,
    username text NOT NULL,
    display_name text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    locale locale NOT NULL,
    step signup_step NOT NULL DEFAULT 'phone',
    code_hash bytea,
    code_expires_at timestamptz,
    code_requested_at timestamptz NOT NULL,
    wrong_attempt_count integer NOT NULL DEFAULT 0,
    locked_until timestamptz,
    expires_at timestamptz NOT NULL,
    CHECK ((code_hash IS NULL) = (code_expires_at IS NULL))
);

-- Proof that the holder of the nonce has just authenticated as the user.
CREATE TABLE signin_challenges (
    nonce_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);

CREATE INDEX signin_challenges_user_id_idx ON signin_challenges (user_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

-- Fixed-window counters that all nodes share. The key is hashed because it may hold a phone
-- number or an email address that belongs to no user.
CREATE TABLE attempt_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
