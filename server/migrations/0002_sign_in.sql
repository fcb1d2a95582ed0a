-- Up Migration

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  failed_attempts integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- The newest token pair that the client has used. Null until it uses the first.
  current_pair_id uuid
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Superseded pairs stay until they expire, so that their reuse is detected.
CREATE TABLE token_pairs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- The pair whose refresh token was exchanged for this one.
  parent_id uuid,
  access_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX token_pairs_by_session ON token_pairs (session_id);

-- The layout that rate-limiter-flexible expects. Unlogged, so counting waits for no disk sync.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
