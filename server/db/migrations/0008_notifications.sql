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
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, id);
