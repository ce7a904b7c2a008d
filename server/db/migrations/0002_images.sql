-- Up Migration

CREATE TABLE images (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON images (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_image_id) REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;

-- Media rows are mostly deleted by cascades, which application code does not observe.
-- The files of a row are in the media directory under <table name>/<id>/.
CREATE FUNCTION enqueue_media_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('deleteMedia', json_build_object('tableName', TG_TABLE_NAME, 'id', OLD.id));
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_media AFTER DELETE ON images FOR EACH ROW EXECUTE FUNCTION enqueue_media_deletion();
