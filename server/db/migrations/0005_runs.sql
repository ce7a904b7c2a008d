-- Up Migration

CREATE TABLE runs (
  id uuid PRIMARY KEY,
  squad_id uuid NOT NULL REFERENCES squads ON DELETE CASCADE,
  host_id uuid REFERENCES users ON DELETE SET NULL,
  sport text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  location_text text NOT NULL,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'played', 'cancelled', 'didnt_happen')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON runs (squad_id, starts_at);
CREATE INDEX ON runs (host_id, starts_at);
