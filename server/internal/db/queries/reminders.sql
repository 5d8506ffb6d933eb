-- name: CreateTimedEventReminders :many
-- Creates the reminders whose fire_at lies in (window_start, now], and returns those that did not exist.
WITH created AS (
    INSERT INTO reminders (target_id, user_id, fire_at)
    SELECT e.id, c.user_id, e.start_at - lead.duration
    FROM (SELECT minutes, make_interval(mins => minutes) AS duration
          FROM unnest(ARRAY[15, 30, 60, 120, 1440]) AS minutes) lead
    JOIN events e ON e.start_at > sqlc.arg(window_start)::timestamptz + lead.duration
                 AND e.start_at <= sqlc.arg(now)::timestamptz + lead.duration
    JOIN event_reminder_candidates c ON c.event_id = e.id AND c.reminder_lead_min = lead.minutes
    WHERE e.deleted_at IS NULL AND e.status = 'scheduled' AND e.start_date IS NULL
      AND e.start_at - lead.duration >= greatest(c.eligible_at, c.reminder_lead_set_at)
    ORDER BY e.id, c.user_id
    ON CONFLICT DO NOTHING
    RETURNING target_id, user_id
)
SELECT sqlc.embed(e), array_agg(created.user_id)::uuid[] AS user_ids
FROM created
JOIN events e ON e.id = created.target_id
GROUP BY e.id;

-- name: CreateAllDayEventReminders :many
-- Creates the reminders of the users in time_zone for all-day events that start on event_date.
WITH created AS (
    INSERT INTO reminders (target_id, user_id, fire_at)
    SELECT e.id, c.user_id, @fire_at::timestamptz
    FROM events e
    JOIN event_reminder_candidates c ON c.event_id = e.id
    WHERE e.deleted_at IS NULL AND e.status = 'scheduled' AND e.start_date = @event_date::date
      AND c.time_zone = @time_zone::text AND c.eligible_at <= @fire_at::timestamptz
    ORDER BY e.id, c.user_id
    ON CONFLICT DO NOTHING
    RETURNING target_id, user_id
)
SELECT sqlc.embed(e), array_agg(created.user_id)::uuid[] AS user_ids
FROM created
JOIN events e ON e.id = created.target_id
GROUP BY e.id;

-- name: CreateSignUpReminders :many
-- Creates the reminders of the claimers in time_zone for sign-ups on event_date.
WITH created AS (
    INSERT INTO reminders (target_id, user_id, fire_at)
    SELECT DISTINCT s.id, c.user_id, @fire_at::timestamptz
    FROM sign_ups s
    JOIN slots ON slots.sign_up_id = s.id
    JOIN claims c ON c.slot_id = slots.id
    JOIN sign_up_viewers v ON v.sign_up_id = s.id AND v.user_id = c.user_id
    JOIN users u ON u.id = c.user_id
    WHERE s.deleted_at IS NULL AND s.status = 'scheduled' AND s.event_date = @event_date::date
      AND u.time_zone = @time_zone::text AND c.created_at <= @fire_at::timestamptz
    ORDER BY s.id, c.user_id
    ON CONFLICT DO NOTHING
    RETURNING target_id, user_id
)
SELECT s.id, s.group_id, s.title, s.event_date, created.user_id,
       string_agg(slots.label, ', ' ORDER BY slots.position)::text AS slot_labels
FROM created
JOIN sign_ups s ON s.id = created.target_id
JOIN slots ON slots.sign_up_id = s.id
JOIN claims c ON c.slot_id = slots.id AND c.user_id = created.user_id
GROUP BY s.id, created.user_id;

-- name: ListUserTimeZones :many
SELECT DISTINCT time_zone FROM users;

-- name: DeleteRemindersBefore :exec
DELETE FROM reminders WHERE fire_at < @cutoff;
