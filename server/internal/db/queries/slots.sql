-- name: ListSlots :many
SELECT key, label, capacity FROM slots WHERE sign_up_id = @sign_up_id ORDER BY position;

-- name: UpsertSlots :exec
-- Gives each sign-up the same slots. A slot whose key exists keeps its id and its claims.
INSERT INTO slots (id, sign_up_id, key, label, capacity, position)
SELECT gen_random_uuid(), s.id, input.key, input.label, input.capacity, input.position
FROM sign_ups s
CROSS JOIN (SELECT unnest(@keys::uuid[]) AS key, unnest(@labels::text[]) AS label,
                   unnest(@capacities::integer[]) AS capacity, generate_subscripts(@keys::uuid[], 1) AS position) input
WHERE s.id = ANY (@sign_up_ids::uuid[])
ON CONFLICT (sign_up_id, key) DO UPDATE
SET label = excluded.label, capacity = excluded.capacity, position = excluded.position;

-- name: DeleteOmittedSlots :exec
DELETE FROM slots WHERE sign_up_id = ANY (@sign_up_ids::uuid[]) AND key <> ALL (@keys::uuid[]);

-- name: LockSignUpOfSlot :one
SELECT s.id
FROM slots slot
JOIN sign_ups s ON s.id = slot.sign_up_id
JOIN sign_up_viewers v ON v.sign_up_id = s.id
WHERE slot.id = @slot_id AND v.user_id = @user_id
FOR NO KEY UPDATE OF s;

-- name: ListSignUpClaims :many
SELECT c.user_id, slot.sign_up_id, slot.key AS slot_key
FROM claims c
JOIN slots slot ON slot.id = c.slot_id
JOIN sign_ups s ON s.id = slot.sign_up_id
WHERE s.id = ANY (@sign_up_ids::uuid[])
ORDER BY s.start_at, s.id;

-- name: UpsertClaim :exec
-- A NULL note keeps the note of an existing claim.
INSERT INTO claims (slot_id, user_id, note, created_at)
VALUES (@slot_id, @user_id, coalesce(sqlc.narg(note)::text, ''), @now)
ON CONFLICT (slot_id, user_id) DO UPDATE SET note = coalesce(sqlc.narg(note)::text, claims.note);

-- name: DeleteClaim :exec
DELETE FROM claims WHERE slot_id = @slot_id AND user_id = @user_id;

-- name: DeleteClaimsOfSignUps :exec
DELETE FROM claims c USING slots slot WHERE slot.id = c.slot_id AND slot.sign_up_id = ANY (@sign_up_ids::uuid[]);

-- name: DeleteUninvitedClaims :exec
-- A creator or admin who was not invited before the edit keeps their claim while they can see the event.
DELETE FROM claims c
USING slots slot, sign_ups s
WHERE slot.id = c.slot_id AND s.id = slot.sign_up_id AND s.event_id = ANY (@event_ids::uuid[])
  AND NOT EXISTS (SELECT FROM event_viewers v
                  WHERE v.event_id = s.event_id AND v.user_id = c.user_id
                    AND (v.is_invited OR v.household_id <> ALL (sqlc.narg(previous_household_ids)::uuid[])));

-- name: ListUninvitedClaimers :many
-- Lists the creators and admins who hold a claim on a sign-up of an event that their household is not invited to.
SELECT c.user_id, array_agg(v.event_id)::uuid[] AS event_ids
FROM sign_ups s
JOIN slots slot ON slot.sign_up_id = s.id
JOIN claims c ON c.slot_id = slot.id
JOIN event_viewers v ON v.event_id = s.event_id AND v.user_id = c.user_id
WHERE s.event_id = ANY (@event_ids::uuid[]) AND NOT v.is_invited
GROUP BY c.user_id;
