-- +goose Up
CREATE TABLE summaries (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         text COLLATE "C" NOT NULL,
    day_key    text NOT NULL,
    recipient  text NOT NULL,
    recap_ids  text[] NOT NULL,
    status     text NOT NULL DEFAULT 'sending' CHECK (status IN ('sending', 'sent', 'failed')),
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Set when a worker claims the summary, which happens at most once.
    claimed_at timestamptz,
    sent_at    timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX summaries_sending ON summaries (created_at) WHERE status = 'sending';

-- +goose Down
DROP TABLE summaries;
