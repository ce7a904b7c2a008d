import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { createFinalGame, getGameLink } from './support/games';
import { getVisibleText, openTab, pressButton } from './support/phone';
import { createSquad } from './support/squads';

const ELEVEN_TO_TEN = [
  { team: 'A', points: 11 },
  { team: 'B', points: 10 },
];

async function openEditor(openApp, host) {
  const game = await createFinalGame(host, { plays: ELEVEN_TO_TEN });
  const page = await openApp(host, { link: getGameLink(game) });
  await pressButton(page, 'Edit game');
  return { page, fetchGame: () => host.get(`/games/${game.id}`) };
}

test('turns a win into a loss on Home when 11–10 is edited to 11–12', async ({ openApp }) => {
  const { page } = await openEditor(openApp, await createUser());

  await pressButton(page, 'Add a play');
  await pressButton(page, '+2 for Team B');
  await pressButton(page, 'Done');
  await getVisibleText(page, 'TEAM B WINS').waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /11 to 12, Loss$/ })).toBeVisible();
  await expect(getVisibleText(page, '0.0%')).toBeVisible();
});

test('adds a player who was found by handle', async ({ openApp }) => {
  const teammate = await createUser('Cal Reed');
  const { page, fetchGame } = await openEditor(openApp, await createUser());
  await openTab(page, 'Players');
  await pressButton(page, 'Add players');

  await page.getByRole('textbox').fill(teammate.handle);
  await pressButton(page, 'Add Cal Reed to Team A');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await fetchGame()).players.map(player => player.user?.displayName))
    .toContain('Cal Reed');
});

test('attaches a final game to a squad', async ({ openApp }) => {
  const host = await createUser();
  const squad = await createSquad(host, [], 'Night Owls');
  const { page, fetchGame } = await openEditor(openApp, host);
  await openTab(page, 'Details');

  await pressButton(page, /^Squad/);
  await pressButton(page, 'Night Owls');

  await expect.poll(async () => (await fetchGame()).squadId).toBe(squad.id);
});

test('deletes a game', async ({ openApp }) => {
  const host = await createUser();
  const { page } = await openEditor(openApp, host);
  await openTab(page, 'Details');

  await pressButton(page, 'Delete game');
  await pressButton(page, 'Delete for everyone');

  await expect(getVisibleText(page, 'Log your first game')).toBeVisible();
  await expect.poll(async () => (await host.get('/games')).items).toEqual([]);
});

test('shares a summary as a PNG image', async ({ openApp }) => {
  const host = await createUser();
  const game = await createFinalGame(host);
  const page = await openApp(host, { link: getGameLink(game) });
  await pressButton(page, 'Share game');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share image')]);

  expect(download.suggestedFilename()).toMatch(/\.png$/);
});
