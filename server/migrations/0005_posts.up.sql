CREATE TABLE posts (
    id         uuid PRIMARY KEY,
    group_id   uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    -- NULL once the author has deleted their account.
    author_id  uuid REFERENCES users ON DELETE SET NULL,
    text       text NOT NULL CHECK (char_length(text) <= 4000),
    pinned     boolean NOT NULL DEFAULT false,
    -- A linked post takes its viewers, its feed position and its expiry from the event or sign-up.
    event_id   uuid REFERENCES events ON DELETE CASCADE,
    sign_up_id uuid REFERENCES sign_ups ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    edited_at  timestamptz,
    CHECK (event_id IS NULL OR sign_up_id IS NULL)
);
CREATE INDEX ON posts (group_id, created_at DESC, id DESC);
CREATE INDEX ON posts (group_id) WHERE pinned;
CREATE INDEX ON posts (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX ON posts (sign_up_id) WHERE sign_up_id IS NOT NULL;
CREATE INDEX ON posts (author_id);

CREATE TABLE attachments (
    id        uuid PRIMARY KEY,
    post_id   uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    upload_id uuid REFERENCES uploads ON DELETE CASCADE,
    link_url  text,
    position  integer NOT NULL,
    CHECK ((upload_id IS NULL) <> (link_url IS NULL))
);
CREATE INDEX ON attachments (post_id, (upload_id IS NULL), position);
CREATE INDEX ON attachments (upload_id) WHERE upload_id IS NOT NULL;

CREATE TABLE polls (
    id      uuid PRIMARY KEY,
    post_id uuid NOT NULL UNIQUE REFERENCES posts ON DELETE CASCADE,
    multi   boolean NOT NULL
);

CREATE TABLE poll_options (
    id       uuid PRIMARY KEY,
    poll_id  uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
    label    text NOT NULL,
    position integer NOT NULL,
    UNIQUE (poll_id, id)
);

CREATE TABLE poll_votes (
    poll_id   uuid NOT NULL,
    option_id uuid NOT NULL,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (poll_id, option_id, user_id),
    FOREIGN KEY (poll_id, option_id) REFERENCES poll_options (poll_id, id) ON DELETE CASCADE
);
CREATE INDEX ON poll_votes (user_id);

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id  uuid REFERENCES users ON DELETE SET NULL,
    text       text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 4000),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (post_id, created_at, id) INCLUDE (author_id);
CREATE INDEX ON comments (author_id);

-- Who may see each post. It repeats the post's columns so that a query needs no second join on posts.
CREATE VIEW post_viewers AS
SELECT p.id AS post_id, m.user_id, m.role,
       p.group_id, p.author_id, p.text, p.pinned, p.event_id, p.sign_up_id, p.created_at, p.edited_at
FROM posts p
JOIN active_memberships m ON m.group_id = p.group_id
-- A linked post has the viewers of its event or of its sign-up's event, if there is one.
WHERE (coalesce(p.event_id, p.sign_up_id) IS NULL
       OR (SELECT is_event_visible(e.invited_household_ids, e.is_private, e.created_by, m.user_id, m.household_id, m.role) IS TRUE
           FROM events e
           WHERE e.id = coalesce(p.event_id, (SELECT s.event_id FROM sign_ups s WHERE s.id = p.sign_up_id))
          ) IS NOT FALSE)
  AND NOT EXISTS (SELECT FROM blocks b WHERE b.user_id = m.user_id AND b.blocked_user_id = p.author_id);

-- The event or sign-up of each linked post. The post expires when that ends or is deleted.
CREATE VIEW post_links AS
SELECT p.id AS post_id, p.event_id, p.sign_up_id, e.title, e.start_at, e.start_date AS date, e.deleted_at,
       least(e.end_at, e.deleted_at)::timestamptz AS expires_at
FROM posts p
JOIN events e ON e.id = p.event_id
UNION ALL
SELECT p.id, p.event_id, p.sign_up_id, s.title, s.start_at, s.event_date, s.deleted_at, least(s.end_at, s.deleted_at)
FROM posts p
JOIN sign_ups s ON s.id = p.sign_up_id;

-- The events and sign-ups that each user may see, without deleted ones.
CREATE VIEW schedule_entries AS
SELECT event_id AS id, true::boolean AS is_event, group_id, series_id, start_at, end_at, user_id
FROM event_viewers
WHERE deleted_at IS NULL
UNION ALL
SELECT sign_up_id, false, group_id, series_id, start_at, end_at, user_id
FROM sign_up_viewers
WHERE deleted_at IS NULL;
