import { v5 as deriveId } from 'uuid';
import type { Game, StatEvent, Team } from '../generated/api';
import { TEAM_POINTS_STAT_KEY } from '../generated/catalog';
import { calculateScore, getOpposingTeam, getWinner } from './score';
import { findStatType } from './statTypes';
import { getElapsedSec } from './timer';

const REASSIGNED_EVENT_NAMESPACE = '3c1f6a0e-8b57-4d2a-9e64-5f0b7d21c9a8';

/** A player's stat, or points for a team. */
export type EventInput = { playerRef: string; statKey: string } | { team: Team; points: number };

/** The time and the id source of an edit. */
export interface EditContext {
  now: Date;
  createId: () => string;
}

export type EventPosition = Pick<StatEvent, 'sequenceNumber' | 'atSec'>;

type EventCredit = Pick<StatEvent, 'playerRef' | 'statKey' | 'team' | 'points'>;

function resolveCredit(game: Game, input: EventInput): EventCredit {
  if (!('playerRef' in input)) {
    return { playerRef: null, statKey: TEAM_POINTS_STAT_KEY, team: input.team, points: input.points };
  }
  const player = game.players.find(({ id }) => id === input.playerRef);
  const statType = findStatType(game.sport, input.statKey);
  if (!player || !statType) {
    throw new Error(`game ${game.id} has no playerRef ${input.playerRef} or no statKey ${input.statKey}`);
  }
  const team = statType.creditsOpponent ? getOpposingTeam(player.team) : player.team;
  return { playerRef: player.id, statKey: statType.key, team, points: statType.points };
}

/** Also recalculates the score and, for a final game, the winner. */
export function setEvents(game: Game, events: StatEvent[]): Game {
  const score = calculateScore(events);
  return { ...game, ...score, events, winner: game.status === 'final' ? getWinner(score) : null };
}

export function addEvent(game: Game, input: EventInput, { now, createId }: EditContext): Game {
  const event: StatEvent = {
    id: createId(),
    sequenceNumber: (game.events.at(-1)?.sequenceNumber ?? 0) + 1,
    atSec: Math.floor(getElapsedSec(game.timer, now)),
    ...resolveCredit(game, input),
  };
  return setEvents(game, [...game.events, event]);
}

/** The order of the API, in which `id` decides between events with one `sequenceNumber`. */
function compareEvents(first: StatEvent, second: StatEvent): number {
  return first.sequenceNumber - second.sequenceNumber || (first.id < second.id ? -1 : 1);
}

/** Adds an event beside the one at `position`, with the same time. */
export function insertEvent(game: Game, position: EventPosition, input: EventInput, { createId }: EditContext): Game {
  const { sequenceNumber, atSec } = position;
  const event: StatEvent = { id: createId(), sequenceNumber, atSec, ...resolveCredit(game, input) };
  return setEvents(game, [...game.events, event].sort(compareEvents));
}

export function undoLastEvent(game: Game): Game {
  return setEvents(game, game.events.slice(0, -1));
}

export function deleteEvent(game: Game, eventId: string): Game {
  const events = game.events.filter(event => event.id !== eventId);
  return setEvents(game, events);
}

/**
 * Keeps the position and the time of the event. It gets a new id, because the API cannot update a stored event. That id
 * is derived from `eventId`, so that the server stores one replacement when two phones reassign the same event.
 */
export function reassignEvent(game: Game, eventId: string, input: EventInput): Game {
  const id = deriveId(eventId, REASSIGNED_EVENT_NAMESPACE);
  const events = game.events.map(event =>
    event.id === eventId ? { ...event, id, ...resolveCredit(game, input) } : event,
  );
  return setEvents(game, events.sort(compareEvents));
}
