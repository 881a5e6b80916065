-- +goose Up
CREATE TABLE crash_reports (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    fingerprint     text NOT NULL,
    name            text NOT NULL,
    message         text NOT NULL,
    stack           text NOT NULL,
    component_stack text NOT NULL,
    is_fatal        boolean NOT NULL,
    app_version     text NOT NULL,
    platform        text NOT NULL,
    os_version      text NOT NULL,
    occurred_at     timestamptz NOT NULL,
    received_at     timestamptz NOT NULL
);
CREATE INDEX crash_reports_received_at_index ON crash_reports (received_at);
CREATE INDEX crash_reports_fingerprint_index ON crash_reports (fingerprint, id);
