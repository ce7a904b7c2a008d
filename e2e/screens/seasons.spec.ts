import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { createFinalGame, createLiveGame } from '../support/games';
import { LONG_NAME } from '../support/people';
import {
  failRequests,
  getVisibleText,
  openLink,
  openTab,
  pressButton,
  setOnline,
  stallRequests,
} from '../support/phone';
import { createSeason } from '../support/seasons';
import { createSquad, createSquadWithMember, findSquad, getSquadLink, LONG_SQUAD_NAME } from '../support/squads';

test('active and past seasons', async ({ openApp }) => {
  const maya = await signIn('maya@example.com');
  const page = await openApp(maya, { link: getSquadLink(await findSquad(maya), 'seasons') });
  await getVisibleText(page, 'Standings').waitFor();
  await checkScreen(page, 'seasons');

  await pressButton(page, 'End Season & Crown Champion');
  await getVisibleText(page, 'Pick the champion').waitFor();
  await checkScreen(page, 'season-end');

  await pressButton(page, 'Close');
  await page.getByRole('button', { name: ', Champion: ' }).click();
  await getVisibleText(page, 'Final standings').waitFor();
  await checkScreen(page, 'season-detail');

  await pressButton(page, 'Share champion');
  await checkScreen(page, 'season-share');
});

test('season without games', async ({ openApp }) => {
  const { admin, squad } = await createSquadWithMember();
  const page = await openApp(admin, { link: getSquadLink(squad, 'seasons') });
  await page.getByRole('heading', { name: 'No season under way' }).waitFor();
  await checkScreen(page, 'seasons-empty');

  await pressButton(page, 'Start Season');
  await checkScreen(page, 'season-start');

  await page.getByLabel('Season name').clear();
  await page.getByRole('button', { name: 'Last day' }).click();
  await page.getByLabel('Last day', { exact: true }).fill('2020-01-01');
  await page.getByRole('button', { name: 'Last day' }).click();
  await pressButton(page, 'Start Season');
  await checkScreen(page, 'season-start-invalid');

  await page.getByLabel('Season name').fill('Summer League');
  await page.getByRole('radio', { name: '8 weeks' }).click();
  await page.getByRole('radio', { name: 'Basketball' }).click();
  await pressButton(page, 'Start Season');
  await getVisibleText(page, 'No games yet').waitFor();
  await checkScreen(page, 'seasons-no-games');

  await pressButton(page, 'Edit season');
  await page.getByLabel('Season name').fill('Summer Cup');
  await checkScreen(page, 'season-edit');

  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Summer Cup' }).waitFor();
  await getVisibleText(page, 'Season saved.').waitFor({ state: 'detached' });
  await pressButton(page, 'End Season & Crown Champion');
  await getVisibleText(page, 'Nobody to crown').waitFor();
  await checkScreen(page, 'season-end-no-games');

  await pressButton(page, 'End without a champion');
  await pressButton(page, 'End Season');
  await getVisibleText(page, 'Final standings').waitFor();
  await checkScreen(page, 'season-detail-no-champion');

  await pressButton(page, 'Back');
  await checkScreen(page, 'seasons-only-past');

  const nextSeason = await createSeason(admin, squad);
  await pressButton(page, 'Edit season');
  await admin.post(`/seasons/${nextSeason.id}/end`, { championUserId: null });
  await getVisibleText(page, 'This season has ended').waitFor();
  await checkScreen(page, 'season-edit-ended');

  await admin.delete(`/squads/${squad.id}`);
  await getVisibleText(page, "This season isn't available").waitFor();
  await checkScreen(page, 'season-edit-gone');
});

test('overdue season with a tie and long names', async ({ openApp }) => {
  const [admin, member] = await Promise.all([createUser(LONG_NAME), createUser('Zoe Park')]);
  const squad = await createSquad(admin, [member], LONG_SQUAD_NAME);
  await createSeason(admin, squad, { name: 'The Great Midwinter Invitational Classic', endOffset: -3 });
  const gameFields = { squadId: squad.id, startedAt: subDays(new Date(), 7).toISOString() };
  await createFinalGame(admin, { ...gameFields, teamA: [admin, member] });
  await createLiveGame(member, gameFields);

  const memberPage = await openApp(member, { link: getSquadLink(squad, 'seasons') });
  await getVisibleText(memberPage, 'Waiting for a champion').waitFor();
  await checkScreen(memberPage, 'seasons-overdue-member');

  const page = await openApp(admin, { link: getSquadLink(squad, 'seasons') });
  await getVisibleText(page, 'Time to crown a champion').waitFor();
  await checkScreen(page, 'seasons-overdue');

  await pressButton(page, 'End Season & Crown Champion');
  await getVisibleText(page, 'Pick the champion').waitFor();
  await checkScreen(page, 'season-end-tie');

  await pressButton(page, `Crown ${LONG_NAME}`);
  await checkScreen(page, 'season-end-confirmation');

  await pressButton(page, 'End Season');
  await getVisibleText(page, 'Final standings').waitFor();
  await checkScreen(page, 'season-detail-long-names');

  await pressButton(page, 'Back');
  await checkScreen(page, 'seasons-past-champion');
});

test('season states', async ({ openApp }) => {
  const { admin, member, squad } = await createSquadWithMember();
  const season = await createSeason(admin, squad);
  const page = await openApp(member, { link: getSquadLink(squad, 'members') });
  await getVisibleText(page, 'Ben Cole').waitFor();
  await stallRequests(page, /\/active-season$/);
  await setOnline(page, false);
  await openTab(page, 'Seasons');
  await checkScreen(page, 'seasons-offline');

  await setOnline(page, true);
  await checkScreen(page, 'seasons-loading');

  await failRequests(page, `**/seasons/${season.id}`);
  await openLink(page, `runback://seasons/${season.id}`);
  await getVisibleText(page, "This didn't load").waitFor();
  await checkScreen(page, 'season-detail-error');

  await openLink(page, `runback://seasons/${randomUUID()}`);
  await getVisibleText(page, "This season isn't available").waitFor();
  await checkScreen(page, 'season-detail-gone');

  await stallRequests(page, '**/seasons/*');
  await openLink(page, `runback://seasons/${randomUUID()}`);
  await checkScreen(page, 'season-detail-loading');
});
