CREATE TABLE sign_ups (
    id                 uuid PRIMARY KEY,
    group_id           uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    series_id          uuid REFERENCES series ON DELETE CASCADE,
    occurrence_date    date,
    detached           boolean NOT NULL DEFAULT false,
    -- A linked sign-up moves and cancels with this event, and has the same viewers.
    event_id           uuid REFERENCES events ON DELETE CASCADE,
    title              text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    event_date         date NOT NULL,
    time_zone          text NOT NULL,
    -- The sort key among events: the linked event's start, or the start of event_date in time_zone.
    start_at           timestamptz NOT NULL,
    -- The end of event_date in time_zone.
    end_at             timestamptz NOT NULL,
    status             text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
    version            integer NOT NULL DEFAULT 1,
    created_by         uuid REFERENCES users ON DELETE SET NULL,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    deleted_at         timestamptz,
    -- True when a rule change deleted the sign-up or its event, in which case a later rule change can restore it.
    is_removed_by_rule boolean NOT NULL DEFAULT false,
    -- True once an edit of the sign-up or its series has written the row, which a repeated create must then not change.
    is_edited          boolean NOT NULL DEFAULT false,
    UNIQUE (series_id, occurrence_date),
    CHECK ((series_id IS NULL) = (occurrence_date IS NULL))
);
CREATE INDEX ON sign_ups (group_id, end_at);
CREATE INDEX ON sign_ups (end_at) WHERE deleted_at IS NULL AND status = 'scheduled';
CREATE INDEX ON sign_ups (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX ON sign_ups (created_by);

-- The slots that each new occurrence of a sign-up series starts with.
CREATE TABLE series_slots (
    series_id uuid NOT NULL REFERENCES series ON DELETE CASCADE,
    key       uuid NOT NULL,
    label     text NOT NULL,
    capacity  integer NOT NULL CHECK (capacity BETWEEN 1 AND 50),
    position  integer NOT NULL,
    PRIMARY KEY (series_id, key)
);

CREATE TABLE slots (
    id         uuid PRIMARY KEY,
    sign_up_id uuid NOT NULL REFERENCES sign_ups ON DELETE CASCADE,
    -- Identifies the same slot across the occurrences of a series.
    key        uuid NOT NULL,
    label      text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 80),
    capacity   integer NOT NULL CHECK (capacity BETWEEN 1 AND 50),
    position   integer NOT NULL,
    UNIQUE (sign_up_id, key)
);
CREATE INDEX ON slots (sign_up_id, position);

CREATE TABLE claims (
    slot_id    uuid NOT NULL REFERENCES slots ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note       text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    PRIMARY KEY (slot_id, user_id)
);
CREATE INDEX ON claims (slot_id, created_at, user_id);
CREATE INDEX ON claims (user_id);

-- Who may see each sign-up. Deleted sign-ups are included; filter on deleted_at.
CREATE VIEW sign_up_viewers AS
SELECT s.id AS sign_up_id, s.group_id, s.series_id, s.start_at, s.end_at, s.deleted_at,
       m.user_id, m.household_id, m.role
FROM sign_ups s
JOIN active_memberships m ON m.group_id = s.group_id
LEFT JOIN events e ON e.id = s.event_id
WHERE s.event_id IS NULL
   OR is_event_visible(e.invited_household_ids, e.is_private, e.created_by, m.user_id, m.household_id, m.role);
