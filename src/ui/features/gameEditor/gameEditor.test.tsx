import { screen } from '@testing-library/react-native';
import { buildEvent, buildFinalGame, buildGuestPlayer, buildPlayer, GAME_ID } from '@testing/builders/games';
import { pressButton, pressControl, renderApp } from '@testing/renderApp';

function openSummary(overrides = {}) {
  const players = [buildPlayer(), buildGuestPlayer('Cal', 'A'), buildGuestPlayer('Ben')];
  const game = buildFinalGame({ players, events: [buildEvent()], ...overrides });
  return renderApp({ routes: { [`GET /games/${GAME_ID}`]: game }, link: `runback://games/${GAME_ID}` });
}

async function openEditor(tabName) {
  await openSummary();
  await pressButton('Edit game');
  await pressControl('tab', tabName);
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

test.each([
  ['after the edit window', { editableUntil: '2020-01-01T00:00:00.000Z' }],
  ['to a user who is not the host', { hostId: 'another-user' }],
])('does not offer the editor %s', async (_description, overrides) => {
  await openSummary(overrides);

  await screen.findByText('Game summary');

  expect(screen.queryByRole('button', { name: 'Edit game' })).toBeNull();
});
