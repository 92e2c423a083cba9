-- One row per run of a recap or card (docs/processing.md). The rows are not synced, so a
-- heartbeat neither locks the user nor reaches a phone.

-- +goose Up
CREATE TABLE processing_runs (
    id            integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_kind   text NOT NULL CHECK (record_kind IN ('recap', 'card')),
    record_id     text COLLATE "C" NOT NULL,
    -- The River job that owns the run. A restart replaces it.
    job_id        bigint NOT NULL UNIQUE,
    restart_count integer NOT NULL DEFAULT 0,
    finished      boolean NOT NULL DEFAULT false,
    heartbeat_at  timestamptz NOT NULL DEFAULT now(),
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX processing_runs_user_id ON processing_runs (user_id, created_at);
CREATE INDEX processing_runs_created_at ON processing_runs (finished, created_at);

-- +goose Down
DROP TABLE processing_runs;
