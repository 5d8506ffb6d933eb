-- name: CreateTopicThread :execrows
-- Counts one row for a new id and for a replay, which sets the title, and none for an id of another creator or group.
INSERT INTO threads AS t (id, group_id, title, created_by, created_at)
VALUES (@id, @group_id, @title, @created_by::uuid, @created_at)
ON CONFLICT (id) DO UPDATE SET title = excluded.title
WHERE t.group_id = excluded.group_id AND t.created_by = excluded.created_by AND NOT t.is_group_wide;

-- name: GetThreadViewer :one
SELECT sqlc.embed(t), m.role
FROM threads t
JOIN active_memberships m ON m.group_id = t.group_id
WHERE t.id = @thread_id AND m.user_id = @user_id;

-- name: ListThreadSummaries :many
-- Lists the threads of group_id, or only thread_id. The group-wide thread sorts first, then the latest activity.
SELECT sqlc.embed(t), counts.is_muted, counts.unread_count, activity.sort_time,
       latest.id AS message_id, latest.sequence AS message_sequence, latest.text AS message_text,
       latest.created_at AS message_created_at,
       latest.author_id, author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id
FROM threads t
JOIN thread_unread_counts counts ON counts.thread_id = t.id AND counts.user_id = @user_id
LEFT JOIN messages latest ON latest.id = (
    SELECT m.id
    FROM messages m
    WHERE m.thread_id = t.id AND m.deleted_at IS NULL
      AND NOT EXISTS (SELECT FROM blocks b WHERE b.user_id = @user_id AND b.blocked_user_id = m.author_id)
    ORDER BY m.sequence DESC
    LIMIT 1
)
LEFT JOIN users author ON author.id = latest.author_id
CROSS JOIN LATERAL (
    SELECT (CASE WHEN t.is_group_wide THEN '9000-01-01' ELSE coalesce(latest.created_at, t.created_at) END)::timestamptz
        AS sort_time
) activity
WHERE t.group_id = @group_id
  AND (t.id = sqlc.narg(thread_id) OR sqlc.narg(thread_id) IS NULL)
  AND (activity.sort_time, t.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY activity.sort_time DESC, t.id DESC
LIMIT @row_limit::integer;

-- name: DeleteThread :exec
DELETE FROM threads WHERE id = @id;

-- name: AdvanceReadMarker :exec
-- The marker stops at the thread's latest message, so that a later message is unread whatever the client sent.
INSERT INTO thread_states (thread_id, user_id, last_read_sequence)
SELECT @thread_id, @user_id, coalesce(max(m.sequence), 0)
FROM messages m
WHERE m.thread_id = @thread_id AND m.sequence <= @sequence
ON CONFLICT (thread_id, user_id) DO UPDATE
SET last_read_sequence = greatest(thread_states.last_read_sequence, excluded.last_read_sequence);

-- name: SetThreadMute :exec
INSERT INTO thread_states (thread_id, user_id, is_muted) VALUES (@thread_id, @user_id, @is_muted)
ON CONFLICT (thread_id, user_id) DO UPDATE SET is_muted = excluded.is_muted;
