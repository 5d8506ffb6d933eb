CREATE TABLE scans (
    id           uuid PRIMARY KEY,
    group_id     uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    created_by   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    upload_id    uuid REFERENCES uploads ON DELETE CASCADE,
    is_photo     boolean NOT NULL,
    pasted_text  text,
    time_zone    text NOT NULL,
    status       text NOT NULL DEFAULT 'reading' CHECK (status IN ('reading', 'ready', 'failed')),
    -- The API's ScanFailure, and its list of ScanItem.
    failure      jsonb,
    items        jsonb,
    created_at   timestamptz NOT NULL,
    CHECK ((upload_id IS NULL) <> (pasted_text IS NULL))
);
CREATE INDEX ON scans (group_id);
CREATE INDEX ON scans (created_by);
CREATE INDEX ON scans (upload_id);
