import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { queryKeys } from '@data/query/queryKeys';
import { createRange } from '@testing/builders/chat';
import { buildPage } from '@testing/builders/pages';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { buildSquad, buildSquadMember, CHANNEL_ID, SQUAD_ID } from '@testing/builders/squads';
import { buildUserSummary, USER_ID } from '@testing/builders/users';
import { createErrorResponse } from '@testing/fakeApi';
import { enterText, pressButton, pressControl, renderApp } from '@testing/renderApp';

const SQUAD_PATH = `/squads/${SQUAD_ID}`;
const jo = buildUserSummary({ id: 'jo', handle: 'joreyes', displayName: 'Jo Reyes' });

function buildStats(overrides = {}) {
  return {
    sports: ['basketball'],
    gameCount: 52,
    totalPoints: 1904,
    maxWinCount: 31,
    contributors: [],
    topScorer: null,
    ...overrides,
  };
}

function openSquadList(routes = {}) {
  return renderApp({ link: 'runback://squads', routes: { 'GET /squads': buildPage(), ...routes } });
}

function openSquad(tab, routes = {}) {
  return renderApp({
    link: `runback://squads/${SQUAD_ID}/${tab}`,
    routes: {
      [`GET ${SQUAD_PATH}`]: buildSquad(),
      [`GET ${SQUAD_PATH}/members`]: buildPage(buildSquadMember()),
      ...routes,
    },
  });
}

async function leaveSquad() {
  await pressButton('Squad options');
  await pressButton('Leave squad');
  const sheet = within(await screen.findByLabelText('Leave Tuesday Hoops?'));
  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Leave squad' })));
  await screen.findByText('You left Tuesday Hoops.');
}

test('describes the last message, the unread count and the muted state of a squad', async () => {
  const lastMessage = { sender: jo, text: '', createdAt: new Date(2020, 0, 5).toISOString() };
  const channel = { id: CHANNEL_ID, squadId: SQUAD_ID, lastMessage, unreadCount: 3, isMuted: true };

  await openSquadList({ 'GET /squads': buildPage(buildSquad()), 'GET /channels': buildPage(channel) });

  const name = 'Tuesday Hoops, 2 members, 3 unread messages, Muted, Jo Reyes: Photo, Jan 5, 2020';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test("previews the draft of a squad's chat", async () => {
  const { session } = await openSquadList({ 'GET /squads': buildPage(buildSquad()) });

  await act(async () => session.chat.drafts.updateDraft(CHANNEL_ID, { text: 'Who is in for' }));

  expect(await screen.findByText('Draft: Who is in for')).toBeOnTheScreen();
});

test("previews the unsent message of a squad's chat", async () => {
  const { session } = await openSquadList({ 'GET /squads': buildPage(buildSquad()) });

  await act(() => session.chat.enqueueMessage(CHANNEL_ID, { text: 'On my way', image: null }));

  expect(await screen.findByText('Pending: On my way')).toBeOnTheScreen();
});

test("lists a squad's next run that is not cancelled", async () => {
  const runs = [
    buildRun({ id: 'cancelled', status: 'cancelled' }),
    buildRun({ headcount: 6, capacity: null, viewerAnswer: null }),
  ];

  await openSquadList({ 'GET /squads': buildPage(buildSquad()), 'GET /runs': buildPage(...runs) });

  expect(await screen.findByRole('button', { name: /^Next run, Tuesday Hoops, .+, 6 going, RSVP$/ })).toBeOnTheScreen();
});

test('counts unread messages on the Chat tab while another tab is open', async () => {
  await openSquad('members', { 'GET /channels': buildPage({ id: CHANNEL_ID, squadId: SQUAD_ID, unreadCount: 3 }) });

  expect(await screen.findByRole('tab', { name: 'Chat 3' })).toBeOnTheScreen();
});

test.each([
  [null, 'Runs 1'],
  ['out', 'Runs'],
])("with the answer %s to the squad's next run, names its tab %s", async (viewerAnswer, expectedName) => {
  const runs = [buildRun({ viewerAnswer }), buildRun({ id: 'later', viewerAnswer: null })];
  await openSquadList({ 'GET /squads': buildPage(buildSquad()), 'GET /runs': buildPage(...runs) });
  await screen.findByRole('button', { name: /^Next run/ });

  await pressButton(/^Tuesday Hoops/);

  expect(await screen.findByLabelText(expectedName)).toBeOnTheScreen();
});

test('counts the members on the invite card', async () => {
  await openSquad('members', { [`GET ${SQUAD_PATH}`]: buildSquad({ memberCount: 7 }) });

  await pressButton('Invite players');

  expect(await screen.findByText('7 members')).toHaveProp('aria-live', 'polite');
});

test('rejects a squad name of one character', async () => {
  await openSquadList();
  await pressButton('Create a squad');
  await enterText('Squad name', ' A ');

  await pressButton('Create squad');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 2 characters.');
});

test('uploads the photo of a new squad', async () => {
  const { api, device } = await openSquadList();
  device.files.uploadFiles.mockResolvedValue({ status: 201, body: '{"id":"image-id"}' });
  await pressButton('Create a squad');
  await enterText('Squad name', 'Tuesday Hoops');
  await pressButton('Add photo');

  await pressButton('Create squad');

  expect(api.listRequests('POST /squads')[0].body.photoImageId).toBe('image-id');
});

test("renames a new squad that the server stored with an earlier attempt's name", async () => {
  const { api } = await openSquadList({ 'POST /squads': ({ body }) => buildSquad({ id: body.id, name: 'Hoops' }) });
  await pressButton('Create a squad');
  await enterText('Squad name', 'Tuesday Hoops');

  await pressButton('Create squad');

  const { id } = api.listRequests('POST /squads')[0].body;
  expect(api.listRequests(`PATCH /squads/${id}`)[0].body).toEqual({ name: 'Tuesday Hoops' });
});

test('does not undo the name that another admin sets during an edit', async () => {
  const { api, device, session } = await openSquad('members');
  device.files.uploadFiles.mockResolvedValue({ status: 201, body: '{"id":"image-id"}' });
  await pressButton('Squad options');
  await pressButton('Edit squad');
  await pressButton('Add photo');
  api.routes[`GET ${SQUAD_PATH}`] = buildSquad({ name: 'Friday Hoops' });
  await act(() => session.queryClient.invalidateQueries({ queryKey: queryKeys.squads.detail(SQUAD_ID) }));
  await screen.findByDisplayValue('Friday Hoops');

  await pressButton('Save');

  expect(api.listRequests(`PATCH ${SQUAD_PATH}`)[0].body).toEqual({ photoImageId: 'image-id' });
});

test("fills the field with a link's code in the form that the invite shows", async () => {
  await renderApp({ link: 'runback://invite/K7QM2XWD' });

  expect(await screen.findByLabelText('Invite code or link')).toHaveDisplayValue('K7QM-2XWD');
});

test('rejects text without an invite code', async () => {
  await renderApp({ link: 'runback://invite/K7QM' });

  await pressButton('Join squad');

  expect(await screen.findByRole('alert')).toHaveTextContent('An invite code has 8 letters and numbers.');
});

test('shows under the field that a code matches no squad', async () => {
  const routes = { 'GET /invite-codes/K7QM2XWD': createErrorResponse(404, 'invalid_invite_code') };

  await renderApp({ link: 'runback://invite/K7QM2XWD', routes });

  expect(await screen.findByRole('alert')).toHaveTextContent(/^That code doesn't match a squad/);
});

test('tells a removed member why the code does not work', async () => {
  const routes = { 'POST /squads/join': createErrorResponse(403, 'removed_from_squad') };
  await renderApp({ link: 'runback://invite/K7QM2XWD', routes });

  await pressButton('Join squad');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^You were removed from this squad/);
});

test('copies the invite code', async () => {
  const { device } = await openSquad('members');
  await pressButton('Invite players');

  await pressButton('Copy code');

  expect(device.sharing.copyText).toHaveBeenCalledWith('K7QM-2XWD');
});

test('tells a member that only an admin can invite a removed user', async () => {
  await openSquad('members', {
    'GET /friends': buildPage(jo),
    [`POST ${SQUAD_PATH}/invites`]: createErrorResponse(403, 'removed_from_squad'),
  });
  await pressButton('Invite players');
  await pressControl('tab', 'Find players');

  await pressButton('Invite Jo Reyes');

  expect(await screen.findByText(/^Jo Reyes was removed from this squad/)).toBeOnTheScreen();
});

test('omits editing and deletion from the menu of a non-admin', async () => {
  await openSquad('members', { [`GET ${SQUAD_PATH}`]: buildSquad({ role: 'member' }) });

  await pressButton('Squad options');

  await screen.findByRole('button', { name: 'Leave squad' });
  expect(screen.queryByRole('button', { name: /^(Edit|Delete) squad/ })).toBeNull();
});

test('does not request the members of a squad again after leaving it', async () => {
  const { api } = await openSquad('members', {
    [`GET ${SQUAD_PATH}/members`]: buildPage(buildSquadMember({ user: jo })),
    [`DELETE ${SQUAD_PATH}/members/${USER_ID}`]: undefined,
  });
  await screen.findByText('Jo Reyes');

  await leaveSquad();

  expect(api.listRequests(`GET ${SQUAD_PATH}/members`)).toHaveLength(1);
});

test('does not request an open run again after leaving its squad', async () => {
  const { api } = await renderApp({
    link: `runback://runs/${RUN_ID}`,
    routes: {
      [`GET /runs/${RUN_ID}`]: buildRun(),
      [`GET ${SQUAD_PATH}`]: buildSquad({ role: 'member' }),
      [`DELETE ${SQUAD_PATH}/members/${USER_ID}`]: undefined,
    },
  });
  await pressButton('More options');
  await pressButton('Open squad');

  await leaveSquad();

  expect(api.listRequests(`GET /runs/${RUN_ID}`)).toHaveLength(1);
});

test('omits the member options for a non-admin', async () => {
  await openSquad('members', {
    [`GET ${SQUAD_PATH}`]: buildSquad({ role: 'member' }),
    [`GET ${SQUAD_PATH}/members`]: buildPage(buildSquadMember({ user: jo, role: 'member' })),
  });

  await screen.findByText('Jo Reyes');
  expect(screen.queryByRole('button', { name: 'Options for Jo Reyes' })).toBeNull();
});

test('filters the members of a large squad by name', async () => {
  const users = createRange(1, 9).map(number => buildUserSummary({ id: `user-${number}`, displayName: 'Ben Cole' }));
  const members = [...users, jo].map(user => buildSquadMember({ user }));
  await openSquad('members', { [`GET ${SQUAD_PATH}/members`]: buildPage(...members) });

  await enterText('Search members', 'reyes');

  expect(screen.getByText('Jo Reyes')).toBeOnTheScreen();
  expect(screen.queryByText('Ben Cole')).toBeNull();
});

test('omits the sport chips while the squad has played one sport', async () => {
  await openSquad('stats', { [`GET ${SQUAD_PATH}/stats`]: buildStats() });

  await screen.findByText('1,904');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('shows the stats of the selected sport', async () => {
  const totalPointsBySport = { all: 1904, soccer: 77 };
  await openSquad('stats', {
    [`GET ${SQUAD_PATH}/stats`]: ({ query: { sport = 'all' } }) =>
      buildStats({ sports: ['basketball', 'soccer'], totalPoints: totalPointsBySport[sport] }),
  });

  await pressControl('radio', 'Soccer');

  expect(await screen.findByText('77')).toBeOnTheScreen();
});
