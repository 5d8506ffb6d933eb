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
    topic           text NOT NULL,
    target_type     text NOT NULL,
    target_id       uuid NOT NULL,
    post_id         uuid REFERENCES posts ON DELETE CASCADE,
    comment_id      uuid REFERENCES comments ON DELETE CASCADE,
    details         jsonb NOT NULL,
    -- skipped: the recipient had no device, or push is not configured.
    delivery_status text NOT NULL CHECK (delivery_status IN ('skipped', 'pending', 'sent', 'unsent')),
    created_at      timestamptz NOT NULL,
    read_at         timestamptz,
    FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (target_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications USING brin (created_at);

-- The notifications of active members, with everything that their text needs.
-- One about a post shows its current text, so it is omitted while the recipient may not see the post or blocks the actor.
CREATE VIEW notification_contents AS
SELECT n.id, n.user_id, n.group_id, n.kind, n.topic, n.target_type, n.target_id, n.details, n.delivery_status,
       n.created_at, n.read_at, g.name AS group_name, recipient.language, recipient.time_zone,
       actor.display_name AS actor_name, coalesce(c.text, p.text, '')::text AS text
FROM notifications n
JOIN active_memberships m ON m.group_id = n.group_id AND m.user_id = n.user_id
JOIN groups g ON g.id = n.group_id
JOIN users recipient ON recipient.id = n.user_id
LEFT JOIN users actor ON actor.id = n.actor_id
LEFT JOIN posts p ON p.id = n.post_id
LEFT JOIN comments c ON c.id = n.comment_id
WHERE n.post_id IS NULL
   OR (SELECT NOT EXISTS (SELECT FROM blocks b WHERE b.user_id = n.user_id AND b.blocked_user_id = n.actor_id)
       FROM post_viewers v
       WHERE v.post_id = n.post_id AND v.user_id = n.user_id);

-- One row for each reminder that has come due. The primary key makes concurrent instances create it once.
CREATE TABLE reminders (
    -- The id of an event or a sign-up.
    target_id uuid NOT NULL,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    fire_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, target_id, fire_at)
);
CREATE INDEX ON events (start_date) WHERE start_date IS NOT NULL;
CREATE INDEX ON sign_ups (event_date);

-- The invitees of each event who have not declined. A reminder that would fire before eligible_at is not created.
CREATE VIEW event_reminder_candidates AS
SELECT e.id AS event_id, u.id AS user_id, u.time_zone, u.reminder_lead_min, u.reminder_lead_set_at,
       greatest(e.start_set_at, m.joined_at)::timestamptz AS eligible_at
FROM events e
JOIN event_invitees i ON i.event_id = e.id
JOIN memberships m ON m.group_id = e.group_id AND m.user_id = i.user_id
JOIN users u ON u.id = i.user_id
WHERE NOT EXISTS (SELECT FROM rsvps r WHERE r.event_id = e.id AND r.user_id = u.id AND r.answer = 'no');
