CREATE VIEW unused_uploads AS
SELECT u.id, u.created_by, u.created_at
FROM uploads u
WHERE NOT EXISTS (SELECT FROM attachments a WHERE a.upload_id = u.id)
  AND NOT EXISTS (SELECT FROM users WHERE users.photo_upload_id = u.id)
  AND NOT EXISTS (SELECT FROM groups g WHERE g.photo_upload_id = u.id)
  AND NOT EXISTS (SELECT FROM scans s WHERE s.upload_id = u.id);
