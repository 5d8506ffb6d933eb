CREATE EXTENSION unaccent;

-- The form in which names are sorted and searched: lowercase, without accents.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT lower(unaccent(value)) $$;

CREATE TABLE groups (
    id              uuid PRIMARY KEY,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    description     text NOT NULL CHECK (char_length(description) <= 500),
    photo_upload_id uuid REFERENCES uploads ON DELETE SET NULL,
    privacy         text NOT NULL CHECK (privacy IN ('inviteOnly', 'adminApproval')),
    invite_code     text NOT NULL UNIQUE,
    created_by      uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON groups (created_by);
CREATE INDEX ON groups (photo_upload_id) WHERE photo_upload_id IS NOT NULL;

CREATE TABLE households (
    id               uuid PRIMARY KEY,
    group_id         uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    name             text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    phone            text,
    phone_entered_by uuid REFERENCES users ON DELETE SET NULL,
    email            text,
    email_entered_by uuid REFERENCES users ON DELETE SET NULL,
    share_phone      boolean NOT NULL DEFAULT false,
    share_email      boolean NOT NULL DEFAULT false,
    share_children   boolean NOT NULL DEFAULT true,
    -- False for the placeholder that a group's creator has not yet edited.
    is_complete      boolean NOT NULL,
    created_at       timestamptz NOT NULL,
    UNIQUE (group_id, id)
);
CREATE INDEX ON households (phone_entered_by);
CREATE INDEX ON households (email_entered_by);

CREATE TABLE children (
    id           uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    name         text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    position     integer NOT NULL
);
CREATE INDEX ON children (household_id, position);

-- A single-use code that adds a second adult to a household.
CREATE TABLE household_invites (
    code         text PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    expires_at   timestamptz NOT NULL,
    -- A used code still resolves for this user, so that a retried request succeeds.
    used_by      uuid REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON household_invites (household_id);
CREATE INDEX ON household_invites (used_by);

-- Every invite code. A group's own code has no household and does not expire.
CREATE VIEW invites AS
SELECT i.code, h.group_id, i.household_id, i.expires_at, i.used_by
FROM household_invites i
JOIN households h ON h.id = i.household_id
UNION ALL
SELECT invite_code, id, NULL, 'infinity', NULL
FROM groups;

CREATE TABLE memberships (
    group_id     uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    household_id uuid,
    role         text NOT NULL CHECK (role IN ('admin', 'member')),
    status       text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
    joined_at    timestamptz NOT NULL,
    PRIMARY KEY (group_id, user_id),
    FOREIGN KEY (group_id, household_id) REFERENCES households (group_id, id),
    CHECK ((status = 'removed') = (household_id IS NULL))
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (household_id);

CREATE VIEW active_memberships AS
SELECT group_id, user_id, household_id::uuid AS household_id, role, joined_at
FROM memberships
WHERE status = 'active';
