-- name: CreateUser :one
INSERT INTO users (id, display_name, email, password_hash, phone, time_zone, language, created_at)
VALUES (@id, @display_name, @email, @password_hash, @phone, @time_zone, @language, @created_at)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email::text;

-- name: GetUserByPhone :one
SELECT * FROM users WHERE phone = @phone::text;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = @password_hash::text WHERE id = @id;

-- name: UpdateUserProfile :one
UPDATE users
SET display_name = @display_name,
    photo_upload_id = @photo_upload_id,
    reminder_lead_set_at = CASE WHEN reminder_lead_min = @reminder_lead_min THEN reminder_lead_set_at ELSE @now::timestamptz END,
    reminder_lead_min = @reminder_lead_min,
    time_zone = @time_zone,
    language = @language
WHERE id = @id
RETURNING *;
