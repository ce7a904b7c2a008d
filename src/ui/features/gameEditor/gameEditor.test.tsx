import { act, screen } from '@testing-library/react-native';
import { queryKeys } from '@data/query/queryKeys';
import { buildGuest, listNames } from '@testing/builders/draft';
import {
  buildEvent,
  buildFinalGame,
  buildGameSetup,
  buildGuestPlayer,
  buildPlayer,
  buildTeamEvent,
  GAME_ID,
} from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, pressButton, pressControl, renderApp } from '@testing/renderApp';

function openSummary(overrides = {}) {
  const players = [buildPlayer(), buildGuestPlayer('Cal', 'A'), buildGuestPlayer('Ben')];
  const game = buildFinalGame({ players, events: [buildEvent()], ...overrides });
  return renderApp({
    routes: { [`GET /games/${GAME_ID}`]: game, 'GET /squads': buildPage() },
    link: `runback://games/${GAME_ID}`,
  });
}

async function openEditor(tabName, overrides = {}) {
  const app = await openSummary(overrides);
  await pressButton('Edit game');
  await pressControl('tab', tabName);
  return app;
}

async function renameBen(guestName) {
  await pressButton(/^Ben, /);
  await pressButton(/^Rename guest/);
  await enterText('Guest name', guestName);
  await pressButton('Save');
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

test("steps back from a player's stats to pick another player", async () => {
  await openEditor('Plays');
  await pressButton('Add a play');
  await pressButton('Cal');

  await pressButton('Back to players');
  await pressButton('Ben');
  await pressButton('3-pointer');

  expect(await findScore(2, 3)).toBeOnTheScreen();
});

test('adds a missed play at the time of another', async () => {
  await openEditor('Plays');

  await pressButton(/^Ana hit a two/);
  await pressButton('Add a play at 0:30');
  await pressButton('Cal');
  await pressButton('Assist');

  expect(await screen.findByRole('button', { name: 'Cal got an assist, 0:30' })).toBeOnTheScreen();
});

test('shows no time for the plays of a game that was logged from its score', async () => {
  await openEditor('Plays', { elapsedSec: 0, events: [buildTeamEvent({ points: 11, atSec: 0 })] });

  await screen.findByText('Team A scored 11');

  expect(screen.queryByText('0:00')).toBeNull();
});

test('corrects the mistyped score of a logged game', async () => {
  await openEditor('Plays', { events: [buildTeamEvent({ points: 111 })] });

  await pressButton(/^Team A scored 111/);
  await pressButton('Change points');
  await enterText('Points for Team A', '11');
  await pressButton('Save');

  expect(await findScore(11, 0)).toBeOnTheScreen();
});

test('shows that a game stays in a squad that the host has left', async () => {
  await openEditor('Details', { squadId: 'former-squad', squadName: null });

  expect(await screen.findByRole('button', { name: 'Squad, A squad you left' })).toBeOnTheScreen();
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

  await pressButton('Ana Bell, 2 pts');
  await pressButton(/^Move to Team B/);

  expect(await findScore(0, 2)).toBeOnTheScreen();
});

test('keeps a player whom another phone added while the editor was open', async () => {
  const { api } = await openEditor('Players');
  api.routes[`GET /games/${GAME_ID}`].players.push(buildGuestPlayer('Dee'));

  await pressButton('Ana Bell, 2 pts');
  await pressButton(/^Move to Team B/);

  expect(await screen.findByRole('button', { name: 'Dee, 0 pts' })).toBeOnTheScreen();
});

test("does not offer to remove a team's last player", async () => {
  await openEditor('Players');

  await pressButton('Ben, 0 pts');

  expect(await screen.findByText(/^Each team needs a player/)).toBeOnTheScreen();
});

describe('renaming a guest', () => {
  test('keeps their stats', async () => {
    await openEditor('Players', { events: [buildEvent({ playerRef: 'ben', team: 'B' })] });

    await renameBen('  Big   Ben ');

    expect(await screen.findByRole('button', { name: 'Big Ben, 2 pts' })).toBeOnTheScreen();
  });

  test('renames them in the player queue', async () => {
    const { session } = await openEditor('Players');
    await act(() => session.playerQueue.saveQueue([buildGuest('Ben'), buildGuest('Di')]));

    await renameBen('Big Ben');

    expect(listNames(session.playerQueue.getQueue())).toEqual(['Big Ben', 'Di']);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects the name %j', async (guestName, expectedMessage) => {
    await openEditor('Players');

    await renameBen(guestName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not offered for a user', async () => {
    await openEditor('Players');

    await pressButton('Ana Bell, 2 pts');

    expect(screen.queryByRole('button', { name: /^Rename guest/ })).toBeNull();
  });
});

describe('a guest whom another phone renamed', () => {
  const REMOTE_GAME = buildFinalGame({
    revision: 1,
    players: [buildPlayer(), { ...buildGuestPlayer('Ben'), guestName: 'Benny' }],
  });

  /** The other phone's edit arrives first, so the server rejects this phone's first update. */
  async function openEditConflict() {
    const app = await openEditor('Players');
    app.api.routes[`PUT /games/${GAME_ID}`] = jest.fn().mockImplementationOnce(() => {
      app.api.routes[`GET /games/${GAME_ID}`] = REMOTE_GAME;
      return createErrorResponse(409, 'conflict');
    });
    await renameBen('Big Ben');
    await pressButton('Done');
    await screen.findByText('Edited on two phones');
    return app;
  }

  test('is not renamed from an outdated screen', async () => {
    const { api } = await openEditor('Players');
    api.routes[`GET /games/${GAME_ID}`] = REMOTE_GAME;

    await renameBen('Big Ben');

    expect(await screen.findByText(/^That was just changed on another phone/)).toBeOnTheScreen();
  });

  test("gets this phone's name when the user keeps the conflicting edit", async () => {
    const { api } = await openEditConflict();

    await pressButton('Keep this one');

    expect(api.listRequests(`PUT /games/${GAME_ID}`)[1].body).toMatchObject({
      baseRevision: 1,
      players: [{}, { guestName: 'Big Ben' }],
    });
  });

  test("has the other phone's name when the user discards the conflicting edit", async () => {
    await openEditConflict();

    await pressButton('Discard');
    await pressButton('Discard copy');

    expect(await screen.findByRole('button', { name: 'Benny' })).toBeOnTheScreen();
  });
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

  expect(await screen.findByText('This game is locked')).toBeOnTheScreen();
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
