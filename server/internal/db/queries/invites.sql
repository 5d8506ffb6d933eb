-- name: GetInvite :one
SELECT sqlc.embed(g), h.id AS household_id, h.name AS household_name, m.status AS membership_status
FROM invites i
JOIN groups g ON g.id = i.group_id
LEFT JOIN households h ON h.id = i.household_id
LEFT JOIN memberships m ON m.group_id = g.id AND m.user_id = @user_id
WHERE i.code = @code AND i.expires_at > @now AND (i.used_by IS NULL OR i.used_by = @user_id);

-- name: LockInviteGroup :exec
SELECT g.id FROM groups g WHERE g.id IN (SELECT i.group_id FROM invites i WHERE i.code = @code) FOR NO KEY UPDATE;

-- name: GetUnusedHouseholdInviteCode :one
SELECT code FROM household_invites WHERE household_id = @household_id AND used_by IS NULL AND expires_at > @now LIMIT 1;

-- name: UpsertHouseholdInvite :exec
INSERT INTO household_invites (code, household_id, expires_at) VALUES (@code, @household_id, @expires_at)
ON CONFLICT (code) DO UPDATE SET expires_at = excluded.expires_at;

-- name: MarkHouseholdInviteUsed :exec
UPDATE household_invites SET used_by = @user_id::uuid WHERE code = @code;

-- name: DeleteHouseholdInvites :exec
DELETE FROM household_invites WHERE household_id = @household_id;
