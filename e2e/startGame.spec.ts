import { createUser } from './support/api';
import { addGuests, getDraftedPlayers, openDraft, startGame } from './support/draft';
import { expect, test } from './support/fixtures';
import { createFinalGame, expectLiveScore, waitForServerGame } from './support/games';
import { getButton, openTab, pressButton, setOnline } from './support/phone';
import { createRun, getRunLink, sendRsvp } from './support/runs';
import { createSquad } from './support/squads';

const SEARCH_LABEL = 'Search your roster or any @handle';
const DEFAULT_TARGET_SCORES = {
  Basketball: null,
  Soccer: null,
  Volleyball: 25,
  Pickleball: 11,
  Football: null,
  Ultimate: null,
};

for (const [sport, targetScore] of Object.entries(DEFAULT_TARGET_SCORES)) {
  test(`starts a game of ${sport} with its default target score`, async ({ openApp }) => {
    const host = await createUser();
    const page = await openApp(host);

    await startGame(page, { sport });

    await expectLiveScore(page, 0, 0);
    expect(await waitForServerGame(host, 'live')).toMatchObject({ sport: sport.toLowerCase(), targetScore });
  });
}

test('drafts a stranger who is found by handle', async ({ openApp }) => {
  const [host, stranger] = await Promise.all([createUser(), createUser('Omar Diaz')]);
  const page = await openApp(host);
  await openDraft(page);

  await page.getByLabel(SEARCH_LABEL).fill(`@${stranger.handle.toUpperCase()}`);
  await pressButton(page, 'Add Omar Diaz to Team B');
  await pressButton(page, 'Done');
  await pressButton(page, 'Next');
  await pressButton(page, 'Start');

  expect((await waitForServerGame(host, 'live')).players).toMatchObject([
    { team: 'A', user: { id: host.id } },
    { team: 'B', user: { id: stranger.id } },
  ]);
});

test('starts a game from a run with its sport, squad and Going list', async ({ openApp }) => {
  const [host, goingMember, absentMember] = await Promise.all(['Ana', 'Omar', 'Tess'].map(name => createUser(name)));
  const squad = await createSquad(host, [goingMember, absentMember]);
  const run = await createRun(host, squad, { sport: 'soccer', startOffsetHours: 0.2 });
  await sendRsvp(goingMember, run);
  const page = await openApp(host, { link: getRunLink(run) });

  await page.getByRole('button', { name: /^Start game/ }).click();
  await pressButton(page, 'Add all');
  await pressButton(page, 'Next');
  await pressButton(page, 'Start');

  expect(await waitForServerGame(host, 'live')).toMatchObject({
    sport: 'soccer',
    squadId: squad.id,
    runId: run.id,
    players: [{ user: { id: host.id } }, { user: { id: goingMember.id } }],
  });
});

test('logs a finished game offline with its score, date, squad and run', async ({ openApp }) => {
  const host = await createUser();
  const squad = await createSquad(host);
  const run = await createRun(host, squad, { startsAt: '2025-06-10T23:00:00.000Z' });
  const page = await openApp(host);
  await openDraft(page);
  await addGuests(page, ['Ben']);
  await setOnline(page, false);
  await pressButton(page, 'Next');

  await page.getByRole('tab', { name: 'Log a finished game' }).click();
  await page.getByLabel('Team A score').fill('17');
  await page.getByLabel('Team B score').fill('21');
  await page.getByRole('button', { name: /^Date, / }).click();
  await page.getByLabel('Date', { exact: true }).fill('2025-06-10');
  await page.getByRole('button', { name: /^Start time, / }).click();
  await page.getByLabel('Start time', { exact: true }).fill('19:30');
  await pressButton(page, 'Squad, No squad');
  await pressButton(page, 'Tuesday Hoops');
  await pressButton(page, 'Save game');
  await getButton(page, 'Run it back').waitFor();
  await setOnline(page, true);

  expect(await waitForServerGame(host)).toMatchObject({
    scoreA: 17,
    scoreB: 21,
    winner: 'B',
    startedAt: '2025-06-10T23:30:00.000Z',
    squadId: squad.id,
    runId: run.id,
  });
});

test('logs the game of an overdue run at the start time of that run', async ({ openApp }) => {
  const host = await createUser();
  const run = await createRun(host, await createSquad(host), { sport: 'soccer', startOffsetHours: -48 });
  const page = await openApp(host);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: /^Overdue/ }).click();
  await page.getByRole('button', { name: /^Link a game/ }).click();

  await pressButton(page, 'Log a game');
  await addGuests(page, ['Ben']);
  await pressButton(page, 'Next');
  await page.getByLabel('Team A score').fill('3');
  await page.getByLabel('Team B score').fill('0');
  await pressButton(page, 'Save game');

  expect(await waitForServerGame(host)).toMatchObject({ sport: 'soccer', runId: run.id, startedAt: run.startsAt });
});

test('repeats the last game from the sport picker', async ({ openApp }) => {
  const host = await createUser();
  const { players } = await createFinalGame(host, { targetScore: 21 });
  const page = await openApp(host);

  await pressButton(page, 'Start Game');
  await pressButton(page, 'Run it back, Basketball · same teams as last game');

  expect(await waitForServerGame(host, 'live')).toMatchObject({
    targetScore: 21,
    players: [{ user: { id: host.id } }, { guestId: players[1].guestId }],
  });
});

test('shows the search and its result above the keyboard of a small phone, with 11 a side', async ({ openApp }) => {
  const keyboardHeight = 260;
  const page = await openApp(await createUser());
  await openDraft(page, 'Soccer');
  await addGuests(
    page,
    Array.from({ length: 21 }, (_, index) => `Player ${index + 1}`),
  );
  await expect(getDraftedPlayers(page, 'Team B')).toHaveCount(11);

  await page.getByLabel(SEARCH_LABEL).fill('Zed');
  await page.setViewportSize({ width: 320, height: 568 - keyboardHeight });

  await expect(page.getByLabel(SEARCH_LABEL)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Add new guest Zed to Team B')).toBeInViewport({ ratio: 1 });
});
