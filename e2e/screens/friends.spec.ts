import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { createGuestWins, LONG_NAME, sendFriendRequest } from '../support/people';
import {
  failRequests,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  setOnline,
  stallRequests,
} from '../support/phone';
import { createSquad } from '../support/squads';

async function openLeaderboard(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Friends leaderboard/);
  await getVisibleText(page, /^Ranked by win rate/).waitFor();
}

test('friends', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'), { link: 'runback://friends' });
  await getVisibleText(page, 'Friend requests').waitFor();
  await checkScreen(page, 'friends');

  await openTab(page, 'Sent');
  await getButton(page, /^Cancel request/).waitFor();
  await checkScreen(page, 'friends-sent');

  await page.getByLabel('Search by handle').fill('ma');
  await getVisibleText(page, '@marcus').waitFor();
  await checkScreen(page, 'friends-search');

  await failRequests(page, /\/users\?handle=/);
  await page.getByLabel('Search by handle').fill('sam');
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'friends-search-error');
});

test('friends without data', async ({ openApp }) => {
  const page = await openApp(await signIn('rookie@example.com'), { link: 'runback://friends' });
  await getVisibleText(page, 'No friends yet').waitFor();
  await checkScreen(page, 'friends-empty');

  await page.getByLabel('Search by handle').fill('@nobody');
  await getVisibleText(page, 'No players found').waitFor();
  await checkScreen(page, 'friends-search-empty');

  await setOnline(page, false);
  await page.getByLabel('Search by handle').fill('maya');
  await page.getByRole('heading', { name: "You're offline" }).waitFor();
  await checkScreen(page, 'friends-search-offline');
});

test('a suggestion, and a friend request with a long name', async ({ openApp }) => {
  const [ana, sender, member] = await Promise.all([createUser(), createUser(LONG_NAME), createUser('Ben Cole')]);
  await Promise.all([sendFriendRequest(sender, ana), createSquad(ana, [member])]);
  const page = await openApp(ana, { link: 'runback://friends' });
  await getVisibleText(page, 'From your squads').waitFor();
  await checkScreen(page, 'friends-suggestions');

  await stallRequests(page, '**/accept');
  await pressButton(page, /^Accept request/);
  await checkScreen(page, 'friends-requests-pending');
});

test('leaderboard', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openLeaderboard(page);
  await checkScreen(page, 'leaderboard');

  await page.getByRole('radio', { name: 'Pickleball' }).click();
  await getVisibleText(page, 'Not ranked yet').waitFor();
  await checkScreen(page, 'leaderboard-unranked');
});

test('leaderboard without data', async ({ openApp }) => {
  const page = await openApp(await signIn('rookie@example.com'));
  await openLeaderboard(page);
  await checkScreen(page, 'leaderboard-empty');

  await stallRequests(page, /leaderboard\?sport=basketball/);
  await page.getByRole('radio', { name: 'Basketball' }).click();
  await checkScreen(page, 'leaderboard-loading');

  await failRequests(page, /leaderboard\?sport=soccer/);
  await page.getByRole('radio', { name: 'Soccer' }).click();
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'leaderboard-error');
});

test('blocked players', async ({ openApp }) => {
  const [ana, blockedUser] = await Promise.all([createUser(), createUser(LONG_NAME)]);
  await ana.put(`/blocks/${blockedUser.id}`);
  const page = await openApp(ana);
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked players');
  await getButton(page, /^Unblock/).waitFor();
  await checkScreen(page, 'blocked-players');

  await pressButton(page, /^Unblock/);
  await getVisibleText(page, 'Nobody is blocked').waitFor();
  await checkScreen(page, 'blocked-players-empty');
});

test('guests', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'), { link: 'runback://guests' });
  await openTab(page, 'Sent');
  await getButton(page, /^Withdraw/).waitFor();
  await checkScreen(page, 'guests-sent');

  await openTab(page, 'My guests');
  await getVisibleText(page, 'Offered').waitFor();
  await checkScreen(page, 'guests');

  await pressButton(page, "Offer Big Mike's games");
  await getButton(page, /^Marcus Webb/).waitFor();
  await checkScreen(page, 'guests-recipient');

  await page.getByLabel('Name or handle').fill('webb');
  await pressButton(page, /^Marcus Webb/);
  await checkScreen(page, 'guests-send-offer');
});

test('a received guest offer', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@example.com'), { link: 'runback://guests' });
  await getButton(page, 'Accept').waitFor();
  await checkScreen(page, 'guests-received');

  await pressButton(page, 'Accept');
  await checkScreen(page, 'guests-accept-offer');
});

test('guests without data', async ({ openApp }) => {
  const page = await openApp(await signIn('rookie@example.com'), { link: 'runback://guests' });
  await openTab(page, 'My guests');
  await getVisibleText(page, 'No guests yet').waitFor();
  await checkScreen(page, 'guests-empty');
});

test('a guest with a long name and no possible recipient', async ({ openApp }) => {
  const ana = await createUser();
  await createGuestWins(ana, LONG_NAME, 1);
  const page = await openApp(ana, { link: 'runback://guests' });
  await openTab(page, 'My guests');
  await pressButton(page, /^Offer/);
  await getVisibleText(page, 'Nobody to choose').waitFor();
  await checkScreen(page, 'guests-recipient-empty');
});
