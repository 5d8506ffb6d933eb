-- name: GetVisibleSignUpSeries :one
-- The rule of a linked series is that of the event series which it follows.
SELECT sqlc.embed(s), m.role, rule.weekdays, rule.until_date
FROM series s
JOIN series rule ON rule.id = coalesce(s.event_series_id, s.id)
JOIN active_memberships m ON m.group_id = s.group_id
WHERE s.id = @id AND s.kind = 'signup' AND m.user_id = @user_id
  AND EXISTS (SELECT FROM sign_up_viewers v WHERE v.series_id = s.id AND v.user_id = m.user_id);

-- name: LockLinkedSignUpSeries :many
SELECT * FROM series WHERE event_series_id = @event_series_id::uuid AND NOT is_discontinued ORDER BY id FOR NO KEY UPDATE;

-- name: DiscontinueSignUpSeries :exec
UPDATE series SET is_discontinued = true, version = version + 1 WHERE id = @id;

-- name: ListVisibleSeriesSignUps :many
-- Returns deleted occurrences too.
SELECT s.*
FROM sign_ups s
JOIN sign_up_viewers v ON v.sign_up_id = s.id
WHERE s.series_id = @series_id::uuid AND v.user_id = @user_id
ORDER BY s.occurrence_date;

-- name: LockVisibleSeriesSignUps :many
-- Returns deleted occurrences too.
SELECT s.*
FROM sign_ups s
JOIN sign_up_viewers v ON v.sign_up_id = s.id
WHERE s.series_id = @series_id::uuid AND v.user_id = @user_id
ORDER BY s.occurrence_date
FOR NO KEY UPDATE OF s;

-- name: ListSeriesSlots :many
SELECT key, label, capacity FROM series_slots WHERE series_id = @series_id ORDER BY position;

-- name: DeleteSeriesSlots :exec
DELETE FROM series_slots WHERE series_id = @series_id;

-- name: InsertSeriesSlots :exec
INSERT INTO series_slots (series_id, key, label, capacity, position)
SELECT @series_id::uuid, unnest(@keys::uuid[]), unnest(@labels::text[]), unnest(@capacities::integer[]),
       generate_subscripts(@keys::uuid[], 1);
