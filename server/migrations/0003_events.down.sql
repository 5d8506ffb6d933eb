DROP VIEW event_invitees, event_viewers;
DROP TABLE rsvps, events, series;
