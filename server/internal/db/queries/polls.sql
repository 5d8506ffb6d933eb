-- name: CreatePoll :exec
WITH poll AS (INSERT INTO polls (id, post_id, multi) VALUES (gen_random_uuid(), @post_id, @multi) RETURNING polls.id)
INSERT INTO poll_options (id, poll_id, label, position)
SELECT gen_random_uuid(), poll.id, item.label, item.position
FROM poll, unnest(@labels::text[]) WITH ORDINALITY AS item (label, position);

-- name: DeletePoll :exec
DELETE FROM polls WHERE post_id = @post_id;

-- name: DeletePollVotes :exec
DELETE FROM poll_votes WHERE poll_id = @poll_id AND user_id = @user_id;

-- name: CreatePollVotes :exec
INSERT INTO poll_votes (poll_id, option_id, user_id)
SELECT @poll_id, unnest(@option_ids::uuid[]), @user_id
ON CONFLICT DO NOTHING;
