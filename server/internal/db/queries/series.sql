-- name: InsertSeries :copyfrom
-- The columns are in table order, so that a Series converts to InsertSeriesParams.
INSERT INTO series (id, group_id, kind, event_series_id, weekdays, start_date, until_date, time_zone, title, type,
                    start_minute, duration_min, is_all_day, location, notes, arrival_lead_min, spots,
                    invited_household_ids, is_private, is_discontinued, version, created_by, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23);

-- name: GetVisibleEventSeries :one
SELECT sqlc.embed(s), m.role
FROM series s
JOIN active_memberships m ON m.group_id = s.group_id
WHERE s.id = @id AND s.kind = 'event' AND m.user_id = @user_id
  AND is_event_visible(s.invited_household_ids, s.is_private, s.created_by, m.user_id, m.household_id, m.role);

-- name: LockSeries :exec
SELECT s.id
FROM series s
JOIN active_memberships m ON m.group_id = s.group_id
WHERE s.id = @id AND m.user_id = @user_id
FOR NO KEY UPDATE OF s;

-- name: ListSeriesEvents :many
-- Returns deleted occurrences too. They cannot change while the caller holds the lock on the series.
SELECT sqlc.embed(e),
       EXISTS (SELECT FROM event_viewers v
               WHERE v.event_id = e.id AND v.series_id = @series_id::uuid AND v.user_id = @user_id) AS is_visible
FROM events e
WHERE e.series_id = @series_id::uuid
ORDER BY e.occurrence_date;

-- name: UpdateSeries :exec
UPDATE series
SET event_series_id = @event_series_id, weekdays = @weekdays, start_date = @start_date, until_date = @until_date,
    time_zone = @time_zone, title = @title, type = @type, is_all_day = @is_all_day,
    start_minute = @start_minute, duration_min = @duration_min, location = @location, notes = @notes,
    arrival_lead_min = @arrival_lead_min, spots = @spots,
    invited_household_ids = @invited_household_ids, is_private = @is_private, version = version + 1
WHERE id = @id;
