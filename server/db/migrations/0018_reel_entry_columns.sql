-- Up Migration

-- Copies of the columns that decide whether a highlight is listed, so that one index scan filters a whole reel.
-- The foreign key keeps them equal to the highlight's. The sport of a game is immutable.
ALTER TABLE reel_entries ADD COLUMN game_id uuid, ADD COLUMN sport text, ADD COLUMN uploader_id uuid,
  ADD COLUMN upload_state text;

UPDATE reel_entries
SET (game_id, sport, uploader_id, upload_state) = (games.id, games.sport, highlights.uploader_id, highlights.upload_state)
FROM highlights JOIN games ON games.id = highlights.game_id
WHERE highlights.id = reel_entries.highlight_id;

ALTER TABLE highlights ADD UNIQUE (id, game_id, uploader_id, upload_state);

ALTER TABLE reel_entries
  ALTER COLUMN game_id SET NOT NULL,
  ALTER COLUMN sport SET NOT NULL,
  ALTER COLUMN uploader_id SET NOT NULL,
  ALTER COLUMN upload_state SET NOT NULL,
  DROP CONSTRAINT reel_entries_highlight_id_fkey,
  ADD CONSTRAINT reel_entries_highlight_fkey FOREIGN KEY (highlight_id, game_id, uploader_id, upload_state)
    REFERENCES highlights (id, game_id, uploader_id, upload_state) ON UPDATE CASCADE ON DELETE CASCADE;

DROP INDEX reel_entries_user_id_recorded_at_highlight_id_idx;
CREATE INDEX reel_entries_by_user ON reel_entries (user_id, recorded_at, highlight_id)
INCLUDE (game_id, sport, uploader_id, upload_state);
CREATE INDEX reel_entries_tags ON reel_entries (highlight_id, user_id) WHERE is_tagged;
