-- name: ListUpcomingFeedEntries :many
-- Lists the events, sign-ups and linked posts that have not ended, in start order. A linked post follows its subject.
WITH subjects AS MATERIALIZED (
    SELECT 'event' AS kind, v.event_id AS id, v.series_id, v.start_at
    FROM event_viewers v
    WHERE v.group_id = @group_id AND v.user_id = @user_id AND v.end_at > @now AND v.deleted_at IS NULL
    UNION ALL
    SELECT 'signUp', v.sign_up_id, v.series_id, v.start_at
    FROM sign_up_viewers v
    WHERE v.group_id = @group_id AND v.user_id = @user_id AND v.end_at > @now AND v.deleted_at IS NULL
)
SELECT kind::text, id, series_id, start_at, false AS pinned FROM subjects
UNION ALL
SELECT 'post', p.post_id, NULL, subjects.start_at, p.pinned
FROM post_viewers p
JOIN subjects ON subjects.id = coalesce(p.event_id, p.sign_up_id)
WHERE p.group_id = @group_id AND p.user_id = @user_id
ORDER BY start_at, kind, id
LIMIT @row_limit::integer;

-- name: ListPinnedPostIDs :many
SELECT post_id
FROM post_viewers
WHERE group_id = @group_id AND user_id = @user_id AND pinned AND event_id IS NULL AND sign_up_id IS NULL
ORDER BY created_at DESC, post_id DESC;

-- name: ListUndatedPosts :many
SELECT post_id, created_at
FROM post_viewers
WHERE group_id = @group_id AND user_id = @user_id AND NOT pinned AND event_id IS NULL AND sign_up_id IS NULL
  AND (created_at, post_id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, post_id DESC
LIMIT @row_limit::integer;
