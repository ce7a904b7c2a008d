import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { createFinalGame, getGameLink } from './support/games';
import { createHighlight } from './support/highlights';
import { getButton, getVisibleText, openTab, pressButton } from './support/phone';

/** Cleo plays and records in Ana's game, and deletes her account. Returns Ana's summary of that game. */
async function openSummaryAfterDeletion(openApp) {
  const [ana, cleo] = await Promise.all([createUser(), createUser('Cleo Diaz')]);
  const game = await createFinalGame(ana, { teamA: [cleo, ana] });
  await createHighlight(cleo, game, { taggedUsers: [ana] });

  const cleoPage = await openApp(cleo);
  await openTab(cleoPage, 'Profile');
  await pressButton(cleoPage, 'Settings');
  await pressButton(cleoPage, 'Delete account');
  await pressButton(cleoPage, 'Delete my account');
  await getButton(cleoPage, 'Email me a code').waitFor();

  return openApp(ana, { link: getGameLink(game) });
}

test("a teammate's summary shows a deleted account as Former player", async ({ openApp }) => {
  const page = await openSummaryAfterDeletion(openApp);

  await expect(getVisibleText(page, 'Former player')).toBeVisible();
  await expect(page.getByText('Cleo')).toHaveCount(0);
});

test("a teammate's summary no longer has the highlights of a deleted account", async ({ openApp }) => {
  const page = await openSummaryAfterDeletion(openApp);

  await openTab(page, 'Highlights');

  await expect(getVisibleText(page, 'No highlights from this game')).toBeVisible();
});
