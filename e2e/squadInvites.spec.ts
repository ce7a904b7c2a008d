import jsQR from 'jsqr';
import sharp from 'sharp';
import { createUser, generateHandle } from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton } from './support/phone';
import { completeProfileSetup, signInWithCode } from './support/signIn';
import { createSquad, getSquadLink } from './support/squads';

async function openInviteScreen(openApp) {
  const admin = await createUser();
  const squad = await createSquad(admin);
  const adminPage = await openApp(admin, { link: getSquadLink(squad, 'members') });
  await pressButton(adminPage, 'Invite players');
  return { admin, squad, adminPage };
}

async function decodeQrCode(page) {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}

function getLatestOutput(page) {
  return page.evaluate(() => window.previewControls.getActivity().outputs[0].text);
}

async function enterInvite(page, text) {
  await getVisibleText(page, 'Start a squad').waitFor();
  await pressButton(page, 'Join with a code');
  await page.getByLabel('Invite code or link').fill(text);
}

test("a user who joins by code appears in the admin's open member list", async ({ openApp }) => {
  const { adminPage } = await openInviteScreen(openApp);
  await pressButton(adminPage, 'Copy code');
  await pressButton(adminPage, 'Back');
  const page = await openApp(await createUser('Ben Cole'), { link: 'runback://squads' });

  await enterInvite(page, (await getLatestOutput(adminPage)).toLowerCase());
  await pressButton(page, 'Join squad');

  await expect(getVisibleText(page, '2 members')).toBeVisible();
  await expect(getVisibleText(adminPage, 'Ben Cole')).toBeVisible();
});

test('pasting the shared message previews the squad', async ({ openApp }) => {
  const { adminPage } = await openInviteScreen(openApp);
  await pressButton(adminPage, 'Share invite link');
  const page = await openApp(await createUser('Ben Cole'), { link: 'runback://squads' });

  await enterInvite(page, await getLatestOutput(adminPage));

  await expect(getVisibleText(page, 'Tuesday Hoops')).toBeVisible();
});

test('an invite link opened while signed out continues after sign-in and profile setup', async ({ openApp }) => {
  const squad = await createSquad(await createUser());
  const handle = generateHandle();
  const page = await openApp(undefined, { link: `runback://invite/${squad.inviteCode}` });

  await signInWithCode(page, `${handle}@example.com`);
  await completeProfileSetup(page, { displayName: 'Ben Cole', handle });
  await pressButton(page, 'Join squad');

  await expect(page.getByRole('heading', { name: 'Tuesday Hoops' })).toBeVisible();
  await expect(getVisibleText(page, '2 members')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the QR code decodes to the invite link in the ${colorScheme} theme`, async ({ openApp }) => {
    const { squad, adminPage } = await openInviteScreen(openApp);

    await adminPage.emulateMedia({ colorScheme });

    await expect.poll(() => decodeQrCode(adminPage)).toBe(squad.inviteUrl);
  });
}

test('a reset code no longer matches the squad', async ({ openApp }) => {
  const { squad, adminPage } = await openInviteScreen(openApp);
  await pressButton(adminPage, 'Reset code');
  await pressButton(adminPage.getByRole('dialog'), 'Reset code');
  await getVisibleText(adminPage, 'The new code is ready.').waitFor();

  const page = await openApp(await createUser('Ben Cole'), { link: `runback://invite/${squad.inviteCode}` });

  await expect(page.getByRole('alert')).toContainText("That code doesn't match a squad.");
});

test('a user who is invited by handle joins by accepting', async ({ openApp }) => {
  const invitee = await createUser('Ben Cole');
  const { adminPage } = await openInviteScreen(openApp);
  await openTab(adminPage, 'Find players');
  await adminPage.getByLabel('Name or @handle').fill(`@${invitee.handle.toUpperCase()}`);
  await pressButton(adminPage, 'Invite Ben Cole');
  await getVisibleText(adminPage, 'Invited').waitFor();
  const page = await openApp(invitee, { link: 'runback://squads' });

  await pressButton(page, 'Accept the invite to Tuesday Hoops');

  await expect(page.getByRole('heading', { name: 'Tuesday Hoops' })).toBeVisible();
});

test("a declined invite leaves the squad's pending list", async ({ openApp }) => {
  const invitee = await createUser('Ben Cole');
  const { admin, squad, adminPage } = await openInviteScreen(openApp);
  await admin.post(`/squads/${squad.id}/invites`, { handle: invitee.handle });
  await openTab(adminPage, 'Pending 1');
  const page = await openApp(invitee, { link: 'runback://squads' });

  await pressButton(page, 'Decline the invite to Tuesday Hoops');

  await expect(getVisibleText(adminPage, 'No pending invites')).toBeVisible();
});

test('a cancelled invite is no longer pending for the invitee', async ({ openApp }) => {
  const invitee = await createUser('Ben Cole');
  const { admin, squad, adminPage } = await openInviteScreen(openApp);
  await admin.post(`/squads/${squad.id}/invites`, { handle: invitee.handle });
  await openTab(adminPage, 'Pending 1');

  await pressButton(adminPage, 'Cancel the invite to Ben Cole');

  await expect(getVisibleText(adminPage, 'No pending invites')).toBeVisible();
  expect((await invitee.get('/me/invites')).items).toEqual([]);
});
