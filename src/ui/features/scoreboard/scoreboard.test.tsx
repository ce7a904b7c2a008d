import { AccessibilityInfo, Text } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGuest } from '@testing/builders/draft';
import { buildEvent, buildFinalGame, buildGame, buildGameSetup, GAME_ID } from '@testing/builders/games';
import { buildUserSummary } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { buildRoutes, CREATE_GAME, GET_GAME } from '@testing/gameSync';
import { pressButton, renderApp } from '@testing/renderApp';

const GAME_LINK = `runback://games/${GAME_ID}`;
const MINUTE_MS = 60_000;

async function openScoreboard({ routes = {}, ...setup } = {}) {
  const app = await renderApp({ routes });
  await act(async () => {
    app.session.games.startGame(buildGameSetup(setup));
    app.device.links.emitLink(GAME_LINK);
  });
  await screen.findByRole('button', { name: 'End Game' });
  return { ...app, getGame: () => app.session.games.records.getState()[GAME_ID].game };
}

async function watchGame(game, routes = {}) {
  const app = await renderApp({ routes: { [GET_GAME]: game, ...routes }, link: GAME_LINK });
  await screen.findByRole('timer');
  return app;
}

function expectScore(scoreA, scoreB) {
  expect(screen.getByLabelText(`Team A: ${scoreA}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Team B: ${scoreB}`)).toBeOnTheScreen();
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running timers, as when the app is in the background, and then runs one timer poll. */
function setElapsedTime(game, elapsedMs) {
  jest.setSystemTime(Date.parse(game.startedAt) + elapsedMs);
  return advanceTime(200);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

describe('scoring', () => {
  test('team points take one tap', async () => {
    await openScoreboard();

    await pressButton('Add 3 to Team B');

    expectScore(0, 3);
  });

  test("a player's stat takes two taps", async () => {
    await openScoreboard();

    await pressButton('Ana Bell, Team A, 0 points');
    await pressButton('2-pointer');

    expectScore(2, 0);
    expect(await screen.findByLabelText('Ana Bell, Team A, 2 points')).toBeOnTheScreen();
  });

  test('a score plays a haptic and is announced', async () => {
    const { device } = await openScoreboard();

    await pressButton('Add 2 to Team A');

    expect(device.haptics.playHaptic).toHaveBeenCalledWith('impact');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Team A 2, Team B 0');
  });

  test('the five latest plays are listed with their scores, newest first', async () => {
    const events = Array.from({ length: 6 }, (_, index) => buildEvent({ id: `event-${index}` }));

    await watchGame(buildGame({ events }));

    expect(screen.getAllByText(/^\d+–0$/).map(({ props }) => props.children)).toEqual([
      '12–0',
      '10–0',
      '8–0',
      '6–0',
      '4–0',
    ]);
  });

  test('the last team points can be credited to a player', async () => {
    const { getGame } = await openScoreboard();
    await pressButton('Add 3 to Team B');

    await pressButton('Team B scored 3. Who scored?');
    fireEvent.press(await screen.findByLabelText('Ben'));

    expect(getGame().events).toMatchObject([{ playerRef: 'ben', statKey: 'three_pointer' }]);
  });

  test('crediting asks for the stat when several are worth the points', async () => {
    const { getGame } = await openScoreboard({ sport: 'volleyball' });
    await pressButton('Add 1 to Team B');

    await pressButton('Team B scored. Who scored?');
    fireEvent.press(await screen.findByLabelText('Ben'));
    await pressButton('Ace');

    expect(getGame().events).toMatchObject([{ playerRef: 'ben', statKey: 'ace' }]);
  });
});

describe('the timer', () => {
  test('includes the time that the app was in the background', async () => {
    const { getGame } = await openScoreboard({ targetScore: 21 });

    await setElapsedTime(getGame(), 6 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('06:00');
  });

  test('vibrates at zero and counts overtime', async () => {
    const { device, getGame } = await openScoreboard();

    await setElapsedTime(getGame(), 20.5 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('+00:30');
    expect(device.haptics.playHaptic.mock.calls).toEqual([['alarm']]);
  });

  test('stands still while paused', async () => {
    const { getGame } = await openScoreboard();
    await setElapsedTime(getGame(), MINUTE_MS);

    await pressButton('Pause timer');
    await setElapsedTime(getGame(), 5 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('19:00');
  });

  test('resets after a confirmation and keeps the events', async () => {
    const { getGame } = await openScoreboard();
    await setElapsedTime(getGame(), MINUTE_MS);
    await pressButton('Add 2 to Team A');

    await pressButton('Reset timer');
    await pressButton('Reset');

    expect(getGame()).toMatchObject({ scoreA: 2, timer: { accumulatedSec: 0, runningSince: null } });
  });

  test('renders no other text when it ticks', async () => {
    const { getGame } = await openScoreboard();
    await advanceTime(5000);
    await setElapsedTime(getGame(), MINUTE_MS);
    const renderText = jest.spyOn(Text.prototype, 'render');

    await advanceTime(1000);

    expect(renderText.mock.contexts.map(({ props }) => props.children)).toEqual(['18:59']);
  });
});

describe('ending', () => {
  test('reaching the target offers to end the game', async () => {
    await openScoreboard({ targetScore: 3 });

    await pressButton('Add 3 to Team A');
    await pressButton('Team A reached 3. End the game?');

    expect(await screen.findByText('Team A wins')).toBeOnTheScreen();
  });

  test('the confirmation can raise the score', async () => {
    const { getGame } = await openScoreboard();

    await pressButton('End Game');
    await pressButton('Increase Team B score');
    await pressButton('Confirm final score');

    expect(getGame()).toMatchObject({ status: 'final', scoreA: 0, scoreB: 1, winner: 'B' });
  });

  test('says that the hours since the last play will not count', async () => {
    const { getGame } = await openScoreboard();
    await setElapsedTime(getGame(), 180 * MINUTE_MS);

    await pressButton('End Game');

    expect(await screen.findByText(/^The timer was left running\./)).toBeOnTheScreen();
  });

  test('releases the wake lock', async () => {
    const { device, session } = await openScoreboard();

    await act(() => session.games.endGame(GAME_ID));

    expect(device.keepAwake.acquireWakeLock.mock.results[0].value).toHaveBeenCalledTimes(1);
  });

  test('the screen needs no request of its own when the record moves to the query cache', async () => {
    const { api, session } = await openScoreboard({ routes: buildRoutes({ [GET_GAME]: buildFinalGame() }) });
    await act(() => session.games.endGame(GAME_ID));

    await advanceTime(1000);

    expect(session.games.records.getState()).toEqual({});
    expect(api.listRequests(GET_GAME)).toHaveLength(1);
  });
});

test('names the players who wait for the next game', async () => {
  const { session } = await openScoreboard();

  await act(() => session.playerQueue.saveQueue([buildGuest('Kai'), buildGuest('Lena')]));

  expect(screen.getByText('Kai, Lena')).toBeOnTheScreen();
});

test('a rejected game shows the reason', async () => {
  await openScoreboard({ routes: { [CREATE_GAME]: createErrorResponse(410, 'game_deleted') } });

  expect(await screen.findByText(/^This game was deleted\./)).toBeOnTheScreen();
});

describe('a game that another phone scores', () => {
  const OTHER_HOST = { hostId: 'maya', host: buildUserSummary({ id: 'maya', displayName: 'Maya Chen' }) };

  test('shows the score without controls', async () => {
    await watchGame(buildGame({ ...OTHER_HOST, events: [buildEvent()] }));

    expectScore(2, 0);
    expect(screen.queryAllByRole('button', { name: /^(Add \d|Undo|End Game|Reset timer)/ })).toEqual([]);
  });

  test('lets a drafted player remove themselves', async () => {
    const removeSelf = jest.fn();
    await watchGame(buildGame({ ...OTHER_HOST, canRemoveSelf: true }), {
      [`DELETE /games/${GAME_ID}/players/me`]: removeSelf,
    });

    await pressButton('More options');
    await pressButton('Remove me from this game');
    await pressButton('Remove me');

    expect(removeSelf).toHaveBeenCalledTimes(1);
  });

  test('warns its host before they end it', async () => {
    await watchGame(buildGame());

    await pressButton('End Game');

    expect(await screen.findByText(/may have plays that haven't synced yet/)).toBeOnTheScreen();
  });
});
