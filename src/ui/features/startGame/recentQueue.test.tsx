import { act, screen } from '@testing-library/react-native';
import { buildGuest, listNames } from '@testing/builders/draft';
import { buildPage } from '@testing/builders/pages';
import { listDraftedNames } from '@testing/draft';
import { enterText, pressButton, pressControl, renderApp } from '@testing/renderApp';

/** Ed and Flo are in the queue of an earlier game. */
async function openStartGame() {
  const app = await renderApp({ routes: { 'GET /games': buildPage(), 'GET /roster': buildPage() } });
  await act(() => app.session.playerQueue.saveQueue(['Ed', 'Flo'].map(buildGuest)));
  await pressButton('Start Game');
  return app;
}

async function openOptionsAgainstEd() {
  const app = await openStartGame();
  await pressButton('Basketball');
  await pressButton('Ed, Next up');
  await pressButton('Move to Team B');
  await pressButton('Next');
  return app;
}

test('a new draft lists the queued players in order', async () => {
  await openStartGame();

  await pressButton('Basketball');

  expect(listDraftedNames('Next up')).toEqual(['Ed', 'Flo']);
});

test('a new game keeps a queued player who is not in it', async () => {
  const { session } = await openOptionsAgainstEd();

  await pressButton('Start');

  expect(listNames(session.playerQueue.getQueue())).toEqual(['Flo']);
});

test('a logged game keeps its players in the queue', async () => {
  const { session } = await openOptionsAgainstEd();
  await pressControl('tab', 'Log a finished game');
  await enterText('Team A score', '11');
  await enterText('Team B score', '7');

  await pressButton('Save game');

  await screen.findByRole('button', { name: 'Run it back' });
  expect(listNames(session.playerQueue.getQueue())).toEqual(['Ed', 'Flo']);
});

test('a draft with only the queued players closes without confirmation', async () => {
  await openStartGame();

  await pressButton('Close');

  expect(screen.queryByText('What are you playing?')).toBeNull();
});
