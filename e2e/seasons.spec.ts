import { expect, test } from './support/fixtures';
import { createFinalGame } from './support/games';
import { getButton, getVisibleText, pressButton } from './support/phone';
import { createSeason } from './support/seasons';
import { createSquadWithMember, getSquadLink } from './support/squads';

function playSquadGame(squad, winner, loser) {
  return createFinalGame(winner, { squadId: squad.id, teamB: [loser] });
}

async function pickDate(page, label, calendarDate) {
  await page.getByRole('button', { name: label }).click();
  await page.getByLabel(label, { exact: true }).fill(calendarDate);
}

test('the standings of a new season list the results of two squad games', async ({ openApp }) => {
  const { admin, member, squad } = await createSquadWithMember();
  const page = await openApp(admin, { link: getSquadLink(squad, 'seasons') });
  await pressButton(page, 'Start Season');
  await page.getByLabel('Season name').fill('Winter League');
  await pressButton(page, 'Start Season');
  await getVisibleText(page, 'No games yet').waitFor();

  await playSquadGame(squad, member, admin);
  await playSquadGame(squad, member, admin);

  await expect(page.getByRole('button', { name: /Ben Cole|Ana Bell/ })).toHaveText(
    [/^1\s+BC\s+Ben Cole\s+2\s+0\s+100\.0\s+2$/, /^2\s+AB\s+Ana Bell\s+0\s+2\s+0\.0\s+2$/],
    { useInnerText: true },
  );
});

test('ending a season saves the leader as champion and lists it under past seasons', async ({ openApp }) => {
  const { admin, member, squad } = await createSquadWithMember();
  const season = await createSeason(admin, squad);
  await playSquadGame(squad, member, admin);
  await playSquadGame(squad, member, admin);
  const page = await openApp(admin, { link: getSquadLink(squad, 'seasons') });

  await pressButton(page, 'End Season & Crown Champion');
  await pressButton(page, 'Crown Ben Cole');
  await pressButton(page, 'End Season');
  await getVisibleText(page, 'Final standings').waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Winter League, Champion: Ben Cole')).toBeVisible();
  expect((await admin.get(`/seasons/${season.id}`)).championUserId).toBe(member.id);
});

test('a non-admin has no Start Season button', async ({ openApp }) => {
  const { member, squad } = await createSquadWithMember();

  const page = await openApp(member, { link: getSquadLink(squad, 'seasons') });

  await expect(getVisibleText(page, 'No season under way')).toBeVisible();
  await expect(getButton(page, 'Start Season')).toHaveCount(0);
});

test('a non-admin has no End Season button', async ({ openApp }) => {
  const { admin, member, squad } = await createSquadWithMember();
  await createSeason(admin, squad);

  const page = await openApp(member, { link: getSquadLink(squad, 'seasons') });

  await expect(getVisibleText(page, 'Winter League')).toBeVisible();
  await expect(getButton(page, 'End Season & Crown Champion')).toHaveCount(0);
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a season keeps the dates that the admin picked', async ({ openApp }) => {
      const { admin, squad } = await createSquadWithMember();
      const page = await openApp(admin, { link: getSquadLink(squad, 'seasons') });
      await pressButton(page, 'Start Season');
      await page.getByLabel('Season name').fill('June League');
      await pickDate(page, 'First day', '2020-06-01');
      await pickDate(page, 'Last day', '2020-06-30');

      await pressButton(page, 'Start Season');

      await expect(getVisibleText(page, 'Jun 1 – Jun 30, 2020 · 0 games')).toBeVisible();
      const { season } = await admin.get(`/squads/${squad.id}/active-season`);
      expect(season).toMatchObject({ startsOn: '2020-06-01', endsOn: '2020-06-30' });
    });
  });
}
