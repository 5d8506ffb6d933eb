-- A device belongs to a session, so revoking the session stops its pushes.
CREATE TABLE devices (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id   uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    push_token   text NOT NULL UNIQUE,
    platform     text NOT NULL CHECK (platform IN ('ios', 'android')),
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX ON devices (user_id);

-- A member with no row has every category on.
CREATE TABLE notification_preferences (
    group_id            uuid NOT NULL,
    user_id             uuid NOT NULL,
    disabled_categories text[] NOT NULL,
    PRIMARY KEY (group_id, user_id),
    FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

-- Text is rendered on read, in the recipient's language and time zone. Names and users' text are joined, never
-- copied, so that deleting an account, a post or a comment removes them here too.
CREATE TABLE notifications (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id         uuid NOT NULL,
    group_id        uuid NOT NULL,
    actor_id        uuid REFERENCES users ON DELETE SET NULL,
    kind            text NOT NULL,
    target_type     text NOT NULL,
    target_id       uuid NOT NULL,
    post_id         uuid REFERENCES posts ON DELETE CASCADE,
    comment_id      uuid REFERENCES comments ON DELETE CASCADE,
    details         jsonb NOT NULL,
    delivery_status text NOT NULL DEFAULT 'pending' CHECK (delivery_status IN ('pending', 'sent', 'unsent')),
    created_at      timestamptz NOT NULL,
    read_at         timestamptz,
    FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications USING brin (created_at);

-- One row for each reminder that has come due. The primary key makes concurrent instances create it once.
CREATE TABLE reminders (
    -- The id of an event or a sign-up.
    target_id       uuid NOT NULL,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    fire_at         timestamptz NOT NULL,
    PRIMARY KEY (user_id, target_id, fire_at)
);
