-- A user without a row receives every category.
CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  matches boolean NOT NULL,
  messages boolean NOT NULL,
  invites boolean NOT NULL,
  rush boolean NOT NULL
);
