import { readFile } from 'node:fs/promises';
import { createUser, generateHandle, signIn } from './support/api';
import { startGame } from './support/draft';
import { expect, test } from './support/fixtures';
import { createFinalGame, endGame } from './support/games';
import { getProfileLink, getStat } from './support/people';
import { getVisibleText, openTab, pressButton, setOnline } from './support/phone';
import { completeProfileSetup, signInWithCode } from './support/signIn';

const AVATAR_PATH = 'android/app/src/main/res/mipmap-xhdpi/ic_launcher.png';

test('a new user signs in to an empty Home and a profile with 0 games', async ({ openApp }) => {
  const handle = generateHandle();
  const page = await openApp();

  await signInWithCode(page, `${handle}@example.com`);
  await completeProfileSetup(page, { displayName: 'Ana Bell', handle });

  await expect(getVisibleText(page, 'Log your first game')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(getStat(page, 0, 'Games')).toBeVisible();
});

test('an avatar picked during setup appears on the profile', async ({ openApp }) => {
  const handle = generateHandle();
  const user = await signIn(`${handle}@example.com`);
  const page = await openApp(user);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Add photo')]);
  await fileChooser.setFiles(AVATAR_PATH);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();

  await completeProfileSetup(page, { displayName: 'Ana Bell', handle });

  await openTab(page, 'Profile');
  const { avatarUrl } = await user.get('/me');
  await expect(page.locator(`img[src="${avatarUrl}"]`)).not.toHaveJSProperty('naturalWidth', 0);
});

test('2 wins, a loss and a tie are 4 games at 66.7%', async ({ openApp }) => {
  const ana = await createUser();
  await createFinalGame(ana);
  await createFinalGame(ana);
  await createFinalGame(ana, { plays: [{ playerIndex: 1, statKey: 'two_pointer' }] });
  await createFinalGame(ana, { plays: [{ playerIndex: 0, statKey: 'rebound' }] });

  const page = await openApp(ana, { link: getProfileLink(ana) });

  await expect(getStat(page, 4, 'Games')).toBeVisible();
  await expect(getStat(page, '66.7%', 'Win rate')).toBeVisible();
});

test('touching the chart shows the win rate after that game', async ({ openApp }) => {
  const ana = await createUser();
  await createFinalGame(ana);
  await createFinalGame(ana);
  const page = await openApp(ana, { link: getProfileLink(ana) });
  await page.getByRole('img', { name: /^Win rate went from/ }).hover({ position: { x: 60, y: 60 } });

  await page.mouse.down();

  await expect(getVisibleText(page, /^After 1 game · /)).toBeVisible();
});

test('exported games keep a guest named =1+1 as text', async ({ openApp }) => {
  const ana = await createUser();
  await createFinalGame(ana, { teamB: ['=1+1'] });
  const page = await openApp(ana);
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Export my games/)]);

  expect(await readFile(await download.path(), 'utf8')).toContain(`,"'=1+1",`);
});

test('the profile says that a game ended offline counts once it syncs', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startGame(page);
  await setOnline(page, false);
  await endGame(page);
  await pressButton(page, 'Back');

  await openTab(page, 'Profile');

  await expect(getVisibleText(page, '1 finished game will count once it syncs.')).toBeVisible();
});
