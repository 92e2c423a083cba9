-- +goose Up
CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

-- A session holds the token that was used last and the unused successors issued for it.
CREATE TABLE refresh_tokens (
    token_hash  bytea PRIMARY KEY,
    session_id  uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    parent_hash bytea,
    created_at  timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX refresh_tokens_session_id ON refresh_tokens (session_id);

CREATE TABLE password_reset_codes (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

-- subject_hash is a keyed hash of an email or network address, which need not have an account.
CREATE TABLE rate_limit_events (
    subject_hash bytea NOT NULL,
    action       text NOT NULL,
    expires_at   timestamptz NOT NULL
);
CREATE INDEX rate_limit_events_subject ON rate_limit_events (subject_hash, action, expires_at);

-- +goose Down
DROP TABLE rate_limit_events, password_reset_codes, refresh_tokens, sessions;
