-- name: ListShareLinks :many
SELECT * FROM share_links WHERE user_id = @user_id ORDER BY kind;

-- name: CreateShareLink :one
-- The update changes nothing. It makes the statement return an existing link.
INSERT INTO share_links (user_id, kind, token, created_at) VALUES (@user_id, @kind, @token, @created_at)
ON CONFLICT (user_id, kind) DO UPDATE SET token = share_links.token
RETURNING *;

-- name: DeleteShareLink :exec
DELETE FROM share_links WHERE user_id = @user_id AND kind = @kind;

-- name: GetShareLinkOwner :one
SELECT u.id, u.time_zone, u.language
FROM share_links l
JOIN users u ON u.id = l.user_id
WHERE l.token = @token AND l.kind = @kind;

-- name: ListInvitedEvents :many
-- Events that have ended come last, so that row_limit omits them first.
SELECT e.id, e.title, e.type, e.location, e.notes, e.status, e.cancellation_reason, e.arrival_lead_min,
  e.start_at, e.end_at, e.start_date, e.end_date, e.version, e.updated_at, g.name AS group_name
FROM events e
JOIN event_viewers v ON v.event_id = e.id AND v.group_id = e.group_id
JOIN groups g ON g.id = e.group_id
WHERE v.user_id = @user_id AND v.is_invited AND e.deleted_at IS NULL
  AND (@include_private::boolean OR NOT e.is_private)
  AND e.end_at > @range_start
ORDER BY e.end_at <= @now::timestamptz, e.start_at, e.id
LIMIT @row_limit::integer;

-- name: ListClaimedSlots :many
SELECT slot.id, slot.label, c.note, s.title, s.event_date, s.status, s.version, s.updated_at, g.name AS group_name
FROM claims c
JOIN slots slot ON slot.id = c.slot_id
JOIN sign_ups s ON s.id = slot.sign_up_id
JOIN sign_up_viewers v ON v.sign_up_id = s.id AND v.user_id = c.user_id
JOIN groups g ON g.id = s.group_id
WHERE c.user_id = @user_id AND s.deleted_at IS NULL AND s.end_at > @range_start
ORDER BY s.start_at, slot.id;
