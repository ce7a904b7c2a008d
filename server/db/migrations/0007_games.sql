-- Up Migration

CREATE TABLE games (
  id uuid PRIMARY KEY,
  sport text NOT NULL,
  host_id uuid REFERENCES users ON DELETE SET NULL,
  squad_id uuid REFERENCES squads ON DELETE SET NULL,
  run_id uuid REFERENCES runs ON DELETE SET NULL,
  season_id uuid REFERENCES seasons ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'live' CHECK (status IN ('live', 'final')),
  score_a integer NOT NULL DEFAULT 0,
  score_b integer NOT NULL DEFAULT 0,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  elapsed_sec integer NOT NULL DEFAULT 0,
  editable_until timestamptz(3),
  event_count integer NOT NULL DEFAULT 0,
  target_score integer,
  win_by_two boolean NOT NULL DEFAULT false,
  timer_accumulated_sec integer NOT NULL DEFAULT 0,
  timer_running_since timestamptz(3),
  -- The version of the players, timer and settings. The host's phone increments it.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON games (host_id, started_at, id);
CREATE INDEX ON games (squad_id, started_at, id) WHERE squad_id IS NOT NULL;
CREATE INDEX ON games (run_id, started_at, id) WHERE run_id IS NOT NULL;
CREATE INDEX ON games (season_id, started_at, id) WHERE season_id IS NOT NULL;
CREATE INDEX games_live_by_host ON games (host_id, started_at, id) WHERE status = 'live';
CREATE INDEX games_live_by_squad ON games (squad_id, started_at, id) WHERE status = 'live';

-- Keyed by host, so that deleting an id that the server has not seen does not affect another user's game.
CREATE TABLE game_tombstones (
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  game_id uuid NOT NULL,
  PRIMARY KEY (host_id, game_id)
);

-- A row with neither user_id nor guest_id is a deleted user. A guest without guest_name is unnamed.
CREATE TABLE game_players (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  id uuid NOT NULL,
  team text NOT NULL CHECK (team IN ('A', 'B')),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  guest_id uuid,
  guest_name text,
  draft_index integer NOT NULL,
  drafted_at timestamptz(3) NOT NULL,
  -- True until the player has a row in game_results. It lets an index find a user's live games.
  is_live boolean NOT NULL DEFAULT true,
  PRIMARY KEY (game_id, id) INCLUDE (user_id, team),
  UNIQUE (user_id, game_id),
  CHECK (user_id IS NULL OR guest_id IS NULL)
);
CREATE INDEX ON game_players (guest_id, game_id) WHERE guest_name IS NOT NULL;
CREATE INDEX game_players_named_guests ON game_players (game_id) INCLUDE (guest_id, guest_name)
WHERE guest_name IS NOT NULL;
CREATE INDEX game_players_live_by_user ON game_players (user_id) WHERE is_live;

-- Users who removed themselves from a game. Its host cannot draft them into it again.
CREATE TABLE game_withdrawals (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (game_id, user_id)
);
CREATE INDEX ON game_withdrawals (user_id);

-- A deleted event stays as a tombstone, so the primary key rejects a delayed insert of it.
CREATE TABLE stat_events (
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  id uuid NOT NULL,
  is_deleted boolean NOT NULL DEFAULT false,
  sequence_number integer,
  player_id uuid,
  stat_key text,
  -- The team that the event credits. For an own goal it is not the player's team.
  team text CHECK (team IN ('A', 'B')),
  points integer,
  at_sec integer,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (game_id, id),
  FOREIGN KEY (game_id, player_id) REFERENCES game_players,
  CHECK (is_deleted OR num_nulls(sequence_number, stat_key, team, points, at_sec) = 0)
);

-- One row per player of a final game. Careers, leaderboards and standings aggregate this table and never scan events.
CREATE TABLE game_results (
  game_id uuid NOT NULL,
  player_id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  guest_id uuid,
  squad_id uuid REFERENCES squads ON DELETE SET NULL,
  season_id uuid REFERENCES seasons ON DELETE SET NULL,
  sport text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  team text NOT NULL CHECK (team IN ('A', 'B')),
  outcome text NOT NULL CHECK (outcome IN ('win', 'loss', 'tie')),
  points integer NOT NULL,
  -- Event count by statKey.
  stat_counts jsonb NOT NULL,
  -- False when team events gave more than half of the game's points.
  counts_toward_averages boolean NOT NULL,
  PRIMARY KEY (game_id, player_id),
  FOREIGN KEY (game_id, player_id) REFERENCES game_players ON DELETE CASCADE
);
-- The table is in time order. These indexes keep the rows of one aggregate together, with every column that it reads.
CREATE INDEX game_results_by_user ON game_results (user_id, started_at, game_id)
INCLUDE (squad_id, sport, team, outcome, points, stat_counts, counts_toward_averages) WHERE user_id IS NOT NULL;
CREATE INDEX game_results_by_user_and_sport ON game_results (user_id, sport, outcome) WHERE user_id IS NOT NULL;
CREATE INDEX game_results_by_guest ON game_results (guest_id, game_id) INCLUDE (sport, outcome) WHERE guest_id IS NOT NULL;
CREATE INDEX game_results_by_squad ON game_results (squad_id, user_id)
INCLUDE (sport, outcome, points, counts_toward_averages) WHERE squad_id IS NOT NULL;
CREATE INDEX game_results_by_season ON game_results (season_id, user_id, outcome) WHERE season_id IS NOT NULL;
