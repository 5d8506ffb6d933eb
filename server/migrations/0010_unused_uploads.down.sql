DROP VIEW unused_uploads;
