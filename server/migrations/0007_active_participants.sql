-- The primary key keeps a user in at most one game or Hello at a time.
CREATE TABLE active_participants (
  user_id uuid PRIMARY KEY REFERENCES users,
  partner_id uuid NOT NULL REFERENCES users,
  game_id uuid,
  hello_id uuid,
  CHECK (num_nonnulls(game_id, hello_id) = 1)
);
