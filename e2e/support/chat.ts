import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createUser } from './api';
import { pressButton } from './phone';
import { createSquad, getSquadLink } from './squads';

/** Ana is the squad's admin, and Ben a member. */
export async function createChat() {
  const [ana, ben] = [await createUser('Ana Bell'), await createUser('Ben Cole')];
  const squad = await createSquad(ana, [ben]);
  return { ana, ben, squad, link: getSquadLink(squad, 'chat') };
}

export function postMessage(sender, squad, text) {
  return sender.post(`/channels/${squad.chatChannelId}/messages`, { id: randomUUID(), text });
}

/** Posts "Message 1" to "Message `messageCount`". */
export async function postNumberedMessages(sender, squad, messageCount) {
  for (let number = 1; number <= messageCount; number += 1) {
    await postMessage(sender, squad, `Message ${number}`);
  }
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

/** The photo is a screenshot of the page. */
export async function attachPhoto(page) {
  await getComposer(page).waitFor();
  const buffer = await page.screenshot();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Add a photo')]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}

export function getBubble(page, text) {
  return page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });
}

export async function openMessageMenu(page, text) {
  await getBubble(page, text).hover({ position: { x: 8, y: 20 } });
  await page.mouse.down();
  await page.getByRole('dialog', { name: 'Message options' }).waitFor();
  await page.mouse.up();
}

/** The list reuses its rows, so their order in the document is not their order on screen. */
export function expectMessages(page, expectedTexts) {
  const listTexts = bubbles =>
    bubbles
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map(bubble => bubble.textContent);
  return expect.poll(() => page.getByRole('article').evaluateAll(listTexts)).toEqual(expectedTexts);
}

export async function scrollUpTo(page, locator) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

/** Everything that the app has stored on the phone, as one text. */
export function readStorage(page) {
  return page.evaluate(() => Object.values(localStorage).join());
}
