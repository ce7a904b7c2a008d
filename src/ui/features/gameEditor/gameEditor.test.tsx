import { act, screen } from '@testing-library/react-native';
import { queryKeys } from '@data/query/queryKeys';
import {
  buildEvent,
  buildFinalGame,
  buildGameSetup,
  buildGuestPlayer,
  buildPlayer,
  GAME_ID,
} from '@testing/builders/games';
import { pressButton, pressControl, renderApp } from '@testing/renderApp';

function openSummary(overrides = {}) {
  const players = [buildPlayer(), buildGuestPlayer('Cal', 'A'), buildGuestPlayer('Ben')];
  const game = buildFinalGame({ players, events: [buildEvent()], ...overrides });
  return renderApp({ routes: { [`GET /games/${GAME_ID}`]: game }, link: `runback://games/${GAME_ID}` });
}

async function openEditor(tabName) {
  const app = await openSummary();
  await pressButton('Edit game');
  await pressControl('tab', tabName);
  return app;
}

function findScore(scoreA, scoreB) {
  return screen.findByRole('heading', { name: `Score: Team A ${scoreA}, Team B ${scoreB}` });
}

test('reassigns a play to a player of the other team', async () => {
  await openEditor('Plays');

  await pressButton(/^Ana hit a two/);
  await pressButton('Change player or stat');
  await pressButton('Ben');
  await pressButton('3-pointer');

  expect(await findScore(0, 3)).toBeOnTheScreen();
});

test('deletes a play', async () => {
  await openEditor('Plays');

  await pressButton(/^Ana hit a two/);
  await pressButton('Delete play');
  await pressButton('Delete');

  expect(await findScore(0, 0)).toBeOnTheScreen();
});

test("moves a player's points with the player", async () => {
  await openEditor('Players');

  await pressButton('Ana Bell');
  await pressButton(/^Move to Team B/);

  expect(await findScore(0, 2)).toBeOnTheScreen();
});

test("does not offer to remove a team's last player", async () => {
  await openEditor('Players');

  await pressButton('Ben');

  expect(await screen.findByText(/^Each team needs a player/)).toBeOnTheScreen();
});

test('shows a pending state while the edit of a synced game waits for the server', async () => {
  const { api } = await openEditor('Plays');
  let sendResponse;
  api.routes[`GET /games/${GAME_ID}`] = () => new Promise(resolve => (sendResponse = resolve));

  await pressButton('Add a play');
  await pressButton('+3 for Team B');

  expect(screen.getByRole('button', { name: 'Saving…' })).toBeBusy();
  await act(async () => sendResponse(buildFinalGame()));
});

test('applies a failed edit on Retry', async () => {
  const { api } = await openEditor('Plays');
  delete api.routes[`GET /games/${GAME_ID}`];
  await pressButton('Add a play');
  await pressButton('+3 for Team B');
  api.routes[`GET /games/${GAME_ID}`] = buildFinalGame({ events: [buildEvent()] });

  await pressButton('Retry');

  expect(await findScore(2, 3)).toBeOnTheScreen();
});

test('locks an open editor once the edit window has expired', async () => {
  const { api, session } = await openEditor('Plays');
  api.routes[`GET /games/${GAME_ID}`] = buildFinalGame({ editableUntil: '2020-01-01T00:00:00.000Z' });

  await act(() => session.queryClient.refetchQueries({ queryKey: queryKeys.games.detail(GAME_ID) }));

  expect(await screen.findByText('This game can no longer be edited.')).toBeOnTheScreen();
});

test('sets the target score of a live game', async () => {
  const { session } = await renderApp();
  await act(async () => session.games.startGame(buildGameSetup()));
  await pressButton(/^Resume: /);
  await pressButton('More options');
  await pressButton(/^Edit game/);
  await pressControl('tab', 'Details');

  await pressControl('radio', '11');
  await pressButton('Done');

  expect(await screen.findByText('First to 11')).toBeOnTheScreen();
});

test.each([
  ['after the edit window', { editableUntil: '2020-01-01T00:00:00.000Z' }],
  ['to a user who is not the host', { hostId: 'another-user' }],
])('does not offer the editor %s', async (_description, overrides) => {
  await openSummary(overrides);

  await screen.findByText('Game summary');

  expect(screen.queryByRole('button', { name: 'Edit game' })).toBeNull();
});
