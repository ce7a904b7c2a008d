-- Up Migration

-- The moderation queue. A row is deleted when an operator resolves it.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  subject_type text NOT NULL CHECK (subject_type IN ('user', 'message', 'highlight')),
  -- The reported user, or the author of the reported message or highlight.
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  highlight_id uuid REFERENCES highlights ON DELETE CASCADE,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK ((subject_type = 'message') = (message_id IS NOT NULL)),
  CHECK ((subject_type = 'highlight') = (highlight_id IS NOT NULL))
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
CREATE INDEX ON reports (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX ON reports (highlight_id) WHERE highlight_id IS NOT NULL;
