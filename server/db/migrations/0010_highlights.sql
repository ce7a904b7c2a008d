-- Up Migration

-- A failed highlight does not count toward its uploader's limit. Only an uploaded one appears in lists.
CREATE TABLE highlights (
  id uuid PRIMARY KEY,
  game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  upload_state text NOT NULL CHECK (upload_state IN ('pending', 'uploaded', 'failed')),
  -- The duration that the client declared, until the upload replaces it with the measured one.
  duration_sec integer NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  upload_requested_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON highlights (game_id, recorded_at, id);
CREATE INDEX ON highlights (uploader_id);
CREATE INDEX ON highlights (upload_requested_at) WHERE upload_state <> 'uploaded';

CREATE TRIGGER delete_media AFTER DELETE ON highlights FOR EACH ROW EXECUTE FUNCTION enqueue_media_deletion();

-- One row for the uploader of a highlight and one for each other user who is tagged in it.
CREATE TABLE reel_entries (
  highlight_id uuid NOT NULL REFERENCES highlights ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_tagged boolean NOT NULL,
  -- A copy of highlights.recorded_at, so that one index orders a reel.
  recorded_at timestamptz(3) NOT NULL,
  -- Null unless the user pinned the highlight. A later pin has a higher value.
  pin_order integer,
  -- The pin stays hidden until users.pro_expires_at is later than this time, which a renewal causes.
  pin_hidden_at timestamptz(3),
  PRIMARY KEY (highlight_id, user_id)
);
CREATE INDEX ON reel_entries (user_id, recorded_at, highlight_id);
CREATE UNIQUE INDEX ON reel_entries (user_id, pin_order) WHERE pin_order IS NOT NULL;

-- A user who is no longer a player may not see the game, and so could not remove their own tag.
CREATE FUNCTION delete_stale_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM reel_entries USING highlights
  WHERE highlights.id = reel_entries.highlight_id AND highlights.game_id = OLD.game_id
    AND reel_entries.user_id = OLD.user_id AND highlights.uploader_id <> OLD.user_id
    AND NOT EXISTS (SELECT FROM game_players WHERE game_id = OLD.game_id AND user_id = OLD.user_id);
  RETURN NULL;
END
$$;

-- Deferred, because a roster change may delete a user's row and insert another in one transaction.
CREATE CONSTRAINT TRIGGER delete_stale_tags AFTER DELETE OR UPDATE OF user_id ON game_players
INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.user_id IS NOT NULL) EXECUTE FUNCTION delete_stale_tags();
