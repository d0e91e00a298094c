CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The trimmed, lowercased email address. Null once the account is deleted.
  auth_id text UNIQUE,
  date_of_birth date,
  time_zone text,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'underage_locked', 'suspended', 'banned', 'deleted')),
  gold_until timestamptz,
  created_at timestamptz NOT NULL
);
