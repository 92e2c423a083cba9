-- Columns shared by the synced tables (docs/sync.md):
--   updated_at     the user's edit time, which decides conflicts
--   changed_at     the write transaction's position in the pull order
--   change_hashes  identify the last applied changes, so that repeating one has no effect

-- +goose Up
CREATE TABLE users (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                  text NOT NULL UNIQUE,
    password_hash          text NOT NULL,
    preferred_language     text NOT NULL,
    default_recipient      text,
    current_event          text,
    created_at             timestamptz NOT NULL DEFAULT now(),
    settings_updated_at    timestamptz NOT NULL DEFAULT date_trunc('milliseconds', now()),
    settings_changed_at    timestamptz NOT NULL DEFAULT now(),
    settings_change_hashes bigint[] NOT NULL DEFAULT '{}',
    last_changed_at        timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE recaps (
    user_id                    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                         text COLLATE "C" NOT NULL,
    recorded_at                timestamptz NOT NULL,
    day_key                    text NOT NULL,
    utc_offset_minutes         integer NOT NULL DEFAULT 0,
    event                      text,
    vendor_name                text,
    booth                      text,
    audio_remote_key           text,
    duration_sec               integer NOT NULL,
    waveform_levels            smallint[] NOT NULL DEFAULT '{}',
    language                   text NOT NULL,
    status                     text NOT NULL DEFAULT 'queued'
        CHECK (status IN ('queued', 'transcribing', 'translating', 'extracting', 'ready', 'failed')),
    failed_step                text CHECK (failed_step IN ('transcribing', 'translating', 'extracting')),
    error_code                 text,
    error_message              text,
    transcript_original        text,
    transcript_english         text,
    transcript_original_edited boolean NOT NULL DEFAULT false,
    transcript_english_edited  boolean NOT NULL DEFAULT false,
    card_ids                   text[] NOT NULL DEFAULT '{}',
    -- 0 until the first process request; each run takes a new value.
    run_id                     integer NOT NULL DEFAULT 0,
    deleted                    boolean NOT NULL DEFAULT false,
    updated_at                 timestamptz NOT NULL,
    changed_at                 timestamptz NOT NULL,
    change_hashes              bigint[] NOT NULL DEFAULT '{}',
    PRIMARY KEY (user_id, id)
);
CREATE INDEX recaps_changed_at ON recaps (user_id, changed_at);
CREATE INDEX recaps_day_key ON recaps (user_id, day_key);

-- recap_id has no foreign key because the tombstone of an unknown item has no recap.
CREATE TABLE highlights (
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                    text COLLATE "C" NOT NULL,
    recap_id              text COLLATE "C" NOT NULL,
    position              integer NOT NULL DEFAULT 0,
    kind                  text NOT NULL CHECK (kind IN ('price', 'moq', 'product', 'note')),
    text                  text NOT NULL,
    amount                double precision,
    currency              text,
    unit                  text,
    source_quote          text,
    amount_verified       boolean NOT NULL DEFAULT true,
    -- NULL for an item that the user added.
    extraction_hash       text,
    -- The user added, edited or deleted the item, so re-extraction keeps it.
    user_touched          boolean NOT NULL DEFAULT false,
    -- Set together with deleted. The text stays, and a later edit restores the item.
    removed_by_extraction boolean NOT NULL DEFAULT false,
    deleted               boolean NOT NULL DEFAULT false,
    updated_at            timestamptz NOT NULL,
    changed_at            timestamptz NOT NULL,
    change_hashes         bigint[] NOT NULL DEFAULT '{}',
    PRIMARY KEY (user_id, id)
);
CREATE INDEX highlights_changed_at ON highlights (user_id, changed_at);
CREATE INDEX highlights_recap_id ON highlights (user_id, recap_id);

-- The extraction columns mean the same as in highlights.
CREATE TABLE action_items (
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                    text COLLATE "C" NOT NULL,
    recap_id              text COLLATE "C" NOT NULL,
    position              integer NOT NULL DEFAULT 0,
    text                  text NOT NULL,
    due_hint              text,
    done                  boolean NOT NULL DEFAULT false,
    extraction_hash       text,
    user_touched          boolean NOT NULL DEFAULT false,
    removed_by_extraction boolean NOT NULL DEFAULT false,
    deleted               boolean NOT NULL DEFAULT false,
    updated_at            timestamptz NOT NULL,
    changed_at            timestamptz NOT NULL,
    change_hashes         bigint[] NOT NULL DEFAULT '{}',
    PRIMARY KEY (user_id, id)
);
CREATE INDEX action_items_changed_at ON action_items (user_id, changed_at);
CREATE INDEX action_items_recap_id ON action_items (user_id, recap_id);

CREATE TABLE cards (
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id               text COLLATE "C" NOT NULL,
    image_remote_key text,
    name             text,
    company          text,
    title            text,
    phone            text,
    email            text,
    website          text,
    -- Names of the six columns above that the user changed. Reading the image leaves them alone.
    typed_fields     text[] NOT NULL DEFAULT '{}',
    saved_to_device  boolean NOT NULL DEFAULT false,
    status           text NOT NULL DEFAULT 'queued'
        CHECK (status IN ('queued', 'reading', 'ready', 'failed')),
    error_code       text,
    error_message    text,
    run_id           integer NOT NULL DEFAULT 0,
    created_at       timestamptz NOT NULL,
    deleted          boolean NOT NULL DEFAULT false,
    updated_at       timestamptz NOT NULL,
    changed_at       timestamptz NOT NULL,
    change_hashes    bigint[] NOT NULL DEFAULT '{}',
    PRIMARY KEY (user_id, id)
);
CREATE INDEX cards_changed_at ON cards (user_id, changed_at);

-- +goose Down
DROP TABLE cards, action_items, highlights, recaps, users;
