-- +goose Up
-- A push advances its account's revision here by compare-and-swap, so that revisions become
-- visible in increasing order.
CREATE TABLE sync_states (
    account_id   uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    revision     bigint NOT NULL DEFAULT 0,
    record_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sync_records (
    -- A reference to accounts would let a push and an account deletion lock in opposite orders.
    account_id      uuid NOT NULL REFERENCES sync_states ON DELETE CASCADE,
    revision        bigint NOT NULL,
    updated_at_ms   bigint NOT NULL,
    -- The last updatedAt that was submitted for this key and replaced for being in the future, or 0.
    clamped_from_ms bigint NOT NULL,
    deleted         boolean NOT NULL,
    record_type     text COLLATE "C" NOT NULL,
    record_key      text COLLATE "C" NOT NULL,
    -- Canonical JSON in the record type's schema of api/openapi.yaml, sent to clients unchanged.
    payload         text NOT NULL,
    PRIMARY KEY (account_id, record_type, record_key)
);
CREATE INDEX sync_records_revision_index ON sync_records (account_id, revision);
