-- name: ListSignUpDetails :many
-- The rule of a linked series is that of the event series which it follows.
-- LIMIT 1 makes the planner look rows up by id instead of reading all sign-ups of the user's groups, or all series.
SELECT sqlc.embed(s), v.role, e.title AS event_title,
       rule.weekdays, coalesce(rule.until_date, s.event_date)::date AS until_date,
       to_json(ARRAY(
           SELECT slot
           FROM (SELECT slots.id, slots.key, slots.label, slots.capacity,
                        ARRAY(SELECT claim
                              FROM (SELECT c.user_id, u.display_name, u.photo_upload_id, h.name AS household_name, c.note
                                    FROM claims c
                                    JOIN users u ON u.id = c.user_id
                                    JOIN active_memberships m ON m.group_id = s.group_id AND m.user_id = c.user_id
                                    JOIN households h ON h.id = m.household_id
                                    WHERE c.slot_id = slots.id
                                    ORDER BY c.created_at, c.user_id) claim) AS claims
                 FROM slots
                 WHERE slots.sign_up_id = s.id
                 ORDER BY slots.position) slot
       ))::json AS slots
FROM sign_ups s
CROSS JOIN LATERAL (SELECT sv.role FROM sign_up_viewers sv WHERE sv.sign_up_id = s.id AND sv.user_id = @user_id LIMIT 1) v
LEFT JOIN events e ON e.id = s.event_id
LEFT JOIN LATERAL (
    SELECT followed.weekdays, followed.until_date
    FROM series own
    JOIN series followed ON followed.id = coalesce(own.event_series_id, own.id)
    WHERE own.id = s.series_id
    LIMIT 1
) rule ON true
WHERE s.id = ANY (@ids::uuid[]) AND s.deleted_at IS NULL
ORDER BY s.start_at, s.id;

-- name: ListSignUpIDsOfEvent :many
SELECT id FROM sign_ups WHERE event_id = @event_id::uuid AND deleted_at IS NULL ORDER BY created_at LIMIT @row_limit::integer;

-- name: ListSignUpsCreatedWith :many
-- Returns the sign-up with this id and the other occurrences of its series.
SELECT s.* FROM sign_ups s WHERE s.id = @id
UNION
SELECT s.* FROM sign_ups s JOIN sign_ups first ON first.series_id = s.series_id WHERE first.id = @id;

-- name: LockSeriesOfSignUp :exec
-- Every write locks a series before its occurrences.
SELECT s.id
FROM series s
JOIN sign_up_viewers v ON v.series_id = s.id
WHERE v.sign_up_id = @sign_up_id AND v.user_id = @user_id
FOR NO KEY UPDATE OF s;

-- name: LockVisibleSignUp :one
-- Returns a deleted sign-up too.
SELECT sqlc.embed(s), v.role
FROM sign_ups s
JOIN sign_up_viewers v ON v.sign_up_id = s.id
WHERE s.id = @id AND v.user_id = @user_id
FOR NO KEY UPDATE OF s;

-- name: LockSignUpsOfEvents :many
SELECT * FROM sign_ups WHERE event_id = ANY (@event_ids::uuid[]) ORDER BY occurrence_date, id FOR NO KEY UPDATE;

-- name: InsertSignUps :copyfrom
-- The columns are in table order, so that a SignUp converts to InsertSignUpsParams.
INSERT INTO sign_ups (id, group_id, series_id, occurrence_date, detached, event_id, title, event_date, time_zone,
                      start_at, end_at, status, version, created_by, created_at, updated_at, deleted_at,
                      is_removed_by_rule, is_edited)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19);

-- name: UpdateSignUps :batchexec
UPDATE sign_ups
SET series_id = @series_id, occurrence_date = @occurrence_date, detached = @detached, event_id = @event_id,
    title = @title, event_date = @event_date, time_zone = @time_zone,
    start_at = @start_at, end_at = @end_at, status = @status,
    deleted_at = @deleted_at, is_removed_by_rule = @is_removed_by_rule, is_edited = @is_edited,
    version = version + 1, updated_at = @now
WHERE id = @id;

-- name: ListSignUpViewerSummaries :many
-- For each viewer: the earliest of the given sign-ups that they see, and how many they see.
SELECT user_id, (array_agg(sign_up_id ORDER BY start_at))[1]::uuid AS first_sign_up_id, count(*)::integer AS date_count
FROM sign_up_viewers
WHERE sign_up_id = ANY (@sign_up_ids::uuid[])
GROUP BY user_id;

-- name: ListSignUpViewerIDs :many
SELECT user_id FROM sign_up_viewers WHERE sign_up_id = @sign_up_id;

-- name: ListSeriesOccurrenceDates :many
SELECT occurrence_date::date FROM sign_ups WHERE series_id = @series_id::uuid;

-- name: IsSignUpViewer :one
SELECT EXISTS (SELECT FROM sign_up_viewers WHERE sign_up_id = @sign_up_id AND user_id = @user_id);
