-- Up Migration

CREATE TYPE invite_status AS ENUM ('pending', 'accepted', 'revoked');

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  email text NOT NULL,
  role member_role NOT NULL,
  status invite_status NOT NULL DEFAULT 'pending',
  -- The owner who last sent the invite, and who therefore knows one of its codes.
  sent_by uuid NOT NULL,
  sent_by_name text NOT NULL,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invites (company_id);
CREATE UNIQUE INDEX ON invites (company_id, email) WHERE status = 'pending';

-- The owner and each email get a code of their own, so that no job payload has to hold one.
CREATE TABLE invite_codes (
  code_hash text PRIMARY KEY,
  invite_id uuid NOT NULL REFERENCES invites ON DELETE CASCADE
);
CREATE INDEX ON invite_codes (invite_id);

CREATE TABLE password_resets (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  -- NULL until the email job generates the code.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
