CREATE TABLE likes (
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  from_id uuid NOT NULL REFERENCES users,
  to_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('like', 'pass')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (from_id, to_id),
  CHECK (from_id <> to_id)
);

CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  source text NOT NULL CHECK (source IN ('swipe', 'hello', 'game', 'rush')),
  created_at timestamptz NOT NULL,
  -- Set by a block, an unmatch or a ban. The conversation of an ended Match is ended too.
  ended_at timestamptz,
  CHECK (user_a < user_b)
);
CREATE UNIQUE INDEX matches_one_per_pair ON matches (user_a, user_b) WHERE ended_at IS NULL;
CREATE INDEX matches_user_b ON matches (user_b) WHERE ended_at IS NULL;
