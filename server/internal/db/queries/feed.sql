-- name: ListCurrentFeedEntries :many
-- Lists the pinned posts, newest first, then the upcoming events, sign-ups and linked posts in start order.
-- A linked post follows its event or sign-up, and leaves the feed with it even when pinned.
-- Posts are candidates only: ListPostDetails drops those that the user may not see.
WITH upcoming AS MATERIALIZED (
    SELECT s.id, s.is_event, s.series_id, s.start_at
    FROM schedule_entries s
    WHERE s.group_id = @group_id AND s.user_id = @user_id AND s.end_at > @now
), entries AS (
    SELECT CASE WHEN is_event THEN 'event' ELSE 'signUp' END AS kind, id, series_id, false AS pinned, start_at,
           NULL::timestamptz AS created_at
    FROM upcoming
    UNION ALL
    SELECT 'post', p.id, NULL, p.pinned, u.start_at, p.created_at
    FROM upcoming u JOIN posts p ON p.event_id = u.id WHERE u.is_event
    UNION ALL
    SELECT 'post', p.id, NULL, p.pinned, u.start_at, p.created_at
    FROM upcoming u JOIN posts p ON p.sign_up_id = u.id WHERE NOT u.is_event
    UNION ALL
    SELECT 'post', p.id, NULL, true, p.created_at, p.created_at
    FROM posts p WHERE p.group_id = @group_id AND p.pinned AND p.event_id IS NULL AND p.sign_up_id IS NULL
)
SELECT kind::text, id, series_id, pinned, start_at
FROM entries
ORDER BY CASE WHEN pinned THEN created_at END DESC NULLS LAST, start_at, created_at NULLS FIRST, kind, id
LIMIT @row_limit::integer;

-- name: ListUndatedPosts :many
SELECT post_id, created_at
FROM post_viewers
WHERE group_id = @group_id AND user_id = @user_id AND NOT pinned AND event_id IS NULL AND sign_up_id IS NULL
  AND (created_at, post_id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, post_id DESC
LIMIT @row_limit::integer;
