-- Up Migration

-- The two foreign key checks of each event took 60% of the time of a batch. The statement that inserts events
-- holds the game's lock and joins its players, and a player's events are reassigned before the player is deleted.
ALTER TABLE stat_events DROP CONSTRAINT stat_events_game_id_fkey, DROP CONSTRAINT stat_events_game_id_player_id_fkey;

CREATE FUNCTION delete_game_events() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM stat_events WHERE game_id = OLD.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_game_events AFTER DELETE ON games FOR EACH ROW EXECUTE FUNCTION delete_game_events();
