import { buildFinalGame, buildGuestPlayer, buildPlayer } from '@testing/builders/games';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { createRematch } from './rematch';

const RUN_GAME = buildFinalGame({ runId: RUN_ID, startedAt: '2027-01-08T23:30' });

function createContext(localTime) {
  return { now: new Date(localTime), createId: () => 'new-id' };
}

test('copies the teams, rules and squad', () => {
  const settings = { sport: 'volleyball', squadId: 'squad', squadName: 'Beach', targetScore: 21, winByTwo: true };

  const rematch = createRematch(buildFinalGame(settings), [], createContext('2027-01-08T20:00'));

  expect(rematch).toEqual({
    ...settings,
    runId: null,
    players: [buildPlayer({ id: 'new-id' }), { ...buildGuestPlayer('Ben'), id: 'new-id' }],
  });
});

test.each([
  ['keeps the run on the same evening', '2027-01-08T23:50', RUN_ID],
  ['keeps the run when the evening continues past midnight', '2027-01-09T00:10', RUN_ID],
  ['drops the run on the next morning', '2027-01-09T09:00', null],
])('%s', (_, localTime, expectedRunId) => {
  expect(createRematch(RUN_GAME, [], createContext(localTime)).runId).toBe(expectedRunId);
});

test("drops last week's run from a game of today", () => {
  const runs = [buildRun({ startsAt: '2027-01-01T19:00' })];

  expect(createRematch(RUN_GAME, runs, createContext('2027-01-08T23:50')).runId).toBeNull();
});
