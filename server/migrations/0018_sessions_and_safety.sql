-- Named in the session's access tokens, so that its sockets can end with it.
ALTER TABLE sessions ADD COLUMN id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- Lets a moderator's decision on a later report reach the address of a deleted account. By itself it restricts nobody.
CREATE TABLE deleted_addresses (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- The same keyed hash as in denylist_entries.
  email_hash bytea NOT NULL,
  -- The latest account that was created with the address since.
  successor_id uuid REFERENCES users,
  deleted_at timestamptz NOT NULL
);
CREATE INDEX deleted_addresses_email_hash ON deleted_addresses (email_hash);
CREATE INDEX deleted_addresses_deleted_at ON deleted_addresses (deleted_at);

-- The pairs whose private choice is open. The two ids are in no particular order.
CREATE VIEW deciding_pairs AS
SELECT user_a, user_b FROM hellos WHERE state = 'deciding'
UNION ALL
SELECT player_a, player_b FROM games WHERE phase = 'deciding';
