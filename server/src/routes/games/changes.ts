import type { Transaction } from '../../lib/database.ts';
import type { ChangeFrame, RealtimeEvent } from '../../realtime/events.ts';
import type { EventPublisher } from '../../realtime/publisher.ts';
import { listGameStates, reopenRunWithoutFinalGame, type GameState } from './queries.ts';
import { rewriteGameResults } from './results.ts';
import { recountUserTotals } from './userTotals.ts';

/** Addresses everyone who had the game before the change or has it now. `current` is undefined for a deleted game. */
function createGameEvents(previous: GameState, current: GameState | undefined): RealtimeEvent[] {
  const { squadId, participantIds } = current ?? previous;
  const change: ChangeFrame = { type: 'game.updated', gameId: previous.id, status: current?.status ?? 'deleted' };
  const userIds = [...new Set([...previous.participantIds, ...participantIds])];
  const events: RealtimeEvent[] = [{ audience: { squadId, userIds }, change }];
  if (previous.squadId !== null && previous.squadId !== squadId) {
    events.push({ audience: { squadId: previous.squadId }, change });
  }
  return events;
}

/** A final game determines its run's status and its season's standings. */
function createParentEvents({ status, squadId, runId, seasonId }: GameState): RealtimeEvent[] {
  const events: RealtimeEvent[] = [];
  if (squadId !== null && runId !== null && status === 'final') {
    events.push({ audience: { squadId }, change: { type: 'run.updated', runId, squadId } });
  }
  if (squadId !== null && seasonId !== null) {
    events.push({ audience: { squadId }, change: { type: 'season.updated', seasonId, squadId } });
  }
  return events;
}

function deduplicateEvents(events: RealtimeEvent[]): RealtimeEvent[] {
  return [...new Map(events.map(event => [JSON.stringify(event), event])).values()];
}

/** The last step of a transaction that changed or deleted games. `previousGames` is their state when it locked them. */
export async function propagateGameChanges(
  transaction: Transaction,
  eventPublisher: EventPublisher,
  previousGames: GameState[],
): Promise<void> {
  const gameIds = previousGames.map(game => game.id);
  await rewriteGameResults(transaction, gameIds);
  const currentGames = await listGameStates(transaction, gameIds);
  await recountUserTotals(transaction, [...previousGames, ...currentGames]);

  const events: RealtimeEvent[] = [];
  for (const previous of previousGames) {
    const current = currentGames.find(game => game.id === previous.id);
    if (previous.status === 'final' && previous.runId !== null && previous.runId !== current?.runId) {
      await reopenRunWithoutFinalGame(transaction, previous.runId);
    }
    events.push(...createGameEvents(previous, current));
  }
  events.push(...[...previousGames, ...currentGames].flatMap(createParentEvents));
  transaction.runAfterCommit(() => deduplicateEvents(events).forEach(event => eventPublisher.publishEvent(event)));
}
