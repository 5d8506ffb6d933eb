DROP VIEW event_reminder_candidates, notification_contents;
DROP INDEX events_start_date_idx, sign_ups_event_date_idx;
DROP TABLE reminders, notifications, notification_preferences, devices;
