import { buildEvent, buildGame, buildGameSetup } from '@testing/builders/games';
import { USER_ID } from '@testing/builders/users';
import { canEditGame, createFinishedGame, endGame, rewindAbandonedTimer } from './lifecycle';

const CONTEXT = { now: new Date('2027-01-08T18:12:00Z'), createId: () => 'new-event' };
const RUNNING_TIMER = { accumulatedSec: 0, runningSince: '2027-01-08T18:00:00.000Z' };

test('a game without events ends as a 0–0 tie', () => {
  const game = buildGame();

  expect(endGame(game, game, CONTEXT)).toMatchObject({ status: 'final', winner: 'tie', events: [] });
});

test('ending a game stops its timer', () => {
  const game = buildGame({ timer: RUNNING_TIMER });

  expect(endGame(game, game, CONTEXT)).toMatchObject({
    elapsedSec: 720,
    timer: { accumulatedSec: 720, runningSince: null },
  });
});

test('a raised final score adds the difference as a team event', () => {
  const game = endGame(buildGame({ events: [buildEvent()] }), { scoreA: 2, scoreB: 5 }, CONTEXT);

  expect(game).toMatchObject({ winner: 'B', events: [{ id: 'event-1' }, { playerRef: null, team: 'B', points: 5 }] });
});

test('a game does not end before its start when the clock has jumped back', () => {
  const game = buildGame({ timer: RUNNING_TIMER });

  expect(endGame(game, game, { ...CONTEXT, now: new Date('2027-01-08T17:12:00Z') })).toMatchObject({
    endedAt: '2027-01-08T18:00:00.000Z',
    elapsedSec: 0,
  });
});

describe('a game whose timer was left running for two days', () => {
  const LATE_CONTEXT = { ...CONTEXT, now: new Date('2027-01-10T18:00:00Z') };

  test('ends at its last event', () => {
    const game = buildGame({ timer: RUNNING_TIMER, events: [buildEvent({ atSec: 600 })] });

    expect(endGame(game, game, LATE_CONTEXT)).toMatchObject({ elapsedSec: 600, endedAt: '2027-01-08T18:10:00.000Z' });
  });

  test('has no duration without events', () => {
    const game = buildGame({ timer: RUNNING_TIMER });

    expect(endGame(game, game, LATE_CONTEXT).elapsedSec).toBe(0);
  });

  test('records a raised final score at the time of its last event', () => {
    const game = buildGame({ timer: RUNNING_TIMER, events: [buildEvent({ atSec: 600 })] });

    expect(endGame(game, { scoreA: 2, scoreB: 1 }, LATE_CONTEXT).events).toMatchObject([
      { atSec: 600 },
      { atSec: 600 },
    ]);
  });
});

test('a paused timer stays paused when it is rewound', () => {
  const game = buildGame({
    timer: { accumulatedSec: 90_000, runningSince: null },
    events: [buildEvent({ atSec: 600 })],
  });

  expect(rewindAbandonedTimer(game, CONTEXT.now).timer).toEqual({ accumulatedSec: 600, runningSince: null });
});

test('a game that ends two hours after its last event keeps its whole duration', () => {
  const game = buildGame({ timer: RUNNING_TIMER, events: [buildEvent({ atSec: 600 })] });

  expect(endGame(game, game, { ...CONTEXT, now: new Date('2027-01-08T20:10:00Z') }).elapsedSec).toBe(7800);
});

test('a logged game is final with its score on its date', () => {
  const setup = buildGameSetup({ scoreA: 21, scoreB: 0, startedAt: '2027-01-02T15:00:00.000Z' });

  expect(createFinishedGame(setup, { hostId: USER_ID, host: null }, CONTEXT.createId)).toMatchObject({
    status: 'final',
    winner: 'A',
    startedAt: '2027-01-02T15:00:00.000Z',
    events: [{ team: 'A', points: 21 }],
  });
});

test.each([
  ['a result that the server has not received', { hostId: USER_ID, editableUntil: null }, true],
  ['a game inside its edit window', { hostId: USER_ID, editableUntil: '2027-01-08T18:12:01Z' }, true],
  ['a game at the end of its edit window', { hostId: USER_ID, editableUntil: '2027-01-08T18:12:00Z' }, false],
  ["another host's game", { hostId: 'other-user', editableUntil: null }, false],
])('canEditGame for %s', (_description, game, isExpectedEditable) => {
  expect(canEditGame(game, USER_ID, CONTEXT.now)).toBe(isExpectedEditable);
});
