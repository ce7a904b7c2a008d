import { act, screen } from '@testing-library/react-native';
import { buildFinalGame, buildGameListItem, GAME_ID } from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { buildCurrentUser } from '@testing/builders/users';
import { enterText, openTab, pressButton, renderApp } from '@testing/renderApp';

describe('with a sport that a newer server has added', () => {
  test('lists its game', async () => {
    await renderApp({ routes: { 'GET /games': buildPage(buildGameListItem({ sport: 'cricket' })) } });

    expect(await screen.findByRole('button', { name: /^Other sport vs Ben, .*Win$/ })).toBeOnTheScreen();
  });

  test('opens its game', async () => {
    const routes = { [`GET /games/${GAME_ID}`]: buildFinalGame({ sport: 'cricket' }) };

    await renderApp({ routes, link: `runback://games/${GAME_ID}` });

    expect(await screen.findByText(/^Other sport/)).toBeOnTheScreen();
  });
});

test('keeps the current screen open when the save of a closed screen finishes', async () => {
  let sendResponse;
  const { device } = await renderApp({
    routes: { 'PATCH /me': () => new Promise(resolve => (sendResponse = resolve)) },
  });
  await openTab('Profile');
  await pressButton('Edit profile');
  await enterText('Display name', 'Ana B');
  await pressButton('Save');
  await pressButton('Back');
  await act(async () => device.links.emitLink('runback://guests'));

  await act(async () => sendResponse(buildCurrentUser()));

  expect(screen.getByRole('heading', { name: 'Guests' })).toBeOnTheScreen();
});

test('offers Pro to a user who is cached as Pro past its expiry', async () => {
  const user = buildCurrentUser({ isPro: true, proExpiresAt: '2020-01-01T00:00:00.000Z' });
  await renderApp({ routes: { 'GET /me': user } });

  await openTab('Profile');

  expect(await screen.findByText('Upgrade to Pro')).toBeOnTheScreen();
});
