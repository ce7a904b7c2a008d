import {
  attachPhoto,
  createChat,
  expectMessages,
  getBubble,
  getComposer,
  openMessageMenu,
  postMessage,
  postNumberedMessages,
  readStorage,
  scrollUpTo,
  sendMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { waitUntilConnected } from './support/notifications';
import { getButton, getVisibleText, openLink, openTab, pressButton, restartApp, setOnline } from './support/phone';

function waitUntilStored(page, text) {
  return expect.poll(() => readStorage(page)).toContain(text);
}

/** Answers each message request from a channel of `messageCount` copies of `message`. */
function serveLongHistory(page, message, messageCount) {
  const items = Array.from({ length: messageCount }, (_, index) => ({
    ...message,
    id: `message-${index + 1}`,
    sequenceNumber: index + 1,
    text: `Message ${index + 1}`,
  }));
  return page.route(/\/messages/, route => route.fulfill({ json: { items, nextCursor: null, historyVersion: '1' } }));
}

async function openPhotoViewer(openApp) {
  const { ana, link } = await createChat();
  const page = await openApp(ana, { link });
  await attachPhoto(page);
  await pressButton(page, 'Send');
  await page.getByRole('button', { name: /^You: Photo/ }).click();
  const photo = page.getByLabel('Photo', { exact: true });
  await photo.waitFor();
  return { page, getPhotoWidth: async () => Math.round((await photo.boundingBox()).width) };
}

test('two members chat across a dropped connection', async ({ openApp }) => {
  const { ana, ben, link } = await createChat();
  const [anaPage, benPage] = [await openApp(ana, { link }), await openApp(ben, { link })];
  await sendMessage(anaPage, 'Who has a ball?');
  await expectMessages(benPage, ['Who has a ball?']);

  await setOnline(benPage, false);
  await sendMessage(anaPage, 'Mine is flat');
  await sendMessage(benPage, 'I can bring two');
  await expect(getVisibleText(anaPage, 'Pending')).toBeHidden();
  await expect(getVisibleText(benPage, 'Pending')).toBeVisible();
  await setOnline(benPage, true);

  await expectMessages(anaPage, ['Who has a ball?', 'Mine is flat', 'I can bring two']);
  await expectMessages(benPage, ['Who has a ball?', 'Mine is flat', 'I can bring two']);
  await expect(getVisibleText(benPage, 'Pending')).toBeHidden();
});

test('an unsent photo and an unsent message survive a restart and arrive in order', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  const [anaPage, benPage] = [await openApp(ana, { link }), await openApp(ben, { link })];
  await waitUntilStored(anaPage, squad.inviteCode);
  await setOnline(anaPage, false);
  await attachPhoto(anaPage);
  await sendMessage(anaPage, 'The new nets');
  await sendMessage(anaPage, 'See you at seven');
  await expect(getVisibleText(anaPage, 'Pending')).toHaveCount(2);

  await anaPage.reload();
  await expect(getVisibleText(anaPage, 'Pending')).toHaveCount(2);
  await setOnline(anaPage, true);

  await expectMessages(benPage, ['The new nets', 'See you at seven']);
  await expect(benPage.getByRole('button', { name: /^Ana Bell: Photo/ })).toBeVisible();
  await expect(getVisibleText(anaPage, 'Pending')).toHaveCount(0);
});

test('a phone that was offline learns that an admin deleted a message', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postMessage(ben, squad, 'Wrong chat');
  await postMessage(ben, squad, 'Court 2 at seven');
  const [anaPage, benPage] = [await openApp(ana, { link }), await openApp(ben, { link })];
  await expectMessages(benPage, ['Wrong chat', 'Court 2 at seven']);
  await setOnline(benPage, false);

  await openMessageMenu(anaPage, 'Wrong chat');
  await pressButton(anaPage, 'Delete message');
  await pressButton(anaPage, 'Delete');
  await expect(getVisibleText(anaPage, 'Message deleted')).toBeVisible();
  await setOnline(benPage, true);

  await expect(getVisibleText(benPage, 'Message deleted')).toBeVisible();
  await expectMessages(benPage, ['Court 2 at seven']);
});

test('a chat that was never opened shows its messages after a cold start offline', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postNumberedMessages(ben, squad, 2);
  const page = await openApp(ana);
  await openTab(page, 'Squads');
  await waitUntilStored(page, 'Message 1');
  await waitUntilStored(page, squad.inviteCode);
  await setOnline(page, false);

  await restartApp(page);
  await openLink(page, link);

  await expectMessages(page, ['Message 1', 'Message 2']);
});

test('the Squads tab counts unread messages until the chat is read', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  const page = await openApp(ana);
  await waitUntilConnected(page);
  await postNumberedMessages(ben, squad, 2);
  await expect(page.getByRole('tab', { name: 'Squads, 2 unread' })).toBeVisible();

  await openLink(page, link);
  await expectMessages(page, ['Message 1', 'Message 2']);
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Squads', exact: true })).toBeVisible();
  await expect.poll(async () => (await ana.get('/channels')).items[0].unreadCount).toBe(0);
});

test('blocking a sender hides their messages', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postMessage(ana, squad, 'Airball');
  const page = await openApp(ben, { link });

  await openMessageMenu(page, 'Airball');
  await pressButton(page, 'Block Ana Bell');
  await pressButton(page, 'Block');

  await expect(getVisibleText(page, 'Message from someone you blocked')).toBeVisible();
  await expectMessages(page, []);
});

test('a half-typed message survives a restart', async ({ openApp }) => {
  const { ana, link } = await createChat();
  const page = await openApp(ana, { link });
  await getComposer(page).fill('Who is in for');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Who is in for');
});

test('a reader of old messages keeps their position until they jump to the latest', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postNumberedMessages(ben, squad, 120);
  const page = await openApp(ana, { link });
  await expect(getBubble(page, 'Message 120')).toBeInViewport({ ratio: 1 });
  await scrollUpTo(page, getBubble(page, 'Message 1'));

  await postMessage(ben, squad, 'Anyone there?');
  await expect(getButton(page, 'Jump to latest, 1 new')).toBeVisible();
  await expect(getBubble(page, 'Message 1')).toBeInViewport();
  await pressButton(page, 'Jump to latest, 1 new');

  await expect(getBubble(page, 'Anyone there?')).toBeInViewport({ ratio: 1 });
});

test('a reader jumps to the first unread message when it is above the screen', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postNumberedMessages(ben, squad, 45);
  await ana.put(`/channels/${squad.chatChannelId}/read-position`, { sequenceNumber: 15 });
  const page = await openApp(ana, { link });

  await pressButton(page, 'Jump to first unread, New messages');

  await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  await expect(getBubble(page, 'Message 16')).toBeInViewport({ ratio: 1 });
});

test('the list follows new messages, also after the keyboard has taken space', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postNumberedMessages(ben, squad, 30);
  const page = await openApp(ana, { link });
  await expect(getBubble(page, 'Message 30')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 500 });
  await expect(getBubble(page, 'Message 30')).toBeInViewport({ ratio: 1 });
  await postMessage(ben, squad, 'Anyone there?');

  await expect(getBubble(page, 'Anyone there?')).toBeInViewport({ ratio: 1 });
});

test('the list shows the latest of 120 messages that were missed offline', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postMessage(ben, squad, 'Who is in?');
  const page = await openApp(ana, { link });
  await expectMessages(page, ['Who is in?']);
  await setOnline(page, false);
  await postNumberedMessages(ben, squad, 120);

  await setOnline(page, true);

  await expect(getBubble(page, 'Message 120')).toBeInViewport({ ratio: 1 });
});

test('the list stays at the latest message when a deletion replaces its history', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  const { id } = await postMessage(ben, squad, 'Wrong chat');
  await postNumberedMessages(ben, squad, 60);
  const page = await openApp(ana, { link });
  await expect(getBubble(page, 'Message 60')).toBeInViewport({ ratio: 1 });
  await setOnline(page, false);
  await ben.delete(`/messages/${id}`);
  await postNumberedMessages(ben, squad, 60);
  await postMessage(ben, squad, 'Bring a light and a dark shirt. '.repeat(20));
  await postMessage(ben, squad, 'Anyone there?');

  await setOnline(page, true);

  await expect(getBubble(page, 'Anyone there?')).toBeInViewport({ ratio: 1 });
});

test('sending a message returns the list to the latest', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  await postNumberedMessages(ben, squad, 40);
  const page = await openApp(ana, { link });
  await getBubble(page, 'Message 40').waitFor();
  await scrollUpTo(page, getBubble(page, 'Message 1'));

  await sendMessage(page, 'Caught up');

  await expect(getBubble(page, 'Caught up')).toBeInViewport({ ratio: 1 });
});

test('a chat that holds 10,000 messages mounts fewer than 60', async ({ openApp }) => {
  const { ana, ben, squad, link } = await createChat();
  const page = await openApp(ana);
  await serveLongHistory(page, await postMessage(ben, squad, 'Message 1'), 10_000);

  await openLink(page, link);
  await expect(getBubble(page, 'Message 10000')).toBeInViewport();
  await scrollUpTo(page, getBubble(page, 'Message 9900'));

  expect(await page.getByRole('article').count()).toBeLessThan(60);
});

test('a double tap zooms a photo', async ({ openApp }) => {
  const { page, getPhotoWidth } = await openPhotoViewer(openApp);

  await page.mouse.dblclick(195, 400);

  await expect.poll(getPhotoWidth).toBe(975);
});

test('a pinch zooms a photo', async ({ openApp }) => {
  const { page, getPhotoWidth } = await openPhotoViewer(openApp);
  const devTools = await page.context().newCDPSession(page);
  const createTouchPoints = distance => [-1, 1].map(side => ({ x: 195, y: 400 + side * distance }));

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: createTouchPoints(40) });
  for (const distance of [60, 80, 120, 160, 200]) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: createTouchPoints(distance) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getPhotoWidth).toBeGreaterThan(600);
});
