-- name: InsertRun :one
INSERT INTO processing_runs (user_id, record_kind, record_id, job_id)
VALUES ($1, $2, $3, $4)
RETURNING id;

-- name: CountRecentRuns :one
SELECT count(*)::integer AS run_count,
       (count(*) FILTER (WHERE NOT finished))::integer AS unfinished_count,
       coalesce(min(created_at), now())::timestamptz AS oldest_created_at
FROM processing_runs
WHERE user_id = $1 AND created_at > $2;

-- Returns no row if the job lost the run, or the record was deleted or has a later run.
-- name: RefreshRunHeartbeat :one
UPDATE processing_runs AS run SET heartbeat_at = now()
WHERE run.job_id = $1 AND NOT run.finished AND (
    EXISTS (
        SELECT 1 FROM recaps
        WHERE recaps.user_id = run.user_id AND recaps.id = run.record_id
          AND recaps.run_id = run.id AND NOT recaps.deleted)
    OR EXISTS (
        SELECT 1 FROM cards
        WHERE cards.user_id = run.user_id AND cards.id = run.record_id
          AND cards.run_id = run.id AND NOT cards.deleted))
RETURNING run.*;

-- name: FinishRun :exec
UPDATE processing_runs SET finished = true WHERE job_id = $1;

-- name: ClaimStaleRun :one
UPDATE processing_runs SET heartbeat_at = now()
WHERE id = (
    SELECT stale.id FROM processing_runs AS stale
    WHERE NOT stale.finished AND stale.heartbeat_at < now() - make_interval(secs => @stale_seconds)
    ORDER BY stale.created_at
    LIMIT 1 FOR UPDATE SKIP LOCKED)
RETURNING *;

-- name: RestartRun :exec
UPDATE processing_runs SET job_id = $2, restart_count = restart_count + 1 WHERE id = $1;

-- name: DeleteFinishedRuns :exec
DELETE FROM processing_runs WHERE finished AND created_at < @created_before;
