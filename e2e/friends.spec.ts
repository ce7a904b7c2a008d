import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { waitUntilConnected } from './support/notifications';
import { createFriendship, createGuestWins, getProfileLink, getStat } from './support/people';
import { getButton, getVisibleText, openTab, pressButton } from './support/phone';

test('an accepted friend request makes both users friends', async ({ openApp }) => {
  const [ana, sam] = await Promise.all([createUser('Ana Bell'), createUser('Sam Okafor')]);
  const anaPage = await openApp(ana, { link: 'runback://friends' });
  const samPage = await openApp(sam, { link: 'runback://friends' });
  await Promise.all([waitUntilConnected(anaPage), waitUntilConnected(samPage)]);
  await anaPage.getByLabel('Search by handle').fill(`@${sam.handle.toUpperCase()}`);
  await pressButton(anaPage, 'Add Sam Okafor as a friend');
  await pressButton(anaPage, 'Clear');

  await pressButton(samPage, 'Accept request from Ana Bell');

  await expect(getVisibleText(samPage, '1 friend')).toBeVisible();
  await expect(getButton(anaPage, `Sam Okafor, @${sam.handle}`)).toBeVisible();
});

test('a removed friend can be added again', async ({ openApp }) => {
  const [ana, sam] = await Promise.all([createUser('Ana Bell'), createUser('Sam Okafor')]);
  await createFriendship(ana, sam);
  const page = await openApp(ana, { link: getProfileLink(sam) });
  await pressButton(page, 'More options');
  await pressButton(page, 'Remove friend');

  await pressButton(page.getByRole('dialog', { name: 'Remove Sam Okafor?' }), 'Remove friend');

  await expect(getButton(page, 'Add friend')).toBeVisible();
});

test('a blocked friend cannot send a new request', async ({ openApp }) => {
  const [ana, sam] = await Promise.all([createUser('Ana Bell'), createUser('Sam Okafor')]);
  await createFriendship(ana, sam);
  const anaPage = await openApp(ana, { link: getProfileLink(sam) });
  await pressButton(anaPage, 'More options');
  await pressButton(anaPage, 'Block');
  await pressButton(anaPage.getByRole('dialog', { name: 'Block Sam Okafor?' }), 'Block');
  await getVisibleText(anaPage, 'You blocked this player').waitFor();
  const samPage = await openApp(sam, { link: getProfileLink(ana) });

  await pressButton(samPage, 'Add friend');

  await expect(getVisibleText(samPage, "That player isn't available.")).toBeVisible();
});

test('a player is unblocked from Settings', async ({ openApp }) => {
  const [ana, sam] = await Promise.all([createUser('Ana Bell'), createUser('Sam Okafor')]);
  await ana.put(`/blocks/${sam.id}`);
  const page = await openApp(ana);
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked players');

  await pressButton(page, 'Unblock Sam Okafor');

  await expect(getVisibleText(page, 'Nobody is blocked')).toBeVisible();
});

test('a guest who plays twice, signs up and is linked has 2 career games', async ({ openApp }) => {
  const ana = await createUser('Ana Bell');
  await createGuestWins(ana, 'Big Mike', 2);
  const mike = await createUser('Mike Ross');
  await createFriendship(ana, mike);
  const anaPage = await openApp(ana, { link: 'runback://guests' });
  await openTab(anaPage, 'My guests');
  await pressButton(anaPage, "Offer Big Mike's games");
  await pressButton(anaPage, `Mike Ross, @${mike.handle}`);
  await pressButton(anaPage, 'Send offer');
  await getVisibleText(anaPage, 'Offered').waitFor();
  const mikePage = await openApp(mike);
  await openTab(mikePage, 'Profile');
  await pressButton(mikePage, /^Did you play as Big Mike\?/);
  await pressButton(mikePage, 'Accept');

  await pressButton(mikePage, 'Add to my career');

  await pressButton(mikePage, 'Back');
  await expect(getStat(mikePage, 2, 'Games')).toBeVisible();
});
