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
  -- ended_at and final_game_count are null while the season is active.
  ended_at timestamptz(3),
  final_game_count integer,
  CHECK (ends_on >= starts_on)
);
CREATE UNIQUE INDEX seasons_one_active ON seasons (squad_id) WHERE status = 'active';
CREATE INDEX ON seasons (squad_id, created_at);
CREATE INDEX ON seasons (champion_user_id) WHERE champion_user_id IS NOT NULL;

-- The standings of an ended season, as they were when it ended. A null user_id is a deleted user.
CREATE TABLE season_standings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  rank integer NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Identifies the champion's row after account deletion has cleared seasons.champion_user_id.
  is_champion boolean NOT NULL,
  game_count integer NOT NULL,
  win_count integer NOT NULL,
  loss_count integer NOT NULL,
  tie_count integer NOT NULL,
  win_percentage numeric(4, 1),
  UNIQUE (season_id, user_id)
);
CREATE INDEX ON season_standings (user_id);
CREATE UNIQUE INDEX ON season_standings (season_id) WHERE is_champion;
