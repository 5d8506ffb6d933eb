-- name: ListCurrentFeedEntries :many
-- Lists the pinned posts, newest first, then the upcoming events, sign-ups and linked posts in start order.
-- A linked post follows its event or sign-up, and leaves the feed with it even when pinned.
WITH upcoming AS MATERIALIZED (
    SELECT s.id, s.is_event, s.series_id, s.start_at
    FROM schedule_entries s
    WHERE s.group_id = @group_id AND s.user_id = @user_id AND s.end_at > @now
), entries AS (
    SELECT CASE WHEN is_event THEN 'event' ELSE 'signUp' END AS kind, id, series_id, false AS pinned, start_at AS sort_time,
           0 AS tie_break, NULL::timestamptz AS pinned_created_at
    FROM upcoming
    UNION ALL
    SELECT 'post', p.post_id, NULL, p.pinned, coalesce(upcoming.start_at, p.created_at), 1, CASE WHEN p.pinned THEN p.created_at END
    FROM post_viewers p
    LEFT JOIN upcoming ON upcoming.id = coalesce(p.event_id, p.sign_up_id)
    WHERE p.group_id = @group_id AND p.user_id = @user_id
      AND (coalesce(p.event_id, p.sign_up_id) = ANY (ARRAY(SELECT id FROM upcoming))
           OR (p.pinned AND p.event_id IS NULL AND p.sign_up_id IS NULL))
)
SELECT kind::text, id, series_id, pinned, sort_time
FROM entries
ORDER BY pinned_created_at DESC NULLS LAST, sort_time, tie_break, kind, id
LIMIT @row_limit::integer;

-- name: ListUndatedPosts :many
SELECT post_id, created_at
FROM post_viewers
WHERE group_id = @group_id AND user_id = @user_id AND NOT pinned AND event_id IS NULL AND sign_up_id IS NULL
  AND (created_at, post_id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, post_id DESC
LIMIT @row_limit::integer;
