-- name: CreateComment :execrows
INSERT INTO comments (id, post_id, author_id, text, created_at)
VALUES (@id, @post_id, @author_id::uuid, @text, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: SetCommentText :exec
UPDATE comments SET text = @text WHERE id = @id;

-- name: GetComment :one
SELECT sqlc.embed(c), author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id
FROM comments c
LEFT JOIN users author ON author.id = c.author_id
WHERE c.id = @id;

-- name: ListComments :many
SELECT sqlc.embed(c), author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id
FROM comments c
LEFT JOIN users author ON author.id = c.author_id
WHERE c.post_id = @post_id
  AND (c.created_at, c.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
  AND NOT EXISTS (SELECT FROM blocks b WHERE b.user_id = @user_id AND b.blocked_user_id = c.author_id)
ORDER BY c.created_at DESC, c.id DESC
LIMIT @row_limit::integer;

-- name: ListPostParticipantIDs :many
-- Lists the author and the commenters who may still see the post.
SELECT v.user_id
FROM post_viewers v
WHERE v.post_id = @post_id
  AND (v.user_id = v.author_id OR v.user_id IN (SELECT c.author_id FROM comments c WHERE c.post_id = @post_id));

-- name: DeleteComment :one
DELETE FROM comments c USING posts p WHERE c.id = @id AND p.id = c.post_id AND p.group_id = @group_id RETURNING c.post_id;
