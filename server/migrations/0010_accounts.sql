-- Up Migration

CREATE TYPE member_role AS ENUM ('owner', 'member', 'viewer');

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  role member_role NOT NULL,
  -- NULL until the member chooses; the default then follows the role.
  alert_emails_enabled boolean,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON members (company_id);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  push_token text UNIQUE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
