-- name: LockUserForDeletion :exec
-- FOR UPDATE blocks the inserts of rows that reference the user, such as a new membership.
SELECT id FROM users WHERE id = @id FOR UPDATE;

-- name: DeleteUserContent :exec
-- An upload that this detaches is inaccessible at once, and the upload cleanup job deletes it.
WITH deleted_posts AS (DELETE FROM posts WHERE posts.author_id = @user_id::uuid),
     deleted_comments AS (DELETE FROM comments WHERE comments.author_id = @user_id::uuid),
     deleted_messages AS (DELETE FROM messages WHERE messages.author_id = @user_id::uuid)
UPDATE groups SET photo_upload_id = NULL
WHERE groups.photo_upload_id IN (SELECT uploads.id FROM uploads WHERE uploads.created_by = @user_id::uuid);

-- name: DeleteUserVerificationCodes :exec
DELETE FROM verification_codes c USING users u WHERE u.id = @user_id AND c.recipient IN (u.email, u.phone);

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;
