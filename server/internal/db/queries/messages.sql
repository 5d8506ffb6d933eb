-- name: CreateMessage :one
-- Returns no row if the author is not an active member of the thread's group, or if id exists.
WITH thread AS (
    SELECT t.id, t.group_id
    FROM threads t
    JOIN active_memberships m ON m.group_id = t.group_id
    WHERE t.id = @thread_id AND m.user_id = @author_id
), message AS (
    INSERT INTO messages (id, thread_id, author_id, text, created_at)
    SELECT @id, thread.id, @author_id, @text, @created_at FROM thread
    ON CONFLICT (id) DO NOTHING
    RETURNING messages.sequence, messages.created_at
)
SELECT thread.group_id, message.sequence, message.created_at,
       author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id
FROM thread, message, users author
WHERE author.id = @author_id;

-- name: GetMessage :one
SELECT sqlc.embed(m), author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id
FROM messages m
LEFT JOIN users author ON author.id = m.author_id
WHERE m.id = @id;

-- name: GetMessagePage :one
-- Returns no row unless user_id is an active member of the thread's group. The messages' index covers the subquery.
SELECT sqlc.embed(v),
       ARRAY(SELECT m.sequence
             FROM messages m
             WHERE m.thread_id = @thread_id AND m.sequence < @before_sequence AND m.deleted_at IS NULL
               AND NOT EXISTS (SELECT FROM blocks b WHERE b.user_id = @user_id AND b.blocked_user_id = m.author_id)
             ORDER BY m.sequence DESC
             LIMIT @row_limit::integer)::bigint[] AS sequences
FROM threads t
JOIN active_memberships viewer ON viewer.group_id = t.group_id
JOIN content_versions v ON v.group_id = t.group_id
WHERE t.id = @thread_id AND viewer.user_id = @user_id;

-- name: ListMessages :many
SELECT sqlc.embed(m), author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id
FROM messages m
LEFT JOIN users author ON author.id = m.author_id
WHERE m.thread_id = @thread_id AND m.sequence = ANY (@sequences::bigint[]) AND m.deleted_at IS NULL;

-- name: GetMessageDelivery :one
SELECT sqlc.embed(m), author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id,
       ARRAY(SELECT b.user_id FROM blocks b WHERE b.blocked_user_id = m.author_id)::uuid[] AS blocker_ids
FROM messages m
LEFT JOIN users author ON author.id = m.author_id
WHERE m.id = @id AND m.deleted_at IS NULL;

-- name: DeleteMessage :one
UPDATE messages m SET text = '', deleted_at = @deleted_at::timestamptz
FROM threads t
WHERE m.id = @id AND m.deleted_at IS NULL AND t.id = m.thread_id AND t.group_id = @group_id
RETURNING m.thread_id;
