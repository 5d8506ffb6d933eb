-- name: CreateSession :exec
INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES (@id, @user_id, @created_at, @expires_at);

-- name: ListSessions :many
SELECT * FROM sessions WHERE id = ANY (@ids::uuid[]);

-- name: RenewSession :exec
UPDATE sessions SET expires_at = @expires_at WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: GetSessionGroupIDs :one
-- Returns no row for a revoked session.
SELECT ARRAY(SELECT m.group_id FROM active_memberships m WHERE m.user_id = s.user_id)::uuid[] AS group_ids
FROM sessions s
WHERE s.id = @id;
