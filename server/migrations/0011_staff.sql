CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('moderator', 'scheduler'))
);

CREATE TABLE staff_sessions (
  token_hash bytea PRIMARY KEY,
  staff_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE staff_actions (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- Not a reference, so the log outlives the staff account.
  staff_email text NOT NULL,
  action text NOT NULL,
  user_id uuid REFERENCES users,
  -- The report, photo or Rush session that the action changed.
  subject_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX staff_actions_user_id ON staff_actions (user_id, id);
