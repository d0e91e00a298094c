CREATE TABLE games (
  -- Also the name of the game's video room.
  id uuid PRIMARY KEY,
  player_a uuid NOT NULL REFERENCES users,
  player_b uuid NOT NULL REFERENCES users,
  origin text NOT NULL CHECK (origin IN ('match', 'chat', 'hello', 'rush')),
  conversation_id uuid REFERENCES conversations ON DELETE SET NULL,
  -- The state machine's value, with the rounds and the choices, so a command reads and writes one row.
  state jsonb NOT NULL,
  phase text NOT NULL GENERATED ALWAYS AS (state ->> 'phase') STORED,
  -- Counts writes, for compare-and-swap. It reveals private choices, so it never leaves the server.
  revision integer NOT NULL DEFAULT 0,
  -- The earliest time at which a deadline can pass. Null once the game is over.
  due_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (player_a <> player_b),
  CHECK ((due_at IS NULL) = (phase IN ('finished', 'abandoned')))
) WITH (fillfactor = 70);
CREATE INDEX games_due_at ON games (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX games_player_a ON games (player_a);
CREATE INDEX games_player_b ON games (player_b);
CREATE INDEX games_conversation_id ON games (conversation_id);
CREATE INDEX games_created_at ON games (created_at);

CREATE TABLE game_guesses (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  round_number integer NOT NULL CHECK (round_number BETWEEN 1 AND 4),
  guess_number integer NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 100),
  received_at timestamptz NOT NULL,
  PRIMARY KEY (game_id, round_number, guess_number)
);

CREATE TABLE seen_clues (
  user_id uuid NOT NULL REFERENCES users,
  clue_id text NOT NULL,
  seen_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, clue_id)
);

-- The primary key keeps a user in at most one game or Hello at a time.
CREATE TABLE active_participants (
  user_id uuid PRIMARY KEY REFERENCES users,
  partner_id uuid NOT NULL REFERENCES users,
  game_id uuid REFERENCES games ON DELETE CASCADE,
  hello_id uuid,
  -- True while only the user's private choice remains. Choosing deletes the row, so such a row
  -- must not count as busy: the partner could otherwise detect the choice by sending an invite.
  is_deciding boolean NOT NULL DEFAULT false,
  -- Null in a Hello, and until a game starts.
  last_heartbeat_at timestamptz,
  CHECK (num_nonnulls(game_id, hello_id) = 1)
) WITH (fillfactor = 50);
CREATE INDEX active_participants_game_id ON active_participants (game_id);
