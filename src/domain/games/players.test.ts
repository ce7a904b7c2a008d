import { buildEvent, buildGame, buildGuestPlayer, buildPlayer, buildTeamEvent } from '@testing/builders/games';
import { replacePlayers } from './players';

const SWAPPED_PLAYERS = [buildPlayer({ team: 'B' }), buildGuestPlayer('Ben', 'A')];
const PLAYERS_WITHOUT_ANA = [buildGuestPlayer('Cy', 'A'), buildGuestPlayer('Ben', 'B')];

test('the points of a player who changes team follow them', () => {
  const game = buildGame({ events: [buildEvent(), buildTeamEvent({ sequenceNumber: 2, team: 'A', points: 1 })] });

  expect(replacePlayers(game, SWAPPED_PLAYERS)).toMatchObject({ scoreA: 1, scoreB: 2 });
});

test('the own goal of a player who changes team goes to their new opponent', () => {
  const game = buildGame({ sport: 'soccer', events: [buildEvent({ statKey: 'own_goal', team: 'B', points: 1 })] });

  expect(replacePlayers(game, SWAPPED_PLAYERS)).toMatchObject({ scoreA: 1, scoreB: 0 });
});

test('the scoring event of a removed player becomes a team event', () => {
  const { events } = replacePlayers(buildGame({ events: [buildEvent()] }), PLAYERS_WITHOUT_ANA);

  expect(events).toMatchObject([{ id: 'event-1', playerRef: null, statKey: 'team_points', team: 'A', points: 2 }]);
});

test('the other events of a removed player are deleted', () => {
  const game = buildGame({ events: [buildEvent({ statKey: 'rebound', points: 0 })] });

  expect(replacePlayers(game, PLAYERS_WITHOUT_ANA).events).toEqual([]);
});
