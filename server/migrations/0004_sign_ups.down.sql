DROP VIEW sign_up_viewers;
DROP TABLE claims, slots, series_slots, sign_ups;
