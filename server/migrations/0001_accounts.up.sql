CREATE TABLE users (
    id                   uuid PRIMARY KEY,
    display_name         text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
    email                text UNIQUE,
    password_hash        text,
    phone                text UNIQUE,
    photo_upload_id      uuid,
    reminder_lead_min    integer NOT NULL DEFAULT 60 CHECK (reminder_lead_min IN (15, 30, 60, 120, 1440)),
    -- NULL until reminder_lead_min first changes. No reminder fires for an earlier time.
    reminder_lead_set_at timestamptz,
    time_zone            text NOT NULL DEFAULT 'UTC',
    language             text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'es')),
    created_at           timestamptz NOT NULL,
    CHECK (email IS NOT NULL OR phone IS NOT NULL)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE verification_codes (
    id            uuid NOT NULL UNIQUE,
    purpose       text NOT NULL CHECK (purpose IN ('phoneSignIn', 'passwordReset')),
    -- An E.164 phone number or a lowercase email address.
    recipient     text NOT NULL,
    language      text NOT NULL,
    -- NULL until the delivery job generates the code, which is therefore never stored in plain text.
    code_hash     text,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (purpose, recipient)
);

CREATE TABLE uploads (
    id           uuid PRIMARY KEY,
    created_by   uuid REFERENCES users ON DELETE SET NULL,
    kind         text NOT NULL CHECK (kind IN ('photo', 'file')),
    name         text NOT NULL,
    content_type text NOT NULL,
    size_bytes   integer NOT NULL,
    width        integer,
    height       integer,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON uploads (created_by);

ALTER TABLE users ADD FOREIGN KEY (photo_upload_id) REFERENCES uploads ON DELETE SET NULL;
CREATE INDEX ON users (photo_upload_id) WHERE photo_upload_id IS NOT NULL;

CREATE TABLE blocks (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, blocked_user_id),
    CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);

-- Revocable URLs that expose a user's schedule without a session.
CREATE TABLE share_links (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('calendar', 'schedule')),
    token      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, kind)
);
