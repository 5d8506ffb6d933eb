-- name: CanBlockUser :one
-- The blocked user may have left the shared group, where their content remains.
SELECT EXISTS (
    SELECT FROM active_memberships blocker
    WHERE blocker.user_id = @user_id
      AND blocker.group_id IN (
          SELECT m.group_id FROM memberships m WHERE m.user_id = @blocked_user_id::uuid
          UNION ALL
          SELECT p.group_id FROM posts p WHERE p.author_id = @blocked_user_id::uuid
          UNION ALL
          SELECT p.group_id FROM comments c JOIN posts p ON p.id = c.post_id WHERE c.author_id = @blocked_user_id::uuid
          UNION ALL
          SELECT t.group_id FROM messages m JOIN threads t ON t.id = m.thread_id WHERE m.author_id = @blocked_user_id::uuid
      )
);

-- name: CreateBlock :exec
INSERT INTO blocks (user_id, blocked_user_id, created_at) VALUES (@user_id, @blocked_user_id, @created_at)
ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM blocks WHERE user_id = @user_id AND blocked_user_id = @blocked_user_id;

-- name: ListBlockedUsers :many
SELECT u.id, u.display_name, u.photo_upload_id, b.created_at
FROM blocks b
JOIN users u ON u.id = b.blocked_user_id
WHERE b.user_id = @user_id AND (b.created_at, b.blocked_user_id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY b.created_at DESC, b.blocked_user_id DESC
LIMIT @row_limit::integer;
