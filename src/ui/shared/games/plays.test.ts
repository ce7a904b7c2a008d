import { SPORT_CONFIGS } from '@domain/generated/catalog';
import { buildEvent, buildPlayer, buildTeamEvent } from '@testing/builders/games';
import { initializeI18n } from '../i18n';
import { games } from '../i18n/en/games';
import { formatPlay } from './plays';

beforeAll(initializeI18n);

test.each([
  ['Ana hit a three', buildEvent({ statKey: 'three_pointer' })],
  ['Team B scored 2', buildTeamEvent({ team: 'B', points: 2 })],
  ['Ana made a play', buildEvent({ statKey: 'stat_of_a_newer_server' })],
])('formats "%s"', (expectedSentence, event) => {
  expect(formatPlay(event, [buildPlayer()])).toBe(expectedSentence);
});

test('every stat of every sport has a sentence', () => {
  const statKeys = Object.values(SPORT_CONFIGS).flatMap(({ statTypes }) => statTypes.map(({ key }) => key));

  expect(statKeys.filter(statKey => !(statKey in games.plays))).toEqual([]);
});
