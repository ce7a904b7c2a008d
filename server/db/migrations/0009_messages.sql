-- Up Migration

-- A send locks this row to take the next sequence number, so it never waits for a lock on the squads row.
CREATE TABLE channels (
  id uuid PRIMARY KEY,
  squad_id uuid NOT NULL UNIQUE REFERENCES squads ON DELETE CASCADE,
  last_sequence_number integer NOT NULL DEFAULT 0,
  -- Incremented when a stored message changes.
  revision integer NOT NULL DEFAULT 0
);

CREATE TABLE channel_members (
  squad_id uuid NOT NULL,
  user_id uuid NOT NULL,
  last_read_sequence_number integer NOT NULL,
  is_muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (squad_id, user_id),
  FOREIGN KEY (squad_id, user_id) REFERENCES squad_members ON DELETE CASCADE
);
CREATE INDEX ON channel_members (user_id);

-- A deleted message keeps its row, so that sequence numbers have no gaps.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  sequence_number integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL,
  image_id uuid REFERENCES images ON DELETE SET NULL,
  is_deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (channel_id, sequence_number),
  CHECK (NOT is_deleted OR (text = '' AND image_id IS NULL))
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (image_id) WHERE image_id IS NOT NULL;

CREATE FUNCTION create_channel() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO channels (id, squad_id) VALUES (NEW.chat_channel_id, NEW.id);
  RETURN NULL;
END
$$;

CREATE TRIGGER create_channel AFTER INSERT ON squads FOR EACH ROW EXECUTE FUNCTION create_channel();

-- Messages sent before a member joined count as read.
CREATE FUNCTION create_channel_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO channel_members (squad_id, user_id, last_read_sequence_number)
  SELECT NEW.squad_id, NEW.user_id, last_sequence_number FROM channels WHERE squad_id = NEW.squad_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER create_channel_member AFTER INSERT ON squad_members
FOR EACH ROW EXECUTE FUNCTION create_channel_member();
