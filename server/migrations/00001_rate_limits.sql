-- +goose Up
CREATE TABLE rate_limits (
    key_hash   bytea PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limits_expires_at_index ON rate_limits (expires_at);
