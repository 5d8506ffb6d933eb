-- name: CreateGroup :execrows
INSERT INTO groups (id, name, description, photo_upload_id, privacy, invite_code, created_by, created_at)
VALUES (@id, @name, @description, @photo_upload_id, @privacy, @invite_code, @created_by::uuid, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: CreateGroupWideThread :exec
INSERT INTO threads (id, group_id, title, is_group_wide, created_at)
VALUES (gen_random_uuid(), @group_id, '', true, @created_at);

-- name: LockGroup :one
-- NO KEY UPDATE does not block the inserts of rows that reference the group.
SELECT * FROM groups WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateGroup :exec
UPDATE groups
SET name = @name, description = @description, privacy = @privacy, photo_upload_id = @photo_upload_id
WHERE id = @id;

-- name: SetInviteCode :exec
UPDATE groups SET invite_code = @invite_code WHERE id = @id;

-- name: DeleteGroup :exec
DELETE FROM groups WHERE id = @id;

-- name: ListUserGroups :many
-- A non-null group_id selects that group only.
SELECT sqlc.embed(g), m.role, m.status, m.joined_at, h.id AS household_id, h.is_complete AS is_household_complete,
       counts.household_count, counts.member_count, counts.admin_count, counts.pending_count,
       (SELECT coalesce(sum(u.unread_count), 0)
        FROM thread_unread_counts u
        WHERE u.group_id = g.id AND u.user_id = m.user_id AND NOT u.is_muted)::integer AS unread_count
FROM memberships m
JOIN groups g ON g.id = m.group_id
JOIN households h ON h.id = m.household_id
CROSS JOIN LATERAL (
    SELECT (count(DISTINCT o.household_id) FILTER (WHERE o.status = 'active'))::integer AS household_count,
           (count(*) FILTER (WHERE o.status = 'active'))::integer AS member_count,
           (count(*) FILTER (WHERE o.status = 'active' AND o.role = 'admin'))::integer AS admin_count,
           (count(*) FILTER (WHERE o.status = 'pending' AND m.role = 'admin'))::integer AS pending_count
    FROM memberships o
    WHERE o.group_id = g.id AND m.status = 'active'
) counts
WHERE m.user_id = @user_id
  AND m.status <> 'removed'
  AND (sqlc.narg(group_id)::uuid IS NULL OR m.group_id = sqlc.narg(group_id))
  AND (m.joined_at, m.group_id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY m.joined_at, m.group_id
LIMIT @row_limit::integer;
