-- Up Migration

-- The template of a weekly run. The run with week_index N starts N weeks after first_local_start, in the squad's time
-- zone. Deleting the row stops the series, which also happens when its host's membership ends.
CREATE TABLE run_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  squad_id uuid NOT NULL,
  host_id uuid NOT NULL,
  first_local_start timestamp(3) NOT NULL,
  sport text NOT NULL,
  location_text text NOT NULL,
  lat double precision,
  lng double precision,
  note text,
  capacity integer,
  guest_count integer NOT NULL,
  FOREIGN KEY (squad_id, host_id) REFERENCES squad_members ON DELETE CASCADE
);
CREATE INDEX ON run_series (squad_id, host_id);

CREATE TABLE runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  squad_id uuid NOT NULL REFERENCES squads ON DELETE CASCADE,
  host_id uuid REFERENCES users ON DELETE SET NULL,
  series_id uuid REFERENCES run_series ON DELETE SET NULL,
  week_index integer NOT NULL DEFAULT 0,
  sport text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  location_text text NOT NULL,
  lat double precision,
  lng double precision,
  note text,
  capacity integer,
  guest_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'played', 'cancelled', 'didnt_happen')),
  -- The iCalendar SEQUENCE: a calendar replaces an imported event only with a higher one.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (series_id, week_index),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON runs (squad_id, starts_at, id);
CREATE INDEX ON runs (host_id, status, starts_at);

CREATE TABLE rsvps (
  run_id uuid NOT NULL REFERENCES runs ON DELETE CASCADE,
  user_id uuid NOT NULL,
  squad_id uuid NOT NULL,
  answer text NOT NULL CHECK (answer IN ('going', 'maybe', 'out')),
  is_waitlisted boolean NOT NULL DEFAULT false,
  -- The order in which the answers were given. A changed answer takes a new number.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (run_id, user_id),
  FOREIGN KEY (squad_id, user_id) REFERENCES squad_members ON DELETE CASCADE,
  CHECK (answer = 'going' OR NOT is_waitlisted)
);
CREATE INDEX ON rsvps (squad_id, user_id);
CREATE INDEX rsvps_headcount ON rsvps (run_id, sequence_number) INCLUDE (user_id)
WHERE answer = 'going' AND NOT is_waitlisted;
CREATE INDEX rsvps_waitlist ON rsvps (run_id, sequence_number) WHERE is_waitlisted;

-- An RSVP is deleted only by a cascade, which application code does not observe.
CREATE FUNCTION enqueue_rsvp_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('handleRsvpDeletion', json_build_object('runId', id))
  FROM runs
  WHERE id = OLD.run_id AND status = 'scheduled';
  RETURN NULL;
END
$$;

CREATE TRIGGER handle_rsvp_deletion AFTER DELETE ON rsvps FOR EACH ROW EXECUTE FUNCTION enqueue_rsvp_deletion();
