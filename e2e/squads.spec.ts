import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton, setOnline } from './support/phone';
import { createSquad, createSquadWithMember, getSquadLink, selectSquadOption } from './support/squads';

const EMPTY_LIST_TITLE = 'Start a squad';

function getSheet(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}

test("a new squad takes the phone's time zone", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, { link: 'runback://squads' });
  await pressButton(page, 'Create a squad');
  await page.getByLabel('Squad name').fill('Sunday Fives');

  await pressButton(page, 'Create squad');

  await expect(page.getByRole('heading', { name: 'Sunday Fives' })).toBeVisible();
  expect((await user.get('/squads')).items).toMatchObject([{ name: 'Sunday Fives', timeZone: 'America/New_York' }]);
});

test('the list shows the new name of an edited squad', async ({ openApp }) => {
  const { admin } = await createSquadWithMember();
  const page = await openApp(admin, { link: 'runback://squads' });
  await pressButton(page, 'Tuesday Hoops, 2 members, No messages yet');
  await selectSquadOption(page, 'Edit squad');
  await page.getByLabel('Squad name').fill('Friday Hoops');

  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Friday Hoops, 2 members' })).toBeVisible();
});

test('the list marks a muted squad', async ({ openApp }) => {
  const { member } = await createSquadWithMember();
  const page = await openApp(member, { link: 'runback://squads' });
  await pressButton(page, 'Tuesday Hoops, 2 members, No messages yet');

  await selectSquadOption(page, 'Mute chat');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Tuesday Hoops, 2 members, Muted' })).toBeVisible();
});

test('a listed squad opens for the first time while offline', async ({ openApp }) => {
  const { member } = await createSquadWithMember();
  const page = await openApp(member, { link: 'runback://squads' });
  await getVisibleText(page, 'Tuesday Hoops').waitFor();
  await setOnline(page, false);

  await pressButton(page, 'Tuesday Hoops, 2 members, No messages yet');

  await expect(getVisibleText(page, "Offline. Messages send when you're back.")).toBeVisible();
});

test('the last admin cannot leave', async ({ openApp }) => {
  const { admin, squad } = await createSquadWithMember();
  const page = await openApp(admin, { link: getSquadLink(squad) });

  await selectSquadOption(page, 'Leave squad');

  await expect(getSheet(page, "You're the only admin").getByRole('button')).toHaveText(['Choose an admin', 'Cancel']);
});

test('an admin can leave after promoting a member', async ({ openApp }) => {
  const { admin, squad } = await createSquadWithMember();
  const page = await openApp(admin, { link: getSquadLink(squad) });
  await selectSquadOption(page, 'Leave squad');
  await pressButton(page, 'Choose an admin');
  await pressButton(page, 'Options for Ben Cole');
  await pressButton(page, 'Make admin');
  await pressButton(getSheet(page, 'Make Ben Cole an admin?'), 'Make admin');

  await selectSquadOption(page, 'Leave squad');
  await pressButton(getSheet(page, 'Leave Tuesday Hoops?'), 'Leave squad');

  await expect(getVisibleText(page, EMPTY_LIST_TITLE)).toBeVisible();
});

test('the only member leaves by deleting the squad', async ({ openApp }) => {
  const admin = await createUser();
  const page = await openApp(admin, { link: getSquadLink(await createSquad(admin)) });
  await selectSquadOption(page, 'Leave squad');

  await pressButton(getSheet(page, "You're the only member"), 'Delete squad');

  await expect(getVisibleText(page, EMPTY_LIST_TITLE)).toBeVisible();
});

test("a removed member's open screen turns into the gone state", async ({ openApp }) => {
  const { admin, member, squad } = await createSquadWithMember();
  const memberPage = await openApp(member, { link: getSquadLink(squad, 'members') });
  await getVisibleText(memberPage, 'Ana Bell').waitFor();
  const adminPage = await openApp(admin, { link: getSquadLink(squad, 'members') });
  await pressButton(adminPage, 'Options for Ben Cole');
  await pressButton(adminPage, 'Remove from squad');

  await pressButton(getSheet(adminPage, 'Remove Ben Cole?'), 'Remove from squad');

  await expect(getVisibleText(memberPage, "You're not in this squad")).toBeVisible();
});
