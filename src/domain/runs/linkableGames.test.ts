import { buildRun } from '@testing/builders/runs';
import { SQUAD_ID } from '@testing/builders/squads';
import { listLinkableGames } from './linkableGames';

function listLinkableIds(...games) {
  const run = buildRun({ startsAt: '2027-01-12T18:00:00Z' });
  const candidates = games.map(game => ({ runId: null, squadId: SQUAD_ID, startedAt: run.startsAt, ...game }));
  return listLinkableGames(candidates, run).map(game => game.id);
}

test('lists the game closest to the start of the run first', () => {
  const ids = listLinkableIds(
    { id: 'later', startedAt: '2027-01-14T18:00:00Z' },
    { id: 'early', startedAt: '2027-01-12T17:50:00Z' },
  );

  expect(ids).toEqual(['early', 'later']);
});

test('lists a game without a squad', () => {
  expect(listLinkableIds({ id: 'game', squadId: null })).toEqual(['game']);
});

test.each([{ runId: 'other' }, { squadId: 'other' }, { startedAt: '2027-01-05T18:00:00Z' }])(
  'omits a game with %j',
  overrides => {
    expect(listLinkableIds({ id: 'game', ...overrides })).toEqual([]);
  },
);

test('lists a repeated game once', () => {
  expect(listLinkableIds({ id: 'game' }, { id: 'game' })).toEqual(['game']);
});
