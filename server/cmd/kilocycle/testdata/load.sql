-- The data of BenchmarkRoutes: 10,000 accounts with 100 records each, one account of 100,000
-- records, 10,000 shows with 100 episodes each, and today's brief.
INSERT INTO accounts (id, email, verified_email)
SELECT md5('account-' || n)::uuid, 'listener' || n || '@example.com', 'listener' || n || '@example.com'
FROM generate_series(0, 10000) AS n;

INSERT INTO sessions (id, account_id, provider, expires_at)
SELECT id, id, 'email', now() + interval '1 day' FROM accounts;

INSERT INTO identities (provider, subject, account_id)
SELECT 'google', 'subject-' || n, md5('account-' || n)::uuid FROM generate_series(0, 10000) AS n;

INSERT INTO sync_states (account_id, revision, record_count)
SELECT id, record_count, record_count
FROM accounts, LATERAL (SELECT CASE email WHEN 'listener10000@example.com' THEN 100000 ELSE 100 END) AS size (record_count);

INSERT INTO sync_records (account_id, revision, updated_at_ms, clamped_from_ms, deleted, record_type, record_key, payload)
SELECT account_id, n, 0, 0, false, 'positions', 'episode-' || n,
    '{"completed":false,"episodeId":"episode-' || n || '","positionSec":' || n * 37 % 3600 || ',"updatedAt":"1970-01-01T00:00:00.000Z"}'
FROM sync_states, generate_series(1, record_count) AS n;

INSERT INTO shows (id, feed_url, title, publisher, category, region, description, artwork_url, episode_count,
    search_title, search_words, directory_source, directory_rank)
SELECT 'show-' || n, 'http://127.0.0.1/feeds/' || n, title, 'Publisher ' || n % 500, 'Category ' || n % 19, 'Region ' || n % 8,
    repeat(md5(n::text) || ' ', 12), 'http://127.0.0.1/artwork/' || n, 100, title, to_tsvector('simple', title), 'import', n
FROM generate_series(0, 9999) AS n, LATERAL (SELECT 'topic' || n % 100 + 100 || ' weekly ' || n) AS generated (title);

INSERT INTO feeds (show_id, next_check_at) SELECT id, now() + interval '1 day' FROM shows;

INSERT INTO episodes (id, show_id, guid, title, summary, audio_url, audio_type, audio_bytes, artwork_url, duration_sec,
    published_at, tie_rank, is_in_feed, content_hash, chapters_url, notes_html)
SELECT 'episode-' || n, 'show-' || n / 100, digest, 'Episode ' || digest, repeat(digest || ' ', 5),
    'http://127.0.0.1/audio/' || digest || '.mp3', 'audio/mpeg', 30000000, '', 1800,
    timestamptz '2026-01-01' - n % 100 * interval '1 day', 0, true, digest, '', repeat('<p>' || digest || '</p>', 8)
FROM generate_series(0, 999999) AS n, md5(n::text) AS digest;

INSERT INTO brief_editions VALUES ((now() AT TIME ZONE 'UTC')::date, now());

INSERT INTO brief_stories (id, edition_date, story_order, headline, summary_text, source_name, source_url, duration_sec, reports, audio)
SELECT 'story-' || n, (now() AT TIME ZONE 'UTC')::date, n, 'Headline ' || n, repeat('word ', 150), 'Wire',
    'https://wire.example/' || n, 60, '[]', convert_to(repeat('a', 480000), 'UTF8')
FROM generate_series(1, 8) AS n;
