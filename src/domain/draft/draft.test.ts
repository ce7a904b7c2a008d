import { buildDraft, buildGuest, getDraftNames, listNames } from '@testing/builders/draft';
import { buildGuestPlayer, buildPlayer } from '@testing/builders/games';
import {
  assignParticipants,
  createDraft,
  createGamePlayers,
  findEmptyTeam,
  getRemainingCapacity,
  resizeTeams,
  shuffleTeams,
} from './draft';

test('adds each participant to the team that is smaller at that moment', () => {
  const draft = assignParticipants(buildDraft({ A: ['Al'] }), ['Bo', 'Cy', 'Di'].map(buildGuest), 'smallerTeam');

  expect(getDraftNames(draft)).toEqual({ A: ['Al', 'Cy'], B: ['Bo', 'Di'], playerQueue: [] });
});

test('moves a participant who is already drafted', () => {
  const draft = assignParticipants(buildDraft({ A: ['Al', 'Bo'] }), [buildGuest('Al')], 'B');

  expect(getDraftNames(draft)).toEqual({ A: ['Bo'], B: ['Al'], playerQueue: [] });
});

test('finds the team without a player', () => {
  expect(findEmptyTeam(buildDraft({ A: ['Al'], playerQueue: ['Bo'] }))).toBe('B');
});

test('counts the queue toward the player limit', () => {
  expect(getRemainingCapacity(buildDraft({ A: ['Al'], B: ['Bo'], playerQueue: ['Cy'] }))).toBe(57);
});

test('leaves a queued participant who joined the game out of the queue', () => {
  const draft = createDraft([buildGuestPlayer('Bo')], ['Bo', 'Cy'].map(buildGuest));

  expect(listNames(draft.playerQueue)).toEqual(['Cy']);
});

test("gives a player an id other than the user's", () => {
  const players = createGamePlayers(createDraft([buildPlayer()]), () => 'new-id');

  expect(players).toEqual([buildPlayer({ id: 'new-id' })]);
});

test('moves the last drafted players to the front of the queue when the teams shrink', () => {
  const draft = resizeTeams(buildDraft({ A: ['Al', 'Bo'], B: ['Cy', 'Di'], playerQueue: ['Ed'] }), 1);

  expect(getDraftNames(draft)).toEqual({ A: ['Al'], B: ['Cy'], playerQueue: ['Bo', 'Di', 'Ed'] });
});

test('fills the teams from the front of the queue when they grow', () => {
  const draft = resizeTeams(buildDraft({ A: ['Al'], B: ['Cy'], playerQueue: ['Bo', 'Di', 'Ed'] }), 2);

  expect(getDraftNames(draft)).toEqual({ A: ['Al', 'Bo'], B: ['Cy', 'Di'], playerQueue: ['Ed'] });
});

test('shuffles the players into even teams and leaves the queue', () => {
  const randomNumbers = [0.9, 0.1, 0.5, 0.3];

  const draft = shuffleTeams(buildDraft({ A: ['Al', 'Bo', 'Cy', 'Di'], playerQueue: ['Ed'] }), () =>
    randomNumbers.shift(),
  );

  expect(getDraftNames(draft)).toEqual({ A: ['Bo', 'Cy'], B: ['Di', 'Al'], playerQueue: ['Ed'] });
});
