import { createUser, signIn } from '../support/api';
import {
  attachPhoto,
  createChat,
  getComposer,
  openMessageMenu,
  postMessage,
  postNumberedMessages,
  scrollUpTo,
  sendMessage,
} from '../support/chat';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/people';
import { failRequests, getButton, openLink, pressButton, setOnline, stallRequests } from '../support/phone';
import { createSquad, findSquad, getSquadLink } from '../support/squads';

const MESSAGES_URL_PATTERN = /\/messages/;

test('chat', async ({ openApp }) => {
  const maya = await signIn('maya@example.com');
  const page = await openApp(maya);
  await stallRequests(page, /\/read-position/);
  await page.getByRole('tab', { name: /^Squads, \d+ unread/ }).waitFor();
  await checkScreen(page, 'unread-badges');

  await openLink(page, getSquadLink(await findSquad(maya)));
  await page.getByRole('article').first().waitFor();
  await checkScreen(page, 'chat');

  const photo = page.getByRole('button', { name: /: Photo/ });
  await scrollUpTo(page, photo);
  await checkScreen(page, 'chat-photo');

  await photo.click();
  await page.getByLabel('Photo', { exact: true }).waitFor();
  await checkScreen(page, 'image-viewer');

  await pressButton(page, 'Close');
  await setOnline(page, false);
  await sendMessage(page, 'Check the standings, Tess');
  await checkScreen(page, 'chat-offline');
});

test('message options', async ({ openApp }) => {
  const [admin, member] = [await createUser(), await createUser(LONG_NAME)];
  const squad = await createSquad(admin, [member]);
  const text = 'Permit: https://parks.example.com/permits/riverside-court-2?date=2027-01-12';
  await member.delete(`/messages/${(await postMessage(member, squad, 'Wrong chat')).id}`);
  await postMessage(admin, squad, `Let's g${'o'.repeat(80)}`);
  await postMessage(admin, squad, 'Map is at www.example.com/map');
  await postMessage(member, squad, '🏀');
  await postMessage(member, squad, text);
  const page = await openApp(admin, { link: getSquadLink(squad) });
  await page.getByRole('heading', { name: 'New messages' }).waitFor();
  await expect(page.getByRole('button', { name: /^Jump to first unread/ })).toBeHidden();
  await checkScreen(page, 'chat-long-text');

  await openMessageMenu(page, text);
  await checkScreen(page, 'chat-menu');

  await pressButton(page, 'Delete message');
  await getButton(page, 'Copy text').waitFor({ state: 'detached' });
  await checkScreen(page, 'chat-delete');
});

test('composer', async ({ openApp }) => {
  const { ana, link } = await createChat();
  const page = await openApp(ana, { link });
  await page.getByText('Start the conversation').waitFor();
  await checkScreen(page, 'chat-empty');

  await attachPhoto(page);
  await getComposer(page).fill('Bring a light and a dark shirt. '.repeat(64));
  await checkScreen(page, 'chat-too-long');

  await page.route(/\/images\//, route =>
    route.fulfill({ status: 400, json: { code: 'invalid_image', message: 'injected rejection' } }),
  );
  await sendMessage(page, 'Look at this');
  await getButton(page, 'Discard').waitFor();
  await checkScreen(page, 'chat-rejected');

  await pressButton(page, 'Discard');
  await checkScreen(page, 'chat-discard');
});

test('chat states', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await stallRequests(page, MESSAGES_URL_PATTERN);
  const link = getSquadLink(await createSquad(user));
  await openLink(page, link);
  await getComposer(page).waitFor();
  await checkScreen(page, 'chat-loading');

  await failRequests(page, MESSAGES_URL_PATTERN);
  await page.reload();
  await openLink(page, link);
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'chat-error');

  await setOnline(page, false);
  await pressButton(page, 'Retry');
  await checkScreen(page, 'chat-offline-empty');
});

test('earlier messages', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postNumberedMessages(ben, squad, 51);
  await ana.put(`/channels/${squad.chatChannelId}/read-position`, { sequenceNumber: 10 });
  const page = await openApp(ana, { link });
  await failRequests(page, /before=/);
  await page.getByRole('button', { name: /^Jump to first unread/ }).waitFor();
  await checkScreen(page, 'chat-unread-above');

  await scrollUpTo(page, getButton(page, 'Retry'));
  await checkScreen(page, 'chat-earlier-error');
});

test('a photo that does not load', async ({ openApp }) => {
  const { ana, link } = await createChat();
  const page = await openApp(ana, { link });
  await failRequests(page, /image\.jpg/);
  await attachPhoto(page);
  await Promise.all([page.waitForResponse(/image\.jpg/), pressButton(page, 'Send')]);
  await checkScreen(page, 'chat-photo-error');

  await page.getByRole('button', { name: /^You: Photo/ }).click();
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'image-viewer-error');
});
