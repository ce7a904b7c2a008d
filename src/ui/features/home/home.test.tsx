import { screen } from '@testing-library/react-native';
import { buildPage } from '@testing/builders/pages';
import { SAM } from '@testing/builders/people';
import { buildSquad } from '@testing/builders/squads';
import { renderApp } from '@testing/renderApp';

const INVITE = { squad: buildSquad({ name: 'Night Owls' }), inviter: SAM };

test.each([
  ['one invite', [INVITE], 'Join Night Owls, Sam Okafor invited you'],
  ['the newest of two invites', [INVITE, INVITE], 'Join Night Owls, Sam Okafor invited you · 1 more invite'],
])('names the squad and the inviter of %s', async (_description, invites, expectedName) => {
  await renderApp({ routes: { 'GET /me/invites': buildPage(...invites) } });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});
