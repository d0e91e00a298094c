CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The order of creation.
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('game', 'hello')),
  -- The origin that the game will have. Null in an invite to a Hello.
  game_origin text CHECK (game_origin IN ('match', 'chat', 'hello')),
  from_id uuid NOT NULL REFERENCES users,
  to_id uuid NOT NULL REFERENCES users,
  -- Null in a Hello request to a stranger, and in a game invite sent inside a Hello.
  conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
  -- The Hello in which a game invite was sent, or the Hello that an accepted invite started.
  hello_id uuid REFERENCES hellos ON DELETE CASCADE,
  game_id uuid REFERENCES games ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'declined', 'expired', 'cancelled')),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK (from_id <> to_id),
  CHECK ((kind = 'game') = (game_origin IS NOT NULL))
);
-- A pair has at most one conversation, so this also allows one pending invite per conversation.
CREATE UNIQUE INDEX invites_one_pending_per_pair ON invites (least(from_id, to_id), greatest(from_id, to_id))
  WHERE state = 'pending';
CREATE INDEX invites_expires_at ON invites (expires_at) WHERE state = 'pending';
CREATE INDEX invites_created_at ON invites (created_at);
CREATE INDEX invites_from_id ON invites (from_id, created_at);
CREATE INDEX invites_to_id ON invites (to_id, created_at);
CREATE INDEX invites_conversation_id ON invites (conversation_id) WHERE conversation_id IS NOT NULL;
CREATE INDEX invites_hello_id ON invites (hello_id) WHERE hello_id IS NOT NULL;
CREATE INDEX invites_game_id ON invites (game_id) WHERE game_id IS NOT NULL;
