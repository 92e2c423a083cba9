-- name: CreateUser :one
INSERT INTO users (email, password_hash, preferred_language)
VALUES ($1, $2, $3)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: LockUserByEmail :one
SELECT * FROM users WHERE email = $1 FOR NO KEY UPDATE;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = $2 WHERE id = $1;

-- name: DeleteUser :one
DELETE FROM users WHERE id = $1 RETURNING email;

-- name: CreateSession :one
INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id;

-- name: IsSessionOpen :one
SELECT EXISTS (SELECT FROM sessions WHERE id = $1 AND user_id = $2 AND expires_at > now());

-- name: ExtendSession :one
UPDATE sessions SET expires_at = @expires_at
WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = @token_hash) AND sessions.expires_at > now()
RETURNING *;

-- name: DeleteSessionByToken :one
DELETE FROM sessions
WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)
RETURNING user_id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = $1;

-- name: CreateRefreshToken :exec
INSERT INTO refresh_tokens (token_hash, session_id, parent_hash) VALUES ($1, $2, $3);

-- name: HasRefreshToken :one
SELECT EXISTS (SELECT FROM refresh_tokens WHERE token_hash = $1);

-- name: DeleteSupersededRefreshTokens :exec
-- Keeps the used token and its newest successors.
DELETE FROM refresh_tokens AS token
WHERE token.session_id = @session_id AND token.token_hash <> @used_hash AND token.token_hash NOT IN (
    SELECT successor.token_hash FROM refresh_tokens AS successor
    WHERE successor.session_id = @session_id AND successor.parent_hash = @used_hash
    ORDER BY successor.created_at DESC
    LIMIT @successor_count::integer
);

-- name: ReplaceResetCode :exec
INSERT INTO password_reset_codes (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (user_id) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountResetAttempt :one
UPDATE password_reset_codes SET attempt_count = attempt_count + 1
WHERE user_id = $1 AND expires_at > now() AND attempt_count < @max_attempt_count::integer
RETURNING code_hash;

-- name: DeleteResetCode :exec
DELETE FROM password_reset_codes WHERE user_id = $1;

-- name: LockRateLimitSubject :exec
SELECT pg_advisory_xact_lock(hashtextextended(encode(@subject_hash::bytea, 'hex'), 0));

-- name: GetRateLimitEnd :one
-- Returns no row while the subject has fewer than max_count unexpired events.
SELECT expires_at FROM rate_limit_events
WHERE subject_hash = $1 AND action = $2 AND expires_at > now()
ORDER BY expires_at DESC
LIMIT 1 OFFSET sqlc.arg(max_count)::integer - 1;

-- name: CreateRateLimitEvent :exec
INSERT INTO rate_limit_events (subject_hash, action, expires_at) VALUES ($1, $2, $3);

-- name: DeleteRateLimitEvents :exec
DELETE FROM rate_limit_events WHERE subject_hash = $1;

-- name: DeleteExpiredAccountRows :exec
WITH expired_sessions AS (DELETE FROM sessions WHERE sessions.expires_at <= now()),
    expired_codes AS (DELETE FROM password_reset_codes WHERE password_reset_codes.expires_at <= now())
DELETE FROM rate_limit_events WHERE rate_limit_events.expires_at <= now();
