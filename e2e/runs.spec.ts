import { readFile } from 'node:fs/promises';
import { createUser } from './support/api';
import { draftPlayer } from './support/draft';
import { expect, test } from './support/fixtures';
import { createFinalGame, waitForServerGame } from './support/games';
import { pressNotification, waitUntilConnected } from './support/notifications';
import { getButton, getVisibleText, openTab, pressButton } from './support/phone';
import { createRun, getRunCards, getRunLink, selectOption, selectRunAction, sendRsvp } from './support/runs';
import { createSquad, createSquadWithMember } from './support/squads';

async function openNewRun(page) {
  await openTab(page, 'Schedule');
  await pressButton(page, 'New Run');
  await page.getByRole('textbox', { name: 'Location' }).fill('The Cage');
}

async function openOverdueList(openApp) {
  const host = await createUser();
  const run = await createRun(host, await createSquad(host), { startOffsetHours: -4 });
  const page = await openApp(host);
  await openTab(page, 'Schedule');
  await selectOption(page, 'Overdue');
  await expect(getRunCards(page)).toHaveCount(1);
  return { page, host, fetchRun: () => host.get(`/runs/${run.id}`) };
}

async function receiveSharedFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'latin1');
}

test('a member opens a new run from its notification, and the host sees their answer', async ({ openApp }) => {
  const { admin: host, member } = await createSquadWithMember();
  const hostPage = await openApp(host);
  const memberPage = await openApp(member);
  await waitUntilConnected(memberPage);

  await openNewRun(hostPage);
  await pressButton(hostPage, 'Schedule run');
  await pressNotification(memberPage, 'New run in Tuesday Hoops');
  await selectOption(memberPage, 'Going');

  await expect(getButton(hostPage, 'Ben Cole')).toBeVisible();
  await expect(hostPage.getByRole('tab', { name: 'Going 2' })).toBeVisible();
});

test('a new run appears in the Schedule of a member who denied notifications', async ({ openApp }) => {
  const { admin: host, member, squad } = await createSquadWithMember();
  const page = await openApp(member);
  await openTab(page, 'Schedule');
  await page.evaluate(() => window.previewControls.setPermission('notifications', false));
  await waitUntilConnected(page);

  await createRun(host, squad);

  await expect(getRunCards(page)).toHaveCount(1);
});

test('a run answered Going becomes the next run on Home', async ({ openApp }) => {
  const { admin: host, member, squad } = await createSquadWithMember();
  const page = await openApp(member, { link: getRunLink(await createRun(host, squad)) });

  await selectOption(page, 'Going');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Next run, Tuesday Hoops, .+, 2 going, Going$/ })).toBeVisible();
});

test(`"Didn't happen" takes a run off the Overdue list, whose filter stays selected`, async ({ openApp }) => {
  const { page, fetchRun } = await openOverdueList(openApp);

  await pressButton(page, "Didn't happen");

  await expect(getRunCards(page)).toHaveCount(0);
  await expect(page.getByRole('radio', { name: 'Overdue' })).toBeChecked();
  expect((await fetchRun()).status).toBe('didnt_happen');
});

test('marking an overdue run as played clears it', async ({ openApp }) => {
  const { page, fetchRun } = await openOverdueList(openApp);

  await pressButton(page, 'Mark as played');

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  expect((await fetchRun()).status).toBe('played');
});

test('linking a game clears an overdue run', async ({ openApp }) => {
  const { page, host, fetchRun } = await openOverdueList(openApp);
  const game = await createFinalGame(host);

  await pressButton(page, 'Link a game');
  await pressButton(page, 'Link Basketball 2–0');

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  expect(await fetchRun()).toMatchObject({ status: 'played', gameId: game.id });
});

test('a waitlisted player moves up when the host gives up their spot', async ({ openApp }) => {
  const [host, member, waitlistedMember] = await Promise.all(
    ['Ana Bell', 'Ben Cole', 'Cy Diaz'].map(name => createUser(name)),
  );
  const run = await createRun(host, await createSquad(host, [member, waitlistedMember]), { capacity: 2 });
  await sendRsvp(member, run);
  const hostPage = await openApp(host, { link: getRunLink(run) });
  const waitlistedPage = await openApp(waitlistedMember, { link: getRunLink(run) });
  await selectOption(waitlistedPage, 'Going');
  await expect(getButton(hostPage, 'Cy Diaz, Waitlist #1')).toBeVisible();

  await selectOption(hostPage, 'Out');
  await pressButton(hostPage, 'Give up spot');

  await expect(getButton(waitlistedPage, 'Cy Diaz')).toBeVisible();
});

test("a weekly run is saved at the picked time in the phone's time zone, with its pin", async ({ openApp }) => {
  const { admin: host } = await createSquadWithMember();
  const page = await openApp(host);
  await openNewRun(page);
  await page.getByRole('button', { name: /^Date, / }).click();
  await page.getByLabel('Date', { exact: true }).fill('2037-03-03');
  await page.getByRole('button', { name: /^Time, / }).click();
  await page.getByLabel('Time', { exact: true }).fill('19:00');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByRole('textbox', { name: 'Map pin' }).fill(`40°48'03.6"N 73°58'19.2"W`);

  await pressButton(page, 'Schedule run');

  await expect(getVisibleText(page, '40.8010, −73.9720')).toBeVisible();
  expect((await host.get('/runs')).items).toMatchObject([
    { startsAt: '2037-03-04T00:00:00.000Z', repeatsWeekly: true },
  ]);
});

test("an edit of a weekly run shows on a member's open screen", async ({ openApp }) => {
  const { admin: host, member, squad } = await createSquadWithMember();
  const link = getRunLink(await createRun(host, squad, { repeatsWeekly: true }));
  const memberPage = await openApp(member, { link });
  const hostPage = await openApp(host, { link });
  await selectRunAction(hostPage, 'Edit run');
  await hostPage.getByRole('textbox', { name: 'Location' }).fill('The Cage');

  await pressButton(hostPage, 'Save');
  await hostPage.getByRole('button', { name: 'This and later runs' }).click();

  await expect(getVisibleText(memberPage, 'The Cage')).toBeVisible();
});

for (const [scopeLabel, repeatsWeekly] of [
  ['This run only', true],
  ['This and later runs', false],
]) {
  test(`cancelling a weekly run with "${scopeLabel}" leaves repeatsWeekly ${repeatsWeekly}`, async ({ openApp }) => {
    const { admin: host, squad } = await createSquadWithMember();
    const run = await createRun(host, squad, { repeatsWeekly: true });
    const page = await openApp(host, { link: getRunLink(run) });
    await selectRunAction(page, 'Cancel run');

    await selectOption(page, scopeLabel);
    await pressButton(page.getByRole('dialog', { name: 'Cancel this run?' }), 'Cancel run');

    await expect(getVisibleText(page, 'This run was cancelled.')).toBeVisible();
    expect(await host.get(`/runs/${run.id}`)).toMatchObject({ status: 'cancelled', repeatsWeekly });
  });
}

test('a member who is not the host starts a game from a run', async ({ openApp }) => {
  const { admin: host, member, squad } = await createSquadWithMember();
  const run = await createRun(host, squad, { sport: 'soccer', startOffsetHours: -1 });
  const page = await openApp(member, { link: getRunLink(run) });

  await pressButton(page, 'Start game from run');
  await draftPlayer(page, 'Ana Bell', 'Team B');
  await pressButton(page, 'Next');
  await pressButton(page, 'Start');

  expect(await waitForServerGame(member, 'live')).toMatchObject({ sport: 'soccer', squadId: squad.id, runId: run.id });
});

test('the Schedule loads its second page', async ({ openApp }) => {
  const host = await createUser();
  const squad = await createSquad(host);
  await Promise.all(Array.from({ length: 50 }, () => createRun(host, squad)));
  await createRun(host, squad, { startOffsetHours: 500, locationText: 'The last court' });
  const page = await openApp(host);
  await openTab(page, 'Schedule');
  await getRunCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getVisibleText(page, 'The last court')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('Add to calendar shares an event at the location of the run', async ({ openApp }) => {
  const { admin: host, squad } = await createSquadWithMember();
  const page = await openApp(host, { link: getRunLink(await createRun(host, squad)) });

  expect(await receiveSharedFile(page, 'Add to calendar')).toContain('LOCATION:Riverside Park\\, Court 2');
});

test('the recap of a run is shared as an image', async ({ openApp }) => {
  const { admin: host, member, squad } = await createSquadWithMember();
  const run = await createRun(host, squad, { startOffsetHours: -1 });
  await createFinalGame(host, { teamB: [member], squadId: squad.id, runId: run.id });
  const page = await openApp(member, { link: getRunLink(run) });
  await pressButton(page, 'See recap');
  await expect(getButton(page, 'Ana Bell, 2 pts')).toBeVisible();

  await pressButton(page, 'Share recap');

  expect(await receiveSharedFile(page, 'Share image')).toMatch(/^\x89PNG/);
});
