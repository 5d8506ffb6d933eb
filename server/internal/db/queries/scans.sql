-- name: InsertScan :one
INSERT INTO scans (id, group_id, created_by, upload_id, is_photo, pasted_text, time_zone, created_at)
VALUES (@id, @group_id, @created_by, @upload_id, @is_photo, @pasted_text, @time_zone, @created_at)
RETURNING *;

-- name: GetScan :one
SELECT * FROM scans WHERE id = @id;

-- name: GetOwnScan :one
SELECT s.*
FROM scans s
JOIN active_memberships m ON m.group_id = s.group_id AND m.user_id = s.created_by
WHERE s.id = @id AND s.created_by = @user_id;

-- name: CountReadingScans :one
SELECT count(*)::integer FROM scans WHERE created_by = @user_id AND status = 'reading' AND created_at > @created_after;

-- name: FinishScan :exec
UPDATE scans SET status = @status, failure = @failure, items = @items
WHERE id = @id AND status = 'reading' AND created_at > @created_after;

-- name: ListVisibleEventsInStartRange :many
SELECT e.title, e.type, e.start_at, e.start_date
FROM event_viewers v
JOIN events e ON e.id = v.event_id
WHERE v.group_id = @group_id AND v.user_id = @user_id AND v.deleted_at IS NULL
  AND v.end_at > @from_time::timestamptz AND v.start_at BETWEEN @from_time::timestamptz AND @to_time::timestamptz;

-- name: DeleteExpiredScans :exec
DELETE FROM scans WHERE created_at < @created_before;
