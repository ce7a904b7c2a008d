import { randomUUID } from 'node:crypto';
import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { createFinalGame, createLiveGame } from '../support/games';
import {
  failRequests,
  getButton,
  getVisibleText,
  openLink,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  stallRequests,
} from '../support/phone';
import { createRun, getRunCards, getRunLink, selectOption, selectRunAction, sendRsvp } from '../support/runs';
import { signInWithCode } from '../support/signIn';
import { createSquad, findSquad, getSquadLink } from '../support/squads';

const RUN_URL_PATTERN = /\/runs\/[0-9a-f-]+$/;

async function checkScreenWithText(page, text, screenName) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await checkScreen(page, screenName);
}

async function openHostedRun(openApp, fields = {}) {
  const host = await createUser();
  const squad = await createSquad(host);
  const run = await createRun(host, squad, fields);
  return { host, squad, run, page: await openApp(host, { link: getRunLink(run) }) };
}

test('schedule', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Schedule');
  await checkScreenWithText(page, 'Pier 40, north field', 'schedule');

  await selectOption(page, 'Overdue');
  await checkScreenWithText(page, 'Mark as played', 'schedule-overdue');

  await getRunCards(page).click();
  await checkScreenWithText(page, 'Did this run happen?', 'run-overdue');

  await pressButton(page, 'Link a game');
  await checkScreenWithText(page, /^Link$/, 'run-link-game');
});

test('schedule without a squad', async ({ openApp }) => {
  const page = await openApp(await signIn('rookie@example.com'));
  await openTab(page, 'Schedule');
  await checkScreenWithText(page, 'Runs start with a squad', 'schedule-no-squad');
});

test('schedule offline', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Schedule');
  await getRunCards(page).first().waitFor();
  await setOnline(page, false);
  await checkScreen(page, 'schedule-offline');

  await getVisibleText(page, 'Pier 40, north field').click();
  await checkScreenWithText(page, 'Directions', 'run-offline');
});

test('squad runs and recap', async ({ openApp }) => {
  const maya = await signIn('maya@example.com');
  const page = await openApp(maya, { link: getSquadLink(await findSquad(maya), 'runs') });
  await checkScreenWithText(page, '8 of 10', 'squad-runs');

  await selectOption(page, 'Past');
  await checkScreenWithText(page, 'Played', 'squad-runs-past');

  await getVisibleText(page, 'Played').click();
  await checkScreenWithText(page, 'See recap', 'run-played');

  await pressButton(page, 'See recap');
  await checkScreenWithText(page, 'Top scorer', 'run-recap');

  await pressButton(page, 'Share recap');
  await checkScreenWithText(page, 'Share image', 'run-recap-share');
});

test('run list states', async ({ openApp }) => {
  const host = await createUser();
  const squad = await createSquad(host);
  const page = await openApp(host);
  await openTab(page, 'Schedule');
  await checkScreenWithText(page, 'No runs coming up', 'schedule-empty');

  await stallRequests(page, /\/runs\?filter=upcoming/);
  await openLink(page, getSquadLink(squad, 'runs'));
  await checkScreenWithText(page, 'Past', 'squad-runs-loading');

  await failRequests(page, /\/runs\?filter=past/);
  await selectOption(page, 'Past');
  await checkScreenWithText(page, "This didn't load", 'squad-runs-error');
});

test('run detail', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Schedule');
  await getVisibleText(page, '8 of 10').click();
  await page.getByRole('tab', { name: 'Going 8' }).waitFor();
  await checkScreen(page, 'run');

  await pressButton(page, 'Back');
  await getVisibleText(page, 'Carl Schurz courts').click();
  await checkScreenWithText(page, 'on the waitlist', 'run-waitlisted');

  await stallRequests(page, /\/rsvp$/);
  await openTab(page, 'Out');
  await selectOption(page, 'Maybe');
  await checkScreenWithText(page, 'Nobody is out.', 'run-rsvp-pending');
});

test('run detail states', async ({ openApp }) => {
  const page = await openApp(await createUser(), { link: getRunLink({ id: randomUUID() }) });
  await checkScreenWithText(page, 'This run is gone', 'run-gone');

  await failRequests(page, RUN_URL_PATTERN);
  await openLink(page, getRunLink({ id: randomUUID() }));
  await checkScreenWithText(page, "This didn't load", 'run-error');

  await stallRequests(page, RUN_URL_PATTERN);
  await openLink(page, getRunLink({ id: randomUUID() }));
  await page.getByRole('progressbar').waitFor();
  await checkScreen(page, 'run-loading');
});

test('run with long text and a waitlist', async ({ openApp }) => {
  const host = await createUser('Maximiliana Featherstonehaugh-Cholmondel');
  const member = await createUser('Bartholomew Wolfeschlegelsteinhausenberg');
  const squad = await createSquad(host, [member], 'Wednesday Night Over-Forties Hoops Club!');
  const run = await createRun(host, squad, {
    sport: 'volleyball',
    locationText: 'Forest Park Community Recreation Center, north gym, through the side door by the loading dock',
    note: 'Doors lock at ten past, so call the front desk if you are late. Five dollars each for the court.',
    lat: 38.6365,
    lng: -90.2876,
    capacity: 51,
    guestCount: 50,
  });
  await sendRsvp(member, run);
  const page = await openApp(host);
  await checkScreenWithText(page, 'Next run', 'home-next-run-long');

  await openTab(page, 'Schedule');
  await checkScreenWithText(page, 'Full', 'schedule-long');

  await getRunCards(page).click();
  await page.getByRole('tab', { name: 'Going 51' }).waitFor();
  await checkScreen(page, 'run-long');

  await selectOption(page, 'Out');
  await checkScreenWithText(page, 'Give up your spot?', 'run-give-up-spot');
});

test('run under way', async ({ openApp }) => {
  const { page, host, squad, run } = await openHostedRun(openApp, { startOffsetHours: -1, lat: 39.747, lng: -104.95 });
  await selectRunAction(page, 'Link a game');
  await checkScreenWithText(page, 'No games to link', 'run-link-game-empty');

  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await createLiveGame(host, { squadId: squad.id, runId: run.id });
  await checkScreenWithText(page, '1 game', 'run-started');

  const game = await createFinalGame(host, { squadId: squad.id, runId: run.id });
  await pressButton(page, 'See recap');
  await host.delete(`/games/${game.id}`);
  await checkScreenWithText(page, 'No games yet', 'run-recap-empty');
});

test('weekly run', async ({ openApp }) => {
  const { page } = await openHostedRun(openApp, { sport: 'soccer', repeatsWeekly: true, lat: 48.86, lng: 2.35 });
  await pressButton(page, 'More options');
  await checkScreenWithText(page, 'Share run', 'run-menu');

  await pressButton(page, 'Edit run');
  await checkScreenWithText(page, 'Repeat weekly', 'run-editor-edit');

  await pressButton(page, 'Increase Guests');
  await pressButton(page, 'Save');
  await checkScreenWithText(page, 'Change which runs?', 'run-editor-scope');

  await page.getByRole('button', { name: 'This run only' }).click();
  await selectRunAction(page, 'Cancel run');
  await checkScreenWithText(page, 'Cancel this run?', 'run-cancel');

  await pressButton(page, 'Cancel run');
  await checkScreenWithText(page, 'This run was cancelled.', 'run-cancelled');
});

test('run that is cancelled during an edit', async ({ openApp }) => {
  const { page, host, run } = await openHostedRun(openApp);
  await selectRunAction(page, 'Edit run');
  await host.post(`/runs/${run.id}/cancel`, {});
  await checkScreenWithText(page, "This run can't be edited", 'run-editor-locked');

  await restartApp(page);
  await checkScreenWithText(page, 'Cancelled: ', 'home-run-cancelled');
});

test('run editor while the squads load', async ({ openApp }) => {
  const page = await openApp();
  await stallRequests(page, /\/squads$/);
  await signInWithCode(page, (await createUser()).email);
  await openTab(page, 'Schedule');
  await pressButton(page, 'New Run');
  await page.getByRole('progressbar').waitFor();
  await checkScreen(page, 'run-editor-loading');
});

test('new run', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await openTab(page, 'Schedule');
  await pressButton(page, 'New Run');
  await checkScreenWithText(page, 'Filled in from', 'run-editor');

  await page.getByRole('textbox', { name: 'Location' }).fill('The Cage');
  await pressButton(page, 'Schedule run');
  await checkScreenWithText(page, 'Keep or remove the pin', 'run-editor-pin');

  await pressButton(page, 'Keep pin');
  await pressButton(page, 'Increase Guests');
  await checkScreen(page, 'run-editor-details');

  await setOnline(page, false);
  await page.getByRole('textbox', { name: 'Location' }).fill('');
  await page.getByRole('textbox', { name: 'Map pin' }).fill('https://maps.app.goo.gl/Xk3v9QmT2bLw8ZpA7');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('1');
  await pressButton(page, 'Schedule run');
  await checkScreenWithText(page, 'That short link', 'run-editor-invalid');
});
