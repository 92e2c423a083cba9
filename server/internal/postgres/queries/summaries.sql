-- name: GetSummary :one
SELECT * FROM summaries WHERE user_id = $1 AND id = $2;

-- name: CreateSummary :one
INSERT INTO summaries (user_id, id, day_key, recipient, recap_ids)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: GetNthLatestSummaryTime :one
SELECT created_at FROM summaries
WHERE user_id = $1 AND status <> 'failed' AND created_at > @created_after
ORDER BY created_at DESC
LIMIT 1 OFFSET sqlc.arg(ordinal)::integer - 1;

-- name: ClaimSummary :one
UPDATE summaries SET claimed_at = now()
WHERE user_id = $1 AND id = $2 AND status = 'sending' AND claimed_at IS NULL
RETURNING *;

-- name: MarkSummarySent :exec
UPDATE summaries SET status = 'sent', sent_at = now(), recap_ids = $3 WHERE user_id = $1 AND id = $2;

-- name: MarkSummaryFailed :exec
UPDATE summaries SET status = 'failed' WHERE user_id = $1 AND id = $2;

-- name: FailAbandonedSummaries :exec
UPDATE summaries SET status = 'failed'
WHERE status = 'sending'
    AND (claimed_at < @claimed_before::timestamptz OR (claimed_at IS NULL AND created_at < @created_before));

-- name: ListSummaries :many
SELECT * FROM summaries WHERE user_id = $1 ORDER BY created_at, id;
