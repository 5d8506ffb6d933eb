-- name: ListScheduleKeys :many
SELECT id, start_at, is_event
FROM schedule_entries
WHERE user_id = @user_id AND (sqlc.narg(group_id)::uuid IS NULL OR group_id = sqlc.narg(group_id)::uuid)
  AND end_at > @range_start AND start_at < @range_end
  AND (start_at, id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY start_at, id
LIMIT @row_limit::integer;

-- name: ListBusyEvents :many
-- The scheduled, timed events in all of the user's groups that the user is invited to and has not declined.
SELECT e.id, e.title, e.start_at, e.end_at, g.name AS group_name
FROM events e
JOIN event_viewers v ON v.event_id = e.id AND v.group_id = e.group_id
JOIN groups g ON g.id = e.group_id
WHERE v.user_id = @user_id AND v.is_invited
  AND e.deleted_at IS NULL AND e.status = 'scheduled' AND e.start_date IS NULL
  AND e.end_at > @range_start AND e.start_at < @range_end
  AND NOT EXISTS (SELECT FROM rsvps r WHERE r.event_id = e.id AND r.user_id = v.user_id AND r.answer = 'no')
ORDER BY e.start_at, e.id
LIMIT @row_limit::integer;
