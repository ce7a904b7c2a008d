import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { createFinalGame } from './support/games';
import { createHighlight, createHighlights, getPinnedTiles, getTiles } from './support/highlights';
import { failRequests, getButton, getVisibleText, openTab, pressButton, restartApp } from './support/phone';
import { createProUser, getUpgradeButton, openPaywall, setBillingOutcome, SUBSCRIBE_LABEL } from './support/pro';

const PURCHASES_URL = '**/purchases';

async function purchaseSubscription(page) {
  await pressButton(page, SUBSCRIBE_LABEL);
  await getVisibleText(page, 'Welcome to Runback Pro.').waitFor();
}

/** Opens the profile of a user who pinned 5 highlights before their subscription ended. */
async function openLapsedProfile(openApp) {
  const ana = await createUser();
  const page = await openApp(ana);
  await openPaywall(page);
  await purchaseSubscription(page);
  for (const highlight of await createHighlights(ana, await createFinalGame(ana), 5)) {
    await ana.put(`/highlights/${highlight.id}/pin`);
  }
  await setBillingOutcome(page, 'expire');
  await restartApp(page);
  await openTab(page, 'Profile');
  await getUpgradeButton(page).waitFor();
  return page;
}

/** Leaves the paywall open after a purchase whose proof did not reach the server. */
async function createUnverifiedPurchase(page) {
  await openPaywall(page);
  await failRequests(page, PURCHASES_URL);
  await pressButton(page, SUBSCRIBE_LABEL);
  await getButton(page, 'Activate Pro').waitFor();
  await page.unroute(PURCHASES_URL);
}

test('after Pro expires, the Film Room opens the paywall and 3 pins show', async ({ openApp }) => {
  const page = await openLapsedProfile(openApp);
  await expect(getTiles(page)).toHaveCount(5);
  await expect(getPinnedTiles(page)).toHaveCount(3);

  await pressButton(page, 'Film Room');

  await expect(getVisibleText(page, 'The Film Room comes with Pro.')).toBeVisible();
});

test('a renewal brings the hidden pins back', async ({ openApp }) => {
  const page = await openLapsedProfile(openApp);
  await expect(getPinnedTiles(page)).toHaveCount(3);
  await getUpgradeButton(page).click();

  await purchaseSubscription(page);

  await expect(getPinnedTiles(page)).toHaveCount(5);
});

test("subscribing from the Film Room's paywall opens the Film Room", async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openTab(page, 'Profile');
  await pressButton(page, 'Film Room');

  await pressButton(page, SUBSCRIBE_LABEL);

  await expect(page.getByRole('heading', { name: 'No film yet' })).toBeVisible();
});

test('Restore activates a purchase that the server has not seen', async ({ openApp }) => {
  const ana = await createUser();
  const page = await openApp(ana);
  await createUnverifiedPurchase(page);

  await pressButton(page, 'Restore');

  await expect.poll(() => ana.get('/me')).toMatchObject({ isPro: true });
});

test('the next launch activates a purchase that the server has not seen', async ({ openApp }) => {
  const ana = await createUser();
  const page = await openApp(ana);
  await createUnverifiedPurchase(page);

  await restartApp(page);

  await expect.poll(() => ana.get('/me')).toMatchObject({ isPro: true });
});

test.describe('the Film Room', () => {
  /** It holds 3 basketball clips of a 2–0 game, and 1 soccer clip in which Cleo Diaz is tagged. */
  async function openFilmRoom(openApp) {
    const [ana, cleo] = await Promise.all([createProUser(), createUser('Cleo Diaz')]);
    await createHighlights(ana, await createFinalGame(ana), 3);
    const soccerGame = await createFinalGame(ana, {
      sport: 'soccer',
      teamB: [cleo],
      plays: [{ team: 'B', points: 1 }],
    });
    await createHighlight(ana, soccerGame, { taggedUsers: [cleo] });
    const page = await openApp(ana);
    await openTab(page, 'Profile');
    await pressButton(page, 'Film Room');
    return page;
  }

  test('filters by sport', async ({ openApp }) => {
    const page = await openFilmRoom(openApp);

    await page.getByRole('radio', { name: 'Soccer' }).click();

    await expect(getTiles(page)).toHaveCount(1);
  });

  test('filters by game', async ({ openApp }) => {
    const page = await openFilmRoom(openApp);
    await pressButton(page, 'Game, All games');

    await page.getByRole('button', { name: /^Basketball, .* 2–0/ }).click();

    await expect(getTiles(page)).toHaveCount(3);
  });

  test('filters by tagged player', async ({ openApp }) => {
    const page = await openFilmRoom(openApp);
    await pressButton(page, 'Player, Anyone');

    await pressButton(page, 'Cleo Diaz, 1 highlight');

    await expect(getTiles(page)).toHaveCount(1);
  });
});
