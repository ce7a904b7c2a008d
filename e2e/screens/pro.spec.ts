import { subDays } from 'date-fns/subDays';
import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { getTiles } from '../support/highlights';
import { failRequests, getButton, openTab, pressButton, setOnline, stallRequests } from '../support/phone';
import { createProUser, getUpgradeButton, openPaywall, setBillingOutcome, SUBSCRIBE_LABEL } from '../support/pro';

async function openFilmRoom(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Film Room');
}

test('paywall', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openPaywall(page);
  await getButton(page, SUBSCRIBE_LABEL).waitFor();
  await checkScreen(page, 'paywall');

  await setBillingOutcome(page, 'cancel');
  await pressButton(page, SUBSCRIBE_LABEL);
  await checkScreen(page, 'paywall-cancelled');

  await setBillingOutcome(page, 'pending');
  await pressButton(page, SUBSCRIBE_LABEL);
  await checkScreen(page, 'paywall-pending');

  await setBillingOutcome(page, 'succeed');
  await failRequests(page, '**/purchases');
  await pressButton(page, SUBSCRIBE_LABEL);
  await getButton(page, 'Activate Pro').waitFor();
  await checkScreen(page, 'paywall-unverified');

  await stallRequests(page, '**/purchases');
  await pressButton(page, 'Activate Pro');
  await checkScreen(page, 'paywall-verifying');
});

test('paywall without a store', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openTab(page, 'Profile');
  await setBillingOutcome(page, 'fail');
  await getUpgradeButton(page).click();
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'paywall-store-unreachable');

  await setOnline(page, false);
  await checkScreen(page, 'paywall-offline');
});

test('paywall of a subscriber', async ({ openApp }) => {
  const page = await openApp(await createProUser());
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /^Runback Pro/ }).click();
  await checkScreen(page, 'paywall-subscribed');
});

test('paywall of a former subscriber', async ({ openApp }) => {
  const page = await openApp(await createProUser('Ana Bell', subDays(new Date(), 32)));
  await openFilmRoom(page);
  await getButton(page, SUBSCRIBE_LABEL).waitFor();
  await checkScreen(page, 'paywall-expired');
});

test('Film Room', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openFilmRoom(page);
  await getTiles(page).first().waitFor();
  await checkScreen(page, 'film-room');

  await pressButton(page, 'Game, All games');
  await page.getByRole('button', { name: /3 highlights$/ }).waitFor();
  await checkScreen(page, 'film-room-games');

  await pressButton(page, 'Player, Anyone');
  await checkScreen(page, 'film-room-players');

  await page.getByRole('button', { name: /^Sam Okafor/ }).click();
  await page.getByRole('radio', { name: 'Pickleball' }).click();
  await getButton(page, 'Clear filters').waitFor();
  await checkScreen(page, 'film-room-no-match');
});

test('Film Room states', async ({ openApp }) => {
  const page = await openApp(await createProUser());
  await failRequests(page, '**/film-room*');
  await openFilmRoom(page);
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'film-room-error');

  await setOnline(page, false);
  await pressButton(page, 'Retry');
  await checkScreen(page, 'film-room-offline');

  await page.unroute('**/film-room*');
  await setOnline(page, true);
  await getButton(page, 'Start Game').waitFor();
  await checkScreen(page, 'film-room-empty');
});

test('Film Room while loading', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await stallRequests(page, '**/film-room*');
  await openFilmRoom(page);
  await checkScreen(page, 'film-room-loading');
});
