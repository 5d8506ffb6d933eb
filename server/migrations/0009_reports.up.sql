CREATE TABLE reports (
    id               uuid PRIMARY KEY,
    group_id         uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    reporter_id      uuid REFERENCES users ON DELETE SET NULL,
    reported_user_id uuid REFERENCES users ON DELETE CASCADE,
    target_type      text NOT NULL CHECK (target_type IN ('post', 'comment', 'message', 'member')),
    target_id        uuid NOT NULL,
    -- The reported text at the time of the report, which a later edit does not change.
    excerpt          text NOT NULL,
    reason           text NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'childSafety', 'other')),
    note             text NOT NULL,
    resolution       text CHECK (resolution IN ('dismissed', 'contentRemoved')),
    created_at       timestamptz NOT NULL,
    resolved_at      timestamptz
);
CREATE INDEX ON reports (group_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX ON reports (group_id, target_id, target_type, reporter_id) WHERE resolution IS NULL;
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
