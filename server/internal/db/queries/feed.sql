-- name: GetFeedViewer :one
-- Members with equal blocked_user_ids and restricted_event_ids get equal results from the two queries below.
-- A sign-up has the viewers of its event and outlasts it until midnight, so events that have just ended are included.
SELECT m.group_id, m.user_id, m.role, sqlc.embed(v),
       ARRAY(SELECT b.blocked_user_id FROM blocks b WHERE b.user_id = m.user_id ORDER BY 1)::uuid[] AS blocked_user_ids,
       ARRAY(SELECT e.id
             FROM events e
             WHERE e.group_id = m.group_id AND e.invited_household_ids IS NOT NULL
               AND e.end_at > sqlc.arg(now)::timestamptz - '2 days'::interval
               AND is_event_visible(e.invited_household_ids, e.is_private, e.created_by, m.user_id, m.household_id, m.role)
             ORDER BY e.end_at, e.id)::uuid[] AS restricted_event_ids
FROM active_memberships m
JOIN content_versions v ON v.group_id = m.group_id
WHERE m.group_id = @group_id AND m.user_id = @user_id;

-- name: ListCurrentFeedEntries :many
-- Lists the pinned posts, newest first, then the upcoming events, sign-ups and linked posts in start order.
-- A linked post follows its event or sign-up, and leaves the feed with it even when pinned. Other pinned posts never end.
WITH upcoming AS MATERIALIZED (
    SELECT s.id, s.is_event, s.series_id, s.start_at, s.end_at
    FROM schedule_entries s
    WHERE s.group_id = @group_id AND s.user_id = @user_id AND s.end_at > @now
), current_posts AS (
    SELECT p.id, p.pinned, u.start_at, u.end_at, p.created_at
    FROM upcoming u JOIN posts p ON p.event_id = u.id WHERE u.is_event
    UNION ALL
    SELECT p.id, p.pinned, u.start_at, u.end_at, p.created_at
    FROM upcoming u JOIN posts p ON p.sign_up_id = u.id WHERE NOT u.is_event
    UNION ALL
    SELECT p.id, true, p.created_at, '9999-01-01', p.created_at
    FROM posts p WHERE p.group_id = @group_id AND p.pinned AND p.event_id IS NULL AND p.sign_up_id IS NULL
), entries AS (
    SELECT CASE WHEN is_event THEN 'event' ELSE 'signUp' END AS kind, id, series_id, false AS pinned, start_at, end_at,
           NULL::timestamptz AS created_at
    FROM upcoming
    UNION ALL
    SELECT 'post', p.id, NULL, p.pinned, p.start_at, p.end_at, p.created_at
    FROM current_posts p
    WHERE (SELECT true FROM post_viewers v WHERE v.post_id = p.id AND v.user_id = @user_id)
)
SELECT kind::text, id, series_id, pinned, start_at, end_at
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
