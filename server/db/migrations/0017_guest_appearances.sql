-- Up Migration

-- One row per named guest of a game, with the columns of the game that the roster and the guest list read.
CREATE TABLE guest_appearances (
  game_id uuid NOT NULL,
  player_id uuid NOT NULL,
  guest_id uuid NOT NULL,
  guest_name text NOT NULL,
  host_id uuid REFERENCES users ON DELETE SET NULL,
  squad_id uuid REFERENCES squads ON DELETE SET NULL,
  sport text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  -- Null while the game is live.
  outcome text CHECK (outcome IN ('win', 'loss', 'tie')),
  PRIMARY KEY (game_id, player_id),
  FOREIGN KEY (game_id, player_id) REFERENCES game_players ON DELETE CASCADE
);

INSERT INTO guest_appearances (game_id, player_id, guest_id, guest_name, host_id, squad_id, sport, started_at, outcome)
SELECT games.id, player.id, player.guest_id, guest_name, host_id, games.squad_id, games.sport, games.started_at, outcome
FROM games
JOIN game_players player ON player.game_id = games.id
LEFT JOIN game_results ON game_results.game_id = games.id AND game_results.player_id = player.id
WHERE guest_name IS NOT NULL;

CREATE INDEX guest_appearances_by_host ON guest_appearances (host_id, started_at)
INCLUDE (game_id, guest_id, guest_name, squad_id, sport, outcome);
CREATE INDEX guest_appearances_by_squad ON guest_appearances (squad_id, started_at)
INCLUDE (game_id, guest_id, guest_name, sport, outcome) WHERE squad_id IS NOT NULL;
CREATE INDEX guest_appearances_by_guest ON guest_appearances (guest_id, game_id) INCLUDE (host_id, squad_id);

DROP INDEX game_players_guest_id_game_id_idx, game_players_named_guests, game_results_by_guest;
