import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderInvitePage } from '../../src/routes/invites/page/template.ts';
import { createSquadWithMember } from '../support/squads.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function requestPage(inviteCode, remoteAddress = '127.0.0.1') {
  return server.app.inject({ url: `/invite/${inviteCode}`, remoteAddress });
}

test('serves the invite page as HTML', async () => {
  const { squad } = await createSquadWithMember(server);

  const response = await requestPage(squad.inviteCode);

  assert.equal(response.headers['content-type'], 'text/html; charset=utf-8');
});

test('names the squad', async () => {
  const { squad } = await createSquadWithMember(server);

  const response = await requestPage(squad.inviteCode);

  assert.match(response.body, /<h1>Tuesday Hoops<\/h1>/);
});

test('shows the code in two groups, as the app does', async () => {
  const { squad } = await createSquadWithMember(server);

  const html = renderInvitePage(server.dependencies.config, squad, 'K7QM2XWD');

  assert.match(html, />K7QM-2XWD</);
});

test('links to the app with the normalized code', async () => {
  const { squad } = await createSquadWithMember(server);

  const response = await requestPage(`${squad.inviteCode.toLowerCase()}.`);

  assert.match(response.body, new RegExp(`href="runback://invite/${squad.inviteCode}"`));
});

test('escapes markup in the squad name', async () => {
  const { squad } = await createSquadWithMember(server, { name: '"><b>Hoops</b>' });

  const response = await requestPage(squad.inviteCode);

  assert.match(response.body, /<h1>&quot;&gt;&lt;b&gt;Hoops&lt;\/b&gt;<\/h1>/);
  assert.doesNotMatch(response.body, /<b>/);
});

test('links to the configured stores', async () => {
  const { squad } = await createSquadWithMember(server);
  const storeUrls = { APP_STORE_URL: 'https://ios.example.com/app', PLAY_STORE_URL: 'https://android.example.com/app' };

  const html = renderInvitePage({ ...server.dependencies.config, ...storeUrls }, squad, squad.inviteCode);

  assert.deepEqual(html.match(/https:[^"]+/g), ['https://ios.example.com/app', 'https://android.example.com/app']);
});

test('omits the link of a store that is not configured', async () => {
  const { squad } = await createSquadWithMember(server);

  const response = await requestPage(squad.inviteCode);

  assert.doesNotMatch(response.body, /App Store|Google Play/);
});

test('answers a reset code with a page that asks for a new link', async () => {
  const { admin, squad } = await createSquadWithMember(server);
  await admin.post(`/squads/${squad.id}/invite-code`);

  const response = await requestPage(squad.inviteCode);

  assert.equal(response.statusCode, 404);
  assert.match(response.body, /Ask someone in the squad for a new link/);
});

test('answers an address with 40 failed attempts with the rate limit page', async () => {
  const { squad } = await createSquadWithMember(server);
  await Promise.all(Array.from({ length: 40 }, () => requestPage('00000000', '127.0.0.2')));

  const response = await requestPage(squad.inviteCode, '127.0.0.2');

  assert.equal(response.statusCode, 429);
  assert.match(response.body, /<h1>Too many tries<\/h1>/);
});
