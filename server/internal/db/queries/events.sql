-- name: ListEventDetails :many
-- RSVPs are counted only where the viewer receives a count: for admins, and for events with spots.
SELECT sqlc.embed(e), v.role, v.is_invited, own.answer, own.child_ids,
       counts.going_count, counts.maybe_count, counts.no_count,
       (SELECT json_agg(json_build_object('userId', u.id, 'displayName', u.display_name,
                                          'photoUploadId', u.photo_upload_id, 'answer', r.answer)
                        ORDER BY m.joined_at, m.user_id)
        FROM active_memberships m
        JOIN rsvps r ON r.event_id = e.id AND r.user_id = m.user_id
        JOIN users u ON u.id = m.user_id
        WHERE m.household_id = v.household_id AND m.user_id <> v.user_id)::json AS household_rsvps
FROM events e
JOIN event_viewers v ON v.event_id = e.id
LEFT JOIN rsvps own ON own.event_id = e.id AND own.user_id = v.user_id
CROSS JOIN LATERAL (
    SELECT (count(*) FILTER (WHERE r.answer = 'going'))::integer AS going_count,
           (count(*) FILTER (WHERE r.answer = 'maybe'))::integer AS maybe_count,
           (count(*) FILTER (WHERE r.answer = 'no'))::integer AS no_count
    FROM invitee_rsvps r
    WHERE r.event_id = e.id AND (v.role = 'admin' OR e.spots IS NOT NULL)
) counts
WHERE e.id = ANY (@ids::uuid[]) AND v.user_id = @user_id AND e.deleted_at IS NULL
ORDER BY e.start_at, e.id;

-- name: ListGroupEventKeys :many
SELECT event_id, start_at
FROM event_viewers
WHERE group_id = @group_id AND user_id = @user_id AND deleted_at IS NULL
  AND end_at > @range_start AND start_at < @range_end
  AND (start_at, event_id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY start_at, event_id
LIMIT @row_limit::integer;

-- name: GetVisibleEvent :one
-- Returns a deleted event too.
SELECT sqlc.embed(e), v.role
FROM events e
JOIN event_viewers v ON v.event_id = e.id
WHERE e.id = @id AND v.user_id = @user_id;

-- name: LockVisibleEvent :one
-- Returns a deleted event too.
SELECT sqlc.embed(e), v.role
FROM events e
JOIN event_viewers v ON v.event_id = e.id
WHERE e.id = @id AND v.user_id = @user_id
FOR NO KEY UPDATE OF e;

-- name: LockSeriesOfEvent :exec
-- Every write locks a series before its occurrences.
SELECT s.id
FROM series s
JOIN event_viewers v ON v.series_id = s.id
WHERE v.event_id = @event_id AND v.user_id = @user_id
FOR NO KEY UPDATE OF s;

-- name: LockActiveMembership :one
SELECT user_id
FROM memberships
WHERE group_id = @group_id AND user_id = @user_id AND status = 'active'
FOR NO KEY UPDATE;

-- name: ListActiveMemberships :many
SELECT * FROM active_memberships WHERE group_id = @group_id ORDER BY user_id;

-- name: ListEventsByIDs :many
SELECT * FROM events WHERE id = ANY (@ids::uuid[]);

-- name: ListEventIDsCreatedWith :many
-- Returns these ids and those of the other occurrences of their series.
SELECT unnest(@ids::uuid[])::uuid AS id
UNION
SELECT e.id FROM events e JOIN events first ON first.series_id = e.series_id WHERE first.id = ANY (@ids::uuid[]);

-- name: InsertEvents :copyfrom
-- The columns are in table order, so that an Event converts to InsertEventsParams.
INSERT INTO events (id, group_id, series_id, occurrence_date, detached, title, type, start_at, end_at, start_set_at,
                    start_date, end_date, time_zone, location, notes, arrival_lead_min, spots, invited_household_ids,
                    is_private, status, cancellation_reason, previous_start_at, previous_end_at, previous_location,
                    rsvp_requested_at, version, created_by, created_at, updated_at, deleted_at, is_removed_by_rule,
                    is_edited)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23, $24,
        $25, $26, $27, $28, $29, $30, $31, $32);

-- name: UpdateEvents :batchexec
UPDATE events
SET series_id = @series_id, occurrence_date = @occurrence_date, detached = @detached, title = @title, type = @type,
    start_set_at = CASE WHEN start_at = @start_at THEN start_set_at ELSE @now::timestamptz END,
    start_at = @start_at, end_at = @end_at, start_date = @start_date, end_date = @end_date, time_zone = @time_zone,
    location = @location, notes = @notes, arrival_lead_min = @arrival_lead_min, spots = @spots,
    invited_household_ids = @invited_household_ids, is_private = @is_private,
    status = @status, cancellation_reason = @cancellation_reason,
    previous_start_at = @previous_start_at, previous_end_at = @previous_end_at, previous_location = @previous_location,
    deleted_at = @deleted_at, is_removed_by_rule = @is_removed_by_rule, is_edited = @is_edited,
    version = version + 1, updated_at = @now::timestamptz
WHERE id = @id;

-- name: ListEventViewerIDs :many
SELECT user_id FROM event_viewers WHERE event_id = @event_id;
