import { act, screen } from '@testing-library/react-native';
import { buildGameSetup, GAME_ID } from '@testing/builders/games';
import { createErrorResponse } from '@testing/fakeApi';
import { pressButton, renderApp } from '@testing/renderApp';
import { dismissToast } from '@ui/shared/toast/toastStore';

const GAME_LINK = `runback://games/${GAME_ID}`;
const FULL_STORAGE_TEXT = /^Couldn't save to this phone/;
const CORRUPT_RECORD_TEXT = /^Something saved on this phone is damaged/;

async function startOfflineGame() {
  const app = await renderApp();
  await screen.findByRole('button', { name: /^Home, tab/ });
  await act(async () => {
    app.session.games.startGame(buildGameSetup());
    await app.session.games.synchronize();
    app.device.links.emitLink(GAME_LINK);
  });
  return app;
}

async function restartApp({ device, session }, routes = {}) {
  screen.unmount();
  await act(async () => session.stop());
  dismissToast();
  return renderApp({ device, routes, link: GAME_LINK });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

describe('with full storage', () => {
  async function scoreWithFullStorage() {
    const app = await startOfflineGame();
    const setItem = jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Add 3 to Team B');
    return { ...app, freeStorage: () => setItem.mockRestore() };
  }

  test('tells the user that a play was not saved', async () => {
    await scoreWithFullStorage();

    expect(await screen.findByText(FULL_STORAGE_TEXT)).toBeOnTheScreen();
  });

  test('keeps scoring', async () => {
    await scoreWithFullStorage();
    await screen.findByText(FULL_STORAGE_TEXT);

    await pressButton('Add 2 to Team B');

    expect(screen.getByLabelText('Team B: 5')).toBeOnTheScreen();
  });

  test('saves the play on Retry after space was freed', async () => {
    const app = await scoreWithFullStorage();
    await screen.findByText(FULL_STORAGE_TEXT);
    app.freeStorage();

    await pressButton('Retry');

    await restartApp(app);
    expect(await screen.findByLabelText('Team B: 3')).toBeOnTheScreen();
  });
});

describe('with a corrupt record', () => {
  async function startWithCorruptRecord() {
    const app = await startOfflineGame();
    await pressButton('Add 3 to Team B');
    await app.session.storage.setItem('game:other-game', '{"version":1,"rec');
    return restartApp(app);
  }

  test('tells the user', async () => {
    await startWithCorruptRecord();

    expect(await screen.findByText(CORRUPT_RECORD_TEXT)).toBeOnTheScreen();
  });

  test('opens another game', async () => {
    await startWithCorruptRecord();

    expect(await screen.findByLabelText('Team B: 3')).toBeOnTheScreen();
  });

  test('does not tell the user again at the next launch', async () => {
    const app = await startWithCorruptRecord();

    await restartApp(app);

    await screen.findByLabelText('Team B: 3');
    expect(screen.queryByText(CORRUPT_RECORD_TEXT)).toBeNull();
  });
});

test('opens a live game when the query cache is lost and the server is unavailable', async () => {
  const app = await startOfflineGame();
  await pressButton('Add 3 to Team B');
  await app.session.deleteCache();

  await restartApp(app, { 'GET /me': createErrorResponse(503, 'service_unavailable') });

  expect(await screen.findByLabelText('Team B: 3')).toBeOnTheScreen();
});
