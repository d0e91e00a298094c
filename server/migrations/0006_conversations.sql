CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL UNIQUE REFERENCES matches ON DELETE CASCADE,
  last_sequence integer NOT NULL DEFAULT 0
);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  partner_id uuid NOT NULL REFERENCES users,
  -- The conversation is paused while this is false for either member.
  is_consenting boolean NOT NULL DEFAULT true,
  last_read_sequence integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0,
  -- The time of the Match until there is a message.
  last_message_at timestamptz(3) NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_recent ON conversation_members (user_id, last_message_at, conversation_id);
CREATE INDEX conversation_members_unread ON conversation_members (user_id) WHERE unread_count > 0;

CREATE TABLE messages (
  -- Chosen by the sender's app, so a retry finds the first copy.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a Hello's message, until two yeses move it into the pair's conversation.
  conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
  hello_id uuid,
  -- Counts from 1 without gaps in each conversation or Hello, so a client can detect a lost event.
  sequence integer NOT NULL,
  -- Null for a system message that neither member caused.
  sender_id uuid REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('text', 'photo', 'system')),
  body text CHECK (char_length(body) BETWEEN 1 AND 2000),
  -- Null in a photo message once its photo has been deleted.
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  system_event jsonb,
  sent_at timestamptz NOT NULL,
  UNIQUE (conversation_id, sequence),
  CHECK (num_nonnulls(conversation_id, hello_id) > 0),
  CHECK ((kind = 'text') = (body IS NOT NULL)),
  CHECK ((kind = 'system') = (system_event IS NOT NULL))
);
CREATE INDEX messages_hello_id ON messages (hello_id, sequence) WHERE hello_id IS NOT NULL;
CREATE INDEX messages_photo_id ON messages (photo_id) WHERE photo_id IS NOT NULL;

-- Each conversation as one member sees it: the one definition of its state.
-- A suspended or locked partner looks the same as a block, an unmatch or a ban.
CREATE VIEW member_conversations AS
SELECT own.conversation_id AS id, conversations.last_sequence,
       own.user_id, own.partner_id, own.is_consenting, own.unread_count, own.last_message_at,
       CASE
         WHEN matches.ended_at IS NOT NULL OR partner.status NOT IN ('active', 'deleted') THEN 'ended'
         WHEN partner.status = 'deleted' THEN 'partner_deleted'
         WHEN (SELECT bool_and(is_consenting) FROM conversation_members WHERE conversation_id = conversations.id)
           THEN 'open'
         ELSE 'paused'
       END AS state
FROM conversation_members AS own
JOIN conversations ON conversations.id = own.conversation_id
JOIN matches ON matches.id = conversations.match_id
JOIN users AS partner ON partner.id = own.partner_id;

-- Locks both users in id order, then reads the conversation. Each statement of a function takes a new
-- snapshot, so the result reflects a block or a deletion that held the locks, at no extra round trip.
CREATE FUNCTION lock_member_conversation(conversation uuid, viewer uuid) RETURNS SETOF member_conversations
LANGUAGE plpgsql ROWS 1 AS $$
BEGIN
  PERFORM FROM conversation_members AS own
  JOIN users ON users.id = ANY (ARRAY[own.user_id, own.partner_id])
  WHERE own.conversation_id = conversation AND own.user_id = viewer
  ORDER BY users.id
  FOR NO KEY UPDATE OF users;

  RETURN QUERY
  SELECT * FROM member_conversations
  WHERE id = conversation AND user_id = viewer
    AND EXISTS (SELECT FROM users WHERE users.id = viewer AND status = 'active');
END
$$;

-- Reserves `message_count` sequences and returns the last. The messages are unread for `recipient`, if any.
CREATE FUNCTION advance_conversation(conversation uuid, message_count integer, recipient uuid, sent_at timestamptz)
RETURNS integer
LANGUAGE plpgsql AS $$
DECLARE
  reserved_sequence integer;
BEGIN
  UPDATE conversations SET last_sequence = last_sequence + message_count
  WHERE id = conversation
  RETURNING last_sequence INTO reserved_sequence;

  UPDATE conversation_members
  SET last_message_at = sent_at,
      unread_count = unread_count + CASE WHEN user_id = recipient THEN message_count ELSE 0 END
  WHERE conversation_id = conversation;

  RETURN reserved_sequence;
END
$$;
