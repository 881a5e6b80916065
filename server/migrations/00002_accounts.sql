-- +goose Up
CREATE TABLE accounts (
    id             uuid PRIMARY KEY,
    email          text,
    -- Set when the account's owner proved control of the address. Providers join accounts by it.
    verified_email text UNIQUE,
    created_at     timestamptz NOT NULL DEFAULT now()
);

-- Only the random id outlives an account, so that its other devices learn of the deletion.
CREATE TABLE deleted_accounts (
    id uuid PRIMARY KEY
);

CREATE TABLE identities (
    provider   text NOT NULL CHECK (provider IN ('apple', 'google')),
    subject    text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_account_id_index ON identities (account_id);

CREATE TABLE apple_refresh_tokens (
    account_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    subject         text NOT NULL,
    client_id       text NOT NULL,
    encrypted_token bytea NOT NULL,
    PRIMARY KEY (account_id, subject, client_id)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    provider   text NOT NULL CHECK (provider IN ('apple', 'google', 'email')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_index ON sessions (account_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

CREATE TABLE email_links (
    token_hash bytea PRIMARY KEY,
    email      text NOT NULL,
    is_used    boolean NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX email_links_email_index ON email_links (email);
CREATE INDEX email_links_expires_at_index ON email_links (expires_at);

CREATE TABLE nonces (
    value      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
CREATE INDEX nonces_expires_at_index ON nonces (expires_at);
