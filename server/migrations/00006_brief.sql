-- +goose Up
CREATE TABLE brief_editions (
    date         date PRIMARY KEY,
    generated_at timestamptz NOT NULL
);

CREATE TABLE brief_stories (
    id           text PRIMARY KEY,
    edition_date date NOT NULL REFERENCES brief_editions (date) ON DELETE CASCADE,
    story_order  integer NOT NULL CHECK (story_order >= 1),
    headline     text NOT NULL,
    summary_text text NOT NULL,
    source_name  text NOT NULL,
    source_url   text NOT NULL,
    duration_sec integer NOT NULL CHECK (duration_sec >= 0),
    reports      jsonb NOT NULL,
    audio        bytea,
    has_audio    boolean NOT NULL GENERATED ALWAYS AS (audio IS NOT NULL) STORED,
    UNIQUE (edition_date, story_order)
);
-- MP3 data does not compress.
ALTER TABLE brief_stories ALTER COLUMN audio SET STORAGE EXTERNAL;
