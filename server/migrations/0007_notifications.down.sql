DROP TABLE reminders, notifications, notification_preferences, devices;
