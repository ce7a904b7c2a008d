import { useGames } from '../games/queries';
import { useRosterQuery } from '../roster/queries';
import { useRuns } from '../runs/queries';
import { useSquads } from '../squads/queries';

/** Keeps the queries of Start Game active, so that they are on the phone before the user opens it without signal. */
export function DraftDataLoader(): null {
  useRosterQuery();
  useSquads();
  useRuns({ filter: 'upcoming' });
  useGames();
  return null;
}
