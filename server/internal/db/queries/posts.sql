-- name: CreatePost :execrows
INSERT INTO posts (id, group_id, author_id, text, created_at)
VALUES (@id, @group_id, @author_id::uuid, @text, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: GetPostViewer :one
SELECT * FROM post_viewers WHERE post_id = @post_id AND user_id = @user_id;

-- name: LockPost :exec
SELECT id FROM posts WHERE id = @id FOR NO KEY UPDATE;

-- name: ListPostViewerIDs :many
SELECT user_id FROM post_viewers WHERE post_id = @post_id;

-- name: ListPostDetails :many
SELECT v.post_id, v.group_id, v.role, v.text, v.pinned, v.created_at, v.edited_at,
       v.author_id, author.display_name AS author_name, author.photo_upload_id AS author_photo_upload_id,
       ARRAY(SELECT b.blocked_user_id FROM blocks b WHERE b.user_id = @user_id)::uuid[] AS blocked_user_ids,
       ARRAY(SELECT c.author_id FROM comments c WHERE c.post_id = v.post_id)::uuid[] AS commenter_ids,
       to_json(ARRAY(
           SELECT attachment
           FROM (SELECT a.id, a.link_url, a.upload_id, u.kind, u.name, u.content_type, u.size_bytes, u.width, u.height
                 FROM attachments a
                 LEFT JOIN uploads u ON u.id = a.upload_id
                 WHERE a.post_id = v.post_id
                 ORDER BY a.upload_id IS NULL, a.position) attachment
       ))::json AS attachments,
       (SELECT to_json(poll)
        FROM (SELECT p.id, p.multi,
                     (SELECT count(DISTINCT votes.user_id) FROM poll_votes votes WHERE votes.poll_id = p.id) AS voter_count,
                     ARRAY(SELECT option
                           FROM (SELECT o.id, o.label,
                                        ARRAY(SELECT pv.user_id FROM poll_votes pv
                                              WHERE pv.poll_id = o.poll_id AND pv.option_id = o.id) AS voter_ids
                                 FROM poll_options o
                                 WHERE o.poll_id = p.id
                                 ORDER BY o.position) option) AS options
              FROM polls p
              WHERE p.post_id = v.post_id) poll
       )::json AS poll,
       (CASE WHEN v.event_id IS NOT NULL OR v.sign_up_id IS NOT NULL
             THEN (SELECT to_json(l) FROM post_links l WHERE l.post_id = v.post_id)
        END)::json AS link
FROM post_viewers v
LEFT JOIN users author ON author.id = v.author_id
WHERE v.post_id = ANY (@post_ids::uuid[]) AND v.user_id = @user_id;

-- name: SetPostText :exec
UPDATE posts SET text = @text, edited_at = @edited_at::timestamptz WHERE id = @id;

-- name: SetPostLink :exec
-- An expired post loses its pin, which would otherwise return to the feed without an admin and beyond the pin limit.
UPDATE posts p
SET event_id = @event_id, sign_up_id = @sign_up_id,
    pinned = p.pinned AND NOT EXISTS (SELECT FROM post_links l WHERE l.post_id = p.id AND l.expires_at <= @now::timestamptz)
WHERE p.id = @id;

-- name: GetLinkTargetEnd :one
SELECT end_at FROM schedule_entries WHERE id = @id AND is_event = @is_event AND group_id = @group_id AND user_id = @user_id;

-- name: SetPostPinned :exec
UPDATE posts SET pinned = @pinned WHERE id = @id;

-- name: CountPinnedPosts :one
-- An expired post has left the feed, so it does not count. With NOT EXISTS the planner reads the links of all groups.
SELECT count(*)::integer
FROM posts p
WHERE p.group_id = @group_id AND p.pinned
  AND (SELECT l.expires_at <= @now::timestamptz FROM post_links l WHERE l.post_id = p.id) IS NOT TRUE;

-- name: DeletePost :exec
DELETE FROM posts WHERE id = @id AND group_id = @group_id;

-- name: ReplaceUploadAttachments :exec
WITH deleted AS (DELETE FROM attachments WHERE post_id = @post_id AND upload_id IS NOT NULL)
INSERT INTO attachments (id, post_id, upload_id, position)
SELECT gen_random_uuid(), @post_id, item.upload_id, item.position
FROM unnest(@upload_ids::uuid[]) WITH ORDINALITY AS item (upload_id, position);

-- name: ReplaceLinkAttachments :exec
WITH deleted AS (DELETE FROM attachments WHERE post_id = @post_id AND link_url IS NOT NULL)
INSERT INTO attachments (id, post_id, link_url, position)
SELECT gen_random_uuid(), @post_id, item.link_url, item.position
FROM unnest(@link_urls::text[]) WITH ORDINALITY AS item (link_url, position);
