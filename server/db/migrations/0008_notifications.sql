-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  squad_id uuid REFERENCES squads ON DELETE CASCADE,
  run_id uuid REFERENCES runs ON DELETE CASCADE,
  game_id uuid REFERENCES games ON DELETE CASCADE,
  season_id uuid REFERENCES seasons ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  -- While a row holds a key, its user gets no other notification with that key.
  deduplication_key text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE UNIQUE INDEX ON notifications (user_id, deduplication_key) WHERE deduplication_key IS NOT NULL;
CREATE UNIQUE INDEX notifications_one_unread_chat ON notifications (squad_id, user_id) WHERE kind = 'chat' AND NOT is_read;
CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON notifications (squad_id, user_id, kind) WHERE squad_id IS NOT NULL;
CREATE INDEX ON notifications (run_id) WHERE run_id IS NOT NULL;
CREATE INDEX ON notifications (game_id) WHERE game_id IS NOT NULL;
CREATE INDEX ON notifications (season_id) WHERE season_id IS NOT NULL;

-- A user without a row receives every kind.
CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  disabled_kinds text[] NOT NULL
);

-- A device belongs to the auth token that registered it, so signing out removes it.
CREATE TABLE devices (
  auth_token_id uuid PRIMARY KEY REFERENCES auth_tokens (id) ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);

-- One row for each notification that a device has not acknowledged.
CREATE TABLE pending_notifications (
  auth_token_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  PRIMARY KEY (auth_token_id, notification_id)
);
CREATE INDEX ON pending_notifications (notification_id);
