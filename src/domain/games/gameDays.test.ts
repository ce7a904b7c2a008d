import { buildGameListItem } from '@testing/builders/games';
import { countOutcomes, groupGamesByDay } from './gameDays';

const GAMES = [
  buildGameListItem({ id: 'friday-evening', startedAt: '2027-01-08T20:00' }),
  buildGameListItem({ id: 'friday-morning', startedAt: '2027-01-08T09:00' }),
  buildGameListItem({ id: 'thursday', startedAt: '2027-01-07T20:00' }),
];

function listIdsByDay(days) {
  return days.map(day => day.games.map(game => game.id));
}

test('groups the games of one day', () => {
  expect(listIdsByDay(groupGamesByDay(GAMES, false))).toEqual([['friday-evening', 'friday-morning'], ['thursday']]);
});

test('omits the oldest day while the next page can continue it', () => {
  expect(listIdsByDay(groupGamesByDay(GAMES, true))).toEqual([['friday-evening', 'friday-morning']]);
});

test('keeps a day that fills the whole page', () => {
  expect(groupGamesByDay(GAMES.slice(0, 2), true)).toHaveLength(1);
});

test('counts only the games that the subject played', () => {
  const games = [buildGameListItem(), buildGameListItem({ subject: null })];

  expect(countOutcomes(games)).toEqual({ winCount: 1, lossCount: 0, tieCount: 0 });
});
