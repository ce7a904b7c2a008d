-- Up Migration

-- A host's offer to replace a guest with a user in past games. An answered offer stays, so that retries are idempotent.
CREATE TABLE guest_links (
  id uuid PRIMARY KEY,
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  guest_id uuid NOT NULL,
  guest_name text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'cancelled')),
  linked_game_count integer,
  created_at timestamptz(3) NOT NULL,
  CHECK (host_id <> user_id),
  CHECK ((status = 'accepted') = (linked_game_count IS NOT NULL))
);
CREATE UNIQUE INDEX guest_links_one_pending ON guest_links (host_id, guest_id) WHERE status = 'pending';
CREATE INDEX ON guest_links (host_id, created_at, id);
CREATE INDEX ON guest_links (user_id, created_at, id);
