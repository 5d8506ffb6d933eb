-- name: LockEventForRsvp :exec
SELECT e.id
FROM events e
JOIN active_memberships m ON m.group_id = e.group_id
WHERE e.id = @event_id AND m.user_id = @user_id
FOR NO KEY UPDATE OF e;

-- name: UpsertRsvp :one
-- Writes the RSVP unless a rule refuses it. Returns the refusal's error code, or ''.
-- Run LockEventForRsvp first, as a separate statement, so that the going count is read after the lock is held.
WITH decision AS (
    SELECT e.id AS event_id, v.user_id,
           CASE
               WHEN NOT v.is_invited THEN 'not_invited'
               WHEN e.status = 'cancelled' THEN 'event_cancelled'
               WHEN e.end_at <= @now::timestamptz THEN 'event_ended'
               WHEN NOT sqlc.narg(child_ids)::uuid[]
                        <@ ARRAY(SELECT c.id FROM children c WHERE c.household_id = v.household_id)
                   THEN 'invalid_request'
               WHEN @answer::text = 'going' AND e.spots IS NOT NULL
                    AND (SELECT count(*) >= e.spots AND NOT bool_or(r.user_id = v.user_id)
                         FROM invitee_rsvps r
                         WHERE r.event_id = e.id AND r.answer = 'going')
                   THEN 'full'
               ELSE ''
           END::text AS refusal_code
    FROM events e
    JOIN event_viewers v ON v.event_id = e.id
    WHERE e.id = @event_id AND v.user_id = @user_id AND e.deleted_at IS NULL
), written AS (
    INSERT INTO rsvps (event_id, user_id, answer, child_ids, updated_at)
    SELECT d.event_id, d.user_id, @answer::text, sqlc.narg(child_ids)::uuid[], @now::timestamptz
    FROM decision d
    WHERE d.refusal_code = ''
    ON CONFLICT (event_id, user_id) DO UPDATE
    SET answer = excluded.answer, child_ids = excluded.child_ids, updated_at = excluded.updated_at
)
SELECT refusal_code FROM decision;

-- name: ListRsvpObserverIDs :many
-- The viewers for whom the RSVP of user_id changes the event: admins, that household, and everyone if it has spots.
SELECT v.user_id
FROM event_viewers v
JOIN events e ON e.id = v.event_id
JOIN active_memberships author ON author.group_id = v.group_id
WHERE v.event_id = @event_id AND author.user_id = @user_id
  AND (v.role = 'admin' OR v.household_id = author.household_id OR e.spots IS NOT NULL);

-- name: DeleteRsvpsOfEvents :exec
DELETE FROM rsvps WHERE event_id = ANY (@event_ids::uuid[]);

-- name: DeleteUninvitedRsvps :exec
DELETE FROM rsvps r
WHERE r.event_id = ANY (@event_ids::uuid[])
  AND NOT EXISTS (SELECT FROM event_invitees i WHERE i.event_id = r.event_id AND i.user_id = r.user_id);

-- name: ListAttendees :many
SELECT r.user_id, u.display_name, u.photo_upload_id, h.name AS household_name, r.answer,
       ARRAY(SELECT c.name
             FROM children c
             WHERE c.household_id = h.id
               AND (r.child_ids IS NULL OR c.id = ANY (r.child_ids))
               AND (h.share_children
                    OR EXISTS (SELECT FROM active_memberships m
                               WHERE m.household_id = h.id AND m.user_id = @viewer_id::uuid))
             ORDER BY c.position)::text[] AS child_names
FROM invitee_rsvps r
JOIN users u ON u.id = r.user_id
JOIN households h ON h.id = r.household_id
WHERE r.event_id = @event_id
ORDER BY fold_text(u.display_name), r.user_id;

-- name: ListUnansweredHouseholds :many
SELECT h.id, h.name, array_agg(i.user_id)::uuid[] AS user_ids
FROM event_invitees i
JOIN households h ON h.id = i.household_id
LEFT JOIN rsvps r ON r.event_id = i.event_id AND r.user_id = i.user_id
WHERE i.event_id = @event_id
GROUP BY h.id
HAVING count(r.user_id) = 0
ORDER BY fold_text(h.name), h.id;

-- name: SetRsvpRequestedAt :exec
UPDATE events SET rsvp_requested_at = @now::timestamptz WHERE id = @id;
