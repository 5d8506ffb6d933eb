-- name: DeleteSessionDevice :exec
DELETE FROM devices WHERE session_id = @session_id AND push_token <> @push_token;

-- name: UpsertDevice :exec
INSERT INTO devices (id, user_id, session_id, push_token, platform, last_seen_at)
VALUES (gen_random_uuid(), @user_id, @session_id, @push_token, @platform, @now)
ON CONFLICT (push_token) DO UPDATE
SET user_id = excluded.user_id, session_id = excluded.session_id, platform = excluded.platform,
    last_seen_at = excluded.last_seen_at;

-- name: DeleteDevice :exec
DELETE FROM devices WHERE id = @id;

-- name: ListNotificationPushes :many
-- Without device_id, lists the devices of the notifications that are still pending.
-- Omits a reminder that is older than reminder_cutoff, or whose event no longer takes place.
SELECT sqlc.embed(n), d.id AS device_id, d.push_token, d.platform
FROM notification_contents n
JOIN devices d ON d.user_id = n.user_id
WHERE n.id = ANY (@notification_ids::uuid[])
  AND coalesce(d.id = sqlc.narg(device_id)::uuid, n.delivery_status = 'pending')
  AND (n.kind <> 'reminder'
       OR (n.created_at >= @reminder_cutoff::timestamptz
           AND NOT EXISTS (SELECT FROM events e
                           WHERE e.id = n.target_id AND (e.status = 'cancelled' OR e.deleted_at IS NOT NULL))));

-- name: ListMessagePushes :many
-- The members who get no push are listed once, which takes three index scans instead of three for each member.
WITH message AS MATERIALIZED (
    SELECT msg.text, t.id AS thread_id, t.title AS thread_title, t.group_id, g.name AS group_name,
           author.display_name AS author_name,
           ARRAY(SELECT msg.author_id
                 UNION ALL
                 SELECT s.user_id FROM thread_states s WHERE s.thread_id = t.id AND (s.is_muted OR s.last_read_sequence >= msg.sequence)
                 UNION ALL
                 SELECT p.user_id FROM notification_preferences p WHERE p.group_id = t.group_id AND 'chat' = ANY (p.disabled_categories)
                 UNION ALL
                 SELECT b.user_id FROM blocks b WHERE b.blocked_user_id = msg.author_id) AS excluded_user_ids
    FROM messages msg
    JOIN threads t ON t.id = msg.thread_id
    JOIN groups g ON g.id = t.group_id
    JOIN users author ON author.id = msg.author_id
    WHERE msg.id = @message_id AND msg.deleted_at IS NULL
)
SELECT message.text, message.thread_id, message.thread_title, message.group_id, message.group_name, message.author_name,
       recipient.language, d.id AS device_id, d.push_token, d.platform
FROM message
JOIN active_memberships m ON m.group_id = message.group_id AND m.user_id <> ALL (message.excluded_user_ids)
JOIN devices d ON d.user_id = m.user_id
JOIN users recipient ON recipient.id = m.user_id
WHERE coalesce(d.id = sqlc.narg(device_id)::uuid, true);

-- name: SetDeliveryStatuses :exec
-- A notification that reached one device stays sent.
UPDATE notifications
SET delivery_status = CASE WHEN id = ANY (@sent_ids::uuid[]) THEN 'sent'
                           WHEN id = ANY (@retried_ids::uuid[]) THEN 'pending'
                           ELSE 'unsent' END
WHERE id = ANY (@notification_ids::uuid[]) AND delivery_status <> 'sent';
