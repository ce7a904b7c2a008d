import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { buildGameListItem } from '@testing/builders/games';
import { buildPage } from '@testing/builders/pages';
import { SAM } from '@testing/builders/people';
import { buildSquad } from '@testing/builders/squads';
import { USER_ID } from '@testing/builders/users';
import { renderApp } from '@testing/renderApp';

const INVITE = { squad: buildSquad({ name: 'Night Owls' }), inviter: SAM };

test.each([
  ['one invite', [INVITE], 'Join Night Owls, Sam Okafor invited you'],
  ['the newest of two invites', [INVITE, INVITE], 'Join Night Owls, Sam Okafor invited you · 1 more invite'],
])('names the squad and the inviter of %s', async (_description, invites, expectedName) => {
  await renderApp({ routes: { 'GET /me/invites': buildPage(...invites) } });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

describe('a live game', () => {
  function renderLiveGames(...games) {
    const items = games.map(({ hostId, ageHours }) =>
      buildGameListItem({
        id: `${hostId}-${ageHours}`,
        hostId,
        status: 'live',
        winner: null,
        startedAt: subHours(new Date(), ageHours).toISOString(),
      }),
    );
    return renderApp({
      routes: { 'GET /games': ({ query }) => buildPage(...items.filter(item => item.status === query.status)) },
    });
  }

  test("leaves a watcher's Home 4 hours after its start", async () => {
    await renderLiveGames({ hostId: SAM.id, ageHours: 3 }, { hostId: SAM.id, ageHours: 5 });

    expect(await screen.findAllByText('Basketball vs Ben')).toHaveLength(1);
  });

  test("is unfinished on its host's Home 4 hours after its start", async () => {
    await renderLiveGames({ hostId: USER_ID, ageHours: 5 });

    expect(await screen.findByText('Unfinished')).toBeOnTheScreen();
  });
});
