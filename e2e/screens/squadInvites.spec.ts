import { createUser, signIn } from '../support/api';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { LONG_NAME } from '../support/people';
import { getVisibleText, openTab, pressButton, setOnline, stallRequests } from '../support/phone';
import { createSquad, findSquad, getSquadLink, LONG_SQUAD_NAME } from '../support/squads';

test('invite code and friends', async ({ openApp }) => {
  const maya = await signIn('maya@example.com');
  const page = await openApp(maya, { link: getSquadLink(await findSquad(maya), 'members') });
  await pressButton(page, 'Invite players');
  await checkScreen(page, 'squad-invite');

  await pressButton(page, 'Reset code');
  await checkScreen(page, 'squad-invite-reset');

  await pressButton(page, 'Cancel');
  await openTab(page, 'Find players');
  await page.getByRole('heading', { name: 'Friends' }).waitFor();
  await checkScreen(page, 'squad-invite-friends');
});

test('invite by handle', async ({ openApp }) => {
  const [admin, invitee] = await Promise.all([createUser(), createUser(LONG_NAME)]);
  const page = await openApp(admin, { link: getSquadLink(await createSquad(admin, [], LONG_SQUAD_NAME), 'members') });
  await pressButton(page, 'Invite players');
  await checkScreen(page, 'squad-invite-long-name');

  await openTab(page, 'Pending');
  await getVisibleText(page, 'No pending invites').waitFor();
  await checkScreen(page, 'squad-invite-pending-empty');

  await pressButton(page, 'Find players');
  await getVisibleText(page, 'Search by handle').waitFor();
  await checkScreen(page, 'squad-invite-no-friends');

  await page.getByRole('textbox').fill('nobody');
  await getVisibleText(page, 'No players found').waitFor();
  await checkScreen(page, 'squad-invite-no-results');

  await page.getByRole('textbox').fill(invitee.handle);
  await pressButton(page, `Invite ${LONG_NAME}`);
  await getVisibleText(page, 'Invited').waitFor();
  await checkScreen(page, 'squad-invite-sent');

  await openTab(page, 'Pending');
  await checkScreen(page, 'squad-invite-pending');
});

test('join', async ({ openApp }) => {
  const { inviteCode } = await findSquad(await signIn('maya@example.com'));
  const page = await openApp(await createUser(), { link: 'runback://squads' });
  await getVisibleText(page, 'Start a squad').waitFor();
  await pressButton(page, 'Join with a code');
  await checkScreen(page, 'squad-join');

  await setOnline(page, false);
  await page.getByRole('textbox').fill('AAAA-2222');
  await checkScreen(page, 'squad-join-offline');

  await setOnline(page, true);
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'squad-join-invalid');

  await page.getByRole('textbox').fill(inviteCode);
  await getVisibleText(page, 'Tuesday Hoops').waitFor();
  await checkScreen(page, 'squad-join-preview');
});

test('pending join', async ({ openApp }) => {
  const { inviteCode } = await createSquad(await createUser(), [], LONG_SQUAD_NAME);
  const page = await openApp(await createUser(), { link: `runback://invite/${inviteCode}` });
  await getVisibleText(page, LONG_SQUAD_NAME).waitFor();
  await stallRequests(page, /\/squads\/join$/);
  await pressButton(page, 'Join squad');
  await checkScreen(page, 'squad-join-pending');
});
