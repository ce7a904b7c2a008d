import { buildEvent, buildFinalGame, buildGame, buildTeamEvent } from '@testing/builders/games';
import { calculateBoxScore } from './boxScore';
import { addEvent, deleteEvent, insertEvent, reassignEvent, undoLastEvent } from './events';

const CONTEXT = { now: new Date('2027-01-08T18:01:30.900Z'), createId: () => 'new-event' };

test("a player's stat gives its points to their team at the elapsed time", () => {
  const game = buildGame({ timer: { accumulatedSec: 0, runningSince: '2027-01-08T18:00:00.000Z' } });

  const { events } = addEvent(game, { playerRef: 'ben', statKey: 'three_pointer' }, CONTEXT);

  expect(events).toEqual([
    { id: 'new-event', sequenceNumber: 1, playerRef: 'ben', statKey: 'three_pointer', team: 'B', points: 3, atSec: 90 },
  ]);
});

test('an own goal scores for the other team and gives the player no points', () => {
  const game = addEvent(buildGame({ sport: 'soccer' }), { playerRef: 'ana', statKey: 'own_goal' }, CONTEXT);

  expect(game).toMatchObject({ scoreA: 0, scoreB: 1 });
  expect(calculateBoxScore(game)[0]).toMatchObject({ points: 0, statCounts: { own_goal: 1 } });
});

test('a new event follows the last sequence number', () => {
  const game = addEvent(buildGame({ events: [buildEvent({ sequenceNumber: 7 })] }), { team: 'B', points: 1 }, CONTEXT);

  expect(game.events.map(event => event.sequenceNumber)).toEqual([7, 8]);
});

test('an inserted event takes the position and the time of an earlier one', () => {
  const game = buildFinalGame({ events: [buildEvent({ atSec: 12 }), buildEvent({ sequenceNumber: 2, atSec: 40 })] });

  const { events } = insertEvent(game, game.events[0], { team: 'B', points: 1 }, CONTEXT);

  expect(events).toMatchObject([
    { id: 'event-1' },
    { id: 'new-event', sequenceNumber: 1, atSec: 12 },
    { id: 'event-2' },
  ]);
});

test('rejects a stat of another sport', () => {
  expect(() => addEvent(buildGame(), { playerRef: 'ana', statKey: 'goal' }, CONTEXT)).toThrow('statKey goal');
});

test('undo removes only the last event', () => {
  const game = buildGame({ events: [buildEvent(), buildTeamEvent({ sequenceNumber: 2, team: 'B' })] });

  expect(undoLastEvent(game)).toMatchObject({ scoreA: 2, scoreB: 0, events: [{ id: 'event-1' }] });
});

test('deleting an event of a final game changes its winner', () => {
  const game = buildFinalGame({ events: [buildEvent(), buildTeamEvent({ sequenceNumber: 2, team: 'B', points: 1 })] });

  expect(deleteEvent(game, 'event-1')).toMatchObject({ scoreA: 0, scoreB: 1, winner: 'B' });
});

test('a reassigned event keeps its position and time under a new id', () => {
  const game = buildGame({ events: [buildTeamEvent({ atSec: 12 }), buildEvent({ sequenceNumber: 2 })] });

  const { events } = reassignEvent(game, 'event-1', { playerRef: 'ben', statKey: 'two_pointer' });

  expect(events).toMatchObject([
    { id: expect.not.stringMatching('event-1'), sequenceNumber: 1, atSec: 12, playerRef: 'ben', team: 'B' },
    { id: 'event-2' },
  ]);
});
