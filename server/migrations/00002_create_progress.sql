-- +goose Up
-- In each table, revision is the value of users.revision that wrote the row.

-- The profile is one synced record, always read and replaced whole.
CREATE TABLE profiles (
    user_id             uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    revision            bigint NOT NULL,
    settings            jsonb NOT NULL,
    settings_updated_at timestamptz NOT NULL,
    badges              jsonb NOT NULL,
    extended_unlocks    jsonb NOT NULL
);

CREATE TABLE xp_days (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL,
    date     date NOT NULL,
    xp       integer NOT NULL,
    PRIMARY KEY (user_id, date)
);
CREATE INDEX ON xp_days (user_id, revision);

CREATE TABLE cards (
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision         bigint NOT NULL,
    word_id          text NOT NULL,
    due              timestamptz NOT NULL,
    interval_days    double precision NOT NULL,
    ease             double precision NOT NULL,
    reps             integer NOT NULL,
    lapses           integer NOT NULL,
    state            text NOT NULL,
    last_reviewed_at timestamptz,
    PRIMARY KEY (user_id, word_id)
);
CREATE INDEX ON cards (user_id, revision);

CREATE TABLE lesson_progress (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision      bigint NOT NULL,
    lesson_id     text NOT NULL,
    status        text NOT NULL,
    best_accuracy double precision NOT NULL,
    completed_at  timestamptz,
    PRIMARY KEY (user_id, lesson_id)
);
CREATE INDEX ON lesson_progress (user_id, revision);

CREATE TABLE attempts (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision        bigint NOT NULL,
    id              uuid NOT NULL,
    at              timestamptz NOT NULL,
    exercise_id     text NOT NULL,
    category        text NOT NULL,
    correct         boolean NOT NULL,
    word_id         text,
    selected_answer text,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON attempts (user_id, revision);

-- +goose Down
DROP TABLE attempts, lesson_progress, cards, xp_days, profiles;
