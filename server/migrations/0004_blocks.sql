CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  -- The name that the blocker could see when blocking, if any. The current name would reveal a hidden profile.
  blocked_name text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id ON blocks (blocked_id, blocker_id);

-- An unmatch hides a pair as a block does, so the other person cannot tell the two apart.
CREATE TABLE unmatches (
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_a, user_b),
  CHECK (user_a < user_b)
);
CREATE INDEX unmatches_user_b ON unmatches (user_b, user_a);

-- Each block and each unmatch, in both directions.
CREATE VIEW hidden_pairs (viewer_id, user_id) AS
SELECT blocker_id, blocked_id FROM blocks
UNION ALL SELECT blocked_id, blocker_id FROM blocks
UNION ALL SELECT user_a, user_b FROM unmatches
UNION ALL SELECT user_b, user_a FROM unmatches;

-- The one definition of who a viewer may see. PostgreSQL inlines it, so join it in place of users.
CREATE FUNCTION list_visible_users(viewer uuid) RETURNS SETOF users
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT * FROM users
  WHERE status = 'active' AND id NOT IN (SELECT user_id FROM hidden_pairs WHERE viewer_id = viewer)
$$;
