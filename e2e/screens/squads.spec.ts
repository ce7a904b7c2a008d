import { createUser, signIn } from '../support/api';
import { attachPhoto, getComposer, sendMessage } from '../support/chat';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { createFinalGame } from '../support/games';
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
import { signInWithCode } from '../support/signIn';
import {
  createSquad,
  createSquadWithMember,
  findSquad,
  getSquadLink,
  LONG_SQUAD_NAME,
  selectSquadOption,
} from '../support/squads';

async function openDemoSquad(openApp, email, tab) {
  const user = await signIn(email);
  return openApp(user, { link: getSquadLink(await findSquad(user), tab) });
}

test('squad list', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'), { link: 'runback://squads' });
  await page.getByRole('button', { name: /^Early Dinks, / }).waitFor();
  await checkScreen(page, 'squads');

  await setOnline(page, false);
  await checkScreen(page, 'squads-offline');
});

for (const [state, interceptRequests, role, name] of [
  ['loading', stallRequests, 'progressbar', 'Loading'],
  ['error', failRequests, 'button', 'Retry'],
]) {
  test(`squad list ${state}`, async ({ openApp }) => {
    const user = await createUser();
    const page = await openApp(undefined, { link: 'runback://squads' });
    await interceptRequests(page, /\/squads$/);
    await signInWithCode(page, user.email);
    await page.getByRole('heading', { name: 'Squads' }).waitFor();
    await page.getByRole(role, { name }).waitFor();
    await checkScreen(page, `squads-${state}`);
  });
}

test('received invites', async ({ openApp }) => {
  const [inviter, user] = await Promise.all([createUser(LONG_NAME), createUser()]);
  const squad = await createSquad(inviter, [], 'Sunday Fives');
  await inviter.post(`/squads/${squad.id}/invites`, { handle: user.handle });
  const page = await openApp(user, { link: 'runback://squads' });
  await getVisibleText(page, 'Invites').waitFor();
  await checkScreen(page, 'squads-first-invite');

  const mutedSquad = await createSquad(inviter, [user], LONG_SQUAD_NAME);
  await openLink(page, getSquadLink(mutedSquad));
  await selectSquadOption(page, 'Mute chat');
  await getComposer(page).fill('Who is in for Wednesday');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Muted' }).waitFor();
  await checkScreen(page, 'squads-invite');
});

test('new squad', async ({ openApp }) => {
  const page = await openApp(await createUser(), { link: 'runback://squads' });
  await getVisibleText(page, 'Start a squad').waitFor();
  await checkScreen(page, 'squads-empty');

  await pressButton(page, 'Create a squad');
  await checkScreen(page, 'squad-editor');

  await pressButton(page, 'Create squad');
  await checkScreen(page, 'squad-editor-invalid');

  await page.getByLabel('Squad name').fill('Sunday Fives');
  await pressButton(page, 'Create squad');
  await getVisibleText(page, 'Admin').waitFor();
  await checkScreen(page, 'squad-members-alone');

  await openTab(page, 'Stats');
  await getVisibleText(page, 'No squad games yet').waitFor();
  await checkScreen(page, 'squad-stats-empty');

  await selectSquadOption(page, 'Leave squad');
  await checkScreen(page, 'squad-leave-sole-member');
});

test('squad stats', async ({ openApp }) => {
  const page = await openDemoSquad(openApp, 'sam@example.com', 'stats');
  await getVisibleText(page, 'Top contributors').waitFor();
  await checkScreen(page, 'squad-stats');

  await selectSquadOption(page, 'Leave squad');
  await checkScreen(page, 'squad-leave');
});

test('squad stats with long names', async ({ openApp }) => {
  const [admin, member] = await Promise.all([createUser(LONG_NAME), createUser('Ben Cole')]);
  const squad = await createSquad(admin, [member], LONG_SQUAD_NAME);
  await createFinalGame(admin, { squadId: squad.id, teamB: [member] });
  const page = await openApp(admin, { link: getSquadLink(squad, 'stats') });
  await getVisibleText(page, "Nobody's carrying yet").waitFor();
  await checkScreen(page, 'squad-stats-unranked');

  const plays = Array(90).fill({ playerIndex: 0, statKey: 'touchdown' });
  await createFinalGame(admin, { squadId: squad.id, sport: 'football', plays });
  await createFinalGame(admin, { squadId: squad.id, sport: 'football', plays });
  await getVisibleText(page, 'Carrying the squad').waitFor();
  await checkScreen(page, 'squad-stats-long-names');
});

test('squad administration', async ({ openApp }) => {
  const page = await openDemoSquad(openApp, 'maya@example.com', 'members');
  await getVisibleText(page, 'Admin').waitFor();
  await checkScreen(page, 'squad-members');

  await page.getByRole('textbox', { name: 'Search members' }).fill('nobody');
  await checkScreen(page, 'squad-members-no-match');

  await pressButton(page, 'Clear');
  await pressButton(page, 'Options for Dev Patel');
  await checkScreen(page, 'squad-member-menu');

  await pressButton(page, 'Remove from squad');
  await checkScreen(page, 'squad-member-remove');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Squad options');
  await checkScreen(page, 'squad-menu');

  await pressButton(page, 'Leave squad');
  await checkScreen(page, 'squad-leave-last-admin');

  await pressButton(page, 'Cancel');
  await selectSquadOption(page, 'Delete squad');
  await checkScreen(page, 'squad-delete');
});

test('squad states', async ({ openApp }) => {
  const { admin, squad } = await createSquadWithMember();
  const page = await openApp(admin, { link: getSquadLink(squad, 'seasons') });
  await failRequests(page, /\/members$/);
  await stallRequests(page, /\/stats$/);
  await openTab(page, 'Members');
  await getVisibleText(page, "This didn't load").waitFor();
  await checkScreen(page, 'squad-members-error');

  await openTab(page, 'Stats');
  await checkScreen(page, 'squad-stats-loading');

  await selectSquadOption(page, 'Edit squad');
  await setOnline(page, false);
  await checkScreen(page, 'squad-editor-offline');

  await pressButton(page, 'Close');
  await openTab(page, 'Chat');
  await attachPhoto(page);
  await sendMessage(page, 'The new nets');
  await sendMessage(page, 'Running ten minutes late, start without me and I will take the next game');
  await getComposer(page).fill('Who is in for Wednesday');
  await admin.delete(`/squads/${squad.id}`);
  await setOnline(page, true);
  await getVisibleText(page, "You're not in this squad").waitFor();
  await checkScreen(page, 'squad-gone');

  await openLink(page, 'runback://squads');
  await getVisibleText(page, '3 unsent messages').waitFor();
  await checkScreen(page, 'squads-unsent');

  await pressButton(page, 'Review messages');
  await checkScreen(page, 'squads-unsent-review');

  await pressButton(page, 'Discard all');
  await expect(page.getByText(/unsent message/)).toHaveCount(0);
});
