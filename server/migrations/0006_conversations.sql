CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL UNIQUE REFERENCES matches ON DELETE CASCADE
);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  partner_id uuid NOT NULL REFERENCES users,
  -- The conversation is paused while this is false for either member.
  is_consenting boolean NOT NULL DEFAULT true,
  last_message_at timestamptz NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
);
