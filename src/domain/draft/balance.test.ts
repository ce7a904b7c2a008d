import { buildDraft, buildGuest, getDraftNames } from '@testing/builders/draft';
import { balanceTeams, calculateRating } from './balance';

function buildRecords(recordsByName) {
  return new Map(
    Object.entries(recordsByName).map(([name, [winCount, lossCount]]) => [
      buildGuest(name).id,
      { winCount, lossCount },
    ]),
  );
}

test('rates a player without games at the mean', () => {
  expect(calculateRating({ winCount: 0, lossCount: 0 })).toBe(0.5);
});

test('rates 2–0 below 30–10', () => {
  expect(calculateRating({ winCount: 2, lossCount: 0 })).toBeLessThan(calculateRating({ winCount: 30, lossCount: 10 }));
});

test('pairs the strongest player with the weakest', () => {
  const records = buildRecords({ Al: [18, 2], Bo: [14, 6], Cy: [6, 14], Di: [2, 18] });

  const { A, B } = getDraftNames(balanceTeams(buildDraft({ A: ['Al', 'Bo'], B: ['Cy', 'Di'] }), records));

  expect([A.sort(), B.sort()]).toContainEqual(['Al', 'Di']);
});

test('evens the team sizes of players without records, and leaves the queue', () => {
  const draft = balanceTeams(buildDraft({ A: ['Al', 'Bo', 'Cy', 'Di'], playerQueue: ['Ed'] }), new Map());

  expect(getDraftNames(draft)).toEqual({ A: ['Al', 'Bo'], B: ['Cy', 'Di'], playerQueue: ['Ed'] });
});

test('gives the strongest player to the team that is one short', () => {
  const draft = balanceTeams(buildDraft({ A: ['Al', 'Bo'], B: ['Cy'] }), buildRecords({ Al: [18, 2] }));

  expect(getDraftNames(draft).B).toEqual(['Al']);
});

test('leaves a draft of one player unchanged', () => {
  const draft = balanceTeams(buildDraft({ A: ['Al'] }), new Map());

  expect(getDraftNames(draft)).toEqual({ A: ['Al'], B: [], playerQueue: [] });
});
