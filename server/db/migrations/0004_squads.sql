-- Up Migration

CREATE TABLE squads (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  photo_image_id uuid REFERENCES images ON DELETE SET NULL,
  time_zone text NOT NULL,
  chat_channel_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  invite_code text NOT NULL UNIQUE,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON squads (photo_image_id) WHERE photo_image_id IS NOT NULL;
CREATE INDEX ON squads (created_by);

CREATE TABLE squad_members (
  squad_id uuid NOT NULL REFERENCES squads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (squad_id, user_id)
);
CREATE INDEX ON squad_members (user_id);

-- Users whom an admin removed. A row denies the invite code to its user until that user joins again.
CREATE TABLE squad_removals (
  squad_id uuid NOT NULL REFERENCES squads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (squad_id, user_id)
);
CREATE INDEX ON squad_removals (user_id);

-- Pending invites by handle. An invite is deleted with its inviter's membership.
CREATE TABLE squad_invites (
  squad_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inviter_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (squad_id, user_id),
  FOREIGN KEY (squad_id, inviter_id) REFERENCES squad_members ON DELETE CASCADE
);
CREATE INDEX ON squad_invites (user_id);
