-- name: AdvanceUserCursor :one
UPDATE users
SET last_changed_at = greatest(clock_timestamp(), last_changed_at + interval '1 microsecond')
WHERE id = $1
RETURNING last_changed_at;

-- name: Notify :exec
SELECT pg_notify(@channel::text, @payload::text);

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetRecap :one
SELECT * FROM recaps WHERE user_id = $1 AND id = $2;

-- name: GetHighlight :one
SELECT * FROM highlights WHERE user_id = $1 AND id = $2;

-- name: GetActionItem :one
SELECT * FROM action_items WHERE user_id = $1 AND id = $2;

-- name: GetCard :one
SELECT * FROM cards WHERE user_id = $1 AND id = $2;
