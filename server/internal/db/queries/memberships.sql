-- name: GetActiveMembership :one
SELECT * FROM active_memberships WHERE group_id = @group_id AND user_id = @user_id;

-- name: GetMembership :one
-- Returns an active or pending membership.
SELECT * FROM memberships WHERE group_id = @group_id AND user_id = @user_id AND status <> 'removed';

-- name: UpsertMembership :exec
INSERT INTO memberships (group_id, user_id, household_id, role, status, joined_at)
VALUES (@group_id, @user_id, @household_id::uuid, @role, @status, @joined_at)
ON CONFLICT (group_id, user_id) DO UPDATE
SET household_id = excluded.household_id, role = excluded.role, status = excluded.status, joined_at = excluded.joined_at;

-- name: CountMemberships :one
SELECT (count(*) FILTER (WHERE status = 'active'))::integer AS active_count,
       (count(*) FILTER (WHERE status = 'pending'))::integer AS pending_count,
       (count(*) FILTER (WHERE status = 'active' AND role = 'admin'))::integer AS admin_count
FROM memberships
WHERE group_id = @group_id;

-- name: ListGroupAdminIDs :many
SELECT user_id FROM active_memberships WHERE group_id = @group_id AND role = 'admin';

-- name: ListMembershipUserIDs :many
SELECT user_id FROM memberships WHERE group_id = @group_id AND status <> 'removed';

-- name: ListUserGroupIDs :many
SELECT group_id FROM memberships WHERE user_id = @user_id AND status <> 'removed' ORDER BY group_id;

-- name: ListMembers :many
SELECT m.user_id, u.display_name, u.photo_upload_id, h.id AS household_id, h.name AS household_name,
       m.role, m.status, m.joined_at, k.sort_key
FROM memberships m
JOIN users u ON u.id = m.user_id
JOIN households h ON h.id = m.household_id
CROSS JOIN LATERAL (
    SELECT ((CASE m.status WHEN 'pending' THEN '0' ELSE '1' END) || left(fold_text(u.display_name), 60))::text AS sort_key
) k
WHERE m.group_id = @group_id
  AND (m.status = 'active' OR (m.status = 'pending' AND @include_pending::boolean))
  AND (k.sort_key, m.user_id) > (@cursor_text::text, @cursor_id::uuid)
ORDER BY k.sort_key, m.user_id
LIMIT @row_limit::integer;

-- name: ActivateMembership :exec
UPDATE memberships SET status = 'active', joined_at = @joined_at WHERE group_id = @group_id AND user_id = @user_id;

-- name: SetMembershipRole :exec
UPDATE memberships SET role = @role WHERE group_id = @group_id AND user_id = @user_id;

-- name: DeleteMembership :exec
DELETE FROM memberships WHERE group_id = @group_id AND user_id = @user_id;

-- name: CreateRemovedMembership :exec
INSERT INTO memberships (group_id, user_id, role, status, joined_at)
VALUES (@group_id, @user_id, 'member', 'removed', @joined_at);

-- name: DeleteMemberUpcomingRsvps :execrows
DELETE FROM rsvps r
USING events e
WHERE e.id = r.event_id AND e.group_id = @group_id AND r.user_id = @user_id AND e.end_at > @now;

-- name: DeleteMemberUpcomingClaims :execrows
DELETE FROM claims c
USING slots, sign_ups s
WHERE slots.id = c.slot_id AND s.id = slots.sign_up_id
  AND s.group_id = @group_id AND c.user_id = @user_id AND s.end_at > @now;
