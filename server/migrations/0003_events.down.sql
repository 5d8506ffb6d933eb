DROP VIEW invitee_rsvps, event_invitees, event_viewers;
DROP FUNCTION is_event_visible;
DROP TABLE rsvps, events, series;
