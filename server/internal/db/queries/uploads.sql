-- name: CreateUpload :one
INSERT INTO uploads (id, created_by, kind, name, content_type, size_bytes, width, height, created_at)
VALUES (@id, @created_by::uuid, @kind, @name, @content_type, @size_bytes, @width, @height, @created_at)
RETURNING *;

-- name: GetUploadUsage :one
SELECT count(*)::integer AS upload_count, coalesce(sum(size_bytes), 0)::bigint AS size_bytes
FROM uploads
WHERE created_by = @user_id::uuid AND created_at > @created_after;

-- name: GetInvitePhoto :one
SELECT u.*
FROM invites i
JOIN groups g ON g.id = i.group_id
JOIN uploads u ON u.id = g.photo_upload_id
WHERE i.code = @code AND i.expires_at > @now AND i.used_by IS NULL;

-- name: LockOwnUploads :many
-- The lock keeps the cleanup job from deleting an upload that the transaction is about to use.
SELECT * FROM uploads WHERE id = ANY (@upload_ids::uuid[]) AND created_by = @user_id::uuid FOR KEY SHARE;

-- name: GetVisibleUpload :one
SELECT u.*
FROM uploads u
WHERE u.id = @id
  AND (
    EXISTS (
        SELECT FROM attachments a
        JOIN post_viewers v ON v.post_id = a.post_id
        WHERE a.upload_id = @id AND v.user_id = @user_id::uuid
    )
    OR EXISTS (
        SELECT FROM users subject
        JOIN memberships m ON m.user_id = subject.id
        JOIN active_memberships viewer ON viewer.group_id = m.group_id
        WHERE subject.photo_upload_id = @id AND viewer.user_id = @user_id::uuid
          AND (m.status = 'active' OR (m.status = 'pending' AND viewer.role = 'admin'))
    )
    OR EXISTS (
        SELECT FROM groups g
        JOIN memberships m ON m.group_id = g.id
        WHERE g.photo_upload_id = @id AND m.user_id = @user_id::uuid AND m.status <> 'removed'
    )
    OR EXISTS (SELECT FROM users WHERE users.id = @user_id::uuid AND users.photo_upload_id = @id)
    OR EXISTS (SELECT FROM scans s WHERE s.upload_id = @id AND s.created_by = @user_id::uuid)
    OR EXISTS (SELECT FROM unused_uploads unused WHERE unused.id = @id AND unused.created_by = @user_id::uuid)
  );

-- name: LockExpiredUploads :many
-- An unused upload whose uploader's account is deleted has expired, whatever its age.
SELECT u.id
FROM uploads u
WHERE u.id IN (
    SELECT unused.id FROM unused_uploads unused WHERE unused.created_at < @created_before OR unused.created_by IS NULL
)
LIMIT @row_limit::integer
FOR UPDATE OF u SKIP LOCKED;

-- name: DeleteUnusedUploads :many
DELETE FROM uploads
WHERE uploads.id IN (SELECT unused.id FROM unused_uploads unused WHERE unused.id = ANY (@upload_ids::uuid[]))
RETURNING uploads.id;
