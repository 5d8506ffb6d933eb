CREATE TABLE threads (
    id            uuid PRIMARY KEY,
    group_id      uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    -- Empty for the group-wide thread, which the app names.
    title         text NOT NULL CHECK (char_length(title) <= 60),
    is_group_wide boolean NOT NULL DEFAULT false,
    created_by    uuid REFERENCES users ON DELETE SET NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX ON threads (group_id);
CREATE UNIQUE INDEX ON threads (group_id) WHERE is_group_wide;
CREATE INDEX ON threads (created_by);

CREATE TABLE messages (
    id         uuid PRIMARY KEY,
    sequence   bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    thread_id  uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    author_id  uuid REFERENCES users ON DELETE SET NULL,
    text       text NOT NULL CHECK (char_length(text) <= 4000),
    created_at timestamptz NOT NULL,
    -- A deleted message keeps its row with empty text, so that a retried send does not restore it.
    deleted_at timestamptz
);
CREATE INDEX ON messages (thread_id, sequence DESC) INCLUDE (author_id, deleted_at);
CREATE INDEX ON messages (author_id);

-- A user's read marker and mute setting for a thread.
CREATE TABLE thread_states (
    thread_id          uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_read_sequence bigint NOT NULL DEFAULT 0,
    is_muted           boolean NOT NULL DEFAULT false,
    PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX ON thread_states (user_id);

-- Each member's unread messages in each thread, counted among the latest 100 after the read marker.
CREATE VIEW thread_unread_counts AS
SELECT t.id AS thread_id, t.group_id, m.user_id, coalesce(s.is_muted, false)::boolean AS is_muted,
       (SELECT count(*)
        FROM (SELECT author_id, created_at, deleted_at
              FROM messages
              WHERE thread_id = t.id AND sequence > coalesce(s.last_read_sequence, 0)
              ORDER BY sequence DESC
              LIMIT 100) latest
        WHERE latest.deleted_at IS NULL
          AND latest.created_at >= m.joined_at
          AND latest.author_id IS DISTINCT FROM m.user_id
          AND NOT EXISTS (SELECT FROM blocks b WHERE b.user_id = m.user_id AND b.blocked_user_id = latest.author_id)
       )::integer AS unread_count
FROM threads t
JOIN active_memberships m ON m.group_id = t.group_id
LEFT JOIN thread_states s ON s.thread_id = t.id AND s.user_id = m.user_id;
