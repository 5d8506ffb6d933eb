-- name: CreateNotifications :many
-- Skips the actor, recipients who are not active members, and recipients who turned the category off.
-- A notification about a post also skips recipients who blocked the actor.
-- The lock skips a recipient whom a concurrent transaction removes, where the foreign key would fail the caller's write.
INSERT INTO notifications (user_id, group_id, actor_id, kind, topic, target_type, target_id, post_id, comment_id,
                           details, delivery_status, created_at)
SELECT m.user_id, m.group_id, sqlc.narg(actor_id)::uuid, @kind::text, @topic::text, @target_type::text,
       @target_id::uuid, sqlc.narg(post_id)::uuid, sqlc.narg(comment_id)::uuid, @details::jsonb,
       CASE WHEN @is_push_enabled::boolean AND EXISTS (SELECT FROM devices d WHERE d.user_id = m.user_id)
            THEN 'pending' ELSE 'skipped' END,
       @now::timestamptz
FROM active_memberships m
WHERE m.group_id = @group_id::uuid
  AND m.user_id = ANY (@recipient_ids::uuid[])
  AND m.user_id IS DISTINCT FROM sqlc.narg(actor_id)::uuid
  AND NOT EXISTS (SELECT FROM notification_preferences p
                  WHERE p.group_id = m.group_id AND p.user_id = m.user_id
                    AND @category::text = ANY (p.disabled_categories))
  AND (sqlc.narg(post_id)::uuid IS NULL
       OR NOT EXISTS (SELECT FROM blocks b
                      WHERE b.user_id = m.user_id AND b.blocked_user_id = sqlc.narg(actor_id)::uuid))
FOR KEY SHARE OF m
RETURNING id, delivery_status;

-- name: ListNotifications :many
SELECT * FROM notification_contents
WHERE user_id = @user_id AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer
FROM (SELECT FROM notification_contents WHERE user_id = @user_id AND read_at IS NULL LIMIT 100) unread;

-- name: MarkNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz
WHERE user_id = @user_id AND read_at IS NULL AND created_at <= @through;

-- name: ListUnreadNotificationUserIDs :many
SELECT DISTINCT user_id FROM notifications WHERE target_id = @target_id AND read_at IS NULL;

-- name: DeleteNotificationsBefore :exec
DELETE FROM notifications WHERE created_at < @cutoff;

-- name: GetDisabledCategories :one
SELECT coalesce(p.disabled_categories, '{}')::text[]
FROM active_memberships m
LEFT JOIN notification_preferences p ON p.group_id = m.group_id AND p.user_id = m.user_id
WHERE m.group_id = @group_id AND m.user_id = @user_id;

-- name: SetDisabledCategories :execrows
INSERT INTO notification_preferences (group_id, user_id, disabled_categories)
SELECT m.group_id, m.user_id, @disabled_categories::text[]
FROM active_memberships m
WHERE m.group_id = @group_id::uuid AND m.user_id = @user_id::uuid
ON CONFLICT (group_id, user_id) DO UPDATE SET disabled_categories = excluded.disabled_categories;
