import { screen } from '@testing-library/react-native';
import { buildUserEntry } from '@testing/builders/draft';
import { buildPage } from '@testing/builders/pages';
import { buildGuest, buildGuestLink, buildLeaderboardEntry, SAM } from '@testing/builders/people';
import { buildUserSummary } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, openTab, pressButton, pressControl, renderApp } from '@testing/renderApp';

/** A route that lists `item` for one direction and nothing for the other. */
function createDirectedRoute(direction, item) {
  return ({ query }) => ({ [direction]: buildPage(item) })[query.direction] ?? buildPage();
}

test('See more lists the received requests after the first three', async () => {
  const requests = ['Al', 'Bo', 'Cy', 'Di'].map(name => ({ user: buildUserSummary({ id: name, displayName: name }) }));
  await renderApp({ routes: { 'GET /friend-requests': buildPage(...requests) }, link: 'runback://friends' });

  await pressButton('See more');

  expect(screen.getByRole('button', { name: 'Accept request from Di' })).toBeOnTheScreen();
});

describe('search', () => {
  async function searchUsers(searchText, routes = {}) {
    const app = await renderApp({ routes, link: 'runback://friends' });
    await enterText('Search by handle', searchText);
    return app;
  }

  test('sends no request for a single character', async () => {
    const { api } = await searchUsers('@s');

    await screen.findByText('Enter at least 2 characters of a handle.');
    expect(api.listRequests('GET /users')).toEqual([]);
  });

  test('reads a handle as people type it', async () => {
    const { api } = await searchUsers(' @Ana_ ', { 'GET /users': buildPage() });

    await screen.findByText('No players found');
    expect(api.listRequests('GET /users')[0].query).toEqual({ handle: 'ana_' });
  });

  test('finds a friend by last name', async () => {
    await searchUsers('okafor', { 'GET /friends': buildPage(SAM), 'GET /users': buildPage() });

    expect(await screen.findByText('Sam Okafor')).toBeOnTheScreen();
  });

  test('offers to retry a failed search under the friends that match', async () => {
    await searchUsers('sam', {
      'GET /friends': buildPage(SAM),
      'GET /users': createErrorResponse(500, 'internal_error'),
    });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
  });

  test('offers to cancel a request that was already sent', async () => {
    await searchUsers('sam', {
      'GET /users': buildPage(SAM),
      'GET /friend-requests': createDirectedRoute('outgoing', { user: SAM }),
    });

    expect(await screen.findByRole('button', { name: 'Cancel request to Sam Okafor' })).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  function openFriends(routes = {}) {
    const roster = buildPage(
      buildUserEntry('Jo Reyes', 'jo', { squadIds: ['squad-id'] }),
      buildUserEntry('Sam Okafor', 'sam', { user: SAM, squadIds: ['squad-id'] }),
    );
    return renderApp({
      routes: { 'GET /roster': roster, 'GET /friends': buildPage(), ...routes },
      link: 'runback://friends',
    });
  }

  test('sends a request to a suggested squad member', async () => {
    const { api } = await openFriends({ 'POST /friend-requests': { status: 'pending' } });

    await pressButton('Add Jo Reyes as a friend');

    expect(api.listRequests('POST /friend-requests')[0].body).toEqual({ userId: 'jo' });
  });

  test.each([
    ['a friend', { 'GET /friends': buildPage(SAM) }],
    ['blocked', { 'GET /blocks': buildPage({ user: SAM }) }],
    ['already requested', { 'GET /friend-requests': createDirectedRoute('outgoing', { user: SAM }) }],
  ])('omits a squad member who is %s', async (_description, routes) => {
    await openFriends(routes);

    await screen.findByRole('button', { name: 'Add Jo Reyes as a friend' });
    expect(screen.queryByRole('button', { name: 'Add Sam Okafor as a friend' })).toBeNull();
  });
});

describe('leaderboard', () => {
  async function openLeaderboard(...entries) {
    const app = await renderApp({ routes: { 'GET /friends/leaderboard': buildPage(...entries) } });
    await openTab('Profile');
    await pressButton(/^Friends leaderboard/);
    return app;
  }

  test('shows how many games an unranked player needs', async () => {
    await openLeaderboard(
      buildLeaderboardEntry(),
      buildLeaderboardEntry({ user: SAM, rank: null, missingGameCount: 2 }),
    );

    expect(await screen.findByRole('button', { name: /^Sam Okafor, .*2 more games$/ })).toBeOnTheScreen();
  });

  test('requests the selected sport', async () => {
    const { api } = await openLeaderboard(buildLeaderboardEntry());

    await pressControl('radio', 'Soccer');

    expect(api.listRequests('GET /friends/leaderboard').at(-1).query).toEqual({ sport: 'soccer' });
  });
});

describe('guests', () => {
  function openGuests(routes) {
    return renderApp({ routes: { 'GET /guests': buildPage(buildGuest()), ...routes }, link: 'runback://guests' });
  }

  test('reuses the id of an offer after a failure', async () => {
    const { api } = await openGuests({
      'GET /roster': buildPage({ user: SAM }),
      'POST /guest-links': createErrorResponse(500, 'internal_error'),
    });
    await pressControl('tab', 'My guests');
    await pressButton("Offer Mike's games");
    await pressButton('Sam Okafor, @sam');
    await pressButton('Send offer');

    await pressButton('Send offer');

    const [firstRequest, secondRequest] = api.listRequests('POST /guest-links');
    expect(secondRequest.body).toEqual({ id: firstRequest.body.id, guestId: 'guest-mike', userId: SAM.id });
  });

  test('declines a received offer', async () => {
    const { api } = await openGuests({
      'GET /guest-links': createDirectedRoute('incoming', buildGuestLink()),
      'DELETE /guest-links/link-id': undefined,
    });

    await pressButton('Decline');

    expect(api.listRequests('DELETE /guest-links/link-id')).toHaveLength(1);
  });

  test('withdraws a sent offer', async () => {
    const { api } = await openGuests({
      'GET /guest-links': createDirectedRoute('outgoing', buildGuestLink({ host: buildUserSummary(), user: SAM })),
      'DELETE /guest-links/link-id': undefined,
    });
    await pressControl('tab', 'Sent');

    await pressButton("Withdraw the offer of Mike's games");

    expect(api.listRequests('DELETE /guest-links/link-id')).toHaveLength(1);
  });
});
