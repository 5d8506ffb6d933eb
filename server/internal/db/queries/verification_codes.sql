-- name: ReplaceVerificationCode :exec
INSERT INTO verification_codes (id, purpose, recipient, language, expires_at)
VALUES (@id, @purpose, @recipient, @language, @expires_at)
ON CONFLICT (purpose, recipient) DO UPDATE
SET id = excluded.id, language = excluded.language, expires_at = excluded.expires_at, code_hash = NULL, attempt_count = 0;

-- name: SetVerificationCodeHash :one
UPDATE verification_codes SET code_hash = @code_hash::text WHERE id = @id AND expires_at > @now
RETURNING purpose, recipient, language;

-- name: CountVerificationAttempt :one
-- Returns no row for a code that is absent, expired or out of attempts.
UPDATE verification_codes
SET attempt_count = attempt_count + 1
WHERE purpose = @purpose AND recipient = @recipient AND expires_at > @now AND attempt_count < @max_attempt_count
RETURNING id, code_hash;

-- name: RefundVerificationAttempt :exec
UPDATE verification_codes SET attempt_count = attempt_count - 1 WHERE id = @id;

-- name: DeleteVerificationCode :execrows
DELETE FROM verification_codes WHERE id = @id;

-- name: DeleteExpiredVerificationCodes :exec
DELETE FROM verification_codes WHERE expires_at <= @now;
