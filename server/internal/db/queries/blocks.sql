-- name: CanBlockUser :one
-- The blocked user may have been removed from the shared group, where their content remains.
SELECT EXISTS (
    SELECT FROM active_memberships blocker
    JOIN memberships blocked ON blocked.group_id = blocker.group_id
    WHERE blocker.user_id = @user_id AND blocked.user_id = @blocked_user_id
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
