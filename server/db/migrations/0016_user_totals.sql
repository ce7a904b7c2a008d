-- Up Migration

-- The counts of a user's game_results rows in one sport. The roster and the leaderboard read them for up to 1,000 users.
CREATE TABLE user_totals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sport text NOT NULL,
  win_count integer NOT NULL DEFAULT 0,
  loss_count integer NOT NULL DEFAULT 0,
  tie_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, sport)
);

INSERT INTO user_totals (user_id, sport, win_count, loss_count, tie_count)
SELECT user_id, sport, count(*) FILTER (WHERE outcome = 'win'), count(*) FILTER (WHERE outcome = 'loss'),
  count(*) FILTER (WHERE outcome = 'tie')
FROM game_results
WHERE user_id IS NOT NULL
GROUP BY user_id, sport
ORDER BY user_id, sport;
