-- Rows as schema 0013 stored them: Maya and Ana beat the guest Big Mike 2-0, five times.
-- A user's bearer token is their handle.
INSERT INTO users (id, email, handle, display_name, created_at) VALUES
  ('00000000-0000-4000-8000-000000000001', 'maya@example.com', 'maya', 'Maya', '2027-01-01'),
  ('00000000-0000-4000-8000-000000000002', 'ana@example.com', 'ana', 'Ana', '2027-01-01');

INSERT INTO auth_tokens (token_hash, user_id, last_used_at) SELECT sha256(handle::bytea), id, created_at FROM users;

INSERT INTO games (id, sport, host_id, status, score_a, event_count, started_at, created_at)
SELECT gen_random_uuid(), 'basketball', users.id, 'final', 2, 1, started_at, started_at
FROM users, generate_series('2027-01-01'::timestamptz, '2027-01-05', '1 day') AS started_at
WHERE handle = 'maya';

INSERT INTO game_players (game_id, id, team, user_id, draft_index, drafted_at, is_live)
SELECT games.id, users.id, 'A', users.id, (handle = 'ana')::integer, started_at, false FROM games, users;

INSERT INTO game_players (game_id, id, team, guest_id, guest_name, draft_index, drafted_at, is_live)
SELECT id, gen_random_uuid(), 'B', '00000000-0000-4000-8000-000000000003', 'Big Mike', 2, started_at, false FROM games;

INSERT INTO stat_events (game_id, id, sequence_number, player_id, stat_key, team, points, at_sec, created_at)
SELECT id, gen_random_uuid(), 1, host_id, 'two_pointer', 'A', 2, 0, started_at FROM games;

INSERT INTO game_results (
  game_id, player_id, user_id, guest_id, sport, started_at, team, outcome, points, stat_counts, counts_toward_averages
)
SELECT game_id, player.id, user_id, guest_id, sport, started_at, team, CASE team WHEN 'A' THEN 'win' ELSE 'loss' END,
  CASE user_id WHEN host_id THEN 2 ELSE 0 END, CASE user_id WHEN host_id THEN '{"two_pointer": 1}' ELSE '{}' END::jsonb, true
FROM games JOIN game_players player ON player.game_id = games.id;

INSERT INTO highlights (id, game_id, uploader_id, upload_state, duration_sec, recorded_at, upload_requested_at, created_at)
SELECT '00000000-0000-4000-8000-000000000004', id, host_id, 'uploaded', 12, started_at, started_at, started_at
FROM games
WHERE started_at = '2027-01-05';

INSERT INTO reel_entries (highlight_id, user_id, is_tagged, recorded_at)
SELECT id, uploader_id, false, recorded_at FROM highlights;
