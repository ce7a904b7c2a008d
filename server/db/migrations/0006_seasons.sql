-- Up Migration

-- A null sport means that the season covers every sport.
CREATE TABLE seasons (
  id uuid PRIMARY KEY,
  squad_id uuid NOT NULL REFERENCES squads ON DELETE CASCADE,
  name text NOT NULL,
  sport text,
  starts_on date NOT NULL,
  ends_on date NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'ended')),
  champion_user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK (ends_on >= starts_on)
);
CREATE UNIQUE INDEX seasons_one_active ON seasons (squad_id) WHERE status = 'active';
CREATE INDEX ON seasons (squad_id, created_at);
CREATE INDEX ON seasons (champion_user_id) WHERE champion_user_id IS NOT NULL;
