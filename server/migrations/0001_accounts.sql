CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The trimmed, lowercased email address. Null once the account is deleted.
  auth_id text UNIQUE,
  date_of_birth date,
  time_zone text,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'underage_locked', 'suspended', 'banned', 'deleted')),
  -- Set when the age gate locks the account. A moderator's lock has no expiry.
  age_lock_expires_at timestamptz CHECK (age_lock_expires_at IS NULL OR status = 'underage_locked'),
  gold_until timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX users_age_lock_expires_at ON users (age_lock_expires_at) WHERE age_lock_expires_at IS NOT NULL;

CREATE FUNCTION reject_date_of_birth_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation USING MESSAGE = 'users.date_of_birth is written once';
END $$;

-- The only change allowed to a saved date is its erasure with the account.
CREATE TRIGGER users_date_of_birth_written_once BEFORE UPDATE OF date_of_birth ON users FOR EACH ROW
WHEN (
  OLD.date_of_birth IS NOT NULL
  AND NEW.date_of_birth IS DISTINCT FROM OLD.date_of_birth
  AND NOT (NEW.date_of_birth IS NULL AND NEW.status = 'deleted')
)
EXECUTE FUNCTION reject_date_of_birth_change();

-- A row outlives its code, because the hourly limits count rows. Every hash is keyed.
CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  recipient_hash bytea NOT NULL,
  ip_address_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_recipient_hash ON sign_in_codes (recipient_hash, id);
CREATE INDEX sign_in_codes_ip_address_hash ON sign_in_codes (ip_address_hash, created_at);
CREATE INDEX sign_in_codes_created_at ON sign_in_codes (created_at);

CREATE TABLE sessions (
  refresh_token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE denylist_entries (
  -- The keyed hash of an email address or of an installation id.
  value_hash bytea NOT NULL,
  -- The account that caused the entry.
  user_id uuid NOT NULL REFERENCES users,
  -- The latest account that was created with the address after that one was deleted.
  successor_id uuid REFERENCES users,
  reason text NOT NULL CHECK (reason IN ('age_gate', 'moderation', 'open_report')),
  -- The status that a new account gets when it brings the value.
  status text NOT NULL CHECK (status IN ('underage_locked', 'suspended', 'banned')),
  expires_at timestamptz CHECK ((expires_at IS NOT NULL) = (reason = 'age_gate')),
  PRIMARY KEY (value_hash, user_id)
);
CREATE INDEX denylist_entries_user_id ON denylist_entries (user_id);
CREATE INDEX denylist_entries_successor_id ON denylist_entries (successor_id) WHERE successor_id IS NOT NULL;
CREATE INDEX denylist_entries_expires_at ON denylist_entries (expires_at) WHERE expires_at IS NOT NULL;
