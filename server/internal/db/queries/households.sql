-- name: UpsertHousehold :exec
-- A phone or email keeps its entered_by until its value changes.
INSERT INTO households AS h (id, group_id, name, phone, phone_entered_by, email, email_entered_by,
                             share_phone, share_email, share_children, is_complete, created_at)
VALUES (@id, @group_id, @name, @phone, @user_id::uuid, @email, @user_id::uuid,
        @share_phone, @share_email, @share_children, @is_complete, @now)
ON CONFLICT (id) DO UPDATE
SET name = excluded.name,
    phone = excluded.phone,
    phone_entered_by = CASE WHEN h.phone = excluded.phone THEN h.phone_entered_by ELSE excluded.phone_entered_by END,
    email = excluded.email,
    email_entered_by = CASE WHEN h.email = excluded.email THEN h.email_entered_by ELSE excluded.email_entered_by END,
    share_phone = excluded.share_phone,
    share_email = excluded.share_email,
    share_children = excluded.share_children,
    is_complete = excluded.is_complete;

-- name: GetHousehold :one
SELECT * FROM households WHERE id = @id;

-- name: GetLatestCompleteHousehold :one
SELECT h.*
FROM active_memberships m
JOIN households h ON h.id = m.household_id
WHERE m.user_id = @user_id AND h.is_complete
ORDER BY m.joined_at DESC
LIMIT 1;

-- name: ListHouseholds :many
-- search matches only what the household of viewer_household_id may see. An empty search matches every row.
SELECT sqlc.embed(h), k.sort_key
FROM households h
CROSS JOIN LATERAL (SELECT left(fold_text(h.name), 60)::text AS sort_key) k
WHERE h.group_id = @group_id
  AND EXISTS (SELECT FROM active_memberships m WHERE m.household_id = h.id)
  AND (strpos(fold_text(h.name), fold_text(@search::text)) > 0
       OR EXISTS (SELECT FROM active_memberships m
                  JOIN users u ON u.id = m.user_id
                  WHERE m.household_id = h.id AND strpos(fold_text(u.display_name), fold_text(@search::text)) > 0)
       OR ((h.share_children OR h.id = @viewer_household_id::uuid)
           AND EXISTS (SELECT FROM children c
                       WHERE c.household_id = h.id AND strpos(fold_text(c.name), fold_text(@search::text)) > 0)))
  AND (k.sort_key, h.id) > (@cursor_text::text, @cursor_id::uuid)
ORDER BY k.sort_key, h.id
LIMIT @row_limit::integer;

-- name: ListHouseholdAdults :many
SELECT m.household_id, m.user_id, m.role, u.display_name, u.photo_upload_id
FROM active_memberships m
JOIN users u ON u.id = m.user_id
WHERE m.household_id = ANY (@household_ids::uuid[])
ORDER BY m.joined_at, m.user_id;

-- name: ListChildrenOfHouseholds :many
SELECT * FROM children WHERE household_id = ANY (@household_ids::uuid[]) ORDER BY position;

-- name: DeleteChildren :many
DELETE FROM children WHERE household_id = @household_id RETURNING id;

-- name: CreateChildren :exec
INSERT INTO children (id, household_id, name, position)
SELECT unnest(@ids::uuid[]), @household_id::uuid, unnest(@names::text[]), generate_subscripts(@ids::uuid[], 1);

-- name: DeleteHouseholdIfEmpty :exec
DELETE FROM households h WHERE h.id = @id AND NOT EXISTS (SELECT FROM memberships m WHERE m.household_id = h.id);

-- name: DeleteOrphanedPrivateEvents :exec
-- Deletes the "Only my family" events whose household no longer exists.
DELETE FROM events e
WHERE e.group_id = @group_id
  AND e.is_private
  AND NOT EXISTS (SELECT FROM households h WHERE h.id = ANY (e.invited_household_ids));

-- name: DeleteEmptyEventSeries :exec
DELETE FROM series s
WHERE s.group_id = @group_id AND s.kind = 'event' AND NOT EXISTS (SELECT FROM events e WHERE e.series_id = s.id);

-- name: RemoveAdultFromHousehold :exec
-- Clears the contact details that the user entered or owns. A household named after the user takes another adult's name.
UPDATE households h
SET phone = CASE WHEN h.phone_entered_by = u.id OR h.phone = u.phone THEN NULL ELSE h.phone END,
    email = CASE WHEN h.email_entered_by = u.id OR h.email = u.email THEN NULL ELSE h.email END,
    name = CASE WHEN h.name <> u.display_name THEN h.name
                ELSE (SELECT other.display_name
                      FROM memberships m
                      JOIN users other ON other.id = m.user_id
                      WHERE m.household_id = h.id
                      ORDER BY m.joined_at
                      LIMIT 1) END
FROM users u
WHERE h.id = @household_id AND u.id = @user_id;

-- name: RemoveChildrenFromRsvps :exec
UPDATE rsvps r
SET child_ids = ARRAY(SELECT child_id FROM unnest(r.child_ids) child_id WHERE child_id <> ALL (@child_ids::uuid[]))
FROM memberships m
WHERE m.household_id = @household_id::uuid AND r.user_id = m.user_id AND r.child_ids && @child_ids::uuid[];
