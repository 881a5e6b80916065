-- +goose Up
CREATE TABLE shows (
    id               text COLLATE "C" PRIMARY KEY,
    feed_url         text NOT NULL,
    title            text NOT NULL DEFAULT '',
    publisher        text NOT NULL DEFAULT '',
    category         text NOT NULL DEFAULT '',
    description      text NOT NULL DEFAULT '',
    artwork_url      text NOT NULL DEFAULT '',
    website_url      text NOT NULL DEFAULT '',
    -- 0 until the feed has been read for the first time.
    episode_count    integer NOT NULL DEFAULT 0,
    search_title     text NOT NULL DEFAULT '',
    search_words     tsvector NOT NULL DEFAULT '',
    region           text NOT NULL DEFAULT '',
    -- Both are NULL for a show outside the directory.
    directory_source text CHECK (directory_source IN ('file', 'import')),
    directory_rank   bigint,
    is_listed        boolean NOT NULL GENERATED ALWAYS AS (directory_rank IS NOT NULL AND episode_count > 0) STORED,
    CHECK ((directory_source IS NULL) = (directory_rank IS NULL))
);
CREATE INDEX shows_rank_index ON shows (directory_rank) WHERE is_listed;
CREATE INDEX shows_category_index ON shows (category, directory_rank) WHERE is_listed;
CREATE INDEX shows_region_index ON shows (region, directory_rank) WHERE is_listed;
CREATE INDEX shows_search_index ON shows USING gin (search_words) WITH (fastupdate = off) WHERE is_listed;
CREATE INDEX shows_directory_file_index ON shows (id) WHERE directory_source = 'file';

-- Imported shows rank after those of the directory file, whose rank is their index in it.
CREATE SEQUENCE imported_show_ranks START 1000000000;

-- The refresh state. It changes on every check, so it is kept out of the heavily indexed shows table.
CREATE TABLE feeds (
    show_id            text COLLATE "C" PRIMARY KEY REFERENCES shows ON DELETE CASCADE,
    etag               text NOT NULL DEFAULT '',
    last_modified      text NOT NULL DEFAULT '',
    body_hash          text NOT NULL DEFAULT '',
    last_parsed_at     timestamptz,
    next_check_at      timestamptz NOT NULL DEFAULT now(),
    last_requested_at  timestamptz NOT NULL DEFAULT now(),
    failure_count      integer NOT NULL DEFAULT 0,
    last_failure_code  text NOT NULL DEFAULT ''
);
CREATE INDEX feeds_next_check_index ON feeds (next_check_at);

-- Every URL under which a show has been known, as a hash.
CREATE TABLE feed_aliases (
    url_hash text COLLATE "C" PRIMARY KEY,
    show_id  text COLLATE "C" NOT NULL REFERENCES shows ON DELETE CASCADE
);
CREATE INDEX feed_aliases_show_index ON feed_aliases (show_id);

CREATE TABLE episodes (
    id           text COLLATE "C" PRIMARY KEY,
    show_id      text COLLATE "C" NOT NULL REFERENCES shows ON DELETE CASCADE,
    guid         text NOT NULL,
    title        text NOT NULL,
    summary      text NOT NULL,
    audio_url    text NOT NULL,
    audio_type   text NOT NULL,
    audio_bytes  bigint NOT NULL,
    artwork_url  text NOT NULL,
    duration_sec integer NOT NULL,
    published_at timestamptz NOT NULL,
    -- Orders the episodes of one published_at as the feed does: the highest is first.
    tie_rank     integer NOT NULL,
    is_in_feed   boolean NOT NULL,
    content_hash text NOT NULL,
    chapters     jsonb,
    chapters_url text NOT NULL,
    notes_html   text NOT NULL
);
CREATE INDEX episodes_order_index ON episodes (show_id, is_in_feed, published_at, tie_rank);

CREATE TABLE chapter_files (
    episode_id text COLLATE "C" PRIMARY KEY REFERENCES episodes ON DELETE CASCADE,
    url        text NOT NULL,
    chapters   jsonb,
    checked_at timestamptz NOT NULL
);
