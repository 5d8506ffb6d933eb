-- name: CreateReport :execrows
-- Inserts nothing if id exists, or if the reporter has an unresolved report of the same target.
INSERT INTO reports (id, group_id, reporter_id, reported_user_id, target_type, target_id, excerpt, reason, note, created_at)
VALUES (@id, @group_id, @reporter_id::uuid, @reported_user_id, @target_type, @target_id, @excerpt, @reason, @note, @created_at)
ON CONFLICT DO NOTHING;

-- name: ReviseUnresolvedReport :one
-- Returns no row if the report already has this reason and note.
UPDATE reports SET reason = @reason, note = @note
WHERE group_id = @group_id AND target_id = @target_id AND target_type = @target_type AND reporter_id = @reporter_id::uuid
  AND resolution IS NULL AND (reason <> @reason OR note <> @note)
RETURNING id;

-- name: GetReport :one
SELECT sqlc.embed(r), g.name AS group_name FROM reports r JOIN groups g ON g.id = r.group_id WHERE r.id = @id;

-- name: GetReportTarget :one
-- Returns the author and text of a post, comment or message that user_id may see, or a member and their name.
SELECT v.author_id, v.text
FROM post_viewers v
WHERE @target_type::text = 'post' AND v.post_id = @target_id AND v.group_id = @group_id AND v.user_id = @user_id
UNION ALL
SELECT c.author_id, c.text
FROM comments c
JOIN post_viewers v ON v.post_id = c.post_id
WHERE @target_type::text = 'comment' AND c.id = @target_id AND v.group_id = @group_id AND v.user_id = @user_id
UNION ALL
SELECT m.author_id, m.text
FROM messages m
JOIN threads t ON t.id = m.thread_id
WHERE @target_type::text = 'message' AND m.id = @target_id AND t.group_id = @group_id AND m.deleted_at IS NULL
UNION ALL
SELECT u.id, u.display_name
FROM active_memberships m
JOIN users u ON u.id = m.user_id
WHERE @target_type::text = 'member' AND m.user_id = @target_id AND m.group_id = @group_id;

-- name: ListUnresolvedReports :many
SELECT sqlc.embed(r), u.display_name AS reported_user_name, u.photo_upload_id AS reported_user_photo_upload_id
FROM reports r
LEFT JOIN users u ON u.id = r.reported_user_id
WHERE r.group_id = @group_id AND r.resolution IS NULL AND r.reported_user_id IS DISTINCT FROM @admin_id::uuid
  AND (r.created_at, r.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY r.created_at DESC, r.id DESC
LIMIT @row_limit::integer;

-- name: LockResolvableReport :one
-- An admin may not resolve a report about themselves.
SELECT r.*
FROM reports r
JOIN active_memberships m ON m.group_id = r.group_id AND m.role = 'admin'
WHERE r.id = @id AND m.user_id = @admin_id AND r.reported_user_id IS DISTINCT FROM m.user_id
FOR UPDATE OF r;

-- name: ResolveReports :exec
-- Resolves the report id and, if its content was removed, the other reports of that content.
UPDATE reports r SET resolution = @resolution::text, resolved_at = @resolved_at::timestamptz
FROM reports resolved
WHERE resolved.id = @id AND r.resolution IS NULL
  AND (r.group_id, r.target_id, r.target_type) = (resolved.group_id, resolved.target_id, resolved.target_type)
  AND (r.id = resolved.id OR @resolution::text = 'contentRemoved');
