CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  product text NOT NULL,
  -- The store's name and its id of the transaction. Unique, so a receipt counts once.
  provider_ref text NOT NULL UNIQUE,
  state text NOT NULL CHECK (state IN ('pending', 'paid', 'failed', 'refunded')),
  -- What this purchase has added to gold_until, and a refund takes back.
  granted_seconds integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX purchases_user_id ON purchases (user_id);
