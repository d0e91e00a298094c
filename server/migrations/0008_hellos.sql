CREATE TABLE hellos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  -- Null for strangers, until two yeses.
  conversation_id uuid REFERENCES conversations ON DELETE SET NULL,
  -- The game that replaced the Hello.
  game_id uuid REFERENCES games ON DELETE SET NULL,
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'deciding', 'matched', 'closed')),
  -- True when the Hello closed before its private choice opened.
  has_ended_early boolean NOT NULL DEFAULT false,
  choice_a text CHECK (choice_a IN ('yes', 'no')),
  choice_b text CHECK (choice_b IN ('yes', 'no')),
  started_at timestamptz NOT NULL,
  -- The deadline of the current state.
  state_ends_at timestamptz,
  CHECK (user_a <> user_b),
  CHECK ((state_ends_at IS NULL) = (state IN ('matched', 'closed'))),
  CHECK ((state = 'matched') = ((choice_a, choice_b) IS NOT DISTINCT FROM ('yes', 'yes')))
);
CREATE INDEX hellos_state_ends_at ON hellos (state_ends_at) WHERE state_ends_at IS NOT NULL;
CREATE INDEX hellos_started_at ON hellos (started_at);
CREATE INDEX hellos_user_a ON hellos (user_a);
CREATE INDEX hellos_user_b ON hellos (user_b);
CREATE INDEX hellos_conversation_id ON hellos (conversation_id) WHERE conversation_id IS NOT NULL;
CREATE INDEX hellos_game_id ON hellos (game_id) WHERE game_id IS NOT NULL;

-- messages.hello_id has no foreign key: a message that moved to a conversation outlives its Hello.
ALTER TABLE active_participants ADD FOREIGN KEY (hello_id) REFERENCES hellos ON DELETE CASCADE;
CREATE INDEX active_participants_hello_id ON active_participants (hello_id) WHERE hello_id IS NOT NULL;
