-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    method        text NOT NULL CHECK (method IN ('email', 'phone')),
    identifier    text NOT NULL UNIQUE,
    revision      bigint NOT NULL DEFAULT 0,
    -- Never below the user's number of attempts, so that a push counts them only near the quota.
    attempt_count_upper_bound integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE challenges (
    id              uuid PRIMARY KEY,
    method          text NOT NULL CHECK (method IN ('email', 'phone')),
    identifier      text NOT NULL,
    -- Both hashes are NULL until the delivery job has run.
    code_hash       bytea,
    link_token_hash bytea,
    guess_count     integer NOT NULL,
    expires_at      timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    key         text PRIMARY KEY,
    event_count integer NOT NULL,
    resets_at   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limit_counters, challenges, sessions, users;
