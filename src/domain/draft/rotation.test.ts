import { buildDraft, buildGuest, getDraftNames } from '@testing/builders/draft';
import { buildGame, buildGuestPlayer } from '@testing/builders/games';
import { replaceFromQueue, rotateLosingTeam } from './rotation';

const TEAM_NAMES = { A: ['Al', 'Bo'], B: ['Cy', 'Di'] };

test('replaces the losers with the longest-waiting players, and queues the losers last', () => {
  const draft = rotateLosingTeam(buildDraft({ ...TEAM_NAMES, playerQueue: ['Ed', 'Flo', 'Gus'] }), 'B', []);

  expect(getDraftNames(draft)).toEqual({ A: ['Al', 'Bo'], B: ['Ed', 'Flo'], playerQueue: ['Gus', 'Cy', 'Di'] });
});

test('keeps the losers with the fewest games today when too few players wait', () => {
  const todaysGames = [buildGame({ players: [buildGuestPlayer('Al')] })];

  const draft = rotateLosingTeam(buildDraft({ ...TEAM_NAMES, playerQueue: ['Ed'] }), 'A', todaysGames);

  expect(getDraftNames(draft)).toEqual({ A: ['Ed', 'Bo'], B: ['Cy', 'Di'], playerQueue: ['Al'] });
});

test('keeps both teams when nobody waits', () => {
  const draft = rotateLosingTeam(buildDraft(TEAM_NAMES), 'B', []);

  expect(getDraftNames(draft)).toEqual({ A: ['Al', 'Bo'], B: ['Cy', 'Di'], playerQueue: [] });
});

test('fills the smaller team from the queue', () => {
  const draft = rotateLosingTeam(
    buildDraft({ A: ['Al'], B: ['Cy', 'Di'], playerQueue: ['Ed', 'Flo', 'Gus'] }),
    'B',
    [],
  );

  expect(getDraftNames(draft)).toEqual({ A: ['Al', 'Gus'], B: ['Ed', 'Flo'], playerQueue: ['Cy', 'Di'] });
});

test('replaces a player who leaves with the first of the queue', () => {
  const draft = replaceFromQueue(buildDraft({ ...TEAM_NAMES, playerQueue: ['Ed', 'Flo'] }), buildGuest('Al'));

  expect(getDraftNames(draft)).toEqual({ A: ['Bo', 'Ed'], B: ['Cy', 'Di'], playerQueue: ['Flo'] });
});

test('changes no team when a queued player leaves', () => {
  const draft = replaceFromQueue(buildDraft({ ...TEAM_NAMES, playerQueue: ['Ed', 'Flo'] }), buildGuest('Ed'));

  expect(getDraftNames(draft)).toEqual({ A: ['Al', 'Bo'], B: ['Cy', 'Di'], playerQueue: ['Flo'] });
});
