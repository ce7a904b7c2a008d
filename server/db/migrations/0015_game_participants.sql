-- Up Migration

-- The ids of the host and of the users who play, so that a visibility check reads no other row.
ALTER TABLE games ADD COLUMN participant_ids uuid[] NOT NULL DEFAULT '{}';

UPDATE games SET participant_ids = ARRAY(
  SELECT user_id FROM game_players WHERE game_id = games.id AND user_id IS NOT NULL
  UNION SELECT host_id WHERE host_id IS NOT NULL
);

-- The ids of the other users of the player's team, so that the best teammate follows from one user's index entries.
DROP INDEX game_results_by_user;

ALTER TABLE game_results ADD COLUMN teammate_ids uuid[] NOT NULL DEFAULT '{}';

UPDATE game_results SET teammate_ids = ARRAY(
  SELECT user_id FROM game_players
  WHERE game_id = game_results.game_id AND team = game_results.team AND user_id <> game_results.user_id
)
WHERE user_id IS NOT NULL;

CREATE INDEX game_results_by_user ON game_results (user_id, started_at, game_id)
INCLUDE (squad_id, sport, team, outcome, points, stat_counts, counts_toward_averages, teammate_ids)
WHERE user_id IS NOT NULL;
