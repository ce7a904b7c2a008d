import { randomUUID } from 'node:crypto';
import { createUser, generateHandle, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { createFinalGame } from '../support/games';
import { findUser, getProfileLink, LONG_NAME, sendFriendRequest } from '../support/people';
import {
  failRequests,
  getButton,
  getVisibleText,
  openLink,
  openTab,
  pressButton,
  setOnline,
  stallRequests,
} from '../support/phone';
import { createSeason } from '../support/seasons';
import { createSquad } from '../support/squads';

function scrollToSection(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate(heading => heading.parentElement.scrollIntoView());
}

test('own profile', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Profile');
  await getVisibleText(page, 'Personal bests').waitFor();
  await checkScreen(page, 'profile');

  await scrollToSection(page, 'Trends');
  await checkScreen(page, 'profile-trends');

  await scrollToSection(page, 'Your people');
  await checkScreen(page, 'profile-people');

  await pressButton(page, 'All averages');
  await checkScreen(page, 'profile-averages');
});

test('own profile with a guest offer, offline', async ({ openApp }) => {
  const page = await openApp(await signIn('sam@example.com'));
  await openTab(page, 'Profile');
  await getButton(page, /^Did you play as/).waitFor();
  await getVisibleText(page, 'Personal bests').waitFor();
  await setOnline(page, false);
  await checkScreen(page, 'profile-offline');
});

test('own profile without games', async ({ openApp }) => {
  const page = await openApp(await signIn('rookie@example.com'));
  await openTab(page, 'Profile');
  await getVisibleText(page, 'Your career starts here').waitFor();
  await checkScreen(page, 'profile-empty');
});

test("a friend's profile", async ({ openApp }) => {
  const maya = await signIn('maya@example.com');
  const page = await openApp(maya, { link: getProfileLink(await findUser(maya, 'devp')) });
  await getVisibleText(page, 'Personal bests').waitFor();
  await checkScreen(page, 'player-profile');

  await pressButton(page, 'More options');
  await checkScreen(page, 'player-profile-menu');

  await pressButton(page, 'Remove friend');
  await checkScreen(page, 'player-profile-remove-friend');
});

test("a stranger's profile with a long name and big numbers", async ({ openApp }) => {
  const [ana, stranger] = await Promise.all([createUser(), createUser(LONG_NAME, `${generateHandle()}_wwwwww`)]);
  await sendFriendRequest(stranger, ana);
  const page = await openApp(ana);
  const split = {
    sport: 'football',
    gameCount: 2148,
    winCount: 1024,
    lossCount: 1012,
    tieCount: 112,
    winPercentage: 50.3,
    recentOutcomes: ['win', 'tie', 'loss', 'win', 'win'],
    averagedGameCount: 1980,
    pointsPerGame: 112.5,
    statsPerGame: { touchdown: 18.2, reception: 24.9, interception: 10.1 },
  };
  await page.route(`**/users/${stranger.id}/career`, route =>
    route.fulfill({ json: { overall: split, splits: [split] } }),
  );
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await openLink(page, getProfileLink(stranger));
  await getButton(page, 'Decline').waitFor();
  await checkScreen(page, 'player-profile-request-received');

  await pressButton(page, 'Decline');
  await getButton(page, 'Add friend').waitFor();
  await checkScreen(page, 'player-profile-stranger');

  await pressButton(page, 'Add friend');
  await getButton(page, 'Cancel request').waitFor();
  await checkScreen(page, 'player-profile-request-sent');
});

test("a champion's profile", async ({ openApp }) => {
  const ana = await createUser();
  const squad = await createSquad(ana);
  const season = await createSeason(ana, squad);
  await createFinalGame(ana, { squadId: squad.id });
  await ana.post(`/seasons/${season.id}/end`, { championUserId: ana.id });
  const page = await openApp(ana, { link: getProfileLink(ana) });
  await getVisibleText(page, 'Personal bests').waitFor();
  await scrollToSection(page, 'Titles');
  await checkScreen(page, 'profile-titles');
});

test('block and report', async ({ openApp }) => {
  const [ana, sam] = await Promise.all([createUser(), createUser('Sam Okafor')]);
  const page = await openApp(ana, { link: getProfileLink(sam) });
  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await checkScreen(page, 'block');

  await pressButton(page.getByRole('dialog', { name: 'Block Sam Okafor?' }), 'Block');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await checkScreen(page, 'player-profile-blocked');

  await pressButton(page, 'More options');
  await pressButton(page, 'Report');
  await pressButton(page, 'Send report');
  await checkScreen(page, 'report-invalid');

  await page.getByRole('radio', { name: 'Harassment' }).click();
  await stallRequests(page, '**/reports');
  await pressButton(page, 'Send report');
  await checkScreen(page, 'report-pending');
});

test('a profile that cannot be shown', async ({ openApp }) => {
  const page = await openApp(await createUser(), { link: getProfileLink({ id: randomUUID() }) });
  await getVisibleText(page, 'This profile is gone').waitFor();
  await checkScreen(page, 'player-profile-gone');

  await failRequests(page, /\/users\/[0-9a-f-]{36}/);
  await openLink(page, getProfileLink({ id: randomUUID() }));
  await getButton(page, 'Retry').waitFor();
  await checkScreen(page, 'player-profile-error');

  await stallRequests(page, /\/users\/[0-9a-f-]{36}/);
  await openLink(page, getProfileLink({ id: randomUUID() }));
  await getVisibleText(page, 'Career').waitFor();
  await checkScreen(page, 'player-profile-loading');

  await setOnline(page, false);
  await openLink(page, getProfileLink({ id: randomUUID() }));
  await page.getByRole('heading', { name: "You're offline" }).waitFor();
  await checkScreen(page, 'player-profile-offline');
});
