-- name: CreatePoll :exec
WITH poll AS (INSERT INTO polls (id, post_id, multi) VALUES (gen_random_uuid(), @post_id, @multi) RETURNING polls.id)
INSERT INTO poll_options (id, poll_id, label, position)
SELECT gen_random_uuid(), poll.id, item.label, item.position
FROM poll, unnest(@labels::text[]) WITH ORDINALITY AS item (label, position);

-- name: ListPollOptions :many
SELECT o.id, o.poll_id, o.label, votes.vote_count, votes.is_selected
FROM poll_options o
CROSS JOIN LATERAL (
    SELECT count(*)::integer AS vote_count, coalesce(bool_or(v.user_id = @user_id), false)::boolean AS is_selected
    FROM poll_votes v
    WHERE v.poll_id = o.poll_id AND v.option_id = o.id
) votes
WHERE o.poll_id = ANY (@poll_ids::uuid[])
ORDER BY o.position;

-- name: DeletePollVotes :exec
DELETE FROM poll_votes WHERE poll_id = @poll_id AND user_id = @user_id;

-- name: CreatePollVotes :exec
INSERT INTO poll_votes (poll_id, option_id, user_id)
SELECT @poll_id, unnest(@option_ids::uuid[]), @user_id
ON CONFLICT DO NOTHING;
