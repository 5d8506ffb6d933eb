-- A weekly rule with the defaults of its occurrences, which are events or sign-ups according to kind.
CREATE TABLE series (
    id                    uuid PRIMARY KEY,
    group_id              uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    kind                  text NOT NULL CHECK (kind IN ('event', 'signup')),
    -- For a sign-up series: the event series whose dates it follows.
    event_series_id       uuid REFERENCES series ON DELETE CASCADE,
    -- 0 is Sunday.
    weekdays              integer[] NOT NULL,
    start_date            date NOT NULL,
    until_date            date NOT NULL,
    time_zone             text NOT NULL,
    title                 text NOT NULL,
    type                  text NOT NULL DEFAULT 'other',
    -- Minutes after local midnight.
    start_minute          integer NOT NULL DEFAULT 0 CHECK (start_minute BETWEEN 0 AND 1439),
    duration_min          integer NOT NULL DEFAULT 60 CHECK (duration_min > 0),
    is_all_day            boolean NOT NULL DEFAULT false,
    location              text NOT NULL DEFAULT '',
    notes                 text NOT NULL DEFAULT '',
    arrival_lead_min      integer NOT NULL DEFAULT 0,
    spots                 integer CHECK (spots BETWEEN 1 AND 99),
    invited_household_ids uuid[],
    is_private            boolean NOT NULL DEFAULT false,
    -- For a linked sign-up series: its upcoming dates were deleted, so new events get no sign-up.
    is_discontinued       boolean NOT NULL DEFAULT false,
    version               integer NOT NULL DEFAULT 1,
    created_by            uuid REFERENCES users ON DELETE SET NULL,
    created_at            timestamptz NOT NULL
);
CREATE INDEX ON series (group_id);
CREATE INDEX ON series (created_by);
CREATE INDEX ON series (event_series_id) WHERE event_series_id IS NOT NULL;

CREATE TABLE events (
    id                    uuid PRIMARY KEY,
    group_id              uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    series_id             uuid REFERENCES series ON DELETE CASCADE,
    -- The local date that the series rule produced. It never changes.
    occurrence_date       date,
    detached              boolean NOT NULL DEFAULT false,
    title                 text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    type                  text NOT NULL CHECK (type IN ('practice', 'game', 'tournament', 'other')),
    start_at              timestamptz NOT NULL,
    end_at                timestamptz NOT NULL,
    -- When start_at was last written. No reminder fires for an earlier time.
    start_set_at          timestamptz NOT NULL,
    -- The first and last day of an all-day event; NULL for a timed event.
    start_date            date,
    end_date              date,
    time_zone             text NOT NULL,
    location              text NOT NULL,
    notes                 text NOT NULL DEFAULT '',
    arrival_lead_min      integer NOT NULL DEFAULT 0,
    spots                 integer CHECK (spots BETWEEN 1 AND 99),
    -- NULL invites all members, including later ones.
    invited_household_ids uuid[],
    -- True when the creator's household is the only invitee, which hides the event from admins.
    is_private            boolean NOT NULL DEFAULT false,
    status                text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
    cancellation_reason   text NOT NULL DEFAULT '',
    previous_start_at     timestamptz,
    previous_end_at       timestamptz,
    previous_location     text,
    rsvp_requested_at     timestamptz,
    version               integer NOT NULL DEFAULT 1,
    created_by            uuid REFERENCES users ON DELETE SET NULL,
    created_at            timestamptz NOT NULL,
    updated_at            timestamptz NOT NULL,
    -- A deleted event keeps its row, so that neither a series edit nor a retried create restores it.
    deleted_at            timestamptz,
    -- True when a rule change deleted the occurrence, in which case a later rule change can restore it.
    is_removed_by_rule    boolean NOT NULL DEFAULT false,
    -- True once an edit of the event or its series has written the row, which a repeated create must then not change.
    is_edited             boolean NOT NULL DEFAULT false,
    UNIQUE (series_id, occurrence_date),
    CHECK (end_at > start_at),
    CHECK ((series_id IS NULL) = (occurrence_date IS NULL)),
    CHECK ((start_date IS NULL) = (end_date IS NULL))
);
CREATE INDEX ON events (group_id, end_at);
CREATE INDEX ON events (group_id, end_at, id) WHERE invited_household_ids IS NOT NULL;
CREATE INDEX ON events (start_at) WHERE deleted_at IS NULL AND status = 'scheduled';
CREATE INDEX ON events (created_by);

CREATE TABLE rsvps (
    event_id   uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    answer     text NOT NULL CHECK (answer IN ('going', 'maybe', 'no')),
    -- NULL covers all children of the user's household.
    child_ids  uuid[],
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON rsvps (user_id, event_id);

-- The visibility rule of events and event series. The planner inlines it.
CREATE FUNCTION is_event_visible(
    invited_household_ids uuid[], is_private boolean, created_by uuid, user_id uuid, household_id uuid, role text
) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$
    SELECT invited_household_ids IS NULL
        OR household_id = ANY (invited_household_ids)
        OR user_id = created_by
        OR (role = 'admin' AND NOT is_private)
$$;

-- Who may see each event. Deleted events are included; filter on deleted_at.
CREATE VIEW event_viewers AS
SELECT e.id AS event_id, e.group_id, e.series_id, e.start_at, e.end_at, e.deleted_at,
       m.user_id, m.household_id, m.role,
       (e.invited_household_ids IS NULL OR m.household_id = ANY (e.invited_household_ids))::boolean AS is_invited
FROM events e
JOIN active_memberships m ON m.group_id = e.group_id
WHERE is_event_visible(e.invited_household_ids, e.is_private, e.created_by, m.user_id, m.household_id, m.role);

CREATE VIEW event_invitees AS
SELECT event_id, user_id, household_id FROM event_viewers WHERE is_invited;

-- The RSVPs that count: those of active members whose household is invited.
CREATE VIEW invitee_rsvps AS
SELECT r.event_id, r.user_id, i.household_id, r.answer, r.child_ids
FROM rsvps r
JOIN event_invitees i ON i.event_id = r.event_id AND i.user_id = r.user_id;
